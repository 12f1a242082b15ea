import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'

import sharp from 'sharp'

import { WRONG_SEAT_CODE_RATE_LIMIT } from '@takesheet/common/limits.js'

import { generateSeatCode } from '#server/seats/generate-seat-code.js'
import {
  BINARY_HEADERS, createAlbum, createApiClient, createInvite, createMember, createTestUser,
  createTrack, setUpServer
} from '#test/helpers/server/index.js'

const SAFARI_USER_AGENT = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) ' +
  'AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Mobile/15E148 Safari/604.1'
const INSTAGRAM_USER_AGENT = SAFARI_USER_AGENT.replace('Safari/604.1', 'Instagram 350.0.0')

const testServer = await setUpServer()
const { database, inbox, server } = testServer
const visitor = createApiClient(testServer.baseUrl)

async function createInviteLink ({ title = 'Spring EP', displayName = 'Mara Kask' } = {}) {
  const { client } = await createTestUser(testServer, { displayName })
  const album = await createAlbum(client, { title })
  const { token } = await createInvite(client, album.id)
  return { client, album, token, path: `/invite/${token}` }
}

async function createSeatCode ({ isActive = true } = {}) {
  const { user } = await createTestUser(testServer)
  const code = generateSeatCode()
  await database('seatPools').insert({ teacherId: user.id, seats: 3, code, isActive })
  return code
}

async function createSignInCode () {
  const email = `${randomUUID()}@example.com`
  await visitor.post('/auth/magic-links', { email })
  return inbox.getSignInCode(email)
}

function assertPage (response, expectedStatus, expectedText) {
  assert.equal(response.status, expectedStatus)
  assert.ok(response.data.includes(expectedText), `no "${expectedText}" in ${response.data}`)
}

test('previews the album of an invite', async () => {
  const invite = await createInviteLink()
  await createTrack(invite.client, { albumId: invite.album.id })
  await createMember(testServer, invite, { displayName: 'Javi' })

  const { data } = await visitor.get(invite.path)

  assert.match(data, /Mara invited you to.*Spring EP.*1 track · 0 takes.*Join Mara and Javi/s)
})

test('counts the members whose names do not fit', async () => {
  const invite = await createInviteLink()
  for (const displayName of ['Javi', 'Liis', 'Kim', null]) {
    await createMember(testServer, invite, { displayName })
  }

  assertPage(await visitor.get(invite.path), 200, 'Mara, Javi, Liis and 2 others')
})

test('shows the cover photo through the invite', async () => {
  const { client, album, path } = await createInviteLink()
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } }).png()
  await client.put(`/albums/${album.id}/cover`, await image.toBuffer(), { headers: BINARY_HEADERS })

  const [, coverPath] = (await visitor.get(path)).data.match(/src="(\/invites\/.*?)"/)

  assert.equal((await visitor.get(coverPath)).headers['content-type'], 'image/jpeg')
})

test('opens an invite through the custom scheme', async () => {
  const { path, token } = await createInviteLink()

  assertPage(await visitor.get(path), 200, `href="takesheet://invite/${token}"`)
})

test('ignores punctuation after the token', async () => {
  const { path } = await createInviteLink()

  assertPage(await visitor.get(`${path}).`), 200, 'Spring EP')
})

test('escapes titles and names', async () => {
  const { path } = await createInviteLink({ title: '"><i>A & B', displayName: '"><i>Mara' })

  const response = await visitor.get(path)

  assertPage(response, 200, '&quot;&gt;&lt;i&gt;A &amp; B')
  assert.doesNotMatch(response.data, /<i>/)
})

test('does not join the album for a signed-in visitor', async () => {
  const { path } = await createInviteLink()
  const { client } = await createTestUser(testServer)

  await client.get(path)

  assert.deepEqual((await client.get('/albums')).data.albums, [])
})

test('says only that an expired invite has expired', async () => {
  const { path, token } = await createInviteLink()
  await database('invites').where({ token }).update({ expiresAt: new Date(Date.now() - 1000) })

  const response = await visitor.get(path)

  assertPage(response, 410, 'This link has expired, ask for a new one')
  assert.doesNotMatch(response.data, /Spring EP|Mara/)
})

test('says that a revoked invite is not valid', async () => {
  const { client, album, path } = await createInviteLink()
  await client.delete(`/albums/${album.id}/invites`)

  assertPage(await visitor.get(path), 404, 'This link doesn’t work, ask for a new one')
})

test('says that a link without a token is incomplete', async () => {
  assertPage(await visitor.get('/invite/%00'), 400, 'This link is incomplete')
})

test('shows a notice in an in-app browser only', async () => {
  const { path } = await createInviteLink()

  const inAppResponse = await visitor.get(path, { headers: { 'user-agent': INSTAGRAM_USER_AGENT } })
  const safariResponse = await visitor.get(path, { headers: { 'user-agent': SAFARI_USER_AGENT } })

  assert.match(inAppResponse.data, /Open this page in your phone’s browser/)
  assert.doesNotMatch(safariResponse.data, /Open this page in your phone’s browser/)
})

test('opens a seat code that was typed in lower case', async () => {
  const code = await createSeatCode()

  const response = await visitor.get(`/seat/${code.toLowerCase()}`)

  assertPage(response, 200, `href="takesheet://seat/${code}"`)
})

test('says that an unknown seat code is not valid', async () => {
  assertPage(await visitor.get(`/seat/${generateSeatCode()}`), 404, 'This seat code isn’t valid')
})

test('says that the seats of an ended subscription have ended', async () => {
  const code = await createSeatCode({ isActive: false })

  assertPage(await visitor.get(`/seat/${code}`), 410, 'These seats have ended')
})

test('stops revealing wrong seat codes past the limit for one IP address', async () => {
  const request = { url: `/seat/${generateSeatCode()}`, remoteAddress: '127.0.0.2' }
  for (let attemptIndex = 0; attemptIndex < WRONG_SEAT_CODE_RATE_LIMIT.maxCount; attemptIndex++) {
    await server.inject(request)
  }

  const { statusCode } = await server.inject(request)

  assert.equal(statusCode, 200)
})

test('shows a sign-in code without a custom scheme link', async () => {
  const code = await createSignInCode()

  const response = await visitor.get(`/sign-in/${code}`)

  assertPage(response, 200, code)
  assert.doesNotMatch(response.data, /takesheet:/)
})

test('leaves a sign-in code usable after GET and HEAD', async () => {
  const signInCode = await createSignInCode()

  await visitor.get(`/sign-in/${signInCode}`)
  await visitor.head(`/sign-in/${signInCode}`)

  assert.equal((await visitor.post('/auth/sessions', { signInCode })).status, 200)
})

test('says that a used sign-in link is invalid or expired', async () => {
  const signInCode = await createSignInCode()
  await visitor.post('/auth/sessions', { signInCode })

  assertPage(await visitor.get(`/sign-in/${signInCode}`), 401, 'Link invalid or expired')
})

test('forbids third parties, referrers, indexing and caching', async () => {
  const { path } = await createInviteLink()

  const { headers } = await visitor.get(path)

  assert.match(headers['content-security-policy'], /^default-src 'none'(; [a-z-]+ '(self|none)')+$/)
  assert.equal(headers['referrer-policy'], 'no-referrer')
  assert.equal(headers['x-robots-tag'], 'noindex')
  assert.equal(headers['cache-control'], 'no-store')
})
