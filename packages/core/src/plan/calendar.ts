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

/** The days from the session before to each one. Where the suggested days don't make a week, they spread evenly. */
function gapsOf(sessions: readonly PlanSession[]): number[] {
  const between = (days: readonly number[]): number[] =>
    days.map((day, index) => (day - (days.at(index - 1) ?? day) + 7) % 7 || 7)
  const suggested = sessions.flatMap(({ day }) => day ?? [])
  const gaps = between(suggested)
  if (suggested.length === sessions.length && gaps.reduce((sum, gap) => sum + gap, 0) === 7)
    return gaps
  return sessions.length > 7
    ? sessions.map(() => 1)
    : between(sessions.map((_, index) => Math.floor(index * 7 / sessions.length)))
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
  const gaps = gapsOf(sessions)
  const dates: string[] = []
  for (const index of toCome.slice(0, WEEKDAYS.length)) {
    const previous = dates.at(-1) ?? (hasBegun ? lastTrained : undefined)
    const due = previous === undefined ? today : dayAfter(previous, gaps[index] ?? 1)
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
