import { tierPrescription } from '../methods/blocks'
import { CIRCUIT, SUPERSET } from '../methods/presets'
import { HATFIELD_TIERS } from '../model/vocabulary'
import { blocksOf } from '../timeline/groups'
import { newItems, setMeasure, tierFor } from './defaults'
import { kindForMethod, withItems } from './draft'
import { insertItems } from './items'
import { leaveBlock, mendBlocks, shareRounds } from './mend-blocks'

import type { Exercise } from '../exercise/schema'
import type { Interval } from '../methods/presets'
import type { Method } from '../model/vocabulary'
import type { Block } from '../timeline/groups'
import type { DraftItem, DraftSession, EditContext, NewId } from './draft'

type Items = readonly DraftItem[]

export type GroupMethod = Extract<Method, 'supersets' | 'circuit'>

const STATION_CHANGE_SEC = 15

/** The first main work of a session decides its kind. */
export function addItems(session: DraftSession, added: Items): DraftSession {
  const next = withItems(session, insertItems(session.items, added))
  const opener = added.find(item => item.role === 'main')
  return opener && session.kind !== 'easy' && !session.items.some(item => item.role === 'main')
    ? { ...next, kind: kindForMethod(opener.block?.method ?? 'classic') }
    : next
}

function joiner(block: Block, exercise: Exercise, context: EditContext): DraftItem[] {
  const last = block.items.at(-1)
  if (!last)
    return []
  const place = { id: context.newId(), exerciseId: exercise.id, role: last.role, block: last.block }
  if (block.method === 'hatfield' && !exercise.timed) {
    const tier = tierFor(exercise, block.items.length, HATFIELD_TIERS.length)
    return [{ ...place, order: 0, ...tierPrescription(tier) }]
  }
  const { note: _note, tier: _tier, ...numbers } = last
  return [exercise.timed ? setMeasure({ ...numbers, ...place }, 'time') : { ...numbers, ...place }]
}

/** Newcomers take the numbers of the block's last member. */
export function addToBlock(
  items: Items,
  blockId: string,
  exercises: readonly Exercise[],
  context: EditContext,
): DraftItem[] {
  return mendBlocks(items, blocksOf(items).flatMap((block) => {
    if (block.id !== blockId)
      return block.items
    return exercises.reduce(
      (soFar, exercise) => [...soFar, ...joiner({ ...block, items: soFar }, exercise, context)],
      block.items,
    )
  }))
}

function hasRoomFor(block: Block, exercise: Exercise, { library }: EditContext): boolean {
  if (block.method !== 'hatfield')
    return block.method === 'circuit'
  return block.items.length < HATFIELD_TIERS.length
    && block.items.every(item => library.get(item.exerciseId)?.muscleGroup === exercise.muscleGroup)
}

/** Adds exercises as the plan's method has them. A circuit or an unfinished Hatfield block at the end is continued. */
export function addExercises(
  session: DraftSession,
  method: Method,
  exercises: readonly Exercise[],
  context: EditContext,
): DraftSession {
  const [first, ...others] = exercises
  const open = blocksOf(session.items).filter(block => block.items[0]?.role === 'main').at(-1)
  if (!first || open?.method !== method || !hasRoomFor(open, first, context))
    return addItems(session, newItems(session.kind === 'easy' ? 'classic' : method, exercises, context))
  return addExercises(withItems(session, addToBlock(session.items, open.id, [first], context)), method, others, context)
}

/** Sets and reps stay; the rest moves to the end of each turn. The group forms where its first member was. */
export function groupItems(items: Items, ids: readonly string[], method: GroupMethod, newId: NewId): DraftItem[] {
  const chosen = items.filter(item => ids.includes(item.id))
  const [first] = chosen
  if (!first || chosen.length < 2)
    return [...items]
  const block = { id: newId(), method }
  const closingRest = Math.max(...chosen.map(item => Math.max(item.restSec, item.setRestSec ?? 0)))
  const members = chosen.map(({ tier: _tier, setRestSec: _setRestSec, ...item }, index): DraftItem => {
    const rests = method === 'circuit'
      ? { restSec: Math.min(item.restSec, STATION_CHANGE_SEC), setRestSec: CIRCUIT.lapRestSec }
      : { restSec: index === chosen.length - 1 ? closingRest : SUPERSET.restInsideSec }
    return { ...item, ...rests, role: first.role, block, typed: undefined }
  })
  return mendBlocks(items, blocksOf(items).flatMap((old) => {
    const staying = old.items.filter(item => !ids.includes(item.id))
    return old.items.includes(first) ? [...staying, ...members] : staying
  }))
}

export function ungroup(items: Items, blockId: string): DraftItem[] {
  return blocksOf(items).flatMap(block => block.id === blockId
    ? block.items.map(item => leaveBlock(item, block))
    : block.items)
}

export function retime(items: Items, blockId: string, { workSec, restSec, rounds }: Interval): DraftItem[] {
  const timed = (item: DraftItem): DraftItem => ({ ...setMeasure(item, 'time'), workSec, restSec, typed: undefined })
  return blocksOf(items)
    .flatMap(block => block.id === blockId ? shareRounds(block.items.map(timed), rounds) : block.items)
}
