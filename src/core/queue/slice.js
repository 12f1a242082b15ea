import { createAction, createSlice, original } from '@reduxjs/toolkit'

// Reducers build on `original(state)`, because searching a draft creates a proxy for each entry.
function removeMutation (state, { payload: { mutation } }) {
  const mutations = original(state).mutations.filter(({ id }) => id !== mutation.id)
  return { ...original(state), mutations }
}

/** Edits that the server has not confirmed, oldest first. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: { mutations: [], lastFailure: null },
  reducers: {
    loadMutations (state, { payload: mutations }) {
      state.mutations = [...mutations].sort((first, second) => first.sequence - second.sequence)
    },
    enqueueMutation (state, { payload: mutation }) {
      const { mutations } = original(state)
      const sequence = (mutations.at(-1)?.sequence ?? 0) + 1
      return { ...original(state), mutations: [...mutations, { ...mutation, sequence }] }
    },
    /** From here on the server may have applied the mutation, even if no response arrives. */
    markMutationSent (state, { payload: mutationId }) {
      state.mutations.find(({ id }) => id === mutationId).isSent = true
    },
    recordMutationFailure (state, { payload: { mutationId, errorCode } }) {
      state.lastFailure = { mutationId, errorCode }
    },
    /** Applies `changes` to the payloads of a take whose id or album changed before its upload. */
    retargetTakeMutations (state, { payload: { takeId, changes } }) {
      for (const { payload } of state.mutations) {
        if (payload.takeId === takeId) Object.assign(payload, changes)
      }
    },
    /** Removes the edits of a take that will never be uploaded, except its delete. */
    removeTakeMutations (state, { payload: takeId }) {
      state.mutations = state.mutations
        .filter(({ type, payload }) => payload.takeId !== takeId || type === 'deleteTake')
    },
    /** Payload: `{ mutation, response }`. */
    confirmMutation: removeMutation,
    /** Payload: `{ mutation, errorCode }`. */
    rejectMutation: removeMutation,
    /** Payload: `{ mutation }`. */
    discardMutation: removeMutation
  },
  selectors: {
    selectMutations: state => state.mutations,
    selectLastMutationFailure: state => state.lastFailure
  }
})

export const undoDeletion = createAction('queue/undoDeletion')

export const {
  confirmMutation, discardMutation, enqueueMutation, loadMutations, markMutationSent,
  recordMutationFailure, rejectMutation, removeTakeMutations, retargetTakeMutations
} = queueSlice.actions
export const { selectLastMutationFailure, selectMutations } = queueSlice.selectors
