/** A hidden tab keeps its timers, so there is nothing to hold open. */
export function keepRunningUnderLock(): () => void {
  return () => {}
}
