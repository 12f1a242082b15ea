/* global AudioWorkletProcessor, registerProcessor */

const CHANNEL_COUNT = 2
// 19 render quanta of 128 frames, about 50 ms.
const BLOCK_FRAME_COUNT = 2432
const MAX_INT16 = 32_767

/** Posts the input in blocks: `{ samples, peak }`, where `samples` is interleaved 16-bit stereo. */
class CaptureProcessor extends AudioWorkletProcessor {
  samples = new Int16Array(BLOCK_FRAME_COUNT * CHANNEL_COUNT)
  sampleCount = 0
  peak = 0

  process ([channels]) {
    if (channels.length === 0) return true

    for (let frameIndex = 0; frameIndex < channels[0].length; frameIndex++) {
      for (const channel of channels) {
        const sample = Math.max(-1, Math.min(1, channel[frameIndex]))
        this.peak = Math.max(this.peak, Math.abs(sample))
        this.samples[this.sampleCount++] = sample * MAX_INT16
      }
    }
    if (this.sampleCount === this.samples.length) {
      this.port.postMessage({ samples: this.samples, peak: this.peak })
      this.sampleCount = 0
      this.peak = 0
    }
    return true
  }
}

registerProcessor('capture', CaptureProcessor)
