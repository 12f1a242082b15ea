import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { MAX_DISPLAY_NAME_LENGTH } from '@takesheet/common/limits.js'
import {
  assertApiError, createApiClient, createTestUser, getResponseData, setUpServer
} from '#test/helpers/server/index.js'

const testServer = await setUpServer()
const client = createApiClient(testServer.baseUrl)

async function buildCredential ({ subject = randomUUID(), email, ...fields } = {}) {
  const { nonce } = await getResponseData(client.post('/auth/nonces'))
  const identityToken = JSON.stringify({ subject, email, nonce })
  return { provider: 'apple', identityToken, nonce, ...fields }
}

function postCredential (credential) {
  return client.post('/auth/platform-sessions', credential)
}

async function createSession (fields) {
  return getResponseData(postCredential(await buildCredential(fields)))
}

test('returns a token that authenticates requests', async () => {
  const { token, user } = await createSession()

  const response = await createApiClient(testServer.baseUrl, token).get('/me')

  assert.equal(response.data.id, user.id)
})

test('finds the account by its subject after the email has changed', async () => {
  const first = await createSession({ subject: 'mari', email: 'mari@example.com' })

  const second = await createSession({ subject: 'mari', email: 'mari.tamm@example.com' })

  assert.equal(second.user.id, first.user.id)
})

test('creates separate accounts for equal subjects of two providers', async () => {
  const apple = await createSession({ subject: '1001', provider: 'apple' })

  const google = await createSession({ subject: '1001', provider: 'google' })

  assert.notEqual(google.user.id, apple.user.id)
})

test('links to the account with the verified email, ignoring case', async () => {
  const { user } = await createTestUser(testServer)

  const session = await createSession({ email: user.email.toUpperCase() })

  assert.equal(session.user.id, user.id)
})

test('creates an account without an address when no email is verified', async () => {
  assert.equal((await createSession()).user.email, null)
})

test('creates one account for two concurrent first sign-ins', async () => {
  const identity = { subject: randomUUID() }

  const [first, second] = await Promise.all([createSession(identity), createSession(identity)])

  assert.equal(first.user.id, second.user.id)
})

test("gives a new account the platform's name, truncated to the limit", async () => {
  const { user } = await createSession({ displayName: 'õ'.repeat(100) })

  assert.equal(user.displayName, 'õ'.repeat(MAX_DISPLAY_NAME_LENGTH))
})

test('accepts a blank name from the platform', async () => {
  assert.equal((await createSession({ displayName: ' ' })).user.displayName, null)
})

test('keeps the name of an existing account', async () => {
  const { user } = await createTestUser(testServer, { displayName: 'Mari' })

  const session = await createSession({ email: user.email, displayName: 'Mari Tamm' })

  assert.equal(session.user.displayName, 'Mari')
})

test('returns the pending invite token', async () => {
  assert.equal((await createSession({ inviteToken: 'invite' })).pendingInviteToken, 'invite')
})

test('accepts a nonce once, even in concurrent requests', async () => {
  const credential = await buildCredential()

  const responses = await Promise.all([postCredential(credential), postCredential(credential)])

  assert.deepEqual(responses.map(response => response.status).sort(), [200, 401])
})

test('refuses a nonce that the server did not issue', async () => {
  const nonce = 'chosen-by-the-client'
  const identityToken = JSON.stringify({ subject: 'mari', nonce })

  const response = await postCredential({ provider: 'google', identityToken, nonce })

  assertApiError(response, 401, 'identity_token_invalid')
})

test('refuses an expired nonce', async () => {
  const credential = await buildCredential()
  await testServer.database('signInNonces').update({ expiresAt: new Date(0) })

  assertApiError(await postCredential(credential), 401, 'identity_token_invalid')
})
