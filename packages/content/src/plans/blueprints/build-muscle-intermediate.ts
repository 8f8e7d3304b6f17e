import type { Blueprint } from '../blueprint'

export const BUILD_MUSCLE_INTERMEDIATE: Blueprint[] = [
  {
    id: 'the-weekly-anchor',
    title: 'The Weekly Anchor',
    kit: 'gym',
    weeks: 6,
    week: 'full - - - - - -',
    description: `One thorough barbell session will hold most of your muscle through a hectic stretch. Treat every set
      as if it were the only one, because it nearly is.`,
  },
  {
    id: 'sunday-stack',
    title: 'Sunday Stack',
    kit: 'gym-no-barbell',
    weeks: 6,
    week: '- - - - - - pairs',
    description: `Everything in one go, in pairs, while the gym is quiet. Think of it as upkeep: a way to stay in the
      game until you have more days to give.`,
  },
  {
    id: 'twice-is-enough',
    title: 'Twice Is Enough',
    kit: 'gym',
    weeks: 8,
    week: 'full - - full-deadlift - - -',
    progression: 'heavier',
    free: true,
    description: `When life leaves two evenings, spend them on the lifts that give most back. Squat on one, deadlift on
      the other, and press and pull on both. Progress is slower than on four days, but it is progress.`,
  },
  {
    id: 'hatfield-in-two',
    title: 'Hatfield in Two',
    kit: 'gym',
    weeks: 8,
    week: 'tiers-upper - - tiers-legs - - -',
    description: `One day above the waist and one below, with every big muscle taken through heavy, moderate and slow
      sets. Expect to be sore; you have most of a week to get over it.`,
  },
  {
    id: 'garage-pairs',
    title: 'Garage Pairs',
    kit: 'dumbbells-bench',
    weeks: 8,
    week: 'quick-hinge - - quick-squat - - -',
    description: `Half an hour, twice a week, is enough to keep growing slowly if every set is a hard one. All you need
      is a bench and dumbbells that go heavy enough.`,
  },
  {
    id: 'bars-in-the-park',
    title: 'Bars in the Park',
    kit: 'bars',
    weeks: 6,
    week: 'full-hinge - - full-press - - -',
    description: `Pull-ups, chin-ups and dips build a serious upper body for nothing. Legs make do with single-leg work,
      so they will gain more control than size.`,
  },
  {
    id: 'heavy-moderate-slow',
    title: 'Heavy, Moderate, Slow',
    kit: 'gym',
    weeks: 8,
    week: 'tiers-chest-back - tiers-legs - tiers-arms - -',
    free: true,
    description: `An introduction to Hatfield training. Each big muscle gets one day a week and three exercises on it: a
      heavy lift, a moderate one and a slow finisher that burns for two minutes.`,
  },
  {
    id: 'dumbbell-density',
    title: 'Dumbbell Density',
    kit: 'dumbbells-bench',
    weeks: 8,
    week: 'pairs-squat - pairs-arms - pairs-hinge - -',
    free: true,
    description: `Every exercise has a partner for a different muscle, so one rests while the other works. That fits a
      full week of muscle-building sets into three sessions with dumbbells and a bench.`,
  },
  {
    id: 'three-full-days',
    title: 'Three Full Days',
    kit: 'gym',
    weeks: 10,
    week: 'full-squat - full-deadlift - full-press - -',
    progression: 'heavier',
    description: `Every muscle gets a few hard sets three times a week and is never left too sore to work. The squat,
      the deadlift and a dumbbell press each have a day at the front.`,
  },
  {
    id: 'tiers-on-the-stack',
    title: 'Tiers on the Stack',
    kit: 'gym',
    weeks: 8,
    week: 'tiers-push - tiers-legs - tiers-pull - -',
    favour: ['machine-chest-press', 'machine-shoulder-press', 'machine-row', 'hack-squat', 'pec-deck'],
    description: `Hatfield’s three tiers, led by machines, where changing from a heavy weight to a light one takes a
      second. Push, legs and pull each get a day.`,
  },
  {
    id: 'floor-press-society',
    title: 'Floor Press Society',
    kit: 'dumbbells',
    weeks: 8,
    week: 'full-press - full-hinge - full-arms - -',
    description: `No bench, no problem: you press from the floor, which many shoulders prefer. Three straight-set
      sessions show how far a pair of adjustable dumbbells can go.`,
  },
  {
    id: 'hard-without-weights',
    title: 'Hard Without Weights',
    kit: 'none',
    weeks: 6,
    week: 'pairs-squat - pairs-lunge - pairs-hinge - -',
    description: `Push-ups, pike presses and one-legged work, paired and taken close to failure. It keeps you growing
      for a while away from a gym, though floor pulls are no match for a bar.`,
  },
  {
    id: 'rush-hour-mass',
    title: 'Rush-Hour Mass',
    kit: 'gym',
    weeks: 8,
    week: 'pairs-lunge - pairs-squat - pairs-arms - -',
    description: `Built for a crowded gym at six o’clock. Each superset needs one station at most, so nobody takes your
      place while you do the other half.`,
  },
  {
    id: 'upper-lower-repeat',
    title: 'Upper, Lower, Repeat',
    kit: 'gym',
    weeks: 10,
    week: 'upper-press lower-squat - upper-pull lower-hinge - -',
    progression: 'heavier',
    free: true,
    description: `The split that most lifters settle on, for good reason: everything is trained twice and nothing is
      rushed. You build up sets, take a lighter week, then trade reps for weight.`,
  },
  {
    id: 'every-fibre-twice',
    title: 'Every Fibre Twice',
    kit: 'gym',
    weeks: 10,
    week: 'tiers-upper tiers-legs - tiers-upper tiers-glutes - -',
    description: `Hatfield at double the usual frequency. The second round of the week changes most of the exercises, so
      each muscle meets new angles in all three rep ranges.`,
  },
  {
    id: 'antagonists',
    title: 'Antagonists',
    kit: 'gym',
    weeks: 8,
    week: 'pairs-press pairs-quads - pairs-pull pairs-hips - -',
    description: `On upper days presses alternate with rows and pulldowns; on lower days the big lifts share their rests
      with calves and core. You get the volume of a long split in much less time.`,
  },
  {
    id: 'arm-season',
    title: 'Arm Season',
    kit: 'gym',
    weeks: 8,
    week: 'upper-arms lower-quads - upper-press lower-hinge - -',
    favour: ['barbell-curl', 'hammer-curl', 'skull-crusher', 'triceps-pushdown'],
    description: `For two months, biceps and triceps stop being an afterthought. Barbell curls and skull crushers turn
      up on both upper days, while everything else keeps growing quietly.`,
  },
  {
    id: 'home-split',
    title: 'Home Split',
    kit: 'dumbbells-bench',
    weeks: 10,
    week: 'upper-pull lower-squat - upper-press lower-glutes - -',
    favour: ['bulgarian-split-squat'],
    description: `A proper four-day split without leaving the house. When your dumbbells get too light for squats, the
      Bulgarian split squat makes them heavy again.`,
  },
  {
    id: 'smooth-operator',
    title: 'Smooth Operator',
    kit: 'machines',
    weeks: 8,
    week: 'upper-press lower-quads - upper-pull lower-hips - -',
    description: `Machines and cables keep tension on the muscle and ask little of your lower back. A good block for
      when the barbell has started to feel like a chore.`,
  },
  {
    id: 'five-day-hybrid',
    title: 'Five-Day Hybrid',
    kit: 'gym',
    weeks: 12,
    week: 'upper-press lower-squat - push-incline pull lower-hinge -',
    progression: 'heavier',
    description: `Upper and lower at the start of the week, then push, pull and legs to finish it. Everything is trained
      twice, with more room for detail than four days allow.`,
  },
  {
    id: 'a-muscle-a-day',
    title: 'A Muscle a Day',
    kit: 'gym',
    weeks: 8,
    week: 'tiers-chest tiers-quads tiers-pull - tiers-hips tiers-shoulders -',
    description: `The old bodybuilding week, with Hatfield’s structure in place of endless sets. You arrive with one
      job, do it heavy, moderate and slow, and go home.`,
  },
  {
    id: 'pump-and-stroll',
    title: 'Pump and Stroll',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'pairs-pull pairs-hips easy pairs-press pairs-quads - -',
    description: `Four superset days chase a pump on dumbbells, cables and machines. The easy cardio in the middle is
      there so that your lungs stop being the reason a set ends.`,
  },
  {
    id: 'old-school-dumbbells',
    title: 'Old-School Dumbbells',
    kit: 'dumbbells-bench',
    weeks: 8,
    week: 'chest-back legs delts-arms - upper-pull lower-glutes -',
    description: `Chest with back, legs alone, shoulders with arms, as the magazines used to have it. A second pass at
      the end of the week brings it up to date.`,
  },
  {
    id: 'five-on-one-easy',
    title: 'Five On, One Easy',
    kit: 'gym',
    weeks: 10,
    week: 'push pull legs easy upper-pull lower-glutes -',
    description: `Push, pull and legs, a day of easy cardio, then the whole body again in two. It gives you the rhythm
      of a six-day split with recovery that an intermediate can count on.`,
  },
  {
    id: 'slow-burn-week',
    title: 'Slow Burn Week',
    kit: 'gym',
    weeks: 8,
    week: 'tiers-chest-back tiers-glutes stretch tiers-arms tiers-hips walk -',
    description: `Four Hatfield sessions, with extra for glutes and hamstrings, and two soft days placed where the
      soreness peaks. The slow sets are the point, so keep to the tempo.`,
  },
  {
    id: 'full-calendar',
    title: 'Full Calendar',
    kit: 'gym',
    weeks: 8,
    week: 'push-incline pull-rows lower-quads mobility upper-press lower-hinge walk',
    description: `Five lifting days and two that help you recover from them. Upper chest and rows start the week, for
      lifters whose flat bench press has outrun the rest.`,
  },
  {
    id: 'home-every-day',
    title: 'Home Every Day',
    kit: 'dumbbells',
    weeks: 8,
    week: 'pairs-press pairs-hips walk pairs-pull pairs-quads mobility walk',
    description: `When the gym is ten steps away, little and often wins. Dumbbell supersets fill four days, and fresh
      air or stretching the other three.`,
  },
]
