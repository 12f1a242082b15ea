import assert from 'node:assert/strict'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from 'node:test'

import { readPacketLayout } from '#server/media/packet-index.js'
import { buildAudioFile, runInTemporaryDirectory } from '#test/helpers/audio-files/index.js'

const FASTSTART_ARGS = ['-movflags', '+faststart']

const m4aBytes = await buildAudioFile('m4a', { ffmpegArgs: FASTSTART_ARGS })

function isContiguous (bytes) {
  return runInTemporaryDirectory(async directory => {
    const path = join(directory, 'output')
    await writeFile(path, bytes)
    return (await readPacketLayout(path)).isContiguous
  })
}

test('accepts a complete faststart file', async () => {
  assert.equal(await isContiguous(m4aBytes), true)
})

test('detects a file that lacks its last bytes', async () => {
  assert.equal(await isContiguous(m4aBytes.subarray(0, -10)), false)
})

test('detects a gap in the timestamps', async () => {
  const ffmpegArgs = [...FASTSTART_ARGS, '-bsf:a', 'setts=ts=TS+500*trunc(N/30)']

  assert.equal(await isContiguous(await buildAudioFile('m4a', { ffmpegArgs })), false)
})
