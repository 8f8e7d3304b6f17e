import { createHash } from 'node:crypto'
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'

import { APP_DIR, runExpo } from './expo'

const DIST = join(APP_DIR, 'dist')
const STAMP = join(DIST, '.sources')
const SOURCE_FOLDERS = ['src', 'assets', 'public', '../../packages/core/src']
const SOURCE_FILES = [
  'index.ts',
  'app.config.ts',
  'metro.config.cjs',
  '../../package-lock.json',
  '../../scripts/build-web.ts',
]

function filesIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name))
}

function hashSources(): string {
  const files = SOURCE_FOLDERS.flatMap(folder => filesIn(join(APP_DIR, folder)))
    .filter(file => !/\.test\.|[/\\]testing[/\\]/.test(file.slice(APP_DIR.length)))
    .concat(SOURCE_FILES.map(file => join(APP_DIR, file)))
  return files.sort().reduce((hash, file) => hash.update(readFileSync(file)), createHash('sha256')).digest('hex')
}

async function writeServiceWorker(): Promise<void> {
  const { generateSW } = await import('workbox-build')
  await generateSW({
    globDirectory: DIST,
    globPatterns: ['**/*.{html,js,wasm,ttf,png,wav,ico}'],
    // Fonts and SQLite are exported under assets/…/node_modules, which Workbox skips by default.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    swDest: join(DIST, 'sw.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(?:auth|media|health|openapi)\b/],
    runtimeCaching: [{
      urlPattern: /\/media\/.*\.(?:webp|png|jpe?g)$/,
      handler: 'CacheFirst',
      options: { cacheName: 'pictures', expiration: { maxEntries: 1000 } },
    }],
  })
}

const sources = hashSources()
if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sources) {
  console.error('Building the app for the browser…')
  // The build is served by the backend, so it must not be tied to another address.
  runExpo(['export', '--platform', 'web'], { EXPO_PUBLIC_API_URL: undefined, EXPO_NO_DOTENV: '1' })
  await writeServiceWorker()
  for (const file of filesIn(DIST).filter(name => /\.(?:js|wasm|ttf)$/.test(name)))
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)))
  writeFileSync(STAMP, sources)
}
