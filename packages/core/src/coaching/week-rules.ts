import { isIntervalMethod } from '../methods/presets'
import { countOf } from '../model/labels'
import { LIMITS } from '../model/limits'
import { roundsOf } from '../timeline/steps'
import { flag } from './finding'
import { LEVEL_CAPS, MAX_HARD_INTERVAL_MINUTES, PULL_TO_PUSH, SETS_THAT_NEED_A_REST_DAY, weeklySetRange } from './thresholds'
import { isHardInterval } from './training-day'
import { AREA_LABELS, AREAS, MAJOR_AREAS, weeklyAreas } from './weekly-sets'
import { AIMS, LIFTERS, listOf, muscleWord, spanOf } from './wording'

import type { ExerciseLibrary } from '../exercise/library'
import type { Method, Pattern } from '../model/vocabulary'
import type { Finding } from './finding'
import type { Move, Trainee, TrainingDay } from './training-day'
import type { Area, MuscleWeek } from './weekly-sets'

export interface Week extends Trainee {
  days: readonly TrainingDay[]
  method: Method
}

type Areas = Record<Area, MuscleWeek>

const DAYS_A_WEEK = LIMITS.daysPerWeek.max
export const PUSHING: readonly Pattern[] = ['horizontal_push', 'vertical_push', 'fly']
export const PULLING: readonly Pattern[] = ['horizontal_pull', 'vertical_pull', 'rear_fly']

function countDays({ days }: Week, type: TrainingDay['type']): number {
  return days.filter(day => day.type === type).length
}

function areaWords(areas: readonly Area[], detail: (area: Area) => string = () => ''): string {
  const words = areas.map(area => AREA_LABELS[area].toLowerCase() + detail(area))
  return areas.includes('hips') ? words.join(', ') : listOf(words)
}

function coverage(areas: Areas): Finding[] {
  const missed = AREAS.filter(area => areas[area].days === 0)
  return flag(missed.length > 0, 'muscle-untrained', `Nothing trains your ${areaWords(missed)} yet.`)
}

function frequency(week: Week, areas: Areas): Finding[] {
  const once = AREAS.filter(area => areas[area].days === 1)
  const applies = countDays(week, 'lifting') >= 2 && week.method !== 'hatfield'
  const message = `Only one session trains your ${areaWords(once)}. Muscles respond best to two a week.`
  return flag(applies && once.length > 0, 'muscle-once', message)
}

function recoveryBetween(first: TrainingDay, next: TrainingDay): Finding[] {
  const tired = [...next.directSets]
    .filter(([muscle, sets]) => Math.min(sets, first.directSets.get(muscle) ?? 0) >= SETS_THAT_NEED_A_REST_DAY)
    .map(([muscle]) => muscleWord(muscle))
  const bothHard = first.type === 'hard-intervals' && next.type === 'hard-intervals'
  const pair = `${first.session.name} and ${next.session.name}`
  return [
    ...flag(tired.length > 0, 'muscle-back-to-back', `${pair} both work your ${listOf(tired)}. Leave a day between.`),
    ...flag(bothHard, 'intervals-back-to-back', `${pair} are both hard intervals. Leave a day between.`),
  ].map(finding => ({ ...finding, sessionId: next.session.id }))
}

function recovery({ days }: Week): Finding[] {
  return days.flatMap((first) => {
    const { day } = first.session
    const next = day === undefined ? undefined : days.find(({ session }) => session.day === (day + 1) % DAYS_A_WEEK)
    return next ? recoveryBetween(first, next) : []
  })
}

function dayCaps(week: Week): Finding[] {
  const caps = LEVEL_CAPS[week.level]
  const lifting = countDays(week, 'lifting')
  const hard = countDays(week, 'hard-intervals')
  const beyond = (cap: number): string => `a week is more than most ${LIFTERS[week.level]} can take. Keep to ${cap}.`
  return [
    ...flag(lifting > caps.liftingDays, 'too-many-lifting-days', `${lifting} lifting days ${beyond(caps.liftingDays)}`),
    ...flag(hard > caps.intervalDays, 'too-many-interval-days', `${hard} interval days ${beyond(caps.intervalDays)}`),
    ...flag(lifting + hard === DAYS_A_WEEK, 'no-easy-day', 'All seven days are hard. Make one a walk or a stretch.'),
  ]
}

function volume(week: Week, areas: Areas): Finding[] {
  const liftingDays = countDays(week, 'lifting')
  const range = weeklySetRange({ ...week, liftingDays, isHatfield: week.method === 'hatfield' })
  const low = MAJOR_AREAS.filter(area => areas[area].days > 0 && areas[area].sets < range.min)
  const high = MAJOR_AREAS.filter(area => areas[area].directSets > range.max)
  const counted = (list: Area[], count: keyof MuscleWeek): string =>
    areaWords(list, area => ` (${areas[area][count]})`)
  const aim = `For ${AIMS[week.goal]}, aim for ${spanOf(range)}.`
  return [
    ...flag(low.length > 0, 'too-few-sets', `Few sets a week for your ${counted(low, 'sets')}. ${aim}`),
    ...flag(high.length > 0, 'too-many-sets', `Many direct sets for your ${counted(high, 'directSets')}. ${aim}`),
  ]
}

export function setsOfPatterns(lifts: readonly Move[], patterns: readonly Pattern[]): number {
  return lifts.reduce((total, { item, exercise }) => total + (patterns.includes(exercise.pattern) ? item.sets : 0), 0)
}

function balance({ days, method }: Week): Finding[] {
  const lifts = days.flatMap(day => day.lifts)
  const patterns = new Set(days.flatMap(day => day.moves.map(({ exercise }) => exercise.pattern)))
  const push = setsOfPatterns(lifts, PUSHING)
  const pull = setsOfPatterns(lifts, PULLING)
  const relaxed = method === 'hatfield' || lifts.every(({ exercise }) => exercise.needs.length === 0)
  const lopsided = pull < push * (relaxed ? PULL_TO_PUSH.relaxed : PULL_TO_PUSH.usual)
  const pulling = pull > 0 ? `only ${pull} of pulling` : 'no pulling exercise'
  const counts = `The week has ${countOf(push, 'set')} of pushing and ${pulling}.`
  return [
    ...flag(lopsided, 'too-little-pulling', `${counts} Add a row or a pulldown to even it out.`),
    ...flag(!patterns.has('squat') && !patterns.has('lunge'), 'no-squat', 'Add a squat or a lunge for your legs.'),
    ...flag(!patterns.has('hinge'), 'no-hinge', 'Add a hip hinge, such as a Romanian deadlift.'),
  ]
}

function intervalLoad({ days }: Week): Finding[] {
  const seconds = days
    .flatMap(day => day.moves)
    .filter(({ item }) => isHardInterval(item))
    .reduce((total, { item }) => total + item.sets * roundsOf(item) * (item.workSec ?? 0), 0)
  const minutes = Math.ceil(seconds / 60)
  const message = `Hard intervals add up to ${minutes} minutes of work a week. Keep to ${MAX_HARD_INTERVAL_MINUTES}.`
  return flag(minutes > MAX_HARD_INTERVAL_MINUTES, 'too-much-interval-work', message)
}

function conditioning({ goal, days }: Week): Finding[] {
  const hasAny = days.some(day => day.moves.some(({ item, exercise }) =>
    exercise.pattern === 'cardio' || item.block?.method === 'circuit' || isHardInterval(item)))
  const message = 'Lifting keeps your muscle while you lose weight. Add some cardio or intervals to use more energy.'
  return flag(goal === 'lose_weight' && !hasAny, 'no-conditioning', message)
}

/** Rules 2 to 7. More than seven sessions are no week, so only what they cover and their balance is judged. */
export function reviewWeek(week: Week, library: ExerciseLibrary): Finding[] {
  const areas = weeklyAreas(week.days.map(day => day.session), library)
  if (week.days.length > DAYS_A_WEEK)
    return [...coverage(areas), ...balance(week)]
  return [
    ...coverage(areas),
    ...isIntervalMethod(week.method) ? [] : [...frequency(week, areas), ...volume(week, areas)],
    ...recovery(week),
    ...dayCaps(week),
    ...balance(week),
    ...intervalLoad(week),
    ...conditioning(week),
  ]
}
