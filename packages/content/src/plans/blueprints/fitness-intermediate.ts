import type { Blueprint } from '../blueprint'

export const FITNESS_INTERMEDIATE: Blueprint[] = [
  {
    id: 'ticking-over',
    title: 'Ticking Over',
    kit: 'gym',
    weeks: 6,
    week: 'full-carry+hiit - - - - - -',
    progression: 'density',
    description: `Squat, press, pull, carry and row hard, all in one visit. It keeps every quality alive until your
      diary opens up again.`,
  },
  {
    id: 'one-good-blast',
    title: 'One Good Blast',
    kit: 'kettlebell',
    weeks: 4,
    week: 'hiit-double - - - - - -',
    description: `Two blocks of intervals with a kettlebell, covering the whole body. A weekly jolt for someone whose
      other exercise is all at one gentle pace.`,
  },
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
    id: 'off-pitch',
    title: 'Off-Pitch',
    kit: 'gym',
    weeks: 8,
    week: 'full-squat - - full-deadlift - - -',
    progression: 'heavier',
    description: `Your sport supplies the running, so the gym supplies the strength. Two barbell sessions, best placed
      as far from match day as you can manage.`,
  },
  {
    id: 'garden-tabata',
    title: 'Garden Tabata',
    kit: 'none',
    weeks: 6,
    week: 'tabata-total - - tabata-cardio - - -',
    description: `Jumps, push-ups and fast feet, twenty seconds at a time. Two sessions a week will noticeably raise how
      hard you can go.`,
  },
  {
    id: 'stations',
    title: 'Stations',
    kit: 'gym-no-barbell',
    weeks: 6,
    week: 'circuit-cardio - - circuit - - -',
    description: `The school-hall circuit, grown up: rower, dumbbells and floor, three laps. It trains strength and
      stamina at once, and neither to an extreme.`,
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
    id: 'runners-strength',
    title: 'Runner’s Strength',
    kit: 'dumbbells-bench',
    weeks: 8,
    week: 'full-hinge - hiit-engine - full-core - -',
    favour: ['dumbbell-step-up', 'single-leg-romanian-deadlift'],
    description: `Step-ups, single-leg deadlifts and trunk work support the miles that you already do. Wednesday’s
      half-minute running repeats add some speed.`,
  },
  {
    id: 'swing-squat-press',
    title: 'Swing, Squat, Press',
    kit: 'kettlebell',
    weeks: 8,
    week: 'circuit-squat - circuit-lunge - circuit-hinge - -',
    favour: ['kettlebell-swing'],
    description: `Three kettlebell movements cover most of what a body needs, and these circuits keep coming back to
      them. Grip and wind improve along the way.`,
  },
  {
    id: 'strength-in-three-gears',
    title: 'Strength in Three Gears',
    kit: 'gym',
    weeks: 8,
    week: 'tiers-upper - hiit-engine - tiers-legs - -',
    description: `Hatfield trains a muscle to be strong, to repeat an effort and to endure, all in one session. Bike
      intervals midweek do the same for your heart.`,
  },
  {
    id: 'the-original-tabata',
    title: 'The Original Tabata',
    kit: 'gym-no-barbell',
    weeks: 6,
    week: 'tabata-engine - full - tabata-engine - -',
    favour: ['exercise-bike'],
    description: `The protocol began on an exercise bike, and that is still a very good place to go all out. Dumbbell
      blocks come between the rides, and one day is for lifting.`,
  },
  {
    id: 'pull-your-weight',
    title: 'Pull Your Weight',
    kit: 'bars',
    weeks: 8,
    week: 'top-arms - top-hinge+tabata - top-squat - -',
    description: `Being able to haul yourself up is a fine test of fitness. Pull-ups, chin-ups and dips come round every
      week, with a Tabata to keep you honest.`,
  },
  {
    id: 'lunchtime-intervals',
    title: 'Lunchtime Intervals',
    kit: 'none',
    weeks: 4,
    week: 'hiit-five - hiit-cardio - hiit-upper - -',
    description: `Three sessions that each fit into half an hour, with no kit to carry to work. A month is enough to
      feel the difference on a bike or a staircase.`,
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
    id: 'quiet-power',
    title: 'Quiet Power',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'hiit-minutes full-carry - hiit-upper full-hinge - -',
    lowImpact: true,
    description: `Serious fitness without a single landing. The bike and dumbbell intervals push your heart, and carries
      and lunges make you sturdy.`,
  },
  {
    id: 'ski-legs',
    title: 'Ski Legs',
    kit: 'gym',
    weeks: 6,
    week: 'lower-quads upper-short - hiit-legs - full-carry -',
    favour: ['skater-hop'],
    description: `Six weeks before the slopes, get your thighs used to burning. Squats and leg presses build them,
      skater hops teach them to absorb a turn, and carries steady your trunk.`,
  },
  {
    id: 'work-capacity',
    title: 'Work Capacity',
    kit: 'dumbbells',
    weeks: 8,
    week: 'pairs-core+tabata - pairs-lunge - pairs-hinge steady -',
    description: `The ability to do a lot and be fine tomorrow is trainable. Supersets build it in the muscles, and a
      purposeful weekend walk builds it underneath.`,
  },
  {
    id: 'rounded-tiers',
    title: 'Rounded Tiers',
    kit: 'gym',
    weeks: 8,
    week: 'tiers-front tiers-rear - tiers-shoulders+hiit - steady -',
    description: `Three Hatfield sessions cover every rep range from four to twenty-five. A rowing finisher and a steady
      cardio day stop it from being only about muscle.`,
  },
  {
    id: 'light-on-your-toes',
    title: 'Light on Your Toes',
    kit: 'rope',
    weeks: 6,
    week: 'tabata-engine circuit-squat - tabata-core circuit-lunge - -',
    favour: ['jump-rope'],
    description: `Skipping turns up in every session, in Tabata bursts and between circuit stations. Footwork and
      springy ankles come free with the fitness.`,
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
  {
    id: 'hybrid-week',
    title: 'Hybrid Week',
    kit: 'gym',
    weeks: 10,
    week: 'upper-press hiit-engine lower-squat - full-deadlift steady -',
    description: `Three lifting days and two of cardio, for someone who refuses to choose. You will progress a little
      more slowly at each, and end up good at both.`,
  },
  {
    id: 'five-kinds-of-fit',
    title: 'Five Kinds of Fit',
    kit: 'dumbbells',
    weeks: 6,
    week: 'hiit-double mobility full-carry - hiit-cardio hike -',
    description: `Power, suppleness, strength, speed and stamina each get a day. Whichever one you least want to do is
      probably the one that you need.`,
  },
  {
    id: 'road-and-floor',
    title: 'Road and Floor',
    kit: 'none',
    weeks: 8,
    week: 'circuit-hinge easy hiit-engine - circuit-lunge steady -',
    favour: ['run'],
    description: `Three runs a week, one easy, one fast and one steady, and two bodyweight circuits. You should already
      be able to jog for half an hour.`,
  },
  {
    id: 'base-builder',
    title: 'Base Builder',
    kit: 'gym',
    weeks: 12,
    week: 'full-squat easy full-deadlift steady full-press hike -',
    description: `Twelve patient weeks of lifting and unhurried cardio, with no intervals at all. It lays the base on
      which harder plans work better.`,
  },
  {
    id: 'sharp-and-supple',
    title: 'Sharp and Supple',
    kit: 'kettlebell',
    weeks: 6,
    week: 'tabata-pairs mobility full-hinge tabata-legs full-squat stretch -',
    description: `Kettlebell Tabata for speed, slow lifting for control, and two days given to range of movement. Fit
      people are often stiff; you need not be.`,
  },
  {
    id: 'complete-week',
    title: 'Complete Week',
    kit: 'gym',
    weeks: 8,
    week: 'pairs-press pairs-quads easy hiit-minutes pairs-squat hike mobility',
    description: `Supersets, one hard ride, easy cardio, a long walk and a stretch. Nothing is left out, so it needs a
      diary with room in it.`,
  },
  {
    id: 'fresh-air-daily',
    title: 'Fresh Air Daily',
    kit: 'none',
    weeks: 8,
    week: 'hiit-engine circuit-squat walk hiit-cardio circuit-lunge hike mobility',
    description: `Take the whole week outside: running repeats, circuits on the grass and long walks. Sunday’s
      stretching can move indoors if it rains.`,
  },
]
