import fc from 'fast-check'
import { expect, it } from 'vitest'

import { GEAR, METHODS } from '../model/vocabulary'
import { draftWith, editContext, EXERCISE_IDS, exercises, firstItems, library } from '../testing/editing'
import { estimateMinutes } from '../timeline/estimate'
import { blocksOf } from '../timeline/groups'
import { roundsOf } from '../timeline/steps'
import { beginWorkout, briefingOf } from '../workout/begin'
import { logOf } from '../workout/finish'
import { workoutLogSchema } from '../workout/log-schema'
import { nextEffort } from '../workout/progress'
import { reduceWorkout } from '../workout/reducer'
import { addExercises, addItems, addToBlock, groupItems, ungroup } from './blocks'
import { convertDraft } from './convert'
import { newEasyItems, setMeasure } from './defaults'
import { editItems, editSession, ITEM_NUMBERS } from './draft'
import { fitToGear } from './fit-gear'
import { record, redo, startHistory, undo } from './history'
import { changeItems, duplicateItems, moveBlock, moveItem, removeItems, replaceExercise } from './items'
import { typeNumber } from './numbers'
import { addSession, duplicateSession, moveSession, moveToSession, removeSession } from './sessions'
import { shortenTo } from './shorten'
import { checkDraft } from './validate'

import type { PlanSession } from '../plan/schema'
import type { Draft, DraftItem, EditContext } from './draft'

const exerciseIds = fc.array(fc.constantFrom(...EXERCISE_IDS), { minLength: 1, maxLength: 5 })
const method = fc.constantFrom(...METHODS)

const choice = fc.record({
  edit: fc.nat(),
  at: fc.nat(),
  to: fc.nat(12),
  picks: fc.array(fc.nat(), { minLength: 1, maxLength: 4 }),
  exerciseIds,
  method,
  gear: fc.subarray([...GEAR]),
  field: fc.constantFrom(...ITEM_NUMBERS),
  text: fc.oneof({ weight: 6, arbitrary: fc.integer({ min: 5, max: 12 }).map(String) }, fc.constantFrom('', '0', 'x')),
})

const choices = fc.array(choice, { maxLength: 30, size: 'max' })

type Choice = typeof choice extends fc.Arbitrary<infer T> ? T : never

const isMain = ({ role }: { role: string }) => role === 'main'

function nth<T>(list: T[], index: number) {
  return list[index % list.length]
}

function applyChoice(draft: Draft, chosen: Choice, context: EditContext): Draft {
  const { newId } = context
  const session = nth(draft.sessions, chosen.at)
  if (!session)
    return addSession(draft, newId)
  const ids = chosen.picks.flatMap(pick => nth(session.items, pick)?.id ?? [])
  const blockId = nth(blocksOf(session.items), chosen.to)?.id ?? ''
  const added = exercises(...chosen.exerciseIds)
  const role = chosen.to % 2 ? 'warmup' : 'cooldown'
  const onItems = (edit: (items: DraftItem[]) => DraftItem[]) => () => editItems(draft, session.id, edit)
  const onChosen = (change: (item: DraftItem) => DraftItem) => onItems(items => changeItems(items, ids, change))
  return nth([
    () => addSession(draft, newId),
    () => duplicateSession(draft, session.id, newId),
    () => moveSession(draft, session.id, chosen.to),
    () => removeSession(draft, session.id),
    () => moveToSession(draft, { from: session.id, to: nth(draft.sessions, chosen.to)!.id, itemIds: ids }, newId),
    () => convertDraft(draft, chosen.method, context),
    () => fitToGear(draft, context, chosen.gear),
    () => editSession(draft, session.id, old => addExercises(old, chosen.method, added, context)),
    () => editSession(draft, session.id, old => addItems(old, newEasyItems(role, added, newId))),
    onItems(items => addToBlock(items, blockId, added, context)),
    onItems(items => groupItems(items, ids, chosen.to % 2 ? 'supersets' : 'circuit', newId)),
    onItems(items => ungroup(items, blockId)),
    onItems(items => moveBlock(items, blockId, chosen.at % 2 ? 1 : -1)),
    onItems(items => moveItem(items, ids[0] ?? '', chosen.to)),
    onItems(items => duplicateItems(items, ids, newId)),
    onItems(items => removeItems(items, ids)),
    onItems(items => shortenTo(items, chosen.to * 3, library)),
    onChosen(item => replaceExercise(item, added[0]!, library.get(item.exerciseId))),
    onChosen(item => setMeasure(item, chosen.to % 2 ? 'reps' : 'time')),
    onChosen(item => typeNumber(item, chosen.field, chosen.text)),
  ], chosen.edit)!()
}

function deepFreeze<T>(value: T): T {
  if (typeof value === 'object' && value !== null)
    Object.values(Object.freeze(value)).forEach(deepFreeze)
  return value
}

/** Every draft is frozen, so an edit that changed an earlier one would throw. */
const editRuns = fc.tuple(method, exerciseIds, choices).map(([first, ids, run]) => {
  const context = editContext()
  const start = deepFreeze(draftWith(first, ids, context))
  const history = run.reduce((soFar, chosen) => record(
    soFar,
    deepFreeze(applyChoice(soFar.present, chosen, context)),
    chosen.at % 3 ? undefined : chosen.field,
  ), startHistory(start))
  return { start, history, drafts: [...history.past, history.present] }
})

it('undoes any run of edits to the start, and redoes it to the end', () => {
  fc.assert(fc.property(editRuns, ({ start, history }) => {
    const undone = history.past.reduce(undo, history)
    expect(undone.present).toBe(start)
    expect(undo(undone)).toBe(undone)
    expect(undone.future.reduce(redo, undone).present).toBe(history.present)
  }))
})

it('never repeats an id or splits a block', () => {
  fc.assert(fc.property(editRuns, ({ drafts }) => drafts.every(({ sessions }) => {
    const items = sessions.flatMap(session => session.items)
    const blocks = sessions.flatMap(session => blocksOf(session.items).filter(block => block.items[0]!.block))
    const ids = [...sessions, ...items, ...blocks].map(({ id }) => id)
    return new Set(ids).size === ids.length
  })))
})

it('is refused only for an empty part or for what was typed', () => {
  fc.assert(fc.property(editRuns, ({ history: { present } }) => {
    const checked = checkDraft(present)
    const items = present.sessions.flatMap(session => session.items)
    return checked.ok || checked.errors.every(({ itemId }) => !itemId || items.find(item => item.id === itemId)!.typed)
  }))
})

/** Does what the player asks for next, and lets each timer run out, until it asks for nothing. */
function play(session: PlanSession) {
  let now = { timerMs: 0, wallMs: 0 }
  const briefings = session.items.map(item => briefingOf(item.exerciseId, library))
  const facts = { id: 'w', startedAtMs: 0, localDate: '1970-01-01' }
  let workout = beginWorkout({ ...facts, session, briefings, gym: { unit: 'kg' } })
  for (let next = nextEffort(workout); next; next = nextEffort(workout)) {
    workout = next.kind === 'work'
      ? reduceWorkout(workout, { type: 'startRun', ref: next }, now)
      : reduceWorkout(workout, { type: 'tick', refs: [next] }, now)
    now = { timerMs: now.timerMs + 1e8, wallMs: now.wallMs + 1e8 }
    workout = reduceWorkout(workout, { type: 'settleRounds', done: true }, now)
  }
  return workoutLogSchema.parse(logOf(workout, now.wallMs))
}

it('plays every plan that saves to a completed log of all its main work', () => {
  let played = 0
  fc.assert(fc.property(editRuns, ({ history }) => {
    const checked = checkDraft({ ...history.present, sessions: history.present.sessions.filter(s => s.items.length) })
    for (const session of checked.ok ? checked.plan.sessions : []) {
      const { status, sets } = play(session)
      const planned = session.items.filter(isMain).reduce((total, item) => total + item.sets * roundsOf(item), 0)
      expect([status, sets.filter(isMain).length]).toEqual(['completed', planned])
      played++
    }
  }))
  expect(played).toBeGreaterThan(100)
})

it('shortens to the time asked for or as far as it goes, and leaves warm-up and cool-down alone', () => {
  fc.assert(fc.property(editRuns, fc.integer({ min: 5, max: 40 }), ({ drafts }, minutes) => {
    const items = firstItems(drafts.filter(draft => draft.sessions.length > 0).at(-1)!)
    const short = shortenTo(items, minutes, library)
    const floor = estimateMinutes(shortenTo(items, 0, library), library)
    expect(estimateMinutes(short, library)).toBeLessThanOrEqual(Math.max(minutes, floor))
    expect(short.filter(item => !isMain(item))).toEqual(items.filter(item => !isMain(item)))
  }))
})
