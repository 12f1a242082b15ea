// The app calls only routes of the server, so the route tests walk the server's route table.
import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, describe, test } from 'node:test'

import Fastify from 'fastify'

import { parseLink } from '@takesheet/common/links.js'
import { PRO_PRODUCT_ID, getLimitMs } from '@takesheet/common/plans.js'
import { PEAK_COUNT } from '@takesheet/common/takes.js'

import { addAlbum } from '#core/albums/index.js'
import { postComment } from '#core/comments/index.js'
import { createTrack } from '#core/tracks/index.js'
import { listServerRoutes } from '#dev/fake-api/server-routes.js'
import { startFakeApi } from '#dev/fake-api/start-fake-api.js'
import { keepTake, startTestApp, waitForTakeStatus } from '#test/helpers/app/index.js'
import {
  assertApiError, assertFields, buildComment, buildTake, connectSocket, createAlbum,
  createApiClient, createComment, createInvite, createTake, createTrack as postTrack, getBytes,
  getResponseData, getSnapshot, putPicture, putSource, uploadTake
} from '#test/helpers/server/index.js'

const SOURCE_BYTES = Buffer.from('source bytes')
const SEATS_PRODUCT_ID = 'app.takesheet.seats3'

const fakeApi = await startFakeApi({ port: 0, conversionDelayMs: 0 })
const serverRoutes = await listServerRoutes()
after(() => fakeApi.stopServer())

function createAccount () {
  const { token, user } = fakeApi.createTestSession(`${randomUUID()}@example.com`)
  return { token, user, client: createApiClient(fakeApi.baseUrl, token) }
}

function buildPurchase (productId) {
  return { store: 'app_store', receipt: JSON.stringify({ productId, transactionId: randomUUID() }) }
}

/** Returns an account with an album, a track and a ready take, and a second `member`. */
async function createLibrary () {
  const [owner, member] = [createAccount(), createAccount()]
  const album = await createAlbum(owner.client)
  const track = await postTrack(owner.client, { albumId: album.id })
  const take = await uploadTake(owner.client, { trackId: track.id, bytes: SOURCE_BYTES })
  const invite = await createInvite(owner.client, album.id)
  await getResponseData(member.client.post(`/invites/${invite.token}/join`))
  return { ...owner, member, album, track, take, invite }
}

async function redeemSeat ({ client, member }) {
  await getResponseData(client.post('/billing/verify', buildPurchase(SEATS_PRODUCT_ID)))
  const { pool } = await getResponseData(client.get('/seats'))
  return getResponseData(member.client.post('/seats/redeem', { code: pool.code }))
}

async function requestSignInCode ({ client, user }) {
  await getResponseData(client.post('/auth/magic-links', { email: user.email }))
  return parseLink(fakeApi.listEmails().at(-1).text).id
}

/** Like `createLibrary`, with an entry for each list that the API returns. */
async function createFullLibrary () {
  const library = await createLibrary()
  const { client, member, album, take } = library
  const comment = await createComment(client, { takeId: take.id })
  const deletedTrack = await postTrack(client, { albumId: album.id })
  await getResponseData(client.delete(`/tracks/${deletedTrack.id}`))
  await getResponseData(member.client.put(`/takes/${take.id}/listening`))
  await redeemSeat(library)
  return { ...library, comment }
}

const BODY_BUILDERS_BY_ROUTE = {
  'POST /auth/magic-links': ({ user }) => ({ email: user.email }),
  'POST /auth/sessions': async library => ({ signInCode: await requestSignInCode(library) }),
  'POST /auth/platform-sessions': ({ user: { id, email } }) => ({
    provider: 'apple', nonce: id, identityToken: JSON.stringify({ subject: id, email, nonce: id })
  }),
  'PATCH /me': () => ({ displayName: 'Mara' }),
  'PUT /me/album-order': ({ album }) => ({ albumIds: [album.id] }),
  'PUT /me/push-token': () => ({ token: 'device-token', platform: 'ios' }),
  'POST /albums': () => ({ id: randomUUID(), title: 'Demos' }),
  'PATCH /albums/:id': () => ({ title: 'Spring EP' }),
  'POST /albums/:id/reports': () => ({ reason: 'Spam' }),
  'PUT /albums/:id/track-order': ({ track }) => ({ trackIds: [track.id] }),
  'POST /tracks': ({ album }) => ({ id: randomUUID(), albumId: album.id, title: 'Outro' }),
  'PATCH /tracks/:id': ({ take }) => ({ mainTakeId: take.id }),
  'POST /takes': ({ track }) => buildTake({ trackId: track.id }),
  'PATCH /takes/:id': () => ({ colour: 'red' }),
  'POST /takes/:id/move': ({ track }) => ({ trackId: track.id }),
  'PUT /takes/:id/opened': ({ comment }) => ({ seenCommentAt: comment.createdAt }),
  'POST /comments': ({ take }) => buildComment({ takeId: take.id }),
  'PATCH /comments/:id': () => ({ body: 'early snare' }),
  'POST /billing/verify': () => buildPurchase(PRO_PRODUCT_ID)
}

// These routes need a binary body or another caller.
const REQUEST_SENDERS_BY_ROUTE = {
  'PUT /me/avatar': ({ client }) => putPicture(client, '/me/avatar'),
  'PUT /albums/:id/cover': ({ client, album }) => putPicture(client, `/albums/${album.id}/cover`),
  'PUT /takes/:id/source': async ({ client, track }) => {
    const take = await createTake(client, { trackId: track.id })
    return getResponseData(putSource(client, take.id, SOURCE_BYTES))
  },
  'POST /seats/redeem': redeemSeat
}

/** In `url`, the `:id` of `/albums/:id` becomes `library.album.id`, and likewise for the rest. */
function buildPath (url, library) {
  return url
    .replace(/(\w+)s\/:id/, (match, entityName) => `${entityName}s/${library[entityName].id}`)
    .replace(/:(userId|studentId)/, library.member.user.id)
    .replace(':token', library.invite.token)
}

async function callRoute ({ method, url }, library) {
  const sendRequest = REQUEST_SENDERS_BY_ROUTE[`${method} ${url}`]
  if (sendRequest) return sendRequest(library)
  const data = await BODY_BUILDERS_BY_ROUTE[`${method} ${url}`]?.(library)
  return getResponseData(library.client.request({ method, url: buildPath(url, library), data }))
}

const validatingServer = Fastify({
  ajv: { customOptions: { coerceTypes: false, removeAdditional: false } }
})
validatingServer.post('/', async request => {
  const validateData = request.compileValidationSchema(request.body.schema)
  return validateData(request.body.data) ? [] : validateData.errors
})

/** Validates `data` as a request body, which is neither coerced nor filtered. */
async function assertMatchesSchema (data, schema) {
  const response = await validatingServer.inject().post('/').payload({ data, schema })
  assert.deepEqual(response.json(), [])
}

describe('routes', () => {
  test('has every API route of the server', () => {
    assert.ok(serverRoutes.length > 0)
    assert.deepEqual(serverRoutes.filter(route => !fakeApi.hasRoute(route)), [])
  })

  for (const route of serverRoutes.filter(({ schema }) => schema.response[200]?.properties)) {
    test(`${route.method} ${route.url} matches the server's response schema`, async () => {
      const data = await callRoute(route, await createFullLibrary())

      await assertMatchesSchema(data, route.schema.response[200])
    })
  }

  for (const route of serverRoutes.filter(({ schema }) => schema.response[204])) {
    test(`${route.method} ${route.url} succeeds without a body`, async () => {
      assert.equal(await callRoute(route, await createFullLibrary()), '')
    })
  }

  for (const { url } of serverRoutes.filter(({ schema }) => schema.response[200]?.content)) {
    test(`GET ${url} sends a media file`, async () => {
      const library = await createLibrary()
      await putPicture(library.client, '/me/avatar')
      await putPicture(library.client, `/albums/${library.album.id}/cover`)

      const response = await getBytes(library.client, buildPath(url, library))

      assert.match(response.headers['content-type'], /^(audio\/mp4|image\/jpeg)$/)
    })
  }
})

describe('rules', () => {
  test('gives an uploaded take 1,000 peaks', async () => {
    const { take } = await createLibrary()

    assert.equal(take.peaks.length, PEAK_COUNT)
  })

  test('serves a byte range of the canned audio at a signed URL', async () => {
    const { client, take } = await createLibrary()
    const { url } = await getResponseData(client.post(`/takes/${take.id}/stream-url`))

    const response = await getBytes(createApiClient(fakeApi.baseUrl), url, { range: 'bytes=4-7' })

    assert.equal(response.headers['content-range'], `bytes 4-7/${take.aacByteCount}`)
    assert.equal(response.data.toString(), 'ftyp')
  })

  test('refuses audio to a removed member', async () => {
    const { client, member, album, take } = await createLibrary()
    await getResponseData(client.delete(`/albums/${album.id}/members/${member.user.id}`))

    const response = await member.client.get(`/takes/${take.id}/stream`)

    assertApiError(response, 404, 'not_found')
  })

  test('refuses a take that exceeds the quota', async () => {
    const { client, track } = await createLibrary()
    const fields = { trackId: track.id, durationMs: getLimitMs('free') }

    const response = await client.post('/takes', buildTake(fields))

    assertApiError(response, 402, 'quota_exceeded')
  })

  test('frees the minutes of a deleted track', async () => {
    const { client, track } = await createLibrary()

    await getResponseData(client.delete(`/tracks/${track.id}`))

    assertFields(await getResponseData(client.get('/me')), { usedMs: 0 })
  })

  test('restores the takes that were deleted with an album', async () => {
    const { client, album, take } = await createLibrary()
    await getResponseData(client.delete(`/albums/${album.id}`))

    await getResponseData(client.post(`/albums/${album.id}/restore`))

    const { takes } = await getSnapshot(client, album.id)
    assert.deepEqual(takes.map(({ id }) => id), [take.id])
  })

  test('gives the seat plan to a student who redeems a code', async () => {
    const { user } = await redeemSeat(await createLibrary())

    assert.equal(user.plan, 'seat')
  })

  test('emits a new comment to another member', async context => {
    const { client, member, take } = await createLibrary()
    const { socket, waitForEvent } = await connectSocket(fakeApi.baseUrl, member.token)
    context.after(() => socket.close())

    const { revisions, ...comment } = await createComment(client, { takeId: take.id })

    const expectedPayload = { albumId: take.albumId, revision: revisions[take.albumId], comment }
    assert.deepEqual(await waitForEvent('comment:new'), expectedPayload)
  })
})

test("receives the album, take and comment that the app's store made offline", async context => {
  const account = createAccount()
  const app = await startTestApp(fakeApi, account)
  context.after(app.stopApp)
  const [albumId, trackId] = [randomUUID(), randomUUID()]
  app.setConnected(false)
  app.dispatch(addAlbum({ albumId, title: 'Demos' }))
  app.dispatch(createTrack({ albumId, trackId, title: 'Intro' }))
  const { id: takeId } = keepTake(app, { id: trackId, albumId })
  app.dispatch(postComment({ takeId, atMs: 100, body: 'late snare' }))

  app.setConnected(true)
  await waitForTakeStatus(app, takeId, 'ready')
  await app.waitForSync()

  const { takes: [take] } = await getSnapshot(account.client, albumId)
  assertFields(take, { id: takeId, trackId, sourceExtension: 'wav', openCommentCount: 1 })
})
