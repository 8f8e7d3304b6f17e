import { blocksOf } from '../timeline/groups'
import { copyItems } from './copies'
import { setMeasure } from './defaults'
import { moved } from './draft'
import { leaveBlock, mendBlocks } from './mend-blocks'

import type { Exercise } from '../exercise/schema'
import type { Block } from '../timeline/groups'
import type { DraftItem, NewId } from './draft'

type Items = readonly DraftItem[]

function blockOf(items: Items, itemId: string): Block | undefined {
  return blocksOf(items).find(block => block.items.some(item => item.id === itemId))
}

export function changeItems(items: Items, ids: readonly string[], change: (item: DraftItem) => DraftItem): DraftItem[] {
  return items.map(item => ids.includes(item.id) ? change(item) : item)
}

/** A warm-up goes to the end of the warm-up, a cool-down last, and other work before the cool-down. */
export function insertItems(items: Items, added: Items): DraftItem[] {
  const blocks = blocksOf(items)
  const roles = blocks.map(block => block.items[0]?.role)
  let at = blocks.length
  if (added.every(item => item.role === 'warmup'))
    at = roles.lastIndexOf('warmup') + 1
  else if (added.some(item => item.role !== 'cooldown'))
    at = Math.max(roles.lastIndexOf('main'), roles.lastIndexOf('warmup')) + 1
  const members = blocks.map(block => block.items)
  return [...members.slice(0, at), added, ...members.slice(at)].flat()
}

export function removeItems(items: Items, ids: readonly string[]): DraftItem[] {
  return mendBlocks(items, items.filter(item => !ids.includes(item.id)))
}

/** A whole block is copied as a new block; a part of one is copied within it. */
export function duplicateItems(items: Items, ids: readonly string[], newId: NewId): DraftItem[] {
  return mendBlocks(items, blocksOf(items).flatMap(({ items: members }) => members.every(item => ids.includes(item.id))
    ? [...members, ...copyItems(members, newId)]
    : members.flatMap(item => ids.includes(item.id) ? [item, { ...item, id: newId() }] : [item])))
}

/** The numbers stay, unless they no longer make sense: a plank has no reps, and a curl is not held. */
export function replaceExercise(item: DraftItem, exercise: Exercise, previous: Exercise | undefined): DraftItem {
  const replaced = { ...item, exerciseId: exercise.id }
  if (exercise.timed)
    return setMeasure(replaced, 'time')
  const wasHeld = previous?.timed && item.block === undefined && item.role === 'main'
  return wasHeld ? setMeasure(replaced, 'reps') : replaced
}

function splitsBlock(before: DraftItem | undefined, after: DraftItem | undefined): boolean {
  return before?.block !== undefined && before.block.id === after?.block?.id
}

/** A member that is moved away leaves its block. No item lands inside another block: it passes over it. */
export function moveItem(items: Items, itemId: string, toIndex: number): DraftItem[] {
  const from = items.findIndex(item => item.id === itemId)
  const [item, home] = [items[from], blockOf(items, itemId)]
  if (!item || !home)
    return [...items]
  const others = items.filter(other => other !== item)
  let to = Math.min(others.length, Math.max(0, toIndex))
  const direction = Math.sign(to - from)
  while (splitsBlock(others[to - 1], others[to]) && others[to]?.block?.id !== home.id)
    to += direction
  const staysHome = home.items.length === 1 || splitsBlock(others[to - 1], item) || splitsBlock(item, others[to])
  others.splice(to, 0, staysHome ? item : leaveBlock(item, home))
  return mendBlocks(items, others)
}

export function moveBlock(items: Items, blockId: string, by: number): DraftItem[] {
  const blocks = blocksOf(items)
  const from = blocks.findIndex(block => block.id === blockId)
  return (from < 0 ? blocks : moved(blocks, from, from + by)).flatMap(block => block.items)
}
