import { createAction, createSlice } from '@reduxjs/toolkit'

/** There is one draft for each take, each thread that is replied to and each edited comment. */
export function getDraftKey ({ takeId, parentId, commentId }) {
  return [takeId, parentId, commentId].join('/')
}

/** The comment composer. A draft is `{ takeId, atMs, body, parentId?, commentId? }`. */
export const composerSlice = createSlice({
  name: 'composer',
  initialState: { openKey: null, draftsByKey: {} },
  reducers: {
    setCommentDrafts (state, { payload: draftsByKey }) {
      state.draftsByKey = draftsByKey
    },
    showCommentDraft (state, { payload: draft }) {
      state.openKey = getDraftKey(draft)
      state.draftsByKey[state.openKey] = draft
    },
    changeCommentDraft (state, { payload: changes }) {
      if (state.openKey) Object.assign(state.draftsByKey[state.openKey], changes)
    },
    /** Keeps the draft, if it has any text. */
    closeComposer (state) {
      if (!state.draftsByKey[state.openKey]?.body.trim()) delete state.draftsByKey[state.openKey]
      state.openKey = null
    }
  },
  selectors: {
    selectIsComposerOpen: state => state.openKey !== null,
    selectCommentDrafts: state => state.draftsByKey,
    selectOpenCommentDraft: state => state.draftsByKey[state.openKey],
    selectCommentDraft: (state, target) => state.draftsByKey[getDraftKey(target)]
  }
})

/**
 * Payload: a draft. A kept draft of the same target supplies the text, and the time unless `atMs`
 * is given. Without either, the time is the playhead's.
 */
export const openComposer = createAction('composer/openComposer')
export const submitComposer = createAction('composer/submitComposer')

export const {
  changeCommentDraft, closeComposer, setCommentDrafts, showCommentDraft
} = composerSlice.actions
export const {
  selectCommentDraft, selectCommentDrafts, selectIsComposerOpen, selectOpenCommentDraft
} = composerSlice.selectors
