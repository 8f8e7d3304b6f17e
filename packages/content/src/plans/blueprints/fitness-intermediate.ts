import type { Blueprint } from '../blueprint'

export const FITNESS_INTERMEDIATE: Blueprint[] = [
  {
    id: 'strong-enough-for-anything',
    title: 'Strong Enough for Anything',
    kit: 'dumbbells',
    weeks: 8,
    week: 'full-carry+tabata - - full-hinge+cardio - - -',
    free: true,
    description: `Lift, carry, then get out of breath. Two dumbbell sessions cover strength and stamina together, for
      people whose other days belong to work, family or a sport.`,
  },
  {
    id: 'ten-hard-minutes',
    title: 'Ten Hard Minutes',
    kit: 'gym-no-barbell',
    weeks: 6,
    week: 'hiit-minutes - full - hiit-five - -',
    free: true,
    description: `A minute on and a minute off, ten times, is the centrepiece. One strength session and one of mixed
      intervals make sure that your muscles keep up with your heart.`,
  },
  {
    id: 'the-all-rounder',
    title: 'The All-Rounder',
    kit: 'gym',
    weeks: 8,
    week: 'full-squat hiit-engine - full-deadlift - steady -',
    free: true,
    description: `Squat, deadlift, go hard on the bike once and go steady once. You will not top the table at any one
      thing, but little that a weekend throws at you will be a problem.`,
  },
  {
    id: 'weekday-habit',
    title: 'Weekday Habit',
    kit: 'dumbbells',
    weeks: 6,
    week: 'quick-squat easy quick-hinge mobility quick-press - -',
    free: true,
    description: `Something every working day, and the weekend off. Three quick sessions of paired lifts alternate with
      a walk and a mobility routine, so no day asks very much.`,
  },
]
