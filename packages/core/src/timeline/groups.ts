import type { Method } from '../model/vocabulary'
import type { PlanItem } from '../plan/schema'

export interface Block {
  /** The block's id, or the item's own where it stands alone. */
  id: string
  method: Method
  items: PlanItem[]
}

const TURN_TAKING_METHODS: readonly Method[] = ['tabata', 'hiit', 'circuit', 'supersets']

export function takesTurns(method: Method): boolean {
  return TURN_TAKING_METHODS.includes(method)
}

/** Adjacent items that share a block id. An item without one is a classic block of its own. */
export function blocksOf(items: readonly PlanItem[]): Block[] {
  const blocks: Block[] = []
  items.forEach((item, index) => {
    const open = blocks.at(-1)
    if (open && item.block && item.block.id === items[index - 1]?.block?.id)
      open.items.push(item)
    else
      blocks.push({ id: item.block?.id ?? item.id, method: item.block?.method ?? 'classic', items: [item] })
  })
  return blocks
}

/** The items that take turns with each other; every other item is a group of one. */
export function groupsOf(items: readonly PlanItem[]): PlanItem[][] {
  return blocksOf(items).flatMap(block => takesTurns(block.method) ? [block.items] : block.items.map(item => [item]))
}
