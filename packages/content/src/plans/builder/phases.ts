import { isIntervalMethod } from '@workout-plan/core/methods/presets'
import { countOf } from '@workout-plan/core/model/labels'
import { isLongRound } from '@workout-plan/core/plan/phases'

import { CALENDARS, PROGRESSIONS } from '../parts/progressions'

import type { PlacedBlueprint } from '../blueprint'
import type { Levers, ProgressionName, Stage } from '../parts/progressions'
import type { ByLevel } from '../parts/timed-sessions'
import type { DraftBlock, DraftSession } from './draft'
import type { Method } from '@workout-plan/core/model/vocabulary'
import type { Phase } from '@workout-plan/core/plan/schema'

const BY_METHOD: Partial<Record<Method, ByLevel<ProgressionName>>> = {
  hatfield: { beginner: 'tiers', intermediate: 'tiers', advanced: 'tiers' },
  circuit: { beginner: 'add-laps', intermediate: 'faster-laps', advanced: 'faster-laps' },
  hiit: { beginner: 'first-rounds', intermediate: 'add-rounds', advanced: 'add-rounds' },
  tabata: { beginner: 'first-blocks', intermediate: 'add-blocks', advanced: 'double-blocks' },
}

function usualProgression({ goal, level }: PlacedBlueprint, method: Method): ProgressionName {
  const ofMethod = BY_METHOD[method]?.[level]
  if (ofMethod)
    return ofMethod
  if (level === 'beginner')
    return 'add-sets'
  return goal === 'tone' || goal === 'lose_weight' ? 'density' : 'volume'
}

export function stagesOf(blueprint: PlacedBlueprint, method: Method): Stage[] {
  const stages: Stage[] = []
  const progression = PROGRESSIONS[blueprint.progression ?? usualProgression(blueprint, method)]
  for (const stage of progression.slice(0, CALENDARS[blueprint.weeks].stages.length))
    stages.push({ ...stages.at(-1), ...stage })
  return stages
}

interface Effect {
  lever: keyof Levers
  /** Whether a plan with this block feels the change. */
  touches: (block: DraftBlock, before: number) => boolean
  say: (change: number) => string
}

function isStraight({ maxSets }: DraftBlock): boolean {
  return maxSets !== undefined
}

function isCircuit({ method }: DraftBlock): boolean {
  return method === 'circuit'
}

function isLoaded({ items }: DraftBlock): boolean {
  return items.some(({ exercise }) => exercise.loadKind === 'external')
}

function isHiit({ method, items }: DraftBlock, length: 'short' | 'long'): boolean {
  return method === 'hiit' && items.every(isLongRound) === (length === 'long')
}

const EFFECTS: readonly Effect[] = [
  { lever: 'loadPct', touches: isLoaded, say: change => `Aim for about ${change} % more weight.` },
  { lever: 'sets', touches: isCircuit, say: () => 'Circuits gain a lap.' },
  { lever: 'sets', touches: isStraight, say: () => 'Every lift gains a set.' },
  { lever: 'leadSets', touches: isStraight, say: () => 'The first two lifts of a session gain a set.' },
  { lever: 'blocks', touches: block => block.method === 'tabata', say: () => 'One Tabata block is repeated.' },
  {
    lever: 'rounds',
    touches: block => isHiit(block, 'short'),
    say: change => `HIIT blocks gain ${countOf(change, 'round')}.`,
  },
  {
    lever: 'rounds',
    touches: (block, before) => isHiit(block, 'long') && before === 0,
    say: () => 'Intervals with long recoveries gain 1 round.',
  },
  {
    lever: 'reps',
    touches: isStraight,
    say: change => change > 0 ? `Rep targets rise by ${change}.` : `Rep targets drop by ${-change}.`,
  },
  { lever: 'workSec', touches: isCircuit, say: change => `Stations last ${change} s longer.` },
  {
    lever: 'workSec',
    touches: block => isStraight(block) && block.items.some(item => item.workSec !== undefined),
    say: change => `Holds last ${change} s longer.`,
  },
  {
    lever: 'restSec',
    touches: block => isStraight(block) || (block.method !== 'hiit' && block.items.some(item => item.setRestSec)),
    say: change => `Breaks are ${-change} s shorter.`,
  },
]

function openingNote(method: Method): string {
  if (method === 'hatfield')
    return 'Each tier needs its own weight. Start light: the slow sets are harder than they look.'
  if (method === 'circuit')
    return 'Set a pace at which the last lap looks like the first.'
  return isIntervalMethod(method)
    ? 'Work hard, but at a pace that you can repeat in the last round.'
    : 'Practise each move, and end every set with two or three reps left in you.'
}

function noteOn(stage: Stage, previous: Stage, blocks: readonly DraftBlock[]): string {
  return EFFECTS.flatMap(({ lever, touches, say }) => {
    const before = previous[lever] ?? 0
    const change = (stage[lever] ?? 0) - before
    return change !== 0 && blocks.some(block => touches(block, before)) ? [say(change)] : []
  }).join(' ')
}

function deload(fromWeek: number, isLast: boolean, blocks: readonly DraftBlock[]): Phase {
  const lighter = blocks.some(isLoaded)
  const work = lighter ? 'About half the work, with lighter weights' : 'About half the work'
  return {
    fromWeek,
    label: isLast ? 'Wind down' : 'Lighter week',
    note: `${work}, so that you start ${isLast ? 'your next plan' : 'the next phase'} fresh.`,
    deload: true,
    ...lighter && { loadPct: -10 },
  }
}

/** Each note is worded from what the phase changes in this very plan. Beginners need no deload. */
export function phasesOf(blueprint: PlacedBlueprint, method: Method, sessions: readonly DraftSession[]): Phase[] {
  const blocks = sessions.flatMap(session => session.blocks)
  const calendar = CALENDARS[blueprint.weeks]
  const working = stagesOf(blueprint, method).map((stage, index, stages): Phase => {
    const previous = stages[index - 1]
    const note = previous ? noteOn(stage, previous, blocks) : openingNote(method)
    const loadPct = blocks.some(isLoaded) ? stage.loadPct : undefined
    return { fromWeek: calendar.stages[index] ?? 1, ...stage, loadPct, note }
  })
  const deloadWeeks = blueprint.level === 'beginner' ? [] : calendar.deloads
  return [...working, ...deloadWeeks.map(week => deload(week, week === blueprint.weeks, blocks))]
    .sort((a, b) => a.fromWeek - b.fromWeek)
}
