import { execFileSync } from 'node:child_process'
import { createRequire } from 'node:module'
import { fileURLToPath } from 'node:url'

export const APP_DIR = fileURLToPath(new URL('../apps/mobile', import.meta.url))
export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli')

/** Runs an Expo command that needs no network, and shows its output only if it fails. */
export function runExpo(args: string[], env: NodeJS.ProcessEnv = {}): void {
  execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd: APP_DIR,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: 'pipe',
    encoding: 'utf8',
    maxBuffer: Infinity,
  })
}
