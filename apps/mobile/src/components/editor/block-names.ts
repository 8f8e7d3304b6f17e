import { METHOD_LABELS } from '@workout-plan/core/model/labels'
import { blocksOf } from '@workout-plan/core/timeline/groups'

import type { PlanItem } from '@workout-plan/core/plan/schema'

/** "Superset A", "Tabata B", by block id. */
export function blockNames(items: readonly PlanItem[]): Map<string, string> {
  return new Map(blocksOf(items).filter(block => block.items[0]?.block).map(({ id, method }, index) => {
    const label = method === 'supersets' ? 'Superset' : METHOD_LABELS[method]
    return [id, `${label} ${String.fromCharCode(65 + index % 26)}`]
  }))
}
