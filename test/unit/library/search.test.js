import assert from 'node:assert/strict'
import { describe, test } from 'node:test'

import fc from 'fast-check'

import {
  buildSearchIndex, listFoldedWords, searchLibrary, splitByMatches
} from '#core/search/index.js'
import { buildStoredAlbum, JAVI, MARA } from '#test/helpers/library-entities.js'

/** Returns the titles that `query` finds, by the name of their group. */
function findTitles (albums, query) {
  const groups = searchLibrary(buildSearchIndex(albums, MARA.id), listFoldedWords(query))
  return Object.fromEntries(
    groups.map(({ name, entries }) => [name, entries.map(entry => entry.title)])
  )
}

function findTrackTitles (trackTitles, query) {
  return findTitles([buildStoredAlbum({ title: 'Spring EP', trackTitles })], query).tracks ?? []
}

/** Returns `text` with each match in brackets. */
function markMatches (text, query) {
  return splitByMatches(text, listFoldedWords(query))
    .map(segment => segment.isMatch ? `[${segment.text}]` : segment.text)
    .join('')
}

describe('searchLibrary', () => {
  const MATCHING_CASES = [
    ['case', 'Night Bus', 'NIGHT bus'],
    ['accents in the title', 'Öine lõpuõhtu', 'oine lopuohtu'],
    ['accents in the query', 'Cancion', 'canción'],
    ['an NFD query for an NFC title', 'Año'.normalize('NFC'), 'año'.normalize('NFD')],
    ['an NFC query for an NFD title', 'Año'.normalize('NFD'), 'año'.normalize('NFC')],
    ['the stroke of ø', 'Ørsted søndag', 'orsted sondag'],
    ['the stroke of ł', 'Łódź', 'lodz'],
    ['ß typed as ss', 'Straße', 'strasse'],
    ['ss typed as ß', 'STRASSE', 'straße'],
    ['a curly apostrophe in the title', 'Don’t Stop', "don't"],
    ['a curly apostrophe in the query', "Don't Stop", 'don’t'],
    ['an omitted apostrophe', 'Don’t Stop', 'dont'],
    ['the kind of dash', 'Take 1–3', '1-3'],
    ['the form of a final sigma', 'Κόσμος', 'ΚΟΣ'],
    ['the order of words', 'Salt on the Window', 'window salt'],
    ['extra spaces', 'Night Bus', '  night\u00a0  bus ']
  ]
  for (const [difference, title, query] of MATCHING_CASES) {
    test(`matches despite ${difference}`, () => {
      assert.deepEqual(findTrackTitles([title, 'Other'], query), [title])
    })
  }

  test('requires every word', () => {
    assert.deepEqual(findTrackTitles(['Night Bus', 'Night Owl'], 'night owl'), ['Night Owl'])
  })

  test('treats regular expression syntax as text', () => {
    assert.deepEqual(findTrackTitles(['Intro (live)', 'Outro'], '(li'), ['Intro (live)'])
  })

  test('ranks a title start before a word start before the inside of a word', () => {
    const titles = findTrackTitles(['Falling', 'Northern Lights', 'Little Engine'], 'li')

    assert.deepEqual(titles, ['Little Engine', 'Northern Lights', 'Falling'])
  })

  test("finds a track by a word of its own and one of its album's title", () => {
    assert.deepEqual(findTrackTitles(['Night Bus', 'Outro'], 'spring night'), ['Night Bus'])
  })

  test("omits tracks that match only by their album's title", () => {
    assert.deepEqual(findTrackTitles(['Night Bus'], 'spring'), [])
  })

  test('groups albums, tracks and people', () => {
    const album = buildStoredAlbum({ title: 'Jams', trackTitles: ['Jade'], members: [MARA, JAVI] })

    const titles = findTitles([album], 'ja')

    assert.deepEqual(titles, { albums: ['Jams'], tracks: ['Jade'], people: ['Javi Peña'] })
  })

  test('lists a member of several albums once', () => {
    const albums = ['ep', 'demos'].map(id => buildStoredAlbum({ id, members: [MARA, JAVI] }))

    assert.deepEqual(findTitles(albums, 'pena'), { people: ['Javi Peña'] })
  })

  test('omits the user from people', () => {
    assert.deepEqual(findTitles([buildStoredAlbum()], 'mara'), {})
  })

  test('skips a member who has no displayName yet', () => {
    const album = buildStoredAlbum({ members: [MARA, { id: 'new', displayName: null }] })

    assert.deepEqual(findTitles([album], 'null'), {})
  })
})

describe('splitByMatches', () => {
  test('marks every word of the query', () => {
    assert.equal(markMatches('Salt on the Window', 'win salt'), '[Salt] on the [Win]dow')
  })

  test('keeps offsets after a character that folds to two', () => {
    assert.equal(markMatches('Große Straße', 'stras'), 'Große [Straß]e')
  })

  test('keeps a combining accent with its letter', () => {
    assert.equal(markMatches('Cafe\u0301 solo', 'cafe'), '[Cafe\u0301] solo')
  })

  test('marks an apostrophe inside a match', () => {
    assert.equal(markMatches('Don’t Stop', 'dont'), '[Don’t] Stop')
  })

  test('keeps offsets after an emoji', () => {
    assert.equal(markMatches('🎸 Riffs', 'riff'), '🎸 [Riff]s')
  })

  test('returns segments that join to the original text', () => {
    const textArbitrary = fc.string({ unit: 'grapheme' })

    fc.assert(fc.property(textArbitrary, textArbitrary, (prefix, query) => {
      const segments = splitByMatches(prefix + query, listFoldedWords(query))
      assert.equal(segments.map(segment => segment.text).join(''), prefix + query)
    }), { seed: 1 })
  })
})
