import { roundsOf } from '../timeline/steps'

import type { PlanItem } from './schema'

/** Sets are lifts, holds and circuit stations; steady work is unbroken cardio or stretching at a stated effort. */
export type WorkKind = 'sets' | 'intervals' | 'steady'

export function workKindOf(item: PlanItem): WorkKind {
  const method = item.block?.method
  if (item.workSec === undefined || method === 'circuit')
    return 'sets'
  if (method === 'tabata' || method === 'hiit' || (roundsOf(item) > 1 && item.restSec > 0))
    return 'intervals'
  return item.effort ? 'steady' : 'sets'
}
