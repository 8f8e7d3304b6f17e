import type { Blueprint } from '../blueprint'

export const TONE_BEGINNER: Blueprint[] = [
  {
    id: 'a-little-of-everything',
    title: 'A Little of Everything',
    kit: 'dumbbells',
    weeks: 6,
    week: 'pairs - - - - - -',
    description: `Eight exercises in four pairs touch every part of you once a week. Changes will come slowly, but you
      will know the moves when you find a second day.`,
  },
  {
    id: 'sunday-reset',
    title: 'Sunday Reset',
    kit: 'bands',
    weeks: 4,
    week: '- - - - - - circuit',
    description: `One calm circuit with a resistance band before the week begins. It goes well with a yoga class or a
      regular swim that leaves your muscles wanting more.`,
  },
  {
    id: 'just-a-mat',
    title: 'Just a Mat',
    kit: 'none',
    weeks: 4,
    week: 'brief-squat - - brief-hinge - - -',
    progression: 'density',
    free: true,
    description: `Five floor exercises, twice a week, in about the time that dinner takes to cook. It is small on
      purpose: the aim of the first month is to become someone who trains.`,
  },
  {
    id: 'take-a-seat',
    title: 'Take a Seat',
    kit: 'machines',
    weeks: 8,
    week: 'full-hips - - full-squat - - -',
    description: `Almost everything happens on a machine with a picture on the side, so there is little to get wrong.
      Glutes and thighs get the largest share.`,
  },
  {
    id: 'light-weights-full-range',
    title: 'Light Weights, Full Range',
    kit: 'dumbbells',
    weeks: 6,
    week: 'circuit-glutes - - circuit-squat - - -',
    description: `Small dumbbells do a lot when you move them all the way, without swinging. The timer counts for you,
      so that you can think about the muscle instead.`,
  },
  {
    id: 'twenty-second-tone',
    title: 'Twenty-Second Tone',
    kit: 'bands',
    weeks: 4,
    week: 'tabata-total - - tabata-legs - - -',
    description: `Band exercises in twenty-second bursts, about twenty minutes from start to finish. It does more for
      your stamina than for your shape, and it is a lively way to begin.`,
  },
  {
    id: 'sleeveless',
    title: 'Sleeveless',
    kit: 'dumbbells',
    weeks: 8,
    week: 'full-arms - - full-press - - -',
    favour: ['dumbbell-floor-press'],
    description: `Curls, extensions and raises give arms and shoulders some outline. They follow the big lifts, which do
      more for your overall shape than any of them.`,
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
    id: 'stand-taller',
    title: 'Stand Taller',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'top-hinge - top-squat - full-back - -',
    description: `Rows, rear-shoulder work and planks strengthen the muscles that hold you upright. They will not change
      your skeleton, but sitting straight gets less tiring.`,
  },
  {
    id: 'first-glutes',
    title: 'First Glutes',
    kit: 'dumbbells',
    weeks: 8,
    week: 'pairs-glutes - pairs-squat - pairs-glutes - -',
    description: `Bridges, lunges and Romanian deadlifts, learnt with a dumbbell on the living-room floor. Each is
      paired with something for the upper body, so nothing is left behind.`,
  },
  {
    id: 'middle-ground',
    title: 'Middle Ground',
    kit: 'none',
    weeks: 6,
    week: 'full-core - full-glutes - full-hinge - -',
    description: `Crunches alone do not flatten a stomach, so the core work here sits inside three whole-body sessions.
      You will feel firmer round the middle before you see it.`,
  },
  {
    id: 'in-and-out',
    title: 'In and Out',
    kit: 'gym-no-barbell',
    weeks: 6,
    week: 'quick-squat - quick-hinge - quick-press - -',
    progression: 'density',
    description: `Three pairs of exercises, two rounds of each, and you are leaving within half an hour. Made for the
      gap between work and everything else.`,
  },
  {
    id: 'bursts-and-bridges',
    title: 'Bursts and Bridges',
    kit: 'dumbbells',
    weeks: 6,
    week: 'hiit-five - full-glutes - hiit-legs - -',
    description: `Short, low-impact intervals on Monday and Friday, and a slower session for glutes on Wednesday. For
      people who only feel that they have trained if they are a bit breathless.`,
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
  {
    id: 'legs-arms-legs-arms',
    title: 'Legs, Arms, Legs, Arms',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'lower-glutes upper-arms - lower-quads upper-press - -',
    description: `The week goes just as the title says, with chest and back work alongside the arms. Having one thing to
      think about each day makes a new gym less of a maze.`,
  },
  {
    id: 'elastic',
    title: 'Elastic',
    kit: 'bands',
    weeks: 8,
    week: 'full-glutes - full-arms - full-hinge mobility -',
    description: `Three sessions of straight sets with a band, then a Saturday stretch. Side steps wake up the outer
      hips, and curls and presses see to the arms.`,
  },
  {
    id: 'circuits-and-calm',
    title: 'Circuits and Calm',
    kit: 'none',
    weeks: 6,
    week: 'circuit-glutes mobility - circuit-core - stretch -',
    description: `Half of the week firms you up and the other half loosens you off. Choose it if you would like to feel
      better in your body as much as to change it.`,
  },
  {
    id: 'a-bell-and-a-mat',
    title: 'A Bell and a Mat',
    kit: 'kettlebell',
    weeks: 6,
    week: 'circuit-squat - circuit-lunge - circuit-core walk -',
    description: `One light kettlebell adds just enough weight to squats and deadlifts to make them count. Floor work
      for the waist and a weekend walk go round it.`,
  },
  {
    id: 'weekday-shape',
    title: 'Weekday Shape',
    kit: 'dumbbells-bench',
    weeks: 8,
    week: 'full-glutes walk full-arms stretch full-hinge - -',
    description: `Glutes on Monday, arms on Wednesday, hamstrings and back on Friday, each inside a whole-body session.
      The days between are for a walk.`,
  },
  {
    id: 'five-easy-pieces',
    title: 'Five Easy Pieces',
    kit: 'none',
    weeks: 6,
    week: 'brief-squat mobility tabata-core walk brief-hinge - -',
    progression: 'density',
    description: `Five different small things: two floor workouts, a core Tabata, a stretch and a walk. After six weeks
      you will know which kind of exercise you like.`,
  },
  {
    id: 'studio-timetable',
    title: 'Studio Timetable',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'circuit-glutes easy pairs-lunge - circuit-core mobility -',
    description: `It reads like a week of classes, without the booking or the front row. Two circuits, one superset
      session, easy cardio and a stretch.`,
  },
  {
    id: 'morning-ritual',
    title: 'Morning Ritual',
    kit: 'bands',
    weeks: 6,
    week: 'quick-squat mobility quick-hinge stretch quick-press walk -',
    progression: 'density',
    description: `Keep the band by the bed. Three mornings are for brief pairs of exercises and three for loosening up
      or getting some daylight.`,
  },
  {
    id: 'six-days-gently',
    title: 'Six Days, Gently',
    kit: 'machines',
    weeks: 10,
    week: 'upper-press lower-hips easy upper-pull lower-quads stretch -',
    description: `A full machine split for a beginner who likes going to the gym. The sets are few and two of the days
      are light, so that liking it lasts.`,
  },
  {
    id: 'little-and-daily',
    title: 'Little and Daily',
    kit: 'none',
    weeks: 6,
    week: 'circuit-short walk circuit-glutes mobility circuit-lunge walk stretch',
    description: `Bodyweight circuits on three days, and something restful on the other four. The streak is the
      motivation, and the circuits are the results.`,
  },
  {
    id: 'the-whole-seven',
    title: 'The Whole Seven',
    kit: 'dumbbells',
    weeks: 8,
    week: 'pairs-pull pairs-hips stretch pairs-press pairs-quads walk mobility',
    description: `Four short dumbbell sessions split the body in two, and three soft days fill the gaps. Each muscle
      still gets at least two days to recover.`,
  },
]
