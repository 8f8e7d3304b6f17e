export function mayVibrate(): boolean {
  return true
}
