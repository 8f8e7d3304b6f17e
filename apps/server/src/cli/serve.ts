import { startServer } from '../server'

import type { Settings } from '../settings'

/** Requests under way get this long to finish. */
const SHUTDOWN_MS = 10_000

export async function serve(settings: Settings): Promise<void> {
  const server = await startServer({ settings }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE' ? new Error(`Port ${settings.port} is in use. Choose another with PORT.`) : error
  })
  let closing: Promise<void> | undefined
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      setTimeout(() => process.exit(1), SHUTDOWN_MS).unref()
      closing ??= server.close()
    })
  }
  console.log(`Workout Plan is running at ${settings.publicUrl ?? server.url}`)
}
