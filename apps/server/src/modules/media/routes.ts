import fastifyStatic from '@fastify/static'

import { BUNDLED_MEDIA_DIR } from '../../paths'
import { setCaching } from '../web/routes'

import type { Routes } from '../../context'

export const mediaRoutes: Routes = async (app) => {
  await app.register(fastifyStatic, {
    root: BUNDLED_MEDIA_DIR,
    prefix: '/media/',
    index: false,
    cacheControl: false,
    setHeaders: setCaching,
  })
}
