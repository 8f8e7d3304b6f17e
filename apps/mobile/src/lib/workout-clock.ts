import { markAfterAbsence, markAfterLaunch, markWhileOpen } from '@workout-plan/core/timer/clock'
import { AppState } from 'react-native'

import { deviceStorage, readJson } from './key-value'

import type { ClockMark, DeviceTime } from '@workout-plan/core/timer/clock'

/** A larger gap between the two clocks means that the wall clock was set. */
const CLOCK_CHANGE_MS = 1000
const KEY = 'workout-clock'

function deviceTime(): DeviceTime {
  return { wall: Date.now(), steady: performance.now() }
}

function keep(mark: ClockMark): ClockMark {
  deviceStorage().set(KEY, JSON.stringify(mark))
  return mark
}

let base = markAfterLaunch(readJson<ClockMark | undefined>(deviceStorage(), KEY, undefined), deviceTime())
let away = AppState.currentState === 'background'
let latest = base.time

function currentMark(): ClockMark {
  const mark = (away ? markAfterAbsence : markWhileOpen)(base, deviceTime())
  latest = Math.max(latest, mark.time)
  return { ...mark, time: latest }
}

AppState.addEventListener('change', (state) => {
  base = keep(currentMark())
  away = state !== 'active'
})

/** The timers' time in whole milliseconds. It survives sleep and a kill, and is no date: it ignores clock changes. */
export function workoutNow(): number {
  const mark = currentMark()
  if (Math.abs((mark.time - mark.wall) - (base.time - base.wall)) > CLOCK_CHANGE_MS)
    base = keep(mark)
  return Math.round(mark.time)
}
