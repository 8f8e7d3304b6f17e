import type { Blueprint } from '../blueprint'

export const TONE_INTERMEDIATE: Blueprint[] = [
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
    id: 'glutes-lead-the-way',
    title: 'Glutes Lead the Way',
    kit: 'gym',
    weeks: 8,
    week: 'lower-glutes upper-press - lower-quads upper-pull - -',
    free: true,
    description: `The week opens with hip thrusts while you are freshest. A second leg day looks after the thighs, and
      two upper days shape the back and shoulders that balance them.`,
  },
]
