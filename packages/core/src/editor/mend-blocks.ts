import { blocksOf, takesTurns } from '../timeline/groups'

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

/** After members were added, moved or removed: keeps each block's closing rest, and ends a superset of one. */
export function mendBlocks(before: readonly DraftItem[], after: readonly DraftItem[]): DraftItem[] {
  const earlier = new Map(blocksOf(before).map(block => [block.id, block]))
  return blocksOf(after).flatMap((now) => {
    const was = earlier.get(now.id)
    if (!was)
      return now.items
    return now.method === 'supersets' && now.items.length === 1
      ? now.items.map(item => leaveBlock(item, was))
      : handOverClosingRest(now, was)
  })
}
