import type { Blueprint } from '../blueprint'

export const LOSE_WEIGHT_ADVANCED: Blueprint[] = [
  {
    id: 'pairs-and-a-finisher',
    title: 'Pairs and a Finisher',
    kit: 'gym',
    weeks: 6,
    week: 'pairs-squat+hiit - - pairs-lunge+tabata - - -',
    free: true,
    description: `Two sessions have to do everything, so nothing stands idle: lifts come in pairs, and intervals follow
      straight after. Walk as much as you can on the other five days.`,
  },
  {
    id: 'forty-twenty',
    title: 'Forty-Twenty',
    kit: 'kettlebell',
    weeks: 6,
    week: 'hiit-five - full-carry - hiit-legs - -',
    free: true,
    description: `Twice as much work as rest, built around the kettlebell swing. A slower day of lifting in the middle
      of the week keeps your strength from leaking away.`,
  },
  {
    id: 'the-cut',
    title: 'The Cut',
    kit: 'gym',
    weeks: 8,
    week: 'upper-press+hiit lower-squat - upper-pull+cardio lower-hinge - -',
    free: true,
    description: `For a seasoned lifter on fewer calories. The barbell work stays and the volume is kept modest, with
      one hard finisher and one steady one, so that recovery survives the diet.`,
  },
]
