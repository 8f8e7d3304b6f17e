// Crashlytics has no browser SDK, so errors go to the console.

export function setCrashUser(_userId: string | undefined): void {}

export function reportError(error: unknown): void {
  console.error(error)
}
