import { defineExercises } from './define'

export const CARDIO = defineExercises({ intervalSafe: true }, {
  'brisk-walk': {
    name: 'Brisk walk',
    aliases: ['Walking', 'Power walk'],
    pattern: 'cardio',
    muscles: ['full_body'],
    cues: [
      'Walk fast enough to breathe harder but still talk.',
      'Roll from heel to toe.',
      'Look ahead and swing your arms.',
    ],
  },
  'march-on-the-spot': {
    name: 'March on the spot',
    aliases: ['Marching in place'],
    pattern: 'cardio',
    muscles: ['full_body'],
    cues: [
      'Lift each knee towards hip height.',
      'Swing the opposite arm.',
      'Set your feet down softly.',
    ],
  },
  'run': {
    name: 'Run',
    aliases: ['Running', 'Jog', 'Jogging'],
    pattern: 'cardio',
    muscles: ['full_body'],
    highImpact: true,
    cues: [
      'Run tall with a slight forward lean.',
      'Land with your foot under your body.',
      'Keep your shoulders and hands loose.',
    ],
  },
  'sprint': {
    name: 'Sprint',
    aliases: ['Sprinting', 'Fast run'],
    pattern: 'cardio',
    muscles: ['full_body', 'hamstrings', 'glutes'],
    highImpact: true,
    minLevel: 'advanced',
    cues: [
      'Build up with a few faster strides first.',
      'Drive your knees and pump your arms.',
      'Slow down gradually after each effort.',
    ],
  },
  'incline-walk': {
    name: 'Treadmill incline walk',
    aliases: ['Treadmill', 'Hill walk'],
    pattern: 'cardio',
    muscles: ['full_body', 'glutes', 'calves'],
    equipment: 'cardio_machine',
    cues: [
      'Raise the slope before you raise the speed.',
      'Walk without holding the rails.',
      'Lean slightly from your ankles.',
    ],
  },
  'exercise-bike': {
    name: 'Exercise bike',
    aliases: ['Stationary bike', 'Cycling', 'Spin bike'],
    pattern: 'cardio',
    muscles: ['full_body', 'quads'],
    equipment: 'cardio_machine',
    cues: [
      'Set the saddle so that your knee stays a little bent at the bottom.',
      'Pedal in smooth circles.',
      'Add resistance if your hips bounce.',
    ],
  },
  'rowing-machine': {
    name: 'Rowing machine',
    aliases: ['Rower', 'Erg', 'Indoor rowing'],
    pattern: 'cardio',
    muscles: ['full_body', 'back', 'quads'],
    equipment: 'cardio_machine',
    cues: [
      'Push with your legs, lean back, then pull to your ribs.',
      'Return in reverse: arms, body, legs.',
      'Take longer to slide forward than to drive back.',
    ],
  },
  'jump-rope': {
    name: 'Jump rope',
    aliases: ['Skipping', 'Skipping rope'],
    pattern: 'cardio',
    muscles: ['full_body', 'calves'],
    equipment: 'jump_rope',
    highImpact: true,
    cues: [
      'Turn the rope with your wrists, elbows close.',
      'Jump just high enough to clear it.',
      'Land on the balls of your feet.',
    ],
  },
})
