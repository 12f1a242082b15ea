// Writes audio.m4a and analysis.json with the server's converter and beat detector. Needs ffmpeg.
import { mkdtemp, rm, stat, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { SONGS_BY_TITLE } from '#dev/seed/music/songs.js'
import { synthesizeTake } from '#dev/seed/music/synthesize-take.js'
import { runDetector } from '#server/beats/run-detector.js'
import { convertSource } from '#server/media/convert-source.js'

import { ANALYSIS_PATH, AUDIO_DIRECTORY, AUDIO_FILE_NAME } from './files.js'

const song = SONGS_BY_TITLE['Night Bus']
const { tempoBpm } = song
const outputPath = path.join(AUDIO_DIRECTORY, AUDIO_FILE_NAME)
const sourceDirectory = await mkdtemp(path.join(tmpdir(), 'takesheet-canned-take-'))
const sourcePath = path.join(sourceDirectory, 'source.wav')

try {
  const wavBytes = synthesizeTake(song, { form: 'intro verse chorus outro', tempoBpm })
  await writeFile(sourcePath, wavBytes)
  await rm(outputPath, { force: true })
  const { durationMs, peaks, thumbnailPeaks, finePeaks, packetIndex } =
    await convertSource({ sourcePath, outputPath, sourceType: 'recording' })
  const { size: aacByteCount } = await stat(outputPath)
  const beats = await runDetector(outputPath, { tempoBpm })
  const analysis = {
    durationMs, aacByteCount, beats, peaks, thumbnailPeaks, finePeaks, packetIndex
  }
  await writeFile(ANALYSIS_PATH, `${JSON.stringify(analysis)}\n`)
} finally {
  await rm(sourceDirectory, { recursive: true })
}
