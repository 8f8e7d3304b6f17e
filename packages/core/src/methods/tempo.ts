import { HATFIELD_RECIPES } from '../plan/hatfield'

import type { Exercise } from '../exercise/schema'
import type { HatfieldTier, Pattern } from '../model/vocabulary'
import type { Cue } from '../timer/cues'

/** Time to put the phone down and take hold of the weight. */
export const PACER_LEAD_IN_SEC = 5

const STARTS_AT_THE_TOP: readonly Pattern[] = ['squat', 'lunge', 'hinge', 'horizontal_push', 'fly']

export interface Stroke {
  move: 'lower' | 'lift'
  seconds: number
}

export interface Pace {
  strokes: readonly [Stroke, Stroke]
  /** The pacer stops by itself here. */
  reps: number
}

export interface Beat {
  move: Stroke['move'] | 'ready' | 'done'
  repsDone: number
  /** Of the whole stroke, and of what is left of it. */
  seconds: number
  secondsLeft: number
  cue?: Cue
}

/** A squat or a press starts by lowering the weight; a row or a curl starts by lifting it. */
export function paceOf(tier: HatfieldTier, reps: number, exercise?: Pick<Exercise, 'pattern'>): Pace {
  const { downSec, upSec } = HATFIELD_RECIPES[tier]
  const lower: Stroke = { move: 'lower', seconds: downSec }
  const lift: Stroke = { move: 'lift', seconds: upSec }
  return { reps, strokes: !exercise || STARTS_AT_THE_TOP.includes(exercise.pattern) ? [lower, lift] : [lift, lower] }
}

export function formatTempo(tier: HatfieldTier): string {
  const { downSec, upSec } = HATFIELD_RECIPES[tier]
  return `${downSec} s down, ${tier === 'heavy' ? 'fast' : `${upSec} s`} up`
}

function leadInBeat(secondsLeft: number): Beat {
  const beat: Beat = { move: 'ready', repsDone: 0, seconds: PACER_LEAD_IN_SEC, secondsLeft }
  return secondsLeft <= 3 ? { ...beat, cue: { signal: 'countdown' } } : beat
}

/** The pacer during the whole second `second` after its start. A rep is counted aloud once it is complete. */
export function beatAt({ strokes: [first, last], reps }: Pace, second: number): Beat {
  const paced = second - PACER_LEAD_IN_SEC
  if (paced < 0)
    return leadInBeat(-paced)
  const repSec = first.seconds + last.seconds
  const repsDone = Math.floor(paced / repSec)
  if (repsDone >= reps)
    return { move: 'done', repsDone: reps, seconds: 0, secondsLeft: 0, cue: { signal: 'blockEnd', words: `${reps}` } }
  const intoRep = paced % repSec
  const [stroke, intoStroke] = intoRep < first.seconds ? [first, intoRep] : [last, intoRep - first.seconds]
  const beat = { ...stroke, repsDone, secondsLeft: stroke.seconds - intoStroke }
  if (intoStroke > 0)
    return beat
  return { ...beat, cue: { signal: stroke.move, ...intoRep === 0 && repsDone > 0 && { words: `${repsDone}` } } }
}
