import Fuse from 'fuse.js/basic'

import { countOf, EQUIPMENT_LABELS, GOAL_LABELS, METHOD_LABELS } from '../model/labels'
import { wordsOf } from '../model/search-words'
import { FILTER_OPTIONS } from './filters'
import { FOCUS_LABELS, needsGym } from './wording'

import type { ExerciseLibrary } from '../exercise/library'
import type { Goal } from '../model/vocabulary'
import type { PlanSummary } from './summary'

const MAX_QUERY_LENGTH = 80
const MIN_FUZZY_LENGTH = 4
const WEIGHTS = { title: 4, facts: 3, exercises: 2, description: 1 }
const FILLER = /^(?:an?|and|at|for|in|my|of|only|the|to|with|plan|program|programme|routine|workout)$/

const SLANG = new Map([
  ['abs', ['core']],
  ['booty', ['glute']],
  ['bum', ['glute']],
  ['hit', ['hiit']],
  ['ppl', ['push', 'pull', 'leg']],
])

const GOAL_WORDS: Record<Goal, string> = {
  lose_weight: 'fat loss burn slim',
  build_muscle: 'hypertrophy mass size bulk bodybuilding',
  tone: 'toning firm definition',
  fitness: 'fitness health stamina',
}

/** Finds plans by words. Gives how well each found plan fits, by id, or nothing while there is no word to look for. */
export type PlanSearch = (query: string) => Map<string, number> | undefined

/** "3 days" and "3-day" become one word, and so do "30 minutes" and "no equipment". */
function termsOf(text: string): string[] {
  const joined = text
    .replace(/\b(\d+)[\s-]*(day|min)(?:ute)?s?\b/gi, '$1$2')
    .replace(/\bno[\s-]+(?=[a-z])/gi, 'no')
  return wordsOf(joined).flatMap(word => SLANG.get(word) ?? word).filter(word => !FILLER.test(word))
}

function factsOf(plan: PlanSummary): string {
  return [
    `${GOAL_LABELS[plan.goal]} ${GOAL_WORDS[plan.goal]} ${plan.level} ${METHOD_LABELS[plan.method]}`,
    countOf(plan.daysPerWeek, 'day'),
    ...FILTER_OPTIONS.maxMinutes.filter(limit => plan.longestMinutes <= limit).map(limit => `${limit} min`),
    `${plan.minutes} min`,
    plan.timesEachMuscle >= plan.daysPerWeek - plan.days.easy ? 'full body' : '',
    ...plan.focus.map(focus => FOCUS_LABELS[focus]),
    ...plan.gear.map(piece => EQUIPMENT_LABELS[piece]),
    plan.gear.length === 0 ? 'bodyweight no equipment' : '',
    needsGym(plan.gear) ? 'gym' : 'home',
    plan.lowImpact ? 'low impact no jumping' : '',
    plan.isFree ? 'free' : '',
  ].join(' ')
}

/** For each word, the plans that have it and the weight of the best place where they do. */
function indexWords(plans: readonly PlanSummary[], library: ExerciseLibrary): Map<string, Map<string, number>> {
  const index = new Map<string, Map<string, number>>()
  const exerciseWords = new Map([...library.values()]
    .map(({ id, name, aliases }) => [id, termsOf([name, ...aliases].join(' '))]))
  const add = (planId: string, words: readonly string[], weight: number): void => {
    for (const word of words)
      index.set(word, (index.get(word) ?? new Map<string, number>()).set(planId, weight))
  }
  for (const plan of plans) {
    add(plan.id, termsOf(plan.description), WEIGHTS.description)
    add(plan.id, plan.exerciseIds.flatMap(id => exerciseWords.get(id) ?? []), WEIGHTS.exercises)
    add(plan.id, termsOf(factsOf(plan)), WEIGHTS.facts)
    add(plan.id, termsOf(plan.title), WEIGHTS.title)
  }
  return index
}

/** Fuse counts two swapped letters as two mistakes, though it is the commonest typo. */
function swapsOf(word: string): string[] {
  return [...word.slice(1)].map((letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2))
}

/** Typos are looked up among the catalogue's distinct words, which grow far more slowly than its plans. */
export function createPlanSearch(plans: readonly PlanSummary[], library: ExerciseLibrary): PlanSearch {
  const index = indexWords(plans, library)
  const vocabulary = [...index.keys()]
  const fuse = new Fuse(vocabulary, { threshold: 0.3, distance: 10, includeScore: true })

  function meaningsOf(typed: string): string[] {
    const begun = vocabulary.filter(word => word.startsWith(typed))
    if (begun.length > 0 || typed.length < MIN_FUZZY_LENGTH)
      return begun
    const swaps = swapsOf(typed)
    const swapped = vocabulary.filter(word => swaps.some(swap => word.startsWith(swap)))
    if (swapped.length > 0)
      return swapped
    const close = fuse.search(typed)
    return close.filter(({ score }) => score === close[0]?.score).map(({ item }) => item)
  }

  function plansWith(typed: string): Map<string, number> {
    const found = new Map<string, number>()
    for (const word of meaningsOf(typed))
      index.get(word)?.forEach((weight, id) => found.set(id, Math.max(weight, found.get(id) ?? 0)))
    return found
  }

  return (query) => {
    const [first, ...others] = termsOf(query.slice(0, MAX_QUERY_LENGTH)).map(plansWith)
    return first && new Map([...first]
      .filter(([id]) => others.every(found => found.has(id)))
      .map(([id, weight]) => [id, others.reduce((total, found) => total + (found.get(id) ?? 0), weight)]))
  }
}
