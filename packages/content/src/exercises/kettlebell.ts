import { defineExercises } from './define'

export const KETTLEBELL = defineExercises({ equipment: 'kettlebell' }, {
  'kettlebell-swing': {
    name: 'Kettlebell swing',
    aliases: ['KB swing', 'Russian swing'],
    pattern: 'hinge',
    muscles: ['glutes', 'hamstrings', 'core'],
    intervalSafe: true,
    minLevel: 'intermediate',
    cues: [
      'Hike the bell back high between your thighs.',
      'Stand up sharply so that it floats to chest height.',
      'Let your hips do the work, not your arms.',
    ],
  },
  'kettlebell-deadlift': {
    name: 'Kettlebell deadlift',
    aliases: ['KB deadlift'],
    pattern: 'hinge',
    muscles: ['glutes', 'hamstrings', 'back'],
    intervalSafe: true,
    cues: [
      'Stand over the bell with it between your ankles.',
      'Push your hips back to reach the handle.',
      'Stand up with long arms and a flat back.',
    ],
  },
  'kettlebell-goblet-squat': {
    name: 'Kettlebell goblet squat',
    aliases: ['KB squat'],
    pattern: 'squat',
    muscles: ['quads', 'glutes', 'core'],
    intervalSafe: true,
    cues: [
      'Hold the bell by its horns at your chest.',
      'Squat with your elbows pointing down.',
      'Spread your knees and keep your heels planted.',
    ],
  },
  'kettlebell-press': {
    name: 'Kettlebell press',
    aliases: ['KB overhead press'],
    pattern: 'vertical_push',
    muscles: ['shoulders', 'triceps', 'core'],
    perSide: true,
    cues: [
      'Rest the bell on your forearm, fist under your chin.',
      'Press until your arm is beside your ear.',
      'Keep your wrist straight and do not lean away.',
    ],
  },
})
