import { defineExercises } from './define'

export const MACHINE = defineExercises({ equipment: 'machine' }, {
  'leg-press': {
    name: 'Leg press',
    aliases: ['45-degree leg press', 'Sled press'],
    pattern: 'squat',
    muscles: ['quads', 'glutes'],
    cues: [
      'Place your feet shoulder width apart on the platform.',
      'Lower until your knees make a right angle, hips on the seat.',
      'Press back without snapping your knees straight.',
    ],
  },
  'hack-squat': {
    name: 'Hack squat',
    aliases: ['Machine squat'],
    pattern: 'squat',
    muscles: ['quads', 'glutes'],
    minLevel: 'intermediate',
    cues: [
      'Keep your back flat on the pad.',
      'Slide down until your thighs are level with the platform.',
      'Push through your whole foot.',
    ],
  },
  'leg-extension': {
    name: 'Leg extension',
    aliases: ['Knee extension', 'Quad extension'],
    pattern: 'leg_extension',
    muscles: ['quads'],
    cues: [
      'Line your knees up with the pivot, pad above your ankles.',
      'Straighten your legs and pause.',
      'Lower without letting the stack touch.',
    ],
  },
  'lying-leg-curl': {
    name: 'Lying leg curl',
    aliases: ['Hamstring curl', 'Prone leg curl'],
    pattern: 'leg_curl',
    muscles: ['hamstrings'],
    cues: [
      'Lie with the pad just above your heels.',
      'Curl it towards your glutes.',
      'Keep your hips pressed into the bench.',
    ],
  },
  'seated-leg-curl': {
    name: 'Seated leg curl',
    aliases: ['Seated hamstring curl'],
    pattern: 'leg_curl',
    muscles: ['hamstrings'],
    cues: [
      'Lock the top pad over your thighs.',
      'Pull your heels down and under the seat.',
      'Let your legs straighten slowly.',
    ],
  },
  'hip-abduction': {
    name: 'Hip abduction',
    aliases: ['Abductor machine', 'Outer thigh'],
    pattern: 'abduction',
    muscles: ['glutes'],
    cues: [
      'Sit with the pads outside your knees.',
      'Push your knees apart and pause.',
      'Bring them together slowly.',
    ],
  },
  'standing-calf-raise': {
    name: 'Standing calf raise',
    aliases: ['Calf machine'],
    pattern: 'calf_raise',
    muscles: ['calves'],
    cues: [
      'Put the balls of your feet on the step, shoulders under the pads.',
      'Let your heels sink into a stretch.',
      'Rise fully with your knees straight.',
    ],
  },
  'back-extension': {
    name: 'Back extension',
    aliases: ['Hyperextension', 'Roman chair'],
    pattern: 'hinge',
    muscles: ['glutes', 'hamstrings', 'back'],
    loadKind: 'bodyweight',
    cues: [
      'Set the pad just below your hip crease.',
      'Fold forward with a long back.',
      'Rise until your body is straight, and no further.',
    ],
  },
  'machine-chest-press': {
    name: 'Machine chest press',
    aliases: ['Seated chest press'],
    pattern: 'horizontal_push',
    muscles: ['chest', 'triceps', 'shoulders'],
    cues: [
      'Set the seat so that the handles are at mid-chest.',
      'Press forward with your back on the pad.',
      'Return until you feel your chest stretch.',
    ],
  },
  'pec-deck': {
    name: 'Pec deck',
    aliases: ['Machine fly', 'Butterfly'],
    pattern: 'fly',
    muscles: ['chest'],
    cues: [
      'Take the handles just below shoulder height.',
      'Bring them together with softly bent arms.',
      'Open only until your hands are in line with your chest.',
    ],
  },
  'machine-shoulder-press': {
    name: 'Machine shoulder press',
    aliases: ['Seated shoulder press'],
    pattern: 'vertical_push',
    muscles: ['shoulders', 'triceps'],
    cues: [
      'Set the seat so that the handles start by your shoulders.',
      'Press up with your lower back on the pad.',
      'Lower to ear height or just below.',
    ],
  },
  'reverse-pec-deck': {
    name: 'Reverse pec deck',
    aliases: ['Rear delt machine', 'Reverse machine fly'],
    pattern: 'rear_fly',
    muscles: ['shoulders', 'back'],
    cues: [
      'Sit facing the pad, arms forward at shoulder height.',
      'Sweep the handles out and back.',
      'Keep your arms long and your shoulders down.',
    ],
  },
  'machine-row': {
    name: 'Machine row',
    aliases: ['Seated machine row'],
    pattern: 'horizontal_pull',
    muscles: ['back', 'biceps'],
    cues: [
      'Set the chest pad so that you just reach the handles.',
      'Pull your elbows behind you.',
      'Stay on the pad as your arms straighten.',
    ],
  },
  'assisted-pull-up': {
    name: 'Assisted pull-up',
    aliases: ['Assisted chin-up', 'Machine pull-up'],
    pattern: 'vertical_pull',
    muscles: ['back', 'biceps'],
    loadKind: 'assisted',
    cues: [
      'Kneel on the pad: more weight gives more help.',
      'Pull until your chin passes the handles.',
      'Lower to straight arms.',
    ],
  },
  'assisted-dip': {
    name: 'Assisted dip',
    aliases: ['Machine dip'],
    pattern: 'horizontal_push',
    muscles: ['triceps', 'chest', 'shoulders'],
    loadKind: 'assisted',
    cues: [
      'Kneel on the pad with straight arms: more weight gives more help.',
      'Lower until your upper arms are level.',
      'Press up with your shoulders away from your ears.',
    ],
  },
})
