import type { Database } from './db/open'
import type { Settings } from './settings'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'

export interface Context {
  db: Database
  settings: Settings
  /** Milliseconds since the epoch. */
  now: () => number
}

export type Routes = FastifyPluginAsyncZod<Context>
