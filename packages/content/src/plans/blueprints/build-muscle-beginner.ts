import type { Blueprint } from '../blueprint'

export const BUILD_MUSCLE_BEGINNER: Blueprint[] = [
  {
    id: 'two-days-two-dumbbells',
    title: 'Two Days, Two Dumbbells',
    kit: 'dumbbells',
    weeks: 8,
    week: 'full-squat - - full-hinge - - -',
    free: true,
    description: `A real start at home, with no bench and no rack. Two whole-body sessions teach the basic lifts, and a
      third set arrives once you know your way around them.`,
  },
  {
    id: 'first-muscle',
    title: 'First Muscle',
    kit: 'gym',
    weeks: 8,
    week: 'full-squat - full-hinge - full-press - -',
    favour: ['seated-cable-row'],
    progression: 'add-weight',
    free: true,
    description: `Squat, bench press, row and hinge, practised three times a week until they feel like yours. You add
      reps first and weight second, which is all that a new lifter needs in order to grow.`,
  },
  {
    id: 'built-from-the-floor',
    title: 'Built from the Floor',
    kit: 'none',
    weeks: 6,
    week: 'full-squat - full-hinge - full-core - -',
    free: true,
    description: `Knee push-ups, squats and floor pulls put on your first muscle without a single purchase. Expect to
      outgrow it in six weeks, your back soonest: that is the time to find some weights.`,
  },
  {
    id: 'your-first-split',
    title: 'Your First Split',
    kit: 'gym-no-barbell',
    weeks: 10,
    week: 'upper-press lower-squat - upper-pull lower-hinge - -',
    progression: 'add-weight',
    free: true,
    description: `Upper body one day, legs the next, so each half has days to recover. Machines, cables and dumbbells do
      all the work, and nobody has to spot you.`,
  },
]
