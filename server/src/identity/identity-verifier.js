import { ApiError } from '../http/api-error.js'
import { readAppleCredentials } from '../platforms/credentials.js'
import { createAppleProvider } from './apple-provider.js'
import { createGoogleProvider } from './google-provider.js'

const PRODUCTION_ENDPOINTS = {
  appleUrl: 'https://appleid.apple.com',
  googleJwksUrl: 'https://www.googleapis.com/oauth2/v3/certs'
}

export function createIdentityVerifier (config, endpoints = PRODUCTION_ENDPOINTS) {
  const credentials = readAppleCredentials(config)
  const webClientId = config.googleWebClientId
  const providers = {
    apple: credentials && createAppleProvider({ credentials, baseUrl: endpoints.appleUrl }),
    google: webClientId && createGoogleProvider({ webClientId, jwksUrl: endpoints.googleJwksUrl })
  }

  function getProvider (name) {
    if (!providers[name]) {
      throw new ApiError('service_unavailable', `provider ${name} has no credentials configured`)
    }
    return providers[name]
  }

  return {
    /**
     * Returns `{ subject, verifiedEmail, refreshToken }`; the last two can be null. The caller
     * checks that this server issued `nonce` and that it is unused.
     */
    async verifyCredential ({ provider, identityToken, nonce, authorizationCode }) {
      return getProvider(provider).verifyCredential({ identityToken, nonce, authorizationCode })
    },

    async revokeAppleToken (refreshToken) {
      await getProvider('apple').revokeRefreshToken(refreshToken)
    }
  }
}
