import { PlaybackNotificationManager } from 'react-native-audio-api'

import { SECOND_MS } from '@takesheet/common/time.js'

import { convertUriToPath } from './paths.js'

const CONTROL_NAMES = ['play', 'pause', 'seekTo', 'nextTrack', 'previousTrack']
const EVENT_TYPE_BY_NATIVE_EVENT = {
  playbackNotificationPlay: 'remotePlay',
  playbackNotificationPause: 'remotePause',
  playbackNotificationNextTrack: 'remoteNext',
  playbackNotificationPreviousTrack: 'remotePrevious'
}

/** Returns the lock-screen controls of the buffer player. The stream player has its own. */
export function createLockScreen (emitEvent) {
  let isShown = false

  // On iOS, the handlers stay registered while hidden, and get the stream player's commands.
  function emitWhileShown (event) {
    if (isShown) emitEvent(event)
  }

  for (const [nativeEvent, type] of Object.entries(EVENT_TYPE_BY_NATIVE_EVENT)) {
    PlaybackNotificationManager.addEventListener(nativeEvent, () => emitWhileShown({ type }))
  }
  PlaybackNotificationManager.addEventListener('playbackNotificationSeekTo', ({ value }) => {
    emitWhileShown({ type: 'remoteSeek', positionMs: value * SECOND_MS })
  })
  // iOS always shows these two buttons.
  PlaybackNotificationManager.addEventListener('playbackNotificationSkipForward', ({ value }) => {
    emitWhileShown({ type: 'remoteSkip', distanceMs: value * SECOND_MS })
  })
  PlaybackNotificationManager.addEventListener('playbackNotificationSkipBackward', ({ value }) => {
    emitWhileShown({ type: 'remoteSkip', distanceMs: -value * SECOND_MS })
  })

  return {
    async showLockScreenControls (details) {
      const wasShown = isShown
      isShown = true
      await PlaybackNotificationManager.show({
        title: details.title,
        artist: details.albumTitle,
        duration: details.durationMs / SECOND_MS,
        elapsedTime: details.positionMs / SECOND_MS,
        speed: details.isPlaying ? 1 : 0,
        state: details.isPlaying ? 'playing' : 'paused',
        ...(details.coverUri && { artwork: { uri: convertUriToPath(details.coverUri) } })
      })
      if (wasShown) return
      for (const controlName of CONTROL_NAMES) {
        // `enableControl` would show the notification again after a concurrent hide.
        if (isShown) await PlaybackNotificationManager.enableControl(controlName, true)
      }
    },

    async hideLockScreenControls () {
      // On iOS, `hide` rejects unless the controls were shown.
      if (!isShown) return
      isShown = false
      await PlaybackNotificationManager.hide()
    }
  }
}
