import { MAX_DISPLAY_NAME_LENGTH } from '@takesheet/common/limits.js'
import { normalizeEmail, truncateText } from '@takesheet/common/text.js'
import { createSession } from '../auth/service.js'
import { generateToken } from '../auth/tokens.js'
import { ApiError } from '../http/api-error.js'
import { updateUser, upsertUserByEmail } from '../users/queries.js'
import {
  consumeNonce, insertNonce, listAppleRefreshTokens, lockIdentity, upsertIdentity
} from './queries.js'

export const TOKEN_REVOCATION_QUEUE = 'revoke-apple-token'
const NONCE_LENGTH = 32

export async function issueNonce ({ database }) {
  const nonce = generateToken(NONCE_LENGTH)
  await insertNonce(database, nonce)
  return { nonce }
}

/**
 * Returns the id of the account with `verifiedEmail`, or of a new one. An unverified address is
 * not stored, because its real owner could later sign in to the same account by email.
 */
async function findOrCreateUserId (transaction, { verifiedEmail, displayName }) {
  const user = await upsertUserByEmail(transaction, verifiedEmail && normalizeEmail(verifiedEmail))
  if (displayName && !user.displayName) {
    await updateUser(transaction, user.id, {
      displayName: truncateText(displayName, MAX_DISPLAY_NAME_LENGTH)
    })
  }
  return user.id
}

export async function signInWithPlatform ({ database, identityVerifier }, fields) {
  const { provider, nonce, displayName, inviteToken } = fields
  if (!await consumeNonce(database, nonce)) {
    throw new ApiError('identity_token_invalid', 'nonce is unknown, used or expired')
  }
  const { subject, verifiedEmail, refreshToken } = await identityVerifier.verifyCredential(fields)

  return database.transaction(async transaction => {
    const identity = await lockIdentity(transaction, { provider, subject })
    const userId = identity?.userId ??
      await findOrCreateUserId(transaction, { verifiedEmail, displayName })
    await upsertIdentity(transaction, {
      provider, subject, userId, refreshToken: refreshToken ?? identity?.refreshToken
    })
    return createSession(transaction, { userId, inviteToken })
  })
}

/** Apple requires an app to revoke the user's token when their account is deleted. */
export async function enqueueTokenRevocation ({ jobs }, transaction, userId) {
  for (const refreshToken of await listAppleRefreshTokens(transaction, userId)) {
    await jobs.enqueueJob(transaction, TOKEN_REVOCATION_QUEUE, { refreshToken })
  }
}
