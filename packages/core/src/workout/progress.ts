import { groupsOf } from '../timeline/groups'
import { effortKey, isEffort, roundsOf, stepsOf } from '../timeline/steps'
import { itemOf } from './workout'

import type { PlanItem } from '../plan/schema'
import type { EffortRef, EffortStep, Step } from '../timeline/steps'
import type { Workout, WorkoutItem } from './workout'

export interface Tally {
  done: number
  total: number
}

// Many views ask the same questions after each action; workouts are immutable, so the answers keep.
const stepsByItems = new WeakMap<readonly WorkoutItem[], Step[]>()
const nextByWorkout = new WeakMap<Workout, EffortStep | undefined>()

/** Where a group's last member is skipped, the one before it takes over the rest that closes each turn. */
function withoutSkipped(group: readonly WorkoutItem[]): PlanItem[] {
  const played = group.filter(item => !item.skipped)
  const closer = group.at(-1)
  const last = played.at(-1)
  if (!closer?.skipped || !last)
    return played
  const restSec = Math.max(last.restSec, closer.restSec)
  return [...played.slice(0, -1), { ...last, restSec, setRestSec: closer.setRestSec }]
}

export function stepsToday({ items }: Pick<Workout, 'items'>): Step[] {
  const steps = stepsByItems.get(items) ?? stepsOf(groupsOf(items).flatMap(withoutSkipped))
  stepsByItems.set(items, steps)
  return steps
}

export function isDone(workout: Workout, ref: EffortRef): boolean {
  return effortKey(ref) in workout.done
}

export function roundsOfSet(item: PlanItem, setIndex: number): EffortRef[] {
  return Array.from({ length: roundsOf(item) }, (_, round) => ({ itemId: item.id, setIndex, round }))
}

export function effortsOfItem(item: PlanItem): EffortRef[] {
  return Array.from({ length: item.sets }, (_, setIndex) => roundsOfSet(item, setIndex)).flat()
}

export function firstOpenOf(workout: Workout, item: PlanItem): EffortRef | undefined {
  return effortsOfItem(item).find(ref => !isDone(workout, ref))
}

export function tallyOfItems(workout: Workout, items: readonly WorkoutItem[]): Tally {
  const efforts = items.flatMap(item => effortsOfItem(item).filter(ref => !item.skipped || isDone(workout, ref)))
  return { done: efforts.filter(ref => isDone(workout, ref)).length, total: efforts.length }
}

/** The work that makes a workout complete. A warm-up or cool-down is optional, unless there is nothing else. */
export function tallyOf(workout: Workout): Tally {
  const main = workout.items.filter(item => item.role === 'main')
  return tallyOfItems(workout, main.length > 0 ? main : workout.items)
}

/** A warm-up is only offered: it leads the way once it is begun, and no longer once the lifting is. */
function passedWarmUpIds(workout: Workout): Set<string> {
  const isBegun = (item?: WorkoutItem): boolean => item !== undefined && tallyOfItems(workout, [item]).done > 0
  const main = workout.items.filter(item => item.role === 'main')
  const opening = workout.items.filter(item => item.role === 'warmup' && !item.leadsUpTo)
  const isChosen = opening.some(item => item.id === workout.focusId)
  const isOver = main.length > 0 && !isChosen
  const passedRamps = workout.items.filter(item => item.leadsUpTo && isBegun(itemOf(workout, item.leadsUpTo)))
  return new Set([...(isOver ? opening : []), ...passedRamps].map(item => item.id))
}

/** In playing order. A timed round that the timer has moved past is not come back to. */
function waitingEfforts(workout: Workout): EffortStep[] {
  const efforts = stepsToday(workout).filter(isEffort)
  const lastDoneOfGroup = new Map<number, number>()
  efforts.forEach((step, index) => {
    if (step.kind === 'work' && isDone(workout, step))
      lastDoneOfGroup.set(step.groupIndex, index)
  })
  const passed = passedWarmUpIds(workout)
  return efforts.filter((step, index) => !isDone(workout, step)
    && !passed.has(step.itemId)
    && (step.kind === 'reps' || index > (lastDoneOfGroup.get(step.groupIndex) ?? -1)))
}

function findNext(workout: Workout): EffortStep | undefined {
  const waiting = waitingEfforts(workout)
  const focus = itemOf(workout, workout.focusId ?? '')
  const inGroupOf = (itemId?: string): EffortStep | undefined => {
    const groupIndex = stepsToday(workout).find(step => step.itemId === itemId)?.groupIndex
    return waiting.find(step => step.groupIndex === groupIndex)
  }
  return inGroupOf(focus?.id) ?? inGroupOf(focus?.leadsUpTo) ?? waiting[0]
}

/** What the user does next: the rest of what they are working on, and then the first thing left in the list. */
export function nextEffort(workout: Workout): EffortStep | undefined {
  if (!nextByWorkout.has(workout))
    nextByWorkout.set(workout, findNext(workout))
  return nextByWorkout.get(workout)
}
