import { listOf } from '../coaching/wording'
import { countOf } from '../model/labels'

import type { UserData } from './merge'

const NOUNS = [
  ['plans', 'plan', 'plans'],
  ['logs', 'workout', 'workouts'],
  ['bodyEntries', 'body entry', 'body entries'],
  ['ownExercises', 'own exercise', 'own exercises'],
  ['favourites', 'favourite', 'favourites'],
] as const

type Counts = Partial<Record<typeof NOUNS[number][0], number>>

function countedParts(counts: Counts): string[] {
  return NOUNS.flatMap(([kind, one, many]) => counts[kind] ? [countOf(counts[kind], one, many)] : [])
}

/** Such as "2 plans and 5 workouts"; empty when there is nothing. */
export function describeCounts(counts: Counts): string {
  return listOf(countedParts(counts))
}

/** Like `describeCounts`, for the records that are not deleted. */
export function describeData(...parts: UserData[]): string {
  const isLive = (item?: { deletedAt?: string }): boolean => item !== undefined && item.deletedAt === undefined
  const counts = NOUNS.map(([kind]) => [kind, parts.reduce((sum, part) => sum + part[kind].filter(isLive).length, 0)])
  return listOf([
    ...countedParts(Object.fromEntries(counts)),
    ...parts.some(part => isLive(part.activePlan)) ? ['your active plan'] : [],
  ])
}

export function isEmpty(data: UserData): boolean {
  return NOUNS.every(([kind]) => data[kind].length === 0) && !data.activePlan && !data.settings
}
