// Decides what the system shows outside the app. src/services/system-integration.js documents the
// result's fields.
import { weakMapMemoize } from '@reduxjs/toolkit'
import { getCoverArt } from '@takesheet/common/cover-art.js'
import { buildAppLink } from '@takesheet/common/links.js'
import { compareStrings } from '@takesheet/common/text.js'

import { isTakeNew, listReadyTakes } from '#core/library/index.js'

import { buildListeningDetails } from './listening-details.js'

const MAX_LISTENING_ENTRY_COUNT = 2
const MAX_TRACK_SHORTCUT_COUNT = 3
/** Each snapshot replaces the whole search index, so this bounds the cost of publishing one. */
export const MAX_SEARCH_ITEM_COUNT = 2000
/** Siri makes a phrase for each album, and limits an app's total. */
const MAX_VOICE_ALBUM_COUNT = 100

const LIBRARY_URL = buildAppLink('library')

function compareNewestFirst (first, second) {
  return compareStrings(second.createdAt, first.createdAt)
}

function buildPlayUrl (album) {
  return buildAppLink('albums', album.id, { action: 'play' })
}

function buildCover (album, photoUrisByAlbumId) {
  return {
    assetName: `${getCoverArt(album.id).name}.jpg`,
    photoUri: photoUrisByAlbumId[album.id] ?? null
  }
}

/** Returns undefined without a `ready` take. Memoized, so that an edit rereads only its album. */
const findNewestReadyTake = weakMapMemoize(takesById =>
  listReadyTakes(takesById).sort(compareNewestFirst)[0]
)

/** Returns the albums that have a `ready` take, the one with the newest take first. */
function listPlayableAlbums (albumsById) {
  return Object.values(albumsById)
    .map(album => findNewestReadyTake(album.takesById))
    .filter(Boolean)
    .sort(compareNewestFirst)
    .map(take => albumsById[take.albumId])
}

/** Returns undefined once the entry's take, track or album has left the library. */
function findListenedTrack (albumsById, { albumId, takeId }) {
  const take = albumsById[albumId]?.takesById[takeId]
  return take && albumsById[albumId].tracksById[take.trackId]
}

function buildListeningEntries ({ recentListening, albumsById, photoUrisByAlbumId, t }) {
  return recentListening
    .filter(entry => findListenedTrack(albumsById, entry))
    .slice(0, MAX_LISTENING_ENTRY_COUNT)
    .map(entry => ({
      title: findListenedTrack(albumsById, entry).title,
      details: buildListeningDetails(entry, t),
      cover: buildCover(albumsById[entry.albumId], photoUrisByAlbumId),
      url: buildAppLink('takes', entry.takeId)
    }))
}

function buildAlbumWidget (album, { userId, photoUrisByAlbumId, t }) {
  const takes = Object.values(album.takesById)
  const newCount = takes.filter(take => isTakeNew(take, userId)).length
  return {
    title: album.title,
    detail: newCount > 0
      ? t('common.newTakeCount', { count: newCount })
      : t('common.takeCount', { count: takes.length }),
    cover: buildCover(album, photoUrisByAlbumId),
    icon: 'play',
    label: t('system.playAlbum', { title: album.title }),
    url: buildPlayUrl(album)
  }
}

function buildEmptyAlbumWidget ({ title, icon, label, url }) {
  return { title, detail: label, cover: null, icon, label, url }
}

function buildSearchItems (albumsById) {
  return Object.values(albumsById)
    .flatMap(album => Object.values(album.tracksById))
    .sort(compareNewestFirst)
    .slice(0, MAX_SEARCH_ITEM_COUNT)
    .map(track => ({
      id: track.id,
      title: track.title,
      subtitle: albumsById[track.albumId].title,
      url: buildAppLink('tracks', track.id)
    }))
}

function buildChannelNames (t) {
  return {
    comments: t('comments.title'),
    takes: t('settings.newTakes'),
    uploads: t('system.uploadsChannel'),
    playback: t('system.playbackChannel'),
    recording: t('system.recordingChannel')
  }
}

export function buildSignedOutSnapshot (t) {
  return {
    bandWidget: {
      heading: t('common.appName'),
      entries: [],
      emptyMessage: t('system.signInMessage'),
      url: LIBRARY_URL,
      recordButton: null
    },
    albumWidget: buildEmptyAlbumWidget({
      title: t('common.appName'), icon: null, label: t('common.signIn'), url: LIBRARY_URL
    }),
    shortcuts: [],
    searchItems: [],
    voice: { recordUrl: LIBRARY_URL, albums: [] },
    channelNames: buildChannelNames(t)
  }
}

/** `inputs` is `{ userId, albumsById, photoUrisByAlbumId, recentListening, launchToken, t }`. */
export function buildSignedInSnapshot (inputs) {
  const { albumsById, launchToken, t } = inputs
  const recordUrl = buildAppLink('record', null, { launchToken })
  const recordButton = { label: t('recorder.recordTake'), url: recordUrl }
  const playableAlbums = listPlayableAlbums(albumsById)
  const searchItems = buildSearchItems(albumsById)

  return {
    bandWidget: {
      heading: t('system.bandHeading'),
      entries: buildListeningEntries(inputs),
      emptyMessage: t('system.noListening'),
      url: LIBRARY_URL,
      recordButton
    },
    albumWidget: playableAlbums.length > 0
      ? buildAlbumWidget(playableAlbums[0], inputs)
      : buildEmptyAlbumWidget({ title: t('system.noTakes'), icon: 'record', ...recordButton }),
    shortcuts: [
      { id: 'record', title: recordButton.label, subtitle: null, icon: 'record', url: recordUrl },
      ...searchItems.slice(0, MAX_TRACK_SHORTCUT_COUNT).map(item => ({ ...item, icon: 'track' }))
    ],
    searchItems,
    voice: {
      recordUrl,
      albums: playableAlbums
        .slice(0, MAX_VOICE_ALBUM_COUNT)
        .map(album => ({ id: album.id, title: album.title, url: buildPlayUrl(album) }))
    },
    channelNames: buildChannelNames(t)
  }
}
