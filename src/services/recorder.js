import { Platform } from 'react-native'
import {
  AudioEncoderAndroidType, AudioSourceAndroidType, createSound, OutputFormatAndroidType
} from 'react-native-nitro-sound'
import { BIT_RATE, CHANNEL_COUNT, SAMPLE_RATE } from '@takesheet/common/stream-format.js'

import { createEmitter } from './emitter.js'
import { prepareTargetPath } from './paths.js'

const PROGRESS_INTERVAL_SECONDS = 0.05
const SILENCE_DB = -160
// Android reports a wall clock instead of the recorder's own position.
const ANDROID_POSITION_UNCERTAINTY_MS = 100
const IS_METERING_ENABLED = true

// ADTS needs no trailer, so the file of a killed app still plays. On iOS, the patch in patches/
// selects ADTS by the file extension and keeps Bluetooth microphones out.
const RECORDER_SETTINGS = {
  AudioSamplingRate: SAMPLE_RATE,
  AudioChannels: CHANNEL_COUNT,
  AudioEncodingBitRate: BIT_RATE,
  AVFormatIDKeyIOS: 'aac',
  AVModeIOS: 'measurement',
  AudioSourceAndroid: AudioSourceAndroidType.UNPROCESSED,
  OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS,
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC
}

export function createRecorder () {
  const sound = createSound()
  const progress = createEmitter()

  return {
    fileExtension: 'aac',
    positionUncertaintyMs: Platform.OS === 'android' ? ANDROID_POSITION_UNCERTAINTY_MS : 0,
    subscribeToProgress: progress.subscribe,

    async startRecording (path) {
      sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS)
      sound.addRecordBackListener(({ currentPosition, currentMetering = SILENCE_DB }) => {
        progress.emit({ positionMs: currentPosition, levelDb: currentMetering })
      })
      const absolutePath = await prepareTargetPath(path)
      await sound.startRecorder(absolutePath, RECORDER_SETTINGS, IS_METERING_ENABLED)
    },

    async stopRecording () {
      sound.removeRecordBackListener()
      await sound.stopRecorder()
    }
  }
}
