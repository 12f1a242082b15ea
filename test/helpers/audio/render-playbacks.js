import { OfflineAudioContext } from 'node-web-audio-api'
import { CHANNEL_COUNT, SAMPLE_RATE } from '@takesheet/common/stream-format.js'
import { sliceChannels } from '#audio/frames.js'

function getGainValue (automationEvents, seconds) {
  const previousIndex = automationEvents.findLastIndex(event => event.seconds <= seconds)
  if (previousIndex === -1) return 1
  const previousEvent = automationEvents[previousIndex]
  const nextEvent = automationEvents[previousIndex + 1]
  if (!nextEvent?.isRamp) return previousEvent.value
  const progress = (seconds - previousEvent.seconds) / (nextEvent.seconds - previousEvent.seconds)
  return previousEvent.value + progress * (nextEvent.value - previousEvent.value)
}

function replayGain (context, { automationEvents, isConnected }, startSeconds) {
  const node = context.createGain()
  node.gain.setValueAtTime(getGainValue(automationEvents, startSeconds), 0)
  for (const { seconds, value, isRamp } of automationEvents) {
    if (seconds <= startSeconds) continue
    if (isRamp) node.gain.linearRampToValueAtTime(value, seconds - startSeconds)
    else node.gain.setValueAtTime(value, seconds - startSeconds)
  }
  if (isConnected) node.connect(context.destination)
  return node
}

function replaySource (context, playback, spanStartFrame) {
  const firstFrame = Math.max(playback.startFrame, spanStartFrame)
  const channels = sliceChannels(
    playback.channels,
    firstFrame - playback.startFrame,
    playback.endFrame - playback.startFrame
  )
  const buffer = context.createBuffer(channels.length, channels[0].length, SAMPLE_RATE)
  channels.forEach((samples, channelIndex) => buffer.copyToChannel(samples, channelIndex))
  const node = context.createBufferSource()
  node.buffer = buffer
  node.start((firstFrame - spanStartFrame) / SAMPLE_RATE)
  return node
}

/** Renders the recorded graph between two context frames with node-web-audio-api. */
export async function renderPlaybacks (playbacks, startFrame, endFrame) {
  const context = new OfflineAudioContext(CHANNEL_COUNT, endFrame - startFrame, SAMPLE_RATE)
  const audiblePlaybacks = playbacks.filter(playback => (
    Math.max(playback.startFrame, startFrame) < Math.min(playback.endFrame, endFrame)
  ))
  for (const gain of new Set(audiblePlaybacks.map(playback => playback.gain))) {
    const gainNode = replayGain(context, gain, startFrame / SAMPLE_RATE)
    for (const playback of audiblePlaybacks) {
      if (playback.gain === gain) replaySource(context, playback, startFrame).connect(gainNode)
    }
  }
  const buffer = await context.startRendering()
  return Array.from({ length: CHANNEL_COUNT }, (_, channelIndex) => {
    const samples = new Float32Array(buffer.length)
    buffer.copyFromChannel(samples, channelIndex)
    return samples
  })
}
