import {
  all, call, getContext, put, race, select, take as takeAction, takeEvery
} from 'redux-saga/effects'

import { editComment, postComment } from '#core/comments/index.js'
import { getPositionMs } from '#core/player/engine-sagas.js'
import { pausePlayback, resumePlayback, selectIsPlaying } from '#core/player/index.js'
import { waitForChange, waitForState } from '#core/utils/saga-effects.js'

import {
  changeCommentDraft, closeComposer, openComposer, selectCommentDraft, selectIsComposerOpen,
  selectOpenCommentDraft, setCommentDrafts, showCommentDraft, submitComposer
} from './slice.js'

export function * loadCommentDrafts () {
  const storage = yield getContext('storage')
  const draftsByKey = yield call(storage.commentDrafts.readTable, draft => draft.body?.trim())
  yield put(setCommentDrafts(draftsByKey))
}

function * showDraft ({ payload: target }) {
  const keptDraft = yield select(selectCommentDraft, target)
  const atMs = target.atMs ?? keptDraft?.atMs ?? (yield call(getPositionMs))
  const body = keptDraft?.body ?? target.body ?? ''
  yield put(showCommentDraft({ ...target, atMs: Math.round(atMs), body }))
}

function * submitDraft () {
  const draft = yield select(selectOpenCommentDraft)
  const body = draft?.body.trim()
  if (!body) return
  const { takeId, commentId } = draft
  yield put(commentId ? editComment({ takeId, commentId, body }) : postComment({ ...draft, body }))
  yield put(changeCommentDraft({ body: '' }))
  yield put(closeComposer())
}

function * pauseWhileComposing () {
  while (true) {
    yield call(waitForState, selectIsComposerOpen)
    const wasPlaying = yield select(selectIsPlaying)
    yield put(pausePlayback())
    const closeEffect = call(waitForChange, selectIsComposerOpen, true)
    // After a second pause, such as one for unplugged headphones, playback does not resume.
    const [secondPause] = yield race([takeAction(pausePlayback.match), closeEffect])
    yield closeEffect
    if (wasPlaying && !secondPause) yield put(resumePlayback())
  }
}

export function * watchComposer () {
  yield all([
    takeEvery(openComposer.match, showDraft),
    takeEvery(submitComposer.match, submitDraft),
    call(pauseWhileComposing)
  ])
}
