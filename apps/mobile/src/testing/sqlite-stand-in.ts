import Database from 'better-sqlite3'

/** The closed databases by file name, as on a disk. */
export const files = new Map<string, Uint8Array>()

/** The part of expo-sqlite that the app uses, over real SQLite. */
export async function openDatabaseAsync(name: string) {
  const database = new Database(files.get(name) ?? ':memory:')
  return {
    execAsync: async (text: string) => void database.exec(text),
    getFirstAsync: async (text: string) => database.prepare(text).get() ?? null,
    isInTransactionAsync: async () => database.inTransaction,
    async withTransactionAsync(task: () => Promise<void>) {
      database.exec('BEGIN')
      await task().then(() => database.exec('COMMIT'), (error) => {
        database.exec('ROLLBACK')
        throw error
      })
    },
    async prepareAsync(text: string) {
      const statement = database.prepare(text)
      return {
        async executeForRawResultAsync(params: unknown[]) {
          const rows = statement.reader ? statement.raw().all(params) : void statement.run(params)
          return { getAllAsync: async () => rows ?? [] }
        },
        finalizeAsync: async () => {},
      }
    },
    async closeAsync() {
      files.set(name, database.serialize())
      database.close()
    },
  }
}

export async function deleteDatabaseAsync(name: string) {
  if (!files.delete(name))
    throw new Error(`Database '${name}' not found`)
}
