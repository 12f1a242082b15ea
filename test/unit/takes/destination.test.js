import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MAX_TAKES_PER_TRACK, MAX_TRACKS_PER_ALBUM } from '@takesheet/common/limits.js'

import {
  buildNextName, findExceededLimit, findSuggestedAlbum, listMembersGainingAccess
} from '#core/destination/rules.js'

const OLD_ALBUM = { id: 'old', updatedAt: '2026-01-01T00:00:00Z', tracksById: { intro: {} } }
const RECENT_ALBUM = { id: 'recent', updatedAt: '2027-01-01T00:00:00Z', tracksById: {} }
const ALBUMS = [OLD_ALBUM, RECENT_ALBUM]
const FULL_ALBUM = { albumCount: 1, albumSummary: { trackCount: MAX_TRACKS_PER_ALBUM } }

test('the next name counts renamed takes too', () => {
  assert.equal(buildNextName('Take', ['Take 1', 'Kitchen demo']), 'Take 3')
})

test('the next name does not repeat a number after a take is deleted', () => {
  assert.equal(buildNextName('Take', ['Take 2', 'Take 3']), 'Take 4')
})

test('the next name does not continue from a year', () => {
  assert.equal(buildNextName('Take', ['Take 2026']), 'Take 2')
})

test("suggests the current track's album", () => {
  assert.equal(findSuggestedAlbum(ALBUMS, { trackId: 'intro' }), OLD_ALBUM)
})

test('suggests the last active album when the current one was deleted', () => {
  assert.equal(findSuggestedAlbum(ALBUMS, { albumId: 'deleted' }), RECENT_ALBUM)
})

test('only members outside the source album gain access', () => {
  const sourceAlbum = { members: [{ id: 'mara' }, { id: 'javi' }] }
  const targetAlbum = { members: [{ id: 'mara' }, { id: 'kim' }] }

  assert.deepEqual(listMembersGainingAccess(sourceAlbum, targetAlbum), [{ id: 'kim' }])
})

test('refuses a new track in a full album', () => {
  assert.equal(findExceededLimit({ ...FULL_ALBUM, takeCount: 1 }), 'too_many_tracks')
})

test('allows takes up to exactly the limit of a track', () => {
  const trackSummary = { takeCount: MAX_TAKES_PER_TRACK - 2 }

  assert.equal(findExceededLimit({ ...FULL_ALBUM, trackSummary, takeCount: 2 }), null)
})

test('refuses a batch that would pass the limit of a track', () => {
  const trackSummary = { takeCount: MAX_TAKES_PER_TRACK - 2 }

  assert.equal(findExceededLimit({ ...FULL_ALBUM, trackSummary, takeCount: 3 }), 'too_many_takes')
})
