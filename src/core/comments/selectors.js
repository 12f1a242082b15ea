import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'
import { compareStrings } from '@takesheet/common/text.js'

import { getDefinition, selectMutations } from '#core/queue/index.js'

import { selectConfirmedComments } from './slice.js'

const NO_COMMENTS = {}

const applyMutationOnce = weakMapMemoize((mutation, commentsById) =>
  getDefinition(mutation).applyToComments(commentsById, mutation.payload)
)

export const selectCommentsById = createSelector(
  [selectConfirmedComments, selectMutations, (state, takeId) => takeId],
  (confirmedComments, mutations, takeId) => mutations
    .filter(mutation => mutation.payload.takeId === takeId)
    .reduce(
      (commentsById, mutation) => applyMutationOnce(mutation, commentsById),
      confirmedComments ?? NO_COMMENTS
    )
)

// The replies are separate arguments, so a thread keeps its identity while they keep theirs.
const buildThread = weakMapMemoize((comment, ...replies) => ({ comment, replies }))

function buildThreads (commentsById) {
  const comments = Object.values(commentsById)
    .sort((first, second) => compareStrings(first.createdAt, second.createdAt))
  const parents = comments.filter(comment => !comment.parentId)
  const repliesByParentId = Object.fromEntries(parents.map(comment => [comment.id, []]))
  for (const comment of comments) {
    if (!comment.isDeleted) repliesByParentId[comment.parentId]?.push(comment)
  }
  return parents
    .filter(comment => !comment.isDeleted || repliesByParentId[comment.id].length > 0)
    .sort((first, second) => first.done - second.done || first.atMs - second.atMs)
    .map(comment => buildThread(comment, ...repliesByParentId[comment.id]))
}

/** A take's `{ comment, replies }` in time order, with the done ones last. */
export const selectCommentThreads = createSelector([selectCommentsById], buildThreads)
