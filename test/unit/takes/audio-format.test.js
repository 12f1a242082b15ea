import assert from 'node:assert/strict'
import { test } from 'node:test'

import { detectAudioFormat } from '#core/imports/audio-format.js'
import { buildAudioFile } from '#test/helpers/audio-files/index.js'
import { buildId3Tag } from '#test/helpers/audio-files/metadata.js'

const UNTAGGED_ARGS = ['-id3v2_version', '0', '-write_xing', '0']
const ID3_TAG = buildId3Tag(4, { TIT2: 'Night Bus' })
const MP3_BYTES = await buildAudioFile('mp3', { durationMs: 300, ffmpegArgs: UNTAGGED_ARGS })

function detectPartsFormat (...parts) {
  const bytes = Buffer.concat(parts.map(part => Buffer.from(part, 'latin1')))
  return detectAudioFormat((byteOffset, byteCount) => {
    return bytes.subarray(byteOffset, byteOffset + byteCount)
  })
}

for (const [description, header, expectedFormat] of [
  ['a Voice Memos m4a', '\0\0\0\x1cftypM4A ', 'm4a'],
  ['an m4a with the brand 3gp4', '\0\0\0\x18ftyp3gp4', 'm4a'],
  ['a WAV with a zero size', 'RIFF\0\0\0\0WAVE', 'wav'],
  ['a WAV whose size contains a newline byte', 'RIFF\n\r\0\0WAVE', 'wav'],
  ['RF64', 'RF64\xff\xff\xff\xffWAVE', 'wav'],
  ['BW64', 'BW64\xff\xff\xff\xffWAVE', 'wav'],
  ['AIFF', 'FORM\0\0\0\x04AIFF', 'aiff'],
  ['AIFF-C', 'FORM\0\0\0\x04AIFC', 'aiff']
]) {
  test(`recognizes ${description}`, async () => {
    assert.equal(await detectPartsFormat(header), expectedFormat)
  })
}

for (const [description, parts] of [
  ['without a tag', [MP3_BYTES]],
  ['after two ID3 tags', [ID3_TAG, ID3_TAG, MP3_BYTES]],
  ['after a 2 MiB tag', ['ID3\x04\0\0\x01\0\0\0', Buffer.alloc(2 ** 21, 'cover'), MP3_BYTES]],
  ['after 100 kB of padding', [ID3_TAG, Buffer.alloc(100_000), MP3_BYTES]],
  ['that starts inside a frame', [MP3_BYTES.subarray(100)]]
]) {
  test(`recognizes an mp3 ${description}`, async () => {
    assert.equal(await detectPartsFormat(...parts), 'mp3')
  })
}

for (const sampleRate of [44_100, 22_050, 8000]) {
  test(`recognizes a VBR mp3 at ${sampleRate} Hz`, async () => {
    const ffmpegArgs = [...UNTAGGED_ARGS, '-q:a', '5']
    const bytes = await buildAudioFile('mp3', { durationMs: 300, sampleRate, ffmpegArgs })

    assert.equal(await detectPartsFormat(bytes), 'mp3')
  })
}

for (const format of ['flac', 'aac', 'caf']) {
  test(`refuses ${format}, even after an ID3 tag`, async () => {
    const bytes = await buildAudioFile(format, { durationMs: 500 })

    assert.equal(await detectPartsFormat(ID3_TAG, bytes), null)
  })
}

for (const [description, content] of [
  ['an empty file', ''],
  ['text', 'Set list\n1. Intro'],
  ['a RIFF file that is not WAV', 'RIFF\0\0\0\0AVI '],
  ['a tag without audio', ID3_TAG],
  ['a file of zeros', Buffer.alloc(2_000_000)]
]) {
  test(`refuses ${description}`, async () => {
    assert.equal(await detectPartsFormat(content), null)
  })
}
