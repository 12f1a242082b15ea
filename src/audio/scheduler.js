// The only module that creates audio nodes. It keeps to the part of Web Audio that behaves the
// same in react-native-audio-api; docs/audio.md lists the differences.
import { SAMPLE_RATE } from '@takesheet/common/stream-format.js'
import { acquireContext, releaseContext } from './context-activity.js'
import { convertMsToFrames, CROSSFADE_FRAME_COUNT, getChannels } from './frames.js'

/** Time for a command to reach the audio thread. A source that arrives late starts late. */
export const SCHEDULING_LEAD_FRAME_COUNT = convertMsToFrames(40)

/** Schedules buffers on exact context frames, for one metronome, player or scrubber. */
export function createScheduler (audioOutput) {
  const context = audioOutput.getContext()
  const activeSources = new Set()
  // The phone drops the ended listener of a garbage-collected node. The context's owners are
  // retained, so these nodes are too, even when the caller has dropped its player.
  const owner = { activeSources }
  let isOpen = false
  let latencyFrameCount = 0

  async function refreshLatency () {
    latencyFrameCount = convertMsToFrames(await audioOutput.getLatencyMs())
  }

  /** Resolves once the context's clock runs. */
  async function openOutput () {
    isOpen = true
    await Promise.all([acquireContext(context, owner), refreshLatency()])
  }

  /** Releases the context once the remaining sources have ended. */
  function closeOutput () {
    isOpen = false
    releaseIdleContext()
  }

  function releaseIdleContext () {
    if (!isOpen && activeSources.size === 0) releaseContext(context, owner)
  }

  function getCurrentFrame () {
    return Math.round(context.currentTime * SAMPLE_RATE)
  }

  /** Returns the first context frame that can still be scheduled exactly. */
  function getEarliestFrame () {
    return getCurrentFrame() + SCHEDULING_LEAD_FRAME_COUNT
  }

  /** Returns the context frame that is leaving the speaker or headphones now. */
  function getAudibleFrame () {
    return getCurrentFrame() - latencyFrameCount
  }

  function getSourceSeconds (contextFrame) {
    return (contextFrame + audioOutput.schedulingOffsetFrames) / SAMPLE_RATE
  }

  /** Returns an AudioBuffer that `fillChannels(channels)` has written. */
  function createBuffer (channelCount, frameCount, fillChannels) {
    const buffer = context.createBuffer(channelCount, frameCount, SAMPLE_RATE)
    fillChannels(getChannels(buffer))
    return buffer
  }

  /**
   * Returns a GainNode that is connected to the output. Call it only after `openOutput`: the phone
   * queues graph changes for its audio thread, and blocks the caller when that queue is full.
   */
  function createGainNode (gain) {
    const gainNode = context.createGain()
    gainNode.gain.value = gain
    gainNode.connect(context.destination)
    return gainNode
  }

  function scheduleFade (gainNode, startFrame, { from: startGain, to: endGain }) {
    const endFrame = startFrame + CROSSFADE_FRAME_COUNT
    gainNode.gain.setValueAtTime(startGain, startFrame / SAMPLE_RATE)
    gainNode.gain.linearRampToValueAtTime(endGain, endFrame / SAMPLE_RATE)
  }

  function releaseSource (source) {
    audioOutput.setEndedListener(source.node, null)
    activeSources.delete(source)
    releaseIdleContext()
  }

  /** Plays `buffer` from the context frame `startFrame` into `gainNode`. */
  function scheduleBuffer ({ buffer, startFrame, gainNode, onEnded }) {
    const node = context.createBufferSource()
    const source = { node, startFrame, gainNode, onEnded }
    activeSources.add(source)
    node.buffer = buffer
    node.connect(gainNode)
    audioOutput.setEndedListener(node, () => {
      releaseSource(source)
      source.onEnded?.()
    })
    node.start(getSourceSeconds(startFrame))
  }

  // The node stays connected: the phone frees a source only after it has rendered its end.
  function stopSource (source, stopFrame) {
    source.onEnded = null
    source.node.stop(getSourceSeconds(stopFrame))
  }

  function listSources (gainNode) {
    return [...activeSources].filter(source => source.gainNode === gainNode)
  }

  /** Cancels the sources of `gainNode` that start at or after `firstFrame`, without `onEnded`. */
  function cancelSources (gainNode, firstFrame) {
    for (const source of listSources(gainNode)) {
      if (source.startFrame < firstFrame) continue
      // The phone plays one frame of a source that stops on its start frame, so stop it earlier.
      stopSource(source, getCurrentFrame())
      releaseSource(source)
    }
  }

  /** Stops every source of `gainNode` at `stopFrame`, without `onEnded`. */
  function stopSources (gainNode, stopFrame) {
    cancelSources(gainNode, stopFrame)
    for (const source of listSources(gainNode)) stopSource(source, stopFrame)
  }

  return {
    openOutput,
    closeOutput,
    refreshLatency,
    getLatencyFrameCount: () => latencyFrameCount,
    getEarliestFrame,
    getAudibleFrame,
    createBuffer,
    createGainNode,
    scheduleFade,
    scheduleBuffer,
    cancelSources,
    stopSources
  }
}
