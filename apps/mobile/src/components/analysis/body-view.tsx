import { BODY_METRICS, BODY_RULES, describeEntry, metricSymbol, readingsOf } from '@workout-plan/core/body/metrics'
import { useState } from 'react'

import { Button, IconButton } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { ListRow } from '@/components/ui/list-row'
import { RowCard } from '@/components/ui/row-card'
import { SectionTitle } from '@/components/ui/section-title'
import { Skeleton } from '@/components/ui/skeleton'
import { useBodyEntries, useDeleteBodyEntry } from '@/hooks/queries/use-body-entries'
import { useUnit } from '@/hooks/use-profile'
import { longDate } from '@/lib/date-wording'
import { askToConfirm } from '@/stores/dialog-store'

import { AddBodyEntry } from './add-body-entry'
import { CHART_CARD_HEIGHT } from './chart-card'
import { TrendCard } from './trend-card'

import type { BodyEntry } from '@workout-plan/core/body/schema'
import type { ReactElement } from 'react'

const PAGE_SIZE = 20

function EntryRow({ entry }: { entry: BodyEntry }): ReactElement {
  const deletion = useDeleteBodyEntry()
  const date = longDate(entry.date)
  const values = describeEntry(entry, useUnit())
  async function remove(): Promise<void> {
    const message = `${date}: ${values}`
    if (await askToConfirm({ title: 'Delete this entry?', message, confirmLabel: 'Delete', danger: true }))
      deletion.mutate(entry)
  }
  const button = <IconButton label={`Delete ${date}`} icon="trash-outline" color="secondary" onPress={remove} />
  return <ListRow label={date} hint={values} trailing={button} />
}

function Entries({ entries }: { entries: readonly BodyEntry[] }): ReactElement {
  const [count, setCount] = useState(PAGE_SIZE)
  return (
    <>
      <SectionTitle title="Entries" />
      <RowCard>{entries.slice(0, count).map(entry => <EntryRow key={entry.date} entry={entry} />)}</RowCard>
      {entries.length > count && <Button label="Show older" variant="secondary" onPress={() => setCount(count * 2)} />}
    </>
  )
}

export function BodyView(): ReactElement {
  const unit = useUnit()
  const entries = useBodyEntries()
  if (!entries)
    return <Skeleton heights={[52, CHART_CARD_HEIGHT]} />
  return (
    <>
      {entries.length === 0 && (
        <EmptyState icon="body-outline" title="No body values yet" hint="Add a weight or a measurement to start." />
      )}
      <AddBodyEntry key={unit} entries={entries} />
      {BODY_METRICS.map((metric) => {
        const readings = readingsOf(entries, metric, unit)
        const naming = { title: BODY_RULES[metric].label, symbol: metricSymbol(metric, unit) }
        return readings[0] && <TrendCard key={metric} {...naming} readings={readings} headline={readings[0]} />
      })}
      {entries.length > 0 && <Entries entries={entries} />}
    </>
  )
}
