import { execFile } from 'node:child_process'
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'

import { buildWav } from './wav.js'

/** Adds one picture, for a video track or cover art, to the `ffmpegArgs` of `buildAudioFile`. */
export const PICTURE_INPUT_ARGS = ['-filter_complex', 'color=size=16x16:rate=1:duration=1']

const AAC_ARGS = ['-c:a', 'aac', '-b:a', '192k', '-aac_coder', 'fast', '-aac_pns', '0']
const OUTPUT_ARGS_BY_FORMAT = {
  aac: [...AAC_ARGS, '-f', 'adts'],
  aiff: ['-f', 'aiff'],
  caf: ['-f', 'caf'],
  flac: ['-f', 'flac'],
  m4a: [...AAC_ARGS, '-f', 'ipod'],
  mp3: ['-f', 'mp3'],
  wav: ['-f', 'wav']
}

const executeFile = promisify(execFile)

export async function runInTemporaryDirectory (runTask) {
  const directory = await mkdtemp(join(tmpdir(), 'takesheet-audio-'))
  try {
    return await runTask(directory)
  } finally {
    await rm(directory, { recursive: true })
  }
}

function transcodeBytes (inputBytes, outputArgs) {
  return runInTemporaryDirectory(async directory => {
    await writeFile(join(directory, 'input'), inputBytes)
    const args = ['-v', 'error', '-i', 'input', ...outputArgs, 'output']
    await executeFile('ffmpeg', args, { cwd: directory })
    return readFile(join(directory, 'output'))
  })
}

/**
 * Returns a file in `format`, made by ffmpeg from `buildWav(wavOptions)`. 'aac' is ADTS as the
 * phone records it; its encoder adds up to 43 ms. `ffmpegArgs` override the format's arguments.
 */
export function buildAudioFile (format, { ffmpegArgs = [], ...wavOptions } = {}) {
  return transcodeBytes(buildWav(wavOptions), [...OUTPUT_ARGS_BY_FORMAT[format], ...ffmpegArgs])
}

/** Returns the samples of a stereo file as `[left, right]`. */
export async function decodeChannels (fileBytes) {
  const pcmBytes = await transcodeBytes(fileBytes, ['-f', 'f32le'])
  const samples = new Float32Array(new Uint8Array(pcmBytes).buffer)
  return [0, 1].map(channelIndex =>
    new Float32Array(samples.length / 2).map((_, index) => samples[2 * index + channelIndex]))
}
