/** A browser refuses, and logs an error, until the page has been tapped: as when a timer runs on after a reload. */
export function mayVibrate(): boolean {
  return navigator.userActivation?.hasBeenActive !== false
}
