import { MINUTE_MS } from '@takesheet/common/time.js'
import { hashToken } from '../auth/tokens.js'
import { acquireAdvisoryLock, buildTimeFromNow } from '../database/database.js'

const NONCE_LIFETIME_MS = 15 * MINUTE_MS

export function insertNonce (database, nonce) {
  return database('signInNonces').insert({
    nonceHash: hashToken(nonce),
    expiresAt: buildTimeFromNow(database, NONCE_LIFETIME_MS)
  })
}

/** Deletes a live nonce, so only one of two concurrent calls returns true. */
export async function consumeNonce (database, nonce) {
  const rowCount = await database('signInNonces')
    .where({ nonceHash: hashToken(nonce) })
    .where('expiresAt', '>', database.fn.now())
    .delete()
  return rowCount > 0
}

/** Returns the identity, if it exists. The lock is advisory because the row may not exist yet. */
export async function lockIdentity (transaction, { provider, subject }) {
  await acquireAdvisoryLock(transaction, `${provider}:${subject}`)
  return transaction('identities').where({ provider, subject }).first()
}

export function upsertIdentity (database, identity) {
  return database('identities').insert(identity).onConflict(['provider', 'subject']).merge()
}

export async function listAppleRefreshTokens (database, userId) {
  const identities = await database('identities')
    .where({ userId, provider: 'apple' })
    .whereNotNull('refreshToken')
  return identities.map(identity => identity.refreshToken)
}
