import path from 'node:path'

import autoload from '@fastify/autoload'
import Fastify from 'fastify'

import { PROJECT_DIRECTORY } from '../environment.js'

/** Returns `{ method, url, schema, config }` of the real server's API routes. No handler runs. */
export async function listServerRoutes () {
  const routes = []
  const server = Fastify({ exposeHeadRoutes: false, pluginTimeout: 0 })
  server.decorate('context', {})
  server.addHook('onRoute', ({ method, url, schema, config }) => {
    routes.push({ method, url, schema, config })
  })
  await server.register(autoload, {
    dir: path.join(PROJECT_DIRECTORY, 'server/src'),
    dirNameRoutePrefix: false,
    matchFilter: filePath => filePath.endsWith('/routes.js') && filePath !== '/web/routes.js'
  })
  return routes
}
