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

function listed(parts: readonly string[]): string {
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('')
}

function countedParts(counts: Counts): string[] {
  return NOUNS.flatMap(([kind, one, many]) => counts[kind] ? [countOf(counts[kind], one, many)] : [])
}

/** Such as "2 plans and 5 workouts"; empty when there is nothing. */
export function describeCounts(counts: Counts): string {
  return listed(countedParts(counts))
}

/** Like `describeCounts`, for the records that are not deleted. */
export function describeData(data: UserData): string {
  const isLive = (item: { deletedAt?: string }): boolean => item.deletedAt === undefined
  return listed([
    ...countedParts(Object.fromEntries(NOUNS.map(([kind]) => [kind, data[kind].filter(isLive).length]))),
    ...data.activePlan && isLive(data.activePlan) ? ['your active plan'] : [],
  ])
}

export function isEmpty(data: UserData): boolean {
  return NOUNS.every(([kind]) => data[kind].length === 0) && !data.activePlan && !data.settings
}
