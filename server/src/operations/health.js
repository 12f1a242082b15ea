import { ApiError } from '../http/api-error.js'
import { buildObjectSchema, stringSchema } from '../http/schemas.js'

function buildProbeOptions (summary) {
  return {
    config: { isPublic: true },
    logLevel: 'silent',
    schema: { summary, response: { 200: buildObjectSchema({ status: stringSchema }) } }
  }
}

/** Every server role answers these two routes. */
export async function registerHealthRoutes (server) {
  const { database, storage, log } = server.context

  async function checkDependency (name, probe) {
    try {
      await probe
    } catch (error) {
      log.error({ err: error }, `readiness check of ${name} failed`)
      throw new ApiError('service_unavailable', `${name} is unavailable`)
    }
  }

  server.get('/health/live', buildProbeOptions('Liveness: the process responds'), async () => {
    return { status: 'ok' }
  })

  server.get('/health', buildProbeOptions('Readiness: the process can serve'), async () => {
    await checkDependency('DATABASE_URL', database.raw('select 1'))
    await checkDependency('MEDIA_DIRECTORY', storage.assertWritable())
    return { status: 'ok' }
  })
}
