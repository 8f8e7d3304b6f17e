import type { Blueprint } from '../blueprint'

export const LOSE_WEIGHT_BEGINNER: Blueprint[] = [
  {
    id: 'the-first-appointment',
    title: 'The First Appointment',
    kit: 'machines',
    weeks: 6,
    week: 'circuit - - - - - -',
    description: `One date a week with a lap of the machines. It will not shift much weight by itself, but it makes the
      gym a familiar place while you work on meals and daily steps.`,
  },
  {
    id: 'just-one-session',
    title: 'Just One Session',
    kit: 'none',
    weeks: 4,
    week: 'hiit-double - - - - - -',
    favour: ['wall-push-up'],
    description: `Eight simple moves in short bursts, with push-ups against a wall. Do it once a week for a month, and
      then decide whether you are ready for twice.`,
  },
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
    id: 'strength-then-steps',
    title: 'Strength, Then Steps',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'full-squat+cardio - - full-hinge+cardio - - -',
    description: `Lift while you are fresh and do your cardio afterwards, both in the same visit. Two of these a week
      protect your muscle while a smaller plate does the rest.`,
  },
  {
    id: 'easy-on-the-knees',
    title: 'Easy on the Knees',
    kit: 'bands',
    weeks: 6,
    week: 'hiit-five - - hiit-upper - - -',
    description: `Intervals with a resistance band, with no jumps and no lunges. The efforts last twenty seconds and the
      recoveries twice as long.`,
  },
  {
    id: 'kitchen-timer-tabata',
    title: 'Kitchen-Timer Tabata',
    kit: 'none',
    weeks: 4,
    week: 'tabata-total - - tabata-core - - -',
    description: `Two four-minute blocks, two days a week, finished in about twenty minutes with the warm-up. That is
      about as small as a plan can be and still make you sweat.`,
  },
  {
    id: 'lift-and-walk',
    title: 'Lift and Walk',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'full-squat+cardio - full-hinge+cardio - full-glutes+cardio - -',
    favour: ['incline-walk'],
    free: true,
    description: `Simple lifts keep your muscle while the weight comes off, and ten minutes of uphill walking round off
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
    id: 'machine-circuit',
    title: 'Machine Circuit',
    kit: 'machines',
    weeks: 8,
    week: 'circuit-squat - circuit-lunge - circuit-cardio - -',
    description: `Go from seat to seat on the timer, with light weights and no time to feel self-conscious. Best at a
      quiet hour, when the next machine is likely to be free.`,
  },
  {
    id: 'pedal-power',
    title: 'Pedal Power',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'hiit-engine - full - hiit-engine - -',
    favour: ['exercise-bike'],
    description: `The bike takes your weight, so you can work hard without your joints paying for it. Thirty-second
      efforts on two days, and a full round of lifting on the third.`,
  },
  {
    id: 'dumbbells-and-determination',
    title: 'Dumbbells and Determination',
    kit: 'dumbbells',
    weeks: 8,
    week: 'pairs-squat+cardio - pairs-lunge - pairs-hinge+cardio - -',
    description: `Paired lifts keep you warm from start to finish, and two of the sessions end with a brisk walk round
      the block. A light and a medium pair of dumbbells will do.`,
  },
  {
    id: 'quiet-neighbours',
    title: 'Quiet Neighbours',
    kit: 'none',
    weeks: 6,
    week: 'circuit-cardio - circuit-glutes - circuit-core - -',
    description: `Three circuits that nobody downstairs will hear. Shadow boxing and step jacks raise your pulse between
      the floor exercises.`,
  },
  {
    id: 'pick-up-the-bell',
    title: 'Pick Up the Bell',
    kit: 'kettlebell',
    weeks: 6,
    week: 'circuit-short - circuit-hinge - circuit-lunge - -',
    description: `Deadlift it, squat with it, row it, put it down and step for a bit. One kettlebell is enough for three
      circuits, and there is no swinging until you have the basics.`,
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
  {
    id: 'walk-it-off',
    title: 'Walk It Off',
    kit: 'dumbbells',
    weeks: 12,
    week: 'brief-squat walk - brief-hinge - hike -',
    favour: ['dumbbell-floor-press'],
    progression: 'density',
    description: `Walking is the exercise that people keep doing, so it gets the most minutes here. Two short dumbbell
      sessions make sure that what you lose is not muscle.`,
  },
  {
    id: 'round-and-round',
    title: 'Round and Round',
    kit: 'dumbbells',
    weeks: 8,
    week: 'circuit-squat - circuit-hinge - circuit-lunge walk -',
    description: `Three dumbbell circuits and a Saturday walk. You begin with two laps and finish with three, which is a
      change you will feel on every staircase.`,
  },
  {
    id: 'two-hard-two-strong',
    title: 'Two Hard, Two Strong',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'hiit-engine full-squat - hiit-cardio full-hinge - -',
    description: `Interval days and lifting days in equal measure, so that neither gets boring. Each interval session is
      short, and the lifting that follows a day later is calm.`,
  },
  {
    id: 'small-blocks',
    title: 'Small Blocks',
    kit: 'bands',
    weeks: 6,
    week: 'tabata-total full-squat - tabata-cardio full-hinge - -',
    description: `Tabata for the heart, slow band exercises for the muscles, and three days off. Nothing needs more
      floor than a towel would cover.`,
  },
  {
    id: 'split-and-sweat',
    title: 'Split and Sweat',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'pairs-press+cardio pairs-quads - pairs-pull+cardio pairs-hips - -',
    description: `Upper-body days finish on a cardio machine, and leg days need no help to get you breathing. Good for a
      beginner who has the time and wants a real gym routine.`,
  },
  {
    id: 'lighter-on-your-feet',
    title: 'Lighter on Your Feet',
    kit: 'dumbbells-bench',
    weeks: 8,
    week: 'full-hinge - steady - full-glutes hike -',
    favour: ['dumbbell-step-up'],
    description: `Step-ups and glute work make carrying yourself around easier long before the scales agree. Two walks,
      one purposeful and one long, put the new legs to use.`,
  },
  {
    id: 'the-working-week',
    title: 'The Working Week',
    kit: 'gym-no-barbell',
    weeks: 10,
    week: 'full-squat steady full-hinge easy full-glutes - -',
    description: `Lifting and cardio take turns from Monday to Friday, adding up to about three active hours. No day is
      very hard; the total is what counts.`,
  },
  {
    id: 'outdoors-in-between',
    title: 'Outdoors In Between',
    kit: 'none',
    weeks: 8,
    week: 'circuit-squat walk circuit-lunge - circuit-cardio hike -',
    description: `Bodyweight circuits indoors, and two walks to get you out of the house. The long one at the weekend is
      a good time to bring somebody along.`,
  },
  {
    id: 'pick-up-the-pace',
    title: 'Pick Up the Pace',
    kit: 'dumbbells',
    weeks: 6,
    week: 'hiit-engine brief-squat - hiit-five brief-hinge walk -',
    description: `One walk a week becomes a workout: thirty seconds as fast as you can without running, then a minute of
      strolling. Dumbbells and an ordinary walk fill the other days.`,
  },
  {
    id: 'six-small-wins',
    title: 'Six Small Wins',
    kit: 'none',
    weeks: 6,
    week: 'tabata-pairs walk circuit-short walk tabata-core stretch -',
    description: `No single session is a big ask, and finishing six of them feels very good. Tabata, a short circuit and
      walks rotate, so tomorrow is always different.`,
  },
  {
    id: 'steady-does-it',
    title: 'Steady Does It',
    kit: 'machines',
    weeks: 12,
    week: 'full-press easy full-squat steady full-hinge walk -',
    description: `Three months of machines and cardio at a pace that you can hold a conversation through. No week asks
      more than you can repeat in the next.`,
  },
  {
    id: 'every-day-counts',
    title: 'Every Day Counts',
    kit: 'dumbbells',
    weeks: 8,
    week: 'circuit-hinge walk circuit-lunge walk circuit-core hike mobility',
    description: `A daily appointment with yourself: three circuits, three walks and a Sunday stretch. If one day goes
      wrong, the next is never far away.`,
  },
  {
    id: 'a-week-in-motion',
    title: 'A Week in Motion',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'hiit-engine full-glutes easy hiit-five full-back walk stretch',
    favour: ['rowing-machine'],
    description: `Rowing intervals, two lifting days and plenty of gentle movement. Only two sessions leave you out of
      breath, which is what makes seven possible.`,
  },
]
