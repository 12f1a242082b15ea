import { createTokenVerifier } from './identity-token.js'

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com']

/**
 * Google checks another provider's address only once, and its owner may have changed since.
 * It is authoritative for Gmail, and for Workspace accounts, which have the `hd` claim.
 */
function hasAuthoritativeEmail (claims) {
  if (claims.email_verified !== true) return false
  return Boolean(claims.hd) || claims.email.endsWith('@gmail.com')
}

export function createGoogleProvider ({ webClientId, jwksUrl }) {
  const verifyToken = createTokenVerifier({ jwksUrl, issuer: ISSUERS, audience: webClientId })

  async function verifyCredential ({ identityToken, nonce }) {
    const claims = await verifyToken(identityToken, nonce)
    return {
      subject: claims.sub,
      verifiedEmail: hasAuthoritativeEmail(claims) ? claims.email : null,
      refreshToken: null
    }
  }

  return { verifyCredential }
}
