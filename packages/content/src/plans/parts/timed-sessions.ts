import type { Movement } from './movements'
import type { Interval } from '@workout-plan/core/methods/presets'
import type { Effort, Level } from '@workout-plan/core/model/vocabulary'

export type ByLevel<Value> = Record<Level, Value>
type Blocks = readonly (readonly Movement[])[]

/** In a name, `{cardio}` becomes the session's first exercise in a word, such as "Bike". */
interface Named { name: string }

/** A level takes as many blocks, or stations, from the start of the list as its count says. */
export interface TabataSession extends Named { method: 'tabata', blocks: Blocks, count: ByLevel<number> }
export interface CircuitSession extends Named { method: 'circuit', stations: Movement[], count: ByLevel<number> }
export interface HiitSession extends Named { method: 'hiit', blocks: Blocks, timing: ByLevel<Interval> }
export interface EasySession extends Named {
  method?: undefined
  cardio?: { movement: Movement, minutes: ByLevel<number>, effort: Effort }
  stretches: readonly string[]
}

export type TimedSession = TabataSession | CircuitSession | HiitSession | EasySession

export function byLevel<Value>(beginner: Value, intermediate: Value, advanced: Value): ByLevel<Value> {
  return { beginner, intermediate, advanced }
}

function rounds(count: number, workSec: number, restSec: number): Interval {
  return { rounds: count, workSec, restSec }
}

function atEveryLevel(interval: Interval): ByLevel<Interval> {
  return byLevel(interval, interval, interval)
}

function usualRounds(beginner: number, intermediate: number, advanced: number): ByLevel<Interval> {
  return byLevel(rounds(beginner, 20, 40), rounds(intermediate, 30, 30), rounds(advanced, 40, 20))
}

function hiit(name: string, timing: ByLevel<Interval>, blocks: Blocks): HiitSession {
  return { method: 'hiit', name, timing, blocks }
}

function tabata(name: string, count: ByLevel<number>, blocks: Blocks): TabataSession {
  return { method: 'tabata', name, count, blocks }
}

function circuit(name: string, count: ByLevel<number>, stations: Blocks): CircuitSession {
  return { method: 'circuit', name, count, stations: stations.flat() }
}

const BIG_FOUR = ['fast-squat', 'fast-push', 'fast-hinge', 'fast-pull'] as const
const FEW_BLOCKS = byLevel(2, 3, 4)
const MANY_BLOCKS = byLevel(2, 4, 5)
const SHORT_LAP = byLevel(6, 8, 8)
const LONG_LAP = byLevel(8, 9, 10)

const HIIT = {
  'hiit-five': hiit('Five-move intervals', usualRounds(10, 15, 15), [[...BIG_FOUR, 'fast-core']]),
  'hiit-double': hiit('Double intervals', usualRounds(8, 12, 12), [
    BIG_FOUR,
    ['drill', 'fast-lunge', 'fast-press', 'fast-core'],
  ]),
  'hiit-cardio': hiit('Cardio intervals', usualRounds(8, 16, 16), [['drill', 'jump', 'drill', 'fast-core']]),
  'hiit-legs': hiit('Leg intervals', usualRounds(8, 16, 16), [['jump', 'fast-hinge', 'fast-lunge', 'drill']]),
  'hiit-upper': hiit('Upper-body intervals', usualRounds(10, 15, 15), [
    ['fast-push', 'fast-pull', 'drill', 'fast-press', 'fast-core'],
  ]),
  'hiit-engine': hiit('{cardio} intervals', { ...usualRounds(8, 14, 14), beginner: rounds(8, 30, 60) }, [['engine']]),
  'hiit-minutes': hiit('{cardio}: ten hard minutes', atEveryLevel(rounds(10, 60, 60)), [['engine']]),
  'hiit-4x4': hiit('{cardio}: 4 × 4', atEveryLevel(rounds(4, 240, 180)), [['engine']]),
  'hiit-sprints': hiit('{cardio} sprints', atEveryLevel(rounds(4, 30, 240)), [['sprint']]),
}

const TABATA = {
  'tabata-total': tabata('Total-body Tabata', MANY_BLOCKS, [
    BIG_FOUR,
    ['drill', 'fast-core'],
    ['fast-lunge', 'fast-press'],
    ['jump', 'fast-pull'],
    ['drill', 'fast-core'],
  ]),
  'tabata-pairs': tabata('Tabata in pairs', FEW_BLOCKS, [
    ['fast-squat', 'fast-push'],
    ['fast-hinge', 'fast-pull'],
    ['drill', 'fast-core'],
    ['jump', 'fast-press'],
  ]),
  'tabata-cardio': tabata('Cardio Tabata', FEW_BLOCKS, [
    ['drill', 'fast-core'],
    ['jump', 'drill'],
    ['drill', 'fast-lunge'],
    ['jump', 'fast-core'],
  ]),
  'tabata-legs': tabata('Leg Tabata', FEW_BLOCKS, [
    ['fast-squat', 'fast-bridge'],
    ['fast-lunge', 'drill', 'fast-hinge', 'fast-core'],
    ['jump', 'drill'],
    ['drill', 'fast-core'],
  ]),
  'tabata-upper': tabata('Upper-body Tabata', FEW_BLOCKS, [
    ['fast-push', 'fast-pull'],
    ['drill', 'fast-core'],
    ['fast-press', 'fast-pull'],
    ['jump', 'fast-core'],
  ]),
  'tabata-core': tabata('Core Tabata', FEW_BLOCKS, [
    ['fast-core', 'drill'],
    ['twist', 'fast-lunge', 'fast-core', 'fast-bridge'],
    ['drill', 'abs'],
    ['jump', 'twist'],
  ]),
  'tabata-engine': tabata('{cardio} Tabata', FEW_BLOCKS, [
    ['burst'],
    BIG_FOUR,
    ['burst'],
    ['fast-lunge', 'fast-core'],
  ]),
}

const CIRCUITS = {
  'circuit': circuit('Full-body circuit', byLevel(8, 10, 12), [
    BIG_FOUR,
    ['fast-lunge', 'fast-press', 'abs', 'fast-pull'],
    ['drill', 'fast-core', 'drill', 'plank'],
  ]),
  'circuit-squat': circuit('Squat circuit', LONG_LAP, [
    BIG_FOUR,
    ['drill', 'abs', 'biceps', 'drill'],
    ['plank', 'calves', 'fast-core'],
  ]),
  'circuit-lunge': circuit('Lunge circuit', LONG_LAP, [
    ['fast-lunge', 'fast-press', 'fast-bridge', 'fast-pull'],
    ['drill', 'fast-push', 'plank', 'rear-delt'],
    ['drill', 'twist'],
  ]),
  'circuit-hinge': circuit('Hinge circuit', LONG_LAP, [
    ['fast-hinge', 'fast-push', 'fast-squat', 'fast-pull'],
    ['twist', 'drill', 'fast-lunge', 'fast-core'],
    ['drill', 'calves'],
  ]),
  'circuit-short': circuit('Short circuit', SHORT_LAP, [
    BIG_FOUR,
    ['drill', 'plank', 'drill', 'abs'],
  ]),
  'circuit-cardio': circuit('Cardio circuit', LONG_LAP, [
    ['burst', 'fast-squat', 'fast-push', 'drill'],
    ['fast-hinge', 'fast-pull', 'drill', 'abs'],
    ['drill', 'fast-core'],
  ]),
  'circuit-glutes': circuit('Glute circuit', byLevel(8, 8, 9), [
    ['fast-bridge', 'fast-push', 'fast-lunge', 'fast-pull'],
    ['fast-hinge', 'abs', 'lateral', 'drill'],
    ['twist'],
  ]),
  'circuit-core': circuit('Core circuit', LONG_LAP, [
    ['fast-squat', 'abs', 'fast-push', 'twist'],
    ['fast-hinge', 'drill', 'fast-pull', 'plank'],
    ['drill', 'calves'],
  ]),
  'circuit-upper': circuit('Upper circuit', byLevel(7, 8, 8), [
    ['fast-push', 'fast-pull', 'fast-press', 'drill'],
    ['fast-pull', 'triceps', 'biceps', 'drill'],
    ['fast-core', 'drill'],
  ]),
  'circuit-lower': circuit('Lower circuit', byLevel(7, 8, 9), [
    ['fast-squat', 'fast-hinge', 'abs', 'fast-lunge'],
    ['drill', 'calves', 'twist', 'drill'],
    ['fast-core'],
  ]),
}

const LEG_STRETCHES = ['calf-stretch', 'hamstring-stretch', 'hip-flexor-stretch']

function steady(name: string, movement: Movement, minutes: ByLevel<number>, effort: Effort = 'easy'): EasySession {
  return { name, cardio: { movement, minutes, effort }, stretches: LEG_STRETCHES }
}

const EASY = {
  walk: steady('Brisk walk', 'walk', byLevel(30, 30, 40)),
  hike: steady('Long walk', 'walk', byLevel(40, 60, 60)),
  easy: steady('{cardio}, easy pace', 'steady', byLevel(20, 30, 30)),
  steady: steady('{cardio}, steady pace', 'steady', byLevel(20, 30, 40), 'moderate'),
  stretch: {
    ...steady('Walk and stretch', 'walk', byLevel(10, 10, 10)),
    stretches: [...LEG_STRETCHES, 'quad-stretch', 'chest-stretch', 'childs-pose'],
  },
  mobility: {
    name: 'Mobility',
    stretches: [
      ...['arm-circles', 'torso-twist', 'hip-circles', 'leg-swings', 'inchworm'],
      ...['cat-cow', 'downward-dog', 'cobra-stretch', 'childs-pose'],
      ...['hip-flexor-stretch', 'hamstring-stretch', 'quad-stretch', 'chest-stretch'],
    ],
  },
}

export const TIMED_SESSIONS: Record<string, TimedSession> = { ...HIIT, ...TABATA, ...CIRCUITS, ...EASY }

/** What can follow a lifting session. The name is added to the session's. */
export const FINISHERS: Record<string, TimedSession> = {
  cardio: { ...steady('cardio', 'steady', byLevel(10, 10, 20), 'moderate'), stretches: [] },
  hiit: hiit('HIIT', byLevel(rounds(6, 20, 40), rounds(10, 30, 30), rounds(10, 30, 30)), [['burst']]),
  tabata: tabata('Tabata', byLevel(1, 1, 1), [['drill', 'fast-core']]),
}

export const CARDIO_WORDS: Partial<Record<string, string>> = {
  'exercise-bike': 'Bike',
  'rowing-machine': 'Rower',
  'incline-walk': 'Incline walk',
  'brisk-walk': 'Walk',
  'jump-rope': 'Skipping',
  'run': 'Run',
  'sprint': 'Running',
}
