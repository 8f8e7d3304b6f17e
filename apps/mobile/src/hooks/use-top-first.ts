import { useDeferredValue } from 'react'

/** When a list changes, its first rows change at once and the rows out of sight follow a frame later. */
export function useTopFirst<Row>(rows: readonly Row[], inSight: number): readonly Row[] {
  const settled = useDeferredValue(rows)
  return settled === rows || rows.length <= inSight ? rows : [...rows.slice(0, inSight), ...settled.slice(inSight)]
}
