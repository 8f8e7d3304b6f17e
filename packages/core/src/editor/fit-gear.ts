import { rankAlternatives } from '../exercise/alternatives'
import { hasGearFor } from '../exercise/library'
import { isIntervalMethod } from '../methods/presets'
import { withItems, withSessions } from './draft'
import { replaceExercise } from './items'

import type { Exercise } from '../exercise/schema'
import type { Gear } from '../model/vocabulary'
import type { Draft, DraftItem, EditContext } from './draft'

/** What could take an item's place, best first. */
export function standInsFor(item: DraftItem, { library, level }: EditContext, gear?: readonly Gear[]): Exercise[] {
  const exercise = library.get(item.exerciseId)
  const againstClock = item.block !== undefined && isIntervalMethod(item.block.method)
  return exercise ? rankAlternatives(exercise, library, { gear, level, againstClock }) : []
}

/** The exercises of a draft that the gym has not the equipment for. */
export function outOfReach(draft: Draft, { library }: EditContext, gear: readonly Gear[]): Exercise[] {
  const ids = new Set(draft.sessions.flatMap(session => session.items.map(item => item.exerciseId)))
  return [...ids].flatMap(id => library.get(id) ?? []).filter(exercise => !hasGearFor(exercise.needs, gear))
}

function fitItems(items: readonly DraftItem[], context: EditContext, gear: readonly Gear[]): DraftItem[] {
  const used = new Set(items.map(item => item.exerciseId))
  return items.map((item) => {
    const exercise = context.library.get(item.exerciseId)
    if (!exercise || hasGearFor(exercise.needs, gear))
      return item
    const ranked = standInsFor(item, context, gear)
    const standIn = ranked.find(other => !used.has(other.id)) ?? ranked[0]
    used.add(standIn?.id ?? exercise.id)
    return standIn ? replaceExercise(item, standIn, exercise) : item
  })
}

/** Swaps what the gym lacks for the nearest exercise, new to the session where there is one. With none, it stays. */
export function fitToGear(draft: Draft, context: EditContext, gear: readonly Gear[]): Draft {
  return withSessions(draft, draft.sessions.map(session => withItems(session, fitItems(session.items, context, gear))))
}
