import { fork } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

export interface Backend {
  url: string
  stop: () => Promise<void>
}

/** A backend with an empty database on a free port. */
export async function startBackend(settings: Record<string, string> = {}): Promise<Backend> {
  const dataDir = mkdtempSync(join(tmpdir(), 'workout-plan-e2e-'))
  const child = fork(new URL('backend-main.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: dataDir, RATE_LIMIT_FACTOR: '1000', ...settings },
    stdio: ['ignore', 2, 2, 'ipc'],
  })
  const exited = once(child, 'exit')
  const [url] = await Promise.race([once(child, 'message'), exited])
  if (typeof url !== 'string')
    throw new Error('The backend did not start')
  return {
    url,
    async stop() {
      child.disconnect()
      await exited
      rmSync(dataDir, { recursive: true })
    },
  }
}
