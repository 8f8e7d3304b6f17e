import Fuse from 'fuse.js/basic'

import { EQUIPMENT_LABELS, MUSCLE_LABELS } from '../model/labels'
import { wordsOf } from '../model/search-words'
import { hasGearFor } from './library'

import type { Equipment, Gear, Muscle } from '../model/vocabulary'
import type { Exercise } from './schema'

export interface ExerciseQuery {
  text: string
  muscle?: Muscle
  equipment?: Equipment
  /** Only what can be done with this. */
  gear?: readonly Gear[]
}

export type ExerciseSearch = (query: ExerciseQuery) => Exercise[]

interface Label {
  words: string[]
  /** The words, and each pair of neighbours run together: "benchpress". */
  terms: string[]
  isAlias: boolean
}

interface Entry {
  exercise: Exercise
  labels: Label[]
  /** Its muscle and equipment, which match too, though not as well as a name. */
  tags: string[]
}

/** How far each known term is from one typed word. */
type Costs = ReadonlyMap<string, number>

const COST = { prefix: 0.1, inside: 0.5, typo: 0.6, tag: 0.7, stretch: 0.8, alias: 0.06, spareWord: 0.04, whole: -1 }
const BODY_PARTS: Partial<Record<Muscle, string>> = {
  biceps: 'arms',
  triceps: 'arms',
  shoulders: 'delts',
  quads: 'legs',
  hamstrings: 'legs',
  calves: 'legs',
  core: 'abs',
}
const USUAL_EQUIPMENT: readonly Equipment[] = ['barbell', 'dumbbell', 'machine', 'cable', 'bodyweight']
const SHORTEST_LOOSE_WORD = 3
const LONGEST_QUERY = 80
// Two swapped letters in a word of five count as two errors.
const TYPO_SHARE = 0.4

function toEntry(exercise: Exercise): Entry {
  const labels = [exercise.name, ...exercise.aliases].map((text, index) => {
    const words = wordsOf(text)
    const pairs = words.slice(1).map((word, at) => `${words[at]}${word}`)
    return { words, terms: [...words, ...pairs], isAlias: index > 0 }
  })
  const { muscleGroup, equipment } = exercise
  const tags = wordsOf([MUSCLE_LABELS[muscleGroup], BODY_PARTS[muscleGroup], EQUIPMENT_LABELS[equipment]].join(' '))
  return { exercise, labels, tags }
}

function literalCosts(word: string, terms: readonly string[], singleWords: ReadonlySet<string>): Costs {
  const costs = new Map<string, number>()
  for (const term of terms) {
    if (term.startsWith(word))
      costs.set(term, term === word ? 0 : COST.prefix)
    else if (word.length > SHORTEST_LOOSE_WORD && singleWords.has(term) && term.includes(word))
      costs.set(term, COST.inside)
  }
  return costs
}

/** Fuse rates "seated" as near to "sqaut" as "squat" is; the letters that they share settle it. */
function typoCosts(word: string, fuse: Fuse<string>): Costs {
  const guesses = fuse.search(word).map(({ item: term, score = 0 }) => {
    const start = term.slice(0, word.length + 1)
    const strays = [...word].filter(letter => !start.includes(letter)).length
    return [term, COST.typo + score + strays / word.length] as const
  })
  const best = Math.min(...guesses.map(([, cost]) => cost))
  return new Map(guesses.filter(([, cost]) => cost <= best + COST.prefix))
}

function cheapest(terms: readonly string[], costs: Costs): number {
  return terms.reduce((least, term) => Math.min(least, costs.get(term) ?? Infinity), Infinity)
}

/** Every typed word must match the label or a tag; Infinity where one does not. */
function entryCost({ exercise, labels, tags }: Entry, words: readonly string[], costs: readonly Costs[]): number {
  const typed = words.join('')
  const handicap = exercise.pattern === 'mobility' ? COST.stretch : 0
  return handicap + Math.min(...labels.map(label => costs.reduce(
    (total, ofWord) => total + Math.min(cheapest(label.terms, ofWord), cheapest(tags, ofWord) + COST.tag),
    label.words.length * COST.spareWord
    + (label.isAlias ? COST.alias : 0)
    + (label.words.join('') === typed ? COST.whole : 0),
  )))
}

/** Settles equal matches: "curl" more likely means a bar or dumbbells than a band. */
function rarity({ equipment }: Exercise): number {
  return USUAL_EQUIPMENT.includes(equipment) ? USUAL_EQUIPMENT.indexOf(equipment) : USUAL_EQUIPMENT.length
}

function passesFilters(exercise: Exercise, { muscle, equipment, gear }: ExerciseQuery): boolean {
  const pieces: Equipment[] = [exercise.equipment, ...exercise.needs]
  return (muscle === undefined || exercise.muscleGroup === muscle)
    && (equipment === undefined || pieces.includes(equipment))
    && (gear === undefined || hasGearFor(exercise.needs, gear))
}

/**
 * Indexes the exercises once. A search gives the best match first, or the alphabet when nothing is typed.
 * Fuse runs over the distinct words, and only for a word that is not spelt as it stands, which keeps a keystroke cheap.
 */
export function createExerciseSearch(exercises: Iterable<Exercise>): ExerciseSearch {
  const alphabet = [...exercises]
    .filter(exercise => !exercise.retired)
    .sort((a, b) => a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1)
  const entries = [...alphabet].sort((a, b) => rarity(a) - rarity(b)).map(toEntry)
  const singleWords = new Set(entries.flatMap(({ labels, tags }) => [...tags, ...labels.flatMap(({ words }) => words)]))
  const terms = [...new Set([...singleWords, ...entries.flatMap(({ labels }) => labels.flatMap(label => label.terms))])]
  const fuse = new Fuse(terms, { includeScore: true, threshold: TYPO_SHARE, ignoreFieldNorm: true, distance: 10 })

  function costsOf(word: string): Costs {
    const literal = literalCosts(word, terms, singleWords)
    return literal.size > 0 || word.length < SHORTEST_LOOSE_WORD ? literal : typoCosts(word, fuse)
  }

  return (query) => {
    const words = wordsOf(query.text.slice(0, LONGEST_QUERY))
    if (words.length === 0)
      return alphabet.filter(exercise => passesFilters(exercise, query))
    const costs = words.map(costsOf)
    return entries
      .filter(entry => passesFilters(entry.exercise, query))
      .map(entry => ({ exercise: entry.exercise, cost: entryCost(entry, words, costs) }))
      .filter(({ cost }) => cost < Infinity)
      .sort((a, b) => a.cost - b.cost)
      .map(({ exercise }) => exercise)
  }
}
