import { reviewCataloguePlan } from '@workout-plan/core/coaching/catalogue-review'
import { adviseOnPlan } from '@workout-plan/core/coaching/review'
import { buildLibrary } from '@workout-plan/core/exercise/library'
import { GOALS, LEVELS, METHODS } from '@workout-plan/core/model/vocabulary'
import { describe, expect, it } from 'vitest'
import { z } from 'zod'

import { buildCatalogue } from './catalogue'
import { gearOf, longestMinutes, mainIds } from './plans/testing/plan-facts'

const { exercises, plans } = buildCatalogue()
const library = buildLibrary(exercises)
const free = plans.filter(plan => plan.isFree)
const shelves = GOALS.flatMap(goal => LEVELS.map(level => ({ goal, level })))

function matching(list, wanted) {
  return list.filter(plan => Object.entries(wanted).every(([key, value]) => plan[key] === value))
}

/** The ids of plans that share a key with another. */
function clashes(keyOf) {
  const byKey = new Map()
  plans.forEach(plan => byKey.set(keyOf(plan), [...byKey.get(keyOf(plan)) ?? [], plan.id]))
  return [...byKey.values()].filter(ids => ids.length > 1)
}

describe('what the catalogue offers', () => {
  it('holds 320 plans, 45 of them free', () => {
    expect(plans).toHaveLength(320)
    expect(free).toHaveLength(45)
  })

  it.each(shelves)('has two plans for any number of days, and free ones for 2, 3 and 4: $goal, $level', (shelf) => {
    for (const daysPerWeek of [1, 2, 3, 4, 5, 6, 7])
      expect(matching(plans, { ...shelf, daysPerWeek }).length, `${daysPerWeek} days`).toBeGreaterThanOrEqual(2)
    for (const daysPerWeek of [2, 3, 4])
      expect(matching(free, { ...shelf, daysPerWeek }).length, `${daysPerWeek} days, free`).toBeGreaterThanOrEqual(1)
  })

  it.each(METHODS)('has 25 plans of %s, and a free one', (method) => {
    expect(matching(plans, { method }).length).toBeGreaterThanOrEqual(25)
    expect(matching(free, { method }).length).toBeGreaterThanOrEqual(1)
  })

  it.each(GOALS)('serves a full gym, dumbbells alone, no equipment and half an hour for %s', (goal) => {
    const ofGoal = matching(plans, { goal })
    const kits = ofGoal.map(plan => gearOf(plan, library).join())
    expect(kits.some(kit => /barbell.*cable.*machine/.test(kit))).toBe(true)
    expect(kits).toContain('dumbbell')
    expect(kits).toContain('')
    expect(ofGoal.filter(plan => longestMinutes(plan, library) <= 30).length).toBeGreaterThanOrEqual(2)
  })
})

describe('every plan', () => {
  it('passes every coaching rule', () => {
    const findings = plans.flatMap(plan => reviewCataloguePlan(plan, library).map(one => `${plan.id}: ${one.message}`))
    expect(findings).toEqual([])
  })

  it('draws no advice when it is copied into the editor', () => {
    expect(plans.filter(plan => adviseOnPlan(plan.sessions, plan, library).length > 0).map(plan => plan.id)).toEqual([])
  })

  it('has an id, a title and sentences of its own', () => {
    expect(clashes(plan => plan.id)).toEqual([])
    expect(clashes(plan => plan.title.toLowerCase().replace(/[^a-z]|\b(?:i+|iv|v)$/g, ''))).toEqual([])
    const sentences = plans.flatMap(plan => plan.description.split(/(?<=\.) /))
    expect(sentences.filter((sentence, index) => sentences.indexOf(sentence) !== index)).toEqual([])
  })

  it('has sessions of its own, even with the numbers and the order of days left aside', () => {
    expect(clashes(plan => plan.sessions.map(session => mainIds([session]).join()).sort().join('|'))).toEqual([])
  })

  it('shares at most 70 % of its main exercises with another of its goal, level, days and method', () => {
    const tooAlike = plans.flatMap((plan) => {
      const { goal, level, daysPerWeek, method } = plan
      const own = [...new Set(mainIds(plan.sessions))]
      const shareWith = other => own.filter(id => mainIds(other.sessions).includes(id)).length / own.length
      return matching(plans, { goal, level, daysPerWeek, method })
        .filter(other => other !== plan && shareWith(other) > 0.7)
        .map(other => `${plan.id} ~ ${other.id}`)
    })
    expect(tooAlike).toEqual([])
  })

  it('says what changes in each of its phases', () => {
    expect(plans.filter(plan => plan.phases.some(phase => !phase.note)).map(plan => plan.id)).toEqual([])
  })

  it('has UUIDs for its sessions, and ids for its items, that nothing else has', () => {
    const sessions = plans.flatMap(plan => plan.sessions)
    const ids = sessions.flatMap(session => [session.id, ...session.items.map(item => item.id)])
    expect(sessions.filter(session => !z.uuid().safeParse(session.id).success)).toEqual([])
    expect(new Set(ids).size).toBe(ids.length)
  })

  it('comes out the same every time', () => {
    expect(buildCatalogue().plans).toStrictEqual(plans)
  })
})
