import { weakMapMemoize } from '@reduxjs/toolkit'
import { sumNumbers } from '@takesheet/common/numbers.js'
import { compareTakesNewestFirst, findMainTake } from '@takesheet/common/takes.js'

import { compareBySortIndex } from './album-state.js'

/** A take is new until the user opens it, and again after someone else's comment. */
export function isTakeNew (take, userId) {
  const isUnopened = take.status === 'ready' && take.uploaderId !== userId && !take.isOpened
  const hasUnseenComment = take.lastCommentAt !== null && take.lastCommentAuthorId !== userId &&
    take.lastCommentAt > (take.seenCommentAt ?? '')
  return isUnopened || hasUnseenComment
}

// The takes are separate arguments, so a summary keeps its identity while they keep theirs.
const summarizeTrack = weakMapMemoize((track, userId, ...takes) => ({
  track,
  takes: takes.sort(compareTakesNewestFirst),
  mainTake: findMainTake(track, takes),
  takeCount: takes.length,
  durationMs: sumNumbers(takes.map(take => take.durationMs)),
  openCommentCount: sumNumbers(takes.map(take => take.openCommentCount)),
  newCount: takes.filter(take => isTakeNew(take, userId)).length
}))

/** Returns an album's tracks in order, the summary of each, and the totals. */
export const summarizeAlbum = weakMapMemoize((tracksById, takesById, userId) => {
  const tracks = Object.values(tracksById).sort(compareBySortIndex)
  const takesByTrackId = Object.fromEntries(tracks.map(track => [track.id, []]))
  // An unsent take can remain after its track is deleted.
  for (const take of Object.values(takesById)) takesByTrackId[take.trackId]?.push(take)

  const summaries = tracks.map(track => summarizeTrack(track, userId, ...takesByTrackId[track.id]))
  return {
    tracks,
    trackSummariesById: Object.fromEntries(summaries.map(summary => [summary.track.id, summary])),
    trackCount: tracks.length,
    takeCount: sumNumbers(summaries.map(summary => summary.takeCount)),
    durationMs: sumNumbers(summaries.map(summary => summary.durationMs)),
    newCount: sumNumbers(summaries.map(summary => summary.newCount))
  }
})
