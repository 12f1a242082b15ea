import { createAction } from '@reduxjs/toolkit'

/** Payload: `{ takeId, positionMs? }`. Plays the take, or toggles it if it is the current one. */
export const playTake = createAction('player/playTake')
/** Payload: `{ takeId, positionMs? }`. Opens the Player on the take, and keeps the play state. */
export const showTake = createAction('player/showTake')
/** Payload: a take id. Keeps the position and the play state. */
export const switchTake = createAction('player/switchTake')
/** Payload: `{ albumId, trackId? }`. Plays each track's main take in order. */
export const playAlbum = createAction('player/playAlbum')
export const playNextTrack = createAction('player/playNextTrack')
export const playPreviousTrack = createAction('player/playPreviousTrack')

/** Plays the loaded take or draft, or shows why it cannot be played. */
export const resumePlayback = createAction('player/resumePlayback')
export const togglePlayback = createAction('player/togglePlayback')
/** Payload: a signed distance in ms. */
export const seekBy = createAction('player/seekBy')
/** Payload: the position in ms under the finger, between `startScrub` and `finishScrub`. */
export const scrubTo = createAction('player/scrubTo')
/** An engine has played to the end of the take. */
export const finishTake = createAction('player/finishTake')
/** The output has changed, and its latency with it. */
export const changeAudioRoute = createAction('player/changeAudioRoute')

/** Makes a loop at the playhead, or clears the loop. */
export const toggleLoop = createAction('player/toggleLoop')
/** Payload: a position in ms, at which to make a loop of the default length. */
export const setLoopAt = createAction('player/setLoopAt')
export const toggleFullLoop = createAction('player/toggleFullLoop')
/** Payload: a position in ms. Makes the nearest beat a downbeat, and offers Undo. */
export const setDownbeat = createAction('player/setDownbeat')

/** An operation. Payload: a take id. Result: `{ peaksPerSecond, peaks }`, with a Uint8Array. */
export const fetchFinePeaks = createAction('player/fetchFinePeaks')
