import assert from 'node:assert/strict'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { test } from 'node:test'
import { createSession } from '#server/auth/service.js'
import { getAacFile, getSourceFile } from '#server/storage/files.js'
import { createStudent, createTeacher, getPlan, getPool } from '#test/helpers/billing/fixtures.js'
import { waitForDueJobs } from '#test/helpers/jobs/index.js'
import {
  assertApiError, assertFields, connectSocket, createApiClient, createComment, createMember,
  createReadyTake, createTake, createTestUser, createTrack, createUploadingTake, getResponseData,
  setUpServer
} from '#test/helpers/server/index.js'

const revokedTokens = []
const identityVerifier = {
  async verifyCredential ({ authorizationCode }) {
    const refreshToken = authorizationCode ? 'refresh-token' : null
    return { subject: 'mari', verifiedEmail: null, refreshToken }
  },
  async revokeAppleToken (refreshToken) {
    revokedTokens.push(refreshToken)
  }
}

const testServer = await setUpServer({ identityVerifier })
const { baseUrl, context, database } = testServer

async function deleteAccount ({ client }) {
  await getResponseData(client.delete('/me'))
  await waitForDueJobs(testServer)
}

async function signInWithApple (authorizationCode) {
  const client = createApiClient(baseUrl)
  const { nonce } = await getResponseData(client.post('/auth/nonces'))
  const credential = { provider: 'apple', identityToken: 'token', nonce, authorizationCode }
  const { token } = await getResponseData(client.post('/auth/platform-sessions', credential))
  return { client: createApiClient(baseUrl, token) }
}

async function listTablesContaining (texts) {
  const tables = await database('pgTables').whereIn('schemaname', ['public', 'pgboss'])
  const tableNames = []
  for (const { schemaname, tablename } of tables) {
    const row = await database({ entry: `${schemaname}.${tablename}` })
      .whereRaw('entry::text like any (?)', [texts.map(text => `%${text}%`)])
      .first()
    if (row) tableNames.push(tablename)
  }
  return tableNames
}

test('ends the session', async () => {
  const account = await createTestUser(testServer)

  await deleteAccount(account)

  assertApiError(await account.client.get('/me'), 401, 'unauthorized')
})

test('reports the deletion only to the session that requested it', async () => {
  const account = await createTestUser(testServer)
  const { token: otherToken } = await createSession(database, { userId: account.user.id })

  await deleteAccount(account)

  const clients = [account.client, createApiClient(baseUrl, otherToken)]
  const responses = await Promise.all(clients.map(client => client.get('/me')))
  assert.deepEqual(responses.map(({ data }) => data.isAccountDeleted), [true, false])
})

test("disconnects the user's sockets", async () => {
  const account = await createTestUser(testServer)
  const { socket } = await connectSocket(baseUrl, account.token)

  const [[reason]] = await Promise.all([once(socket, 'disconnect'), deleteAccount(account)])

  assert.equal(reason, 'io server disconnect')
})

test("erases only the user's own takes from a shared album", async () => {
  const owner = await createUploadingTake(testServer)
  const { client } = await createMember(testServer, owner)
  const memberTake = await createTake(client, { trackId: owner.track.id })

  await deleteAccount(owner)

  const { takes } = await getResponseData(client.get(`/albums/${owner.album.id}`))
  assert.deepEqual(takes.map(take => take.id), [memberTake.id])
})

test('erases the source and AAC files', async () => {
  const owner = await createReadyTake(testServer, { durationMs: 200 })
  const take = await database('takes').where({ id: owner.take.id }).first()
  const paths = [getSourceFile(take), getAacFile(take)].map(context.storage.getPath)
  assert.deepEqual(paths.filter(existsSync), paths)

  await deleteAccount(owner)

  assert.deepEqual(paths.filter(existsSync), [])
})

test('leaves comments without a name', async () => {
  const owner = await createUploadingTake(testServer)
  const member = await createMember(testServer, owner)
  await createComment(member.client, { takeId: owner.take.id, body: 'late snare' })

  await deleteAccount(member)

  const { comments } = await getResponseData(owner.client.get(`/takes/${owner.take.id}/comments`))
  assertFields(comments[0], { body: 'late snare', authorId: null, authorName: null })
})

test("leaves the user's id, name, address and push token in no table", async () => {
  const teacher = await createTeacher(testServer)
  const student = await createStudent(testServer, teacher, { displayName: 'Liis Saar' })
  const { client, user, albumId } = student
  const take = await createTake(client, { trackId: (await createTrack(client, { albumId })).id })
  await createComment(client, { takeId: take.id })
  await getResponseData(client.put('/me/push-token', { token: 'liis-device', platform: 'ios' }))
  await getResponseData(client.post('/auth/magic-links', { email: user.email }))

  await deleteAccount(student)

  const personalData = [user.id, user.displayName, user.email, 'liis-device']
  assert.deepEqual(await listTablesContaining(personalData), [])
})

test("removes a teacher's name from the generated title of a seat's album", async () => {
  const teacher = await createTeacher(testServer, { displayName: 'Kim' })
  const { client, albumId } = await createStudent(testServer, teacher, { displayName: 'Noor' })

  await deleteAccount(teacher)

  assert.equal((await client.get(`/albums/${albumId}`)).data.album.title, 'Noor')
})

test("keeps a title that a member gave to a seat's album", async () => {
  const teacher = await createTeacher(testServer)
  const { client, albumId } = await createStudent(testServer, teacher)
  await client.patch(`/albums/${albumId}`, { title: 'Cello' })

  await deleteAccount(teacher)

  assert.equal((await client.get(`/albums/${albumId}`)).data.album.title, 'Cello')
})

test("ends the plans of a teacher's students", async () => {
  const teacher = await createTeacher(testServer)
  const student = await createStudent(testServer, teacher)

  await deleteAccount(teacher)

  assert.equal(await getPlan(student), 'free')
})

test("frees a student's seat", async () => {
  const teacher = await createTeacher(testServer)

  await deleteAccount(await createStudent(testServer, teacher))

  assert.deepEqual((await getPool(teacher)).students, [])
})

test("revokes Apple's token from an earlier sign-in", async () => {
  await signInWithApple('code')

  await deleteAccount(await signInWithApple(null))

  assert.deepEqual(revokedTokens, ['refresh-token'])
})
