import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'
import { compareStrings } from '@takesheet/common/text.js'

import { getDefinition, selectMutations } from '#core/queue/index.js'

import { selectConfirmedComments } from './slice.js'

const NO_COMMENTS = {}

const applyMutationMemoized = weakMapMemoize((mutation, commentsById) =>
  getDefinition(mutation).applyToComments(commentsById, mutation.payload)
)

export const selectCommentsById = createSelector(
  [selectConfirmedComments, selectMutations, (state, takeId) => takeId],
  (confirmedComments, mutations, takeId) => mutations
    .filter(mutation => mutation.payload.takeId === takeId)
    .reduce(
      (commentsById, mutation) => applyMutationMemoized(mutation, commentsById),
      confirmedComments ?? NO_COMMENTS
    )
)

// The replies are separate arguments, so a thread keeps its identity while they keep theirs.
const buildThread = weakMapMemoize((comment, ...replies) => ({ comment, replies }))

function compareOldestFirst (first, second) {
  return compareStrings(first.createdAt, second.createdAt)
}

function groupRepliesByParentId (comments) {
  const replies = comments.filter(comment => comment.parentId && !comment.isDeleted)
  const repliesByParentId = {}
  for (const reply of replies.sort(compareOldestFirst)) {
    repliesByParentId[reply.parentId] ??= []
    repliesByParentId[reply.parentId].push(reply)
  }
  return repliesByParentId
}

function buildThreads (commentsById) {
  const comments = Object.values(commentsById)
  const repliesByParentId = groupRepliesByParentId(comments)
  // The server lists comments in this order, so the sort has little to move.
  const parents = comments
    .filter(comment => !comment.parentId && (!comment.isDeleted || repliesByParentId[comment.id]))
    .sort((first, second) => first.atMs - second.atMs || compareOldestFirst(first, second))
  return [...parents.filter(comment => !comment.done), ...parents.filter(comment => comment.done)]
    .map(comment => buildThread(comment, ...repliesByParentId[comment.id] ?? []))
}

/** A take's `{ comment, replies }` in time order, with the done ones last. */
export const selectCommentThreads = createSelector([selectCommentsById], buildThreads)
