import { useKeepAwake } from 'expo-keep-awake'
import { useEffect } from 'react'

import { driveTimer } from '@/stores/timer-driver'

/** Mounted above the navigator for as long as a workout runs. */
export function TimerHost(): null {
  // A browser can refuse the lock, and then has none to give back.
  useKeepAwake('workout', { suppressDeactivateWarnings: true })
  useEffect(driveTimer, [])
  return null
}
