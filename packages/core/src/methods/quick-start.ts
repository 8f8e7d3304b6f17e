import { METHOD_LABELS } from '../model/labels'
import { LIMITS } from '../model/limits'
import { NO_PLAN_ID } from '../model/vocabulary'
import { readNumber } from '../units/typed-number'
import { buildBlock } from './blocks'
import { COOL_DOWN_SEC, DEFAULT_HIIT, matchingPreset, TABATA, TABATA_BLOCK_REST_SEC, WARM_UP_SEC } from './presets'

import type { PlanItem, PlanSession } from '../plan/schema'
import type { NumberRule } from '../units/typed-number'
import type { Interval, IntervalMethod } from './presets'

export const MAX_QUICK_EXERCISES = 8

const WARM_UP_DRILLS = ['march-on-the-spot', 'arm-circles', 'hip-circles', 'squat-to-reach', 'step-jack']
const COOL_DOWN_DRILLS = ['march-on-the-spot', 'quad-stretch', 'hamstring-stretch']

/** A Tabata or HIIT timer that belongs to no plan. */
export interface QuickStart extends Interval {
  method: IntervalMethod
  exerciseIds: string[]
  blocks: number
  blockRestSec: number
  warmUp: boolean
  coolDown: boolean
}

/** The default exercises need no equipment and no jumping. */
export function defaultQuickStart(method: IntervalMethod): QuickStart {
  const { workSec, restSec, rounds } = method === 'tabata' ? TABATA : DEFAULT_HIIT
  return {
    method,
    workSec,
    restSec,
    rounds,
    exerciseIds: [method === 'tabata' ? 'bodyweight-squat' : 'step-back-burpee'],
    blocks: 1,
    blockRestSec: TABATA_BLOCK_REST_SEC,
    warmUp: method === 'hiit',
    coolDown: method === 'hiit',
  }
}

export function warmUpSecOf(interval: Interval): number {
  return matchingPreset(interval)?.warmUpSec ?? WARM_UP_SEC
}

/** Says so where the rounds can't be shared evenly. The timer still runs. */
export function unevenTurns({ exerciseIds: { length }, rounds }: QuickStart): string | undefined {
  if (length > rounds)
    return `There are more exercises than rounds, so only the first ${rounds} will come up.`
  return rounds % length === 0
    ? undefined
    : `${length} exercises can’t share ${rounds} rounds evenly, so the last get one round fewer.`
}

function drills(role: 'warmup' | 'cooldown', exerciseIds: readonly string[], totalSec: number): PlanItem[] {
  return exerciseIds.map(exerciseId => ({
    id: `${role}-${exerciseId}`,
    exerciseId,
    order: 0,
    role,
    sets: 1,
    workSec: totalSec / exerciseIds.length,
    restSec: 0,
    effort: 'easy',
  }))
}

export function quickSession(quick: QuickStart): PlanSession {
  let serial = 0
  const recipe = { method: quick.method, exerciseIds: quick.exerciseIds.slice(0, quick.rounds), interval: quick }
  const main = buildBlock(recipe, () => `quick-${serial++}`)
    .map(item => ({ ...item, sets: quick.blocks, setRestSec: quick.blocks > 1 ? quick.blockRestSec : undefined }))
  const items = [
    ...quick.warmUp ? drills('warmup', WARM_UP_DRILLS, warmUpSecOf(quick)) : [],
    ...main,
    ...quick.coolDown ? drills('cooldown', COOL_DOWN_DRILLS, COOL_DOWN_SEC) : [],
  ]
  return {
    id: NO_PLAN_ID,
    name: `Quick ${METHOD_LABELS[quick.method]}`,
    order: 0,
    kind: 'intervals',
    items: items.map((item, order) => ({ ...item, order })),
  }
}

const FIELD_RULES = {
  workSec: { label: 'Work', range: LIMITS.workSec, suffix: ' seconds' },
  restSec: { label: 'Rest', range: LIMITS.restSec, suffix: ' seconds' },
  rounds: { label: 'Rounds', range: LIMITS.rounds },
  blocks: { label: 'Blocks', range: LIMITS.sets },
  blockRestSec: { label: 'Rest between blocks', range: LIMITS.restSec, suffix: ' seconds' },
} satisfies Partial<Record<keyof QuickStart, NumberRule>>

export type QuickField = keyof typeof FIELD_RULES

export function quickFieldLabel(field: QuickField): string {
  return FIELD_RULES[field].label
}

/** The number in a field, or a message that says what to type. */
export function readQuickField(field: QuickField, text: string): number | string {
  const rule = FIELD_RULES[field]
  const typed = readNumber(text, { ...rule, whole: true })
  if (!typed.ok)
    return typed.message
  return typed.value ?? `${rule.label}: type a number from ${rule.range.min} to ${rule.range.max}`
}
