import { createAction, createSlice } from '@reduxjs/toolkit'

import { confirmMutation } from '#core/queue/index.js'

export const quotaSlice = createSlice({
  name: 'quota',
  initialState: {
    // The user's takes in albums that they have left, which still count against their plan.
    externalTakes: [],
    promptedTakeIds: []
  },
  reducers: {
    receiveExternalTakes (state, { payload: takes }) {
      state.externalTakes = takes
    },
    /** Payload: the ids of every unsent take, so that the rest of a batch prompts no more. */
    dismissQuotaPrompt (state, { payload: takeIds }) {
      state.promptedTakeIds = takeIds
    }
  },
  // Keeps a delete applied from its confirmation until the next fetch.
  extraReducers: builder => builder.addCase(confirmMutation, (state, { payload: { mutation } }) => {
    if (mutation.type !== 'deleteTake') return
    state.externalTakes = state.externalTakes.filter(({ id }) => id !== mutation.payload.takeId)
  }),
  selectors: {
    selectExternalTakes: state => state.externalTakes,
    selectPromptedTakeIds: state => state.promptedTakeIds
  }
})

/** An operation that adds the takes outside the library to `selectLargestOwnTakes`. */
export const refreshExternalTakes = createAction('quota/refreshExternalTakes')

export const { dismissQuotaPrompt, receiveExternalTakes } = quotaSlice.actions
export const { selectExternalTakes, selectPromptedTakeIds } = quotaSlice.selectors
