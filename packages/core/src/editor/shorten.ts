import { estimateMinutes } from '../timeline/estimate'
import { blocksOf, groupsOf } from '../timeline/groups'
import { roundsOf } from '../timeline/steps'
import { changeItems, removeItems } from './items'

import type { ExerciseLibrary } from '../exercise/library'
import type { DraftItem } from './draft'

type Items = readonly DraftItem[]

/** One small cut, or nothing once there is no more of its kind to make. */
type Cut = (items: Items, library: ExerciseLibrary) => DraftItem[] | undefined

export const TARGET_MINUTES = { min: 1, max: 600 }

const USEFUL_SETS = 2
const USEFUL_ROUNDS = 4

function isMain(members: Items): boolean {
  return members.every(item => item.role === 'main')
}

function idsOf(members: Items): string[] {
  return members.map(item => item.id)
}

/** Takes one from the group that has most, the later of equals first, so that the opening lifts keep theirs longest. */
function trim(field: 'sets' | 'rounds', floorOf: (group: Items) => number): Cut {
  const countOf = (item: DraftItem): number => field === 'sets' ? item.sets : roundsOf(item)
  return (items) => {
    const [fullest] = groupsOf(items)
      .filter(isMain)
      .map(group => ({ group, most: Math.max(...group.map(countOf)) }))
      .filter(({ group, most }) => most > floorOf(group))
      .reverse()
      .sort((a, b) => b.most - a.most)
    return fullest && changeItems(items, idsOf(fullest.group), item => countOf(item) === fullest.most
      ? { ...item, [field]: fullest.most - 1, typed: undefined }
      : item)
  }
}

/** A Tabata is its eight rounds, so it goes whole or not at all. */
function usefulRounds(group: Items): number {
  return group[0]?.block?.method === 'tabata' ? Infinity : Math.ceil(USEFUL_ROUNDS / group.length)
}

/** The last block without a compound exercise goes first; one block always stays. */
const dropBlock: Cut = (items, library) => {
  const blocks = blocksOf(items).map(block => block.items).filter(isMain)
  const minor = blocks.filter(members => !members.some(item => library.get(item.exerciseId)?.compound))
  const dropped = minor.at(-1) ?? blocks.at(-1)
  return dropped && blocks.length > 1 ? removeItems(items, idsOf(dropped)) : undefined
}

const CUTS: readonly Cut[] = [
  trim('sets', () => USEFUL_SETS),
  trim('rounds', usefulRounds),
  dropBlock,
  trim('sets', () => 1),
]

/**
 * The fullest version of a session that takes at most so many minutes, or its shortest where none does.
 * Sets go before exercises. The warm-up, the cool-down, reps and rests stay.
 */
export function shortenTo(items: Items, minutes: number, library: ExerciseLibrary): DraftItem[] {
  let shortest = [...items]
  const versions = [shortest]
  for (const cut of CUTS) {
    for (let next = cut(shortest, library); next; next = cut(next, library)) {
      versions.push(next)
      shortest = next
    }
  }
  // Timing a version costs far more than making it, so the first that fits is found by halving.
  let [low, high] = [0, versions.length - 1]
  while (low < high) {
    const middle = Math.floor((low + high) / 2)
    if (estimateMinutes(versions[middle] ?? shortest, library) <= minutes)
      high = middle
    else
      low = middle + 1
  }
  return versions[high] ?? shortest
}

/** The next few round figures below a session's length. */
export function usualTargets(minutes: number): number[] {
  return [5, 10, 15, 20, 30, 45, 60, 75, 90].filter(target => target < minutes).slice(-3)
}
