import assert from 'node:assert/strict'
import { describe, test } from 'node:test'

import { parseLink } from '@takesheet/common/links.js'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@takesheet/common/time.js'

import { MAX_SEARCH_ITEM_COUNT } from '#core/system-integration/build-snapshot.js'
import { buildListeningDetails } from '#core/system-integration/listening-details.js'
import {
  buildAlbum, buildListeningEntry, buildSnapshot, i18n, PLAYED_AT
} from '#test/helpers/native/snapshot-fixtures.js'

describe('the icon menu and system search', () => {
  test('the menu offers Record and the three newest tracks of all albums', () => {
    const albums = [
      buildAlbum('demos', { dayNumbers: [1, 4] }), buildAlbum('live', { dayNumbers: [2, 3] })
    ]

    const titles = buildSnapshot({ albums }).shortcuts.map(shortcut => shortcut.title)

    assert.deepEqual(titles, ['Record a take', 'Track 4', 'Track 3', 'Track 2'])
  })

  test('Record carries the launch token', () => {
    const [recordShortcut] = buildSnapshot({ launchToken: 'secret' }).shortcuts

    const { type, parameters } = parseLink(recordShortcut.url)

    assert.deepEqual({ type, ...parameters }, { type: 'record', launchToken: 'secret' })
  })

  test('a search item names its album and opens its track', () => {
    const { searchItems } = buildSnapshot({ albums: [buildAlbum('demos')] })

    assert.deepEqual(searchItems, [{
      id: 'demos-1', title: 'Track 1', subtitle: 'Album demos', url: 'takesheet://tracks/demos-1'
    }])
  })

  test('past its limit, search omits the oldest track', () => {
    const dayNumbers = Array.from({ length: MAX_SEARCH_ITEM_COUNT + 1 }, (_, index) => index + 1)

    const { searchItems } = buildSnapshot({ albums: [buildAlbum('demos', { dayNumbers })] })

    assert.equal(searchItems.at(-1).title, 'Track 2')
  })
})

describe('the album widget', () => {
  test('plays the album with the newest take', () => {
    const albums = [buildAlbum('demos'), buildAlbum('live', { dayNumbers: [2] })]

    assert.equal(buildSnapshot({ albums }).albumWidget.url, 'takesheet://albums/live?action=play')
  })

  test('counts the takes that are new to the user', () => {
    const album = buildAlbum('demos', { dayNumbers: [1, 2], takeFields: { uploaderId: 'javi' } })

    assert.equal(buildSnapshot({ albums: [album] }).albumWidget.detail, '2 new takes')
  })

  test('counts all takes when none is new', () => {
    assert.equal(buildSnapshot({ albums: [buildAlbum('demos')] }).albumWidget.detail, '1 take')
  })

  test("shows the album's photo", () => {
    const photoUrisByAlbumId = { demos: 'file:///cover.jpg' }

    const { albumWidget } = buildSnapshot({ albums: [buildAlbum('demos')], photoUrisByAlbumId })

    assert.equal(albumWidget.cover.photoUri, 'file:///cover.jpg')
  })

  test('starts a take while no take is ready', () => {
    const album = buildAlbum('demos', { takeFields: { status: 'processing' } })

    const { albumWidget } = buildSnapshot({ albums: [album] })

    assert.equal(albumWidget.url, 'takesheet://record?launchToken=launch-token')
  })
})

test('voice commands offer only albums with something to play', () => {
  const albums = [buildAlbum('demos'), buildAlbum('empty', { dayNumbers: [] })]

  assert.deepEqual(buildSnapshot({ albums }).voice.albums.map(album => album.id), ['demos'])
})

describe('the band widget', () => {
  test('shows the two newest entries that are still in the library', () => {
    const albums = ['first', 'second', 'third'].map(albumId => buildAlbum(albumId))
    const recentListening = ['deleted', 'first', 'second', 'third'].map(buildListeningEntry)

    const { entries } = buildSnapshot({ albums, recentListening }).bandWidget

    assert.deepEqual(
      entries.map(entry => entry.url),
      ['takesheet://takes/first-1-take', 'takesheet://takes/second-1-take']
    )
  })

  for (const [language, elapsedMs, expectedText] of [
    ['en', 4 * MINUTE_MS, 'Javi · just now'],
    ['en', 12 * MINUTE_MS, 'Javi · 10 min ago'],
    ['en', HOUR_MS, 'Javi · 1 h ago'],
    ['es', DAY_MS - 1, 'Javi · hace 23 h'],
    ['et', 2 * DAY_MS, 'Javi · 2 p tagasi'],
    ['en', 400 * DAY_MS, 'Javi · a while ago']
  ]) {
    test(`reads "${expectedText}" after ${elapsedMs} ms`, () => {
      const nowMs = Date.parse(PLAYED_AT) + elapsedMs

      const details = buildListeningDetails(buildListeningEntry('demos'), i18n.getFixedT(language))

      assert.equal(details.findLast(detail => detail.startsAtMs <= nowMs).text, expectedText)
    })
  }

  test('names a member whose display name starts with an emoji', () => {
    const entry = { ...buildListeningEntry('demos'), displayName: '🎸 Javi Peña' }

    const [detail] = buildListeningDetails(entry, i18n.getFixedT('en'))

    assert.match(detail.text, /^Javi · /)
  })
})
