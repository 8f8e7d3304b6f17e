import { pairingFault, shareMuscle } from '@workout-plan/core/coaching/method-rules'
import { GOAL_REPS } from '@workout-plan/core/coaching/thresholds'
import { tierPrescription } from '@workout-plan/core/methods/blocks'
import { HATFIELD_TIERS } from '@workout-plan/core/model/vocabulary'
import { HATFIELD_RECIPES } from '@workout-plan/core/plan/hatfield'
import { LEAD_LIFTS } from '@workout-plan/core/plan/phases'

import { HATFIELD_BLOCKS } from '../parts/lifting-sessions'
import { FOR_FEW_REPS } from '../parts/movements'
import { swingOf } from './draft'
import { mostSets, prescribe, startingSets } from './prescribe'

import type { LiftingSession, Pair } from '../parts/lifting-sessions'
import type { Movement } from '../parts/movements'
import type { DraftBlock, PlanContext } from './draft'
import type { Place } from './prescribe'
import type { Exercise } from '@workout-plan/core/exercise/schema'

const MAX_SPINE_LOADERS = 2
const LONG_SET_REPS = 10
const CHANGEOVER_SEC = 15
const PAIR_REST_SEC = { short: 60, usual: 75, muscleBuilding: 90, afterBarbell: 120 }

type Choose = (movement: Movement, fits?: (exercise: Exercise) => boolean) => Exercise | undefined

/** Presses are left out of the count: they tire the lower back far less than squats, hinges and rows. */
function sparesTheBack(exercise: Exercise, taken: readonly Exercise[]): boolean {
  const strains = ({ loadsSpine, pattern }: Exercise): boolean => loadsSpine && pattern !== 'vertical_push'
  const allowed = exercise.pattern === 'horizontal_pull' ? 1 : MAX_SPINE_LOADERS
  return !strains(exercise) || taken.filter(strains).length < allowed
}

/** Two squats or two rows with dumbbells differ in little but the grip. */
function isMuchTheSame(a: Exercise, b: Exercise): boolean {
  const bothDumbbell = a.equipment === 'dumbbell' && b.equipment === 'dumbbell'
  return a === b || (bothDumbbell && a.pattern === b.pattern && ['squat', 'horizontal_pull'].includes(a.pattern))
}

/** No exercise twice, no compound lift after its muscle's isolation, and no lower back worked all session. */
function sessionChooser({ picker }: PlanContext): Choose {
  const taken: Exercise[] = []
  const follows = (exercise: Exercise): boolean => !taken.some(earlier => isMuchTheSame(earlier, exercise))
    && !(exercise.compound && taken.some(earlier => !earlier.compound && earlier.muscleGroup === exercise.muscleGroup))
    && sparesTheBack(exercise, taken)
  return (movement, fits = () => true) => {
    const chosen = picker.pick(movement, exercise => follows(exercise) && fits(exercise))
    if (chosen)
      taken.push(chosen)
    return chosen
  }
}

function hatfieldBlock(muscle: keyof typeof HATFIELD_BLOCKS, choose: Choose): DraftBlock {
  const items = HATFIELD_TIERS.map((tier, index) => {
    const movement = HATFIELD_BLOCKS[muscle][index]
    const exercise = movement && choose(movement, ({ compound, loadKind, perSide }) =>
      compound === HATFIELD_RECIPES[tier].compound && loadKind !== 'bodyweight' && !perSide)
    if (!exercise)
      throw new Error(`the kit has no ${tier} Hatfield exercise for ${muscle}`)
    // Fifteen reps of a compound lift take more than the shortest rest that the tier allows.
    return { exercise, ...tierPrescription(tier), ...tier === 'moderate' && { restSec: 90 } }
  })
  return { method: 'hatfield', items }
}

function straightSets(exercise: Exercise, place: Place, context: PlanContext): DraftBlock {
  const item = prescribe(exercise, startingSets(exercise, place, context), place, context)
  return { method: 'classic', items: [item], maxSets: mostSets(exercise, place, context) }
}

function pairRest(pair: readonly Exercise[], { isBrief }: Place, context: PlanContext): number {
  const least = PAIR_REST_SEC.short + swingOf(context, 'restSec').down
  if (isBrief || pair.every(exercise => !exercise.compound))
    return least
  if (pair.some(exercise => exercise.loadsSpine))
    return PAIR_REST_SEC.afterBarbell
  return Math.max(least, context.goal === 'build_muscle' ? PAIR_REST_SEC.muscleBuilding : PAIR_REST_SEC.usual)
}

/** One barbell is all that anyone can claim in a busy gym, and nobody can hang from a bar straight after a deadlift. */
function makesPair(first: Exercise, second: Exercise): boolean {
  const needsTwoBars = first.needs.includes('barbell') && second.needs.includes('barbell')
  const tiresTheGrip = first.pattern === 'hinge' && second.needs.includes('pullup_bar')
  return !pairingFault(first, second) && !needsTwoBars && !tiresTheGrip
}

function superset([one, other]: Pair, place: Place, choose: Choose, context: PlanContext): DraftBlock[] {
  const first = choose(one)
  const second = choose(other, exercise => !first || makesPair(first, exercise))
  if (!first || !second)
    return [first, second].flatMap(exercise => exercise ? [straightSets(exercise, place, context)] : [])
  const sets = Math.max(startingSets(first, place, context), startingSets(second, place, context))
  // Nobody lifts their heaviest with a second exercise waiting, so neither gets a lead lift's low reps.
  const supporting = { ...place, isLead: false }
  const items = [
    { ...prescribe(first, sets, supporting, context), restSec: CHANGEOVER_SEC },
    { ...prescribe(second, sets, supporting, context), restSec: pairRest([first, second], place, context) },
  ]
  return [{ method: 'supersets', items, maxSets: mostSets(first, place, context) }]
}

/** Three lifts for one muscle get 3, 3 and 2 sets, which leaves a phase room to add to the first two. */
function withinSessionLimit(block: DraftBlock, blocks: readonly DraftBlock[]): DraftBlock {
  const [item] = block.items
  if (block.method !== 'classic' || !item)
    return block
  const sharing = blocks.filter(other => other.items.some(({ exercise }) => shareMuscle(exercise, item.exercise)))
  if (sharing.length < 3)
    return block
  const maxSets = Math.min(block.maxSets ?? Infinity, sharing.indexOf(block) < LEAD_LIFTS ? 3 : 2)
  return { ...block, maxSets, items: [{ ...item, sets: Math.min(item.sets, maxSets) }] }
}

export function liftingBlocks(session: LiftingSession, context: PlanContext): DraftBlock[] {
  const chooseAny = sessionChooser(context)
  const blocks = (session.hatfield ?? []).map(muscle => hatfieldBlock(muscle, chooseAny))
  const hasLongSets = GOAL_REPS[context.goal].min >= LONG_SET_REPS
  const choose: Choose = (movement, fits = () => true) =>
    chooseAny(movement, exercise => fits(exercise) && !(hasLongSets && FOR_FEW_REPS.includes(exercise.id)))
  for (const lift of session.lifts) {
    const isLead = blocks.flatMap(block => block.items).length < LEAD_LIFTS
    const place = { isLead, isBrief: session.brief ?? false, followsTiers: session.method === 'hatfield' }
    if (typeof lift !== 'string') {
      blocks.push(...superset(lift, place, choose, context))
      continue
    }
    const exercise = choose(lift)
    if (exercise)
      blocks.push(straightSets(exercise, place, context))
  }
  return blocks.map(block => withinSessionLimit(block, blocks))
}
