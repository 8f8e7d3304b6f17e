import { createHash } from 'node:crypto'

import { commonestMethod } from '@workout-plan/core/coaching/training-day'
import { isIntervalMethod } from '@workout-plan/core/methods/presets'

import { KITS } from '../parts/kits'
import { balanceWeek } from './balance'
import { coolDown, warmUp, withRampNote } from './bookends'
import { phasesOf, stagesOf } from './phases'
import { createPicker } from './picker'
import { draftWeek, readWeek } from './week'

import type { PlacedBlueprint } from '../blueprint'
import type { DraftItem, DraftSession, PlanContext } from './draft'
import type { ExerciseLibrary } from '@workout-plan/core/exercise/library'
import type { Role, SessionKind } from '@workout-plan/core/model/vocabulary'
import type { ExpertPlan, PlanItem, PlanSession } from '@workout-plan/core/plan/schema'

export type UnversionedPlan = Omit<ExpertPlan, 'version'>

/** A name-based UUID (version 8), so that a session keeps its id from build to build. */
function uuidOf(name: string): string {
  const hex = createHash('sha256').update(name).digest('hex')
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5')
}

function kindOf({ method }: DraftSession): SessionKind {
  if (!method)
    return 'easy'
  return isIntervalMethod(method) ? 'intervals' : 'strength'
}

function finishSession(planId: string, draft: DraftSession, order: number, context: PlanContext): PlanSession {
  const id = uuidOf(`${planId}/${order}`)
  const prefix = id.slice(0, 8)
  const items: PlanItem[] = []
  const add = ({ exercise, ...target }: DraftItem, role: Role, block?: PlanItem['block']): void => {
    const place = items.length
    items.push({ id: `${prefix}-${place}`, exerciseId: exercise.id, order: place, role, block, ...target })
  }
  warmUp(draft, context).forEach(item => add(item, 'warmup'))
  draft.blocks.forEach(({ method, items: members }, index) => {
    const block = method === 'classic' ? undefined : { id: `${prefix}-block-${index}`, method }
    members.forEach(item => add(withRampNote(item, draft), 'main', block))
  })
  coolDown(draft, context).forEach(item => add(item, 'cooldown'))
  return { id, name: draft.name, order, kind: kindOf(draft), day: draft.day, items }
}

function fill(blueprint: PlacedBlueprint, library: ExerciseLibrary): UnversionedPlan {
  const { id, title, goal, level, weeks } = blueprint
  const days = readWeek(blueprint.week)
  const method = commonestMethod(days.map(day => day.main))
  const picker = createPicker(blueprint, library)
  const context = { goal, level, picker, gear: KITS[blueprint.kit], stages: stagesOf(blueprint, method) }
  const drafts = balanceWeek(draftWeek(days, context), method, context)
  return {
    id,
    title,
    description: blueprint.description.replace(/\s+/g, ' '),
    goal,
    level,
    method,
    weeks,
    daysPerWeek: days.length,
    isFree: blueprint.free ?? false,
    sessions: drafts.map((draft, order) => finishSession(id, draft, order, context)),
    phases: phasesOf(blueprint, method, drafts),
  }
}

export function buildPlan(blueprint: PlacedBlueprint, library: ExerciseLibrary): UnversionedPlan {
  try {
    // The round trip drops the fields that are undefined, so that a built plan equals a stored one.
    return JSON.parse(JSON.stringify(fill(blueprint, library))) as UnversionedPlan
  }
  catch (cause) {
    throw new Error(`Blueprint "${blueprint.id}": ${(cause as Error).message}`, { cause })
  }
}
