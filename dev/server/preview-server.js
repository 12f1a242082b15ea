import { createServer } from 'node:http'

import Fastify from 'fastify'

import { registerDevRoutes } from './dev-routes.js'
import { createDeviceProxy, findDeviceId } from './device-proxy.js'

// This server signs anyone in, so it listens on loopback whatever HOST is, and refuses other
// host names, which a web page could point at loopback.
const LOOPBACK_ADDRESS = '127.0.0.1'
const ALLOWED_HOSTNAMES = ['localhost', LOOPBACK_ADDRESS]

/**
 * Serves the preview's files through the Fastify plugin `registerFiles`, its /dev routes, and each
 * previewed phone's connection to `apiUrl`. Returns `{ url, stopServer }`.
 */
export async function startPreviewServer ({ port, apiUrl, registerFiles, ...devRouteOptions }) {
  const deviceProxy = createDeviceProxy(apiUrl)

  function createHttpServer (handleRequest) {
    return createServer()
      .on('request', (request, response) => {
        if (findDeviceId(request)) deviceProxy.relayRequest(request, response)
        else handleRequest(request, response)
      })
      .on('upgrade', (request, socket) => {
        if (findDeviceId(request)) deviceProxy.relayUpgrade(request, socket)
      })
  }

  const server = Fastify({ serverFactory: createHttpServer, forceCloseConnections: true })
  server.addHook('onRequest', async ({ hostname }, reply) => {
    if (ALLOWED_HOSTNAMES.includes(hostname)) return
    return reply.code(403).send(`hostname must be one of ${ALLOWED_HOSTNAMES.join(', ')}`)
  })
  server.addHook('preClose', async () => deviceProxy.closeConnections())
  server.register(registerDevRoutes, { prefix: '/dev', deviceProxy, ...devRouteOptions })
  server.register(registerFiles)
  await server.listen({ host: LOOPBACK_ADDRESS, port })

  const url = `http://localhost:${server.server.address().port}`
  return { url, stopServer: () => server.close() }
}
