import { createAction, createSlice, isAnyOf, original } from '@reduxjs/toolkit'

import {
  confirmMutation, discardMutation, getDefinition, rejectMutation
} from '#core/queue/index.js'
import { replaceEntities, reuseIfEqual } from '#core/utils/entities.js'

function applyConfirmedMutation (state, { payload: { mutation } }) {
  const { payload } = mutation
  const commentsById = original(state).tablesByTakeId[payload.takeId]
  if (!commentsById) return
  const { applyToComments } = getDefinition(mutation)
  state.tablesByTakeId[payload.takeId] = applyToComments(commentsById, payload)
}

function returnCommentText (state, { payload: { mutation, errorCode = null } }) {
  const { body } = mutation.payload
  // After a kill between two writes, a returned comment is still in the queue too.
  const isReturned = state.returnedComments.some(({ id }) => id === mutation.id)
  if (body && !isReturned) state.returnedComments.push({ id: mutation.id, body, errorCode })
}

/** The confirmed comments of the takes that have been opened. */
export const commentsSlice = createSlice({
  name: 'comments',
  initialState: { tablesByTakeId: {}, returnedComments: [] },
  reducers: {
    receiveComments (state, { payload: { takeId, comments } }) {
      const storedTable = original(state).tablesByTakeId[takeId]
      state.tablesByTakeId[takeId] = replaceEntities(storedTable, comments)
    },
    receiveStoredComments (state, { payload: { takeId, commentsById } }) {
      state.tablesByTakeId[takeId] ??= commentsById
    },
    receiveComment (state, { payload: comment }) {
      const storedTable = original(state).tablesByTakeId[comment.takeId]
      if (!storedTable) return
      const storedComment = storedTable[comment.id]
      state.tablesByTakeId[comment.takeId][comment.id] = reuseIfEqual(storedComment, comment)
    },
    setReturnedComments (state, { payload: returnedComments }) {
      state.returnedComments = returnedComments
    },
    dismissReturnedComment (state) {
      state.returnedComments.shift()
    },
    restoreReturnedComment (state, { payload: returnedComment }) {
      state.returnedComments.unshift(returnedComment)
    }
  },
  extraReducers: builder => builder
    .addCase(confirmMutation, applyConfirmedMutation)
    .addMatcher(isAnyOf(rejectMutation, discardMutation), returnCommentText),
  selectors: {
    selectConfirmedComments: (state, takeId) => state.tablesByTakeId[takeId],
    /** `{ id, body, errorCode }` of a comment that was not posted, to hand back to its author. */
    selectReturnedComment: state => state.returnedComments[0],
    selectReturnedComments: state => state.returnedComments
  }
})

/** Payload: `{ takeId, body }`, with `atMs`, or with the `parentId` of any comment in a thread. */
export const postComment = createAction('comments/postComment')
/** Payload: `{ takeId, commentId, body }`. */
export const editComment = createAction('comments/editComment')
/** Payload: `{ takeId, commentId, done }`. */
export const setCommentDone = createAction('comments/setCommentDone')
/** Payload: `{ takeId, commentId }`. */
export const removeComment = createAction('comments/removeComment')

export const {
  dismissReturnedComment, receiveComment, receiveComments, receiveStoredComments,
  restoreReturnedComment, setReturnedComments
} = commentsSlice.actions
export const {
  selectConfirmedComments, selectReturnedComment, selectReturnedComments
} = commentsSlice.selectors
