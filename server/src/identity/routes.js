import { IP_RATE_LIMIT } from '../rate-limits/ip-rate-limit.js'
import { createPlatformSessionSchema, issueNonceSchema } from './schemas.js'
import { issueNonce, signInWithPlatform } from './service.js'

export default async function registerIdentityRoutes (server) {
  const { context } = server
  const config = { isPublic: true, rateLimit: IP_RATE_LIMIT }

  server.post('/auth/nonces', { config, schema: issueNonceSchema }, () => issueNonce(context))

  server.post(
    '/auth/platform-sessions',
    { config, schema: createPlatformSessionSchema },
    request => signInWithPlatform(context, request.body)
  )
}
