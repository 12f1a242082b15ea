import { DAY_MS } from '@takesheet/common/time.js'
import { ApiError } from '../http/api-error.js'
import { findSessionByToken, hasDeletedAccount, markSessionUsed } from './queries.js'

export function createUnauthorizedError (details) {
  return new ApiError('unauthorized', 'the request has no valid session token', details)
}

export function getBearerToken (request) {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1]
}

/** Returns `{ id, userId, lastUsedAt }`, or undefined when the request has no valid token. */
export async function findRequestSession (database, request) {
  const token = getBearerToken(request)
  return token && findSessionByToken(database, token)
}

/** The app erases its unsent takes on `isAccountDeleted`, and keeps them on any other 401. */
async function createMissingSessionError (database, request) {
  const token = getBearerToken(request)
  const isAccountDeleted = Boolean(token) && await hasDeletedAccount(database, token)
  return createUnauthorizedError({ isAccountDeleted })
}

/**
 * Requires a session on every route and sets `request.userId` and `request.sessionId`. A route
 * opts out with `config.isPublic`, or with `config.authenticatesInHandler` if it checks by itself.
 */
export function registerAuthentication (server) {
  const { database } = server.context
  server.decorateRequest('userId', null)
  server.decorateRequest('sessionId', null)

  // preParsing precedes reading the body and follows every onRequest hook, so the headers that
  // those hooks set are on a 401 too, whenever their plugins were registered.
  server.addHook('preParsing', async request => {
    const { isPublic, authenticatesInHandler } = request.routeOptions.config
    if (isPublic || authenticatesInHandler || request.is404) return

    const session = await findRequestSession(database, request)
    if (!session) throw await createMissingSessionError(database, request)
    if (Date.now() - session.lastUsedAt > DAY_MS) await markSessionUsed(database, session.id)
    request.userId = session.userId
    request.sessionId = session.id
  })
}
