import { AudioContext } from 'react-native-audio-api'
import { SAMPLE_RATE } from '@takesheet/common/stream-format.js'

import { getOutputType } from './output-devices.js'

// Typical values: the library reports no output latency.
const LATENCY_MS_BY_OUTPUT_TYPE = { speaker: 20, wired: 20, bluetooth: 150, airPlay: 2000 }

export function createAudioOutput () {
  let context

  return {
    // The library truncates times to frames, so rounding error can start a source one frame early.
    schedulingOffsetFrames: 0.25,
    getLatencyMs: async () => LATENCY_MS_BY_OUTPUT_TYPE[await getOutputType()],
    setEndedListener: (sourceNode, listener) => { sourceNode.onEnded = listener },

    getContext () {
      context ??= new AudioContext({ sampleRate: SAMPLE_RATE })
      return context
    }
  }
}
