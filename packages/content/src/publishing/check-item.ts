import { exerciseSchema } from '@workout-plan/core/exercise/schema'
import { newsArticleSchema } from '@workout-plan/core/news/schema'
import { expertPlanSchema } from '@workout-plan/core/plan/schema'
import { z } from 'zod'

import { completeExercise, completePlan, tidyChoices } from './complete-fields'
import { isFields } from './publication'

import type { Fields, PublicationItem } from './publication'
import type { ExerciseLibrary } from '@workout-plan/core/exercise/library'
import type { Exercise } from '@workout-plan/core/exercise/schema'
import type { NewsArticle } from '@workout-plan/core/news/schema'
import type { ExpertPlan } from '@workout-plan/core/plan/schema'

interface Fault {
  path: PropertyKey[]
  message: string
}

function addressField(missing: string): z.ZodString {
  return z.string(missing).max(2000).regex(/^(?:https:\/\/|\/media\/)\S+$/, `${missing}, or give an https:// address`)
}

const publishedExerciseSchema = exerciseSchema.omit({ retired: true }).extend({
  videoUrl: addressField('Add a video of the same name'),
  thumbUrl: addressField('Add a picture of the same name'),
})
const publishedArticleSchema = newsArticleSchema.extend({ imageUrl: addressField('Name a picture under `image`') })

function refuse(faults: Fault[]): void {
  if (faults.length > 0)
    throw new z.ZodRealError(faults.map(fault => ({ code: 'custom', ...fault })))
}

/** The schemas drop fields that they do not know, which here would hide a typing mistake. */
function unknownFields(schema: z.core.$ZodType, value: unknown, path: PropertyKey[] = []): Fault[] {
  if (schema instanceof z.ZodOptional)
    return unknownFields(schema.unwrap(), value, path)
  if (schema instanceof z.ZodArray && Array.isArray(value))
    return value.flatMap((element, index) => unknownFields(schema.element, element, [...path, index]))
  if (!(schema instanceof z.ZodObject) || !isFields(value))
    return []
  return Object.entries(value).flatMap(([name, field]) => Object.hasOwn(schema.shape, name)
    ? unknownFields(schema.shape[name] as z.ZodType, field, [...path, name])
    : [{ path: [...path, name], message: 'There is no such field' }])
}

function parseStrictly<Output>(schema: z.ZodType<Output>, fields: Fields): Output {
  const { data, error } = schema.safeParse(fields, {
    error: ({ input }) => input === undefined ? 'Missing' : undefined,
  })
  refuse([...unknownFields(schema, fields), ...error?.issues ?? []])
  return data as Output
}

/** A file need only hold the fields that change. */
function merged({ id, fields }: PublicationItem, current: Fields = {}): Fields {
  if (fields.id !== undefined && fields.id !== id)
    refuse([{ path: ['id'], message: `The file’s name makes the id “${id}”; remove this field or rename the file` }])
  const { retired: _retired, ...kept } = current
  return { ...kept, ...tidyChoices(fields) as Fields, id }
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
  const plan = parseStrictly(expertPlanSchema, completePlan(merged(item, kept)))
  refuse(planFaults(plan, library))
  return plan
}

export function checkExercise(item: PublicationItem, current?: Fields): Exercise {
  if (!current && Object.keys(item.fields).every(name => name.endsWith('Url')))
    throw new Error(`No exercise has the id “${item.id}”. Rename the file, or add ${item.id}.yaml for a new one`)
  return parseStrictly(publishedExerciseSchema, completeExercise(merged(item, current)))
}

export function checkArticle(item: PublicationItem, current: Fields | undefined, nowMs: number): NewsArticle {
  return parseStrictly(publishedArticleSchema, { publishedAt: new Date(nowMs).toISOString(), ...merged(item, current) })
}
