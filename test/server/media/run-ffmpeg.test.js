import assert from 'node:assert/strict'
import { subscribe } from 'node:diagnostics_channel'
import { constants, getPriority } from 'node:os'
import { test } from 'node:test'

import { runFfmpeg, streamFfmpegOutput } from '#server/media/run-ffmpeg.js'

const ENDLESS_INPUT_ARGS = ['-re', '-f', 'lavfi', '-i', 'anullsrc']
const ENDLESS_OUTPUT_ARGS = [...ENDLESS_INPUT_ARGS, '-f', 's16le', 'pipe:1']
const NO_OUTPUT_ARGS = [...ENDLESS_INPUT_ARGS, '-f', 'null', '-']

let lastChild
subscribe('child_process', message => { lastChild = message.process })

test('runs ffmpeg below normal priority', async context => {
  const chunks = streamFfmpegOutput(ENDLESS_OUTPUT_ARGS)
  context.after(() => chunks.return())

  await chunks.next()

  assert.ok(getPriority(lastChild.pid) >= constants.priority.PRIORITY_BELOW_NORMAL)
})

test('kills ffmpeg when the caller stops reading', async () => {
  const chunks = streamFfmpegOutput(ENDLESS_OUTPUT_ARGS)
  await chunks.next()

  await chunks.return()

  assert.equal(lastChild.killed, true)
})

test('kills ffmpeg when the signal aborts', async () => {
  const run = runFfmpeg(NO_OUTPUT_ARGS, { signal: AbortSignal.timeout(50) })

  await assert.rejects(run, { name: 'TimeoutError' })
  assert.equal(lastChild.signalCode, 'SIGKILL')
})

test('kills ffmpeg after inactivityTimeoutMs without output', async () => {
  const run = runFfmpeg(NO_OUTPUT_ARGS, { inactivityTimeoutMs: 50 })

  await assert.rejects(run, /ffmpeg ended with SIGKILL/)
})

test('includes the log of a failed run in its error', async () => {
  await assert.rejects(runFfmpeg(['-unknown_option', '1']), /unknown_option/)
})
