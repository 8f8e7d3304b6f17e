import type { Blueprint } from '../blueprint'

export const FITNESS_BEGINNER: Blueprint[] = [
  {
    id: 'once-a-week',
    title: 'Once a Week',
    kit: 'machines',
    weeks: 8,
    week: 'full+cardio - - - - - -',
    free: true,
    description: `One visit is far better than none. Guided machines cover the big muscles, ten minutes of cardio
      follow, and a second day can wait until you want it.`,
  },
  {
    id: 'off-the-sofa',
    title: 'Off the Sofa',
    kit: 'none',
    weeks: 6,
    week: 'circuit-short - - circuit-lunge - - -',
    free: true,
    description: `For the first weeks after a long time of doing nothing. Easy moves, equal parts work and rest, and no
      need to leave the house or tell anybody.`,
  },
  {
    id: 'a-good-start',
    title: 'A Good Start',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'full-squat - steady - full-hinge - -',
    free: true,
    description: `Two days of basic strength and one of cardio at a talking pace. It is the routine most worth having
      for everyday health, and it teaches you your way round a gym.`,
  },
  {
    id: 'stairs-without-stopping',
    title: 'Stairs Without Stopping',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'full-squat hiit-engine - full-hinge - walk -',
    free: true,
    description: `Stronger legs and better wind, for the things that leave you puffed now. Two lifting days, short
      efforts on the bike with a full minute to recover, and a weekend walk.`,
  },
]
