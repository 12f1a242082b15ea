import { createAction, createSlice, original } from '@reduxjs/toolkit'

import { reuseIfEqual } from '#core/utils/entities.js'

export const seatsSlice = createSlice({
  name: 'seats',
  initialState: { pool: null, hasLoaded: false },
  reducers: {
    receiveSeatPool (state, { payload: pool }) {
      return { pool: reuseIfEqual(original(state).pool, pool), hasLoaded: true }
    }
  },
  selectors: {
    /** The pool of `GET /seats`, which is null for a user who has never bought seats. */
    selectSeatPool: state => state.pool,
    selectHasLoadedSeatPool: state => state.hasLoaded
  }
})

// These are operations.

export const refreshSeatPool = createAction('seats/refreshSeatPool')
export const copySeatCode = createAction('seats/copySeatCode')
export const shareSeatLink = createAction('seats/shareSeatLink')
export const replaceSeatCode = createAction('seats/replaceSeatCode')
/** Payload: a student's user id. */
export const releaseSeat = createAction('seats/releaseSeat')
/** Payload: a seat code. The result is the id of the shared album, which is then in the library. */
export const redeemSeatCode = createAction('seats/redeemSeatCode')

export const { receiveSeatPool } = seatsSlice.actions
export const { selectHasLoadedSeatPool, selectSeatPool } = seatsSlice.selectors
