import rateLimit from '@fastify/rate-limit'
import { MINUTE_MS } from '@takesheet/common/time.js'
import { incrementAttemptCount } from './queries.js'
import { createRateLimitError } from './service.js'

/** A route's `config.rateLimit`: 20 requests each for a class of 30 behind one router. */
export const IP_RATE_LIMIT = { max: 600, timeWindow: 15 * MINUTE_MS }

/** Limits the routes that have `config.rateLimit`, per route and IP address. */
export function registerIpRateLimit (server) {
  const { database } = server.context

  // The method names are those of the store interface of @fastify/rate-limit.
  class DatabaseStore {
    constructor ({ routeInfo }) {
      this.routeUrl = routeInfo?.url
    }

    incr (ipAddress, callback, windowMs) {
      incrementAttemptCount(database, `${this.routeUrl}:${ipAddress}`, windowMs).then(
        counter => callback(null, { current: counter.attemptCount, ttl: counter.remainingMs }),
        callback
      )
    }

    child (routeOptions) {
      return new DatabaseStore(routeOptions)
    }
  }

  return server.register(rateLimit, {
    global: false,
    store: DatabaseStore,
    errorResponseBuilder: (request, { max, ttl }) => {
      return createRateLimitError('rate_limited', { maxCount: max, remainingMs: ttl })
    }
  })
}
