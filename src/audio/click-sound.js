import { SAMPLE_RATE } from '@takesheet/common/stream-format.js'
import { convertMsToFrames } from './frames.js'

const CLICK_FRAME_COUNT = convertMsToFrames(40)
const CLICK_CHANNEL_COUNT = 1
const DECAY_EXPONENT = 3
const DOWNBEAT_TONE = { frequencyHz: 1760, amplitude: 1 }
const BEAT_TONE = { frequencyHz: 1320, amplitude: 0.7 }

function createClickBuffer (scheduler, { frequencyHz, amplitude }) {
  return scheduler.createBuffer(CLICK_CHANNEL_COUNT, CLICK_FRAME_COUNT, ([samples]) => {
    const radiansPerFrame = 2 * Math.PI * frequencyHz / SAMPLE_RATE
    for (let index = 0; index < CLICK_FRAME_COUNT; index++) {
      const envelope = (1 - index / CLICK_FRAME_COUNT) ** DECAY_EXPONENT
      samples[index] = amplitude * envelope * Math.sin(index * radiansPerFrame)
    }
  })
}

/** Returns the two click sounds as AudioBuffers, with a peak of at most 1. */
export function createClickBuffers (scheduler) {
  return {
    downbeat: createClickBuffer(scheduler, DOWNBEAT_TONE),
    beat: createClickBuffer(scheduler, BEAT_TONE)
  }
}
