import { spawn } from 'node:child_process'
import { networkInterfaces } from 'node:os'

import { APP_DIR, EXPO_CLI } from './expo'

const lanAddress = Object.values(networkInterfaces()).flat().find(net => net?.family === 'IPv4' && !net.internal)
const backendUrl = `http://${lanAddress?.address ?? '127.0.0.1'}:${process.env.PORT ?? 4000}`

const children = [
  spawn(process.execPath, ['--import', 'tsx', 'apps/server/src/cli/main.ts', 'serve'], {
    env: { HOST: '0.0.0.0', EXTRA_ORIGINS: 'http://localhost:8081', ...process.env },
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  spawn(process.execPath, [EXPO_CLI, 'start', '--dev-client'], {
    cwd: APP_DIR,
    env: { EXPO_PUBLIC_API_URL: backendUrl, ...process.env },
    stdio: 'inherit',
  }),
]

console.log(`The app will talk to ${backendUrl}`)
for (const child of children)
  child.on('exit', () => children.forEach(other => other.kill()))
