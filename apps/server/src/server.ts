import { buildApp } from './app'
import { openDatabase } from './db/open'
import { installBundle, loadBundle } from './modules/content/bundled'

import type { AddressInfo } from 'node:net'
import type { FastifyInstance } from 'fastify'
import type { Context } from './context'
import type { Settings } from './settings'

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

/** Where this machine reaches a backend with these settings. */
export function localUrl({ host, port }: Pick<Settings, 'host' | 'port'>): string {
  const reachable = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host
  return `http://${reachable.includes(':') ? `[${reachable}]` : reachable}:${port}`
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
    return {
      url: localUrl({ host: settings.host, port: (app.server.address() as AddressInfo).port }),
      context,
      close: async () => {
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
