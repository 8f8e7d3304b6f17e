import { writeFileSync } from 'node:fs'

import { buildPlans } from '../build-plans'
import { updateLock } from '../versions'
import versions from '../versions.lock.json' with { type: 'json' }

import type { VersionLock } from '../versions'

const before: VersionLock = versions
const after = updateLock(before, buildPlans())
const lines = Object.entries(after).map(([id, entry]) =>
  `  "${id}": { "version": ${entry?.version}, "hash": "${entry?.hash}" }`)
writeFileSync(new URL('../versions.lock.json', import.meta.url), `{\n${lines.join(',\n')}\n}\n`)

const changed = Object.keys(after).filter(id => after[id] !== before[id])
console.log(changed.map(id => `${id}: version ${after[id]?.version}`).join('\n') || 'No plan has changed.')
