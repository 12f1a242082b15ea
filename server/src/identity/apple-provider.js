import { createHash, createPrivateKey } from 'node:crypto'
import { decodeJwt, SignJWT } from 'jose'
import { ApiError } from '../http/api-error.js'
import { assertResponseOk, postForm } from '../platforms/http.js'
import { createTokenVerifier } from './identity-token.js'

const ISSUER = 'https://appleid.apple.com'

/** `email_verified` is a boolean or a string. A school's managed account may have no address. */
function getVerifiedEmail (claims) {
  return claims.email && String(claims.email_verified) === 'true' ? claims.email : null
}

export function createAppleProvider ({ credentials, baseUrl }) {
  const { bundleId, teamId, keyId, privateKeyPem } = credentials
  const verifyToken = createTokenVerifier({
    jwksUrl: `${baseUrl}/auth/keys`,
    issuer: ISSUER,
    audience: bundleId
  })

  async function postAsClient (path, fields) {
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(bundleId)
      .setAudience(ISSUER)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(createPrivateKey(privateKeyPem))
    return postForm(baseUrl + path, { ...fields, client_id: bundleId, client_secret: clientSecret })
  }

  async function exchangeAuthorizationCode (code) {
    try {
      const response = await postAsClient('/auth/token', { grant_type: 'authorization_code', code })
      await assertResponseOk(response, 'Apple token endpoint')
      const body = await response.json()
      return { subject: decodeJwt(body.id_token).sub, refreshToken: body.refresh_token }
    } catch (cause) {
      throw new ApiError('service_unavailable', 'cannot exchange authorizationCode', { cause })
    }
  }

  async function verifyCredential ({ identityToken, nonce, authorizationCode }) {
    // The app's sign-in library passes Apple the SHA-256 digest of the nonce.
    const nonceDigest = createHash('sha256').update(nonce).digest('hex')
    const claims = await verifyToken(identityToken, nonceDigest)
    const identity = { subject: claims.sub, verifiedEmail: getVerifiedEmail(claims) }
    if (!authorizationCode) return { ...identity, refreshToken: null }

    const { subject, refreshToken } = await exchangeAuthorizationCode(authorizationCode)
    if (subject !== identity.subject) {
      throw new ApiError('identity_token_invalid', 'authorizationCode belongs to another subject')
    }
    return { ...identity, refreshToken }
  }

  async function revokeRefreshToken (token) {
    const response = await postAsClient('/auth/revoke', { token, token_type_hint: 'refresh_token' })
    await assertResponseOk(response, 'Apple revocation endpoint')
  }

  return { verifyCredential, revokeRefreshToken }
}
