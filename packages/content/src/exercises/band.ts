import { defineExercises } from './define'

export const BAND = defineExercises({ equipment: 'band' }, {
  'band-pull-apart': {
    name: 'Band pull-apart',
    aliases: ['Resistance band reverse fly'],
    pattern: 'rear_fly',
    muscles: ['shoulders', 'back'],
    cues: [
      'Hold the band at shoulder height with long arms.',
      'Pull it apart until it meets your chest.',
      'Ease it back without shrugging.',
    ],
  },
  'band-row': {
    name: 'Band row',
    aliases: ['Resistance band row'],
    pattern: 'horizontal_pull',
    muscles: ['back', 'biceps'],
    intervalSafe: true,
    cues: [
      'Sit tall with the band looped securely round your feet.',
      'Pull your hands to your lower ribs.',
      'Squeeze your shoulder blades before you release.',
    ],
  },
  'band-overhead-press': {
    name: 'Band overhead press',
    aliases: ['Resistance band shoulder press'],
    pattern: 'vertical_push',
    muscles: ['shoulders', 'triceps'],
    intervalSafe: true,
    cues: [
      'Stand on the band with your hands at your shoulders.',
      'Press straight up.',
      'Lower slowly against the pull.',
    ],
  },
  'band-chest-press': {
    name: 'Band chest press',
    aliases: ['Resistance band press'],
    pattern: 'horizontal_push',
    muscles: ['chest', 'triceps', 'shoulders'],
    intervalSafe: true,
    cues: [
      'Pass the band behind your upper back and hold both ends.',
      'Press your hands forward at chest height.',
      'Let them return slowly to your ribs.',
    ],
  },
  'band-pulldown': {
    name: 'Band pulldown',
    aliases: ['Resistance band lat pulldown'],
    pattern: 'vertical_pull',
    muscles: ['back', 'biceps'],
    intervalSafe: true,
    cues: [
      'Hold the band overhead, a little wider than your shoulders.',
      'Stretch it apart as you pull it to your collarbones.',
      'Draw your elbows down and back.',
    ],
  },
  'band-squat': {
    name: 'Band squat',
    aliases: ['Resistance band squat'],
    pattern: 'squat',
    muscles: ['quads', 'glutes'],
    intervalSafe: true,
    cues: [
      'Stand on the band and hold its ends at your shoulders.',
      'Sit down with your chest lifted.',
      'Stand all the way up against the pull.',
    ],
  },
  'band-romanian-deadlift': {
    name: 'Band Romanian deadlift',
    aliases: ['Band RDL', 'Band good morning'],
    pattern: 'hinge',
    muscles: ['hamstrings', 'glutes', 'back'],
    intervalSafe: true,
    cues: [
      'Stand on the band and grip it short.',
      'Push your hips back with long arms and a flat back.',
      'Drive your hips forward to stretch it.',
    ],
  },
  'band-curl': {
    name: 'Band curl',
    aliases: ['Resistance band biceps curl'],
    pattern: 'arm_curl',
    muscles: ['biceps'],
    cues: [
      'Stand on the middle of the band.',
      'Curl your hands to your shoulders.',
      'Keep some tension at the bottom.',
    ],
  },
  'band-side-step': {
    name: 'Band side step',
    aliases: ['Lateral band walk', 'Crab walk'],
    pattern: 'abduction',
    muscles: ['glutes'],
    intervalSafe: true,
    perSide: true,
    cues: [
      'Loop a band above your knees and sit into a quarter squat.',
      'Step sideways and follow with the other foot.',
      'Keep your knees pushing out.',
    ],
  },
})
