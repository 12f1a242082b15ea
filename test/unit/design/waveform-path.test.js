import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { resamplePeaks } from '@takesheet/common/peaks.js'
import { buildWaveformPath } from '#views/components/artwork/waveform-path.js'

test('resampling keeps the highest peak at any bar count', () => {
  const peaksArbitrary = fc.array(fc.nat(255), { minLength: 1, maxLength: 1000, size: 'max' })

  fc.assert(fc.property(peaksArbitrary, fc.integer({ min: 1, max: 200 }), (peaks, barCount) => {
    assert.equal(Math.max(...resamplePeaks(peaks, barCount)), Math.max(...peaks))
  }), { seed: 1 })
})

test('repeats peaks when there are more bars than peaks', () => {
  assert.deepEqual(resamplePeaks([0.2, 0.8], 4), [0.2, 0.2, 0.8, 0.8])
})

test('scales a quiet take to the full height', () => {
  const path = buildWaveformPath([0.05, 0.1], { width: 5, height: 20 })

  assert.equal(path, 'M0 5h2v10h-2zM3 0h2v20h-2z')
})

test('does not scale up the noise of a silent take', () => {
  assert.equal(buildWaveformPath([0.001], { width: 2, height: 20 }), 'M0 9h2v2h-2z')
})

test('draws a flat line without peaks', () => {
  assert.equal(buildWaveformPath([], { width: 5, height: 20 }), 'M0 9h2v2h-2zM3 9h2v2h-2z')
})
