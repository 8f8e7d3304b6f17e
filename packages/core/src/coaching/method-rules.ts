import { TABATA, TABATA_EXERCISE_COUNTS } from '../methods/presets'
import { HATFIELD_TIERS } from '../model/vocabulary'
import { HATFIELD_RECIPES, HATFIELD_SETS } from '../plan/hatfield'
import { blocksOf } from '../timeline/groups'
import { roundsOf } from '../timeline/steps'
import { flag } from './finding'
import { isWithin } from './thresholds'
import { areaOf } from './weekly-sets'
import { muscleWord, spanOf } from './wording'

import type { Exercise } from '../exercise/schema'
import type { Gear, Method } from '../model/vocabulary'
import type { Finding } from './finding'
import type { Move, TrainingDay } from './training-day'

export interface MethodBlock {
  method: Method
  moves: Move[]
  first: Move
  last: Move
  /** Another main block follows, so this one has to end with a break. */
  isFollowed: boolean
}

const HIIT_WORK_SEC = { min: 15, max: 240 }
const STATIONS = { min: 6, max: 12 }
const BREAK_SEC = { min: 60, max: 120 }
const MAX_CHANGEOVER_SEC = 15
const MAX_HATFIELD_MUSCLES = 4
const FIXED_GEAR: readonly Gear[] = ['machine', 'cable', 'rack', 'pullup_bar', 'dip_bars', 'cardio_machine']

export function methodBlocks({ moves }: TrainingDay): MethodBlock[] {
  return blocksOf(moves.map(move => move.item)).flatMap((block, index, blocks) => {
    const members = moves.filter(move => block.items.includes(move.item))
    const [first, last] = [members[0], members.at(-1)]
    const isFollowed = index < blocks.length - 1
    return first && last ? [{ method: block.method, moves: members, first, last, isFollowed }] : []
  })
}

export function totalRounds({ moves }: MethodBlock): number {
  return moves.reduce((total, { item }) => total + roundsOf(item), 0)
}

function tabata(block: MethodBlock): Finding[] {
  const { moves, first, last } = block
  const isClassic = totalRounds(block) === TABATA.rounds && TABATA_EXERCISE_COUNTS.includes(moves.length)
    && moves.every(({ item }) => item.workSec === TABATA.workSec && item.restSec === TABATA.restSec)
  const lacksBreak = (block.isFollowed || last.item.sets > 1) && (last.item.setRestSec ?? 0) < BREAK_SEC.min
  const shape = 'A Tabata is 8 rounds of 20 s work and 10 s rest, shared among 1, 2 or 4 exercises.'
  return [
    ...flag(!isClassic, 'tabata-shape', shape, first.item.id),
    ...flag(lacksBreak, 'tabata-shape', `Rest at least ${BREAK_SEC.min} s after each Tabata.`, last.item.id),
  ]
}

function hiit({ moves, first }: MethodBlock): Finding[] {
  const fits = moves.every(({ item }) => isWithin(HIIT_WORK_SEC, item.workSec ?? 0) && item.restSec > 0)
  return flag(!fits, 'hiit-shape', 'HIIT efforts last 15 s to 4 min, each with a recovery after it.', first.item.id)
}

function fitsTier({ item, exercise }: Move, index: number): boolean {
  if (!item.tier || item.tier !== HATFIELD_TIERS[index])
    return false
  const recipe = HATFIELD_RECIPES[item.tier]
  const fewest = item.reps ?? 0
  return item.sets === HATFIELD_SETS && exercise.compound === recipe.compound && isWithin(recipe.restSec, item.restSec)
    && isWithin(recipe.reps, fewest) && isWithin(recipe.reps, item.repsMax ?? fewest)
}

function hatfield({ moves, first }: MethodBlock): Finding[] {
  const isOneMuscle = new Set(moves.map(({ exercise }) => areaOf(exercise.muscleGroup))).size === 1
  const fits = moves.length === HATFIELD_TIERS.length && isOneMuscle && moves.every(fitsTier)
  const message = 'A Hatfield block is three exercises for one muscle, two sets each: '
    + 'a heavy compound lift, a moderate one, then a slow isolation move.'
  return flag(!fits, 'hatfield-shape', message, first.item.id)
}

export function shareMuscle(a: Exercise, b: Exercise): boolean {
  return a.muscleGroup === b.muscleGroup && a.muscleGroup !== 'full_body'
}

function circuit({ moves, first, last }: MethodBlock): Finding[] {
  const lapRestFits = last.item.sets === 1 || isWithin(BREAK_SEC, last.item.setRestSec ?? 0)
  const shape = `A circuit works best with ${spanOf(STATIONS)} stations and ${spanOf(BREAK_SEC)} s between laps.`
  return [
    ...flag(!isWithin(STATIONS, moves.length) || !lapRestFits, 'circuit-shape', shape, first.item.id),
    ...moves.flatMap(({ item, exercise }, index) => {
      const previous = moves[index - 1]?.exercise
      const message = `${previous?.name} and ${exercise.name} both work your ${muscleWord(exercise.muscleGroup)}. `
        + 'Put another station between them.'
      return flag(previous !== undefined && shareMuscle(previous, exercise), 'circuit-neighbours', message, item.id)
    }),
  ]
}

export function isFixedStation(exercise: Exercise): boolean {
  return exercise.needs.some(gear => FIXED_GEAR.includes(gear))
}

/** Why two exercises make a poor superset, if they do. */
export function pairingFault(a: Exercise, b: Exercise): string | undefined {
  if (shareMuscle(a, b))
    return `both work your ${muscleWord(a.muscleGroup)}. Pair different muscles, so that each gets a rest.`
  if (a.loadsSpine && b.loadsSpine)
    return 'both load your spine. Pair each with a lighter move.'
  if (isFixedStation(a) && isFixedStation(b))
    return 'tie up two stations. Use dumbbells or the floor for one of them.'
  return undefined
}

function superset({ moves, first, last }: MethodBlock): Finding[] {
  const fits = moves.length === 2 && first.item.restSec <= MAX_CHANGEOVER_SEC
    && isWithin(BREAK_SEC, last.item.restSec + (last.item.setRestSec ?? 0))
  const shape = `A superset is two exercises at most ${MAX_CHANGEOVER_SEC} s apart, then ${spanOf(BREAK_SEC)} s rest.`
  const fault = moves.length === 2 ? pairingFault(first.exercise, last.exercise) : undefined
  const pairing = `${first.exercise.name} and ${last.exercise.name} ${fault}`
  return [
    ...flag(!fits, 'superset-shape', shape, first.item.id),
    ...flag(fault !== undefined, 'superset-pairing', pairing, last.item.id),
  ]
}

const BLOCK_RULES: Record<Method, (block: MethodBlock) => Finding[]> = {
  classic: () => [],
  tabata,
  hiit,
  hatfield,
  circuit,
  supersets: superset,
}

/** Rule 14, as far as it describes the methods themselves. */
export function reviewMethods(day: TrainingDay): Finding[] {
  const blocks = methodBlocks(day)
  const muscles = blocks.filter(block => block.method === 'hatfield').length
  const tooMany = `Hatfield for ${muscles} muscles is too much for one session. Keep to ${MAX_HATFIELD_MUSCLES}.`
  return [
    ...blocks.flatMap(block => BLOCK_RULES[block.method](block)),
    ...flag(muscles > MAX_HATFIELD_MUSCLES, 'hatfield-muscles', tooMany),
  ]
}
