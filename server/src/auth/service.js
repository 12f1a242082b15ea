import { resolveLanguage } from '@takesheet/common/i18n.js'
import { SIGN_IN_EMAIL_RATE_LIMIT } from '@takesheet/common/limits.js'
import { LINK_TOKEN_LENGTH, buildWebLink } from '@takesheet/common/links.js'
import { isValidEmail, normalizeEmail } from '@takesheet/common/text.js'
import { renderSignInEmail } from '../emails/sign-in-email.js'
import { ApiError, createFieldError } from '../http/api-error.js'
import { consumeRateLimit, refundRateLimit } from '../rate-limits/service.js'
import { upsertUserByEmail } from '../users/queries.js'
import { getOwnUser } from '../users/service.js'
import { consumeSignInCode, deleteSession, insertSession, insertSignInCode } from './queries.js'
import { generateToken } from './tokens.js'

const SESSION_TOKEN_LENGTH = 43

export async function sendMagicLink ({ config, database, mailer }, fields) {
  const email = normalizeEmail(fields.email)
  if (!isValidEmail(email)) throw createFieldError('email', 'must be one email address')

  const rateLimitKey = `sign-in-email:${email}`
  await consumeRateLimit(database, {
    key: rateLimitKey, limit: SIGN_IN_EMAIL_RATE_LIMIT, errorCode: 'too_many_sign_in_emails'
  })

  const code = generateToken(LINK_TOKEN_LENGTH)
  await insertSignInCode(database, { code, email, inviteToken: fields.inviteToken })
  const message = renderSignInEmail({
    language: resolveLanguage([fields.locale]),
    url: buildWebLink(config.publicUrl, 'sign-in', code),
    code
  })
  try {
    await mailer.sendMail({ to: email, ...message })
  } catch (error) {
    // Attempts during an SMTP outage must not lock the user out once it ends.
    await refundRateLimit(database, rateLimitKey)
    throw error
  }
}

/** Returns the response that every kind of sign-in shares. */
export async function createSession (database, { userId, inviteToken }) {
  const token = generateToken(SESSION_TOKEN_LENGTH)
  await insertSession(database, { userId, token })
  const user = await getOwnUser(database, userId)
  return { token, user, pendingInviteToken: inviteToken ?? null }
}

export function redeemSignInCode ({ database }, { signInCode, inviteToken }) {
  return database.transaction(async transaction => {
    const storedCode = await consumeSignInCode(transaction, signInCode)
    if (!storedCode) {
      throw new ApiError('sign_in_code_invalid', 'signInCode is unknown, used or expired')
    }
    const user = await upsertUserByEmail(transaction, storedCode.email)
    return createSession(transaction, {
      userId: user.id, inviteToken: inviteToken ?? storedCode.inviteToken
    })
  })
}

export async function endSession ({ database, realtime }, sessionId) {
  await deleteSession(database, sessionId)
  realtime.disconnectSession(sessionId)
}
