import { createAction, createSlice } from '@reduxjs/toolkit'

export const importsSlice = createSlice({ name: 'imports', initialState: {}, reducers: {} })

/** Payload: `{ albumId?, trackId? }`, the destination to suggest. */
export const pickImportFiles = createAction('imports/pickImportFiles')
