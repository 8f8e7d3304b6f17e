import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'

const FROM_SOURCE = [process.execPath, '--import', 'tsx', fileURLToPath(new URL('../cli/main.ts', import.meta.url))]

/** Runs `workout-plan serve` on a free loopback port, with no settings but the given ones. */
export async function spawnBackend(env: NodeJS.ProcessEnv, [program, ...args] = FROM_SOURCE, cwd?: string) {
  const child = spawn(program!, [...args, 'serve'], { cwd, env: { PATH: process.env.PATH, PORT: '0', ...env } })
  const exited = once(child, 'close')
  let output = ''
  child.stderr.on('data', chunk => output += chunk)
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      output += chunk
      const address = /running at (\S+)/.exec(chunk)?.[1]
      if (address)
        resolve(address)
    })
    exited.then(() => reject(new Error(output)), reject)
  })
  return {
    url,
    pid: child.pid!,
    output: () => output,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal)
      return (await exited)[0]
    },
  }
}
