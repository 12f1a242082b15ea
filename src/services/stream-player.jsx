// Drives one permanent <Video> through its ref: Android applies no prop changes in the background,
// where an album must still advance to its next track.
import { createRef, useSyncExternalStore } from 'react'
import { Platform, StyleSheet } from 'react-native'
import Video from 'react-native-video'

import { SECOND_MS } from '@takesheet/common/time.js'

import { requestPlaybackFocus } from './audio-session.js'
import { createEmitter } from './emitter.js'

const EMPTY_SOURCE = { uri: '' }
// iOS sends no onSeek for a seek to the current position.
const SEEK_TIMEOUT_MS = 500
// A change of play state this soon after a command is the result of that command.
const COMMAND_LATENCY_MS = 500

/** Returns the `streamPlayer` service and the component that App mounts for it. */
export function createStreamPlayer (sessionEvents) {
  const videoRef = createRef()
  const events = createEmitter()
  const seekEvents = createEmitter()
  const lockScreenChanges = createEmitter()
  let isLockScreenEnabled = true
  let playback = { uri: null, startPositionMs: 0 }
  let lastCommandAtMs = 0

  function setPlaying (isPlaying) {
    playback.isPlaying = isPlaying
    lastCommandAtMs = Date.now()
    if (isPlaying) videoRef.current?.resume()
    else videoRef.current?.pause()
  }

  function unloadSource () {
    setPlaying(false)
    playback = { uri: null, startPositionMs: 0 }
    videoRef.current?.setSource(EMPTY_SOURCE)
  }

  function loadSource ({ uri, positionMs = 0, metadata }) {
    // Android ignores a source that equals the current one.
    if (uri === playback.uri) unloadSource()
    playback = { uri, startPositionMs: positionMs }
    setPlaying(false)
    videoRef.current.setSource({
      uri,
      startPosition: Math.round(positionMs),
      metadata: {
        title: metadata.title,
        artist: metadata.albumTitle,
        imageUri: metadata.coverUri ?? undefined
      }
    })
  }

  async function seekTo (positionMs) {
    if (!playback.isLoaded) {
      playback.deferredSeekMs = positionMs
      return
    }
    lastCommandAtMs = Date.now()
    videoRef.current.seek(positionMs / SECOND_MS)
    // ExoPlayer reports the new position at once, and sends onSeek only when it next plays.
    if (Platform.OS === 'android') return
    let timer, unsubscribe
    await new Promise(resolve => {
      timer = setTimeout(resolve, SEEK_TIMEOUT_MS)
      unsubscribe = seekEvents.subscribe(resolve)
    })
    clearTimeout(timer)
    unsubscribe()
  }

  async function getPositionMs () {
    if (!playback.isLoaded) return playback.deferredSeekMs ?? playback.startPositionMs
    return await videoRef.current.getCurrentPosition() * SECOND_MS
  }

  function setLockScreenEnabled (isEnabled) {
    isLockScreenEnabled = isEnabled
    lockScreenChanges.emit()
  }

  const videoHandlers = {
    onSeek: seekEvents.emit,
    // Unlike the audio session's timer, this also works in Android's background.
    onAudioBecomingNoisy: () => sessionEvents.emit({ type: 'headphonesDisconnected' }),

    onLoad ({ duration }) {
      playback.isLoaded = true
      if (playback.deferredSeekMs !== undefined) seekTo(playback.deferredSeekMs)
      events.emit({ type: 'loaded', durationMs: duration * SECOND_MS })
    },

    onProgress ({ currentTime }) {
      if (playback.isLoaded) events.emit({ type: 'progress', positionMs: currentTime * SECOND_MS })
    },

    onBuffer ({ isBuffering }) {
      playback.isBuffering = isBuffering
      events.emit({ type: 'buffering', isBuffering })
    },

    onEnd () {
      // Until the next source replaces it, resuming a finished source makes it end again.
      if (!playback.isLoaded) return
      // Otherwise the next seek would resume playback.
      setPlaying(false)
      events.emit({ type: 'ended' })
    },

    onError ({ error }) {
      const message = error.errorString ?? error.localizedDescription ?? JSON.stringify(error)
      setPlaying(false)
      events.emit({ type: 'failed', message })
    },

    async onPlaybackStateChanged ({ isPlaying, isSeeking }) {
      if (!playback.isLoaded || (isSeeking && !isPlaying)) return
      // ExoPlayer reports a stop before its cause. A native round trip lets onBuffer or onEnd in.
      await getPositionMs()
      const isOwnCommand = Date.now() - lastCommandAtMs < COMMAND_LATENCY_MS
      if (isOwnCommand || playback.isBuffering || isPlaying === playback.isPlaying) return
      // Lock-screen commands bypass the paused flag, which iOS applies again on foregrounding.
      setPlaying(isPlaying)
      if (isPlaying) requestPlaybackFocus()
      events.emit({ type: 'playStateChanged', isPlaying })
    }
  }

  function StreamPlayerHost () {
    const hasControls = useSyncExternalStore(lockScreenChanges.subscribe, () => isLockScreenEnabled)

    return (
      <Video
        ref={videoRef}
        style={styles.video}
        paused
        playInBackground
        playWhenInactive
        disableFocus
        disableAudioSessionManagement
        allowsExternalPlayback={false}
        preventsDisplaySleepDuringVideoPlayback={false}
        showNotificationControls={hasControls}
        {...videoHandlers}
      />
    )
  }

  const streamPlayer = {
    loadSource,
    unloadSource,
    seekTo,
    getPositionMs,
    setLockScreenEnabled,
    startPlayback: () => setPlaying(true),
    pausePlayback: () => setPlaying(false),
    subscribeToEvents: events.subscribe
  }

  return { streamPlayer, StreamPlayerHost }
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: 0, height: 0 }
})
