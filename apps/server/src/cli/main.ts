import { startServer } from '../server'
import { readSettings } from '../settings'

const server = await startServer({ settings: readSettings(process.env) })
console.log(`Workout Plan is running at ${server.url}`)
for (const signal of ['SIGINT', 'SIGTERM'])
  process.once(signal, () => void server.close())
