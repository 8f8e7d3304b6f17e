import { defineExercises } from './define'

export const CABLE = defineExercises({ equipment: 'cable' }, {
  'lat-pulldown': {
    name: 'Lat pulldown',
    aliases: ['Pulldown', 'Lat pull-down'],
    pattern: 'vertical_pull',
    muscles: ['back', 'biceps'],
    cues: [
      'Grip the bar a little wider than your shoulders.',
      'Lean back slightly and pull it to your upper chest.',
      'Let your arms straighten fully at the top.',
    ],
  },
  'seated-cable-row': {
    name: 'Seated cable row',
    aliases: ['Low row', 'Cable row'],
    pattern: 'horizontal_pull',
    muscles: ['back', 'biceps'],
    cues: [
      'Sit tall with your knees slightly bent.',
      'Pull the handle to your belly, elbows close.',
      'Reach forward again without rounding your lower back.',
    ],
  },
  'straight-arm-pulldown': {
    name: 'Straight-arm pulldown',
    aliases: ['Cable pullover', 'Lat pushdown'],
    pattern: 'vertical_pull',
    muscles: ['back'],
    compound: false,
    cues: [
      'Face a high pulley and tip forward a little.',
      'Sweep the bar down to your thighs with long arms.',
      'Let it rise to head height.',
    ],
  },
  'face-pull': {
    name: 'Face pull',
    aliases: ['Rope face pull'],
    pattern: 'rear_fly',
    muscles: ['shoulders', 'back'],
    cues: [
      'Set a rope at head height.',
      'Pull it towards your face with high elbows.',
      'Finish with your hands beside your ears.',
    ],
  },
  'cable-fly': {
    name: 'Cable fly',
    aliases: ['Cable crossover', 'Cable flye'],
    pattern: 'fly',
    muscles: ['chest'],
    cues: [
      'Step forward between two pulleys, one foot ahead.',
      'Bring your hands together in front of your chest.',
      'Open slowly with a fixed bend in your elbows.',
    ],
  },
  'cable-lateral-raise': {
    name: 'Cable lateral raise',
    aliases: ['Cable side raise'],
    pattern: 'raise',
    muscles: ['shoulders'],
    perSide: true,
    cues: [
      'Stand side on to a low pulley, handle in the far hand.',
      'Lift your arm out to shoulder height.',
      'Resist the cable on the way down.',
    ],
  },
  'cable-curl': {
    name: 'Cable curl',
    aliases: ['Cable biceps curl'],
    pattern: 'arm_curl',
    muscles: ['biceps'],
    cues: [
      'Face a low pulley, palms up.',
      'Curl the bar with your elbows at your sides.',
      'Keep the cable taut at the bottom.',
    ],
  },
  'triceps-pushdown': {
    name: 'Triceps pushdown',
    aliases: ['Tricep pressdown', 'Rope pushdown'],
    pattern: 'arm_extension',
    muscles: ['triceps'],
    cues: [
      'Face a high pulley and pin your elbows to your ribs.',
      'Push down until your arms are straight.',
      'Let your hands rise only to chest height.',
    ],
  },
  'cable-kickback': {
    name: 'Cable glute kickback',
    aliases: ['Cable hip extension'],
    pattern: 'bridge',
    muscles: ['glutes', 'hamstrings'],
    compound: false,
    perSide: true,
    cues: [
      'Strap a low cable to one ankle and hold the frame.',
      'Sweep that leg back from the hip.',
      'Stop before your lower back arches.',
    ],
  },
  'cable-crunch': {
    name: 'Cable crunch',
    aliases: ['Kneeling rope crunch'],
    pattern: 'crunch',
    muscles: ['core'],
    cues: [
      'Kneel and hold the rope beside your head.',
      'Curl your ribs towards your hips.',
      'Keep your hips still and your arms passive.',
    ],
  },
  'pallof-press': {
    name: 'Pallof press',
    aliases: ['Anti-rotation press'],
    pattern: 'brace',
    muscles: ['core'],
    perSide: true,
    cues: [
      'Stand side on to a pulley at chest height.',
      'Press the handle straight out from your chest.',
      'Do not let the cable turn you.',
    ],
  },
})
