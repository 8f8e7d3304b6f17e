import { defineExercises } from './define'

export const MOBILITY = defineExercises({}, {
  'arm-circles': {
    name: 'Arm circles',
    aliases: ['Shoulder circles'],
    pattern: 'mobility',
    muscles: ['shoulders'],
    cues: [
      'Hold your arms out at shoulder height.',
      'Draw circles that grow gradually.',
      'Change direction halfway.',
    ],
  },
  'leg-swings': {
    name: 'Leg swings',
    aliases: ['Front leg swing'],
    pattern: 'mobility',
    muscles: ['hamstrings', 'glutes'],
    perSide: true,
    cues: [
      'Steady yourself with one hand on a wall.',
      'Swing one leg forward and back.',
      'Let it go a little higher each time, body upright.',
    ],
  },
  'hip-circles': {
    name: 'Hip circles',
    aliases: ['Hip rotations'],
    pattern: 'mobility',
    muscles: ['glutes', 'core'],
    cues: [
      'Stand with your hands on your hips.',
      'Draw a wide, slow circle with your pelvis.',
      'Keep your head still and go both ways.',
    ],
  },
  'torso-twist': {
    name: 'Torso twist',
    aliases: ['Standing trunk rotation'],
    pattern: 'mobility',
    muscles: ['core', 'back'],
    cues: [
      'Stand with soft knees and your arms raised.',
      'Turn your chest from side to side.',
      'Move smoothly, without forcing the end.',
    ],
  },
  'inchworm': {
    name: 'Inchworm',
    aliases: ['Walkout'],
    pattern: 'mobility',
    muscles: ['full_body', 'hamstrings', 'core'],
    cues: [
      'Fold forward and put your hands down, knees bent as needed.',
      'Walk your hands out to a plank.',
      'Walk them back and stand up.',
    ],
  },
  'cat-cow': {
    name: 'Cat-cow',
    aliases: ['Cat-camel'],
    pattern: 'mobility',
    muscles: ['back', 'core'],
    cues: [
      'Start on all fours.',
      'Breathe out and round your back to the ceiling.',
      'Breathe in and let it dip as you look ahead.',
    ],
  },
  'childs-pose': {
    name: 'Child’s pose',
    aliases: ['Kneeling back stretch'],
    pattern: 'mobility',
    muscles: ['back', 'shoulders'],
    cues: [
      'Kneel and sit back towards your heels.',
      'Reach your hands far forward.',
      'Let your chest sink with each breath.',
    ],
  },
  'downward-dog': {
    name: 'Downward dog',
    aliases: ['Down dog'],
    pattern: 'mobility',
    muscles: ['hamstrings', 'calves', 'shoulders'],
    cues: [
      'From all fours, lift your hips up and back.',
      'Make your back long, bending your knees if needed.',
      'Ease your heels towards the floor.',
    ],
  },
  'cobra-stretch': {
    name: 'Cobra stretch',
    aliases: ['Ab stretch'],
    pattern: 'mobility',
    muscles: ['core'],
    cues: [
      'Lie face down with your hands under your shoulders.',
      'Press your chest up, hips on the floor.',
      'Stop short of any pinch in your lower back.',
    ],
  },
  'hip-flexor-stretch': {
    name: 'Hip flexor stretch',
    aliases: ['Kneeling lunge stretch'],
    pattern: 'mobility',
    muscles: ['quads'],
    perSide: true,
    cues: [
      'Kneel on one knee with the other foot ahead.',
      'Tuck your tailbone under.',
      'Ease forward until the front of your hip stretches.',
    ],
  },
  'hamstring-stretch': {
    name: 'Hamstring stretch',
    aliases: ['Standing hamstring stretch'],
    pattern: 'mobility',
    muscles: ['hamstrings', 'calves'],
    perSide: true,
    cues: [
      'Put one heel forward with the toes up.',
      'Bend the other knee and sit your hips back.',
      'Lean in with a flat back and do not bounce.',
    ],
  },
  'quad-stretch': {
    name: 'Quad stretch',
    aliases: ['Standing thigh stretch'],
    pattern: 'mobility',
    muscles: ['quads'],
    perSide: true,
    cues: [
      'Stand on one leg and hold the other ankle behind you.',
      'Keep your knees together.',
      'Press your hip gently forward.',
    ],
  },
  'calf-stretch': {
    name: 'Calf stretch',
    aliases: ['Wall calf stretch'],
    pattern: 'mobility',
    muscles: ['calves'],
    perSide: true,
    cues: [
      'Lean on a wall with one leg well behind.',
      'Keep that knee straight and its heel down.',
      'Bend the front knee until you feel the stretch.',
    ],
  },
  'chest-stretch': {
    name: 'Chest stretch',
    aliases: ['Chest opener'],
    pattern: 'mobility',
    muscles: ['chest', 'shoulders'],
    cues: [
      'Link your hands behind your back.',
      'Draw your shoulders back and lift your hands.',
      'Keep your chest up and breathe slowly.',
    ],
  },
})
