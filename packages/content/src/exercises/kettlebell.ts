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
  'kettlebell-row': {
    name: 'Kettlebell row',
    aliases: ['KB row'],
    pattern: 'horizontal_pull',
    muscles: ['back', 'biceps'],
    intervalSafe: true,
    perSide: true,
    cues: [
      'Take a long stance with the bell hanging inside your front foot.',
      'Row it to your lower ribs.',
      'Keep your back flat and your hips still.',
    ],
  },
  'kettlebell-floor-press': {
    name: 'Kettlebell floor press',
    aliases: ['KB floor press'],
    pattern: 'horizontal_push',
    muscles: ['chest', 'triceps', 'shoulders'],
    perSide: true,
    cues: [
      'Lie down with the bell resting on the back of your forearm.',
      'Press it straight above your shoulder.',
      'Lower until your upper arm meets the floor.',
    ],
  },
})
