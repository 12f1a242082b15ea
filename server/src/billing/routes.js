import { IP_RATE_LIMIT } from '../rate-limits/ip-rate-limit.js'
import { verifyPurchaseSchema } from './schemas.js'
import { verifyPurchase } from './service.js'

export default async function registerBillingRoutes (server) {
  const { context } = server
  // Each request counts against the store's API quota, which all users share.
  const config = { rateLimit: IP_RATE_LIMIT }

  server.post('/billing/verify', { config, schema: verifyPurchaseSchema }, ({ userId, body }) => {
    return verifyPurchase(context, { ...body, userId })
  })
}
