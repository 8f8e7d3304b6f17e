import type { Blueprint } from '../blueprint'

export const BUILD_MUSCLE_ADVANCED: Blueprint[] = [
  {
    id: 'one-brutal-day',
    title: 'One Brutal Day',
    kit: 'gym',
    weeks: 6,
    week: 'tiers-once - - - - - -',
    description: `If there is only one session, make it this: quads, chest and back, each through all three Hatfield
      tiers. It keeps a trained body trained, and you will want the six days off.`,
  },
  {
    id: 'maintenance-dose',
    title: 'Maintenance Dose',
    kit: 'gym',
    weeks: 4,
    week: 'full - - - - - -',
    favour: ['front-squat', 'pull-up'],
    description: `A month of one heavy session a week, for travel or a deadline. Front squats, bench press and pull-ups
      remind your body what the muscle is for.`,
  },
  {
    id: 'hold-your-ground',
    title: 'Hold Your Ground',
    kit: 'barbell',
    weeks: 6,
    week: 'full-squat - - full-deadlift - - -',
    free: true,
    description: `A barbell, a rack and a pull-up bar, twice a week. It is meant for exam terms, new babies and busy
      quarters, when the job is to keep the muscle that took you years to build.`,
  },
  {
    id: 'top-and-bottom',
    title: 'Top and Bottom',
    kit: 'gym',
    weeks: 8,
    week: 'tiers-glutes - - tiers-upper - - -',
    favour: ['front-squat', 'incline-bench-press'],
    description: `Two concentrated Hatfield days. Hip thrusts and front squats take the heavy tier for the legs, and the
      incline bench press takes it for the chest.`,
  },
  {
    id: 'no-wasted-minute',
    title: 'No Wasted Minute',
    kit: 'gym',
    weeks: 6,
    week: 'pairs - - pairs-lunge - - -',
    description: `An experienced lifter can work harder than a short week seems to allow. Supersets almost double what
      fits into two visits, if your conditioning holds.`,
  },
  {
    id: 'the-long-sessions',
    title: 'The Long Sessions',
    kit: 'gym',
    weeks: 8,
    week: 'full - full-back - full-deadlift - -',
    free: true,
    description: `Three big whole-body workouts for the experienced lifter who would rather stay longer than come more
      often. Bring water and patience: the rests are as serious as the lifts.`,
  },
  {
    id: 'your-own-weight',
    title: 'Your Own Weight',
    kit: 'bars',
    weeks: 8,
    week: 'full-squat - full-hinge - full-back - -',
    description: `A block of pull-ups, chin-ups and dips for a lifter who wants to master their own weight. Hang
      something from a belt when the reps come easily; legs are only maintained.`,
  },
  {
    id: 'hatfield-proper',
    title: 'Hatfield Proper',
    kit: 'gym',
    weeks: 12,
    week: 'tiers-push - tiers-legs - tiers-pull - -',
    description: `Twelve weeks of the method in its familiar three-day form. Few sets, none of them easy, and a small
      rise in weight with each phase.`,
  },
  {
    id: 'front-rack',
    title: 'Front Rack',
    kit: 'barbell',
    weeks: 10,
    week: 'full-squat - full-deadlift - full-press - -',
    favour: ['front-squat', 'sumo-deadlift', 'incline-bench-press'],
    progression: 'heavier',
    description: `Swap your usual barbell lifts for their cousins: front squat, sumo deadlift, incline press. New lifts
      give you room to progress when the familiar ones have stalled.`,
  },
  {
    id: 'density-block',
    title: 'Density Block',
    kit: 'gym',
    weeks: 8,
    week: 'pairs - pairs-arms - pairs-hinge - -',
    description: `High volume on three days without living in the gym. Pairs keep the clock moving, and the lighter
      fifth week arrives just as you start to need it.`,
  },
  {
    id: 'heavy-bells-at-home',
    title: 'Heavy Bells at Home',
    kit: 'dumbbells-bench',
    weeks: 8,
    week: 'full-arms - full-back - full-hinge - -',
    favour: ['bulgarian-split-squat', 'one-arm-row'],
    description: `Advanced training at home stands or falls by one-sided work. Split squats and one-arm rows let a
      limited rack of dumbbells load each limb properly.`,
  },
  {
    id: 'joint-friendly-size',
    title: 'Joint-Friendly Size',
    kit: 'gym-no-barbell',
    weeks: 10,
    week: 'full-press - full-back - full-glutes - -',
    favour: ['hack-squat', 'chest-supported-row'],
    description: `For the lifter with many years under the bar who would like many more. Hack squats, supported rows and
      dumbbell presses deliver the sets with far less load on your spine.`,
  },
  {
    id: 'strong-and-thick',
    title: 'Strong and Thick',
    kit: 'gym',
    weeks: 12,
    week: 'upper-press lower-squat - upper-pull lower-hinge - -',
    progression: 'heavier',
    free: true,
    description: `Twelve weeks of upper and lower days led by the barbell. The first half piles up sets; the second
      turns them into heavier squats, presses and deadlifts, with a lighter week after each.`,
  },
  {
    id: 'twice-through-the-tiers',
    title: 'Twice Through the Tiers',
    kit: 'gym',
    weeks: 10,
    week: 'tiers-legs tiers-upper - tiers-glutes tiers-upper - -',
    favour: ['back-squat', 'hack-squat'],
    description: `Every big muscle goes heavy, moderate and slow on two days a week, legs first. It is the most Hatfield
      work that four days can hold, so sleep accordingly.`,
  },
  {
    id: 'the-v-shape',
    title: 'The V Shape',
    kit: 'gym',
    weeks: 10,
    week: 'upper-pull lower-quads - upper-press lower-glutes - -',
    favour: ['pull-up', 'cable-lateral-raise', 'arnold-press', 'dumbbell-bench-press', 'one-arm-row', 'front-squat'],
    description: `Width comes from lats and shoulders, so pull-ups feature on both upper days, backed by rows, presses
      and raises. Legs get two full sessions to keep the proportions honest.`,
  },
  {
    id: 'posterior-chain',
    title: 'Posterior Chain',
    kit: 'gym',
    weeks: 10,
    week: 'lower-hinge upper-pull - lower-hips upper-basics - -',
    progression: 'heavier',
    description: `Deadlifts open the week with hip thrusts close behind, and both upper days are rich in rows and pulls.
      For building everything that you cannot see in the mirror.`,
  },
  {
    id: 'opposing-forces',
    title: 'Opposing Forces',
    kit: 'gym',
    weeks: 10,
    week: 'pairs-pull pairs-hips - pairs-press pairs-quads - -',
    favour: ['pull-up', 'incline-bench-press'],
    description: `Heavy pulls alternate with heavy presses, so each gets a long rest while you stay busy. The leg days
      are shorter on paper and longer in the memory.`,
  },
  {
    id: 'quad-project',
    title: 'Quad Project',
    kit: 'gym',
    weeks: 8,
    week: 'lower-quads upper-basics - legs upper-basics - -',
    favour: ['hack-squat', 'front-squat', 'machine-chest-press', 'machine-row', 'chin-up'],
    description: `Both leg days are built round front squats and hack squats. The upper body is kept ticking over while
      your thighs get the best of your recovery.`,
  },
  {
    id: 'powerbuilder',
    title: 'Powerbuilder',
    kit: 'gym',
    weeks: 12,
    week: 'lower-squat upper-press - lower-hinge push-incline pull-rows -',
    progression: 'heavier',
    description: `Squat, bench press and deadlift each lead a day, and two bodybuilding sessions fill in what they miss.
      The last phase is heavy enough to show whether the new muscle works.`,
  },
  {
    id: 'body-part-hatfield',
    title: 'Body-Part Hatfield',
    kit: 'gym',
    weeks: 10,
    week: 'tiers-front tiers-pull tiers-hips - tiers-push tiers-rear -',
    favour: ['deadlift', 'sumo-deadlift'],
    description: `Chest, back and hamstrings come round twice, in different company each time. Sessions stay compact,
      which makes it possible to give the heavy tier full attention.`,
  },
  {
    id: 'hotel-dumbbell-rack',
    title: 'Hotel Dumbbell Rack',
    kit: 'dumbbells-bench',
    weeks: 6,
    week: 'pairs-press pairs-quads pairs-pull - pairs-hips upper-arms -',
    description: `Weeks on the road need not cost you muscle. Supersets make a modest rack of dumbbells feel heavier
      than it is, and Saturday adds extra work for the arms.`,
  },
  {
    id: 'legs-three-times',
    title: 'Legs Three Times',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'lower-quads upper-basics lower-glutes upper-basics lower-quads - -',
    progression: 'density',
    description: `When legs lag, train them more often. Quads take Monday and Friday, glutes take Wednesday, and the
      upper body fits in between.`,
  },
  {
    id: 'push-pull-legs',
    title: 'Push, Pull, Legs',
    kit: 'gym',
    weeks: 10,
    week: 'push pull legs push-incline pull-rows lower-hinge -',
    free: true,
    description: `The six-day bodybuilding week, run twice through with different lead lifts. Each muscle gets two days
      off between sessions, and the rest depends on how well you eat and sleep.`,
  },
  {
    id: 'the-golden-split',
    title: 'The Golden Split',
    kit: 'gym',
    weeks: 8,
    week: 'chest-back legs delts-arms chest-back lower-hinge delts-arms -',
    favour: ['arnold-press', 'pull-up', 'dumbbell-fly', 'front-squat', 'one-arm-row', 'good-morning'],
    description: `Chest and back, legs, shoulders and arms, then all of it again. Arms and shoulders get days of their
      own, fresh, which push and pull splits never give them.`,
  },
  {
    id: 'six-days-of-tiers',
    title: 'Six Days of Tiers',
    kit: 'gym',
    weeks: 8,
    week: 'tiers-chest tiers-pull tiers-quads tiers-push tiers-rear tiers-quads -',
    description: `A short, sharp Hatfield session almost every day, never for more than two big muscles. Chest, back and
      quads each go through the tiers twice.`,
  },
  {
    id: 'the-off-season',
    title: 'The Off-Season',
    kit: 'gym',
    weeks: 12,
    week: 'push-incline pull-rows legs push pull lower-glutes mobility',
    progression: 'heavier',
    description: `Six lifting days and a seventh on the mat, for three months in which training comes first. Do not
      start it while dieting or short of sleep.`,
  },
  {
    id: 'around-the-week',
    title: 'Around the Week',
    kit: 'gym',
    weeks: 8,
    week: 'tiers-chest-back tiers-legs tiers-arms walk tiers-upper tiers-glutes mobility',
    description: `Five Hatfield sessions, with a walk and a mobility day as the only pauses. The three-way split comes
      first, then the whole body again in two.`,
  },
]
