import type { Blueprint } from '../blueprint'

export const BUILD_MUSCLE_BEGINNER: Blueprint[] = [
  {
    id: 'saturday-lifter',
    title: 'Saturday Lifter',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: '- - - - - full -',
    description: `A single weekend session that covers legs, chest, back and shoulders. New lifters grow even on this
      little, as long as the weights creep up and no week is missed.`,
  },
  {
    id: 'all-in-one-go',
    title: 'All in One Go',
    kit: 'dumbbells-bench',
    weeks: 6,
    week: 'pairs - - - - - -',
    description: `The most that one weekly visit can hold without dragging. Eight exercises go in pairs, so you spend
      the time lifting and still rest each muscle properly.`,
  },
  {
    id: 'two-days-two-dumbbells',
    title: 'Two Days, Two Dumbbells',
    kit: 'dumbbells',
    weeks: 8,
    week: 'full-squat - - full-hinge - - -',
    free: true,
    description: `A real start at home, with no bench and no rack. Two whole-body sessions teach the basic lifts, and a
      third set arrives once you know your way around them.`,
  },
  {
    id: 'meet-the-barbell',
    title: 'Meet the Barbell',
    kit: 'barbell',
    weeks: 8,
    week: 'full-squat - - full-deadlift - - -',
    description: `Two unhurried lessons a week in the squat, the bench press, the deadlift and the overhead press. Start
      with the empty bar; how it moves matters more than what is on it.`,
  },
  {
    id: 'pin-and-push',
    title: 'Pin and Push',
    kit: 'machines',
    weeks: 8,
    week: 'full-squat - - full-hinge - - -',
    description: `Move the pin, take a seat and push. Machines decide the path for you, which leaves you free to learn
      what a hard set feels like.`,
  },
  {
    id: 'back-to-back',
    title: 'Back to Back',
    kit: 'gym-no-barbell',
    weeks: 6,
    week: 'quick-squat - - quick-hinge - - -',
    progression: 'add-weight',
    description: `A first taste of supersets, in half an hour: two exercises for different muscles, then one rest. It
      suits anyone who finds waiting between sets the worst part of the gym.`,
  },
  {
    id: 'first-muscle',
    title: 'First Muscle',
    kit: 'gym',
    weeks: 8,
    week: 'full-squat - full-hinge - full-press - -',
    favour: ['seated-cable-row'],
    progression: 'add-weight',
    free: true,
    description: `Squat, bench press, row and hinge, practised three times a week until they feel like yours. You add
      reps first and weight second, which is all that a new lifter needs in order to grow.`,
  },
  {
    id: 'built-from-the-floor',
    title: 'Built from the Floor',
    kit: 'none',
    weeks: 6,
    week: 'full-squat - full-hinge - full-core - -',
    free: true,
    description: `Knee push-ups, squats and floor pulls put on your first muscle without a single purchase. Expect to
      outgrow it in six weeks, your back soonest: that is the time to find some weights.`,
  },
  {
    id: 'bar-and-plates',
    title: 'Bar and Plates',
    kit: 'barbell',
    weeks: 12,
    week: 'full-squat - full-deadlift - full-press - -',
    progression: 'add-weight',
    description: `Three months with a rack, a bench and a barbell. The same few lifts come round every week, and by the
      end you should be handling weights that looked unlikely at the start.`,
  },
  {
    id: 'no-spotter-needed',
    title: 'No Spotter Needed',
    kit: 'machines',
    weeks: 10,
    week: 'full-press - full-squat - full-hinge - -',
    progression: 'add-weight',
    description: `Train hard on your own with nothing that can fall on you. Chest press, pulldown and leg press form the
      backbone, and the weight stack makes every small gain easy to see.`,
  },
  {
    id: 'spare-room-muscle',
    title: 'Spare-Room Muscle',
    kit: 'dumbbells-bench',
    weeks: 10,
    week: 'full-arms - full-hinge - full-squat - -',
    progression: 'add-weight',
    description: `Adjustable dumbbells and a bench make a complete gym for a first year. Monday includes direct arm
      work, because that is the day people are least likely to skip.`,
  },
  {
    id: 'stretch-and-strain',
    title: 'Stretch and Strain',
    kit: 'bands',
    weeks: 6,
    week: 'full-squat - full-hinge - full-arms - -',
    description: `A band pulls harder the further it goes, and it builds muscle if you take each set near its end. A
      sensible choice for travellers, or for a flat with thin floors.`,
  },
  {
    id: 'double-act',
    title: 'Double Act',
    kit: 'dumbbells',
    weeks: 8,
    week: 'pairs-squat - pairs-arms - pairs-hinge - -',
    description: `Presses go with hinges, squats go with rows, and biceps go with triceps. Once you know the pairs, a
      whole session runs itself with dumbbells and a patch of floor.`,
  },
  {
    id: 'a-bigger-back',
    title: 'A Bigger Back',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'top-squat - top-hinge - top-arms - -',
    progression: 'add-weight',
    description: `Most new lifters train what the mirror shows. Here rows and pulldowns come early and often, so the
      back of you fills out at the same pace as the front.`,
  },
  {
    id: 'your-first-split',
    title: 'Your First Split',
    kit: 'gym-no-barbell',
    weeks: 10,
    week: 'upper-press lower-squat - upper-pull lower-hinge - -',
    progression: 'add-weight',
    free: true,
    description: `Upper body one day, legs the next, so each half has days to recover. Machines, cables and dumbbells do
      all the work, and nobody has to spot you.`,
  },
  {
    id: 'halves',
    title: 'Halves',
    kit: 'dumbbells',
    weeks: 8,
    week: 'upper-press lower-quads - upper-pull lower-glutes - -',
    progression: 'add-weight',
    description: `Top half, bottom half, a day off, and again. Splitting the body keeps each home session focused, and
      the two leg days divide the work between thighs and glutes.`,
  },
  {
    id: 'sleeves-first',
    title: 'Sleeves First',
    kit: 'gym',
    weeks: 8,
    week: 'upper-arms lower-squat - upper-press lower-quads - -',
    favour: ['barbell-curl', 'cable-curl', 'incline-bench-press', 'bench-press', 'machine-row', 'goblet-squat'],
    progression: 'add-weight',
    description: `It is fine to want bigger arms. They get two curls and two triceps exercises on the first day, and in
      return you promise to turn up for both leg sessions.`,
  },
  {
    id: 'short-visits',
    title: 'Short Visits',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'pairs-press pairs-quads - pairs-pull pairs-hips - -',
    description: `Four compact sessions for someone who passes the gym every day but can never stay long. Lifts are
      paired so that you hold only one machine at a time.`,
  },
  {
    id: 'lift-walk-lift',
    title: 'Lift, Walk, Lift',
    kit: 'gym-no-barbell',
    weeks: 10,
    week: 'full-squat - full-press - full-hinge walk -',
    progression: 'add-weight',
    description: `Three days of lifting are plenty at the start. If you are keen for a fourth, this gives it to a brisk
      walk, which helps your appetite and costs you no recovery.`,
  },
  {
    id: 'legs-to-stand-on',
    title: 'Legs to Stand On',
    kit: 'gym',
    weeks: 10,
    week: 'lower-squat upper-short - lower-hinge upper-short - -',
    progression: 'add-weight',
    description: `Leg days come first in each half of the week, before tiredness can talk you out of them. Squats and
      the leg press build the thighs, hip thrusts the glutes.`,
  },
  {
    id: 'grow-into-it',
    title: 'Grow into It',
    kit: 'gym',
    weeks: 12,
    week: 'upper-press lower-squat mobility upper-pull lower-hinge - -',
    progression: 'add-weight',
    description: `A long run at the upper and lower split with the barbell lifts included. Wednesday is for mobility,
      since a deeper squat is worth more to you now than another set.`,
  },
  {
    id: 'office-hours',
    title: 'Office Hours',
    kit: 'dumbbells-bench',
    weeks: 8,
    week: 'full-press stretch full-back walk full-hinge - -',
    progression: 'add-weight',
    description: `Monday to Friday, always at the same time, so that there is nothing to decide. You lift on alternate
      days and undo the desk on the others.`,
  },
  {
    id: 'one-bell-to-start',
    title: 'One Bell to Start',
    kit: 'kettlebell',
    weeks: 6,
    week: 'full-squat mobility full-hinge - full-press walk -',
    description: `A single kettlebell to squat, press, row and deadlift. Since the weight cannot change, the sets and
      reps do, and the lighter days keep hips and shoulders moving freely.`,
  },
  {
    id: 'keen-but-careful',
    title: 'Keen but Careful',
    kit: 'gym-no-barbell',
    weeks: 10,
    week: 'upper-pull lower-quads easy upper-press lower-hinge stretch -',
    progression: 'add-weight',
    description: `Six days of enthusiasm, steered to where it does good. Four of them are for lifting; the other two
      stay easy, because beginners grow between sessions.`,
  },
  {
    id: 'something-most-days',
    title: 'Something Most Days',
    kit: 'dumbbells',
    weeks: 8,
    week: 'pairs-hinge walk pairs-lunge mobility pairs-squat walk -',
    description: `Paired dumbbell lifts every other day, with walks and stretches to keep the chain unbroken. Sunday is
      yours.`,
  },
  {
    id: 'never-miss-a-day',
    title: 'Never Miss a Day',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'upper-press lower-glutes walk upper-arms lower-quads easy mobility',
    progression: 'add-weight',
    description: `Some people find every day easier than some days. You lift on four, and the remaining three are gentle
      enough to count as rest.`,
  },
  {
    id: 'daily-floor-time',
    title: 'Daily Floor Time',
    kit: 'none',
    weeks: 6,
    week: 'full-hinge walk full-squat mobility full-press walk stretch',
    description: `Unroll the mat or lace up your shoes each morning. Three bodyweight sessions do the building, and the
      rest of the week makes exercise an ordinary thing to do.`,
  },
]
