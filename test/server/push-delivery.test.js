import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { MINUTE_MS } from '@takesheet/common/time.js'
import { PUSH_DELIVERY_QUEUE } from '#server/notifications/queues.js'
import { runDelayedJobs } from '#test/helpers/jobs/index.js'
import { putPushToken, registerDevice, startPushSuite } from '#test/helpers/push-suite.js'
import { assertInvalidField, createTestUser } from '#test/helpers/server/index.js'

const RETRY_RESULT = { status: 'retry', retryDelayMs: MINUTE_MS }

const {
  testServer, resultsByToken, createSharedTake, postComment, listMessages
} = await startPushSuite()
const { database } = testServer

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
