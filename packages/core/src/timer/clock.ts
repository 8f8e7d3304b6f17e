/** The device's two clocks at one moment, in milliseconds. */
export interface DeviceTime {
  /** Can be set by the user or the network. */
  wall: number
  /** Never jumps, but stops while the device sleeps and starts afresh with the app. */
  steady: number
}

/** The timers' own time, tied to the device's clocks at one moment. */
export interface ClockMark extends DeviceTime {
  time: number
}

/** While the app is open, a change of the wall clock means nothing. */
export function markWhileOpen(last: ClockMark, device: DeviceTime): ClockMark {
  return { ...device, time: last.time + device.steady - last.steady }
}

/** The device may have slept, which only the wall clock shows. If that was set back, the steady one still counts. */
export function markAfterAbsence(last: ClockMark, device: DeviceTime): ClockMark {
  return { ...device, time: last.time + Math.max(device.steady - last.steady, device.wall - last.wall) }
}

/** After a kill only the wall clock is left: it is trusted, but never to run backwards. */
export function markAfterLaunch(last: ClockMark | undefined, device: DeviceTime): ClockMark {
  return { ...device, time: last ? last.time + Math.max(0, device.wall - last.wall) : device.wall }
}
