import assert from 'node:assert/strict'
import { test } from 'node:test'
import {
  assertApiError, assertFields, createMember, createTestUser, createUserWithTrack, getBytes,
  getSnapshot, putPicture, setUpServer
} from '#test/helpers/server/index.js'

const testServer = await setUpServer()

test('an edit trims text and ignores fields that are not editable', async () => {
  const { client, user } = await createTestUser(testServer)

  const { data } = await client.patch('/me', { displayName: ' Mara ', email: 'x@example.com' })

  assertFields(data, { displayName: 'Mara', email: user.email })
})

test("a new name increments the revision of the user's albums", async () => {
  const { client, album } = await createUserWithTrack(testServer)
  const { revision, updatedAt } = (await getSnapshot(client, album.id)).album

  await client.patch('/me', { displayName: 'Mara' })

  assertFields((await getSnapshot(client, album.id)).album, { revision: revision + 1, updatedAt })
})

test('an avatar is served to a member of a shared album', async () => {
  const owner = await createUserWithTrack(testServer)
  const member = await createMember(testServer, owner)

  const { avatarUrl } = await putPicture(owner.client, '/me/avatar')

  assert.equal((await getBytes(member.client, avatarUrl)).headers['content-type'], 'image/jpeg')
})

test('a removed avatar is no longer served', async () => {
  const { client } = await createTestUser(testServer)
  const { avatarUrl } = await putPicture(client, '/me/avatar')

  const { data } = await client.delete('/me/avatar')

  assert.equal(data.avatarUrl, null)
  assertApiError(await client.get(avatarUrl), 404, 'not_found')
})
