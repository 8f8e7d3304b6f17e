import { prescriptionFor } from '../methods/blocks'
import { isIntervalMethod } from '../methods/presets'
import { clampTo, LIMITS } from '../model/limits'
import { blocksOf, takesTurns } from '../timeline/groups'
import { roundsOf } from '../timeline/steps'

import type { Block } from '../timeline/groups'
import type { DraftItem } from './draft'

/** An item on its own again. A set that led straight into the next exercise takes the rest that closed the turn. */
export function leaveBlock(item: DraftItem, left: Block): DraftItem {
  const { block: _block, tier: _tier, setRestSec: _setRestSec, ...alone } = item
  const last = left.items.at(-1)
  if (!last || !takesTurns(left.method) || (left.method !== 'supersets' && item.workSec !== undefined))
    return alone
  return { ...alone, restSec: Math.max(item.restSec, last.restSec, last.setRestSec ?? 0) }
}

/** The rest that closes a lap or a pair belongs to the last place, whoever stands there. */
function handOverClosingRest(now: Block, was: Block): DraftItem[] {
  const [wasFirst, wasLast, last] = [was.items[0], was.items.at(-1), now.items.at(-1)]
  if (!takesTurns(now.method) || !wasFirst || !wasLast || last?.id === wasLast.id)
    return now.items
  const restOf = (from: DraftItem): Partial<DraftItem> => now.method === 'supersets' ? { restSec: from.restSec } : {}
  return now.items.map((item) => {
    if (item === last)
      return { ...item, setRestSec: wasLast.setRestSec, ...restOf(wasLast) }
    return item.id === wasLast.id ? { ...item, ...restOf(wasFirst) } : item
  })
}

export function shareRounds(members: readonly DraftItem[], total: number): DraftItem[] {
  return members.map((item, index) => {
    const seat = { index, count: members.length }
    const { rounds = 1 } = prescriptionFor('hiit', seat, { workSec: 0, restSec: 0, rounds: total })
    return item.workSec === undefined ? item : { ...item, rounds: clampTo(LIMITS.rounds, rounds) }
  })
}

/** A Tabata stays eight rounds when an exercise joins or goes. Rounds that the user made uneven are left alone. */
function keepLength(members: DraftItem[], was: Block): DraftItem[] {
  const rounds = was.items.map(roundsOf)
  const wereDealt = Math.max(...rounds) > 1 && Math.max(...rounds) - Math.min(...rounds) <= 1
  return isIntervalMethod(was.method) && wereDealt && members.length !== was.items.length
    ? shareRounds(members, rounds.reduce((total, count) => total + count))
    : members
}

/** After members were added, moved or removed: keeps a block's closing rest and length, and ends a superset of one. */
export function mendBlocks(before: readonly DraftItem[], after: readonly DraftItem[]): DraftItem[] {
  const earlier = new Map(blocksOf(before).map(block => [block.id, block]))
  return blocksOf(after).flatMap((now) => {
    const was = earlier.get(now.id)
    if (!was)
      return now.items
    return now.method === 'supersets' && now.items.length === 1
      ? now.items.map(item => leaveBlock(item, was))
      : keepLength(handOverClosingRest(now, was), was)
  })
}
