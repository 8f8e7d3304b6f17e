// Installs the committed tree as a user would, from a tarball and from its git address, and tries each command.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'

import { buildCatalogue } from '@workout-plan/content/catalogue'

import { spawnBackend } from '../apps/server/src/testing/backend-process'
import { Member } from '../apps/server/src/testing/member'

const scratch = mkdtempSync(join(tmpdir(), 'workout-plan-package-'))
const EDITOR_TOKEN = 'editor-token-for-this-check'

function run(folder: string, program: string, args: string[], env = {}): string {
  const options = { cwd: folder, env: { ...process.env, ...env } }
  return execFileSync(program, args, { ...options, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] }).trim()
}

async function checkServed(url: string): Promise<void> {
  const member = await new Member(url).signIn()
  const { plans, exercises } = (await member.call('GET', '/catalogue')).body
  const { articles } = (await member.call('GET', '/news')).body
  assert.equal(plans.length, buildCatalogue().plans.length)
  const worker = await (await fetch(`${url}/sw.js`)).text()
  const precached = [...worker.matchAll(/url:"([^"]+)"/g)].map(([, path]) => `/${path}`)
  assert.ok(precached.includes('/index.html'))
  for (const path of [...precached, exercises[0].videoUrl, exercises[0].thumbUrl, articles[0].imageUrl])
    assert.equal((await fetch(url + path, { method: 'HEAD' })).status, 200, path)
}

async function checkCommand(program: string): Promise<void> {
  const folder = mkdtempSync(join(scratch, 'anywhere-'))
  const backend = await spawnBackend({ EDITOR_TOKEN }, [program], folder)
  try {
    await checkServed(backend.url)
    mkdirSync(join(folder, 'content'))
    writeFileSync(join(folder, 'content/withdraw.yaml'), 'articles: [rest-between-sets]')
    assert.match(run(folder, program, ['publish', 'content', '--url', backend.url], { EDITOR_TOKEN }), /Published/)
  }
  finally {
    await backend.stop()
  }
}

try {
  const clone = join(scratch, 'clone')
  run('.', 'git', ['clone', '--quiet', '.', clone])
  const tarball = join(clone, run(clone, 'npm', ['pack', '--loglevel=error']).split('\n').at(-1) as string)
  for (const source of [tarball, `git+${pathToFileURL(clone).href}`]) {
    const prefix = mkdtempSync(join(scratch, 'global-'))
    run(scratch, 'npm', ['install', '--global', '--install-links', '--prefix', prefix, '--loglevel=error', source])
    await checkCommand(join(prefix, 'bin/workout-plan'))
    console.log(`Works: ${source}`)
  }
}
finally {
  rmSync(scratch, { recursive: true, force: true })
}
