import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import {
  appendTapTime, clampTempo, getBeatState, getCountInDurationMs, getTapTempo
} from '#audio/index.js'

function getTempoAfterTaps (timesMs) {
  return getTapTempo(timesMs.reduce(appendTapTime, []))
}

describe('tap tempo', () => {
  test('is 120 for four taps 500 ms apart', () => {
    assert.equal(getTempoAfterTaps([0, 500, 1000, 1500]), 120)
  })

  test('is null after one tap', () => {
    assert.equal(getTempoAfterTaps([1000]), null)
  })

  test('averages only the last four intervals', () => {
    assert.equal(getTempoAfterTaps([0, 1500, 2300, 2700, 3100, 3500]), 120)
  })

  test('resets after more than two seconds without a tap', () => {
    assert.equal(getTempoAfterTaps([0, 500, 2501, 3501]), 60)
  })

  test('is 30 for two taps exactly two seconds apart', () => {
    assert.equal(getTempoAfterTaps([0, 2000]), 30)
  })

  test('is the maximum for two taps at the same time', () => {
    assert.equal(getTempoAfterTaps([5, 5]), 300)
  })
})

test('clampTempo returns an integer from 30 to 300', () => {
  assert.deepEqual([-4, 99.6, 301].map(clampTempo), [30, 100, 300])
})

test('a count-in of two bars at 120 BPM lasts four seconds', () => {
  assert.equal(getCountInDurationMs({ tempoBpm: 120, countInBars: 2 }), 4000)
})

describe('getBeatState', () => {
  const beatClock = { beatPosition: -0.5, tempoBpm: 120, countInBars: 2 }

  test('is null before the first beat', () => {
    assert.equal(getBeatState(beatClock, 249), null)
  })

  test('advances the clock reading by elapsedMs', () => {
    const expectedState = { barNumber: 2, beatNumber: 3, phase: 0.25, isCountIn: true }
    assert.deepEqual(getBeatState(beatClock, 3375), expectedState)
  })

  test('ends the count-in on the downbeat after it', () => {
    const expectedState = { barNumber: 3, beatNumber: 1, phase: 0, isCountIn: false }
    assert.deepEqual(getBeatState(beatClock, 4250), expectedState)
  })
})
