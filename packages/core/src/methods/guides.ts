import { buildBlock } from './blocks'

import type { HatfieldTier, Method } from '../model/vocabulary'
import type { PlanItem } from '../plan/schema'

export interface MethodGuide {
  tagline: string
  what: string
  suits: string
  effort: string
  /** Describes the picture of `guideSample`. */
  rhythm: string
  sampleExercises: number
}

export const METHOD_GUIDES: Record<Method, MethodGuide> = {
  classic: {
    tagline: 'Set, rest, repeat',
    what: 'You finish every set of one exercise, with a rest after each, before you move on. '
      + 'Once all sets reach the top of the rep range, the weight goes up a little.',
    suits: 'Anyone who wants to get stronger or build muscle. It is the easiest way to learn the lifts.',
    effort: 'End each set when you could still do about two clean reps.',
    rhythm: 'Two exercises, three sets each',
    sampleExercises: 2,
  },
  hiit: {
    tagline: 'Hard efforts, real recovery',
    what: 'Hard spells of 15 seconds to 4 minutes take turns with rest or easy movement. '
      + 'Warm up for at least 5 minutes first, or 10 before sprints, and cool down afterwards.',
    suits: 'People who want better stamina in little time. Start with 20 seconds on and 40 off. '
      + 'If you have a heart condition or high blood pressure, ask your doctor first.',
    effort: 'Hard enough that you can speak only a few words, at a pace you can repeat in the last round.',
    rhythm: 'Ten rounds of 30 s work and 30 s rest',
    sampleExercises: 1,
  },
  tabata: {
    tagline: '20 seconds on, 10 off, 8 times',
    what: 'A block takes four minutes and uses one, two or four exercises in turn. '
      + 'Rest for at least a minute between blocks.',
    suits: 'People short of time who know the exercises well. Beginners start with two blocks and no jumping. '
      + 'If you have a heart condition or high blood pressure, ask your doctor first.',
    effort: 'Close to all-out, with clean form. Note your reps: try to keep the last round near the first.',
    rhythm: 'One block of two exercises in turn',
    sampleExercises: 2,
  },
  hatfield: {
    tagline: 'One muscle, heavy to light',
    what: 'Three exercises for one muscle, two sets each: 4–6 heavy reps, then 12–15 moderate ones, '
      + 'then 20–25 slow ones. Each tier has its own weight, tempo and rest.',
    suits: 'Lifters with sound technique who want to build muscle. It is not for beginners.',
    effort: 'Stop a rep or two short of failure. Use safety bars or a spotter for the heavy tier.',
    rhythm: 'Heavy, moderate and slow, two sets each',
    sampleExercises: 3,
  },
  circuit: {
    tagline: 'Station to station, lap by lap',
    what: 'You do one set at each of 6 to 12 stations, rest for a minute or two, and start the next lap. '
      + 'Neighbouring stations work different muscles.',
    suits: 'People who want strength and stamina from one session, at any level.',
    effort: 'Steady: you can speak in short sentences. Pick weights that last through the final lap.',
    rhythm: 'Three laps of six stations',
    sampleExercises: 6,
  },
  supersets: {
    tagline: 'Two exercises, one rest',
    what: 'You do a set of one exercise, go straight to a set of the other, and only then rest. '
      + 'One muscle recovers while the other works.',
    suits: 'Lifters who want the same work in less time and can keep two pieces of equipment to hand.',
    effort: 'As in classic sets, keep about two reps in hand. Rest longer if your breath is the limit.',
    rhythm: 'One pair, three times',
    sampleExercises: 2,
  },
}

export const TIER_CUES: Record<HatfieldTier, string> = {
  heavy: 'Lower it under control, then drive up as fast as you can.',
  moderate: 'Smooth, even reps over the full range.',
  slow: 'No pause at the top or the bottom: keep the muscle working.',
}

/** Nameless items that play as the method does by default, for the picture of its rhythm. */
export function guideSample(method: Method): PlanItem[] {
  let serial = 0
  const exerciseIds = Array.from({ length: METHOD_GUIDES[method].sampleExercises }, (_, index) => `sample-${index}`)
  return buildBlock({ method, exerciseIds }, () => `${serial++}`)
}
