import { MINUTE_MS } from '@takesheet/common/time.js'

import {
  createAlbum, createComment, createMember, createTestUser, createTrack, insertTakes
} from '#test/helpers/server/index.js'

import { LONG_NAME, LONG_TITLE } from './sample-data.js'

const OTHER_MEMBER_NAMES = ['Javi', 'Liis', 'Kim', 'Noor', 'Tõnu']
const TAKE_COUNT = 128

/** Creates a user and an album with the longest texts, 7 members and takes without audio. */
export async function createLargeAlbum (server) {
  const { user, client } = await createTestUser(server, { displayName: 'Mara' })
  const album = await createAlbum(client, { title: LONG_TITLE })
  const track = await createTrack(client, { albumId: album.id, title: LONG_TITLE })
  await createTrack(client, { albumId: album.id, title: 'Outro idea' })
  await createAlbum(client, { title: 'Riffs' })

  const member = await createMember(server, { client, album }, { displayName: LONG_NAME })
  for (const displayName of OTHER_MEMBER_NAMES) {
    await createMember(server, { client, album }, { displayName })
  }
  const [takeId] = await insertTakes(server.database, { user: member.user, track }, TAKE_COUNT, {
    status: 'ready', durationMs: 5 * MINUTE_MS, aacByteCount: 7_200_000
  })
  await createComment(client, { takeId })
  await client.patch(`/tracks/${track.id}`, { colour: 'purple' })
  return { user, client, album, member }
}
