import { eq, getTableColumns, sql } from 'drizzle-orm'

import type { Db } from './database'
import type { RecordTable } from './schema'
import type { SQLiteTable } from 'drizzle-orm/sqlite-core'

const ROWS_PER_STATEMENT = 500

/** Inserts or replaces. Rows travel as one JSON parameter, many times faster than a parameter for each value. */
export async function putRows<Table extends SQLiteTable>(
  on: Db,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table))
  const names = sql.raw(columns.map(([, column]) => column.name).join())
  const values = sql.raw(columns.map(([key, { dataType }]) =>
    `value ${dataType === 'json' ? '->' : '->>'} '${key}'`).join())
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = JSON.stringify(rows.slice(start, start + ROWS_PER_STATEMENT))
    await on.run(sql`INSERT OR REPLACE INTO ${table} (${names}) SELECT ${values} FROM json_each(${batch})`)
  }
}

export function putRecords<Data extends { id: string }>(
  on: Db,
  table: RecordTable<Data>,
  records: readonly Data[],
): Promise<void> {
  return putRows(on, table, records.map(data => ({ id: data.id, data })) as RecordTable<Data>['$inferSelect'][])
}

/** Deleted records are included. */
export async function allRecords<Data>(on: Db, table: RecordTable<Data>): Promise<Data[]> {
  return (await on.select({ data: table.data }).from(table)).map(row => row.data as Data)
}

export async function findRecord<Data>(on: Db, table: RecordTable<Data>, id: string): Promise<Data | undefined> {
  const [row] = await on.select({ data: table.data }).from(table).where(eq(table.id, id))
  return row?.data as Data | undefined
}

export function isLive(record: { deletedAt?: string }): boolean {
  return record.deletedAt === undefined
}
