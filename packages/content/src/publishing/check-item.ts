import { exerciseSchema } from '@workout-plan/core/exercise/schema'
import { newsArticleSchema } from '@workout-plan/core/news/schema'
import { expertPlanSchema } from '@workout-plan/core/plan/schema'
import { z } from 'zod'

import { completeExercise, completePlan } from './complete-fields'
import { parseTyped, refuse } from './parse-typed'

import type { Fault } from './parse-typed'
import type { Fields, PublicationItem } from './publication'
import type { ExerciseLibrary } from '@workout-plan/core/exercise/library'
import type { Exercise } from '@workout-plan/core/exercise/schema'
import type { NewsArticle } from '@workout-plan/core/news/schema'
import type { ExpertPlan } from '@workout-plan/core/plan/schema'

function addressField(missing: string): z.ZodString {
  return z.string(missing).max(2000).regex(/^(?:https:\/\/|\/media\/)\S+$/, `${missing}, or give an https:// address`)
}

const publishedExerciseSchema = exerciseSchema.omit({ retired: true }).extend({
  videoUrl: addressField('Add a video of the same name'),
  thumbUrl: addressField('Add a picture of the same name'),
})
const publishedArticleSchema = newsArticleSchema.extend({ imageUrl: addressField('Name a picture under `image`') })

/** A file need only hold the fields that change. */
function merged({ id, fields }: PublicationItem, current: Fields = {}): Fields {
  if (fields.id !== undefined && fields.id !== id)
    refuse([{ path: ['id'], message: `The file’s name makes the id “${id}”; remove this field or rename the file` }])
  const { retired: _retired, ...kept } = current
  return { ...kept, ...fields, id }
}

function planFaults(plan: ExpertPlan, library: ExerciseLibrary): Fault[] {
  const faults: Fault[] = []
  const ids = new Set<string>()
  const claim = (id: string, path: PropertyKey[]): void => {
    if (ids.has(id))
      faults.push({ path: [...path, 'id'], message: `“${id}” is used twice; leave the id out` })
    ids.add(id)
  }
  plan.sessions.forEach((session, sessionIndex) => {
    claim(session.id, ['sessions', sessionIndex])
    session.items.forEach(({ id, exerciseId }, itemIndex) => {
      const path = ['sessions', sessionIndex, 'items', itemIndex]
      const exercise = library.get(exerciseId)
      claim(id, path)
      if (!exercise || exercise.retired) {
        const message = `“${exerciseId}” is ${exercise ? 'withdrawn' : 'unknown'}`
        faults.push({ path: [...path, 'exerciseId'], message })
      }
    })
  })
  plan.phases.forEach(({ fromWeek }, index) => {
    if (fromWeek > plan.weeks || fromWeek <= (plan.phases[index - 1]?.fromWeek ?? 0))
      faults.push({ path: ['phases', index, 'fromWeek'], message: `Phases go in order within ${plan.weeks} weeks` })
  })
  if (plan.daysPerWeek !== plan.sessions.length)
    faults.push({ path: ['daysPerWeek'], message: `It must equal the number of sessions, ${plan.sessions.length}` })
  return faults
}

export function checkPlan(item: PublicationItem, current: Fields | undefined, library: ExerciseLibrary): ExpertPlan {
  const { daysPerWeek: _days, ...kept } = current ?? {}
  const plan = parseTyped(expertPlanSchema, completePlan(merged(item, kept)))
  refuse(planFaults(plan, library))
  return plan
}

export function checkExercise(item: PublicationItem, current?: Fields): Exercise {
  if (!current && Object.keys(item.fields).every(name => name.endsWith('Url')))
    throw new Error(`No exercise has the id “${item.id}”. Rename the file, or add ${item.id}.yaml for a new one`)
  return parseTyped(publishedExerciseSchema, completeExercise(merged(item, current)))
}

export function checkArticle(item: PublicationItem, current: Fields | undefined, nowMs: number): NewsArticle {
  return parseTyped(publishedArticleSchema, { publishedAt: new Date(nowMs).toISOString(), ...merged(item, current) })
}
