import { SAMPLE_RATE } from '@takesheet/common/stream-format.js'
import { BEATS_PER_BAR } from '@takesheet/common/takes.js'
import { SECOND_MS } from '@takesheet/common/time.js'
import { createClickBuffers } from './click-sound.js'
import { convertFramesToMs, convertMsToFrames } from './frames.js'
import { createScheduler } from './scheduler.js'
import { getBeatIntervalMs, getCountInDurationMs } from './tempo.js'

const METRONOME_GAIN = 0.9
const LOOKAHEAD_FRAME_COUNT = convertMsToFrames(4000)
// Dragging the tempo reschedules on every step, so a change queues few clicks at first.
const CHANGE_LOOKAHEAD_FRAME_COUNT = convertMsToFrames(500)

/** Creates the Recorder's click and count-in. One instance can be started any number of times. */
export function createMetronome ({ audioOutput }) {
  const scheduler = createScheduler(audioOutput)
  const clickBuffers = createClickBuffers(scheduler)
  let gainNode = null
  // `{ tempoBpm, countInBars, isAudible }`; null while stopped.
  let settings = null
  // `{ contextFrame, beatPosition }`; null until the clock runs. Every click is computed from it
  // and not from the previous click, so rounding errors do not accumulate.
  let anchor = null
  let nextBeatIndex = 0

  function getBeatFrame (beatIndex) {
    const elapsedMs = (beatIndex - anchor.beatPosition) * getBeatIntervalMs(settings.tempoBpm)
    return anchor.contextFrame + convertMsToFrames(elapsedMs)
  }

  function getBeatPosition (contextFrame) {
    const elapsedMs = convertFramesToMs(contextFrame - anchor.contextFrame)
    return anchor.beatPosition + elapsedMs / getBeatIntervalMs(settings.tempoBpm)
  }

  /** Returns the index of the first beat at or after `contextFrame`. */
  function findNextBeatIndex (contextFrame) {
    const nearestIndex = Math.round(getBeatPosition(contextFrame))
    return getBeatFrame(nearestIndex) < contextFrame ? nearestIndex + 1 : nearestIndex
  }

  function isBeatAudible (beatIndex) {
    return settings.isAudible || beatIndex < settings.countInBars * BEATS_PER_BAR
  }

  /** Schedules up to the first click after `endFrame`, so that an ended event always follows. */
  function scheduleClicks (endFrame) {
    while (isBeatAudible(nextBeatIndex) && getBeatFrame(nextBeatIndex - 1) < endFrame) {
      scheduler.scheduleBuffer({
        buffer: nextBeatIndex % BEATS_PER_BAR === 0 ? clickBuffers.downbeat : clickBuffers.beat,
        startFrame: getBeatFrame(nextBeatIndex),
        gainNode,
        onEnded: refillClicks
      })
      nextBeatIndex++
    }
  }

  function refillClicks () {
    if (!anchor) return
    const earliestFrame = scheduler.getEarliestFrame()
    // Beats that passed while the JavaScript thread was blocked are skipped, not played late.
    nextBeatIndex = Math.max(nextBeatIndex, findNextBeatIndex(earliestFrame))
    scheduleClicks(earliestFrame + LOOKAHEAD_FRAME_COUNT)
  }

  function changeSettings (changes) {
    if (!settings) return
    if (!anchor) {
      Object.assign(settings, changes)
      return
    }
    const contextFrame = scheduler.getEarliestFrame()
    scheduler.cancelSources(gainNode, contextFrame)
    nextBeatIndex = findNextBeatIndex(contextFrame)
    anchor = { contextFrame, beatPosition: getBeatPosition(contextFrame) }
    Object.assign(settings, changes)
    scheduleClicks(contextFrame + CHANGE_LOOKAHEAD_FRAME_COUNT)
  }

  function cancelClicks () {
    anchor = null
    scheduler.cancelSources(gainNode, scheduler.getEarliestFrame())
  }

  /**
   * Starts, or restarts, on a downbeat. The count-in always sounds, and `isAudible` decides
   * whether the beats after it do.
   *
   * @returns {Promise<{ downbeatSeconds: number } | null>} The context time of the downbeat after
   *   the count-in, or null when another start or a stop came first.
   */
  async function startMetronome ({ tempoBpm, countInBars = 0, isAudible = true }) {
    const startSettings = { tempoBpm, countInBars, isAudible }
    cancelClicks()
    settings = startSettings
    await scheduler.openOutput()
    if (settings !== startSettings) return null

    gainNode ??= scheduler.createGainNode(METRONOME_GAIN)
    anchor = { contextFrame: scheduler.getEarliestFrame(), beatPosition: 0 }
    nextBeatIndex = 0
    scheduleClicks(anchor.contextFrame + LOOKAHEAD_FRAME_COUNT)
    const countInSeconds = getCountInDurationMs(settings) / SECOND_MS
    return { downbeatSeconds: anchor.contextFrame / SAMPLE_RATE + countInSeconds }
  }

  function stopMetronome () {
    cancelClicks()
    settings = null
    scheduler.closeOutput()
  }

  /** Changes the tempo and keeps the position in the bar. Does nothing while stopped. */
  function setTempo (tempoBpm) {
    changeSettings({ tempoBpm })
  }

  /** Sounds or mutes the beats after the count-in. Does nothing while stopped. */
  function setAudible (isAudible) {
    changeSettings({ isAudible })
  }

  /**
   * Reads the audio clock, less the output latency, for `getBeatState`.
   *
   * @returns {{ beatPosition: number, tempoBpm: number, countInBars: number } | null}
   *   `beatPosition` counts fractional beats from the first click. Null while stopped.
   */
  function getBeatClock () {
    if (!anchor) return null
    const { tempoBpm, countInBars } = settings
    return { beatPosition: getBeatPosition(scheduler.getAudibleFrame()), tempoBpm, countInBars }
  }

  return {
    startMetronome,
    stopMetronome,
    setTempo,
    setAudible,
    getBeatClock,
    refreshLatency: scheduler.refreshLatency
  }
}
