import { createContext, Fragment, use } from 'react'

import { useAfterPaint } from '@/hooks/use-after-paint'

import { List } from './list'

import type { ListProps } from './list'
import type { ReactElement, ReactNode } from 'react'

const NO_ROWS: never[] = []
const TopContext = createContext<ReactNode>(null)

function Top(): ReactNode {
  return use(TopContext)
}

interface ResultListProps<Row> extends Omit<ListProps<Row>, 'data' | 'renderItem'> {
  rows: readonly Row[]
  /** How many rows the user sees while they type or filter. */
  inSight: number
  header: ReactNode
  renderRow: (row: Row) => ReactElement
}

/**
 * A list whose rows all change with each key or filter. Those in sight stand in its header and change at once,
 * without the list's measuring; the others follow a frame later.
 */
export function ResultList<Row>({ rows, inSight, header, renderRow, ...list }: ResultListProps<Row>): ReactElement {
  const painted = useAfterPaint(rows)
  // Beneath a short list, the former rows would be in sight.
  const lower = (rows.length > inSight ? painted : NO_ROWS).slice(inSight)
  const upper = rows.slice(0, inSight).map((row, place) => ({ row, place }))
  const top = (
    <>
      {header}
      {upper.map(({ row, place }) => <Fragment key={place}>{renderRow(row)}</Fragment>)}
    </>
  )
  return (
    <TopContext value={top}>
      <List {...list} data={lower} renderItem={({ item }) => renderRow(item)} ListHeaderComponent={Top} />
    </TopContext>
  )
}
