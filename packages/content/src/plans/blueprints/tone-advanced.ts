import type { Blueprint } from '../blueprint'

export const TONE_ADVANCED: Blueprint[] = [
  {
    id: 'the-weekly-once-over',
    title: 'The Weekly Once-Over',
    kit: 'gym',
    weeks: 6,
    week: 'pairs - - - - - -',
    description: `Four demanding supersets check in on every muscle. It will hold a good physique for a surprisingly
      long time, though it will not improve one.`,
  },
  {
    id: 'five-blocks',
    title: 'Five Blocks',
    kit: 'dumbbells',
    weeks: 4,
    week: 'tabata-total - - - - - -',
    description: `A single dumbbell Tabata session that leaves nothing out. Add it to a week of sport or dance when you
      want muscular work without another hour in the gym.`,
  },
  {
    id: 'heavy-dumbbell-circuits',
    title: 'Heavy Dumbbell Circuits',
    kit: 'dumbbells',
    weeks: 6,
    week: 'circuit - - circuit-glutes - - -',
    free: true,
    description: `Forty-five seconds of lifting with only fifteen to change places. Choose weights that you respect,
      because two days a week leave plenty of time to recover.`,
  },
  {
    id: 'strict-form',
    title: 'Strict Form',
    kit: 'bars',
    weeks: 6,
    week: 'full-hinge - - full-core - - -',
    description: `Pull-ups, dips and one-legged work with no swinging and no half reps. Two sessions a week keep you
      looking like someone who can do them.`,
  },
  {
    id: 'glutes-and-shoulders',
    title: 'Glutes and Shoulders',
    kit: 'gym',
    weeks: 8,
    week: 'full-glutes - - full-hinge - - -',
    favour: ['dumbbell-shoulder-press'],
    description: `With two days, spend them on what changes an outline most. Hip thrusts lead one session, and Romanian
      deadlifts and overhead presses carry the other.`,
  },
  {
    id: 'hard-edges',
    title: 'Hard Edges',
    kit: 'kettlebell',
    weeks: 6,
    week: 'hiit-double - - hiit-upper - - -',
    description: `Long efforts and short rests with a kettlebell and the floor. It is conditioning first, for someone
      who has the muscle already and wants to keep it in use.`,
  },
  {
    id: 'three-ways-round',
    title: 'Three Ways Round',
    kit: 'gym',
    weeks: 8,
    week: 'full-glutes - full-back - full-hinge - -',
    free: true,
    description: `The whole body three times, each time starting somewhere else: glutes, then back, then hamstrings.
      Whatever goes first gets your best, so everything has its turn.`,
  },
  {
    id: 'three-tier-sculpt',
    title: 'Three-Tier Sculpt',
    kit: 'gym',
    weeks: 10,
    week: 'tiers-chest-back - tiers-glutes - tiers-arms - -',
    favour: ['incline-bench-press', 'front-squat', 'cable-fly'],
    description: `Six exacting sets for a muscle, and then you move on. Hatfield suits the lifter who wants to stay
      dense and defined without getting any bigger.`,
  },
  {
    id: 'tight-turnaround',
    title: 'Tight Turnaround',
    kit: 'dumbbells-bench',
    weeks: 8,
    week: 'pairs-glutes - pairs-arms - pairs-core - -',
    favour: ['bulgarian-split-squat'],
    description: `Glutes, arms and core each headline a superset session. The rests get shorter in the last phase, and
      the weights are supposed to stay where they were.`,
  },
  {
    id: 'gymnasts-middle',
    title: 'Gymnast’s Middle',
    kit: 'none',
    weeks: 6,
    week: 'circuit-core - circuit-lunge - circuit-hinge - -',
    favour: ['hollow-hold', 'lying-leg-raise'],
    description: `Hollow holds and leg raises for forty-five seconds at a time, set among push-ups and jumps. Keep your
      lower back on the floor, or the station does not count.`,
  },
  {
    id: 'bar-work',
    title: 'Bar Work',
    kit: 'barbell',
    weeks: 8,
    week: 'full-glutes - full-press - full-hinge - -',
    description: `Sets of ten or more with a barbell are a different sport from heavy triples. Hip thrusts, squats and
      presses at that pace build shape and stamina together.`,
  },
  {
    id: 'half-hour-sharpener',
    title: 'Half-Hour Sharpener',
    kit: 'dumbbells',
    weeks: 6,
    week: 'quick-squat - quick-hinge - quick-press - -',
    description: `Six exercises, two sets each, half an hour. It only works if you already know how to make two sets
      enough.`,
  },
  {
    id: 'speed-and-shape',
    title: 'Speed and Shape',
    kit: 'dumbbells',
    weeks: 6,
    week: 'hiit-legs - full-back - hiit-upper - -',
    description: `Jumps and swings give legs a spring that slow lifting does not. One interval day for each half of the
      body, and a strict session for the back between them.`,
  },
  {
    id: 'fine-detail',
    title: 'Fine Detail',
    kit: 'gym',
    weeks: 10,
    week: 'pairs-press pairs-quads - pairs-pull pairs-hips - -',
    free: true,
    description: `You have the muscle; this keeps it full and works on the edges. Big lifts open each day, paired so
      that the pace stays brisk, and shoulders, arms and calves get their own sets.`,
  },
  {
    id: 'glute-specialist',
    title: 'Glute Specialist',
    kit: 'gym',
    weeks: 8,
    week: 'glutes-thrust upper-short - glutes-squat upper-short - -',
    favour: ['hip-thrust', 'bulgarian-split-squat'],
    description: `Hip thrusts twice a week for two months, with split squats and Romanian deadlifts behind them. Two
      short upper days keep your back and shoulders in proportion.`,
  },
  {
    id: 'slow-tier-season',
    title: 'Slow Tier Season',
    kit: 'gym',
    weeks: 8,
    week: 'tiers-glutes tiers-push - tiers-rear tiers-quads - -',
    description: `Hatfield with three helpings of legs. The slow sets run to two minutes each, and they will find any
      muscle that you have been letting others cover for.`,
  },
  {
    id: 'laps-above-and-below',
    title: 'Laps Above and Below',
    kit: 'gym-no-barbell',
    weeks: 6,
    week: 'circuit-upper circuit-lower - circuit-upper circuit-lower - -',
    description: `Fast circuits split at the waist, using the dumbbell corner and a machine or two. Lay everything out
      first, because fifteen seconds is no time to go looking.`,
  },
  {
    id: 'snap-and-squeeze',
    title: 'Snap and Squeeze',
    kit: 'gym',
    weeks: 8,
    week: 'tabata-legs upper-pull - tabata-core lower-glutes - -',
    description: `Explosive Tabata work on two days and deliberate lifting on two. It is for an athletic look that comes
      with being athletic.`,
  },
  {
    id: 'machine-finish',
    title: 'Machine Finish',
    kit: 'machines',
    weeks: 8,
    week: 'upper-pull lower-hips - upper-arms lower-quads - -',
    description: `With balance taken out of it, every set can go right to the end. A machine and cable block for
      bringing up arms and glutes while your joints have a holiday.`,
  },
  {
    id: 'stage-lines',
    title: 'Stage Lines',
    kit: 'gym',
    weeks: 12,
    week: 'lower-glutes push pull - lower-quads upper-pull -',
    description: `Five days arranged the way physique competitors train: glutes first, with shoulders and back twice
      over. It builds the look; getting lean enough to show it is a separate job.`,
  },
  {
    id: 'tiers-in-detail',
    title: 'Tiers in Detail',
    kit: 'gym',
    weeks: 8,
    week: 'tiers-hips tiers-chest tiers-pull - tiers-glutes tiers-shoulders -',
    description: `Five Hatfield days leave room for the small things: triceps get all three tiers, and rear shoulders,
      outer hips and waist all have their own sets.`,
  },
  {
    id: 'home-studio',
    title: 'Home Studio',
    kit: 'dumbbells',
    weeks: 8,
    week: 'pairs-hips pairs-press hiit-cardio - pairs-quads pairs-pull -',
    description: `A four-day superset split with a jumping session in the middle. You need heavy dumbbells for the legs
      and light ones for the raises.`,
  },
  {
    id: 'six-day-sculpt',
    title: 'Six-Day Sculpt',
    kit: 'gym',
    weeks: 8,
    week: 'push-incline pull lower-glutes push pull-rows lower-quads -',
    description: `Push, pull and legs twice over, at higher reps and with shorter rests than a mass plan. Sessions are
      compact, and glutes and quads each get a day.`,
  },
  {
    id: 'burn-breathe-repeat',
    title: 'Burn, Breathe, Repeat',
    kit: 'gym',
    weeks: 8,
    week: 'tiers-glutes tiers-upper easy tiers-legs tiers-chest-back mobility -',
    description: `Two Hatfield days, one to recover, and round again. Nearly everything is trained twice, and the easy
      days are what let the heavy tier keep rising.`,
  },
  {
    id: 'no-days-off-some-days-easy',
    title: 'No Days Off, Some Days Easy',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'pairs-hips pairs-pull steady pairs-quads pairs-press hiit-engine mobility',
    description: `Supersets for shape, cardio for condition and a Sunday on the mat. A complete week for someone whose
      training is also their way of unwinding.`,
  },
  {
    id: 'anywhere-every-day',
    title: 'Anywhere, Every Day',
    kit: 'bands',
    weeks: 6,
    week: 'circuit-glutes walk hiit-upper mobility circuit-lunge tabata-core stretch',
    description: `A band and a floor keep you in condition through a long trip. Circuits and intervals make up in pace
      for what the band lacks in weight.`,
  },
]
