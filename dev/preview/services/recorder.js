// Records the microphone as WAV, because Chromium cannot encode AAC. The file is complete after
// every write, so a recording survives a reload.
import { SAMPLE_RATE } from '@takesheet/common/stream-format.js'
import { SECOND_MS } from '@takesheet/common/time.js'

import { createEmitter } from '#services/emitter.js'

const CHANNEL_COUNT = 2
const BITS_PER_SAMPLE = 16
const FRAME_BYTE_COUNT = CHANNEL_COUNT * Int16Array.BYTES_PER_ELEMENT
const PCM_FORMAT_TAG = 1
const FORMAT_CHUNK_BYTE_COUNT = 16
const RIFF_OVERHEAD_BYTE_COUNT = 36
const BLOCKS_PER_WRITE = 5
const SILENCE_DB = -160

const MICROPHONE_CONSTRAINTS = {
  audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false }
}

function buildWavHeader (frameCount) {
  const dataByteCount = frameCount * FRAME_BYTE_COUNT
  return new Blob([
    'RIFF', Uint32Array.of(RIFF_OVERHEAD_BYTE_COUNT + dataByteCount), 'WAVE',
    'fmt ', Uint32Array.of(FORMAT_CHUNK_BYTE_COUNT),
    Uint16Array.of(PCM_FORMAT_TAG, CHANNEL_COUNT),
    Uint32Array.of(SAMPLE_RATE, SAMPLE_RATE * FRAME_BYTE_COUNT),
    Uint16Array.of(FRAME_BYTE_COUNT, BITS_PER_SAMPLE),
    'data', Uint32Array.of(dataByteCount)
  ])
}

/** Passes the microphone to `onBlock`. Resolves at the first block, with the function to stop. */
async function openMicrophone (processorUrl, onBlock) {
  const stream = await navigator.mediaDevices.getUserMedia(MICROPHONE_CONSTRAINTS)
  const context = new AudioContext({ sampleRate: SAMPLE_RATE })
  await context.audioWorklet.addModule(processorUrl)
  const captureNode = new AudioWorkletNode(context, 'capture', {
    numberOfOutputs: 0,
    channelCount: CHANNEL_COUNT,
    channelCountMode: 'explicit'
  })
  captureNode.port.onmessage = ({ data }) => onBlock(data)
  context.createMediaStreamSource(stream).connect(captureNode)
  await new Promise(resolve => {
    captureNode.port.addEventListener('message', resolve, { once: true })
  })

  return async () => {
    captureNode.port.onmessage = null
    for (const track of stream.getTracks()) track.stop()
    await context.close()
  }
}

function createWavWriter (fileStore, path) {
  let frameCount = 0
  let lastWrite = Promise.resolve()

  /** Resolves once `sampleBlocks` and all earlier blocks are stored, or dropped on a full disk. */
  return function appendBlocks (sampleBlocks) {
    const blob = new Blob(sampleBlocks)
    lastWrite = lastWrite
      .then(async () => {
        const newFrameCount = frameCount + blob.size / FRAME_BYTE_COUNT
        await fileStore.appendBlob(path, blob, buildWavHeader(newFrameCount))
        frameCount = newFrameCount
      })
      .catch(error => console.warn(`Could not append to the recording at path ${path}`, error))
    return lastWrite
  }
}

export function createRecorder (fileStore, processorUrl) {
  const progress = createEmitter()
  let recording = null

  return {
    fileExtension: 'wav',
    positionUncertaintyMs: 0,
    subscribeToProgress: progress.subscribe,

    async startRecording (path) {
      await fileStore.writeBlob(path, buildWavHeader(0))
      const appendBlocks = createWavWriter(fileStore, path)
      const pendingBlocks = []
      let frameCount = 0

      const closeMicrophone = await openMicrophone(processorUrl, ({ samples, peak }) => {
        frameCount += samples.length / CHANNEL_COUNT
        pendingBlocks.push(samples)
        if (pendingBlocks.length === BLOCKS_PER_WRITE) appendBlocks(pendingBlocks.splice(0))
        progress.emit({
          positionMs: frameCount / SAMPLE_RATE * SECOND_MS,
          levelDb: Math.max(SILENCE_DB, 20 * Math.log10(peak))
        })
      })
      recording = { appendBlocks, pendingBlocks, closeMicrophone }
    },

    async stopRecording () {
      if (!recording) return
      const { appendBlocks, pendingBlocks, closeMicrophone } = recording
      recording = null
      await closeMicrophone()
      await appendBlocks(pendingBlocks)
    }
  }
}
