import { clampNumber } from '@takesheet/common/numbers.js'
import { CHANNEL_COUNT } from '@takesheet/common/stream-format.js'
import { convertMsToFrames, CROSSFADE_FRAME_COUNT } from './frames.js'
import { createScheduler } from './scheduler.js'

const GRAIN_FRAME_COUNT = convertMsToFrames(70)
// Consecutive grains overlap by their fades, so a steady drag sounds continuous.
const GRAIN_INTERVAL_FRAME_COUNT = GRAIN_FRAME_COUNT - CROSSFADE_FRAME_COUNT
// Two gesture events at 60 Hz. A grain that is queued earlier lags behind the finger.
const MAX_QUEUE_FRAME_COUNT = convertMsToFrames(34)

function fadeGrainEdges (samples) {
  for (let index = 0; index < CROSSFADE_FRAME_COUNT; index++) {
    const gain = index / CROSSFADE_FRAME_COUNT
    samples[index] *= gain
    samples[samples.length - 1 - index] *= gain
  }
}

/**
 * Plays short grains of a take under a dragging finger. Pause the active player first.
 *
 * @param {object} options
 * @param {object} options.audioOutput
 * @param {object} options.takeAudio From `createTakeAudio`.
 * @param {(error: Error) => void} options.onError Called at most once for each drag, whose
 *   remainder is then silent.
 */
export function createScrubber ({ audioOutput, takeAudio, onError }) {
  const scheduler = createScheduler(audioOutput)
  const lastGrainFrame = Math.max(takeAudio.frameCount - GRAIN_FRAME_COUNT, 0)
  // The state of the current drag; null between drags.
  let activeDrag = null
  let gainNode = null
  let nextContextFrame = 0

  function scheduleGrain (takeFrame) {
    const buffer = scheduler.createBuffer(CHANNEL_COUNT, GRAIN_FRAME_COUNT, channels => {
      takeAudio.copyFrames(channels, takeFrame)
      channels.forEach(fadeGrainEdges)
    })
    gainNode ??= scheduler.createGainNode(1)
    const startFrame = Math.max(nextContextFrame, scheduler.getEarliestFrame())
    scheduler.scheduleBuffer({ buffer, startFrame, gainNode, onEnded: playTargetGrain })
    nextContextFrame = startFrame + GRAIN_INTERVAL_FRAME_COUNT
  }

  function isGrainDue (drag) {
    const isQueueFull = nextContextFrame - scheduler.getEarliestFrame() > MAX_QUEUE_FRAME_COUNT
    const hasMoved = drag.targetFrame !== drag.playedFrame
    return hasMoved && !isQueueFull && !drag.isLoading && !drag.hasFailed
  }

  async function playTargetGrain () {
    const drag = activeDrag
    if (!drag || !isGrainDue(drag)) return
    const takeFrame = drag.targetFrame
    const ranges = [{ startFrame: takeFrame, endFrame: takeFrame + GRAIN_FRAME_COUNT }]
    drag.playedFrame = takeFrame
    drag.isLoading = true
    try {
      await Promise.all([drag.openOutputPromise, takeAudio.loadRanges(ranges)])
      // The grain plays even if the finger has moved on, or a fast drag would stay silent.
      if (drag === activeDrag && takeAudio.hasRanges(ranges)) scheduleGrain(takeFrame)
    } catch (error) {
      drag.hasFailed = true
      onError(error)
    }
    drag.isLoading = false
  }

  /** Call on every gesture event. The first call begins a drag, and a resting finger is silent. */
  function scrubTo (positionMs) {
    activeDrag ??= {
      openOutputPromise: scheduler.openOutput(),
      playedFrame: null,
      isLoading: false,
      hasFailed: false
    }
    activeDrag.targetFrame = clampNumber(convertMsToFrames(positionMs), 0, lastGrainFrame)
    playTargetGrain()
  }

  /** Ends the drag. A grain that is already scheduled plays to its end. */
  function stopScrub () {
    activeDrag = null
    scheduler.closeOutput()
  }

  return { scrubTo, stopScrub }
}
