import assert from 'node:assert/strict'

import { selectCommentsById } from '#core/comments/index.js'
import { selectAlbumsById, selectTake } from '#core/library/index.js'
import { selectOpenTakeId } from '#core/take-data/index.js'
import { indexById } from '#core/utils/entities.js'
import { getResponseData, getSnapshot } from '#test/helpers/server/index.js'

async function fetchLibrary (client) {
  const { albums } = await getResponseData(client.get('/albums'))
  const snapshots = await Promise.all(albums.map(album => getSnapshot(client, album.id)))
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

function assertUnique (values) {
  assert.deepEqual(values, [...new Set(values)])
}

function assertIncludesAll (values, expectedValues) {
  assert.deepEqual(expectedValues.filter(value => !values.includes(value)), [])
}

/** Each kept take is live at most once, and is whole on the server, live or deleted. */
export async function assertTakesPresentOnce (database, members, history) {
  const serverTakes = await database('takes')
    .whereIn('uploaderId', members.map(({ user }) => user.id))
  const liveTakes = serverTakes.filter(take => !take.deletionId)
  const wholeTakes = serverTakes.filter(take => take.status === 'ready')

  assert.deepEqual(liveTakes.filter(take => take.status !== 'ready'), [])
  assertUnique(liveTakes.map(take => take.durationMs))
  assertIncludesAll(wholeTakes.map(take => take.durationMs), history.keptDurationsMs)
}

/** Each comment is on the server once, or was refused and handed back to its author. */
export async function assertCommentsPresentOnce (database, members, history) {
  const serverBodies = await database('comments')
    .whereIn('authorId', members.map(({ user }) => user.id))
    .pluck('body')

  assertUnique(serverBodies)
  assertIncludesAll([...serverBodies, ...history.returnedBodies], history.commentBodies)
}
