import { clampCommentTime } from '@takesheet/common/takes.js'
import { all, call, getContext, put, select, takeEvery } from 'redux-saga/effects'

import { selectTake } from '#core/library/index.js'
import { selectUser } from '#core/profile/index.js'
import { confirmMutation, selectMutations } from '#core/queue/index.js'
import { createId } from '#core/utils/create-id.js'

import { createComment, deleteComment, updateCommentBody, updateCommentDone } from './mutations.js'
import { selectCommentsById } from './selectors.js'
import {
  editComment, postComment, receiveComment, receiveComments, receiveStoredComments, removeComment,
  selectConfirmedComments, setCommentDone, setReturnedComments
} from './slice.js'

export function * loadStoredComments (takeId) {
  const storage = yield getContext('storage')
  const commentsById = yield call(storage.takes.readData, takeId, 'comments')
  yield put(receiveStoredComments({ takeId, commentsById: commentsById ?? {} }))
}

/** Loads the stored comments that queued edits change, so that confirming one updates them. */
export function * loadEditedComments () {
  const payloads = (yield select(selectMutations)).map(mutation => mutation.payload)
  const takeIds = payloads.filter(payload => payload.commentId).map(payload => payload.takeId)
  yield all([...new Set(takeIds)].map(takeId => call(loadStoredComments, takeId)))
}

export function * loadReturnedComments () {
  const storage = yield getContext('storage')
  const commentsById = yield call(storage.returnedComments.readTable, comment => comment.body)
  yield put(setReturnedComments(Object.values(commentsById)))
}

function * storeComments ({ payload: { takeId } }) {
  const storage = yield getContext('storage')
  const commentsById = yield select(selectConfirmedComments, takeId)
  if (commentsById) yield call(storage.takes.writeData, takeId, 'comments', commentsById)
}

function * storeConfirmedComment ({ payload: { mutation } }) {
  if (mutation.payload.commentId) yield call(storeComments, mutation)
}

function countOpenComments (commentsById) {
  return Object.values(commentsById)
    .filter(comment => !comment.parentId && !comment.done && !comment.isDeleted)
    .length
}

/** A take that has just been deleted has no album; the server's refusal then returns the text. */
function * enqueueCommentEdit (createMutationAction, { payload }) {
  const take = yield select(selectTake, payload.takeId)
  const commentsById = yield select(selectCommentsById, payload.takeId)
  const editedComments = createMutationAction.definition.applyToComments(commentsById, payload)
  const openCommentCount = countOpenComments(editedComments)
  yield put(createMutationAction({ ...payload, albumId: take?.albumId, openCommentCount }))
}

function * enqueueNewComment ({ payload: { takeId, parentId, atMs, body } }) {
  const user = yield select(selectUser)
  const take = yield select(selectTake, takeId)
  const repliedComment = (yield select(selectCommentsById, takeId))[parentId]
  const payload = {
    takeId,
    commentId: createId(),
    authorId: user.id,
    authorName: user.displayName,
    parentId: repliedComment?.parentId ?? parentId,
    atMs: repliedComment?.atMs ?? clampCommentTime(atMs ?? 0, take?.durationMs),
    body: body.trim()
  }
  yield call(enqueueCommentEdit, createComment, { payload })
}

export function * watchComments () {
  yield all([
    takeEvery(postComment.match, enqueueNewComment),
    takeEvery(editComment.match, enqueueCommentEdit, updateCommentBody),
    takeEvery(setCommentDone.match, enqueueCommentEdit, updateCommentDone),
    takeEvery(removeComment.match, enqueueCommentEdit, deleteComment),
    takeEvery([receiveComments.match, receiveComment.match], storeComments),
    takeEvery(confirmMutation.match, storeConfirmedComment)
  ])
}
