import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MAX_TAKE_NAME_LENGTH } from '@takesheet/common/limits.js'

import { buildTakeName, getFallbackDate } from '#core/imports/file-details.js'

const NOW = '2027-01-09T12:00:00.000Z'

for (const [behaviour, fileName, expectedName] of [
  ['drops an extension in any case', 'ZOOM0012.WAV', 'ZOOM0012'],
  ['keeps an ending that is no audio extension', 'Verse 1.2', 'Verse 1.2'],
  ['decodes percent-encoding', 'Canci%C3%B3n%20nueva.m4a', 'Canción nueva'],
  ['keeps a literal percent sign', '100%live.mp3', '100%live'],
  ['keeps a percent sign before digits in a typed name', 'Mix 50%25 wet.mp3', 'Mix 50%25 wet'],
  ['composes decomposed accents', 'O\u0308ine vahetus.aif', 'Öine vahetus'],
  ['replaces control characters', 'Night\0\nBus.wav', 'Night Bus'],
  ['is cut between code points', `${'🎸'.repeat(200)}.wav`, '🎸'.repeat(MAX_TAKE_NAME_LENGTH)],
  ['is null for a bare extension', ' .wav', null]
]) {
  test(`a take name ${behaviour}`, () => {
    assert.equal(buildTakeName(fileName), expectedName)
  })
}

test("the fallback date is the file's creation date", () => {
  const createdAt = '2025-06-01T18:30:00.000Z'

  assert.equal(getFallbackDate(createdAt, Date.parse(NOW)), createdAt)
})

for (const [description, createdAt] of [
  ['unknown', null],
  ['the epoch of FAT', '1980-01-01T00:00:00.000Z'],
  ['in the future', '2099-01-01T00:00:00.000Z']
]) {
  test(`the fallback date is now when the creation date is ${description}`, () => {
    assert.equal(getFallbackDate(createdAt, Date.parse(NOW)), NOW)
  })
}
