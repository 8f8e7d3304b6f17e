import { planItemSchema } from '../plan/schema'
import { readNumber } from '../units/typed-number'
import { ITEM_NUMBERS } from './draft'

import type { PlanItem } from '../plan/schema'
import type { DraftItem, ItemNumber } from './draft'

export type ItemErrors = Partial<Record<keyof PlanItem, string>>

const ANY_NUMBER = { label: '', range: { min: 0, max: Infinity } }

/** What a blank field stands for. NaN fails the schema with the field's own message. */
const BLANK: Record<ItemNumber, number | undefined> = {
  sets: Number.NaN,
  reps: Number.NaN,
  repsMax: undefined,
  workSec: Number.NaN,
  rounds: undefined,
  restSec: 0,
  setRestSec: undefined,
}

function valueOf(field: ItemNumber, text: string): number | undefined {
  const read = readNumber(text, ANY_NUMBER)
  return read.ok ? read.value ?? BLANK[field] : Number.NaN
}

/** The item as its fields read, valid or not. */
export function asTyped({ typed, ...item }: DraftItem): PlanItem {
  return ITEM_NUMBERS.reduce((soFar, field) => {
    const text = typed?.[field]
    return text === undefined ? soFar : { ...soFar, [field]: valueOf(field, text) }
  }, item)
}

export function itemErrors(item: DraftItem): ItemErrors {
  const issues = planItemSchema.safeParse(asTyped(item)).error?.issues ?? []
  return Object.fromEntries([...issues].reverse().map(issue => [issue.path[0], issue.message]))
}

export function numberText(item: DraftItem, field: ItemNumber): string {
  return item.typed?.[field] ?? String(item[field] ?? '')
}

export function takesNumber(item: DraftItem, field: ItemNumber): boolean {
  const foreign: ItemNumber[] = item.workSec === undefined ? ['workSec', 'rounds'] : ['reps', 'repsMax']
  return !foreign.includes(field)
}

/** Reps raised past the top of their range end the range: 15 typed into 8–12 means 15. */
function dropPassedRange(item: DraftItem): DraftItem {
  const passed = item.typed?.repsMax === undefined && (item.reps ?? 0) > (item.repsMax ?? Infinity)
  return passed ? { ...item, repsMax: undefined } : item
}

/** Takes over each waiting text that reads as a valid number. Text stays only where the number would show otherwise. */
function settle(item: DraftItem): DraftItem {
  const errors = itemErrors(item)
  return ITEM_NUMBERS.reduce((soFar, field) => {
    const text = item.typed?.[field]
    if (text === undefined || errors[field] !== undefined)
      return soFar
    const value = valueOf(field, text)
    const typed = { ...soFar.typed, [field]: text === String(value ?? '') ? undefined : text }
    return { ...soFar, [field]: value, typed }
  }, item)
}

/** Takes a field's text after a keystroke. */
export function typeNumber(item: DraftItem, field: ItemNumber, text: string): DraftItem {
  return takesNumber(item, field) ? dropPassedRange(settle({ ...item, typed: { ...item.typed, [field]: text } })) : item
}
