import assert from 'node:assert/strict'

/** Asserts that no beat is missing or extra, and that each is within `toleranceMs`. */
export function assertBeatsMatch (beatsMs, expectedBeatsMs, toleranceMs = 10) {
  const listUnmatched = (timesMs, otherTimesMs) => timesMs.filter(timeMs => {
    return otherTimesMs.every(otherMs => Math.abs(otherMs - timeMs) > toleranceMs)
  })
  assert.deepEqual({
    missingBeatsMs: listUnmatched(expectedBeatsMs, beatsMs),
    extraBeatsMs: listUnmatched(beatsMs, expectedBeatsMs),
    beatCount: beatsMs.length
  }, { missingBeatsMs: [], extraBeatsMs: [], beatCount: expectedBeatsMs.length })
}
