import { SIGN_IN_CODE_LIFETIME_MS } from '@takesheet/common/limits.js'
import { buildTimeFromNow } from '../database/database.js'
import { hashToken } from './tokens.js'

export function insertSignInCode (database, { code, email, inviteToken }) {
  return database('signInCodes').insert({
    codeHash: hashToken(code),
    email,
    inviteToken,
    expiresAt: buildTimeFromNow(database, SIGN_IN_CODE_LIFETIME_MS)
  })
}

function selectLiveSignInCode (database, code) {
  return database('signInCodes')
    .where({ codeHash: hashToken(code) })
    .where('expiresAt', '>', database.fn.now())
}

export async function isLiveSignInCode (database, code) {
  return Boolean(await selectLiveSignInCode(database, code).first('codeHash'))
}

/** Deletes a live code and returns its row, so only one of two concurrent calls receives it. */
export async function consumeSignInCode (database, code) {
  const [signInCode] = await selectLiveSignInCode(database, code).delete(['email', 'inviteToken'])
  return signInCode
}

export function insertSession (database, { userId, token }) {
  return database('sessions').insert({ userId, tokenHash: hashToken(token) })
}

export function findSessionByToken (database, token) {
  return database('sessions')
    .where({ tokenHash: hashToken(token) })
    .first('id', 'userId', 'lastUsedAt')
}

export function markSessionUsed (database, id) {
  return database('sessions').where({ id }).update({ lastUsedAt: database.fn.now() })
}

export function deleteSession (database, id) {
  return database('sessions').where({ id }).delete()
}

/** The row remains after the session, so a client that lost the response still gets the outcome. */
export function insertAccountDeletion (transaction, sessionId) {
  return transaction.raw(`
    insert into account_deletions (token_hash) select token_hash from sessions where id = ?
    on conflict do nothing
  `, [sessionId])
}

export async function hasDeletedAccount (database, token) {
  return Boolean(await database('accountDeletions').where({ tokenHash: hashToken(token) }).first())
}
