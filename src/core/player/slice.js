import { createAction, createSlice } from '@reduxjs/toolkit'

export const playerSlice = createSlice({ name: 'player', initialState: {}, reducers: {} })

/** Payload: `{ takeId, positionMs? }`. Plays the take, or toggles it if it is the current one. */
export const playTake = createAction('player/playTake')
/** Payload: `{ takeId, positionMs? }`. Opens the Player on the take. */
export const showTake = createAction('player/showTake')
/** Payload: `{ albumId, trackId? }`. Plays each track's main take in order. */
export const playAlbum = createAction('player/playAlbum')
export const togglePlayback = createAction('player/togglePlayback')
export const pausePlayback = createAction('player/pausePlayback')

export function selectCurrentTakeId (state) {
  return state.player.takeId
}

export function selectIsPlaying (state) {
  return Boolean(state.player.isPlaying)
}
