import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createTrimEstimator } from '#audio/index.js'

function estimateTrimStartMs (reports, options) {
  const context = { currentTime: 0 }
  const estimator = createTrimEstimator({
    audioOutput: { getContext: () => context },
    downbeatSeconds: 14.2,
    positionUncertaintyMs: 0,
    ...options
  })
  for (const { contextSeconds, positionMs } of reports) {
    context.currentTime = contextSeconds
    estimator.addRecorderPosition(positionMs)
  }
  return estimator.getTrimStartMs()
}

// In each test, the recording began at 10 s on the context's clock.
const UNDELAYED_REPORT = { contextSeconds: 10.5, positionMs: 500 }

test('uses the report that arrived with the least delay', () => {
  const reports = [
    { contextSeconds: 10.28, positionMs: 200 },
    UNDELAYED_REPORT,
    { contextSeconds: 11.3, positionMs: 1000 }
  ]

  assert.equal(estimateTrimStartMs(reports), 4200)
})

test('keeps positionUncertaintyMs of lead-in', () => {
  assert.equal(estimateTrimStartMs([UNDELAYED_REPORT], { positionUncertaintyMs: 100 }), 4100)
})

test('is never negative', () => {
  const options = { downbeatSeconds: 10.05, positionUncertaintyMs: 100 }

  assert.equal(estimateTrimStartMs([UNDELAYED_REPORT], options), 0)
})

test('trims nothing without a report', () => {
  assert.equal(estimateTrimStartMs([]), 0)
})
