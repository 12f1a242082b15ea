import { ApiError } from '#server/http/api-error.js'
import { parseFakeToken } from './fake-token.js'

/** Accepts any `identityToken` of the form `JSON.stringify({ subject, email, nonce })`. */
export function createFakeIdentityVerifier () {
  return {
    async verifyCredential ({ identityToken, nonce }) {
      const claims = parseFakeToken(identityToken, ['subject', 'nonce'], 'identity_token_invalid')
      if (claims.nonce !== nonce) {
        throw new ApiError('identity_token_invalid', 'identityToken was issued for another nonce')
      }
      return { subject: claims.subject, verifiedEmail: claims.email ?? null, refreshToken: null }
    },

    async revokeAppleToken () {}
  }
}
