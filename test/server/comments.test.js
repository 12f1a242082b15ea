import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { buildWav } from '#test/helpers/audio-files/index.js'
import {
  assertApiError, assertFields, assertInvalidField, buildComment, connectSocket, createComment,
  createMember, createTake, createUploadingTake, getSnapshot, putSource, setUpServer,
  waitForConversion
} from '#test/helpers/server/index.js'

const testServer = await setUpServer()

async function createThread () {
  const author = await createUploadingTake(testServer, { durationMs: 5000 })
  const comment = await createComment(author.client, { takeId: author.take.id, atMs: 2000 })
  const member = await createMember(testServer, author, { displayName: 'Javi' })
  return { author, member, comment, takeId: author.take.id, url: `/comments/${comment.id}` }
}

async function listComments ({ client }, takeId) {
  return (await client.get(`/takes/${takeId}/comments`)).data.comments
}

describe('comments', () => {
  test('are listed in time order with their authors', async () => {
    const { member, takeId } = await createThread()
    await createComment(member.client, { takeId, atMs: 1000 })

    const comments = await listComments(member, takeId)

    const rows = comments.map(({ atMs, authorName }) => [atMs, authorName])
    assert.deepEqual(rows, [[1000, 'Javi'], [2000, 'Test User']])
  })

  test('belong only to their take', async () => {
    const { author } = await createThread()

    const secondTake = await createTake(author.client, { trackId: author.track.id })

    assert.deepEqual(await listComments(author, secondTake.id), [])
  })

  for (const [atMs, expectedAtMs] of [[-5, 0], [1234.6, 1235], [9000, 5000]]) {
    test(`atMs ${atMs} becomes ${expectedAtMs} on a 5 s take`, async () => {
      const { client, take } = await createUploadingTake(testServer, { durationMs: 5000 })

      const comment = await createComment(client, { takeId: take.id, atMs })

      assert.equal(comment.atMs, expectedAtMs)
    })
  }

  test('a body has at most 2,000 characters', async () => {
    const { client, take } = await createUploadingTake(testServer)
    const body = buildComment({ takeId: take.id, body: 'a'.repeat(2001) })

    assertInvalidField(await client.post('/comments', body), 'body')
  })

  test('atMs is clamped again once the take is measured', async () => {
    const { client, take } = await createUploadingTake(testServer)
    await createComment(client, { takeId: take.id, atMs: 9000 })

    await putSource(client, take.id, buildWav({ durationMs: 1000 }))
    await waitForConversion(client, take.id)

    assert.equal((await listComments({ client }, take.id))[0].atMs, 1000)
  })

  test('any member marks one as done, and the others get comment:done', async () => {
    const { author, member, comment, url } = await createThread()
    const { waitForEvent } = await connectSocket(testServer.baseUrl, author.token)

    await member.client.patch(url, { done: true })

    assertFields((await waitForEvent('comment:done')).comment, { id: comment.id, done: true })
  })

  test('an edit sets editedAt', async () => {
    const { author, url } = await createThread()

    const { data } = await author.client.patch(url, { body: 'early snare' })

    assert.ok(data.editedAt >= data.createdAt)
  })

  test('an edit notifies members with the id of its take', async () => {
    const { author, member, takeId, url } = await createThread()
    const { waitForEvent } = await connectSocket(testServer.baseUrl, member.token)

    await author.client.patch(url, { body: 'early snare' })

    assert.equal((await waitForEvent('album:changed', event => event.takeId)).takeId, takeId)
  })

  test('only the author edits or deletes one', async () => {
    const { member, url } = await createThread()

    assertApiError(await member.client.patch(url, { body: 'mine' }), 403, 'author_only')
    assertApiError(await member.client.delete(url), 403, 'author_only')
  })

  test('a deleted one without replies is not listed', async () => {
    const { author, takeId, url } = await createThread()

    await author.client.delete(url)

    assert.deepEqual(await listComments(author, takeId), [])
  })

  test('openCommentCount excludes replies, and done and deleted comments', async () => {
    const { author: { client }, comment, takeId } = await createThread()
    await createComment(client, { takeId, parentId: comment.id })
    await client.patch(`/comments/${(await createComment(client, { takeId })).id}`, { done: true })
    await client.delete(`/comments/${(await createComment(client, { takeId })).id}`)

    assert.equal((await client.get(`/takes/${takeId}`)).data.openCommentCount, 1)
  })
})

describe('a reply', () => {
  test("to a reply attaches to the parent, at the parent's time", async () => {
    const { member, comment, takeId } = await createThread()
    const reply = await createComment(member.client, { takeId, parentId: comment.id })

    const secondReply = await createComment(member.client, { takeId, parentId: reply.id })

    assertFields(secondReply, { parentId: comment.id, atMs: comment.atMs })
  })

  test("cannot attach to another take's comment", async () => {
    const { comment } = await createThread()
    const { client, take } = await createUploadingTake(testServer)
    const body = buildComment({ takeId: take.id, parentId: comment.id })

    assertApiError(await client.post('/comments', body), 404, 'not_found')
  })

  test('survives the deletion of its parent', async () => {
    const { author, member, comment, takeId, url } = await createThread()
    await createComment(member.client, { takeId, parentId: comment.id, body: 'agreed' })

    await author.client.delete(url)

    const rows = (await listComments(member, takeId)).map(row => [row.body, row.isDeleted])
    assert.deepEqual(rows, [['', true], ['agreed', false]])
  })
})

describe('the opened mark', () => {
  test('is kept for each user', async () => {
    const { author, member, takeId } = await createThread()

    await member.client.put(`/takes/${takeId}/opened`, { seenCommentAt: null })

    assert.equal((await getSnapshot(member.client, author.album.id)).takes[0].isOpened, true)
    assert.equal((await getSnapshot(author.client, author.album.id)).takes[0].isOpened, false)
  })

  test('never moves seenCommentAt backwards', async () => {
    const { author, member, comment, takeId } = await createThread()

    for (const seenCommentAt of [comment.createdAt, '2020-01-01T00:00:00.000Z', null]) {
      await member.client.put(`/takes/${takeId}/opened`, { seenCommentAt })
    }

    const [take] = (await getSnapshot(member.client, author.album.id)).takes
    assertFields(take, { seenCommentAt: comment.createdAt, lastCommentAt: comment.createdAt })
  })
})
