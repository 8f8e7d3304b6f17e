import { execFileSync } from 'node:child_process'

import { startBackend } from './backend'

export default async function setUp() {
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/build-web.ts'], { stdio: ['ignore', 2, 2] })
  const backend = await startBackend()
  process.env.E2E_URL = backend.url
  return backend.stop
}
