import { createSelector } from '@reduxjs/toolkit'

import { selectConfirmedAlbums } from '#core/library/index.js'
import { selectMutations } from '#core/queue/index.js'
import { selectUserId } from '#core/session/index.js'
import { selectDeletedRecords } from '#core/uploads/index.js'

import { mergeDeletedItems } from './deleted-items.js'
import { selectServerDeletedItems } from './slice.js'

export const selectDeletedItems = createSelector(
  [
    selectServerDeletedItems, selectMutations, selectDeletedRecords, selectConfirmedAlbums,
    selectUserId
  ],
  (serverItems, mutations, deletedRecords, albumsById, userId) =>
    mergeDeletedItems({ serverItems, mutations, deletedRecords, albumsById, userId })
)
