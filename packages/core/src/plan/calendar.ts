import { addDays } from 'date-fns/addDays'
import { formatISO } from 'date-fns/formatISO'
import { parseISO } from 'date-fns/parseISO'
import { startOfISOWeek } from 'date-fns/startOfISOWeek'

import { isFinished } from './active-plan'

import type { ActivePlan, PlanSession } from './schema'

export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'] as const

function dayAfter(date: string | Date, days: number): string {
  return formatISO(addDays(typeof date === 'string' ? parseISO(date) : date, days), { representation: 'date' })
}

/** The calendar dates of the ISO week that holds a date, Monday first. */
export function datesOfWeek(date: string): string[] {
  const monday = startOfISOWeek(parseISO(date))
  return WEEKDAYS.map((_, index) => dayAfter(monday, index))
}

/** The days from the session before to this one. Without suggested days, they spread evenly. */
function daysBefore(sessions: readonly PlanSession[], index: number): number {
  const day = sessions[index]?.day
  const previous = sessions.at(index - 1)?.day
  return day === undefined || previous === undefined
    ? Math.max(1, Math.floor(7 / sessions.length))
    : (day - previous + 7) % 7 || 7
}

/**
 * Suggested dates for up to seven sessions to come. They keep the plan's rest days, counted from the last workout,
 * and none lies in the past: a missed day moves every later one.
 */
export function suggestedDates(active: ActivePlan, today: string, lastTrained?: string): string[] {
  if (isFinished(active))
    return []
  const { sessions } = active.snapshot
  const indexes = sessions.map((_, index) => index)
  const laterWeeks = active.source === 'own' ? WEEKDAYS.length : active.snapshot.weeks - active.week
  const toCome = [
    ...indexes.filter(index => !active.doneSessionIds.includes(sessions[index]?.id ?? '')),
    ...Array.from({ length: laterWeeks }).flatMap(() => indexes),
  ]
  const hasBegun = active.week > 1 || active.doneSessionIds.length > 0
  const dates: string[] = []
  for (const index of toCome.slice(0, WEEKDAYS.length)) {
    const previous = dates.at(-1) ?? (hasBegun ? lastTrained : undefined)
    const due = previous === undefined ? today : dayAfter(previous, daysBefore(sessions, index))
    dates.push(due < today ? today : due)
  }
  return dates
}

/** "today", "tomorrow" or a weekday, for a date in the coming week. */
export function dayInWords(date: string, today: string): string {
  if (date === today)
    return 'today'
  if (date === dayAfter(today, 1))
    return 'tomorrow'
  const weekday = WEEKDAYS[datesOfWeek(date).indexOf(date)] ?? date
  return date === dayAfter(today, 7) ? `next ${weekday}` : weekday
}
