import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'
import { startOfISOWeek } from 'date-fns/startOfISOWeek'
import { subWeeks } from 'date-fns/subWeeks'

export const PERIODS = ['quarter', 'half', 'year', 'all'] as const
export type Period = typeof PERIODS[number]

const WEEKS = { quarter: 13, half: 26, year: 52 }

export function calendarDateOf(day: Date): string {
  return lightFormat(day, 'yyyy-MM-dd')
}

/** The Monday on which a period starts. All time goes back to `firstDate`, and is never shorter than a quarter. */
export function periodStart(period: Period, today: string, firstDate = today): string {
  const start = subWeeks(startOfISOWeek(parseISO(today)), WEEKS[period === 'all' ? 'quarter' : period] - 1)
  const reachesFurther = period === 'all' && firstDate < calendarDateOf(start)
  return calendarDateOf(reachesFurther ? startOfISOWeek(parseISO(firstDate)) : start)
}
