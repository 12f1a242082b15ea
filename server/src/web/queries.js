import { hashToken } from '../auth/tokens.js'

export async function isLiveSignInCode (database, code) {
  const signInCode = await database('signInCodes')
    .where({ codeHash: hashToken(code) })
    .where('expiresAt', '>', database.fn.now())
    .first('codeHash')
  return Boolean(signInCode)
}
