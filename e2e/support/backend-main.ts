import { eq, sql } from 'drizzle-orm'

import { accounts } from '../../apps/server/src/db/schema'
import { startServer } from '../../apps/server/src/server'
import { readSettings } from '../../apps/server/src/settings'

// The real backend, plus a way to make an account older without moving every other test's clock.
const server = await startServer({
  settings: readSettings(process.env),
  extend(app, { db }) {
    app.post<{ Body: { email: string, days: number } }>('/test/age-account', async ({ body }) => {
      const trialEndsAt = sql`${accounts.trialEndsAt} - ${body.days}::float * interval '24 hours'`
      await db.update(accounts).set({ trialEndsAt }).where(eq(accounts.email, body.email))
      return {}
    })
  },
})

process.send?.(server.url)
process.on('disconnect', () => process.exit())
