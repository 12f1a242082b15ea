import { SAMPLE_RATE } from '@takesheet/common/stream-format.js'
import { SECOND_MS } from '@takesheet/common/time.js'

import { createEmitter } from '#services/emitter.js'

import { showMediaMetadata } from './media-session.js'

const EVENT_TYPE_BY_MEDIA_ACTION = {
  play: 'remotePlay',
  pause: 'remotePause',
  seekto: 'remoteSeek',
  nexttrack: 'remoteNext',
  previoustrack: 'remotePrevious'
}

export function createAudioSession (device) {
  const events = createEmitter()

  function handleMediaAction ({ action, seekTime }) {
    const type = EVENT_TYPE_BY_MEDIA_ACTION[action]
    events.emit(action === 'seekto' ? { type, positionMs: seekTime * SECOND_MS } : { type })
  }

  function setMediaActionHandler (handler) {
    for (const action of Object.keys(EVENT_TYPE_BY_MEDIA_ACTION)) {
      navigator.mediaSession.setActionHandler(action, handler)
    }
  }

  /** A phone refuses the audio session during a call. */
  async function activateSession () {
    if (device.getSettings().isInCall) throw new Error('A phone call holds the audio session')
  }

  device.subscribeToSetting('isInCall', isInCall => {
    events.emit({ type: isInCall ? 'interruptionBegan' : 'interruptionEnded' })
  })
  device.subscribeToSetting('hasHeadphones', hasHeadphones => {
    events.emit({ type: hasHeadphones ? 'headphonesConnected' : 'headphonesDisconnected' })
  })

  return {
    activateRecording: activateSession,
    activatePlayback: activateSession,
    hasHeadphones: async () => device.getSettings().hasHeadphones,
    subscribeToEvents: events.subscribe,

    async checkMicrophonePermission () {
      if (device.getSettings().deniesMicrophone) return 'denied'
      const { state } = await navigator.permissions.query({ name: 'microphone' })
      return state === 'prompt' ? 'undetermined' : state
    },

    async requestMicrophonePermission () {
      if (device.getSettings().deniesMicrophone) return 'denied'
      try {
        const stream = await navigator.mediaDevices.getUserMedia({ audio: true })
        for (const track of stream.getTracks()) track.stop()
        return 'granted'
      } catch (error) {
        console.warn('getUserMedia failed', error)
        return 'denied'
      }
    },

    async showLockScreenControls (details) {
      showMediaMetadata(details)
      navigator.mediaSession.playbackState = details.isPlaying ? 'playing' : 'paused'
      setMediaActionHandler(handleMediaAction)
    },

    async hideLockScreenControls () {
      navigator.mediaSession.playbackState = 'none'
      setMediaActionHandler(null)
    }
  }
}

/** Returns the `audioOutput` service, and `suspendAudioOutput`. */
export function createAudioOutput () {
  let context

  function getContext () {
    context ??= new AudioContext({ sampleRate: SAMPLE_RATE })
    return context
  }

  const audioOutput = {
    getContext,
    schedulingOffsetFrames: 0,
    getLatencyMs: async () => getContext().outputLatency * SECOND_MS,
    setEndedListener: (sourceNode, listener) => { sourceNode.onended = listener }
  }

  // A stopped app suspends the context after its fade-out, which a closed context would refuse.
  return { audioOutput, suspendAudioOutput: () => context?.suspend() }
}
