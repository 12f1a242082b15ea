import assert from 'node:assert/strict'
import { test } from 'node:test'

import { sortAlbums } from '#core/library/sorting.js'
import { buildStoredAlbum } from '#test/helpers/library-entities.js'

function getSortedIds (albumFields, sortOrder) {
  return sortAlbums(albumFields.map(buildStoredAlbum), sortOrder, 'en').map(album => album.id)
}

function sortTitles (titles, language) {
  const albums = titles.map(title => buildStoredAlbum({ title }))
  return sortAlbums(albums, 'name', language).map(album => album.title)
}

test('the manual order follows sortIndex', () => {
  const albums = [{ id: 'last', sortIndex: 2 }, { id: 'first', sortIndex: -1 }]

  assert.deepEqual(getSortedIds(albums, 'manual'), ['first', 'last'])
})

test('the recent order starts with the latest updatedAt', () => {
  const albums = [
    { id: 'older', updatedAt: '2026-01-01T00:00:00.000Z' },
    { id: 'newer', updatedAt: '2026-02-01T00:00:00.000Z' }
  ]

  assert.deepEqual(getSortedIds(albums, 'recent'), ['newer', 'older'])
})

test('the manual order breaks a tie between equal titles', () => {
  const albums = [{ id: 'last', sortIndex: 1 }, { id: 'first', sortIndex: 0 }]

  assert.deepEqual(getSortedIds(albums, 'name'), ['first', 'last'])
})

test('the name order ignores case', () => {
  assert.deepEqual(sortTitles(['Riffs', 'demos'], 'en'), ['demos', 'Riffs'])
})

test('the name order compares numbers by value', () => {
  assert.deepEqual(sortTitles(['Week 10', 'Week 2'], 'en'), ['Week 2', 'Week 10'])
})

test('the name order follows the alphabet of the language', () => {
  assert.deepEqual(sortTitles(['Öö', 'Tuul', 'Zoo'], 'et'), ['Zoo', 'Tuul', 'Öö'])
})
