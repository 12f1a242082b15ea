// A native player or a cast receiver cannot send the bearer token, so it gets a signed URL. The
// URL names a session and a take, and it passes the same checks as that session's token.
import { createHmac, timingSafeEqual } from 'node:crypto'
import { HOUR_MS } from '@takesheet/common/time.js'
import { createUnauthorizedError } from '../auth/authentication.js'
import { ApiError } from '../http/api-error.js'

// Longer than the longest take.
const STREAM_URL_LIFETIME_MS = 6 * HOUR_MS

function computeSignature (secret, { takeId, session, expires }) {
  const message = JSON.stringify(['stream', takeId, session, expires])
  return createHmac('sha256', secret).update(message).digest('hex')
}

export function buildStreamUrl (secret, { takeId, sessionId }, nowMs = Date.now()) {
  const expiresAt = new Date(nowMs + STREAM_URL_LIFETIME_MS)
  const claims = { session: sessionId, expires: String(expiresAt.getTime()) }
  const signature = computeSignature(secret, { takeId, ...claims })
  const query = new URLSearchParams({ ...claims, signature })
  return { url: `/takes/${takeId}/stream?${query}`, expiresAt }
}

/** Returns the id of the session that the URL's query was signed for, or throws 401. */
export function verifyStreamQuery (secret, takeId, { session, expires, signature = '' }) {
  const expectedBytes = Buffer.from(computeSignature(secret, { takeId, session, expires }))
  const actualBytes = Buffer.from(signature)
  if (actualBytes.length !== expectedBytes.length || !timingSafeEqual(actualBytes, expectedBytes)) {
    throw createUnauthorizedError()
  }
  if (Number(expires) < Date.now()) {
    throw new ApiError('stream_url_expired', `expires ${expires} is in the past`)
  }
  return session
}
