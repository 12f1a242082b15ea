import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'
import { sumNumbers } from '@takesheet/common/numbers.js'
import { getLimitMs, getRemainingMs } from '@takesheet/common/plans.js'
import { compareStrings } from '@takesheet/common/text.js'
import { SECOND_MS } from '@takesheet/common/time.js'

import { selectIsComposerOpen } from '#core/composer/index.js'
import { selectAlbums, selectConfirmedAlbums } from '#core/library/index.js'
import { selectWaitingTakes } from '#core/pending/index.js'
import { selectMutations } from '#core/queue/index.js'
import { selectIsRecorderOpen } from '#core/recorder/index.js'
import { selectConfirmedUser, selectUserId } from '#core/session/index.js'
import {
  hasReservedQuota, selectUploadFailuresById, selectUploadRecord
} from '#core/uploads/index.js'

import { selectExternalTakes, selectPromptedTakeIds } from './slice.js'

const MAX_LISTED_TAKE_COUNT = 100

const listOwnTakes = weakMapMemoize((takesById, userId) =>
  Object.keys(takesById).filter(id => takesById[id].uploaderId === userId).map(id => takesById[id])
)

function isDeletionQueued (mutations, takeId) {
  return mutations.findLast(({ payload }) => payload.takeId === takeId)?.type === 'deleteTake'
}

function compareLongestFirst (first, second) {
  return second.durationMs - first.durationMs || compareStrings(first.id, second.id)
}

/** The takes that count against the user's plan, longest first, with pending edits applied. */
export const selectLargestOwnTakes = createSelector(
  [selectAlbums, selectConfirmedAlbums, selectExternalTakes, selectMutations, selectUserId],
  (albums, confirmedAlbumsById, externalTakes, mutations, userId) => {
    const listAlbumTakes = album => listOwnTakes(album.takesById, userId)
    const confirmedTakes = Object.values(confirmedAlbumsById).flatMap(listAlbumTakes)
    const confirmedIds = new Set(confirmedTakes.map(take => take.id))
    const libraryTakes = albums.flatMap(listAlbumTakes).filter(take => confirmedIds.has(take.id))
    const otherTakes = externalTakes
      .filter(take => !confirmedIds.has(take.id) && !isDeletionQueued(mutations, take.id))

    return [...libraryTakes, ...otherTakes]
      .filter(take => take.status !== 'failed' && take.durationMs > 0)
      .sort(compareLongestFirst)
      .slice(0, MAX_LISTED_TAKE_COUNT)
  }
)

export const selectTakesWaitingForSpace = createSelector(
  [selectWaitingTakes, selectUploadFailuresById],
  (takes, failuresById) =>
    takes.filter(take => failuresById[take.id]?.errorCode === 'quota_exceeded')
)

/** How much to delete so that every refused take that can fit does, rounded up to a second. */
export function selectMissingSpaceMs (state) {
  const user = selectConfirmedUser(state)
  if (!user) return 0
  const durationsMs = selectTakesWaitingForSpace(state)
    .filter(take => !hasReservedQuota(selectUploadRecord(state, take.id)))
    .map(take => take.durationMs)
    .filter(durationMs => durationMs <= getLimitMs(user.plan))
  const missingMs = Math.max(sumNumbers(durationsMs) - getRemainingMs(user), 0)
  return Math.ceil(missingMs / SECOND_MS) * SECOND_MS
}

/** The prompt waits while it would interrupt a recording or a comment. */
export function selectIsQuotaPromptVisible (state) {
  if (selectIsRecorderOpen(state) || selectIsComposerOpen(state)) return false
  const promptedTakeIds = selectPromptedTakeIds(state)
  return selectTakesWaitingForSpace(state).some(take => !promptedTakeIds.includes(take.id))
}
