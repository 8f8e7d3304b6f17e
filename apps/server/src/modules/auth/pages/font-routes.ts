import { readFile } from 'node:fs/promises'
import { createRequire } from 'node:module'

import { FONT_PATH } from './style'

import type { Routes } from '../../../context'

const FONT_FILE = '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'

export const fontRoutes: Routes = async (app) => {
  const font = await readFile(createRequire(import.meta.url).resolve(FONT_FILE))
  app.get(FONT_PATH, { schema: { hide: true } }, async (_request, reply) =>
    reply.type('font/woff2').header('cache-control', 'public, max-age=2592000').send(font))
}
