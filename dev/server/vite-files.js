import path from 'node:path'

import { createServer } from 'vite'

export const VITE_CONFIG_PATH = path.join(import.meta.dirname, '../preview/vite.config.js')

/** A Fastify plugin that serves the preview from its sources, and reloads it when they change. */
export async function registerViteFiles (server) {
  const vite = await createServer({
    configFile: VITE_CONFIG_PATH,
    appType: 'mpa',
    logLevel: 'warn',
    server: { middlewareMode: true, hmr: { server: server.server } }
  })

  server.get('/*', (request, reply) => {
    vite.middlewares(request.raw, reply.hijack().raw)
  })
  server.addHook('preClose', async () => { await vite.close() })
}
