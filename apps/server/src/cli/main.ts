import { runCommand } from './commands'

await runCommand(process.argv.slice(2), process.env).catch((error: Error) => {
  console.error(error.cause instanceof Error ? error.cause.message : error.message)
  process.exitCode = 1
})
