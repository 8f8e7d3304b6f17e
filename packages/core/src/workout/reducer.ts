import { clampTo, LIMITS } from '../model/limits'
import { addExercises, addWarmUp, doNext, putOff, setSkipped, swap } from './rearrange'
import { addSet, enterValues, loadOpenSets, removeSet, tick, untick } from './sets'
import { advance, control, settleRounds, startRun, stopTimer } from './timing'
import { changeItem } from './workout'

import type { WarmUpSet } from '../load/warm-up-sets'
import type { EffortRef } from '../timeline/steps'
import type { TimerControl } from '../timer/controls'
import type { Briefing, Moment, TypedValues, Workout } from './workout'

interface Payloads {
  tick: { refs: readonly EffortRef[] }
  untick: { refs: readonly EffortRef[] }
  enter: { ref: EffortRef, values: TypedValues }
  useLoad: { itemId: string, loadKg: number }
  addSet: { itemId: string }
  removeSet: { ref: EffortRef }
  changeRest: { itemId: string, restSec: number }
  doNext: { itemId: string }
  putOff: { itemId: string }
  skip: { itemId: string, skipped: boolean }
  swap: { itemId: string, briefing: Briefing }
  addExercises: { added: readonly (Briefing & { itemId: string })[] }
  addWarmUp: { itemId: string, sets: readonly WarmUpSet[] }
  startRun: { ref: EffortRef, readySec?: number }
  control: { control: TimerControl }
  advance: object
  stopTimer: object
  settleRounds: { done: boolean }
}

export type WorkoutAction<Type extends keyof Payloads = keyof Payloads>
  = { [Each in Type]: { type: Each } & Payloads[Each] }[Type]

/** A run is a fixed list of rounds, so it stops when one of them is taken away. */
function leaveRunOf(workout: Workout, itemId: string, now: Moment): Workout {
  const isInRun = workout.timer?.steps.slice(workout.timer.index).some(step => step.itemId === itemId)
  return isInRun && workout.timer?.steps.some(step => step.kind === 'work') ? stopTimer(workout, now) : workout
}

type Handlers = { [Type in keyof Payloads]: (workout: Workout, action: WorkoutAction<Type>, now: Moment) => Workout }

const HANDLERS: Handlers = {
  tick: (workout, { refs }, now) => tick(workout, refs, now),
  untick: (workout, { refs }) => untick(workout, refs),
  enter: (workout, { ref, values }) => enterValues(workout, ref, values),
  useLoad: (workout, { itemId, loadKg }) => loadOpenSets(workout, itemId, loadKg),
  addSet: (workout, { itemId }) => addSet(workout, itemId),
  removeSet: (workout, { ref }, now) => removeSet(leaveRunOf(workout, ref.itemId, now), ref),
  changeRest: (workout, { itemId, restSec }) =>
    changeItem(workout, itemId, { restSec: clampTo(LIMITS.restSec, restSec) }),
  doNext: (workout, { itemId }) => doNext(workout, itemId),
  putOff: (workout, { itemId }, now) => putOff(leaveRunOf(workout, itemId, now), itemId),
  skip: (workout, { itemId, skipped }, now) => setSkipped(leaveRunOf(workout, itemId, now), itemId, skipped),
  swap: (workout, { itemId, briefing }) => swap(workout, itemId, briefing),
  addExercises: (workout, { added }) => addExercises(workout, added),
  addWarmUp: (workout, { itemId, sets }) => addWarmUp(workout, itemId, sets),
  startRun: (workout, { ref, readySec }, now) => startRun(workout, ref, now, readySec),
  control: (workout, action, now) => control(workout, action.control, now),
  advance: workout => workout,
  stopTimer: (workout, _, now) => stopTimer(workout, now),
  settleRounds: (workout, { done }) => settleRounds(workout, done),
}

/** The timer catches up first, so no action loses a round. The same workout comes back where nothing changed. */
export function reduceWorkout<Type extends keyof Payloads>(
  workout: Workout,
  action: WorkoutAction<Type>,
  now: Moment,
): Workout {
  return HANDLERS[action.type](advance(workout, now), action, now)
}
