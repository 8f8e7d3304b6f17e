import { groupsOf } from './groups'

import type { PlanItem } from '../plan/schema'

/** Names one rep set or one timed round of a session. All indexes start at 0. */
export interface EffortRef {
  itemId: string
  setIndex: number
  round: number
}

interface Placed extends EffortRef {
  groupIndex: number
}

export interface RepsStep extends Placed { kind: 'reps' }
export interface WorkStep extends Placed { kind: 'work', seconds: number }
/** A rest carries the place of the effort that it follows. */
export interface RestStep extends Placed { kind: 'rest' | 'setRest', seconds: number }

export type EffortStep = RepsStep | WorkStep
export type TimedStep = WorkStep | RestStep
export type Step = EffortStep | RestStep

export function isEffort(step: Step): step is EffortStep {
  return step.kind === 'reps' || step.kind === 'work'
}

export function effortKey({ itemId, setIndex, round }: EffortRef): string {
  return `${itemId}/${setIndex}/${round}`
}

export function roundsOf(item: PlanItem): number {
  return item.workSec === undefined ? 1 : item.rounds ?? 1
}

// Spelt out, since spreading is much slower and storing the catalogue estimates every session of every phase.
function effortWithRest(item: PlanItem, { itemId, setIndex, round, groupIndex }: Placed): Step[] {
  const effort: Step = item.workSec === undefined
    ? { itemId, setIndex, round, groupIndex, kind: 'reps' }
    : { itemId, setIndex, round, groupIndex, kind: 'work', seconds: item.workSec }
  return item.restSec > 0
    ? [effort, { itemId, setIndex, round, groupIndex, kind: 'rest', seconds: item.restSec }]
    : [effort]
}

function stepsOfSet(group: readonly PlanItem[], groupIndex: number, setIndex: number): Step[] {
  const members = group.filter(item => setIndex < item.sets)
  const rounds = Math.max(...members.map(roundsOf))
  const steps: Step[] = []
  for (let round = 0; round < rounds; round++) {
    for (const item of members) {
      if (round < roundsOf(item))
        steps.push(...effortWithRest(item, { itemId: item.id, setIndex, round, groupIndex }))
    }
  }
  const last = steps.at(-1)
  const setRest = group.at(-1)?.setRestSec ?? 0
  return last && setRest > 0 ? [...steps, { ...last, kind: 'setRest', seconds: setRest }] : steps
}

/** Only a timed effort's own rest is played at the very end. */
function dropClosingRest(steps: Step[]): Step[] {
  if (steps.at(-1)?.kind === 'setRest')
    steps.pop()
  if (steps.at(-1)?.kind === 'rest' && steps.at(-2)?.kind === 'reps')
    steps.pop()
  return steps
}

/** The one definition of how a session plays: the player, time estimates and plan checks all use it. */
export function stepsOf(items: readonly PlanItem[]): Step[] {
  return dropClosingRest(groupsOf(items).flatMap((group, groupIndex) => {
    const sets = Math.max(...group.map(item => item.sets))
    return Array.from({ length: sets }, (_, setIndex) => stepsOfSet(group, groupIndex, setIndex)).flat()
  }))
}
