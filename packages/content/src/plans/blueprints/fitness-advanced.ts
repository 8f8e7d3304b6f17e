import type { Blueprint } from '../blueprint'

export const FITNESS_ADVANCED: Blueprint[] = [
  {
    id: 'the-weekly-test',
    title: 'The Weekly Test',
    kit: 'gym',
    weeks: 6,
    week: 'full-deadlift+hiit - - - - - -',
    favour: ['pull-up'],
    description: `Deadlift, press, pull, then ten hard rounds on the rower. Keep your numbers from week to week and you
      will know that nothing is slipping.`,
  },
  {
    id: 'dirty-dozen',
    title: 'Dirty Dozen',
    kit: 'kettlebell',
    weeks: 4,
    week: 'circuit - - - - - -',
    description: `Twelve stations with barely time to turn round between them. One dose a week, alongside your sport,
      for the kind of fitness that lasts into extra time.`,
  },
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
    id: 'long-intervals-big-lifts',
    title: 'Long Intervals, Big Lifts',
    kit: 'gym',
    weeks: 8,
    week: 'hiit-4x4 - - full - - -',
    description: `Four-minute intervals are among the best ways to raise aerobic power, and the barbell is the best way
      to stay strong. You get one day of each.`,
  },
  {
    id: 'barracks',
    title: 'Barracks',
    kit: 'bars',
    weeks: 6,
    week: 'circuit - - full-hinge+tabata - - -',
    description: `A long floor circuit on one day, and pull-ups and dips with a Tabata on the other. It is the sort of
      fitness that service entry tests look for.`,
  },
  {
    id: 'twin-peaks',
    title: 'Twin Peaks',
    kit: 'dumbbells',
    weeks: 6,
    week: 'tabata-total - - tabata-core - - -',
    description: `Two dumbbell Tabata sessions with days of space around them, so that you can truly go all out. Less
      would not move you, and more would blunt the effort.`,
  },
  {
    id: 'twenty-ten',
    title: 'Twenty-Ten',
    kit: 'kettlebell-bar',
    weeks: 6,
    week: 'tabata-total - full - tabata-pairs - -',
    free: true,
    description: `Block after block of twenty seconds on and ten off, with swings and jumps doing the damage. The
      lifting day between them is slow and strict by design.`,
  },
  {
    id: 'speed-reserve',
    title: 'Speed Reserve',
    kit: 'barbell',
    weeks: 6,
    week: 'hiit-sprints - full - hiit-cardio - -',
    favour: ['jump-squat'],
    description: `Flat-out running with full recoveries, a day of jumps, and barbell strength between them. The faster
      your top speed, the easier every other pace feels.`,
  },
  {
    id: 'strong-first',
    title: 'Strong First',
    kit: 'gym',
    weeks: 12,
    week: 'full-squat+cardio - full-deadlift - full-carry+hiit - -',
    progression: 'heavier',
    description: `Strength takes longest to build, so it gets most of these twelve weeks. Two finishers keep your
      conditioning from drifting while the bar gets heavier.`,
  },
  {
    id: 'grinder',
    title: 'Grinder',
    kit: 'dumbbells',
    weeks: 8,
    week: 'circuit-cardio - circuit-hinge - circuit-lunge - -',
    favour: ['dumbbell-thruster', 'renegade-row'],
    description: `Thrusters and renegade rows for forty-five seconds at a stretch. These circuits train you to keep
      working well when you would much rather stop.`,
  },
  {
    id: 'athletic-pairs',
    title: 'Athletic Pairs',
    kit: 'gym',
    weeks: 8,
    week: 'pairs-core+hiit - pairs-lunge - pairs-hinge+tabata - -',
    favour: ['front-squat', 'pull-up'],
    description: `Front squats, pull-ups and presses, paired so that your heart rate never settles. It is strength of
      the kind that you can still use when tired.`,
  },
  {
    id: 'nothing-but-gravity',
    title: 'Nothing but Gravity',
    kit: 'none',
    weeks: 6,
    week: 'hiit-double - circuit-lunge - hiit-cardio - -',
    description: `Proof that an advanced athlete can be humbled in an empty room. Jumps and push-ups at forty seconds on
      and twenty off, with a circuit as the easier day.`,
  },
  {
    id: 'forty-minutes-of-fire',
    title: 'Forty Minutes of Fire',
    kit: 'none',
    weeks: 4,
    week: 'tabata-upper - tabata-legs - tabata-cardio - -',
    description: `By the third week these bodyweight Tabata sessions add up to forty minutes of hard work, the most that
      we would put in any week. Add nothing but walking.`,
  },
  {
    id: 'engine-and-chassis',
    title: 'Engine and Chassis',
    kit: 'gym',
    weeks: 10,
    week: 'full-squat - hiit-4x4 - full-deadlift steady -',
    progression: 'heavier',
    free: true,
    description: `Barbell days build the frame, and four-minute intervals build what drives it. A long steady session at
      the weekend supplies the unhurried minutes that lifters tend to skip.`,
  },
  {
    id: 'full-spectrum',
    title: 'Full Spectrum',
    kit: 'gym',
    weeks: 8,
    week: 'tiers-upper hiit-engine - tiers-legs - steady -',
    description: `From four heavy reps to forty steady minutes, every duration of effort appears somewhere. Hatfield
      covers the short end and cardio the long.`,
  },
  {
    id: 'erg-season',
    title: 'Erg Season',
    kit: 'gym',
    weeks: 8,
    week: 'hiit-4x4 full-deadlift - hiit-minutes full-squat - -',
    favour: ['rowing-machine'],
    description: `Long and medium pieces on the rower, backed by deadlifts and squats. Write down your metres; this is a
      plan for people who like a number to chase.`,
  },
  {
    id: 'bell-and-bar',
    title: 'Bell and Bar',
    kit: 'kettlebell-bar',
    weeks: 8,
    week: 'full-squat+tabata - full-hinge - circuit-hinge steady -',
    favour: ['run'],
    description: `A kettlebell, a pull-up bar and a pair of running shoes cover strength, power and endurance. The whole
      gym fits behind a door.`,
  },
  {
    id: 'red-line',
    title: 'Red Line',
    kit: 'gym-no-barbell',
    weeks: 6,
    week: 'tabata-engine pairs-squat - tabata-legs pairs-lunge - -',
    favour: ['exercise-bike'],
    description: `Two Tabata days take you to your limit, first on the bike and then on your feet. The superset days
      feel almost restful by comparison.`,
  },
  {
    id: 'race-prep',
    title: 'Race Prep',
    kit: 'gym',
    weeks: 10,
    week: 'full-carry hiit-4x4 - circuit-cardio - full-hinge steady',
    favour: ['run'],
    description: `For events that mix running with workout stations. Long running intervals, carries, lunges and a fast
      circuit rehearse the parts, and Sunday’s run joins them up.`,
  },
  {
    id: 'tiers-and-lungs',
    title: 'Tiers and Lungs',
    kit: 'gym',
    weeks: 8,
    week: 'tiers-chest-back tiers-legs easy - tiers-arms hiit-minutes -',
    description: `A three-way Hatfield split with one easy and one hard cardio day. For the lifter who has noticed that
      being big and being fit are not the same.`,
  },
  {
    id: 'field-athlete',
    title: 'Field Athlete',
    kit: 'gym',
    weeks: 8,
    week: 'hiit-sprints upper-press lower-squat - hiit-legs full-deadlift -',
    favour: ['sprint'],
    description: `A pre-season for team sports. Sprints come on Monday when you are freshest, jumps on Friday, and three
      barbell days make you harder to knock off the ball.`,
  },
  {
    id: 'short-sharp-often',
    title: 'Short, Sharp, Often',
    kit: 'kettlebell',
    weeks: 6,
    week: 'hiit-five mobility hiit-legs stretch hiit-upper - -',
    description: `Three kettlebell interval sessions that each fit into half an hour, and recovery work between them. It
      suits an athlete with more energy than time.`,
  },
  {
    id: 'polarised',
    title: 'Polarised',
    kit: 'gym',
    weeks: 10,
    week: 'hiit-4x4 full-squat easy hiit-sprints full-deadlift hike -',
    description: `Cardio is either very hard or properly easy, as endurance athletes arrange it, with little in between.
      Two barbell days keep you robust enough for both.`,
  },
  {
    id: 'garage-athlete',
    title: 'Garage Athlete',
    kit: 'dumbbells-bench',
    weeks: 8,
    week: 'pairs-press pairs-quads tabata-cardio pairs-pull pairs-hips steady -',
    favour: ['run'],
    description: `Four superset days, a Tabata session and a long run, all starting from your own front door. The
      commute that you save pays for the sixth day.`,
  },
  {
    id: 'training-camp',
    title: 'Training Camp',
    kit: 'gym',
    weeks: 6,
    week: 'upper-press lower-squat hiit-4x4 easy full-deadlift tabata-engine mobility',
    description: `Six weeks of living like an athlete: three barbell days, two hard conditioning days and two for
      recovery. Arrange an easy week for when it ends.`,
  },
  {
    id: 'wild-week',
    title: 'Wild Week',
    kit: 'none',
    weeks: 6,
    week: 'tabata-total easy circuit-core mobility hiit-sprints circuit-lunge hike',
    favour: ['run'],
    description: `No gym and no rest day, just a changing reason to go outside. You sprint, jog, jump and walk, and two
      floor circuits keep the upper body in the picture.`,
  },
]
