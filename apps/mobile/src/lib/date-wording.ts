import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'

// parseISO reads a calendar date as local midnight, so it shows as the same day in every time zone.

/** "6 January 2027", from a calendar date or an instant. */
export function longDate(dateOrInstant: string): string {
  return format(parseISO(dateOrInstant), 'd MMMM yyyy')
}

export function dateAndTime(instant: string): string {
  return format(parseISO(instant), 'd MMMM yyyy, HH:mm')
}

export function axisDate(date: string, withYear: boolean): string {
  return format(parseISO(date), withYear ? 'MMM yyyy' : 'd MMM')
}
