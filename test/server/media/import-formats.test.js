import assert from 'node:assert/strict'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from 'node:test'

import { MAX_TAKE_DURATION_MS } from '@takesheet/common/limits.js'

import { convertSource } from '#server/media/convert-source.js'
import {
  buildAudioFile, buildWav, convertBytes, getPulseSample, PICTURE_INPUT_ARGS,
  runInTemporaryDirectory
} from '#test/helpers/audio-files/index.js'
import { assertNear } from '#test/helpers/audio/measurements.js'

const MAX_CODEC_PADDING_MS = 60

const ACCEPTED_FILES = [
  { name: 'an m4a of brand 3gp4', format: 'm4a', ffmpegArgs: ['-f', '3gp'] },
  { name: 'an m4a of brand mp42', format: 'm4a', ffmpegArgs: ['-brand', 'mp42'] },
  { name: 'ALAC', format: 'm4a', ffmpegArgs: ['-c:a', 'alac'] },
  {
    name: 'an m4a with cover art',
    format: 'm4a',
    ffmpegArgs: [...PICTURE_INPUT_ARGS, '-c:v', 'mjpeg', '-disposition:v', 'attached_pic']
  },
  { name: '24-bit RF64', format: 'wav', ffmpegArgs: ['-rf64', 'always', '-c:a', 'pcm_s24le'] },
  { name: 'an 8 kHz mono WAV', format: 'wav', sampleRate: 8000, channelCount: 1 },
  { name: 'little-endian AIFF-C', format: 'aiff', ffmpegArgs: ['-c:a', 'pcm_s16le'] },
  { name: 'a 44.1 kHz mp3', format: 'mp3', sampleRate: 44_100 }
]

const REFUSED_FILES = [
  { name: 'FLAC', format: 'flac' },
  { name: 'ADTS', format: 'aac' },
  { name: 'a video', format: 'm4a', ffmpegArgs: [...PICTURE_INPUT_ARGS, '-c:v', 'mpeg4'] }
]

for (const { name, format, ...options } of ACCEPTED_FILES) {
  test(`imports ${name}`, async () => {
    const bytes = await buildAudioFile(format, options)

    const { sourceExtension, durationMs } = await convertBytes(bytes)

    assert.equal(sourceExtension, format)
    assertNear(durationMs, 1000, MAX_CODEC_PADDING_MS)
  })
}

for (const { name, format, ...options } of REFUSED_FILES) {
  test(`refuses to import ${name}`, async () => {
    const bytes = await buildAudioFile(format, options)

    await assert.rejects(convertBytes(bytes), { code: 'unsupported_file' })
  })
}

test('judges the format by content and not by extension', async () => {
  const { sourceExtension } = await convertBytes(buildWav(), { fileName: 'take.mp3' })

  assert.equal(sourceExtension, 'wav')
})

test('measures a VBR mp3 without a Xing header by its samples', async () => {
  // The low bit rate of the silent start makes an estimate from the first frames far too long.
  const bytes = await buildAudioFile('mp3', {
    durationMs: 6000,
    getSample: (seconds, channelIndex) => seconds < 2 ? 0 : getPulseSample(seconds, channelIndex),
    ffmpegArgs: ['-q:a', '0', '-write_xing', '0']
  })

  const { durationMs } = await convertBytes(bytes)

  assertNear(durationMs, 6000, MAX_CODEC_PADDING_MS)
})

test('imports an mp3 whose sample rate changes', async () => {
  const ffmpegArgs = ['-write_xing', '0', '-id3v2_version', '0']
  const parts = await Promise.all([44_100, 48_000].map(sampleRate =>
    buildAudioFile('mp3', { sampleRate, ffmpegArgs })))

  const { durationMs } = await convertBytes(Buffer.concat(parts))

  assertNear(durationMs / parts.length, 1000, MAX_CODEC_PADDING_MS)
})

test('refuses text', async () => {
  const conversion = convertBytes(Buffer.from('Verse one'), { fileName: 'lyrics.mp3' })

  await assert.rejects(conversion, { code: 'unsupported_file' })
})

test('refuses a WAV without samples', async () => {
  await assert.rejects(convertBytes(buildWav({ durationMs: 0 })), { code: 'unsupported_file' })
})

test('refuses an m4a whose audio data is destroyed', async () => {
  const bytes = await buildAudioFile('m4a')
  bytes.fill(0x55, bytes.indexOf('mdat') + 'mdat'.length, bytes.lastIndexOf('moov') - 4)

  await assert.rejects(convertBytes(bytes), { code: 'unsupported_file' })
})

test('refuses a playlist that names another file', () => runInTemporaryDirectory(async path => {
  const otherPath = join(path, 'other.mp3')
  await writeFile(otherPath, await buildAudioFile('mp3'))
  const playlist = `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${otherPath}\n#EXT-X-ENDLIST\n`

  const conversion = convertBytes(Buffer.from(playlist), { fileName: 'source.m3u8' })

  await assert.rejects(conversion, { code: 'unsupported_file' })
}))

test('refuses a file that declares more than the duration limit', async () => {
  const bytes = buildWav({ durationMs: MAX_TAKE_DURATION_MS + 1000, sampleRate: 10 })

  await assert.rejects(convertBytes(bytes), { code: 'take_too_long' })
})

test('refuses an mp3 over the duration limit by its frame count', async () => {
  // 16 frames of 72 ms, with the encoder's padding.
  const mp3Bytes = await buildAudioFile('mp3', {
    sampleRate: 8000, ffmpegArgs: ['-b:a', '8k', '-write_xing', '0', '-id3v2_version', '0']
  })

  const conversion = convertBytes(Buffer.alloc(13_000 * mp3Bytes.length, mp3Bytes))

  await assert.rejects(conversion, { code: 'take_too_long', message: /durationMs 14976000/ })
})

test('reports a missing source as a transient error', () => runInTemporaryDirectory(async path => {
  const conversion = convertSource({ sourcePath: join(path, 'missing'), sourceType: 'import' })

  await assert.rejects(conversion, { code: 'ENOENT' })
}))
