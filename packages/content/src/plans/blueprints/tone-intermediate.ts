import type { Blueprint } from '../blueprint'

export const TONE_INTERMEDIATE: Blueprint[] = [
  {
    id: 'keep-your-shape',
    title: 'Keep Your Shape',
    kit: 'gym',
    weeks: 6,
    week: 'full-back - - - - - -',
    description: `It takes much less to keep muscle than to build it. One session that covers back, hips, thighs and
      chest will see you through a busy season.`,
  },
  {
    id: 'head-to-toe',
    title: 'Head to Toe',
    kit: 'dumbbells',
    weeks: 4,
    week: 'circuit - - - - - -',
    description: `Ten stations work their way round the body three times. A good weekly companion to running or cycling,
      which leave the upper half idle.`,
  },
  {
    id: 'lunch-hour-tone',
    title: 'Lunch-Hour Tone',
    kit: 'gym-no-barbell',
    weeks: 6,
    week: 'brief-squat - - brief-hinge - - -',
    free: true,
    description: `Five exercises and half an hour, leaving time to shower and eat. With only two sets of each, take both
      of them close to your limit.`,
  },
  {
    id: 'two-slow-burns',
    title: 'Two Slow Burns',
    kit: 'gym',
    weeks: 8,
    week: 'tiers-upper - - tiers-glutes - - -',
    favour: ['dumbbell-bench-press', 'seated-cable-row'],
    description: `Hatfield’s heavy sets make a muscle stronger, and the slow ones teach you to feel it work. Upper body
      on one day, glutes and thighs on the other.`,
  },
  {
    id: 'travel-tone',
    title: 'Travel Tone',
    kit: 'bands',
    weeks: 6,
    week: 'pairs-squat - - pairs-glutes - - -',
    description: `Two superset sessions that pack into a coat pocket. Pause for a second where the band is tightest, and
      light resistance becomes plenty.`,
  },
  {
    id: 'quick-definition',
    title: 'Quick Definition',
    kit: 'dumbbells',
    weeks: 4,
    week: 'tabata-pairs - - tabata-upper - - -',
    description: `Dumbbell moves in Tabata time, for a month when long sessions are out of the question. It keeps
      muscles awake and your pulse high, but it will not add size.`,
  },
  {
    id: 'shape-in-pairs',
    title: 'Shape in Pairs',
    kit: 'dumbbells',
    weeks: 8,
    week: 'pairs-squat - pairs-glutes - pairs-hinge - -',
    free: true,
    description: `Upper and lower body take turns, which keeps your pulse up without turning the lifting sloppy. Reps
      rise first and rests shorten later, so the same dumbbells last all eight weeks.`,
  },
  {
    id: 'every-corner',
    title: 'Every Corner',
    kit: 'none',
    weeks: 6,
    week: 'circuit-squat - circuit-lunge - circuit-core - -',
    free: true,
    description: `Three bodyweight circuits that go from legs to chest to back to core, so that no part is skipped
      because it is nobody’s favourite. Slow the lowering when a station gets easy.`,
  },
  {
    id: 'sculpt-in-three-speeds',
    title: 'Sculpt in Three Speeds',
    kit: 'gym',
    weeks: 8,
    week: 'tiers-glutes - tiers-push - tiers-pull - -',
    description: `A heavy lift, a moderate one and a very slow one for each muscle. If you have only ever used light
      weights, the first tier is what you have been missing.`,
  },
  {
    id: 'strong-centre',
    title: 'Strong Centre',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'full-core - full-carry - full-core - -',
    description: `The trunk gets trained in every way that it works: bending, twisting, bracing and carrying. Whether it
      shows depends on body fat, but the strength is yours either way.`,
  },
  {
    id: 'the-hourglass',
    title: 'The Hourglass',
    kit: 'gym',
    weeks: 8,
    week: 'full-glutes - full-back - full-glutes - -',
    description: `A waist looks smaller when what is above and below it grows. Hip thrusts, rows and pulldowns take care
      of that over eight weeks.`,
  },
  {
    id: 'bell-curve',
    title: 'Bell Curve',
    kit: 'kettlebell',
    weeks: 6,
    week: 'circuit-glutes - circuit-lunge - circuit-core - -',
    description: `Swings and bridges for the back of the hips, presses for the shoulders, and a long list of things for
      the waist. Three circuits, one kettlebell.`,
  },
  {
    id: 'sharp-thirty',
    title: 'Sharp Thirty',
    kit: 'dumbbells',
    weeks: 6,
    week: 'hiit-upper - full-glutes - hiit-legs - -',
    description: `Thirty-second efforts for the upper body on Monday and for the legs on Friday. Wednesday slows down so
      that the glutes get some proper weight.`,
  },
  {
    id: 'glutes-lead-the-way',
    title: 'Glutes Lead the Way',
    kit: 'gym',
    weeks: 8,
    week: 'glutes-squat upper-short - glutes-thrust upper-short - -',
    free: true,
    description: `Both leg days open with hip thrusts, while you are freshest, and go on to work the glutes from other
      angles. Two short upper days shape the back and shoulders that balance them.`,
  },
  {
    id: 'cable-and-curve',
    title: 'Cable and Curve',
    kit: 'machines',
    weeks: 8,
    week: 'lower-hips upper-pull - lower-quads upper-press - -',
    description: `Cables and machines keep a muscle loaded through the whole movement, which suits higher reps.
      Kickbacks and abductions get real attention here.`,
  },
  {
    id: 'four-part-finish',
    title: 'Four-Part Finish',
    kit: 'gym',
    weeks: 8,
    week: 'tiers-glutes tiers-chest-back - tiers-hips tiers-shoulders - -',
    description: `Hatfield with the weight of the week on the hips: glutes on one day, hamstrings on another. Chest,
      back and shoulders take the remaining two.`,
  },
  {
    id: 'side-by-side',
    title: 'Side by Side',
    kit: 'dumbbells-bench',
    weeks: 8,
    week: 'pairs-hips pairs-pull - pairs-quads pairs-press - -',
    description: `Four brisk superset sessions with a bench and dumbbells. Legs go first in each half of the week, and
      core work is folded into their rests.`,
  },
  {
    id: 'bodyweight-lines',
    title: 'Bodyweight Lines',
    kit: 'bars',
    weeks: 8,
    week: 'top-squat - top-hinge - top-arms mobility -',
    description: `Pull-ups and dips build the back and shoulders of a climber. The reps are low because you are the
      weight, and Saturday keeps you supple.`,
  },
  {
    id: 'tabata-and-tempo',
    title: 'Tabata and Tempo',
    kit: 'bands',
    weeks: 6,
    week: 'tabata-legs full-back - tabata-upper full-glutes - -',
    description: `Fast days and slow days with the same band. Race the clock on Monday and Thursday, then take your time
      over every rep on the day after.`,
  },
  {
    id: 'lower-body-priority',
    title: 'Lower-Body Priority',
    kit: 'gym',
    weeks: 8,
    week: 'glutes-thrust upper-short lower-quads upper-short lower-hinge - -',
    description: `Three leg days, each with its own job, and two short ones for the upper body to let them rest. Hip
      thrusts come on the first and the last.`,
  },
  {
    id: 'five-short-tiers',
    title: 'Five Short Tiers',
    kit: 'gym',
    weeks: 8,
    week: 'tiers-hips tiers-push tiers-quads - tiers-pull easy -',
    description: `Four focused Hatfield sessions and a day of easy cardio. With only one or two muscles to train, you
      can afford the long rests that the heavy sets need.`,
  },
  {
    id: 'alternate-laps',
    title: 'Alternate Laps',
    kit: 'dumbbells',
    weeks: 6,
    week: 'circuit-lower circuit-upper mobility circuit-lower circuit-upper - -',
    description: `Lower and upper circuits take turns, with a midweek stretch. The weights stay moderate and the rests
      short, like a good class with nobody shouting.`,
  },
  {
    id: 'barre-none',
    title: 'Barre None',
    kit: 'none',
    weeks: 6,
    week: 'pairs-glutes mobility pairs-core - pairs-lunge walk -',
    description: `Floor work for hips, waist and shoulders, done in pairs until it burns. No equipment and no
      choreography.`,
  },
  {
    id: 'polished',
    title: 'Polished',
    kit: 'gym',
    weeks: 8,
    week: 'pairs-pull pairs-hips easy pairs-press pairs-quads mobility -',
    description: `Supersets on four days, with cardio and mobility on two more. It covers every part of looking and
      moving well, for someone with time to spend on most days.`,
  },
  {
    id: 'spark-and-shape',
    title: 'Spark and Shape',
    kit: 'dumbbells',
    weeks: 6,
    week: 'hiit-legs upper-press walk hiit-five lower-glutes stretch -',
    description: `Two interval days bring the sweat, and an upper and a lower session bring the shape. Walks and
      stretching keep six days from being too many.`,
  },
  {
    id: 'daily-polish',
    title: 'Daily Polish',
    kit: 'dumbbells-bench',
    weeks: 8,
    week: 'lower-glutes upper-arms walk lower-squat upper-pull easy mobility',
    description: `A four-day home split that favours glutes and arms, padded with gentle days so that you can keep one
      routine all week.`,
  },
  {
    id: 'mat-every-morning',
    title: 'Mat Every Morning',
    kit: 'none',
    weeks: 6,
    week: 'circuit-glutes stretch circuit-core walk circuit-lunge mobility walk',
    description: `The mat never gets rolled up. Circuits for glutes, core and legs alternate with days on which you only
      stretch or stroll.`,
  },
]
