import { randomUUID } from 'node:crypto'
import path from 'node:path'

import autoload from '@fastify/autoload'
import Fastify from 'fastify'
import { Server as SocketServer } from 'socket.io'

import { createUnauthorizedError, getBearerToken } from '#server/auth/authentication.js'
import { createNotFoundError } from '#server/http/api-error.js'
import { handleError } from '#server/http/error-handler.js'
import { normalizeTextFields, registerBodyParsers } from '#server/http/request-input.js'
import { createActiveUploads } from '#server/uploads/active-uploads.js'

import { listServerRoutes } from './server-routes.js'
import { createSession, upsertUser } from './sessions.js'
import { createState } from './state.js'

const CONVERSION_DELAY_MS = 1500

/** Gives each route the access setting and request schemas of the server's route of that name. */
function inheritRouteOptions (server, serverRoutes) {
  server.addHook('onRoute', route => {
    const { method, url } = route
    const serverRoute = serverRoutes.find(other => other.method === method && other.url === url)
    if (!serverRoute) throw new Error(`${method} ${url} is not a route of the server`)
    // A response schema would coerce and filter responses, and so hide a mismatch from the tests.
    const { response, ...requestSchemas } = serverRoute.schema
    Object.assign(route, { schema: requestSchemas, config: serverRoute.config })
  })
}

function registerAuthentication (server, { sessionsByToken, io }) {
  server.decorateRequest('userId', null)
  server.decorateRequest('sessionId', null)
  server.addHook('onRequest', async request => {
    const { isPublic, authenticatesInHandler } = request.routeOptions.config
    const session = sessionsByToken.get(getBearerToken(request))
    if (session) Object.assign(request, { userId: session.userId, sessionId: session.id })
    else if (!isPublic && !authenticatesInHandler && !request.is404) throw createUnauthorizedError()
  })

  io.use((socket, next) => {
    const session = sessionsByToken.get(socket.handshake.auth.token)
    if (!session) return next(new Error('unauthorized'))
    socket.join([session.userId, session.id])
    next()
  })
}

/** Starts an empty in-memory API. Its platform sign-in accepts anyone, so it is on loopback. */
export async function startFakeApi ({ port, conversionDelayMs = CONVERSION_DELAY_MS }) {
  const server = Fastify({
    logger: { level: 'error' },
    exposeHeadRoutes: false,
    forceCloseConnections: true,
    pluginTimeout: 0,
    ajv: { customOptions: { coerceTypes: false } }
  })
  const io = new SocketServer(server.server, { transports: ['websocket'], serveClient: false })
  const context = {
    ...createState(),
    io,
    conversionDelayMs,
    signingSecret: randomUUID(),
    activeUploads: createActiveUploads()
  }

  server.decorate('context', context)
  server.setErrorHandler(handleError)
  server.setNotFoundHandler(() => { throw createNotFoundError() })
  server.addHook('preValidation', normalizeTextFields)
  server.addHook('preClose', async () => { io.engine.close() })
  registerBodyParsers(server)
  registerAuthentication(server, context)
  inheritRouteOptions(server, await listServerRoutes())
  await server.register(autoload, { dir: path.join(import.meta.dirname, 'routes') })

  return {
    baseUrl: await server.listen({ host: '127.0.0.1', port }),
    hasRoute: ({ method, url }) => server.hasRoute({ method, url }),
    listEmails: () => context.emails,
    createTestSession: email => createSession(context, upsertUser(context, email)),
    stopServer: () => server.close()
  }
}
