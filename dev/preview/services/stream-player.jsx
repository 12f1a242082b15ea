import { createRef } from 'react'

import { SECOND_MS } from '@takesheet/common/time.js'

import { createEmitter } from '#services/emitter.js'

import { showMediaMetadata } from './media-session.js'

/** Returns the `streamPlayer` service and its host, an audio element. */
export function createStreamPlayer () {
  const audioRef = createRef()
  const events = createEmitter()
  let isPlaybackRequested = false
  let sourceMetadata = null

  /** Reports a change that the app did not request, such as one by a media key. */
  function reportPlayState () {
    if (!audioRef.current) return
    const { paused, ended, error } = audioRef.current
    if (ended || error || paused !== isPlaybackRequested) return
    isPlaybackRequested = !paused
    events.emit({ type: 'playStateChanged', isPlaying: !paused })
  }

  const streamPlayer = {
    seekTo: async positionMs => { audioRef.current.currentTime = positionMs / SECOND_MS },
    getPositionMs: async () => audioRef.current.currentTime * SECOND_MS,
    subscribeToEvents: events.subscribe,

    loadSource ({ uri, positionMs = 0, metadata }) {
      isPlaybackRequested = false
      sourceMetadata = metadata
      audioRef.current.src = uri
      audioRef.current.currentTime = positionMs / SECOND_MS
      showMediaMetadata(metadata)
    },

    unloadSource () {
      isPlaybackRequested = false
      sourceMetadata = null
      navigator.mediaSession.metadata = null
      audioRef.current?.removeAttribute('src')
      audioRef.current?.load()
    },

    startPlayback () {
      isPlaybackRequested = true
      // Rejects when the browser blocks autoplay, and when a pause or a load error comes first.
      audioRef.current.play().catch(reportPlayState)
    },

    pausePlayback () {
      isPlaybackRequested = false
      audioRef.current?.pause()
    },

    setLockScreenEnabled (isEnabled) {
      if (isEnabled && sourceMetadata) showMediaMetadata(sourceMetadata)
    }
  }

  const audioHandlers = {
    onPlay: reportPlayState,
    onPause: reportPlayState,
    onWaiting: () => events.emit({ type: 'buffering', isBuffering: true }),
    onCanPlay: () => events.emit({ type: 'buffering', isBuffering: false }),

    onLoadedMetadata ({ target }) {
      events.emit({ type: 'loaded', durationMs: target.duration * SECOND_MS })
    },

    onTimeUpdate ({ target }) {
      if (target.readyState === target.HAVE_NOTHING) return
      events.emit({ type: 'progress', positionMs: target.currentTime * SECOND_MS })
    },

    onEnded () {
      isPlaybackRequested = false
      events.emit({ type: 'ended' })
    },

    onError ({ target }) {
      isPlaybackRequested = false
      events.emit({ type: 'failed', message: target.error.message })
    }
  }

  function StreamPlayerHost () {
    return <audio ref={audioRef} preload='auto' crossOrigin='anonymous' {...audioHandlers} />
  }

  return { streamPlayer, StreamPlayerHost }
}
