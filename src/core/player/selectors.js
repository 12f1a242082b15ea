import { createSelector } from '@reduxjs/toolkit'

import { selectIsOnline } from '#core/device/index.js'
import { selectIsTakeCached } from '#core/downloads/index.js'
import { selectImageUri } from '#core/images/index.js'
import { selectAlbum, selectAlbumSummary, selectTake, selectTrack } from '#core/library/index.js'
import { selectIsOverQuota } from '#core/profile/index.js'
import { selectUploadRecord } from '#core/uploads/index.js'

import { getPlayheadPosition } from './playhead.js'
import {
  selectAnchor, selectAudibleLoop, selectCanPlayAiff, selectCurrentTakeId, selectDraftId,
  selectLoadedDurationMs
} from './slice.js'

const AIFF_PATH_PATTERN = /\.aif[fc]?$/i
const IDLE_PLAYHEAD = { positionMs: 0, timestampMs: null, loop: null, durationMs: 0 }

/** Undefined where the take or its track was deleted, or access to its album was lost. */
export function selectCurrentTake (state) {
  const take = selectTake(state, selectCurrentTakeId(state))
  return take && selectTrack(state, take.trackId) && take
}

/** The duration of the open draft, or else of the current take. It is 0 while unknown. */
export function selectDurationMs (state) {
  const draft = selectUploadRecord(state, selectDraftId(state))
  if (draft) return draft.durationMs
  return selectCurrentTake(state)?.durationMs || selectLoadedDurationMs(state)
}

const selectLoadedPlayhead = createSelector(
  [selectAnchor, selectAudibleLoop, selectDurationMs],
  (anchor, loop, durationMs) => ({ ...anchor, loop, durationMs })
)

/** See playhead.js. It rests at 0 unless `takeId` is the open draft or the current take. */
export function selectPlayhead (state, takeId) {
  const loadedId = selectDraftId(state) ?? selectCurrentTakeId(state)
  return takeId && takeId === loadedId ? selectLoadedPlayhead(state) : IDLE_PLAYHEAD
}

/** Returns the position at the epoch time `nowMs`. */
export function selectPositionMs (state, nowMs) {
  return getPlayheadPosition(selectLoadedPlayhead(state), nowMs)
}

/** Returns where the stream player reads a take or draft: 'cache', 'record' or 'server'. */
export function selectSourceType (state, takeId) {
  if (selectIsTakeCached(state, takeId)) return 'cache'
  const record = selectUploadRecord(state, takeId)
  if (!record) return 'server'
  return selectCanPlayAiff(state) || !AIFF_PATH_PATTERN.test(record.filePath) ? 'record' : 'server'
}

/** Returns why `take` cannot be played now, as a key of the `player.blockers` texts, or null. */
export function selectPlaybackBlocker (state, take) {
  if (selectIsOverQuota(state)) return 'overQuota'
  if (selectSourceType(state, take.id) !== 'server') return null
  if (take.status === 'ready') return selectIsOnline(state) ? null : 'offline'
  if (take.status === 'failed') return 'failed'
  return selectUploadRecord(state, take.id) ? 'needsUpload' : 'notReady'
}

/** Like `selectPlaybackBlocker`, for what is loaded. Nothing blocks a draft. */
export function selectCurrentBlocker (state) {
  const take = selectCurrentTake(state)
  return take && !selectDraftId(state) ? selectPlaybackBlocker(state, take) : null
}

/** Returns the main take of each of `tracks`. A track with none `ready` gives its newest. */
function listMainTakes (albumSummary, tracks) {
  return tracks
    .map(track => albumSummary.trackSummariesById[track.id])
    .map(({ mainTake, takes }) => mainTake ?? takes[0])
    .filter(Boolean)
}

/** Returns the main takes of an album in order, from the track `trackId` if it is given. */
export function selectAlbumTakes (state, { albumId, trackId }) {
  const summary = selectAlbumSummary(state, albumId)
  if (!summary) return []
  const firstIndex = Math.max(summary.tracks.findIndex(track => track.id === trackId), 0)
  return listMainTakes(summary, summary.tracks.slice(firstIndex))
}

const selectAdjacentTakes = createSelector(
  [state => selectAlbumSummary(state, selectCurrentTake(state)?.albumId), selectCurrentTake],
  (summary, take) => {
    if (!take) return { next: [], previous: [] }
    const trackIndex = summary.tracks.findIndex(track => track.id === take.trackId)
    return {
      next: listMainTakes(summary, summary.tracks.slice(trackIndex + 1)),
      previous: listMainTakes(summary, summary.tracks.slice(0, trackIndex).reverse())
    }
  }
)

/** Returns the nearest playable main take in `direction`, which is 'next' or 'previous'. */
export function selectAdjacentTake (state, direction) {
  return selectAdjacentTakes(state)[direction].find(take => !selectPlaybackBlocker(state, take))
}

export function selectHasNextTrack (state) {
  return Boolean(selectAdjacentTake(state, 'next'))
}

/** Returns what the lock screen shows of `take`. */
export function selectTakeMetadata (state, take) {
  const album = selectAlbum(state, take.albumId)
  return {
    title: `${album.tracksById[take.trackId].title} · ${take.name}`,
    albumTitle: album.title,
    coverUri: selectImageUri(state, album.coverUrl) ?? null
  }
}
