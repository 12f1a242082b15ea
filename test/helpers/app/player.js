import { playTake, selectIsBuffering, selectPositionMs } from '#core/player/index.js'
import { selectToast } from '#core/toasts/index.js'
import { waitUntil } from '#test/helpers/server/index.js'

/** Returns the fake stream player's state once it plays a source that matches `uriPattern`. */
export function waitForStream (app, uriPattern = /./) {
  const { audioState } = app.services.controls
  return waitUntil(`the stream player to play ${uriPattern}`, () =>
    audioState.isPlaying && uriPattern.test(audioState.source.uri) &&
    !app.selectState(selectIsBuffering) && audioState
  )
}

export function startTakePlayback (app, takeId, positionMs) {
  app.dispatch(playTake({ takeId, positionMs }))
  return waitForStream(app)
}

/** Returns the last position that a seek or an engine set, however much time has passed. */
export function getAnchoredPositionMs (app) {
  return app.selectState(selectPositionMs, 0)
}

/** Stops the stream at `positionMs` for lack of data, so that the position no longer advances. */
export function stallStream (app, positionMs) {
  app.services.controls.emitPlayerEvent({ type: 'buffering', isBuffering: true })
  app.services.controls.emitPlayerEvent({ type: 'progress', positionMs })
}

export function getToastKey (app) {
  return app.selectState(selectToast)?.messageKey
}
