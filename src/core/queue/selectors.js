import { createSelector } from '@reduxjs/toolkit'

import { selectUploadRecordsById } from '#core/uploads/index.js'

import { getDefinition } from './definitions.js'
import { selectMutations } from './slice.js'

/** The pending edits that the user knows about, without those of a deleted unsent take. */
export const selectPendingEdits = createSelector(
  [selectMutations, selectUploadRecordsById],
  (mutations, recordsById) => mutations.filter(mutation =>
    !getDefinition(mutation).isSilent && !recordsById[mutation.payload.takeId]?.deletedAt
  )
)

function getEditedEntityId ({ payload }) {
  return payload.commentId ?? payload.takeId ?? payload.trackId ?? payload.albumId
}

const selectPendingEntityIds = createSelector(
  [selectPendingEdits],
  edits => new Set(edits.map(getEditedEntityId))
)

/** Returns whether the album, track, take or comment with `entityId` has a pending edit. */
export function selectIsEntityPending (state, entityId) {
  return selectPendingEntityIds(state).has(entityId)
}
