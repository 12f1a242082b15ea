// react-native-audio-api's AudioManager is the one owner of the iOS audio session and of Android's
// audio focus. Two owners in one app would interrupt each other.
import { Platform } from 'react-native'
import { AudioManager, RecordingNotificationManager } from 'react-native-audio-api'

import { SECOND_MS } from '@takesheet/common/time.js'

import { createLockScreen } from './lock-screen.js'
import { hasHeadphones } from './output-devices.js'

const ANDROID_OUTPUT_POLL_INTERVAL_MS = SECOND_MS

const PLAYBACK_OPTIONS = { iosCategory: 'playback', iosMode: 'default', iosOptions: [] }
// Without allowBluetoothHFP, a wireless headset carries the click and its microphone stays off.
const RECORDING_OPTIONS = {
  iosCategory: 'playAndRecord',
  iosMode: 'measurement',
  iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP']
}

/** Takes Android's audio focus, and starts the interruption events on both platforms. */
export function requestPlaybackFocus () {
  AudioManager.observeAudioInterruptions('gain')
}

function watchHeadphones (listener) {
  let wasConnected

  async function checkHeadphones () {
    const isConnected = await hasHeadphones()
    const hasChanged = wasConnected !== undefined && isConnected !== wasConnected
    wasConnected = isConnected
    if (!hasChanged) return
    listener({ type: isConnected ? 'headphonesConnected' : 'headphonesDisconnected' })
  }

  checkHeadphones()
  if (Platform.OS === 'android') {
    // Android has no routeChange event.
    const timer = setInterval(checkHeadphones, ANDROID_OUTPUT_POLL_INTERVAL_MS)
    return () => clearInterval(timer)
  }
  const subscription = AudioManager.addSystemEventListener('routeChange', checkHeadphones)
  return () => subscription.remove()
}

/** `sessionEvents` is an emitter that the stream player also reports to. */
export function createAudioSession (sessionEvents) {
  let hasRecordingNotification = false

  AudioManager.addSystemEventListener('interruption', ({ type }) => {
    sessionEvents.emit({ type: type === 'began' ? 'interruptionBegan' : 'interruptionEnded' })
  })
  if (Platform.OS === 'android') {
    RecordingNotificationManager.addEventListener('recordingNotificationStop', () => {
      sessionEvents.emit({ type: 'remoteStopRecording' })
    })
  }

  return {
    ...createLockScreen(sessionEvents.emit),
    hasHeadphones,

    async checkMicrophonePermission () {
      return (await AudioManager.checkRecordingPermissions()).toLowerCase()
    },

    async requestMicrophonePermission () {
      return (await AudioManager.requestRecordingPermissions()).toLowerCase()
    },

    /** The texts are for the notification of Android's microphone foreground service. */
    async activateRecording ({ title, text, stopLabel }) {
      AudioManager.setAudioSessionOptions(RECORDING_OPTIONS)
      await AudioManager.setAudioSessionActivity(true)
      // Exclusive focus keeps notification sounds out of the take.
      AudioManager.observeAudioInterruptions('gainTransientExclusive')
      if (Platform.OS !== 'android') return
      hasRecordingNotification = true
      await RecordingNotificationManager.show({
        title,
        contentText: text,
        smallIconResourceName: 'ic_notification',
        usesChronometer: true,
        dismissible: false,
        showStopAction: Boolean(stopLabel),
        stopActionTitle: stopLabel
      })
    },

    async activatePlayback () {
      if (hasRecordingNotification) await RecordingNotificationManager.hide()
      hasRecordingNotification = false
      AudioManager.setAudioSessionOptions(PLAYBACK_OPTIONS)
      await AudioManager.setAudioSessionActivity(true)
      requestPlaybackFocus()
    },

    subscribeToEvents (listener) {
      const unsubscribe = sessionEvents.subscribe(listener)
      const stopWatchingHeadphones = watchHeadphones(listener)
      return () => {
        unsubscribe()
        stopWatchingHeadphones()
      }
    }
  }
}
