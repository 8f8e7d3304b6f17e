import { openingCue } from './cues'
import { formatCounter } from './places'
import { describeEffort } from './script'
import { advanceTimer, isFinished, leavePhase, phaseEndsAt } from './timer'

import type { Script } from './script'
import type { Timer } from './timer'

/** iOS keeps at most 64 pending notifications. */
export const MAX_ALERTS = 60
/** Android delivers about one a minute, so only a phase this long is worth one. */
const LONG_PHASE_MS = 45_000

/** A phase change, as a local notification. */
export interface Alert {
  inMs: number
  title: string
  body: string
}

/** Milestones are the end of a long phase, of a block and of the run. */
export type AlertDetail = 'everyPhase' | 'milestones'

function wording(timer: Timer, script: Script, words = ''): Omit<Alert, 'inMs'> {
  const step = timer.steps[timer.index]
  const place = step?.kind === 'work' ? describeEffort(script, step) : undefined
  if (place)
    return { title: `Go: ${place.name}`, body: formatCounter(place.inner) }
  const [title = '', ...body] = words.replace(/\.$/, '').split('. ')
  return { title, body: body.join('. ') }
}

/** The notifications for a timer that nobody will touch. The end of the run is always among them. */
export function alertsAhead(timer: Timer, now: number, script: Script, detail: AlertDetail): Alert[] {
  const alerts: Alert[] = []
  let current = advanceTimer(timer, now).timer
  for (let at = phaseEndsAt(current); at < Infinity; at = phaseEndsAt(current)) {
    const wasLong = current.lengthMs >= LONG_PHASE_MS
    current = leavePhase(current, at, false).timer
    const isEnd = isFinished(current)
    const cue = isEnd || alerts.length < MAX_ALERTS - 1 ? openingCue(current, script) : undefined
    if (cue && (isEnd || wasLong || cue.signal === 'blockEnd' || detail === 'everyPhase'))
      alerts.push({ inMs: at - now, ...wording(current, script, cue.words) })
  }
  return alerts
}
