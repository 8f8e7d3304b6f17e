import { hasGearFor } from '@workout-plan/core/exercise/library'
import { exerciseSchema } from '@workout-plan/core/exercise/schema'
import { EQUIPMENT, GEAR } from '@workout-plan/core/model/vocabulary'
import { expect, it } from 'vitest'

import { EXERCISES } from './library'

const MAJOR_AREAS = [['chest'], ['back'], ['shoulders'], ['quads'], ['hamstrings', 'glutes']]
const GYMS = { 'a full gym': GEAR, 'dumbbells alone': ['dumbbell'], 'no equipment': [] }

const repeated = values => values.filter((value, index) => values.indexOf(value) !== index)
const idsWhere = test => EXERCISES.filter(test).map(({ id }) => id)

it('holds at least 120 valid exercises, with something for each piece of equipment', () => {
  expect(EXERCISES.length).toBeGreaterThanOrEqual(120)
  expect(EXERCISES.map(exercise => exerciseSchema.parse(exercise))).toEqual(EXERCISES)
  expect(new Set(EXERCISES.map(({ equipment }) => equipment))).toEqual(new Set(EQUIPMENT))
})

it('gives each exercise an id, names and three to five cues of its own', () => {
  expect(idsWhere(({ id }) => !/^[a-z]+(?:-[a-z]+)*$/.test(id))).toEqual([])
  expect(idsWhere(({ cues, aliases }) => cues.length < 3 || cues.length > 5 || aliases.length === 0)).toEqual([])
  expect(repeated(EXERCISES.map(({ id }) => id))).toEqual([])
  expect(repeated(EXERCISES.flatMap(({ name, aliases }) => [name, ...aliases].map(text => text.toLowerCase()))))
    .toEqual([])
  expect(idsWhere(({ cues }) => repeated(cues).length > 0)).toEqual([])
  expect(repeated(EXERCISES.map(({ cues }) => cues.slice(0, 2).join()))).toEqual([])
})

it('has no attributes that contradict each other', () => {
  expect(idsWhere(({ muscleGroup, secondaryMuscles }) => secondaryMuscles.includes(muscleGroup))).toEqual([])
  expect(idsWhere(({ loadsSpine, intervalSafe }) => loadsSpine && intervalSafe)).toEqual([])
  expect(idsWhere(({ needs, loadKind }) => needs.length === 0 && loadKind !== 'bodyweight')).toEqual([])
})

it.each(Object.entries(GYMS))('lets a beginner train every major muscle with %s', (_, gear) => {
  const open = EXERCISES.filter(({ needs, minLevel, highImpact, timed }) =>
    hasGearFor(needs, gear) && minLevel === 'beginner' && !highImpact && !timed)
  const untrained = [...MAJOR_AREAS, ['core']]
    .filter(area => !open.some(({ muscleGroup }) => area.includes(muscleGroup)))
  expect(untrained).toEqual([])
})

it.each(Object.entries(GYMS).slice(0, 2))('has a Hatfield block’s two compounds and isolation with %s', (_, gear) => {
  for (const area of MAJOR_AREAS) {
    const open = EXERCISES.filter(({ needs, muscleGroup, timed }) =>
      hasGearFor(needs, gear) && area.includes(muscleGroup) && !timed)
    const loadedCompounds = open.filter(({ compound, loadKind }) => compound && loadKind === 'external')
    expect(loadedCompounds.length, area.join()).toBeGreaterThanOrEqual(2)
    expect(open.some(({ compound }) => !compound), area.join()).toBe(true)
  }
})
