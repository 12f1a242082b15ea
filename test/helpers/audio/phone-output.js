import assert from 'node:assert/strict'
import { setImmediate as yieldToEventLoop } from 'node:timers/promises'
import { setFlagsFromString } from 'node:v8'
import { runInNewContext } from 'node:vm'
import { convertMsToFrames } from '#audio/frames.js'
import { getPeak } from './measurements.js'
import { createPhoneContext } from './phone-context.js'
import { renderPlaybacks } from './render-playbacks.js'

setFlagsFromString('--expose-gc')
const runGarbageCollector = runInNewContext('gc')

const DEFAULT_CLOCK_STEP_MS = 10

export async function collectGarbage () {
  // A WeakRef keeps its target alive until the current task ends.
  await yieldToEventLoop()
  runGarbageCollector()
}

/** Returns an `audioOutput` service as the phone has it, with controls for time and output. */
export function createPhoneOutput ({ latencyMs = 0, beforeDecode } = {}) {
  const phoneContext = createPhoneContext({ beforeDecode })
  const { context, state } = phoneContext
  const timers = new Set()
  let elapsedMs = 0
  let renderedFrame = 0

  const audioOutput = {
    schedulingOffsetFrames: 0.25,
    getContext: () => context,
    getLatencyMs: async () => latencyMs,
    setEndedListener: (sourceNode, listener) => { sourceNode.onEnded = listener }
  }

  /** Advances time without running any callback, like a blocked JavaScript thread. */
  function blockThread (durationMs) {
    elapsedMs += durationMs
    if (state.isRunning) state.currentFrame += convertMsToFrames(durationMs)
  }

  /** Resolves when the test has advanced time by `durationMs`. */
  function waitForDelay (durationMs) {
    return new Promise(resolve => timers.add({ dueMs: elapsedMs + durationMs, resolve }))
  }

  function resolveDueTimers () {
    for (const timer of timers) {
      if (timer.dueMs > elapsedMs) continue
      timers.delete(timer)
      timer.resolve()
    }
  }

  async function waitForDecodes () {
    do {
      await Promise.allSettled(state.pendingDecodes)
      await yieldToEventLoop()
    } while (state.pendingDecodes.size > 0)
  }

  /** Advances time and delivers ended events. Decoding takes no time on this clock. */
  async function advanceTime (durationMs, stepMs = DEFAULT_CLOCK_STEP_MS) {
    await waitForDecodes()
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= stepMs) {
      blockThread(Math.min(stepMs, remainingMs))
      phoneContext.dispatchEndedEvents()
      resolveDueTimers()
      await waitForDecodes()
    }
  }

  /** Excludes the output so far from the next `renderOutput`. */
  function discardOutput () {
    renderedFrame = state.currentFrame
    state.playbacks = state.playbacks.filter(playback => playback.endFrame > renderedFrame)
  }

  /**
   * Advances time, then renders the context frames since the previous call.
   *
   * @returns {Promise<{ left: Float32Array, right: Float32Array, startFrame: number }>}
   */
  async function renderOutput (durationMs, stepMs) {
    await advanceTime(durationMs, stepMs)
    const startFrame = renderedFrame
    const [left, right] = await renderPlaybacks(state.playbacks, startFrame, state.currentFrame)
    discardOutput()
    const peak = Math.max(getPeak(left), getPeak(right))
    assert.ok(peak <= 1, `the phone would rescale a block with peak ${peak}`)
    return { left, right, startFrame }
  }

  async function measureSampleBytes () {
    await collectGarbage()
    return phoneContext.countSampleBytes()
  }

  return {
    audioOutput,
    advanceTime,
    blockThread,
    waitForDelay,
    renderOutput,
    discardOutput,
    measureSampleBytes,
    isContextRunning: () => state.isRunning,
    countUnrenderedSources: () => state.playbacks.length
  }
}
