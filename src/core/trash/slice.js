import { createAction, createSlice, original } from '@reduxjs/toolkit'

import { confirmMutation } from '#core/queue/index.js'

import { applyMutationToItems } from './deleted-items.js'

export const trashSlice = createSlice({
  name: 'trash',
  initialState: { serverItems: [], hasLoaded: false },
  reducers: {
    receiveDeletedItems (state, { payload: serverItems }) {
      return { serverItems, hasLoaded: true }
    }
  },
  // Keeps an edit applied from its confirmation until the next fetch.
  extraReducers: builder => builder.addCase(confirmMutation, (state, { payload: { mutation } }) => {
    state.serverItems = applyMutationToItems(original(state).serverItems, mutation)
  }),
  selectors: {
    selectServerDeletedItems: state => state.serverItems,
    selectHasLoadedDeletedItems: state => state.hasLoaded
  }
})

/** An operation that updates `selectDeletedItems`. */
export const refreshDeletedItems = createAction('trash/refreshDeletedItems')
/** Payload: an item of `selectDeletedItems`. */
export const restoreDeletedItem = createAction('trash/restoreDeletedItem')

export const { receiveDeletedItems } = trashSlice.actions
export const { selectHasLoadedDeletedItems, selectServerDeletedItems } = trashSlice.selectors
