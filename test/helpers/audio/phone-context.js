// An AudioContext with react-native-audio-api's behaviour and a clock that the test advances. It
// records what each source plays, for render-playbacks.js.
import assert from 'node:assert/strict'
import { OfflineAudioContext } from 'node-web-audio-api'
import { sumNumbers } from '@takesheet/common/numbers.js'
import { CHANNEL_COUNT, SAMPLE_RATE } from '@takesheet/common/stream-format.js'
import { getChannels } from '#audio/frames.js'
import {
  createPhoneBuffer, createPhoneGainNode, createPhoneSourceNode, restrictMembers
} from './phone-nodes.js'

const decodingContext = new OfflineAudioContext(CHANNEL_COUNT, 1, SAMPLE_RATE)

/** `beforeDecode` is awaited while the decoder's input is held only weakly, as on the phone. */
export function createPhoneContext ({ beforeDecode }) {
  const state = { currentFrame: 0, isRunning: false, playbacks: [], pendingDecodes: new Set() }
  const unfinishedPlaybacks = new Set()
  const gainsByNode = new WeakMap()
  const sampleMemoryReferences = []

  function createTrackedBuffer (channels) {
    sampleMemoryReferences.push(...channels.map(samples => new WeakRef(samples.buffer)))
    return createPhoneBuffer(channels)
  }

  async function decodeInput (inputReference) {
    await beforeDecode?.()
    const input = inputReference.deref()
    assert.ok(input, 'the input of decodeAudioData was garbage-collected')
    const buffer = await decodingContext.decodeAudioData(input)
    return createTrackedBuffer(getChannels(buffer).map(samples => samples.slice()))
  }

  function assertRunning () {
    assert.ok(state.isRunning, 'a node was created while the context is suspended')
  }

  const context = restrictMembers('AudioContext', {
    destination: {},
    get currentTime () { return state.currentFrame / SAMPLE_RATE },
    async resume () { state.isRunning = true },
    async suspend () { state.isRunning = false },

    createBuffer (channelCount, frameCount, sampleRate) {
      assert.equal(sampleRate, SAMPLE_RATE, `sampleRate ${sampleRate} would not be resampled`)
      const channels = Array.from({ length: channelCount }, () => new Float32Array(frameCount))
      return createTrackedBuffer(channels)
    },

    decodeAudioData (input) {
      const decode = decodeInput(new WeakRef(input))
        .finally(() => state.pendingDecodes.delete(decode))
      state.pendingDecodes.add(decode)
      return decode
    },

    createGain () {
      assertRunning()
      const gain = { automationEvents: [], isConnected: false }
      const node = createPhoneGainNode({
        context,
        automationEvents: gain.automationEvents,
        onConnect: target => { gain.isConnected = target === context.destination }
      })
      gainsByNode.set(node, gain)
      return node
    },

    createBufferSource () {
      assertRunning()
      const playback = {}
      const node = createPhoneSourceNode({
        context,
        playback,
        onConnect: target => { playback.gain = gainsByNode.get(target) }
      })
      // A node that its creator does not retain loses its ended listener.
      playback.nodeReference = new WeakRef(node)
      state.playbacks.push(playback)
      unfinishedPlaybacks.add(playback)
      return node
    }
  })

  function dispatchEndedEvents () {
    const endedPlaybacks = [...unfinishedPlaybacks]
      .filter(playback => playback.endFrame <= state.currentFrame)
      .sort((first, second) => first.endFrame - second.endFrame)
    for (const playback of endedPlaybacks) {
      unfinishedPlaybacks.delete(playback)
      playback.nodeReference.deref()?.onEnded?.()
    }
  }

  /** Counts the reachable AudioBuffers and the native copies that unfinished sources hold. */
  function countSampleBytes () {
    const sourceSamples = [...unfinishedPlaybacks].flatMap(playback => playback.channels)
    const bufferMemory = sampleMemoryReferences.map(reference => reference.deref()).filter(Boolean)
    return sumNumbers([...sourceSamples, ...bufferMemory].map(memory => memory.byteLength))
  }

  return { context, state, dispatchEndedEvents, countSampleBytes }
}
