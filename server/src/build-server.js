import { constants } from 'node:zlib'
import autoload from '@fastify/autoload'
import compress from '@fastify/compress'
import helmet from '@fastify/helmet'
import fastify from 'fastify'
import { MINUTE_MS } from '@takesheet/common/time.js'
import { registerAuthentication } from './auth/authentication.js'
import { closeContext, createContext } from './context.js'
import { createNotFoundError } from './http/api-error.js'
import { handleError, handleRouterError } from './http/error-handler.js'
import { normalizeTextFields, registerBodyParsers } from './http/request-input.js'
import { registerHealthRoutes } from './operations/health.js'
import { REQUEST_ID_HEADER, buildLoggerOptions, getRequestId } from './operations/logging.js'
import { registerMetrics } from './operations/metrics.js'
import { registerOpenApi } from './operations/openapi.js'
import { registerIpRateLimit } from './rate-limits/ip-rate-limit.js'

// Closes a stalled upload, while a slow one can take as long as it needs.
const IDLE_CONNECTION_TIMEOUT_MS = 2 * MINUTE_MS

const COMPRESSION_OPTIONS = {
  encodings: ['gzip'],
  zlibOptions: { level: constants.Z_BEST_SPEED },
  globalDecompression: false
}

/** Registers the default export of every `<domain>/<fileName>` as a plugin. */
function registerDomainPlugins (server, fileName) {
  return server.register(autoload, {
    dir: import.meta.dirname,
    dirNameRoutePrefix: false,
    matchFilter: path => path.endsWith(`/${fileName}`)
  })
}

async function registerRequestPipeline (server) {
  server.setErrorHandler(handleError)
  server.setNotFoundHandler((request, reply) => handleError(createNotFoundError(), request, reply))
  server.addHook('onRequest', async (request, reply) => {
    reply.headers({ [REQUEST_ID_HEADER]: request.id, 'cache-control': 'no-store' })
  })
  await server.register(helmet, { crossOriginResourcePolicy: { policy: 'same-site' } })
  await server.register(compress, COMPRESSION_OPTIONS)
  await registerIpRateLimit(server)
  registerAuthentication(server)
  registerBodyParsers(server)
  server.addHook('preValidation', normalizeTextFields)
}

async function registerApi (server) {
  const { realtime } = server.context
  realtime.acceptSockets(server.server)
  // An open WebSocket would keep the HTTP server from closing.
  server.addHook('preClose', async () => { realtime.closeSockets() })
  await registerOpenApi(server)
  await registerDomainPlugins(server, 'routes.js')
}

/**
 * Migrates the database and returns a Fastify instance that still accepts plugins and routes.
 * Its `listen` starts the API and the worker, and its `close` stops everything.
 */
export async function buildServer ({ config, pushSender, receiptVerifier, identityVerifier }) {
  const server = fastify({
    logger: buildLoggerOptions(config),
    genReqId: getRequestId,
    trustProxy: config.trustedProxies,
    connectionTimeout: IDLE_CONNECTION_TIMEOUT_MS,
    // Start-up can wait for another process's migration, however long that takes.
    pluginTimeout: 0,
    frameworkErrors: handleRouterError,
    ajv: { customOptions: { coerceTypes: false } }
  })
  const context = await createContext({
    config, log: server.log, pushSender, receiptVerifier, identityVerifier
  })
  server.decorate('context', context)
  server.addHook('onReady', async () => context.jobs.startJobs())
  server.addHook('onClose', async () => closeContext(context))

  await registerRequestPipeline(server)
  if (config.metricsPort !== undefined) registerMetrics(server)
  if (config.serverRole !== 'worker') await registerApi(server)
  await server.register(registerHealthRoutes)
  await registerDomainPlugins(server, 'jobs.js')
  return server
}
