import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { MINUTE_MS } from '@takesheet/common/time.js'
import { IMPORT_BATCH_QUEUE } from '#server/notifications/queues.js'
import { runDelayedJobs, waitForDueJobs } from '#test/helpers/jobs/index.js'
import { registerDevice, startPushSuite } from '#test/helpers/push-suite.js'
import { assertFields, createTake, uploadTake } from '#test/helpers/server/index.js'

const MAX_PAYLOAD_BYTE_COUNT = 4096

const { testServer, createSharedTake, postComment, listMessages } = await startPushSuite()
const { database } = testServer

async function addTake ({ client, track }, fields) {
  const take = await uploadTake(client, { trackId: track.id, durationMs: 200, ...fields })
  await waitForDueJobs(testServer)
  return take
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

  for (const [preferenceName, expectedChannel] of [
    ['notifiesOnComment', 'takes'],
    ['notifiesOnTake', 'comments']
  ]) {
    test(`leave only ${expectedChannel} when ${preferenceName} is off`, async () => {
      const memberColumns = { [preferenceName]: false }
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

  test('a recording does not notify while it uploads', async () => {
    const { author, pushToken } = await createSharedTake()

    await createTake(author.client, { trackId: author.track.id })
    await waitForDueJobs(testServer)

    assert.deepEqual(listMessages(pushToken), [])
  })

  test('a recording does not notify its uploader', async () => {
    const { author } = await createSharedTake()
    const authorToken = await registerDevice(author)

    await addTake(author)

    assert.deepEqual(listMessages(authorToken), [])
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
