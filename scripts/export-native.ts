import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { runExpo } from './expo'

// Bundling for the phones catches imports that only a browser accepts. Hermes's compiler has no Linux Arm build.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []
const output = mkdtempSync(join(tmpdir(), 'workout-plan-'))
runExpo(['export', '--platform', 'android', '--platform', 'ios', '--output-dir', output, ...bytecode], {
  EXPO_PUBLIC_API_URL: 'https://plans.example.com',
})
rmSync(output, { recursive: true })
console.log('The Android and iOS bundles export.')
