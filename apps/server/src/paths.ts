import { fileURLToPath } from 'node:url'

// The packaged command is bundled into apps/server/dist, which lies as deep as this file.
function shipped(path: string): string {
  return fileURLToPath(new URL(`../../../${path}`, import.meta.url))
}

export const MIGRATIONS_DIR = shipped('apps/server/migrations')
export const BUNDLED_CONTENT_DIR = shipped('packages/content')
export const BUNDLED_WEB_DIR = shipped('apps/mobile/dist')
