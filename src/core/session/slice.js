import { createAction, createSlice, isAnyOf, original } from '@reduxjs/toolkit'

import { confirmMutation, getDefinition } from '#core/queue/index.js'
import { reuseIfEqual } from '#core/utils/entities.js'

const signedOutState = { status: 'signedOut', token: null, user: null, expiredEmail: null }

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { ...signedOutState, status: 'loading' },
  reducers: {
    /** Starts loading this user's stored data. `activateSession` follows when it has loaded. */
    startSession (state, { payload: { token, user } }) {
      return { ...signedOutState, status: 'loading', token, user }
    },
    activateSession (state) {
      state.status = 'signedIn'
    },
    receiveUser (state, { payload: user }) {
      state.user = reuseIfEqual(original(state).user, user)
    },
    /** Also resets every slice that belongs to the account; see reducers.js. */
    clearSession (state, { payload: { expiredEmail = null } = {} }) {
      return { ...signedOutState, expiredEmail }
    }
  },
  extraReducers: builder => builder
    .addCase(confirmMutation, (state, { payload: { mutation } }) => {
      state.user = getDefinition(mutation).applyToUser(original(state).user, mutation.payload)
    }),
  selectors: {
    selectSessionStatus: state => state.status,
    selectToken: state => state.token,
    selectConfirmedUser: state => state.user,
    selectUserId: state => state.user?.id,
    selectExpiredEmail: state => state.expiredEmail
  }
})

/** Clears the cache. Unsent takes and edits stay on the device for this user. */
export const signOut = createAction('session/signOut')
/** Like `signOut`, after the server refused the token. */
export const expireSession = createAction('session/expireSession')
/** Like `signOut`, after the account was deleted. Also removes the unsent takes and edits. */
export const removeLocalAccount = createAction('session/removeLocalAccount')

export const isSessionEndAction = isAnyOf(signOut, expireSession, removeLocalAccount)

export const { activateSession, clearSession, receiveUser, startSession } = sessionSlice.actions
export const {
  selectConfirmedUser, selectExpiredEmail, selectSessionStatus, selectToken, selectUserId
} = sessionSlice.selectors
