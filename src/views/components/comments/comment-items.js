import { createSelector } from '@reduxjs/toolkit'

import { selectCommentThreads } from '#core/comments/index.js'
import { selectPreference } from '#core/preferences/index.js'

export function selectAreDoneCommentsHidden (state) {
  return selectPreference(state, 'areDoneCommentsHidden')
}

const selectVisibleThreads = createSelector(
  [selectCommentThreads, selectAreDoneCommentsHidden],
  (threads, areDoneHidden) => threads.filter(({ comment }) => !(areDoneHidden && comment.done))
)

/** A take's visible top-level comments in time order. */
export const selectPinnedComments = createSelector(
  [selectVisibleThreads],
  threads => threads.map(({ comment }) => comment).sort((first, second) => first.atMs - second.atMs)
)

/** Each reply is an item of its own, so that a long thread is virtualized too. */
export const selectCommentItems = createSelector(
  [selectVisibleThreads],
  threads => threads.flatMap(({ comment: parent, replies }) =>
    [parent, ...replies].map((comment, index) => (
      { id: comment.id, comment, parent, isThreadEnd: index === replies.length }
    ))
  )
)

export const selectCommentCounts = createSelector([selectCommentThreads], threads => ({
  openCount: threads.filter(({ comment }) => !comment.done && !comment.isDeleted).length,
  doneCount: threads.filter(({ comment }) => comment.done).length
}))
