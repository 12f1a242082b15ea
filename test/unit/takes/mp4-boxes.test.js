import assert from 'node:assert/strict'
import { test } from 'node:test'

import { hasVideoTrack } from '#core/imports/mp4-boxes.js'
import { buildAudioFile, PICTURE_INPUT_ARGS } from '#test/helpers/audio-files/index.js'

const VIDEO_ARGS = [...PICTURE_INPUT_ARGS, '-c:v', 'mpeg4']
const COVER_ARGS = [...PICTURE_INPUT_ARGS, '-c:v', 'mjpeg', '-disposition:v', 'attached_pic']

function detectVideo (bytes) {
  const readBytes = (byteOffset, byteCount) => bytes.subarray(byteOffset, byteOffset + byteCount)
  return hasVideoTrack(readBytes, bytes.length)
}

for (const [description, ffmpegArgs, expectedResult] of [
  ['finds a video track that is described at the end', VIDEO_ARGS, true],
  ['finds a video track that is described first', [...VIDEO_ARGS, '-movflags', 'faststart'], true],
  ['finds no video track in an audio file', [], false],
  ['does not count cover art as a video track', COVER_ARGS, false]
]) {
  test(description, async () => {
    const bytes = await buildAudioFile('m4a', { durationMs: 300, ffmpegArgs })

    assert.equal(await detectVideo(bytes), expectedResult)
  })
}

test('finds no video track in a truncated file', async () => {
  const bytes = await buildAudioFile('m4a', { durationMs: 300 })

  assert.equal(await detectVideo(bytes.subarray(0, 100)), false)
})
