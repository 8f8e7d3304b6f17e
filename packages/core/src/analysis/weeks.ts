import { addWeeks } from 'date-fns/addWeeks'
import { getISOWeek } from 'date-fns/getISOWeek'
import { getISOWeekYear } from 'date-fns/getISOWeekYear'
import { parseISO } from 'date-fns/parseISO'

import { calendarDateOf, periodStart } from './periods'

import type { Period } from './periods'

/** The logs that started on one local date, partial ones included. */
export interface TrainingDay {
  date: string
  workouts: number
  volumeKg: number
  minutes: number
}

export type WeeklyFigure = Exclude<keyof TrainingDay, 'date'>

/** `date` is the week's Monday. */
export type TrainingWeek = TrainingDay

const WEEK_MS = 7 * 24 * 60 * 60 * 1000

/** Such as "2026-W53". */
export function isoWeekName(date: string): string {
  const day = parseISO(date)
  return `${getISOWeekYear(day)}-W${String(getISOWeek(day)).padStart(2, '0')}`
}

/** Every ISO week of the period up to this one, oldest first, weeks without training included. */
export function weeklyTotals(days: readonly TrainingDay[], period: Period, today: string): TrainingWeek[] {
  const start = periodStart(period, today, days.reduce((first, { date }) => date < first ? date : first, today))
  // Date.parse reads a calendar date as UTC, where no week is an hour short.
  const startMs = Date.parse(start)
  const indexOf = (date: string): number => Math.floor((Date.parse(date) - startMs) / WEEK_MS)
  const firstMonday = parseISO(start)
  const weeks = Array.from({ length: indexOf(today) + 1 }, (_, index) => (
    { date: calendarDateOf(addWeeks(firstMonday, index)), workouts: 0, volumeKg: 0, minutes: 0 }
  ))
  for (const day of days.filter(({ date }) => date >= start)) {
    const week = weeks[indexOf(day.date)]
    if (week) {
      week.workouts += day.workouts
      week.volumeKg += day.volumeKg
      week.minutes += day.minutes
    }
  }
  return weeks
}

export function sumOf(weeks: readonly TrainingWeek[], figure: WeeklyFigure): number {
  return weeks.reduce((total, week) => total + week[figure], 0)
}
