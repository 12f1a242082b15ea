import assert from 'node:assert/strict'
import { test } from 'node:test'

import { removeTake } from '#core/library/album-state.js'
import { isTakeNew, summarizeAlbum } from '#core/library/summaries.js'
import { buildStoredAlbum, buildStoredTake, JAVI, MARA } from '#test/helpers/library-entities.js'

const JANUARY = '2026-01-01T00:00:00.000Z'
const FEBRUARY = '2026-02-01T00:00:00.000Z'
const JAVI_COMMENT = { isOpened: true, lastCommentAuthorId: JAVI.id, lastCommentAt: FEBRUARY }

for (const [description, fields, expectedIsNew] of [
  ["another member's unopened take", { uploaderId: JAVI.id }, true],
  ["another member's opened take", { uploaderId: JAVI.id, isOpened: true }, false],
  ["the user's own take", {}, false],
  ['a take with an unseen comment', { ...JAVI_COMMENT, seenCommentAt: JANUARY }, true],
  ['a take whose last comment was seen', { ...JAVI_COMMENT, seenCommentAt: FEBRUARY }, false],
  ["a take with the user's own comment", { ...JAVI_COMMENT, lastCommentAuthorId: MARA.id }, false]
]) {
  test(`${description} is ${expectedIsNew ? 'new' : 'not new'}`, () => {
    assert.equal(isTakeNew(buildStoredTake(fields), MARA.id), expectedIsNew)
  })
}

test('the newest remaining take is main once the starred take is removed', () => {
  const takes = [
    buildStoredTake({ id: 'oldest', recordedAt: JANUARY }),
    buildStoredTake({ id: 'starred' }),
    buildStoredTake({ id: 'newest', recordedAt: FEBRUARY })
  ]
  const album = buildStoredAlbum({ trackTitles: ['Night Bus'], takes })
  album.tracksById['ep-0'].mainTakeId = 'starred'

  const { tracksById, takesById } = removeTake(album, 'starred')

  const { trackSummariesById } = summarizeAlbum(tracksById, takesById, MARA.id)
  assert.equal(trackSummariesById['ep-0'].mainTake.id, 'newest')
})
