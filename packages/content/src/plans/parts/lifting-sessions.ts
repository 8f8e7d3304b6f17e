import type { Movement } from './movements'

/** The heavy, the moderate and the slow movement for each muscle. */
export const HATFIELD_BLOCKS = {
  chest: ['press', 'incline', 'fly'],
  back: ['row', 'pulldown', 'pullover'],
  shoulders: ['overhead', 'overhead', 'lateral'],
  triceps: ['close-press', 'close-press', 'triceps'],
  quads: ['squat', 'leg-press', 'leg-extension'],
  hamstrings: ['deadlift', 'bridge', 'leg-curl'],
  glutes: ['bridge', 'hinge', 'abduction'],
} as const satisfies Record<string, readonly Movement[]>

export type Pair = readonly [Movement, Movement]

export interface LiftingSession {
  method: 'classic' | 'supersets' | 'hatfield'
  name: string
  /** These come first. */
  hatfield?: readonly (keyof typeof HATFIELD_BLOCKS)[]
  /** In order. A movement that the kit cannot serve is left out. */
  lifts: readonly (Movement | Pair)[]
  /** Short rests, two sets and no lighter sets first, to fit into half an hour. */
  brief?: true
}

function straight(name: string, ...lifts: Movement[]): LiftingSession {
  return { method: 'classic', name, lifts }
}

function paired(name: string, ...lifts: Pair[]): LiftingSession {
  return { method: 'supersets', name, lifts }
}

function tiered(name: string, hatfield: LiftingSession['hatfield'], ...lifts: Movement[]): LiftingSession {
  return { method: 'hatfield', name, hatfield, lifts }
}

function brief(session: LiftingSession): LiftingSession {
  return { ...session, brief: true }
}

const FULL_BODY = {
  'full': straight('Full body', 'squat', 'press', 'row', 'hinge', 'overhead', 'pulldown', 'plank'),
  'full-squat': straight('Squat and press', 'squat', 'press', 'row', 'leg-curl', 'rear-delt', 'plank'),
  'full-hinge': straight('Hinge and pull', 'hinge', 'pulldown', 'incline', 'lunge', 'overhead', 'abs'),
  'full-press': straight('Press and row', 'press', 'row', 'leg-press', 'bridge', 'lateral', 'biceps', 'twist'),
  'full-deadlift': straight('Deadlift and press', 'deadlift', 'overhead', 'pulldown', 'lunge', 'incline', 'abs'),
  'full-glutes': straight('Glutes first', 'bridge', 'squat', 'row', 'press', 'abduction', 'rear-delt', 'abs'),
  'full-hips': straight('Hips and thighs', 'leg-press', 'hinge', 'row', 'press', 'kickback', 'abduction', 'abs'),
  'full-arms': straight('Full body and arms', 'leg-press', 'incline', 'row', 'hinge', 'biceps', 'triceps', 'abs'),
  'full-core': straight('Full body and core', 'lunge', 'press', 'pulldown', 'hinge', 'abs', 'twist', 'plank'),
  'full-back': straight('Back first', 'row', 'hinge', 'leg-press', 'incline', 'pulldown', 'rear-delt', 'plank'),
  'full-carry': straight('Lift and carry', 'squat', 'pulldown', 'hinge', 'press', 'row', 'carry'),
  'brief-squat': brief(straight('Squat, press, row', 'squat', 'press', 'row', 'lateral', 'plank')),
  'brief-hinge': brief(straight('Hinge, pull, press', 'hinge', 'pulldown', 'incline', 'leg-press', 'abs')),
}

const SPLITS = {
  'upper-press': straight('Upper: press', 'press', 'row', 'overhead', 'pulldown', 'fly', 'biceps', 'triceps'),
  'upper-pull': straight('Upper: pull', 'pulldown', 'incline', 'row', 'fly', 'lateral', 'rear-delt', 'biceps'),
  'upper-arms': straight('Upper: arms', 'incline', 'row', 'lateral', 'biceps', 'triceps', 'biceps', 'triceps'),
  'lower-squat': straight('Lower: squat', 'squat', 'hinge', 'lunge', 'leg-curl', 'calves', 'plank'),
  'lower-hinge': straight('Lower: hinge', 'deadlift', 'leg-press', 'bridge', 'leg-extension', 'calves', 'abs'),
  'lower-glutes': straight('Lower: glutes', 'bridge', 'lunge', 'hinge', 'abduction', 'abs', 'twist'),
  'lower-hips': straight('Lower: hips', 'leg-press', 'hinge', 'leg-curl', 'kickback', 'abduction', 'abs'),
  'lower-quads': straight('Lower: quads', 'squat', 'leg-press', 'leg-extension', 'leg-curl', 'calves', 'abs'),
  'push': straight('Push', 'press', 'overhead', 'incline', 'fly', 'lateral', 'triceps'),
  'push-incline': straight('Push: upper chest', 'incline', 'press', 'lateral', 'triceps', 'triceps'),
  'pull': straight('Pull', 'pulldown', 'row', 'pullover', 'rear-delt', 'biceps'),
  'pull-rows': straight('Pull: rows', 'row', 'pulldown', 'row', 'biceps', 'biceps'),
  'legs': straight('Legs', 'squat', 'hinge', 'leg-press', 'leg-curl', 'calves', 'abs'),
  'chest-back': straight('Chest and back', 'press', 'row', 'incline', 'pulldown', 'fly', 'pullover'),
  'delts-arms': straight('Shoulders and arms', 'overhead', 'lateral', 'rear-delt', 'biceps', 'triceps', 'biceps'),
}

/** For plans that lean one way: more for the chosen muscles, and just enough for the others. */
const EMPHASES = {
  'glutes-thrust': straight('Glutes: thrust', 'bridge', 'lunge', 'hinge', 'abduction', 'abs'),
  'glutes-squat': straight('Glutes: squat', 'bridge', 'squat', 'kickback', 'abduction', 'plank'),
  'upper-short': straight('Upper body', 'press', 'row', 'overhead', 'pulldown'),
  'upper-basics': straight('Chest, back and shoulders', 'press', 'row', 'incline', 'pulldown', 'lateral'),
  'top-squat': straight('Upper body and squat', 'pulldown', 'press', 'squat', 'row', 'lateral', 'biceps', 'abs'),
  'top-arms': straight('Upper body and arms', 'row', 'press', 'leg-press', 'lateral', 'biceps', 'triceps', 'abs'),
  'top-hinge': straight('Upper body and hinge', 'row', 'incline', 'hinge', 'overhead', 'rear-delt', 'plank'),
}

const ARMS: Pair = ['biceps', 'triceps']

const SUPERSETS = {
  'pairs': paired('Full-body pairs', ['squat', 'row'], ['press', 'hinge'], ['pulldown', 'overhead'], ['calves', 'abs']),
  'pairs-squat': paired('Squat pairs', ['squat', 'row'], ['press', 'hinge'], ['rear-delt', 'plank']),
  'pairs-lunge': paired('Lunge pairs', ['pulldown', 'lunge'], ['incline', 'bridge'], ['lateral', 'abs']),
  'pairs-hinge': paired('Hinge pairs', ['hinge', 'press'], ['leg-press', 'row'], ['overhead', 'twist']),
  'pairs-glutes': paired('Glute pairs', ['bridge', 'row'], ['lunge', 'press'], ['abduction', 'abs']),
  'pairs-arms': paired('Arm pairs', ['leg-press', 'incline'], ['row', 'bridge'], ARMS, ['lateral', 'abs']),
  'pairs-core': paired('Core pairs', ['squat', 'row'], ['press', 'abs'], ['hinge', 'twist']),
  'pairs-press': paired('Upper pairs: press', ['press', 'row'], ['pulldown', 'overhead'], ['fly', 'biceps']),
  'pairs-pull': paired('Upper pairs: pull', ['row', 'incline'], ['pulldown', 'lateral'], ['fly', 'rear-delt'], ARMS),
  'pairs-quads': paired('Lower pairs: squat', ['squat', 'calves'], ['hinge', 'plank'], ['lunge', 'leg-curl']),
  'pairs-hips': paired('Lower pairs: hips', ['hinge', 'abs'], ['leg-press', 'calves'], ['bridge', 'lunge']),
  'quick-squat': brief(paired('Quick pairs: squat', ['squat', 'row'], ['press', 'hinge'], ['rear-delt', 'plank'])),
  'quick-hinge': brief(paired('Quick pairs: hinge', ['hinge', 'incline'], ['leg-press', 'row'], ['lateral', 'abs'])),
  'quick-press': brief(paired('Quick pairs: press', ['press', 'row'], ['squat', 'overhead'], ['bridge', 'abs'])),
}

const HATFIELD = {
  'tiers-upper': tiered('Chest, back and shoulders', ['chest', 'back', 'shoulders']),
  'tiers-legs': tiered('Quads and hamstrings', ['quads', 'hamstrings'], 'calves', 'plank'),
  'tiers-glutes': tiered('Glutes and quads', ['glutes', 'quads'], 'abs'),
  'tiers-chest-back': tiered('Chest and back', ['chest', 'back'], 'abs'),
  'tiers-arms': tiered('Shoulders and arms', ['shoulders', 'triceps'], 'rear-delt', 'biceps', 'biceps'),
  'tiers-push': tiered('Chest and shoulders', ['chest', 'shoulders'], 'triceps'),
  'tiers-pull': tiered('Back and biceps', ['back'], 'rear-delt', 'shrug', 'biceps', 'biceps'),
  'tiers-chest': tiered('Chest and triceps', ['chest', 'triceps']),
  'tiers-shoulders': tiered('Shoulders and core', ['shoulders'], 'rear-delt', 'abs', 'twist'),
  'tiers-quads': tiered('Quads and calves', ['quads'], 'calves', 'abs'),
  'tiers-hips': tiered('Hamstrings and glutes', ['hamstrings'], 'lunge', 'abduction', 'plank'),
  'tiers-front': tiered('Quads and chest', ['quads', 'chest'], 'abs'),
  'tiers-rear': tiered('Hamstrings and back', ['hamstrings', 'back'], 'biceps'),
  'tiers-once': tiered('Quads, chest and back', ['quads', 'chest', 'back'], 'hinge', 'plank'),
}

export const LIFTING_SESSIONS: Record<string, LiftingSession> = {
  ...FULL_BODY,
  ...SPLITS,
  ...EMPHASES,
  ...SUPERSETS,
  ...HATFIELD,
}
