import type { Blueprint } from '../blueprint'

export const LOSE_WEIGHT_INTERMEDIATE: Blueprint[] = [
  {
    id: 'one-big-sweat',
    title: 'One Big Sweat',
    kit: 'gym',
    weeks: 6,
    week: 'full+hiit - - - - - -',
    description: `Lift everything, then row ten hard rounds. A single session cannot outwork a week of eating, but it
      does keep you strong and fit while your diet does its job.`,
  },
  {
    id: 'the-long-lap',
    title: 'The Long Lap',
    kit: 'kettlebell',
    weeks: 4,
    week: 'circuit - - - - - -',
    description: `Ten stations, three laps, one kettlebell, once a week. A useful top-up if your other exercise is
      walking or cycling to work.`,
  },
  {
    id: 'two-big-circuits',
    title: 'Two Big Circuits',
    kit: 'dumbbells',
    weeks: 6,
    week: 'circuit - - circuit-cardio - - -',
    free: true,
    description: `If you can only train twice, keep moving the whole time. One circuit leans on lifting and the other on
      your lungs, and the breaks between laps shrink as you get fitter.`,
  },
  {
    id: 'short-fuse',
    title: 'Short Fuse',
    kit: 'dumbbells',
    weeks: 6,
    week: 'hiit-five - - hiit-upper - - -',
    description: `Two interval sessions, each over within half an hour. The dumbbells should be light enough to move
      well for thirty seconds and heavy enough that you are glad to stop.`,
  },
  {
    id: 'send-the-signal',
    title: 'Send the Signal',
    kit: 'gym',
    weeks: 8,
    week: 'full-squat+cardio - - full-hinge+hiit - - -',
    description: `The barbell tells your body that the muscle is still needed. Two whole-body sessions send that
      message, and each ends with ten minutes of cardio.`,
  },
  {
    id: 'eight-rounds',
    title: 'Eight Rounds',
    kit: 'kettlebell',
    weeks: 6,
    week: 'tabata-total - - tabata-legs - - -',
    description: `Swings and goblet squats suit the Tabata clock better than almost anything. Twice a week is enough,
      provided that the eighth round is as crisp as the first.`,
  },
  {
    id: 'thirty-on-thirty-off',
    title: 'Thirty On, Thirty Off',
    kit: 'dumbbells',
    weeks: 6,
    week: 'hiit-five - full - hiit-cardio - -',
    free: true,
    description: `Two interval sessions in an even rhythm sit either side of one honest strength day. A pair of
      dumbbells and room for a mat are all that it takes.`,
  },
  {
    id: 'no-kit-tabata',
    title: 'No-Kit Tabata',
    kit: 'none',
    weeks: 4,
    week: 'tabata-legs - tabata-upper - tabata-cardio - -',
    free: true,
    description: `A month of short, loud sessions for a hotel room or a back garden. Tabata builds fitness quickly; pair
      it with sensible meals if you want the scales to notice.`,
  },
  {
    id: 'rope-burn',
    title: 'Rope Burn',
    kit: 'rope',
    weeks: 6,
    week: 'hiit-engine - circuit - hiit-five - -',
    favour: ['jump-rope'],
    description: `A skipping rope is the cheapest cardio machine there is. It has one interval day to itself, and
      bodyweight work takes the lead on the others to spare your calves.`,
  },
  {
    id: 'all-effort-no-impact',
    title: 'All Effort, No Impact',
    kit: 'dumbbells',
    weeks: 8,
    week: 'circuit-cardio - circuit-lunge - circuit-hinge - -',
    lowImpact: true,
    description: `Hard circuits for people whose joints or neighbours dislike jumping. Dumbbells and shadow boxing
      supply the intensity instead.`,
  },
  {
    id: 'keep-moving',
    title: 'Keep Moving',
    kit: 'gym',
    weeks: 8,
    week: 'pairs-squat+cardio - pairs-lunge+tabata - pairs-hinge+hiit - -',
    description: `Supersets leave little time to cool off, and every day has a different ending: steady cardio, one
      Tabata, or rowing intervals.`,
  },
  {
    id: 'row-your-own',
    title: 'Row Your Own',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'hiit-minutes - full-hinge - hiit-engine - -',
    favour: ['rowing-machine'],
    description: `The rower works legs, back and lungs at once. Minute-long pieces on Monday and half-minute ones on
      Friday, with a day of lifting to cover what rowing leaves out.`,
  },
  {
    id: 'suitcase-circuits',
    title: 'Suitcase Circuits',
    kit: 'bands',
    weeks: 6,
    week: 'circuit-squat - circuit-cardio - circuit-lunge - -',
    description: `Work trips undo more diets than weekends do. A band weighs nothing, and these three circuits fit
      between a hotel bed and the window.`,
  },
  {
    id: 'keep-the-muscle',
    title: 'Keep the Muscle',
    kit: 'gym',
    weeks: 8,
    week: 'upper-press+cardio lower-squat - upper-pull+cardio lower-hinge - -',
    free: true,
    description: `Eating less is a reason to keep lifting properly. Four upper and lower sessions hold on to your
      strength, and cardio follows the upper days, when your legs have something to give.`,
  },
  {
    id: 'tiers-on-a-diet',
    title: 'Tiers on a Diet',
    kit: 'gym',
    weeks: 8,
    week: 'tiers-chest-back+cardio tiers-legs - tiers-arms - steady -',
    description: `Hatfield needs few sets, which suits a body that is short of fuel. The heavy tier guards your
      strength, and steady cardio adds the minutes.`,
  },
  {
    id: 'burn-and-build',
    title: 'Burn and Build',
    kit: 'dumbbells-bench',
    weeks: 8,
    week: 'hiit-cardio full-squat - hiit-five full-hinge - -',
    description: `Two days out of breath and two days under control. Keeping them apart lets you do each properly, which
      a mixed class rarely manages.`,
  },
  {
    id: 'top-lap-bottom-lap',
    title: 'Top Lap, Bottom Lap',
    kit: 'dumbbells',
    weeks: 6,
    week: 'circuit-upper circuit-lower - circuit-upper circuit-lower - -',
    description: `Circuits on back-to-back days work when they take turns: upper body on one, legs and waist on the
      next. Cardio stations in both keep your heart from getting a day off.`,
  },
  {
    id: 'tabata-and-iron',
    title: 'Tabata and Iron',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'tabata-engine full-squat - tabata-cardio full-hinge - -',
    favour: ['rowing-machine'],
    description: `Short Tabata sessions sharpen your fitness, and the lifting on the following day holds your shape. A
      good fit if you have four slots but two of them are brief.`,
  },
  {
    id: 'park-bench-not-required',
    title: 'Park Bench Not Required',
    kit: 'none',
    weeks: 6,
    week: 'hiit-engine circuit-squat - hiit-cardio circuit-lunge - -',
    description: `Running intervals, jumps and two bodyweight circuits, all of which can be done on a patch of grass.
      Bring shoes with some cushioning.`,
  },
  {
    id: 'lean-week',
    title: 'Lean Week',
    kit: 'gym',
    weeks: 10,
    week: 'upper-press+cardio lower-glutes hiit-engine - upper-pull+cardio lower-quads -',
    description: `A four-day split with one interval day set in the middle. It has enough lifting to change your outline
      and enough cardio to make the diet a little less strict.`,
  },
  {
    id: 'five-before-work',
    title: 'Five Before Work',
    kit: 'dumbbells',
    weeks: 6,
    week: 'quick-squat tabata-cardio quick-hinge easy quick-press - -',
    progression: 'density',
    description: `Set the alarm forty minutes earlier. Quick supersets, one Tabata morning and one walk are all done
      before the day has a chance to interfere.`,
  },
  {
    id: 'intervals-and-miles',
    title: 'Intervals and Miles',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'hiit-engine full-press - hiit-double full-back hike -',
    description: `Hard minutes improve your fitness, but easy ones are the kind that you can pile up. This has both: two
      interval days, two lifting days and an hour’s walk.`,
  },
  {
    id: 'bell-and-boots',
    title: 'Bell and Boots',
    kit: 'kettlebell',
    weeks: 8,
    week: 'circuit-squat walk circuit-lunge - circuit-cardio hike -',
    description: `Kettlebell circuits three times a week and walking twice. It is plain, cheap and hard to get wrong.`,
  },
  {
    id: 'the-long-game',
    title: 'The Long Game',
    kit: 'gym',
    weeks: 12,
    week: 'full-squat steady full-hinge easy full-glutes hike -',
    description: `Twelve weeks, with no session that you will dread. Three lifting days and three of cardio are pitched
      so that you can keep going while eating less.`,
  },
  {
    id: 'three-up-three-down',
    title: 'Three Up, Three Down',
    kit: 'none',
    weeks: 6,
    week: 'tabata-pairs walk tabata-core easy tabata-legs mobility -',
    description: `A hard day is always followed by a soft one. The Tabata sessions are short and need nothing but a
      floor, and the walks let you come back to them fresh.`,
  },
  {
    id: 'summer-countdown',
    title: 'Summer Countdown',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'pairs-press+cardio pairs-quads walk pairs-pull+hiit pairs-hips steady mobility',
    description: `Eight weeks with something to do every day, for a date that you have circled. It is too much to live
      by, so plan what you will switch to afterwards.`,
  },
  {
    id: 'always-something',
    title: 'Always Something',
    kit: 'dumbbells',
    weeks: 8,
    week: 'hiit-five walk circuit-lunge easy hiit-cardio hike stretch',
    description: `Three demanding sessions at home, and four that only ask you to get outside. The walks are not filler:
      they add up to more minutes than the workouts.`,
  },
]
