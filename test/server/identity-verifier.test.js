import assert from 'node:assert/strict'
import { createHash } from 'node:crypto'
import { after, describe, test } from 'node:test'
import { decodeJwt, UnsecuredJWT } from 'jose'
import { createIdentityVerifier } from '#server/identity/identity-verifier.js'
import {
  startFakeAppleIdentityServer,
  startFakeGoogleIdentityServer
} from '#test/helpers/platforms/fake-identity-servers.js'
import { generateRsaKeys } from '#test/helpers/platforms/keys.js'

const NONCE = 'server-nonce'
const NONCE_CLAIM_BY_PROVIDER = {
  apple: createHash('sha256').update(NONCE).digest('hex'),
  google: NONCE
}
const INVALID_TOKEN_ERROR = { code: 'identity_token_invalid' }

const servers = {
  apple: await startFakeAppleIdentityServer(),
  google: await startFakeGoogleIdentityServer()
}
const config = { ...servers.apple.config, ...servers.google.config }
const endpoints = { appleUrl: servers.apple.url, googleJwksUrl: servers.google.url }
const verifier = createIdentityVerifier(config, endpoints)
const { privateKey: unknownKey } = generateRsaKeys()

after(() => {
  servers.apple.stopServer()
  servers.google.stopServer()
})

async function buildCredential (provider, claims, signOptions) {
  const allClaims = { sub: 'mari', nonce: NONCE_CLAIM_BY_PROVIDER[provider], ...claims }
  const identityToken = await servers[provider].signToken(allClaims, signOptions)
  return { provider, identityToken, nonce: NONCE }
}

for (const provider of ['apple', 'google']) {
  describe(`${provider} identity token`, () => {
    test('returns the subject of a valid token', async () => {
      const identity = await verifier.verifyCredential(await buildCredential(provider))

      assert.equal(identity.subject, 'mari')
    })

    for (const { defect, claims, signOptions } of [
      { defect: 'a past expiry', signOptions: { expirationTime: '5 minutes ago' } },
      { defect: 'a signature by an unknown key', signOptions: { signingKey: unknownKey } },
      { defect: 'another audience', claims: { aud: 'another.app' } },
      { defect: 'another issuer', claims: { iss: 'another-issuer' } },
      { defect: 'another nonce', claims: { nonce: 'another-nonce' } },
      { defect: 'no nonce', claims: { nonce: undefined } }
    ]) {
      test(`refuses a token with ${defect}`, async () => {
        const credential = await buildCredential(provider, claims, signOptions)

        await assert.rejects(verifier.verifyCredential(credential), INVALID_TOKEN_ERROR)
      })
    }

    test('refuses an unsigned token', async () => {
      const credential = await buildCredential(provider)
      credential.identityToken = new UnsecuredJWT(decodeJwt(credential.identityToken)).encode()

      await assert.rejects(verifier.verifyCredential(credential), INVALID_TOKEN_ERROR)
    })

    test('refuses text that is not a JWT', async () => {
      const credential = { provider, identityToken: 'not a token', nonce: NONCE }

      await assert.rejects(verifier.verifyCredential(credential), INVALID_TOKEN_ERROR)
    })

    test('reports an outage of the key set as service_unavailable', async () => {
      const uncachedVerifier = createIdentityVerifier(config, endpoints)
      servers[provider].queueResponse({ status: 503 })

      const verification = uncachedVerifier.verifyCredential(await buildCredential(provider))

      await assert.rejects(verification, { code: 'service_unavailable' })
    })

    test('approves no token without credentials', async () => {
      const unconfiguredVerifier = createIdentityVerifier({}, endpoints)

      const verification = unconfiguredVerifier.verifyCredential(await buildCredential(provider))

      await assert.rejects(verification, { code: 'service_unavailable' })
    })
  })
}

describe('verified email', () => {
  for (const [provider, claims, isTrusted] of [
    ['apple', { email: 'mari@example.com', email_verified: true }, true],
    ['apple', { email: 'mari@example.com', email_verified: 'true' }, true],
    ['apple', { email: 'mari@example.com', email_verified: 'false' }, false],
    ['google', { email: 'mari@gmail.com', email_verified: true }, true],
    ['google', { email: 'mari@gmail.com', email_verified: false }, false],
    ['google', { email: 'mari@example.com', email_verified: true, hd: 'example.com' }, true],
    ['google', { email: 'mari@example.com', email_verified: true }, false]
  ]) {
    test(`${isTrusted ? 'trusts' : 'ignores'} ${provider} ${JSON.stringify(claims)}`, async () => {
      const identity = await verifier.verifyCredential(await buildCredential(provider, claims))

      assert.equal(identity.verifiedEmail, isTrusted ? claims.email : null)
    })
  }
})

describe('Apple refresh token', () => {
  test('is returned in exchange for the authorization code', async () => {
    const credential = { ...await buildCredential('apple'), authorizationCode: 'code-mari' }

    const identity = await verifier.verifyCredential(credential)

    assert.equal(identity.refreshToken, 'refresh-mari')
  })

  test('is refused for the authorization code of another subject', async () => {
    const credential = { ...await buildCredential('apple'), authorizationCode: 'code-jaan' }

    await assert.rejects(verifier.verifyCredential(credential), INVALID_TOKEN_ERROR)
  })

  test('is sent to the revocation endpoint', async () => {
    await verifier.revokeAppleToken('refresh-mari')

    const { path, body } = servers.apple.requests.at(-1)
    assert.equal(path, '/auth/revoke')
    assert.equal(new URLSearchParams(body).get('token'), 'refresh-mari')
  })

  test('rejects when revocation fails, so that the job retries', async () => {
    servers.apple.queueResponse({ status: 503 })

    await assert.rejects(verifier.revokeAppleToken('refresh-mari'), /status 503/)
  })
})

test('names the missing variable of a partial Apple configuration', () => {
  const partialConfig = { ...config, appleKeyId: undefined }

  assert.throws(() => createIdentityVerifier(partialConfig, endpoints), /APPLE_KEY_ID must be set/)
})
