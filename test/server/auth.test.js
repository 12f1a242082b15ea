import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { describe, test } from 'node:test'
import { SIGN_IN_CODE_LIFETIME_MS, SIGN_IN_EMAIL_RATE_LIMIT } from '@takesheet/common/limits.js'
import { renderSignInEmail } from '#server/emails/sign-in-email.js'
import { IP_RATE_LIMIT } from '#server/rate-limits/ip-rate-limit.js'
import {
  assertApiError, assertFields, assertInvalidField, backdateRows, connectSocket, createApiClient,
  createTestUser, setUpServer
} from '#test/helpers/server/index.js'

const testServer = await setUpServer()
const { baseUrl, database, inbox } = testServer
const anonymousClient = createApiClient(baseUrl)

const buildEmail = () => `${randomUUID()}@example.com`
const postMagicLink = body => anonymousClient.post('/auth/magic-links', body)
const postSession = body => anonymousClient.post('/auth/sessions', body)

async function requestSignInCode (email = buildEmail(), fields = {}) {
  await postMagicLink({ email, ...fields })
  return inbox.getSignInCode(email)
}

function exhaustEmailLimit (email) {
  const length = SIGN_IN_EMAIL_RATE_LIMIT.maxCount
  return Promise.all(Array.from({ length }, () => postMagicLink({ email })))
}

describe('magic links', () => {
  test('the email holds a link with a 22-character code', async () => {
    const email = buildEmail()

    const response = await postMagicLink({ email })

    assert.equal(response.status, 204)
    assert.match(inbox.findLastMessage(email).text, /takesheet\.example\/sign-in\/[\w-]{22}\s/)
  })

  test('the email is in the requested language', async () => {
    const email = buildEmail()
    const expectedMessage = renderSignInEmail({ language: 'et', url: baseUrl, code: 'code' })

    await postMagicLink({ email, locale: 'et-EE' })

    assert.equal(inbox.findLastMessage(email).subject, expectedMessage.subject)
  })

  test('a first sign-in creates a free account without a name', async () => {
    const email = buildEmail()

    const { data } = await postSession({ signInCode: await requestSignInCode(email) })

    const { data: user } = await createApiClient(baseUrl, data.token).get('/me')
    assertFields(user, { email, displayName: null, plan: 'free', usedSeconds: 0 })
  })

  test('an address in other case and with spaces reaches the same account', async () => {
    const { user } = await createTestUser(testServer)
    await postMagicLink({ email: ` ${user.email.toUpperCase()} ` })

    const { data } = await postSession({ signInCode: inbox.getSignInCode(user.email) })

    assert.equal(data.user.id, user.id)
  })

  for (const email of ['mara', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b']) {
    test(`${JSON.stringify(email)} is refused`, async () => {
      assertInvalidField(await postMagicLink({ email }), 'email')
    })
  }

  test('only one of two concurrent uses of a code succeeds', async () => {
    const signInCode = await requestSignInCode()

    const responses = await Promise.all([postSession({ signInCode }), postSession({ signInCode })])

    assert.deepEqual(responses.map(response => response.status).sort(), [200, 401])
  })

  test('a code expires after 15 minutes', async () => {
    const signInCode = await requestSignInCode()
    await backdateRows(database('signInCodes'), 'expiresAt', SIGN_IN_CODE_LIFETIME_MS)

    assertApiError(await postSession({ signInCode }), 401, 'sign_in_code_invalid')
  })

  test('a pending invite token is returned with the session, unvalidated', async () => {
    const signInCode = await requestSignInCode(buildEmail(), { inviteToken: 'expired' })

    const { data } = await postSession({ signInCode })

    assert.equal(data.pendingInviteToken, 'expired')
  })

  test('the database holds no usable code or token', async () => {
    const signInCode = await requestSignInCode()
    const { token } = await createTestUser(testServer)

    const rowText = JSON.stringify([await database('signInCodes'), await database('sessions')])

    assert.deepEqual([signInCode, token].filter(secret => rowText.includes(secret)), [])
  })
})

describe('sign-in limits', () => {
  test('a sixth email to one address is refused with the time to wait', async () => {
    const email = buildEmail()
    await exhaustEmailLimit(email)

    const response = await postMagicLink({ email })

    assertApiError(response, 429, 'too_many_sign_in_emails')
    assert.ok(Number(response.headers['retry-after']) > 0)
  })

  test('the email limit ends with its window', async () => {
    const email = buildEmail()
    await exhaustEmailLimit(email)
    await backdateRows(database('rateLimits'), 'expiresAt', SIGN_IN_EMAIL_RATE_LIMIT.windowMs)

    assert.equal((await postMagicLink({ email })).status, 204)
  })

  test('a class of 30 signs in from one IP address', async () => {
    const signInCodes = await Promise.all(Array.from({ length: 30 }, () => requestSignInCode()))

    const responses = await Promise.all(signInCodes.map(signInCode => postSession({ signInCode })))

    assert.deepEqual(responses.map(response => response.status), Array(30).fill(200))
  })

  test('the IP address limit ignores X-Forwarded-For from an untrusted peer', async context => {
    context.after(() => database('rateLimits').delete())
    await postSession({ signInCode: 'wrong' })
    await database('rateLimits').update({ attemptCount: IP_RATE_LIMIT.max })

    const response = await anonymousClient.post('/auth/sessions', { signInCode: 'wrong' }, {
      headers: { 'x-forwarded-for': '203.0.113.7' }
    })

    assertApiError(response, 429, 'rate_limited')
  })
})

describe('an SMTP outage', () => {
  test('is reported to the caller', async context => {
    context.after(() => { inbox.isRefusing = false })
    inbox.isRefusing = true

    assertApiError(await postMagicLink({ email: buildEmail() }), 503, 'mail_unavailable')
  })

  test('does not use up the email limit', async () => {
    const email = buildEmail()
    inbox.isRefusing = true
    await exhaustEmailLimit(email)
    inbox.isRefusing = false

    assert.equal((await postMagicLink({ email })).status, 204)
  })
})

describe('signing out', () => {
  test('ends the token for requests and sockets', async () => {
    const { client, token } = await createTestUser(testServer)

    await client.delete('/auth/sessions/current')

    assertApiError(await client.get('/me'), 401, 'unauthorized')
    await assert.rejects(connectSocket(baseUrl, token), { message: 'unauthorized' })
  })

  test("keeps the user's other sessions", async () => {
    const { client, user } = await createTestUser(testServer)
    const { data } = await postSession({ signInCode: await requestSignInCode(user.email) })

    await client.delete('/auth/sessions/current')

    assert.equal((await createApiClient(baseUrl, data.token).get('/me')).status, 200)
  })
})
