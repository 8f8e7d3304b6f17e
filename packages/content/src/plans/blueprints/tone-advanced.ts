import type { Blueprint } from '../blueprint'

export const TONE_ADVANCED: Blueprint[] = [
  {
    id: 'heavy-dumbbell-circuits',
    title: 'Heavy Dumbbell Circuits',
    kit: 'dumbbells',
    weeks: 6,
    week: 'circuit - - circuit-glutes - - -',
    free: true,
    description: `Forty-five seconds of lifting with only fifteen to change places. Choose weights that you respect,
      because two days a week leave plenty of time to recover.`,
  },
  {
    id: 'three-ways-round',
    title: 'Three Ways Round',
    kit: 'gym',
    weeks: 8,
    week: 'full-glutes - full-back - full-hinge - -',
    free: true,
    description: `The whole body three times, each time starting somewhere else: glutes, then back, then hamstrings.
      Whatever goes first gets your best, so everything has its turn.`,
  },
  {
    id: 'fine-detail',
    title: 'Fine Detail',
    kit: 'gym',
    weeks: 10,
    week: 'pairs-press pairs-quads - pairs-pull pairs-hips - -',
    free: true,
    description: `You have the muscle; this keeps it full and works on the edges. Big lifts open each day, paired so
      that the pace stays brisk, and shoulders, arms and calves get their own sets.`,
  },
]
