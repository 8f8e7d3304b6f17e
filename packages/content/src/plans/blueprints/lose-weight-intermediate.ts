import type { Blueprint } from '../blueprint'

export const LOSE_WEIGHT_INTERMEDIATE: Blueprint[] = [
  {
    id: 'two-big-circuits',
    title: 'Two Big Circuits',
    kit: 'dumbbells',
    weeks: 6,
    week: 'circuit - - circuit-cardio - - -',
    free: true,
    description: `If you can only train twice, keep moving the whole time. One circuit leans on lifting and the other on
      your lungs, and the breaks between laps shrink as you get fitter.`,
  },
  {
    id: 'thirty-on-thirty-off',
    title: 'Thirty On, Thirty Off',
    kit: 'dumbbells',
    weeks: 6,
    week: 'hiit-five - full - hiit-cardio - -',
    free: true,
    description: `Two interval sessions in an even rhythm sit either side of one honest strength day. A pair of
      dumbbells and room for a mat are all that it takes.`,
  },
  {
    id: 'no-kit-tabata',
    title: 'No-Kit Tabata',
    kit: 'none',
    weeks: 4,
    week: 'tabata-total - tabata-cardio - tabata-pairs - -',
    free: true,
    description: `A month of short, loud sessions for a hotel room or a back garden, each done in half an hour. Tabata
      builds fitness quickly; pair it with sensible meals if you want the scales to notice.`,
  },
  {
    id: 'keep-the-muscle',
    title: 'Keep the Muscle',
    kit: 'gym',
    weeks: 8,
    week: 'upper-press+cardio lower-squat - upper-pull+cardio lower-hinge - -',
    free: true,
    description: `Eating less is a reason to keep lifting properly. Four upper and lower sessions hold on to your
      strength, and cardio follows the upper days, when your legs have something to give.`,
  },
]
