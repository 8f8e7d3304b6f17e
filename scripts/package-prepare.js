// npm runs this for `npm pack` and for an install from a git address. Plain JavaScript: nothing may be installed yet.
import { execSync } from 'node:child_process'
import { existsSync, realpathSync } from 'node:fs'

const { INIT_CWD = '.', npm_command: command } = process.env
const isInstallInClone = ['install', 'ci'].includes(command) && realpathSync(INIT_CWD) === realpathSync('.')

if (!isInstallInClone) {
  // These come from the outer `npm install --global` or `npm pack --dry-run`, and would misdirect the inner install.
  const inherited = /^npm_config_(?:global|location|prefix|local_prefix|global_prefix|dry_run|json|omit)$/i
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !inherited.test(name)))
  const install = existsSync('node_modules/tsx') ? [] : ['node scripts/install.js']
  for (const step of [...install, 'tsx scripts/build-web.ts', 'tsx scripts/package.ts'])
    execSync(step, { env, stdio: ['ignore', 2, 2] })
}
