import type { Blueprint } from '../blueprint'

export const FITNESS_ADVANCED: Blueprint[] = [
  {
    id: 'minimum-effective-athlete',
    title: 'Minimum Effective Athlete',
    kit: 'gym',
    weeks: 8,
    week: 'full-carry+hiit - - full-deadlift+cardio - - -',
    free: true,
    description: `The least that keeps a well-trained person well trained: two sessions with the big lifts, a loaded
      carry, one bout of intervals and one of steady cardio.`,
  },
  {
    id: 'twenty-ten',
    title: 'Twenty-Ten',
    kit: 'kettlebell',
    weeks: 6,
    week: 'tabata-total - full-carry - tabata-legs - -',
    free: true,
    description: `Block after block of twenty seconds on and ten off, with swings and jumps doing the damage. The
      lifting day between them is slow and strict by design.`,
  },
  {
    id: 'engine-and-chassis',
    title: 'Engine and Chassis',
    kit: 'gym',
    weeks: 10,
    week: 'full-squat - hiit-4x4 - full-deadlift steady -',
    progression: 'heavier',
    free: true,
    description: `Heavy barbell days build the frame, and four-minute intervals build what drives it. A long steady
      session at the weekend supplies the easy volume that lifters tend to skip.`,
  },
]
