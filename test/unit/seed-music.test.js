import assert from 'node:assert/strict'
import { hash } from 'node:crypto'
import { test } from 'node:test'

import { ALBUMS } from '#dev/seed/albums.js'
import { SONGS_BY_TITLE } from '#dev/seed/music/songs.js'
import { synthesizeTake } from '#dev/seed/music/synthesize-take.js'

test('synthesizes different audio for each seeded take', () => {
  const tracks = ALBUMS.flatMap(album => album.tracks)

  const audioHashes = tracks.flatMap(({ title, takes }) => {
    return takes.map(take => hash('sha256', synthesizeTake(SONGS_BY_TITLE[title], take)))
  })

  assert.equal(new Set(audioHashes).size, audioHashes.length)
})
