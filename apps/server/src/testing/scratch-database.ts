import { randomBytes } from 'node:crypto'

import pg from 'pg'

export async function runSql(connectionString: string, text: string) {
  const client = new pg.Client({ connectionString })
  await client.connect()
  await client.query(text).finally(() => client.end())
}

/** A new database on the server that `serverUrl` names, whose own data is left alone. */
export async function createScratchDatabase(serverUrl: string) {
  const url = new URL(serverUrl)
  const name = `scratch_${randomBytes(6).toString('hex')}`
  url.pathname = name
  await runSql(serverUrl, `create database ${name}`)
  return { url: url.href, drop: () => runSql(serverUrl, `drop database ${name} with (force)`) }
}
