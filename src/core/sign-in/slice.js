import { createAction, createSlice } from '@reduxjs/toolkit'

import { startSession } from '#core/session/index.js'

const initialState = { recipientEmail: null, codeAttempt: null }

/** A code can arrive by a link before any page is mounted, so its outcome is kept here. */
export const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    /** Payload: the address that a sign-in email went to, or null to ask for another. */
    setRecipientEmail (state, { payload: recipientEmail }) {
      return { recipientEmail, codeAttempt: null }
    },
    startCodeAttempt (state, { payload: code }) {
      state.codeAttempt = { code, isPending: true }
    },
    failCodeAttempt (state, { payload: { code, errorCode } }) {
      state.codeAttempt = { code, isPending: false, errorCode }
    }
  },
  extraReducers: builder => builder.addCase(startSession, () => initialState),
  selectors: {
    selectRecipientEmail: state => state.recipientEmail,
    selectCodeAttempt: state => state.codeAttempt
  }
})

/** Payload: a sign-in code. */
export const signInWithCode = createAction('signIn/signInWithCode')
/** An operation. Payload: a normalized email address. */
export const sendSignInEmail = createAction('signIn/sendSignInEmail')
/** An operation that signs in with Apple on iOS and with Google on Android. */
export const signInWithPlatform = createAction('signIn/signInWithPlatform')

export const { failCodeAttempt, setRecipientEmail, startCodeAttempt } = signInSlice.actions
export const { selectCodeAttempt, selectRecipientEmail } = signInSlice.selectors
