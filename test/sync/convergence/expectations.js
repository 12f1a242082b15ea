import assert from 'node:assert/strict'

import { selectCommentsById } from '#core/comments/index.js'
import { selectAlbumsById, selectTake } from '#core/library/index.js'
import { selectOpenTakeId } from '#core/take-data/index.js'
import { selectDeletedRecords } from '#core/uploads/index.js'
import { indexById } from '#core/utils/entities.js'
import { fetchSnapshot } from '#test/helpers/app/index.js'
import { getResponseData } from '#test/helpers/server/index.js'

async function fetchLibrary (client) {
  const { albums } = await getResponseData(client.get('/albums'))
  const snapshots = await Promise.all(albums.map(album => fetchSnapshot(client, album.id)))
  return indexById(snapshots.map(({ album, members, tracks, takes }) => ({
    ...album, members, tracksById: indexById(tracks), takesById: indexById(takes)
  })))
}

export async function assertAppEqualsServer ({ app, client }) {
  const expectedLibrary = await fetchLibrary(client)
  assert.deepEqual(app.selectState(selectAlbumsById), expectedLibrary)

  const takeId = app.selectState(selectOpenTakeId)
  if (!app.selectState(selectTake, takeId)) return
  const { comments } = await getResponseData(client.get(`/takes/${takeId}/comments`))
  assert.deepEqual(app.selectState(selectCommentsById, takeId), indexById(comments))
}

function compareNumbers (first, second) {
  return first - second
}

/** Each kept take is whole on the server, live or in Recently deleted, or deleted on its phone. */
export async function assertTakesPresentOnce (database, members, history) {
  const deletedRecords = members.flatMap(({ app }) => app.selectState(selectDeletedRecords))
  const serverTakes = await database('takes')
    .whereIn('uploaderId', members.map(({ user }) => user.id))
    .whereNotIn('id', deletedRecords.map(record => record.id))

  assert.deepEqual(serverTakes.filter(take => take.status !== 'ready'), [])
  const durationsMs = [...serverTakes, ...deletedRecords].map(take => take.durationMs)
  assert.deepEqual(durationsMs.sort(compareNumbers), history.keptDurationsMs)
}

/**
 * No comment is on the server twice. One that is absent was handed back to its author, or went
 * with a deleted take that its uploader then replaced.
 */
export async function assertCommentsPresentOnce (database, members, history) {
  const serverBodies = await database('comments')
    .whereIn('authorId', members.map(({ user }) => user.id))
    .pluck('body')

  assert.equal(new Set(serverBodies).size, serverBodies.length)
  const foundBodies = new Set([...serverBodies, ...history.returnedBodies])
  assert.deepEqual(history.commentBodies.filter(body => !foundBodies.has(body)), [])
}
