import { randomUUID } from 'node:crypto'

import { copyPlan } from '@workout-plan/core/editor/copies'
import { fitToGear, outOfReach } from '@workout-plan/core/editor/fit-gear'
import { checkDraft } from '@workout-plan/core/editor/validate'
import { buildLibrary } from '@workout-plan/core/exercise/library'
import { stepsOf } from '@workout-plan/core/timeline/steps'
import { expect, it } from 'vitest'

import { buildCatalogue } from './catalogue'

import type { PlanSession } from '@workout-plan/core/plan/schema'

const { exercises, plans } = buildCatalogue()
const library = buildLibrary(exercises)

function howItPlays({ items }: PlanSession) {
  return stepsOf(items).map(step => `${step.kind} ${step.groupIndex} ${'seconds' in step ? step.seconds : ''}`).join()
}

it('saves a copy of every catalogue plan that plays as the original does', () => {
  for (const plan of plans) {
    const checked = checkDraft(copyPlan(plan, randomUUID))
    expect(checked.ok && checked.plan.sessions.map(howItPlays), plan.id).toEqual(plan.sessions.map(howItPlays))
  }
})

it('fits a copy of every catalogue plan to a pair of dumbbells', () => {
  for (const plan of plans) {
    const context = { library, goal: plan.goal, level: plan.level, newId: randomUUID }
    const fitted = fitToGear(copyPlan(plan, randomUUID), context, ['dumbbell'])
    expect(outOfReach(fitted, context, ['dumbbell']).map(exercise => exercise.id), plan.id).toEqual([])
    expect(checkDraft(fitted).ok, plan.id).toBe(true)
  }
})
