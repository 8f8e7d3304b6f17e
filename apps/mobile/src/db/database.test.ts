import { getTableConfig, SQLiteTable } from 'drizzle-orm/sqlite-core'
import { openDatabaseAsync } from 'expo-sqlite'

import { db, deleteDatabase, inTransaction, switchDatabase } from './database'
import { readDocument, writeDocument } from './documents'
import * as schema from './schema'

const revision = () => readDocument(db, 'catalogueRevision')

beforeEach(() => switchDatabase(expect.getState().currentTestName))

it('migrates to the columns that the schema names', async () => {
  const tables = Object.values(schema).filter(table => table instanceof SQLiteTable).map(getTableConfig)
  for (const { name, columns } of tables) {
    const stored = await db.values(`SELECT name FROM pragma_table_info('${name}')`)
    expect(stored.flat().sort()).toEqual(columns.map(column => column.name).sort())
  }
})

it('undoes a failed transaction and keeps a write that was asked for meanwhile', async () => {
  const failing = inTransaction(async (tx) => {
    await writeDocument(tx, 'catalogueRevision', 1)
    throw new Error('disk full')
  })
  const meanwhile = writeDocument(db, 'trainingSettings', { exerciseNotes: {}, updatedAt: 'now' })
  await expect(failing).rejects.toThrow('disk full')
  await meanwhile
  expect(await revision()).toBeUndefined()
  expect(await readDocument(db, 'trainingSettings')).toMatchObject({ updatedAt: 'now' })
})

it('keeps accounts apart, also when one signs out during a write', async () => {
  switchDatabase('first')
  const writing = inTransaction(tx => writeDocument(tx, 'catalogueRevision', 7))
  switchDatabase('second')
  await writing
  expect(await revision()).toBeUndefined()
  switchDatabase('first')
  expect(await revision()).toBe(7)
})

it('deletes an account\'s file, and does not mind a second try', async () => {
  switchDatabase('leaving')
  await writeDocument(db, 'catalogueRevision', 7)
  await deleteDatabase('leaving')
  await deleteDatabase('leaving')
  expect(await revision()).toBeUndefined()
})

it('leaves a database from a newer app untouched', async () => {
  const newer = await openDatabaseAsync('account-newer.db')
  await newer.execAsync('PRAGMA user_version = 99')
  await newer.closeAsync()
  switchDatabase('newer')
  await expect(inTransaction(async () => {})).rejects.toThrow('Update the app')
})
