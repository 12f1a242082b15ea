import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { measureAudio } from '#server/media/measure-audio.js'
import { buildWaveforms } from '#server/media/peaks.js'

const VALUES_PER_WINDOW = 960

function decodeFinePeaks ({ finePeaks }) {
  return [...Buffer.from(finePeaks.peaks, 'base64')]
}

test('measures the same peaks wherever the PCM stream is split', async () => {
  const values = new Float32Array(2.5 * VALUES_PER_WINDOW)
  values[0] = 0.25
  values[2 * VALUES_PER_WINDOW - 1] = -0.75
  values[values.length - 1] = 0.5
  const bytes = Buffer.from(values.buffer)

  await fc.assert(fc.asyncProperty(fc.nat(bytes.length), async byteOffset => {
    const chunks = [bytes.subarray(0, byteOffset), bytes.subarray(byteOffset)]

    const { windowPeaks } = await measureAudio(chunks)

    assert.deepEqual([...windowPeaks], [0.25, 0.75, 0.5])
  }), { seed: 1 })
})

test('returns 1,000 peaks and 100 thumbnail peaks for a take of any length', () => {
  fc.assert(fc.property(fc.integer({ min: 1, max: 5000 }), windowCount => {
    const { peaks, thumbnailPeaks } = buildWaveforms(Array(windowCount).fill(0.5))

    assert.deepEqual(peaks, Array(1000).fill(0.5))
    assert.deepEqual(thumbnailPeaks, Array(100).fill(0.5))
  }), { seed: 1, numRuns: 25 })
})

test('keeps a single transient in the bucket of its time', () => {
  const windowPeaks = Array(30_000).fill(0).with(7500, 0.8)

  const { peaks } = buildWaveforms(windowPeaks)

  assert.deepEqual(peaks, Array(1000).fill(0).with(250, 0.8))
})

test('clamps decoder overshoot to full scale', () => {
  assert.equal(buildWaveforms([1.2]).peaks[0], 1)
})

test('scales fine peaks to the highest peak of a quiet take', () => {
  assert.deepEqual(decodeFinePeaks(buildWaveforms([0, 0.0002, 0.001])), [0, 51, 255])
})

test('returns zero fine peaks for digital silence', () => {
  assert.deepEqual(decodeFinePeaks(buildWaveforms([0, 0])), [0, 0])
})
