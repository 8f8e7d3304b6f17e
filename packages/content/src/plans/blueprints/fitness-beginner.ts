import type { Blueprint } from '../blueprint'

export const FITNESS_BEGINNER: Blueprint[] = [
  {
    id: 'once-a-week',
    title: 'Once a Week',
    kit: 'machines',
    weeks: 8,
    week: 'full-back+cardio - - - - - -',
    free: true,
    description: `One visit is far better than none. Machines and cables cover the big muscles, ten minutes of cardio
      follow, and a second day can wait until you want it.`,
  },
  {
    id: 'toe-in-the-water',
    title: 'Toe in the Water',
    kit: 'none',
    weeks: 4,
    week: 'tabata-total - - - - - -',
    description: `Eight minutes of intervals, once a week, with a warm-up before and a stretch after. It is a trial of
      whether exercise can fit into your life, and it can.`,
  },
  {
    id: 'off-the-sofa',
    title: 'Off the Sofa',
    kit: 'none',
    weeks: 6,
    week: 'circuit-short - - circuit-lunge - - -',
    free: true,
    description: `For the first weeks after a long time of doing nothing. Easy moves, equal parts work and rest, and no
      need to leave the house or tell anybody.`,
  },
  {
    id: 'everyday-strength',
    title: 'Everyday Strength',
    kit: 'dumbbells',
    weeks: 8,
    week: 'full-carry - - full-squat - - -',
    description: `Get up from a chair, lift a box, carry the shopping: these are the gym versions. Two sessions a week
      make the real ones feel lighter.`,
  },
  {
    id: 'catch-your-breath',
    title: 'Catch Your Breath',
    kit: 'dumbbells',
    weeks: 6,
    week: 'hiit-five - - hiit-cardio - - -',
    description: `Intervals teach your body to recover, and that is most of what feeling fit is. Notice how much sooner
      your breathing settles by the sixth week.`,
  },
  {
    id: 'induction-plus',
    title: 'Induction Plus',
    kit: 'machines',
    weeks: 6,
    week: 'circuit-cardio - - circuit-lunge - - -',
    description: `Picks up where the gym’s welcome tour left off. Timed laps of the machines give you strength and a
      raised pulse without any programming to understand.`,
  },
  {
    id: 'paired-for-life',
    title: 'Paired for Life',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'pairs-core+cardio - - pairs-lunge+hiit - - -',
    description: `Supersets get the strength work done early, leaving time for cardio in the same visit: steady on one
      day, in bursts on the other.`,
  },
  {
    id: 'a-good-start',
    title: 'A Good Start',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'full-squat - steady - full-hinge - -',
    free: true,
    description: `Two days of basic strength and one of cardio at a talking pace. It is the routine most worth having
      for everyday health, and it teaches you your way round a gym.`,
  },
  {
    id: 'back-in-the-game',
    title: 'Back in the Game',
    kit: 'gym',
    weeks: 8,
    week: 'full-squat - full-back - full-carry+cardio - -',
    description: `For someone who used to be sporty and remembers it a little too well. The first fortnight is
      deliberately easy, so that tendons can catch up with ambition.`,
  },
  {
    id: 'learn-to-row',
    title: 'Learn to Row',
    kit: 'gym-no-barbell',
    weeks: 6,
    week: 'hiit-engine - full - hiit-engine - -',
    favour: ['rowing-machine'],
    description: `Half-minute pieces on the rower are short enough to keep your technique tidy. Push with the legs
      first; the lifting day will make them better at it.`,
  },
  {
    id: 'beat-the-clock',
    title: 'Beat the Clock',
    kit: 'none',
    weeks: 6,
    week: 'tabata-pairs - circuit-short - tabata-cardio - -',
    description: `The timer tells you when to start and stop, and all you have to do is keep up. Two Tabata days and a
      short circuit, none with any jumping.`,
  },
  {
    id: 'kettlebell-basics',
    title: 'Kettlebell Basics',
    kit: 'kettlebell',
    weeks: 8,
    week: 'full-squat - walk - full-hinge - -',
    description: `The deadlift, goblet squat, press and row, done slowly enough to learn them. They are the groundwork
      for the faster lifts later, and a walk looks after your heart meanwhile.`,
  },
  {
    id: 'strong-at-any-age',
    title: 'Strong at Any Age',
    kit: 'bands',
    weeks: 12,
    week: 'full-squat - stretch - full-hinge - -',
    favour: ['wall-push-up'],
    description: `Legs that get you out of a low chair and arms that open a heavy door, from a band and a wall. It
      builds up over twelve weeks, with no rush at any point.`,
  },
  {
    id: 'stairs-without-stopping',
    title: 'Stairs Without Stopping',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'full-squat hiit-engine - full-hinge - walk -',
    favour: ['leg-press', 'dumbbell-step-up', 'machine-row', 'machine-shoulder-press'],
    free: true,
    description: `Stronger legs and better wind, for the things that leave you puffed now. Two lifting days, short
      efforts on the bike with a full minute to recover, and a weekend walk.`,
  },
  {
    id: 'two-and-two',
    title: 'Two and Two',
    kit: 'machines',
    weeks: 8,
    week: 'full-press steady - full-back - steady -',
    description: `Two days on the weight machines and two of cardio, kept separate and kept simple. Once this feels
      routine, you can follow almost any plan.`,
  },
  {
    id: 'desk-antidote',
    title: 'Desk Antidote',
    kit: 'dumbbells',
    weeks: 6,
    week: 'pairs-squat mobility - pairs-lunge - walk -',
    description: `Rows, bridges and hip stretches do the opposite of sitting. Two superset sessions, a mobility routine
      and a walk leave you less stiff by Friday.`,
  },
  {
    id: 'playground-fit',
    title: 'Playground Fit',
    kit: 'none',
    weeks: 8,
    week: 'circuit-squat hiit-cardio - circuit-lunge - walk -',
    description: `For keeping up with children: getting down to the floor, getting up again, and short dashes of effort.
      Most of it can be done while they nap.`,
  },
  {
    id: 'first-barbell-first-bike',
    title: 'First Barbell, First Bike',
    kit: 'gym',
    weeks: 10,
    week: 'full-squat hiit-engine - full-deadlift - easy -',
    description: `Learn to squat and deadlift, and learn how hard you can pedal. Both come on quickly in the first ten
      weeks, which makes this a rewarding place to start.`,
  },
  {
    id: 'quick-change',
    title: 'Quick Change',
    kit: 'bands',
    weeks: 6,
    week: 'tabata-total brief-squat - tabata-cardio brief-hinge - -',
    progression: 'density',
    description: `Four sessions, each within half an hour, and hardly worth changing clothes for. Tabata and plain band
      exercises take turns.`,
  },
  {
    id: 'the-weekly-150',
    title: 'The Weekly 150',
    kit: 'gym-no-barbell',
    weeks: 12,
    week: 'full-squat walk steady - full-hinge hike -',
    description: `Health advice asks for about 150 active minutes and two strength days a week. Counting the lifting,
      this gets you comfortably there.`,
  },
  {
    id: 'hill-ready',
    title: 'Hill Ready',
    kit: 'dumbbells-bench',
    weeks: 8,
    week: 'full-hinge hiit-engine - full-carry mobility hike -',
    favour: ['dumbbell-step-up'],
    description: `Step-ups, carries and fast walking prepare you for a holiday with hills in it. Do Saturday’s long walk
      in the boots that you will be taking.`,
  },
  {
    id: 'mixed-bag',
    title: 'Mixed Bag',
    kit: 'dumbbells',
    weeks: 6,
    week: 'hiit-five brief-hinge mobility tabata-cardio brief-squat - -',
    progression: 'density',
    description: `Intervals, lifting, stretching and Tabata all in one week. It is for the easily bored, and for finding
      out what you would like to do more of.`,
  },
  {
    id: 'good-habits',
    title: 'Good Habits',
    kit: 'none',
    weeks: 8,
    week: 'circuit-hinge walk circuit-lunge mobility circuit-short hike -',
    description: `Three circuits, two walks and a stretch, with nothing to buy and nowhere to be. Six modest days are
      easier to recover from than two heroic ones.`,
  },
  {
    id: 'gym-regular',
    title: 'Gym Regular',
    kit: 'machines',
    weeks: 8,
    week: 'full-hinge easy full-press steady full-squat stretch -',
    description: `If you have the mornings free, the gym is a good place to spend them. Machines and cardio alternate,
      so you never arrive still tired from yesterday.`,
  },
  {
    id: 'move-every-day',
    title: 'Move Every Day',
    kit: 'none',
    weeks: 6,
    week: 'brief-squat walk tabata-pairs mobility brief-hinge hike stretch',
    progression: 'density',
    description: `Bodies like being used daily, and not very hard. Three short workouts and four easy outings or
      stretches are about right.`,
  },
  {
    id: 'seven-ways-to-feel-better',
    title: 'Seven Ways to Feel Better',
    kit: 'gym-no-barbell',
    weeks: 8,
    week: 'hiit-engine pairs-squat mobility hiit-five pairs-lunge hike easy',
    description: `Each day has a different purpose, from bike intervals to a long walk. Together they cover heart,
      muscles and joints more fully than any one sport.`,
  },
]
