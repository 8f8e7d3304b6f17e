import type { Blueprint } from '../blueprint'

export const BUILD_MUSCLE_INTERMEDIATE: Blueprint[] = [
  {
    id: 'twice-is-enough',
    title: 'Twice Is Enough',
    kit: 'gym',
    weeks: 8,
    week: 'full - - full-deadlift - - -',
    progression: 'heavier',
    free: true,
    description: `When life leaves two evenings, spend them on the lifts that give most back. Squat on one, deadlift on
      the other, and press and pull on both. Progress is slower than on four days, but it is progress.`,
  },
  {
    id: 'heavy-moderate-slow',
    title: 'Heavy, Moderate, Slow',
    kit: 'gym',
    weeks: 8,
    week: 'tiers-chest-back - tiers-legs - tiers-arms - -',
    free: true,
    description: `An introduction to Hatfield training. Each big muscle gets one day a week and three exercises on it: a
      heavy lift, a moderate one and a slow finisher that burns for two minutes.`,
  },
  {
    id: 'dumbbell-density',
    title: 'Dumbbell Density',
    kit: 'dumbbells-bench',
    weeks: 8,
    week: 'pairs-squat - pairs-arms - pairs-hinge - -',
    free: true,
    description: `Every exercise has a partner for a different muscle, so one rests while the other works. That fits a
      full week of muscle-building sets into three sessions with dumbbells and a bench.`,
  },
  {
    id: 'upper-lower-repeat',
    title: 'Upper, Lower, Repeat',
    kit: 'gym',
    weeks: 10,
    week: 'upper-press lower-squat - upper-pull lower-hinge - -',
    progression: 'heavier',
    free: true,
    description: `The split that most lifters settle on, for good reason: everything is trained twice and nothing is
      rushed. You build up sets, take a lighter week, then trade reps for weight.`,
  },
]
