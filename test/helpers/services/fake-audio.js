import { createEmitter } from '#services/emitter.js'

import { requestPermission } from './fake-device.js'

const DEFAULT_SOURCE_DURATION_MS = 60_000

/** Returns the recorder, audio session, audio output and stream player, and their controls. */
export function createFakeAudio ({ device, writeFile, audioContext }) {
  const recordingProgress = createEmitter()
  const sessionEvents = createEmitter()
  const playerEvents = createEmitter()
  const audioState = {
    recordingPath: null,
    sessionMode: null,
    lockScreenControls: null,
    source: null,
    sourceDurationMs: DEFAULT_SOURCE_DURATION_MS,
    positionMs: 0,
    isPlaying: false,
    isLockScreenEnabled: true
  }

  const recorder = {
    fileExtension: 'aac',
    positionUncertaintyMs: 0,
    subscribeToProgress: recordingProgress.subscribe,

    // The file is written at the start, so that it exists after a kill, as on a phone.
    async startRecording (path) {
      writeFile(path, device.recordingBytes)
      audioState.recordingPath = path
    },

    async stopRecording () {
      audioState.recordingPath = null
    }
  }

  const audioSession = {
    checkMicrophonePermission: async () => device.microphonePermission,
    requestMicrophonePermission: async () => requestPermission(device, 'microphonePermission'),
    activateRecording: async () => { audioState.sessionMode = 'recording' },
    activatePlayback: async () => { audioState.sessionMode = 'playback' },
    hasHeadphones: async () => device.hasHeadphones,
    showLockScreenControls: async details => { audioState.lockScreenControls = details },
    hideLockScreenControls: async () => { audioState.lockScreenControls = null },
    subscribeToEvents: sessionEvents.subscribe
  }

  const audioOutput = {
    schedulingOffsetFrames: 0,
    getLatencyMs: async () => 0,
    setEndedListener: (sourceNode, listener) => { sourceNode.onended = listener },

    getContext () {
      if (!audioContext) throw new Error('createFakeServices needs an audioContext for this test')
      return audioContext
    }
  }

  const streamPlayer = {
    unloadSource: () => { Object.assign(audioState, { source: null, isPlaying: false }) },
    startPlayback: () => { audioState.isPlaying = true },
    pausePlayback: () => { audioState.isPlaying = false },
    seekTo: async positionMs => { audioState.positionMs = positionMs },
    getPositionMs: async () => audioState.positionMs,
    setLockScreenEnabled: isEnabled => { audioState.isLockScreenEnabled = isEnabled },
    subscribeToEvents: playerEvents.subscribe,

    loadSource (source) {
      Object.assign(audioState, { source, positionMs: source.positionMs ?? 0, isPlaying: false })
      setTimeout(() => {
        if (audioState.source !== source) return
        playerEvents.emit({ type: 'loaded', durationMs: audioState.sourceDurationMs })
      })
    }
  }

  const controls = {
    audioState,
    emitRecordingProgress: recordingProgress.emit,
    emitAudioSessionEvent: sessionEvents.emit,

    emitPlayerEvent (event) {
      if (event.type === 'progress') audioState.positionMs = event.positionMs
      if (event.type === 'playStateChanged') audioState.isPlaying = event.isPlaying
      if (event.type === 'ended') audioState.isPlaying = false
      playerEvents.emit(event)
    }
  }

  return { services: { recorder, audioSession, audioOutput, streamPlayer }, controls }
}
