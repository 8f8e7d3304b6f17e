import { existsSync } from 'node:fs'
import { join } from 'node:path'

import fastifyStatic from '@fastify/static'

import { setCaching } from '../../http/caching'
import { Refusal } from '../../refusal'

import type { Routes } from '../../context'

/** Serves the app's browser build, whose own router takes any address that is neither a file nor a call. */
export const webRoutes: Routes = async (app, { settings: { webDir } }) => {
  await app.register(fastifyStatic, {
    root: webDir,
    preCompressed: true,
    cacheControl: false,
    setHeaders: setCaching,
    suppressWarning: true,
  })

  app.setNotFoundHandler(async (request, reply) => {
    const isNavigation = request.method === 'GET' && request.headers.accept?.includes('text/html')
    if (isNavigation && existsSync(join(webDir, 'index.html')))
      return reply.code(200).sendFile('index.html')
    throw new Refusal(404, 'not_found', `There is no ${request.method} ${request.url.split('?')[0]}.`)
  })
}
