import { countOf, EFFORT_LABELS, HATFIELD_TIER_LABELS, METHOD_LABELS, ROLE_LABELS } from '../model/labels'
import { blocksOf, takesTurns } from '../timeline/groups'
import { formatDuration } from '../units/duration'
import { formatTarget } from './item-target'

import type { ExerciseLibrary } from '../exercise/library'
import type { Block } from '../timeline/groups'
import type { PlanItem } from './schema'

export interface Section {
  title: string
  items: PlanItem[]
}

function effortOf({ effort }: PlanItem): string | undefined {
  return effort && `${EFFORT_LABELS[effort].toLowerCase()} effort`
}

function turnsOf({ method, items }: Block): string | undefined {
  if (method === 'circuit')
    return countOf(Math.max(...items.map(item => item.sets)), 'lap')
  return takesTurns(method) && items.length > 1 ? 'in turn' : undefined
}

function titleOf(block: Block): string {
  const { method, items } = block
  const role = items[0]?.role ?? 'main'
  if (role !== 'main' || method === 'classic')
    return ROLE_LABELS[role]
  const between = items.at(-1)?.setRestSec
  return [
    method === 'supersets' ? 'Superset' : METHOD_LABELS[method],
    turnsOf(block),
    [...new Set(items.flatMap(item => effortOf(item) ?? []))].join(', '),
    between && `${formatDuration(between)} rest after each`,
  ].filter(Boolean).join(' · ')
}

/** A session as it is read: the warm-up, straight sets and the cool-down each run together; a block stands alone. */
export function sectionsOf(items: readonly PlanItem[]): Section[] {
  const sections: Section[] = []
  for (const block of blocksOf(items)) {
    const title = titleOf(block)
    const open = sections.at(-1)
    if (open?.title === title && Object.values(ROLE_LABELS).includes(title))
      open.items.push(...block.items)
    else
      sections.push({ title, items: block.items })
  }
  return sections
}

/** "3 × 8–12 each side · 90 s rest" */
export function describeItem(item: PlanItem, library: ExerciseLibrary): string {
  const sides = item.workSec === undefined && library.get(item.exerciseId)?.perSide ? ' each side' : ''
  return [
    item.tier && HATFIELD_TIER_LABELS[item.tier],
    formatTarget(item) + sides,
    item.restSec > 0 && `${formatDuration(item.restSec)} rest`,
    item.role === 'main' && !item.block && effortOf(item),
  ].filter(Boolean).join(' · ')
}
