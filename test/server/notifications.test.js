import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, describe, test } from 'node:test'
import { MINUTE_MS } from '@takesheet/common/time.js'
import { IMPORT_BATCH_QUEUE, PUSH_DELIVERY_QUEUE } from '#server/notifications/queues.js'
import { runDelayedJobs, waitForDueJobs } from '#test/helpers/jobs/index.js'
import {
  assertFields, assertInvalidField, createComment, createMember, createTake, createTestUser,
  createUploadingTake, getResponseData, startTestServer, uploadTake
} from '#test/helpers/server/index.js'

const RETRY_RESULT = { status: 'retry', retryDelayMs: MINUTE_MS }
const MAX_PAYLOAD_BYTE_COUNT = 4096

const attempts = []
const resultsByToken = new Map()
const pushSender = {
  supportsPlatform: () => true,
  async sendMessage ({ token }, message) {
    attempts.push({ token, message })
    return resultsByToken.get(token) ?? { status: 'sent' }
  },
  closeConnections () {}
}

const testServer = await startTestServer({ pushSender })
const { database } = testServer
after(() => testServer.stopServer())

function putPushToken ({ client }, fields) {
  return client.put('/me/push-token', { platform: 'ios', environment: 'production', ...fields })
}

async function registerDevice (account, { token = randomUUID(), locale } = {}) {
  await getResponseData(putPushToken(account, { token, locale }))
  return token
}

/** Returns an `author` with a take, and another `member` whose device has `pushToken`. */
async function createSharedTake ({ memberColumns, deviceLocale } = {}) {
  const author = await createUploadingTake(testServer, { durationMs: 100_000 })
  const member = await createMember(testServer, author, memberColumns)
  return { author, member, pushToken: await registerDevice(member, { locale: deviceLocale }) }
}

async function postComment ({ client, take }, fields) {
  const comment = await createComment(client, { takeId: take.id, atMs: 83_000, ...fields })
  await waitForDueJobs(testServer)
  return comment
}

async function addTake ({ client, track }, fields) {
  const take = await uploadTake(client, { trackId: track.id, durationMs: 200, ...fields })
  await waitForDueJobs(testServer)
  return take
}

function listMessages (pushToken) {
  return attempts.filter(({ token }) => token === pushToken).map(({ message }) => message)
}

describe('a comment', () => {
  test('notifies another member with a link to its time in the take', async () => {
    const { author, pushToken } = await createSharedTake()

    const comment = await postComment(author)

    assert.deepEqual(listMessages(pushToken), [{
      title: 'Intro · Demos',
      body: 'Test User commented at 1:23: late snare',
      url: `takesheet://takes/${author.take.id}?atMs=83000`,
      channel: 'comments',
      collapseId: comment.id
    }])
  })

  test('is announced as a reply when it has a parent', async () => {
    const { author, pushToken } = await createSharedTake()
    const parent = await postComment(author)

    await postComment(author, { parentId: parent.id, body: 'fixed' })

    assert.equal(listMessages(pushToken)[1].body, 'Test User replied at 1:23: fixed')
  })

  test('does not notify its author', async () => {
    const { author } = await createSharedTake()
    const authorToken = await registerDevice(author)

    await postComment(author)

    assert.deepEqual(listMessages(authorToken), [])
  })

  test('notifies once when its request is repeated', async () => {
    const { author, pushToken } = await createSharedTake()
    const { id } = await postComment(author)

    await postComment(author, { id })

    assert.equal(listMessages(pushToken).length, 1)
  })

  test('keeps template syntax in its body as text', async () => {
    const { author, pushToken } = await createSharedTake()
    const body = '{{name}} $t(notifications.take) $& <b>'

    await postComment(author, { body })

    assert.equal(listMessages(pushToken)[0].body, `Test User commented at 1:23: ${body}`)
  })

  test('of the maximum length fits in a push payload', async () => {
    const { author, pushToken } = await createSharedTake()

    await postComment(author, { body: '🥁'.repeat(2000) })

    const [message] = listMessages(pushToken)
    assert.ok(Buffer.byteLength(JSON.stringify(message)) < MAX_PAYLOAD_BYTE_COUNT)
  })
})

describe("the recipient's settings", () => {
  for (const [locale, deviceLocale, expectedText] of [
    [null, 'es-MX', /ha comentado/],
    ['et', 'es-MX', /kommenteeris/],
    [null, 'fi-FI', /commented/]
  ]) {
    test(`select the language for locale ${locale} on a ${deviceLocale} device`, async () => {
      const memberColumns = { locale }
      const { author, pushToken } = await createSharedTake({ memberColumns, deviceLocale })

      await postComment(author)

      assert.match(listMessages(pushToken)[0].body, expectedText)
    })
  }

  for (const [switchName, expectedChannel] of [
    ['notifiesOnComment', 'takes'],
    ['notifiesOnTake', 'comments']
  ]) {
    test(`leave only ${expectedChannel} when ${switchName} is off`, async () => {
      const memberColumns = { [switchName]: false }
      const { author, pushToken } = await createSharedTake({ memberColumns })

      await postComment(author)
      await addTake(author)

      assert.deepEqual(listMessages(pushToken).map(({ channel }) => channel), [expectedChannel])
    })
  }
})

describe('takes', () => {
  const importTake = author => addTake(author, { sourceType: 'import' })

  async function checkBatchesAfter (elapsedMs) {
    const readyAt = new Date(Date.now() - elapsedMs)
    await database('pendingImportNotifications').update({ readyAt })
    await runDelayedJobs(testServer, IMPORT_BATCH_QUEUE)
  }

  test('a recording notifies when it is ready', async () => {
    const { author, pushToken } = await createSharedTake()

    const take = await addTake(author, { name: 'Take 2' })

    assertFields(listMessages(pushToken)[0], {
      body: 'Test User added a new take: Take 2',
      url: `takesheet://takes/${take.id}`
    })
  })

  test('a single import notifies after the debounce interval', async () => {
    const { author, pushToken } = await createSharedTake()
    const take = await importTake(author)

    await checkBatchesAfter(MINUTE_MS)

    assert.equal(listMessages(pushToken)[0].url, `takesheet://takes/${take.id}`)
  })

  test('an import waits while another is still uploading', async () => {
    const { author, pushToken } = await createSharedTake()
    await createTake(author.client, { trackId: author.track.id, sourceType: 'import' })
    await importTake(author)

    await checkBatchesAfter(MINUTE_MS)

    assert.deepEqual(listMessages(pushToken), [])
  })

  test('a batch of imports is one notification, even when its last upload stalls', async () => {
    const { author, pushToken } = await createSharedTake()
    await createTake(author.client, { trackId: author.track.id, sourceType: 'import' })
    await Promise.all([importTake(author), importTake(author), importTake(author)])

    await checkBatchesAfter(11 * MINUTE_MS)

    assert.deepEqual(listMessages(pushToken).map(({ body, url }) => ({ body, url })), [
      { body: 'Test User added 3 takes', url: `takesheet://albums/${author.album.id}` }
    ])
  })
})

describe('a push token', () => {
  test('is removed at sign-out', async () => {
    const { author, member, pushToken } = await createSharedTake()
    await member.client.delete('/auth/sessions/current')

    await postComment(author)

    assert.deepEqual(listMessages(pushToken), [])
  })

  test("is replaced by the session's next token", async () => {
    const { author, member, pushToken } = await createSharedTake()
    const nextToken = await registerDevice(member)

    await postComment(author)

    assert.deepEqual([pushToken, nextToken].map(token => listMessages(token).length), [0, 1])
  })

  test('leaves its previous user when another user registers it', async () => {
    const { author, pushToken } = await createSharedTake()
    await registerDevice(await createTestUser(testServer), { token: pushToken })

    await postComment(author)

    assert.deepEqual(listMessages(pushToken), [])
  })

  for (const [status, expectedCount] of [['unregistered', 1], ['rejected', 2]]) {
    test(`gets ${expectedCount} of 2 messages when the provider answers ${status}`, async () => {
      const { author, pushToken } = await createSharedTake()
      resultsByToken.set(pushToken, { status })

      await postComment(author)
      await postComment(author)

      assert.equal(listMessages(pushToken).length, expectedCount)
    })
  }

  test('must not contain a path separator', async () => {
    const response = await putPushToken(await createTestUser(testServer), { token: 'a/b' })

    assertInvalidField(response, 'token')
  })
})

describe('a throttled delivery', () => {
  const runRetries = () => runDelayedJobs(testServer, PUSH_DELIVERY_QUEUE)

  async function createThrottledDelivery () {
    const { author, member, pushToken } = await createSharedTake()
    resultsByToken.set(pushToken, RETRY_RESULT)
    return { author, member, pushToken, comment: await postComment(author) }
  }

  test("waits for the provider's delay, doubled on each retry", async () => {
    const { comment } = await createThrottledDelivery()

    await runRetries()

    const { startAfter, createdOn } = await database('pgboss.job')
      .whereRaw("state = 'created' and data -> 'event' ->> 'commentId' = ?", [comment.id])
      .first()
    assert.equal(startAfter - createdOn, 2 * RETRY_RESULT.retryDelayMs)
  })

  test('ends after six attempts', async () => {
    const { pushToken } = await createThrottledDelivery()

    for (let index = 0; index < 10; index++) await runRetries()

    assert.equal(listMessages(pushToken).length, 6)
  })

  test('is dropped once the recipient is removed from the album', async () => {
    const { author, member, pushToken } = await createThrottledDelivery()
    await author.client.delete(`/albums/${author.album.id}/members/${member.user.id}`)

    await runRetries()

    assert.equal(listMessages(pushToken).length, 1)
  })

  test('is dropped once the comment is deleted', async () => {
    const { author, comment, pushToken } = await createThrottledDelivery()
    await author.client.delete(`/comments/${comment.id}`)

    await runRetries()

    assert.equal(listMessages(pushToken).length, 1)
  })
})
