import assert from 'node:assert/strict'
import { test } from 'node:test'
import {
  createMember, createTake, createUploadingTake, setUpServer
} from '#test/helpers/server/index.js'

const testServer = await setUpServer()

async function createSharedTake () {
  const creator = await createUploadingTake(testServer)
  return { creator, member: await createMember(testServer, creator), take: creator.take }
}

async function listPlayedTakeIds ({ client }) {
  return (await client.get('/me/recent-listening')).data.entries.map(entry => entry.takeId)
}

test("shows each other member's last take in an album", async () => {
  const { creator, member, take } = await createSharedTake()
  const lastTake = await createTake(creator.client, { trackId: take.trackId })

  await member.client.put(`/takes/${take.id}/listening`, {})
  await member.client.put(`/takes/${lastTake.id}/listening`, {})

  assert.deepEqual(await listPlayedTakeIds(creator), [lastTake.id])
  assert.deepEqual(await listPlayedTakeIds(member), [])
})

test('shows nothing to someone who has left the album', async () => {
  const { creator, member, take } = await createSharedTake()
  await creator.client.put(`/takes/${take.id}/listening`, {})

  await member.client.delete(`/albums/${take.albumId}/members/${member.user.id}`)

  assert.deepEqual(await listPlayedTakeIds(member), [])
})

test('shows nothing of a member who has switched it off', async () => {
  const { creator, member, take } = await createSharedTake()
  await member.client.put(`/takes/${take.id}/listening`, {})

  await member.client.patch('/me', { sharesListening: false })
  await member.client.put(`/takes/${take.id}/listening`, {})

  assert.deepEqual(await listPlayedTakeIds(creator), [])
})
