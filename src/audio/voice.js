// A voice plays one timeline with one click setting, as consecutive buffers on exact frames. It
// never changes: the buffer player crossfades to a new voice instead. Android suspends timers in
// the background, so the queue is refilled from the buffers' ended events.
import { clampNumber } from '@takesheet/common/numbers.js'
import { CHANNEL_COUNT } from '@takesheet/common/stream-format.js'
import { listBeatsInRange } from './beat-grid.js'
import { convertFramesToMs, convertMsToFrames, CROSSFADE_FRAME_COUNT } from './frames.js'
import { listRequiredRanges, renderChunk } from './render-chunk.js'
import { getTakeFrame, listSegments } from './timeline.js'

/** The first chunk is short, because the player defers further changes until it has ended. */
export const FIRST_CHUNK_FRAME_COUNT = convertMsToFrames(60)
const CHUNK_FRAME_COUNT = convertMsToFrames(500)
const LOOKAHEAD_FRAME_COUNT = convertMsToFrames(3000)
const PREFETCH_FRAME_COUNT = convertMsToFrames(8000)
// The queue grows gradually, so a voice that a handle drag soon replaces has cost little.
const MAX_CHUNKS_PER_REFILL = 2
// The take is lowered by the click's gain. The phone rescales any block whose sum exceeds 1.
const MAX_CLICK_GAIN = 0.6

/**
 * Fades in at `timeline.contextFrame`. The first chunk's audio must be loaded.
 *
 * @param {object} options
 * @param {{ grid: object[], volume: number } | null} options.click
 * @param {number} [options.previousClickGain] The `clickGain` of the voice that it replaces.
 * @param {() => void} options.onChunkEnded Must call `refillQueue` or `stopVoice`.
 */
export function startVoice ({
  scheduler, takeAudio, clickBuffers, timeline, click, previousClickGain, onChunkEnded
}) {
  const startFrame = timeline.contextFrame
  const clickGain = click ? click.volume * MAX_CLICK_GAIN : 0
  const takeGain = 1 - clickGain
  const takeGainNode = scheduler.createGainNode(0)
  // Clicks bypass the take's fades, so one on the first frame or at a loop join keeps its attack.
  // Between two voices their gain moves opposite to the take's, which preserves the headroom.
  const clickGainNode = scheduler.createGainNode(clickGain)
  // Silence follows the take for the length of the latency, so the voice ends when that is heard.
  const remainingFrameCount = takeAudio.frameCount - timeline.takeFrame +
    CROSSFADE_FRAME_COUNT + scheduler.getLatencyFrameCount()
  const endFrame = timeline.loop ? Infinity : startFrame + remainingFrameCount
  let queueEndFrame = startFrame
  let queuedChunkCount = 0
  let isStopped = false
  let isPrefetching = false
  let loadError = null

  function getNextChunk (maxFrameCount) {
    const frameCount = Math.min(maxFrameCount, endFrame - queueEndFrame)
    return { takeAudio, timeline, contextFrame: queueEndFrame, frameCount }
  }

  function scheduleClicks (segment) {
    const startMs = convertFramesToMs(segment.startFrame)
    const endMs = convertFramesToMs(segment.endFrame)
    for (const beat of listBeatsInRange(click.grid, startMs, endMs)) {
      scheduler.scheduleBuffer({
        buffer: beat.isDownbeat ? clickBuffers.downbeat : clickBuffers.beat,
        startFrame: segment.contextFrame + convertMsToFrames(beat.timeMs) - segment.startFrame,
        gainNode: clickGainNode
      })
    }
  }

  function scheduleChunk (chunk) {
    const { contextFrame, frameCount } = chunk
    scheduler.scheduleBuffer({
      buffer: scheduler.createBuffer(CHANNEL_COUNT, frameCount, channels => {
        renderChunk(channels, chunk)
      }),
      startFrame: contextFrame,
      gainNode: takeGainNode,
      onEnded: handleChunkEnded
    })
    if (click) listSegments(timeline, contextFrame, frameCount).forEach(scheduleClicks)
    queueEndFrame += frameCount
    queuedChunkCount++
  }

  function handleChunkEnded () {
    queuedChunkCount--
    onChunkEnded()
  }

  function canScheduleChunk (chunk) {
    const marginFrameCount = chunk.contextFrame - scheduler.getEarliestFrame()
    const isDue = marginFrameCount >= 0 && marginFrameCount < LOOKAHEAD_FRAME_COUNT
    return chunk.frameCount > 0 && isDue && takeAudio.hasRanges(listRequiredRanges(chunk))
  }

  function scheduleLoadedChunks () {
    for (let chunkCount = 0; chunkCount < MAX_CHUNKS_PER_REFILL; chunkCount++) {
      const chunk = getNextChunk(CHUNK_FRAME_COUNT)
      if (isStopped || !canScheduleChunk(chunk)) return
      scheduleChunk(chunk)
    }
  }

  async function prefetchAudio () {
    const ranges = listRequiredRanges(getNextChunk(PREFETCH_FRAME_COUNT))
    if (isPrefetching || takeAudio.hasRanges(ranges)) return
    isPrefetching = true
    loadError = null
    try {
      await takeAudio.loadRanges(ranges)
      scheduleLoadedChunks()
    } catch (error) {
      // Each refill retries. The player reports the error if the queue empties first.
      loadError = error
    }
    isPrefetching = false
  }

  function refillQueue () {
    scheduleLoadedChunks()
    prefetchAudio()
  }

  /** Returns 'playing', or once the queue is empty, 'ended', 'failed' or 'underrun'. */
  function getStatus () {
    if (queuedChunkCount > 0) return 'playing'
    if (queueEndFrame === endFrame) return 'ended'
    return loadError ? 'failed' : 'underrun'
  }

  /** Returns the take frame at `contextFrame`, limited to the audio that has been scheduled. */
  function getPlayedFrame (contextFrame) {
    const scheduledFrame = clampNumber(contextFrame, startFrame, queueEndFrame)
    return Math.min(getTakeFrame(timeline, scheduledFrame), takeAudio.frameCount)
  }

  /** Fades out from `contextFrame`, or from the end of the fade-in if that is later. */
  function stopVoice (contextFrame, nextClickGain = clickGain) {
    const fadeFrame = Math.max(contextFrame, startFrame + CROSSFADE_FRAME_COUNT)
    isStopped = true
    scheduler.scheduleFade(takeGainNode, fadeFrame, { from: takeGain, to: 0 })
    scheduler.scheduleFade(clickGainNode, fadeFrame, { from: clickGain, to: nextClickGain })
    scheduler.stopSources(takeGainNode, fadeFrame + CROSSFADE_FRAME_COUNT)
    scheduler.cancelSources(clickGainNode, contextFrame)
  }

  const initialClickGain = previousClickGain ?? clickGain
  scheduler.scheduleFade(takeGainNode, startFrame, { from: 0, to: takeGain })
  scheduler.scheduleFade(clickGainNode, startFrame, { from: initialClickGain, to: clickGain })
  scheduleChunk(getNextChunk(FIRST_CHUNK_FRAME_COUNT))
  refillQueue()

  return {
    startFrame,
    clickGain,
    refillQueue,
    stopVoice,
    getStatus,
    getPlayedFrame,
    getLoadError: () => loadError
  }
}
