/** The server's time at the last check, moved on by every forward step of the device's clock since. */
export interface TrustedClock {
  trustedMs: number
  deviceMs: number
}

/** A clock set back neither rewinds nor freezes trusted time; one set forward heals at the next check. */
export function observeClock(clock: TrustedClock, deviceMs: number): TrustedClock {
  return { trustedMs: clock.trustedMs + Math.max(0, deviceMs - clock.deviceMs), deviceMs }
}
