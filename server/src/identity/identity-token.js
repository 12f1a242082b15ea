import { createRemoteJWKSet, errors, jwtVerify } from 'jose'
import { ApiError } from '../http/api-error.js'

const CLOCK_TOLERANCE_SECONDS = 30

// Any other error comes from fetching the provider's keys and says nothing about the token.
const INVALID_TOKEN_ERROR_CLASSES = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid
]

/** Returns a function that verifies an OpenID Connect identity token and returns its claims. */
export function createTokenVerifier ({ jwksUrl, issuer, audience }) {
  const keySet = createRemoteJWKSet(new URL(jwksUrl))

  async function verifyClaims (identityToken) {
    try {
      const { payload } = await jwtVerify(identityToken, keySet, {
        algorithms: ['RS256'],
        issuer,
        audience,
        requiredClaims: ['exp', 'sub', 'nonce'],
        clockTolerance: CLOCK_TOLERANCE_SECONDS
      })
      return payload
    } catch (cause) {
      if (INVALID_TOKEN_ERROR_CLASSES.some(ErrorClass => cause instanceof ErrorClass)) {
        throw new ApiError('identity_token_invalid', `identityToken is invalid: ${cause.message}`)
      }
      throw new ApiError('service_unavailable', `cannot fetch jwksUrl ${jwksUrl}`, { cause })
    }
  }

  return async function verifyToken (identityToken, expectedNonce) {
    const claims = await verifyClaims(identityToken)
    if (claims.nonce !== expectedNonce) {
      throw new ApiError('identity_token_invalid', 'identityToken was issued for another nonce')
    }
    return claims
  }
}
