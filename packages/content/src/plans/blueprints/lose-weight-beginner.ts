import type { Blueprint } from '../blueprint'

export const LOSE_WEIGHT_BEGINNER: Blueprint[] = [
  {
    id: 'living-room-laps',
    title: 'Living-Room Laps',
    kit: 'none',
    weeks: 6,
    week: 'circuit-squat - - circuit-lunge - - -',
    free: true,
    description: `Half a minute of work, half a minute to breathe, and on to the next move. There is no jumping and
      nothing to buy, so the first session can be today.`,
  },
  {
    id: 'lift-and-walk',
    title: 'Lift and Walk',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'full-squat+cardio - full-hinge+cardio - full-press+cardio - -',
    free: true,
    description: `Simple lifts keep your muscle while the weight comes off, and ten minutes of steady cardio round off
      each visit. What you eat will move the scales most; this decides what is left.`,
  },
  {
    id: 'four-minutes-at-a-time',
    title: 'Four Minutes at a Time',
    kit: 'dumbbells',
    weeks: 6,
    week: 'tabata-total - walk - tabata-pairs - -',
    free: true,
    description: `Anyone can face four minutes. You start with two Tabata blocks of simple moves and a long breather
      between them, and walk on the day in between.`,
  },
  {
    id: 'gentle-intervals',
    title: 'Gentle Intervals',
    kit: 'none',
    weeks: 6,
    week: 'hiit-five walk - hiit-double - walk -',
    free: true,
    description: `Twenty seconds of effort, then forty to recover, with one foot always on the floor. Two brisk walks
      add the unhurried minutes that make up most of an active week.`,
  },
]
