import { buildLibrary } from '@workout-plan/core/exercise/library'
import { describe, expect, it } from 'vitest'

import { buildCatalogue } from '../catalogue'
import { BLUEPRINTS } from './blueprints/all'
import { gearOf, longestMinutes, mainIds } from './testing/plan-facts'

const { exercises, plans } = buildCatalogue()
const library = buildLibrary(exercises)

/** What a description may name, and what the plan must then hold: an exercise's id, a method or a piece of gear. */
const PROMISES = [
  ...[
    'front squat',
    'goblet squat',
    'hack squat',
    'split squat',
    'squat',
    'leg press',
    'lunge',
    'step-up',
    'romanian deadlift',
    'sumo deadlift',
    'deadlift',
    'hip thrust',
    'bridge',
    'kickback',
    'swing',
    'thruster',
    'bench press',
    'chest press',
    'push-up',
    'pull-up',
    'chin-up',
    'pulldown',
    'renegade row',
    'one-arm row',
    'dip',
    'curl',
    'skull crusher',
    'raise',
    'plank',
    'hollow hold',
    'burpee',
    'skater hop',
    'shadow boxing',
    'step jack',
    'side step',
    'bike',
    'walk',
    'barbell',
    'dumbbell',
    'kettlebell',
    'band',
    'cable',
    'tabata',
    'hatfield',
    'circuit',
    'superset',
  ].map(word => [word, word.replace(' ', '-')]),
  ['carr(?:y|ies)', 'carry'],
  ['rower|rowing', 'rowing-machine'],
  ['skipping', 'jump-rope'],
  ['run|running|jog|roadwork', '\\b(?:run|sprint)\\b'],
  ['overhead press(?:es)?', 'overhead-press|shoulder-press'],
  ['jump|jumping', 'jump|burpee|skater'],
]

// Words that are denied, or that are meant in their everyday sense.
const NOT_PROMISES = new RegExp([
  '(?:no|without|without a|any|dislike|as high as|easier to recover from than|when the) \\w+',
  'raises? (?:your|how|aerobic)|to raise|(?:long|can) run at|run twice|runs itself|run to two|to carry|carry the',
  'walk as much|nothing but walking|is walking|companion to running|supplies the running|a bike or',
].join('|'), 'g')

const LENGTH = /\b(four|six|eight|ten|twelve) weeks/
const WORDS = { 4: 'four', 6: 'six', 8: 'eight', 10: 'ten', 12: 'twelve' }

function contentsOf(plan) {
  const methods = plan.sessions.flatMap(session => session.items.flatMap(item => item.block?.method ?? []))
  return [...mainIds(plan.sessions), ...methods, ...gearOf(plan, library)].join(' ')
}

function offenders(isWrong) {
  return plans.filter(plan => isWrong(plan.description.toLowerCase(), plan)).map(plan => plan.id)
}

describe('a description', () => {
  it('names only exercises, methods and equipment that the plan holds', () => {
    const broken = plans.flatMap((plan) => {
      const text = plan.description.toLowerCase().replace(NOT_PROMISES, '')
      return PROMISES
        .filter(([said]) => new RegExp(`\\b(?:${said})s?\\b`).test(text))
        .filter(([, held]) => !new RegExp(held).test(contentsOf(plan)))
        .map(([said]) => `${plan.id}: ${said}`)
    })
    expect(broken).toEqual([])
  })

  it('promises half an hour only where every session fits, in every phase', () => {
    const promise = /(?<!jog for )half an hour/
    expect(offenders((text, plan) => promise.test(text) && longestMinutes(plan, library) > 30)).toEqual([])
  })

  it('promises no jumping only where nothing is high impact', () => {
    const jumps = plan => plan.sessions.some(({ items }) => items.some(item => library.get(item.exerciseId).highImpact))
    const promise = /no jump|any jump|no impact|low-impact|single landing/
    expect(offenders((text, plan) => promise.test(text) && jumps(plan))).toEqual([])
  })

  it('gives the plan’s own length', () => {
    const stated = text => text.replace('three months', 'twelve weeks').match(LENGTH)?.[1]
    expect(offenders((text, plan) => stated(text) && stated(text) !== WORDS[plan.weeks])).toEqual([])
  })

  it('claims no expert, proof or guarantee', () => {
    expect(offenders(text => /expert|proven|scientific|guarantee|melt|torch/.test(text))).toEqual([])
  })
})

describe('a blueprint', () => {
  it('favours only exercises that end up in its plan', () => {
    const unused = BLUEPRINTS.flatMap(({ id, favour = [] }, index) =>
      favour.filter(exerciseId => !mainIds(plans[index].sessions).includes(exerciseId)).map(one => `${id}: ${one}`))
    expect(unused).toEqual([])
  })
})
