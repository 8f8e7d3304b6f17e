import { countOf } from '../model/labels'
import { LIMITS } from '../model/limits'
import { NO_PLAN_ID } from '../model/vocabulary'
import { formatTarget } from '../plan/item-target'
import { formatDuration } from '../units/duration'
import { exerciseOf } from './workout'

import type { PlanItem, UserPlan } from '../plan/schema'
import type { Workout, WorkoutItem } from './workout'

/** One way in which today differed from the plan, which the plan can take over. */
export interface PlanChange {
  id: string
  label: string
  removes?: boolean
  apply: (items: PlanItem[]) => PlanItem[]
}

function asPlanItem({ skipped: _skipped, leadsUpTo: _leadsUpTo, ...item }: WorkoutItem): PlanItem {
  return item
}

function edit(kind: string, itemId: string, label: string, change: Partial<PlanItem>): PlanChange {
  const apply: PlanChange['apply'] = items => items.map(item => item.id === itemId ? { ...item, ...change } : item)
  return { id: `${kind}/${itemId}`, label, apply }
}

function changesOfItem(workout: Workout, planned: PlanItem, today: WorkoutItem): PlanChange[] {
  const { id, exerciseId, sets, restSec, reps, repsMax, workSec, rounds, tier, note } = today
  const plannedName = exerciseOf(workout, planned).name
  const { name } = exerciseOf(workout, today)
  const remove: PlanChange['apply'] = items => items.filter(item => item.id !== id)
  if (today.skipped)
    return [{ id: `skip/${id}`, label: `Remove ${plannedName}`, removes: true, apply: remove }]
  const target = workSec === planned.workSec ? {} : { reps, repsMax, workSec, rounds, tier }
  return [
    exerciseId !== planned.exerciseId
    && edit('swap', id, `${name} instead of ${plannedName}`, { exerciseId, note, ...target }),
    sets !== planned.sets && edit('sets', id, `${name}: ${countOf(sets, 'set')} instead of ${planned.sets}`, { sets }),
    restSec !== planned.restSec && edit('rest', id, `${name}: rest ${formatDuration(restSec)}`, { restSec }),
  ].filter(change => change !== false)
}

function addition(workout: Workout, added: WorkoutItem): PlanChange {
  const followers = workout.items.slice(workout.items.indexOf(added) + 1).map(item => item.id)
  return {
    id: `add/${added.id}`,
    label: `Add ${exerciseOf(workout, added).name}, ${formatTarget(added)}`,
    apply: (items) => {
      const found = items.findIndex(item => followers.includes(item.id))
      const at = found < 0 ? items.length : found
      const fits = items.length < LIMITS.items.max && !items.some(item => item.id === added.id)
      return fits ? [...items.slice(0, at), asPlanItem(added), ...items.slice(at)] : items
    },
  }
}

function reordering(workout: Workout): PlanChange[] {
  const todayIds = workout.items.map(item => item.id)
  const places = workout.basis.planned.map(item => todayIds.indexOf(item.id))
  if (places.every((place, index) => place > (places[index - 1] ?? -1)))
    return []
  const apply: PlanChange['apply'] = (items) => {
    const moved = todayIds.flatMap(id => items.filter(item => item.id === id))
    return items.map(item => todayIds.includes(item.id) ? moved.shift() ?? item : item)
  }
  return [{ id: 'order', label: 'Today’s order of exercises', apply }]
}

/** Says that an exercise differs from the plan, and that the plan itself is unchanged. */
export function differenceFromPlan(workout: Workout, today: WorkoutItem): string | undefined {
  const planned = workout.basis.planned.find(item => item.id === today.id)
  if (workout.planId === NO_PLAN_ID || today.leadsUpTo || today.skipped)
    return undefined
  if (!planned)
    return 'Added for today only'
  if (planned.exerciseId !== today.exerciseId)
    return `Today only, instead of ${exerciseOf(workout, planned).name}`
  return planned.sets === today.sets ? undefined : `Today only: the plan has ${countOf(planned.sets, 'set')}`
}

export function planChangesOf(workout: Workout): PlanChange[] {
  const changes = workout.items.filter(item => !item.leadsUpTo).flatMap((today) => {
    const planned = workout.basis.planned.find(item => item.id === today.id)
    if (planned)
      return changesOfItem(workout, planned, today)
    return today.skipped ? [] : [addition(workout, today)]
  })
  return [...changes, ...reordering(workout)]
}

/** Applies the changes to the plan as it is now, so an edit made during the workout is kept. */
export function takeOver(plan: UserPlan, sessionId: string, changes: readonly PlanChange[], at: string): UserPlan {
  const sessions = plan.sessions.map((session) => {
    if (session.id !== sessionId)
      return session
    const items = changes.reduce((changed, { apply }) => apply(changed), session.items)
    return items.length === 0 ? session : { ...session, items: items.map((item, order) => ({ ...item, order })) }
  })
  return { ...plan, sessions, updatedAt: at }
}
