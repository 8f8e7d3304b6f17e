import { workKindOf } from '../plan/work-kind'
import { flag } from './finding'
import { LEVEL_CAPS, MAX_DIRECT_SETS_A_SESSION, WARM_UP_MINUTES } from './thresholds'
import { isHardInterval, minutesOf } from './training-day'
import { LIFTERS, muscleWord } from './wording'

import type { Prescription } from '../methods/blocks'
import type { Level, Muscle } from '../model/vocabulary'
import type { Finding } from './finding'
import type { Move, TrainingDay } from './training-day'

const ALL_OUT_SEC = 180

/** Sprints, known by their long recovery, and 4 × 4 min. */
export function needsLongWarmUp({ effort, workSec, restSec }: Prescription): boolean {
  return effort === 'hard' && workSec !== undefined && Math.max(workSec, restSec) >= ALL_OUT_SEC
}

function bookends(day: TrainingDay): Finding[] {
  if (day.type === 'easy')
    return []
  const { items } = day.session
  const minutes = items.some(needsLongWarmUp) ? WARM_UP_MINUTES.beforeAllOut : WARM_UP_MINUTES.usual
  const isWarm = items[0]?.role === 'warmup' && day.seconds.warmup >= minutes * 60
  const endsHard = items.some(isHardInterval) && items.at(-1)?.role !== 'cooldown'
  return [
    ...flag(!isWarm, 'no-warm-up', `Start with a warm-up of at least ${minutes} minutes.`),
    ...flag(endsHard, 'no-cool-down', 'End with a few easy minutes to cool down after the intervals.'),
  ]
}

function workload(day: TrainingDay, level: Level): Finding[] {
  const minutes = minutesOf(day)
  const cap = LEVEL_CAPS[level].minutes
  const tooLong = `This takes about ${minutes} minutes. Most ${LIFTERS[level]} do better within ${cap}.`
  return [
    ...flag(minutes > cap, 'session-too-long', tooLong),
    ...[...day.directSets].flatMap(([muscle, sets]) => flag(
      sets > MAX_DIRECT_SETS_A_SESSION,
      'muscle-overworked',
      `${sets} sets for your ${muscleWord(muscle)} in one go is a lot. Move some to another day.`,
    )),
  ]
}

function isConditioning({ item, exercise }: Move): boolean {
  return workKindOf(item) === 'intervals' || item.block?.method === 'circuit' || exercise.pattern === 'cardio'
}

/** The core is left out: no lift is its big one. */
function isolates(move: Move, muscle: Muscle): boolean {
  return muscle !== 'core' && move.exercise.muscleGroup === muscle && !move.exercise.compound && !isConditioning(move)
}

/** Stations of a circuit have no first and last, since the lap comes round again. */
function order({ moves }: TrainingDay): Finding[] {
  return moves.flatMap(({ item, exercise }, index) => {
    if (!exercise.compound || item.reps === undefined || item.block?.method === 'circuit')
      return []
    const before = moves.slice(0, index)
    const isolation = before.find(earlier => isolates(earlier, exercise.muscleGroup))
    const tired = exercise.loadKind === 'external' && before.some(isConditioning)
    const first = `Do ${exercise.name} before`
    return [
      ...flag(!!isolation, 'isolation-first', `${first} ${isolation?.exercise.name}: big lifts go first.`, item.id),
      ...flag(tired, 'conditioning-first', `${first} the cardio, while you are fresh.`, item.id),
    ]
  })
}

/** Rules 9 to 11. */
export function reviewSession(day: TrainingDay, level: Level): Finding[] {
  return [...bookends(day), ...workload(day, level), ...order(day)]
}
