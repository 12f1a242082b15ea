import { DocumentDirectoryPath, exists } from '@dr.pogodin/react-native-fs'
import { Platform } from 'react-native'
import {
  AudioContext, AudioManager, PlaybackNotificationManager, RecordingNotificationManager
} from 'react-native-audio-api'
import { NitroModules } from 'react-native-nitro-modules'
import { AudioSourceAndroidType, OutputFormatAndroidType } from 'react-native-nitro-sound'

import { createAudioOutput } from '#services/audio-output.js'
import { createAudioSession } from '#services/audio-session.js'
import { createEmitter } from '#services/emitter.js'
import { createRecorder } from '#services/recorder.js'
import { collectEvents, emitNativeEvent } from '#test/helpers/jest/native-events.js'

const { SPEAKER, WIRED, BLUETOOTH } = Platform.select({
  ios: { SPEAKER: 'Speaker', WIRED: 'Headphones', BLUETOOTH: 'BluetoothA2DPOutput' },
  android: { SPEAKER: 'Built-in Speaker', WIRED: 'Other (22)', BLUETOOTH: 'Bluetooth A2DP' }
})

function mockOutput (category) {
  const outputs = [{ category }]
  AudioManager.getDevicesInfo.mockResolvedValue(Platform.select({
    ios: { currentOutputs: outputs, availableOutputs: [] },
    android: { currentOutputs: [], availableOutputs: [{ category: SPEAKER }, ...outputs] }
  }))
}

beforeEach(() => mockOutput(SPEAKER))

describe('recorder', () => {
  const sound = NitroModules.createHybridObject('Sound')

  test('creates the directory of the recording', async () => {
    await createRecorder().startRecording('recordings/take.aac')

    expect(await exists(`${DocumentDirectoryPath}/recordings`)).toBe(true)
  })

  test('records unprocessed 48 kHz stereo ADTS', async () => {
    await createRecorder().startRecording('take.aac')

    expect(sound.startRecorder.mock.lastCall[1]).toMatchObject({
      AudioSamplingRate: 48_000,
      AudioChannels: 2,
      AVModeIOS: 'measurement',
      AudioSourceAndroid: AudioSourceAndroidType.UNPROCESSED,
      OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS
    })
  })

  test('reports the position and the level', async () => {
    const recorder = createRecorder()
    const events = collectEvents(recorder.subscribeToProgress)
    await recorder.startRecording('take.aac')

    sound.addRecordBackListener.mock.lastCall[0]({ currentPosition: 250, currentMetering: -12 })

    expect(events).toEqual([{ positionMs: 250, levelDb: -12 }])
  })
})

describe('audio session', () => {
  const notification = { title: 'Recording', text: 'Tap to return' }
  const nowPlaying = { title: 'Take 1', durationMs: 9000, positionMs: 0, isPlaying: true }
  let audioSession

  beforeEach(() => {
    jest.useFakeTimers()
    audioSession = createAudioSession(createEmitter())
  })

  afterEach(() => jest.useRealTimers())

  /** iOS sends an event, and Android is polled. */
  async function changeOutput (category) {
    mockOutput(category)
    await emitNativeEvent(AudioManager.addSystemEventListener, 'routeChange', {})
    await jest.runOnlyPendingTimersAsync()
  }

  function emitLockScreenEvent (eventName, payload) {
    return emitNativeEvent(PlaybackNotificationManager.addEventListener, eventName, payload)
  }

  test('allows Bluetooth output but no Bluetooth microphone while recording', async () => {
    await audioSession.activateRecording(notification)

    const { iosOptions } = AudioManager.setAudioSessionOptions.mock.lastCall[0]
    expect(iosOptions.filter(option => /bluetooth/i.test(option))).toEqual(['allowBluetoothA2DP'])
  })

  test('runs a foreground service from recording until playback, on Android only', async () => {
    await audioSession.activateRecording(notification)
    await audioSession.activatePlayback()

    const expectedCallCount = Platform.select({ ios: 0, android: 1 })
    expect(RecordingNotificationManager.show).toHaveBeenCalledTimes(expectedCallCount)
    expect(RecordingNotificationManager.hide).toHaveBeenCalledTimes(expectedCallCount)
  })

  test('reports a refused microphone permission', async () => {
    AudioManager.requestRecordingPermissions.mockResolvedValueOnce('Denied')

    expect(await audioSession.requestMicrophonePermission()).toBe('denied')
  })

  test('reports an interruption', async () => {
    const events = collectEvents(audioSession.subscribeToEvents)

    await emitNativeEvent(AudioManager.addSystemEventListener, 'interruption', { type: 'began' })

    expect(events).toEqual([{ type: 'interruptionBegan' }])
  })

  test('reports only the output changes that add or remove headphones', async () => {
    const events = collectEvents(audioSession.subscribeToEvents)

    for (const category of [SPEAKER, WIRED, BLUETOOTH, SPEAKER]) await changeOutput(category)

    expect(events).toEqual([{ type: 'headphonesConnected' }, { type: 'headphonesDisconnected' }])
  })

  test('reports the lock-screen buttons', async () => {
    const events = collectEvents(audioSession.subscribeToEvents)
    await audioSession.showLockScreenControls(nowPlaying)

    for (const buttonName of ['Play', 'Pause', 'NextTrack', 'PreviousTrack']) {
      await emitLockScreenEvent(`playbackNotification${buttonName}`, {})
    }

    expect(events.map(event => event.type))
      .toEqual(['remotePlay', 'remotePause', 'remoteNext', 'remotePrevious'])
  })

  test('reports a lock-screen seek in milliseconds', async () => {
    const events = collectEvents(audioSession.subscribeToEvents)
    await audioSession.showLockScreenControls(nowPlaying)

    await emitLockScreenEvent('playbackNotificationSeekTo', { value: 1.5 })

    expect(events).toEqual([{ type: 'remoteSeek', positionMs: 1500 }])
  })

  test.each([
    ['playbackNotificationSkipForward', 15_000],
    ['playbackNotificationSkipBackward', -15_000]
  ])('reports %s as a signed distance', async (eventName, distanceMs) => {
    const events = collectEvents(audioSession.subscribeToEvents)
    await audioSession.showLockScreenControls(nowPlaying)

    await emitLockScreenEvent(eventName, { value: 15 })

    expect(events).toEqual([{ type: 'remoteSkip', distanceMs }])
  })

  test('ignores lock-screen commands once its controls are hidden', async () => {
    const events = collectEvents(audioSession.subscribeToEvents)
    await audioSession.showLockScreenControls(nowPlaying)
    await audioSession.hideLockScreenControls()

    await emitLockScreenEvent('playbackNotificationPause', {})

    expect(events).toEqual([])
  })

  test('does not hide lock-screen controls that it never showed', async () => {
    await audioSession.hideLockScreenControls()

    expect(PlaybackNotificationManager.hide).not.toHaveBeenCalled()
  })
})

describe('audio output', () => {
  test('creates one 48 kHz context', () => {
    const audioOutput = createAudioOutput()

    audioOutput.getContext()
    audioOutput.getContext()

    expect(AudioContext.mock.calls).toEqual([[{ sampleRate: 48_000 }]])
  })

  test('estimates more latency for Bluetooth than for the speaker', async () => {
    const audioOutput = createAudioOutput()
    const speakerLatencyMs = await audioOutput.getLatencyMs()

    mockOutput(BLUETOOTH)

    expect(await audioOutput.getLatencyMs()).toBeGreaterThan(speakerLatencyMs)
  })
})
