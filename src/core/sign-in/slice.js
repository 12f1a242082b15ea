import { createAction, createSlice } from '@reduxjs/toolkit'

export const signInSlice = createSlice({ name: 'signIn', initialState: {}, reducers: {} })

/** Payload: a sign-in code. */
export const signInWithCode = createAction('signIn/signInWithCode')
