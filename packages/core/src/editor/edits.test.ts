import { describe, expect, it } from 'vitest'

import { formatTarget } from '../plan/item-target'
import { draftWith, editContext, exercises, firstItems, library } from '../testing/editing'
import { estimateMinutes, estimateSeconds } from '../timeline/estimate'
import { blocksOf } from '../timeline/groups'
import { addExercises, addItems, addToBlock, groupItems, ungroup } from './blocks'
import { changesBetween } from './changes'
import { convertDraft } from './convert'
import { nameForCopy } from './copies'
import { newEasyItems, newItems } from './defaults'
import { fitToGear, outOfReach } from './fit-gear'
import { record, startHistory, undo } from './history'
import { duplicateItems, moveBlock, moveItem, removeItems, replaceExercise } from './items'
import { addSession, describeSession, duplicateSession, moveSession, moveToSession, sessionToShow } from './sessions'
import { shortenTo } from './shorten'
import { suggestHatfield } from './suggestions'

import type { Gear, Method } from '../model/vocabulary'
import type { DraftItem } from './draft'

const context = editContext()
const build = (method: Method, ...ids: string[]) => newItems(method, exercises(...ids), context)
const shape = (items: DraftItem[]) => blocksOf(items).map(block => block.items.map(item => item.exerciseId).join('+'))
const rests = (items: DraftItem[]) => items.map(item => item.restSec)
const idsOf = (items: DraftItem[], ...names: string[]) => items.filter(i => names.includes(i.exerciseId)).map(i => i.id)

describe('defaults', () => {
  it('fits reps and rest to the goal and the exercise', () => {
    const items = build('classic', 'squat', 'curl', 'plank', 'run', 'stretch')
    expect(items.map(formatTarget)).toEqual(['3 × 8–12', '3 × 10–15', '3 × 30 s', '10 min', '60 s'])
    expect(rests(items)).toEqual([120, 60, 60, 0, 0])
    const [squat] = newItems('classic', exercises('squat'), editContext('lose_weight'))
    expect(squat).toMatchObject({ reps: 12, repsMax: 15, restSec: 60 })
  })

  it('splits Tabata into four-minute blocks of four, two or one', () => {
    const items = build('tabata', 'burpee', 'push-up', 'air-squat', 'plank', 'goblet', 'run', 'curl')
    expect(blocksOf(items).map(block => block.items.length)).toEqual([4, 2, 1])
    expect(blocksOf(items).map(block => estimateSeconds(block.items, library))).toEqual([240, 240, 240])
  })

  it('pairs supersets, and leaves an odd exercise on its own', () => {
    const items = build('supersets', 'bench', 'row', 'curl')
    expect(shape(items)).toEqual(['bench+row', 'curl'])
    expect(rests(items)).toEqual([0, 90, 60])
  })

  it('makes a Hatfield block of each muscle, and never a single-joint exercise heavy', () => {
    const items = build('hatfield', 'bench', 'floor-press', 'fly', 'curl')
    expect(shape(items)).toEqual(['bench+floor-press+fly', 'curl'])
    expect(items.map(item => item.tier)).toEqual(['heavy', 'moderate', 'slow', 'slow'])
  })

  it.each(['circuit', 'hatfield'] as const)('builds the same %s block one exercise at a time', (method) => {
    const ids = ['bench', 'floor-press', 'fly']
    const session = ids.reduce(
      (soFar, id) => addExercises(soFar, method, exercises(id), context),
      draftWith(method, [], context).sessions[0]!,
    )
    expect(shape(session.items)).toEqual([ids.join('+')])
    expect(session.items.map(formatTarget)).toEqual(build(method, ...ids).map(formatTarget))
  })

  it('puts a warm-up first and new work before the cool-down', () => {
    let session = draftWith('classic', ['squat'], context).sessions[0]!
    session = addItems(session, newEasyItems('cooldown', exercises('stretch'), context.newId))
    session = addItems(session, newEasyItems('warmup', exercises('run', 'air-squat'), context.newId))
    session = addExercises(session, 'classic', exercises('row'), context)
    expect(shape(session.items)).toEqual(['run', 'air-squat', 'squat', 'row', 'stretch'])
    expect(estimateSeconds(session.items.slice(0, 2), library)).toBe(300)
  })

  it('suggests heavy, moderate and slow exercises from the equipment at hand', () => {
    const names = (gear: Gear[]) => suggestHatfield('chest', context, gear).map(e => e.id)
    expect(names(['barbell', 'dumbbell', 'cable'])).toEqual(['bench', 'floor-press', 'fly'])
    expect(names([])).toEqual(['push-up'])
  })
})

describe('blocks', () => {
  it('groups items that stand apart, keeps their reps, and gives the rests back on ungrouping', () => {
    const items = build('classic', 'bench', 'curl', 'row')
    const grouped = groupItems(items, idsOf(items, 'bench', 'row'), 'supersets', context.newId)
    expect(shape(grouped)).toEqual(['bench+row', 'curl'])
    expect(rests(grouped)).toEqual([0, 120, 60])
    expect(grouped.map(formatTarget)).toEqual(['3 × 8–12', '3 × 8–12', '3 × 10–15'])
    const apart = ungroup(grouped, grouped[0]!.block!.id)
    expect([shape(apart), rests(apart)]).toEqual([['bench', 'row', 'curl'], [120, 120, 60]])
  })

  it('keeps the rest after a pair when its halves swap', () => {
    const items = build('supersets', 'bench', 'row')
    const swapped = moveItem(items, items[1]!.id, 0)
    expect([shape(swapped), rests(swapped)]).toEqual([['row+bench'], [0, 90]])
  })

  it('ends a superset that loses its partner', () => {
    const items = build('supersets', 'bench', 'row')
    const [left] = removeItems(items, idsOf(items, 'row'))
    expect([left!.block, left!.restSec]).toEqual([undefined, 90])
  })

  it('passes an item over a block, and lets a member leave it', () => {
    const items = [build('classic', 'curl'), build('circuit', 'squat', 'bench', 'row'), build('classic', 'fly')].flat()
    expect(shape(moveItem(items, items[0]!.id, 1))).toEqual(['squat+bench+row', 'curl', 'fly'])
    expect(shape(moveItem(items, items[4]!.id, 3))).toEqual(['curl', 'fly', 'squat+bench+row'])
    expect(shape(moveItem(items, items[2]!.id, 0))).toEqual(['bench', 'curl', 'squat+row', 'fly'])
    expect(shape(moveBlock(items, items[1]!.block!.id, -1))).toEqual(['squat+bench+row', 'curl', 'fly'])
  })

  it('keeps a Tabata at four minutes when an exercise joins or goes', () => {
    const items = build('tabata', 'burpee')
    const joined = addToBlock(items, items[0]!.block!.id, exercises('push-up'), context)
    expect([shape(joined), estimateSeconds(joined, library)]).toEqual([['burpee+push-up'], 240])
    expect(estimateSeconds(removeItems(joined, idsOf(joined, 'burpee')), library)).toBe(240)
  })

  it('duplicates a whole block as a block of its own', () => {
    const items = build('tabata', 'burpee', 'push-up')
    expect(shape(duplicateItems(items, items.map(item => item.id), context.newId)))
      .toEqual(['burpee+push-up', 'burpee+push-up'])
  })

  it('keeps the numbers on a replacement, unless a hold replaces a lift or a lift a hold', () => {
    const [squat, goblet, plank] = exercises('squat', 'goblet', 'plank')
    const item = { ...build('classic', 'squat')[0]!, sets: 5 }
    expect(formatTarget(replaceExercise(item, goblet!, squat))).toBe('5 × 8–12')
    const held = replaceExercise(item, plank!, squat)
    expect([formatTarget(held), formatTarget(replaceExercise(held, squat!, plank))]).toEqual(['5 × 30 s', '5 × 8–12'])
  })
})

describe('sessions', () => {
  it('names new sessions and copies without repeating a name', () => {
    const one = draftWith('classic', ['squat'], context)
    const id = one.sessions[0]!.id
    const { newId } = context
    const draft = addSession(duplicateSession(duplicateSession(one, id, newId), id, newId), newId)
    expect(draft.sessions.map(session => session.name)).toEqual(['Day 1', 'Day 1 copy 2', 'Day 1 copy', 'Day 4'])
    expect(nameForCopy('💪🏽'.repeat(60), [])).toBe(`${'💪🏽'.repeat(55)} copy`)
  })

  it('leaves the weekdays in order when sessions move', () => {
    let draft = addSession(draftWith('classic', ['squat'], context), context.newId)
    draft.sessions.forEach(({ id }, index) => draft = describeSession(draft, id, { day: index * 3 }))
    expect(moveSession(draft, draft.sessions[1]!.id, 0).sessions.map(({ name, day }) => [name, day]))
      .toEqual([['Day 2', 0], ['Day 1', 3]])
  })

  it('moves items to another session, a whole block as a block', () => {
    const draft = addSession(draftWith('supersets', ['bench', 'row', 'curl'], context), context.newId)
    const [from, to] = draft.sessions.map(session => session.id) as [string, string]
    const next = moveToSession(draft, { from, to, itemIds: idsOf(firstItems(draft), 'bench', 'row') }, context.newId)
    expect(next.sessions.map(session => shape(session.items))).toEqual([['curl'], ['bench+row']])
  })
})

describe('history', () => {
  it('undoes the keystrokes in one field as one step, and forgets what was undone after a new edit', () => {
    const start = draftWith('classic', ['squat'], context)
    const names = ['L', 'Le', 'Legs']
    const typed = names.reduce((soFar, name) => record(soFar, { ...start, name }, 'name'), startHistory(start))
    expect(undo(typed).present).toBe(start)
    expect(record(undo(typed), { ...start, name: 'Arms' }, 'name')).toMatchObject({ past: [start], future: [] })
  })

  it('shows the session that an edit or its undoing changed', () => {
    const one = draftWith('classic', ['squat'], context)
    const two = addSession(one, context.newId)
    const [first, second] = two.sessions.map(session => session.id)
    expect(sessionToShow(one, two, first)).toBe(second)
    expect(sessionToShow(two, one, second)).toBe(first)
    expect(sessionToShow(two, { ...two, name: 'Other' }, second)).toBe(second)
  })
})

describe('adaptations', () => {
  it('converts the main work and keeps notes and the warm-up', () => {
    const draft = draftWith('classic', ['fly', 'squat', 'bench'], context)
    const warmUp = newEasyItems('warmup', exercises('run'), context.newId)
    draft.sessions[0]!.items = [...warmUp, ...firstItems(draft).map(item => ({ ...item, note: item.exerciseId }))]
    const items = firstItems(convertDraft(draft, 'hatfield', context))
    expect(shape(items)).toEqual(['run', 'bench+fly', 'squat'])
    expect(items[0]).toBe(warmUp[0])
    expect(items.slice(1).map(item => item.note)).toEqual(['bench', 'fly', 'squat'])
  })

  it('swaps what the gym lacks without doubling an exercise, and keeps what has no stand-in', () => {
    const draft = draftWith('classic', ['squat', 'bench', 'floor-press', 'row'], context)
    const fitted = fitToGear(draft, context, ['dumbbell'])
    expect(shape(firstItems(fitted))).toEqual(['goblet', 'push-up', 'floor-press', 'row'])
    expect(outOfReach(fitted, context, ['dumbbell']).map(exercise => exercise.id)).toEqual(['row'])
    expect(changesBetween(draft, fitted)[0]!.changes.map(({ before }) => before.exerciseId)).toEqual(['squat', 'bench'])
    expect(fitToGear(draft, context, ['barbell', 'dumbbell'])).toBe(draft)
  })

  it('shortens by sets first, then by single-joint exercises', () => {
    const items = build('classic', 'squat', 'curl', 'bench', 'row')
    expect(estimateMinutes(items, library)).toBe(28)
    expect(shortenTo(items, 30, library)).toEqual(items)
    expect(shortenTo(items, 25, library).map(item => item.sets)).toEqual([3, 3, 2, 2])
    expect(shape(shortenTo(items, 15, library))).toEqual(['squat', 'bench', 'row'])
  })

  it('drops whole Tabata blocks, never rounds of one', () => {
    const items = [...build('tabata', 'burpee'), ...build('tabata', 'push-up'), ...build('tabata', 'air-squat')]
    expect(shortenTo(items, 10, library)).toEqual(items.slice(0, 2))
  })
})
