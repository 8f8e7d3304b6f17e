import { isIntervalMethod } from '../methods/presets'
import { effortKey, isEffort, stepsOf } from '../timeline/steps'

import type { Method } from '../model/vocabulary'
import type { PlanItem } from '../plan/schema'
import type { EffortStep, Step } from '../timeline/steps'

export interface Counter {
  unit: 'Round' | 'Station' | 'Exercise' | 'Set' | 'Block' | 'Lap'
  /** Starts at 1. */
  at: number
  of: number
}

/** Where an effort stands in its session, in the words of its method. */
export interface Place {
  item: PlanItem
  method: Method
  inner: Counter
  outer?: Counter
  /** The last effort of a Tabata or HIIT block, or of a circuit's lap. */
  endsBlock: boolean
}

export type Places = ReadonlyMap<string, Place>

/** One pass through a group: a Tabata block, a circuit's lap or a plain set. */
interface Pass {
  first: PlanItem
  groupIndex: number
  setIndex: number
  efforts: { step: EffortStep, item: PlanItem }[]
}

function methodOf(item: PlanItem): Method {
  return item.block?.method ?? 'classic'
}

function isIntervalBlock({ first }: Pass): boolean {
  return first.role === 'main' && isIntervalMethod(methodOf(first))
}

/** A warm-up or a cool-down is one pass, however its drills are grouped. */
function continues(pass: Pass, step: EffortStep, item: PlanItem): boolean {
  if (item.role !== 'main')
    return pass.first.role === item.role
  return pass.groupIndex === step.groupIndex && pass.setIndex === step.setIndex
}

function passesOf(items: readonly PlanItem[], steps: readonly Step[]): Pass[] {
  const itemsById = new Map(items.map(item => [item.id, item]))
  const passes: Pass[] = []
  for (const step of steps.filter(isEffort)) {
    const item = itemsById.get(step.itemId)
    const open = passes.at(-1)
    if (item && open && continues(open, step, item))
      open.efforts.push({ step, item })
    else if (item)
      passes.push({ first: item, groupIndex: step.groupIndex, setIndex: step.setIndex, efforts: [{ step, item }] })
  }
  return passes
}

function countersOf(pass: Pass, passes: readonly Pass[]): { unit: Counter['unit'], outer?: Counter } {
  if (pass.first.role !== 'main')
    return { unit: 'Exercise' }
  if (isIntervalBlock(pass)) {
    const blocks = passes.filter(isIntervalBlock)
    return { unit: 'Round', outer: { unit: 'Block', at: blocks.indexOf(pass) + 1, of: blocks.length } }
  }
  const sets = { at: pass.setIndex + 1, of: passes.filter(other => other.groupIndex === pass.groupIndex).length }
  return methodOf(pass.first) === 'circuit'
    ? { unit: 'Station', outer: { unit: 'Lap', ...sets } }
    : { unit: 'Round', outer: { unit: 'Set', ...sets } }
}

/** Keyed by `effortKey`. A rest has the place of the effort that it follows. */
export function placesOf(items: readonly PlanItem[], steps: readonly Step[] = stepsOf(items)): Places {
  const passes = passesOf(items, steps)
  return new Map(passes.flatMap((pass) => {
    const { unit, outer } = countersOf(pass, passes)
    const of = pass.efforts.length
    const isPlainSet = outer?.unit === 'Set'
    return pass.efforts.map(({ step, item }, index): [string, Place] => {
      const counters = isPlainSet && of === 1
        ? { inner: outer }
        : { inner: { unit, at: index + 1, of }, outer: outer && outer.of > 1 ? outer : undefined }
      const endsBlock = item.role === 'main' && !isPlainSet && index === of - 1
      return [effortKey(step), { item, method: methodOf(item), endsBlock, ...counters }]
    })
  }))
}

export function formatCounter({ unit, at, of }: Counter): string {
  return `${unit} ${at} of ${of}`
}
