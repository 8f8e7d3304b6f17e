import { lightFormat } from 'date-fns/lightFormat'

export function nowInstant(): string {
  return new Date().toISOString()
}

/** The calendar date where the device is, as "2027-01-06". */
export function localDate(ms: number = Date.now()): string {
  return lightFormat(ms, 'yyyy-MM-dd')
}
