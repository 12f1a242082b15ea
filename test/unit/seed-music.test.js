import assert from 'node:assert/strict'
import { test } from 'node:test'

import { ALBUMS } from '#dev/seed/albums.js'
import { arrangeSong } from '#dev/seed/music/arrangement.js'
import { SONGS_BY_TITLE } from '#dev/seed/music/songs.js'
import { synthesizeTake } from '#dev/seed/music/synthesize-take.js'

test('gives each seeded take its own notes or tempo', () => {
  const tracks = ALBUMS.flatMap(album => album.tracks)

  const performances = tracks.flatMap(({ title, takes }) => takes.map(take => {
    return JSON.stringify([arrangeSong(SONGS_BY_TITLE[title], take), take.tempoBpm])
  }))

  assert.equal(new Set(performances).size, performances.length)
})

for (const change of [{ form: 'build' }, { tempoBpm: 140 }]) {
  test(`synthesizes different audio for ${JSON.stringify(change)}`, () => {
    const song = SONGS_BY_TITLE['Night Bus']
    const originalBytes = synthesizeTake(song, { form: 'outro' })

    const changedBytes = synthesizeTake(song, { form: 'outro', ...change })

    assert.equal(changedBytes.equals(originalBytes), false)
  })
}
