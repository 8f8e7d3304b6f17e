import { fileURLToPath } from 'node:url'

import { build } from 'esbuild'

import manifest from '../package.json' with { type: 'json' }

// Everything but the root's own dependencies, which hold binary files, goes into one file.
await build({
  absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
  entryPoints: ['apps/server/src/cli/main.ts'],
  outfile: manifest.bin['workout-plan'],
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: [...Object.keys(manifest.dependencies), 'pg-native'],
  // The bundled CommonJS packages call require for Node's own modules.
  banner: {
    js: `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module'
const require = createBundleRequire(import.meta.url)`,
  },
  logLevel: 'warning',
})
