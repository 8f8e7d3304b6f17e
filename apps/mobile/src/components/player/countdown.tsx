import { isIntervalRun } from '@workout-plan/core/timer/reading'
import { formatClock } from '@workout-plan/core/units/duration'

import { Text } from '@/components/ui/text'
import { useTimerReading } from '@/hooks/use-timer-reading'

import type { TextProps } from '@/components/ui/text'
import type { Timer } from '@workout-plan/core/timer/timer'
import type { ReactElement } from 'react'

/** The only part of the list's screen that renders each second. A rest and its set rest count down as one. */
export function Countdown({ timer, ...text }: TextProps & { timer: Timer }): ReactElement {
  const reading = useTimerReading(timer)
  const leftMs = (isIntervalRun(timer) ? reading?.leftMs : reading?.totalLeftMs) ?? 0
  return <Text role="timer" tabular {...text}>{formatClock(Math.ceil(leftMs / 1000))}</Text>
}

export function phaseWord(timer: Timer): string {
  if (timer.paused)
    return 'Paused'
  if (timer.gettingReady)
    return 'Get ready'
  return timer.steps[timer.index]?.kind === 'work' ? 'Work' : 'Rest'
}
