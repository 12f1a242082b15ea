// Loopback stand-ins for the Apple and Google sign-in endpoints.
import { exportJWK, SignJWT } from 'jose'
import { generateAppleDeveloperKey } from './apple-developer-key.js'
import { generateRsaKeys, isValidJwt } from './keys.js'
import { startLoopbackServer } from './loopback-server.js'

const APPLE_ISSUER = 'https://appleid.apple.com'
const GOOGLE_WEB_CLIENT_ID = 'web-client-id'
const KEY_ID = 'signing-key'

async function createTokenIssuer (defaultClaims) {
  const { publicKey, privateKey } = generateRsaKeys()

  function signToken (claims, { signingKey = privateKey, expirationTime = '10m' } = {}) {
    return new SignJWT({ ...defaultClaims, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .setExpirationTime(expirationTime)
      .sign(signingKey)
  }

  return { signToken, keySet: { keys: [{ ...await exportJWK(publicKey), kid: KEY_ID }] } }
}

export async function startFakeGoogleIdentityServer () {
  const { signToken, keySet } = await createTokenIssuer({
    iss: 'https://accounts.google.com',
    aud: GOOGLE_WEB_CLIENT_ID
  })
  const server = await startLoopbackServer(() => ({ body: keySet }))
  return { ...server, signToken, config: { googleWebClientId: GOOGLE_WEB_CLIENT_ID } }
}

/** The authorization code `code-SUBJECT` is exchanged for the refresh token `refresh-SUBJECT`. */
export async function startFakeAppleIdentityServer () {
  const { config, publicKey } = generateAppleDeveloperKey()
  const { signToken, keySet } = await createTokenIssuer({
    iss: APPLE_ISSUER,
    aud: config.iosBundleId
  })

  async function handleRequest ({ path, body }) {
    if (path === '/auth/keys') return { body: keySet }

    const fields = new URLSearchParams(body)
    const isKnownClient = await isValidJwt(fields.get('client_secret'), publicKey, {
      issuer: config.appleTeamId,
      subject: fields.get('client_id'),
      audience: APPLE_ISSUER
    })
    if (!isKnownClient) return { status: 400, body: { error: 'invalid_client' } }
    if (path === '/auth/revoke') return {}

    const sub = fields.get('code').replace('code-', '')
    return { body: { id_token: await signToken({ sub }), refresh_token: `refresh-${sub}` } }
  }

  return { ...await startLoopbackServer(handleRequest), signToken, config }
}
