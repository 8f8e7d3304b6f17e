import type { Blueprint } from '../blueprint'

export const BUILD_MUSCLE_ADVANCED: Blueprint[] = [
  {
    id: 'hold-your-ground',
    title: 'Hold Your Ground',
    kit: 'barbell',
    weeks: 6,
    week: 'full - - full-deadlift - - -',
    free: true,
    description: `A barbell, a rack and a pull-up bar, twice a week. It is meant for exam terms, new babies and busy
      quarters, when the job is to keep the muscle that took you years to build.`,
  },
  {
    id: 'the-long-sessions',
    title: 'The Long Sessions',
    kit: 'gym',
    weeks: 8,
    week: 'full - full-back - full-deadlift - -',
    free: true,
    description: `Three big whole-body workouts for the experienced lifter who would rather stay longer than come more
      often. Bring water and patience: the rests are as serious as the lifts.`,
  },
  {
    id: 'strong-and-thick',
    title: 'Strong and Thick',
    kit: 'gym',
    weeks: 12,
    week: 'upper-press lower-squat - upper-pull lower-hinge - -',
    progression: 'heavier',
    free: true,
    description: `Twelve weeks of upper and lower days led by the barbell. The first half piles up sets; the second
      turns them into heavier squats, presses and deadlifts, with a lighter week after each.`,
  },
  {
    id: 'push-pull-legs',
    title: 'Push, Pull, Legs',
    kit: 'gym',
    weeks: 10,
    week: 'push pull legs push-incline pull-rows lower-hinge -',
    free: true,
    description: `The six-day bodybuilding week, run twice through with different lead lifts. Each muscle gets two days
      off between sessions, and the rest depends on how well you eat and sleep.`,
  },
]
