import { clampNumber } from '@takesheet/common/numbers.js'
import { createClickBuffers } from './click-sound.js'
import { convertFramesToMs, convertMsToFrames } from './frames.js'
import { listRequiredRanges } from './render-chunk.js'
import { createScheduler } from './scheduler.js'
import { convertLoopToFrames, createTimeline } from './timeline.js'
import { FIRST_CHUNK_FRAME_COUNT, startVoice } from './voice.js'

const PREBUFFER_FRAME_COUNT = convertMsToFrames(2000)

/**
 * Plays one take with a loop and a click on one clock. Every setter works while playing or
 * paused, and is cheap enough to call on every gesture event. A paused player needs no disposal.
 *
 * @param {object} options
 * @param {object} options.audioOutput
 * @param {object} options.takeAudio From `createTakeAudio`.
 * @param {(event: object) => void} options.onEvent Receives `{ type: 'progress', positionMs }`
 *   about twice a second, `{ type: 'buffering', isBuffering }`, `{ type: 'ended' }` and
 *   `{ type: 'failed', error }`. After the last two, the player is paused at its position.
 */
export function createBufferPlayer ({ audioOutput, takeAudio, onEvent }) {
  const scheduler = createScheduler(audioOutput)
  const clickBuffers = createClickBuffers(scheduler)
  let loop = null
  let click = null
  // 'paused', 'starting' (resuming the context), 'buffering' or 'playing'.
  let status = 'paused'
  let voice = null
  // Oldest first. A replaced voice is still heard for the length of the output latency.
  let recentVoices = []
  // The take frame at which the next voice starts; null when it continues the current voice.
  let seekFrame = 0
  let isVoiceNew = false
  let hasDeferredChange = false
  let latestStartId = 0

  function setStatus (nextStatus) {
    const wasBuffering = status === 'buffering'
    const isBuffering = nextStatus === 'buffering'
    status = nextStatus
    if (isBuffering !== wasBuffering) onEvent({ type: 'buffering', isBuffering })
  }

  /** Returns the voice that is heard now, followed by its replacements. */
  function listAudibleVoices () {
    const audibleFrame = scheduler.getAudibleFrame()
    const audibleIndex = recentVoices.findLastIndex(({ startFrame }) => startFrame <= audibleFrame)
    return recentVoices.slice(Math.max(audibleIndex, 0))
  }

  function getPositionFrame () {
    return seekFrame ?? listAudibleVoices()[0].getPlayedFrame(scheduler.getAudibleFrame())
  }

  /** Returns the position that is heard now: the audio clock, less the output latency. */
  function getPositionMs () {
    return convertFramesToMs(getPositionFrame())
  }

  function createNextTimeline () {
    const contextFrame = scheduler.getEarliestFrame()
    const takeFrame = seekFrame ?? voice.getPlayedFrame(contextFrame)
    return createTimeline({ contextFrame, takeFrame, loop })
  }

  function listFirstRanges (timeline, frameCount) {
    const { contextFrame } = timeline
    return listRequiredRanges({ takeAudio, timeline, contextFrame, frameCount })
  }

  function playTimeline (timeline) {
    const previousVoice = voice
    voice = startVoice({
      scheduler,
      takeAudio,
      clickBuffers,
      timeline,
      click,
      previousClickGain: previousVoice?.clickGain,
      onChunkEnded: handleChunkEnded
    })
    previousVoice?.stopVoice(timeline.contextFrame, voice.clickGain)
    recentVoices = seekFrame === null ? [...listAudibleVoices(), voice] : [voice]
    seekFrame = null
    isVoiceNew = true
    hasDeferredChange = false
    setStatus('playing')
  }

  /** Fades out, cancels a start in progress and sets the position to `takeFrame`. */
  function stopAtFrame (takeFrame) {
    voice?.stopVoice(scheduler.getEarliestFrame())
    voice = null
    seekFrame = takeFrame
    latestStartId++
  }

  function pauseAtFrame (takeFrame) {
    stopAtFrame(takeFrame)
    scheduler.closeOutput()
    setStatus('paused')
  }

  function finishPlayback (takeFrame, event) {
    pauseAtFrame(takeFrame)
    onEvent(event)
  }

  function listPrebufferRanges () {
    return listFirstRanges(createNextTimeline(), PREBUFFER_FRAME_COUNT)
  }

  function isPrebuffered () {
    return takeAudio.hasRanges(listPrebufferRanges())
  }

  async function startAtFrame (takeFrame) {
    stopAtFrame(takeFrame)
    const startId = latestStartId
    try {
      const openOutputPromise = scheduler.openOutput()
      setStatus(isPrebuffered() ? 'starting' : 'buffering')
      await openOutputPromise
      // A seek or a loop change during one load can require another.
      while (isLatestStart(startId) && !isPrebuffered()) {
        await takeAudio.loadRanges(listPrebufferRanges())
      }
      if (isLatestStart(startId)) playTimeline(createNextTimeline())
    } catch (error) {
      // A later start reads what it needs again, and reports its own failure.
      if (isLatestStart(startId)) finishPlayback(getPositionFrame(), { type: 'failed', error })
    }
  }

  function isLatestStart (startId) {
    return startId === latestStartId
  }

  function replaceVoice () {
    const timeline = createNextTimeline()
    const isLoaded = takeAudio.hasRanges(listFirstRanges(timeline, FIRST_CHUNK_FRAME_COUNT))
    if (isLoaded) playTimeline(timeline)
    else startAtFrame(timeline.takeFrame)
  }

  /**
   * Changes that follow one another closely are applied together: ten times a second while
   * playing, and after the load in progress while buffering, unless they no longer need it.
   */
  function applyChange () {
    if (status === 'playing') {
      if (isVoiceNew) hasDeferredChange = true
      else replaceVoice()
    } else if (status === 'buffering' && isPrebuffered()) {
      startAtFrame(seekFrame)
    }
  }

  function handleChunkEnded () {
    isVoiceNew = false
    if (hasDeferredChange) {
      replaceVoice()
    } else if (voice.getStatus() === 'playing') {
      voice.refillQueue()
    } else {
      handleEmptyQueue()
      return
    }
    onEvent({ type: 'progress', positionMs: getPositionMs() })
  }

  function handleEmptyQueue () {
    const takeFrame = voice.getPlayedFrame(scheduler.getEarliestFrame())
    const voiceStatus = voice.getStatus()
    if (voiceStatus === 'underrun') startAtFrame(takeFrame)
    else if (voiceStatus === 'ended') finishPlayback(takeFrame, { type: 'ended' })
    else finishPlayback(takeFrame, { type: 'failed', error: voice.getLoadError() })
  }

  function convertPositionToFrame (positionMs) {
    if (!Number.isFinite(positionMs)) throw new RangeError(`positionMs ${positionMs} is not finite`)
    return clampNumber(convertMsToFrames(positionMs), 0, takeAudio.frameCount)
  }

  /** Decodes what `startPlayback(positionMs)` needs, without playing. Rejects on failure. */
  async function preloadAudio (positionMs) {
    const takeFrame = convertPositionToFrame(positionMs)
    const timeline = createTimeline({ contextFrame: 0, takeFrame, loop })
    await takeAudio.loadRanges(listFirstRanges(timeline, PREBUFFER_FRAME_COUNT))
  }

  /** Fades in. Resolves once audio is scheduled, or the start has failed or been superseded. */
  function startPlayback (positionMs = getPositionMs()) {
    return startAtFrame(convertPositionToFrame(positionMs))
  }

  /** Fades out within 50 ms and keeps the position. */
  function pausePlayback () {
    pauseAtFrame(getPositionFrame())
  }

  /** Keeps the play state. A position outside the loop plays from the loop's start. */
  function seekTo (positionMs) {
    seekFrame = convertPositionToFrame(positionMs)
    applyChange()
  }

  /** Sets or moves the loop, `{ startMs, endMs }` from the loop rules, or clears it with null. */
  function setLoop (nextLoop) {
    loop = nextLoop ? convertLoopToFrames(nextLoop, takeAudio.frameCount) : null
    applyChange()
  }

  /** Sets `{ grid, volume }` (from `buildBeatGrid`; 0 to 1), or turns the click off with null. */
  function setClick (nextClick) {
    click = nextClick?.grid.length > 0 ? nextClick : null
    applyChange()
  }

  return {
    preloadAudio,
    startPlayback,
    pausePlayback,
    seekTo,
    setLoop,
    setClick,
    getPositionMs,
    refreshLatency: scheduler.refreshLatency
  }
}
