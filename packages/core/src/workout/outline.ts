import { blocksOf, takesTurns } from '../timeline/groups'

import type { Method } from '../model/vocabulary'
import type { WorkoutItem } from './workout'

export interface Entry {
  item: WorkoutItem
  /** Its place in a group that takes turns, such as "A2". */
  seat?: string
  /** On the first item of a method's block. */
  opens?: { method: Method, items: WorkoutItem[] }
  opensCoolDown: boolean
}

export interface Outline {
  /** The optional items before the first main one. */
  warmUp: WorkoutItem[]
  entries: Entry[]
}

/** How a workout reads as a list. */
export function outlineOf(items: readonly WorkoutItem[]): Outline {
  const start = Math.max(0, items.findIndex(item => item.role !== 'warmup' || item.leadsUpTo))
  const blocks = blocksOf(items.slice(start))
  const groups = blocks.filter(block => takesTurns(block.method) && block.items.length > 1)
  const firstCoolDown = items.find(item => item.role === 'cooldown')
  const entries = blocks.flatMap(block => block.items.map((item, index) => ({
    item,
    seat: groups.includes(block) ? `${String.fromCharCode(65 + groups.indexOf(block) % 26)}${index + 1}` : undefined,
    opens: index === 0 && block.method !== 'classic' ? block : undefined,
    opensCoolDown: item === firstCoolDown,
  })))
  return { warmUp: items.slice(0, start), entries }
}
