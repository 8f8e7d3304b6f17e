import type { Blueprint } from '../blueprint'

export const TONE_BEGINNER: Blueprint[] = [
  {
    id: 'mat-and-twenty-minutes',
    title: 'Mat and Twenty Minutes',
    kit: 'none',
    weeks: 4,
    week: 'brief-squat - - brief-hinge - - -',
    free: true,
    description: `Five floor exercises, twice a week, in about the time that dinner takes to cook. It is small on
      purpose: the aim of the first month is to become someone who trains.`,
  },
  {
    id: 'firm-foundations',
    title: 'Firm Foundations',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'full-squat - full-hinge - full-glutes - -',
    free: true,
    description: `Looking toned comes from having some muscle, and this is the plain way to get it. Moderate weights,
      ten reps or more, and extra attention for glutes and core on the last day.`,
  },
  {
    id: 'band-together',
    title: 'Band Together',
    kit: 'bands',
    weeks: 6,
    week: 'circuit-squat - circuit-lunge - circuit-core - -',
    free: true,
    description: `One resistance band takes you round three different circuits. It is quiet, kind to joints and fits in
      a drawer, and you make it harder by taking a shorter grip.`,
  },
  {
    id: 'two-by-two',
    title: 'Two by Two',
    kit: 'dumbbells',
    weeks: 8,
    week: 'pairs-press pairs-quads - pairs-pull pairs-hips - -',
    free: true,
    description: `Exercises come in twos, and so do the days: two for the upper body, two for the legs. Light dumbbells
      and little standing about make it an easy habit to keep at home.`,
  },
]
