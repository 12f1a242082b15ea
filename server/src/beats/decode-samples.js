import { PCM_OUTPUT_ARGS } from '../media/measure-audio.js'
import { streamFfmpegOutput } from '../media/run-ffmpeg.js'
import { ANALYSIS_SAMPLE_RATE } from './band-spectra.js'

const SAMPLE_BYTE_COUNT = Float32Array.BYTES_PER_ELEMENT

export function buildDecodeArgs (m4aPath) {
  return ['-i', m4aPath, '-ac', '1', '-ar', `${ANALYSIS_SAMPLE_RATE}`]
}

/** Yields the audio of a take's AAC copy as mono Float32Arrays at ANALYSIS_SAMPLE_RATE. */
export async function * decodeSamples (m4aPath, { signal }) {
  const args = [...buildDecodeArgs(m4aPath), ...PCM_OUTPUT_ARGS]
  let pendingBytes = Buffer.alloc(0)
  for await (const chunk of streamFfmpegOutput(args, { signal })) {
    // A chunk can end in the middle of a sample.
    const bytes = Buffer.concat([pendingBytes, chunk])
    const samples = new Float32Array(Math.floor(bytes.length / SAMPLE_BYTE_COUNT))
    bytes.copy(new Uint8Array(samples.buffer))
    pendingBytes = bytes.subarray(samples.byteLength)
    yield samples
  }
}
