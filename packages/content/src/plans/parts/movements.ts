import type { Level } from '@workout-plan/core/model/vocabulary'

// Each movement lists its exercises, best first, in rows. A later row is only for when the kit, the level or the
// session rules out all of the rows above it.

const LOWER_BODY = {
  'squat': [
    'back-squat front-squat',
    'hack-squat goblet-squat dumbbell-front-squat kettlebell-goblet-squat band-squat',
    'leg-press',
    'bodyweight-squat split-squat',
  ],
  'leg-press': [
    'leg-press hack-squat',
    'front-squat dumbbell-front-squat goblet-squat back-squat kettlebell-goblet-squat band-squat',
    'bulgarian-split-squat dumbbell-lunge',
    'split-squat squat-to-reach',
  ],
  'lunge': [
    'dumbbell-lunge bulgarian-split-squat dumbbell-step-up',
    'barbell-lunge',
    'reverse-lunge split-squat',
    'side-lunge',
  ],
  'deadlift': [
    'deadlift',
    'sumo-deadlift romanian-deadlift',
    'dumbbell-deadlift kettlebell-deadlift',
    'band-romanian-deadlift back-extension',
    'bodyweight-good-morning single-leg-hinge',
  ],
  'hinge': [
    'romanian-deadlift dumbbell-romanian-deadlift single-leg-romanian-deadlift kettlebell-swing kettlebell-deadlift',
    'back-extension band-romanian-deadlift good-morning',
    'bodyweight-good-morning single-leg-hinge',
  ],
  'bridge': ['hip-thrust', 'dumbbell-glute-bridge', 'cable-kickback', 'single-leg-glute-bridge', 'glute-bridge'],
  'leg-curl': [
    'seated-leg-curl lying-leg-curl',
    'dumbbell-leg-curl',
    'sliding-leg-curl',
    'dumbbell-glute-bridge hip-thrust',
    'glute-bridge',
  ],
  'leg-extension': ['leg-extension', 'reverse-nordic', 'wall-sit'],
  'kickback': ['cable-kickback', 'donkey-kick'],
  'abduction': ['hip-abduction band-side-step', 'side-lying-leg-raise'],
  'calves': ['standing-calf-raise', 'dumbbell-calf-raise', 'calf-raise'],
} as const

const UPPER_BODY = {
  'press': [
    'bench-press dumbbell-bench-press machine-chest-press',
    'dumbbell-floor-press kettlebell-floor-press band-chest-press',
    'knee-push-up',
    'push-up',
    'incline-bench-press incline-dumbbell-press dip wall-push-up',
  ],
  'incline': [
    'incline-dumbbell-press incline-bench-press',
    'machine-chest-press dip',
    'dumbbell-squeeze-press band-chest-press knee-push-up',
    'push-up',
    'dumbbell-bench-press dumbbell-floor-press diamond-push-up',
  ],
  'fly': ['cable-fly pec-deck dumbbell-fly', 'floor-fly', 'knee-push-up', 'diamond-push-up'],
  'overhead': [
    'overhead-press dumbbell-shoulder-press machine-shoulder-press arnold-press kettlebell-press band-overhead-press',
    'pike-push-up kneeling-pike-push-up',
    'push-press',
  ],
  'lateral': ['lateral-raise cable-lateral-raise', 'prone-y-raise'],
  'rear-delt': ['face-pull reverse-pec-deck rear-delt-fly band-pull-apart', 'prone-t-raise'],
  'row': [
    'barbell-row seated-cable-row chest-supported-row machine-row one-arm-row dumbbell-row kettlebell-row band-row',
    'inverted-row chin-up',
    'dumbbell-pullover',
    'floor-row',
  ],
  'pulldown': [
    'lat-pulldown pull-up chin-up assisted-pull-up band-pulldown',
    'inverted-row dumbbell-row one-arm-row kettlebell-row',
    'dumbbell-pullover',
    'floor-pulldown',
  ],
  'pullover': ['straight-arm-pulldown', 'dumbbell-pullover', 'superman'],
  'shrug': ['dumbbell-shrug barbell-shrug'],
  'close-press': ['close-grip-bench-press', 'assisted-dip', 'diamond-push-up'],
  'biceps': ['dumbbell-curl cable-curl hammer-curl barbell-curl band-curl'],
  'triceps': [
    'triceps-pushdown overhead-triceps-extension skull-crusher',
    'triceps-kickback bench-dip',
    'diamond-push-up',
  ],
} as const

const TRUNK = {
  plank: ['plank side-plank dead-bug hollow-hold', 'bird-dog'],
  abs: ['cable-crunch hanging-knee-raise reverse-crunch lying-leg-raise crunch'],
  twist: ['pallof-press russian-twist bicycle-crunch'],
  carry: ['farmers-carry'],
} as const

/** For intervals and circuits: quick to start, and forgiving when tired. */
const AGAINST_THE_CLOCK = {
  'fast-squat': [
    'goblet-squat dumbbell-thruster kettlebell-goblet-squat band-squat',
    'leg-press',
    'bodyweight-squat squat-to-reach',
    'jump-squat',
  ],
  'fast-lunge': ['dumbbell-lunge', 'reverse-lunge side-lunge'],
  'fast-hinge': [
    'kettlebell-swing dumbbell-swing dumbbell-deadlift kettlebell-deadlift band-romanian-deadlift',
    'back-extension',
    'bodyweight-good-morning',
  ],
  'fast-bridge': ['dumbbell-glute-bridge', 'seated-leg-curl', 'single-leg-glute-bridge', 'glute-bridge'],
  'fast-push': [
    'dumbbell-floor-press band-chest-press',
    'machine-chest-press',
    'knee-push-up',
    'push-up',
    'wall-push-up',
  ],
  'fast-press': [
    'dumbbell-shoulder-press kettlebell-press band-overhead-press',
    'machine-shoulder-press',
    'kneeling-pike-push-up pike-push-up',
  ],
  'fast-pull': [
    'dumbbell-row renegade-row kettlebell-row band-row band-pulldown',
    'machine-row lat-pulldown one-arm-row',
    'floor-row floor-pulldown',
  ],
  'fast-core': ['mountain-climber bicycle-crunch shoulder-tap reverse-crunch'],
  'drill': [
    'jump-rope high-knees jumping-jack butt-kicks shadow-boxing step-jack standing-knee-to-elbow',
    'step-back-burpee mountain-climber',
  ],
  'jump': ['burpee jump-squat skater-hop jump-lunge', 'step-back-burpee squat-to-reach'],
} as const

const CARDIO = {
  engine: ['exercise-bike rowing-machine jump-rope', 'run', 'brisk-walk', 'incline-walk'],
  sprint: ['exercise-bike', 'sprint', 'rowing-machine'],
  burst: ['rowing-machine exercise-bike jump-rope', 'high-knees shadow-boxing step-jack'],
  steady: ['incline-walk exercise-bike rowing-machine', 'brisk-walk', 'run'],
  walk: ['brisk-walk'],
} as const

export const MOVEMENTS = { ...LOWER_BODY, ...UPPER_BODY, ...TRUNK, ...AGAINST_THE_CLOCK, ...CARDIO }

export type Movement = keyof typeof MOVEMENTS

/** Plans take these in different orders, for variety. Main lifts always start from the best. */
export const VARIED: readonly Movement[] = [
  'leg-curl',
  'fly',
  'rear-delt',
  'biceps',
  'triceps',
  'plank',
  'abs',
  'twist',
  'fast-core',
  'drill',
  'jump',
]

/** The last level at which an exercise is still worth a set of reps. */
export const OUTGROWN_AFTER: Partial<Record<string, Level>> = {
  'knee-push-up': 'beginner',
  'kneeling-pike-push-up': 'beginner',
  'bodyweight-good-morning': 'beginner',
  'bodyweight-squat': 'intermediate',
  'squat-to-reach': 'intermediate',
  'assisted-pull-up': 'intermediate',
  'dead-bug': 'intermediate',
  'crunch': 'intermediate',
}

/** These stand in for jumps, so only a low-impact plan has a use for them. */
export const GENTLE_DRILLS: readonly string[] = ['step-jack', 'standing-knee-to-elbow']

/** Form fades fast in these: they start with three sets at most, and goals with long sets do without them. */
export const FOR_FEW_REPS: readonly string[] = ['deadlift', 'sumo-deadlift', 'push-press']

/** Bodyweight moves in which a handful of reps is already hard work. */
export const DEMANDING: readonly string[] = [
  'pull-up',
  'chin-up',
  'dip',
  'pike-push-up',
  'diamond-push-up',
  'reverse-nordic',
  'sliding-leg-curl',
]

const ASSIST_NOTE = 'Short of the reps? Step up to the top and lower yourself slowly for the rest.'

export const EXERCISE_NOTES: Partial<Record<string, string>> = {
  'pull-up': ASSIST_NOTE,
  'chin-up': ASSIST_NOTE,
  'push-up': 'When your hips start to sag, finish on your knees.',
}
