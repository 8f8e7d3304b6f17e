import type { Blueprint } from '../blueprint'

export const LOSE_WEIGHT_ADVANCED: Blueprint[] = [
  {
    id: 'twelve-stations',
    title: 'Twelve Stations',
    kit: 'dumbbells',
    weeks: 4,
    week: 'circuit - - - - - -',
    description: `A very long lap, three times round, with fifteen seconds between stations. Once a week it keeps an
      edge on you while the diet does the cutting.`,
  },
  {
    id: 'lift-and-empty-the-tank',
    title: 'Lift and Empty the Tank',
    kit: 'gym',
    weeks: 6,
    week: 'full+tabata - - - - - -',
    description: `One full barbell session to defend your strength, and four minutes of Tabata to leave nothing behind.
      For weeks in which a second visit will not happen.`,
  },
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
    id: 'double-trouble',
    title: 'Double Trouble',
    kit: 'dumbbells',
    weeks: 6,
    week: 'hiit-double - - hiit-legs - - -',
    description: `Forty seconds on and twenty off, with dumbbells in your hands for much of it. Two days is the right
      dose if you really give it what the timer asks.`,
  },
  {
    id: 'floor-burner',
    title: 'Floor Burner',
    kit: 'none',
    weeks: 4,
    week: 'tabata-total - - tabata-legs - - -',
    favour: ['burpee', 'jump-lunge'],
    description: `Burpees, jump squats and push-ups, block after block. A month of it twice a week, anywhere, with no
      equipment to blame.`,
  },
  {
    id: 'muscle-insurance',
    title: 'Muscle Insurance',
    kit: 'barbell',
    weeks: 8,
    week: 'full-squat+cardio - - full-hinge+cardio - - -',
    progression: 'volume',
    description: `A deep deficit is no time for heroics. Two sober barbell sessions, each followed by a twenty-minute
      walk, keep what you have built at the lowest cost in recovery.`,
  },
  {
    id: 'forty-twenty',
    title: 'Forty-Twenty',
    kit: 'kettlebell-bar',
    weeks: 6,
    week: 'hiit-five - full - hiit-legs - -',
    free: true,
    description: `Twice as much work as rest, built around the kettlebell swing. A slower day of lifting in the middle
      of the week keeps your strength from leaking away.`,
  },
  {
    id: 'sprint-finish',
    title: 'Sprint Finish',
    kit: 'gym',
    weeks: 6,
    week: 'hiit-sprints - full - hiit-engine - -',
    favour: ['exercise-bike'],
    description: `Four flat-out sprints on the bike with four minutes between them, and you will need every second.
      Shorter repeats and one lifting day complete the week.`,
  },
  {
    id: 'metabolic-laps',
    title: 'Metabolic Laps',
    kit: 'dumbbells',
    weeks: 8,
    week: 'circuit-hinge - circuit-lunge - circuit-cardio - -',
    description: `Three circuits at forty-five seconds a station, and later fifty. They reward a lifter who can keep
      good form while breathing hard.`,
  },
  {
    id: 'no-sitting-down',
    title: 'No Sitting Down',
    kit: 'gym',
    weeks: 8,
    week: 'pairs-hinge+hiit - pairs-lunge+cardio - pairs-squat+tabata - -',
    description: `From the warm-up to the last finisher, there is always something to do next. Your weights will drop a
      little at first and climb back as you adapt.`,
  },
  {
    id: 'three-storms',
    title: 'Three Storms',
    kit: 'dumbbells',
    weeks: 6,
    week: 'tabata-pairs - tabata-core - tabata-legs - -',
    description: `Three Tabata days at the weekly limit for hard intervals. The dumbbells keep your muscles involved,
      but if you have size to protect, pick a plan with real lifting.`,
  },
  {
    id: 'whole-body-deficit',
    title: 'Whole-Body Deficit',
    kit: 'gym',
    weeks: 10,
    week: 'full-back+cardio - full-squat+cardio - full-glutes+cardio - -',
    description: `Each visit trains everything and ends with twenty steady minutes, so a missed day leaves no hole. It
      is built to be repeatable in the tenth week of a diet.`,
  },
  {
    id: 'smooth-and-savage',
    title: 'Smooth and Savage',
    kit: 'gym-no-barbell',
    weeks: 6,
    week: 'hiit-engine - full-hinge - hiit-upper - -',
    favour: ['rowing-machine'],
    lowImpact: true,
    description: `Advanced intervals with no impact at all. The rower and the dumbbells take you as high as jumping
      would, and your ankles never hear about it.`,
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
  {
    id: 'hold-the-heavy-tier',
    title: 'Hold the Heavy Tier',
    kit: 'gym',
    weeks: 8,
    week: 'tiers-push+cardio tiers-legs - tiers-pull+cardio - hiit-engine -',
    description: `Two heavy sets a muscle are enough to keep strength while you lean out. Hatfield’s lighter tiers add
      work without adding wear, and cardio does the rest.`,
  },
  {
    id: 'track-and-rack',
    title: 'Track and Rack',
    kit: 'barbell',
    weeks: 8,
    week: 'hiit-sprints upper-press - hiit-engine lower-squat - -',
    description: `Run fast twice a week and lift twice. Ease into the first sprints, because hamstrings that are strong
      in the gym can still be surprised outside it.`,
  },
  {
    id: 'swing-shift',
    title: 'Swing Shift',
    kit: 'kettlebell',
    weeks: 6,
    week: 'circuit-squat - circuit-lunge - circuit-hinge steady -',
    favour: ['kettlebell-swing', 'run'],
    description: `Kettlebell circuits on three days, with swings at the heart of two of them, and a forty-minute run at
      the weekend. Chalk your hands.`,
  },
  {
    id: 'shred-pairs',
    title: 'Shred Pairs',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'pairs-press+hiit pairs-quads - pairs-pull+tabata pairs-hips - -',
    description: `Dumbbell and machine supersets are easier to recover from than barbell work when calories are low.
      Intervals follow the upper days only.`,
  },
  {
    id: 'blocks-and-barbells',
    title: 'Blocks and Barbells',
    kit: 'gym',
    weeks: 8,
    week: 'tabata-engine full-squat - tabata-cardio full-hinge - -',
    favour: ['rowing-machine'],
    description: `Two Tabata days, one of them built round the rower, and two days of straight sets. The contrast keeps
      a long diet from feeling like one grey session.`,
  },
  {
    id: 'four-by-four-by-four',
    title: 'Four by Four by Four',
    kit: 'gym',
    weeks: 8,
    week: 'hiit-4x4 full-squat - hiit-cardio full-hinge - -',
    favour: ['rowing-machine'],
    description: `Four rounds of four minutes on the rower, in a week of four sessions. Long intervals add up to a great
      deal of work, and the lifting keeps your frame.`,
  },
  {
    id: 'photo-day',
    title: 'Photo Day',
    kit: 'gym',
    weeks: 12,
    week: 'push+cardio pull+cardio legs - upper-pull+cardio lower-glutes -',
    description: `Twelve weeks of bodybuilding with steady cardio after each upper-body session. Nothing in it is
      exotic; the result depends on keeping it up.`,
  },
  {
    id: 'fighting-weight',
    title: 'Fighting Weight',
    kit: 'rope',
    weeks: 6,
    week: 'hiit-engine circuit-core easy - hiit-double circuit-lunge -',
    favour: ['jump-rope', 'shadow-boxing', 'run'],
    description: `Skipping, shadow boxing, roadwork and floor circuits, borrowed from a boxer’s camp. It keeps you quick
      and springy while you come down.`,
  },
  {
    id: 'lean-tiers',
    title: 'Lean Tiers',
    kit: 'gym',
    weeks: 8,
    week: 'tiers-front tiers-pull+hiit steady - tiers-hips tiers-shoulders+cardio -',
    favour: ['exercise-bike'],
    description: `Four compact Hatfield sessions and a steady cardio day. Short workouts are easier to face on low
      energy, and the heavy sets show at once if you are losing strength.`,
  },
  {
    id: 'hard-easy-hard',
    title: 'Hard, Easy, Hard',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'hiit-4x4 full-press easy hiit-five full-back hike -',
    description: `Every hard pair of days is followed by a truly easy one. Four-minute intervals, mixed intervals and
      lifting give the week its peaks.`,
  },
  {
    id: 'home-camp',
    title: 'Home Camp',
    kit: 'dumbbells',
    weeks: 6,
    week: 'circuit-upper circuit-lower walk pairs-pull pairs-hips steady -',
    favour: ['run'],
    description: `Six days of variety from one set of dumbbells: circuits early in the week, supersets later, and a long
      run to sign off.`,
  },
  {
    id: 'the-final-stretch',
    title: 'The Final Stretch',
    kit: 'gym',
    weeks: 6,
    week: 'upper-pull+cardio lower-quads steady upper-press+cardio lower-glutes hiit-engine walk',
    description: `The last few kilos come slowly, so this raises your activity every day for six weeks and then stops.
      Lifting stays at four days to keep recovery in reach.`,
  },
  {
    id: 'seven-day-furnace',
    title: 'Seven-Day Furnace',
    kit: 'kettlebell-bar',
    weeks: 6,
    week: 'tabata-pairs full-squat walk tabata-legs full-hinge steady mobility',
    description: `Kettlebell Tabata, strict lifting and walking, in a loop that never quite lets you cool. The three
      gentle days are compulsory.`,
  },
]
