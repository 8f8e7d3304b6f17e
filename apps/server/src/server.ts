import { buildApp } from './app'
import { openDatabase } from './db/open'
import { localUrl } from './http/origin'
import { installBundle, loadBundle } from './modules/content/bundled'
import { sweep } from './sweep'

import type { Context } from './context'
import type { Settings } from './settings'
import type { FastifyInstance } from 'fastify'
import type { AddressInfo } from 'node:net'

const SWEEP_EVERY_MS = 60 * 60_000

export interface ServerOptions {
  settings: Settings
  now?: () => number
  /** Lets a test harness add routes of its own. */
  extend?: (app: FastifyInstance, context: Context) => void | Promise<void>
}

export interface RunningServer {
  url: string
  context: Context
  close: () => Promise<void>
}

/** Migrates, installs the bundled content and listens. */
export async function startServer({ settings, now = Date.now, extend }: ServerOptions): Promise<RunningServer> {
  const database = await openDatabase(settings)
  try {
    const context = { db: database.db, settings, now }
    await installBundle(context, await loadBundle())
    const app = await buildApp(context)
    await extend?.(app, context)
    await app.listen({ port: settings.port, host: settings.host })
    const sweeper = setInterval(() => void sweep(context).catch(error => app.log.error(error)), SWEEP_EVERY_MS)
    return {
      url: localUrl({ host: settings.host, port: (app.server.address() as AddressInfo).port }),
      context,
      close: async () => {
        clearInterval(sweeper)
        await app.close()
        await database.close()
      },
    }
  }
  catch (error) {
    await database.close()
    throw error
  }
}
