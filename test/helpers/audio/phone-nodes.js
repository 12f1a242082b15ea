// The nodes and buffers of phone-context.js. Each has only the members that behave the same in
// react-native-audio-api and in Web Audio, and any other member throws.
import assert from 'node:assert/strict'
import { SAMPLE_RATE } from '@takesheet/common/stream-format.js'
import { getChannels } from '#audio/frames.js'

const MAX_AUTOMATION_EVENT_COUNT = 64
// Assigning a buffer copies it on the JavaScript thread.
const MAX_ASSIGNED_FRAME_COUNT = SAMPLE_RATE

export function restrictMembers (typeName, members) {
  function assertMember (name) {
    const isProbe = name === 'then' || typeof name === 'symbol'
    assert.ok(isProbe || name in members, `${typeName}.${String(name)} is not portable`)
  }
  return new Proxy(members, {
    get (target, name) {
      assertMember(name)
      return target[name]
    },
    set (target, name, value) {
      assertMember(name)
      return Reflect.set(target, name, value)
    }
  })
}

export function createPhoneBuffer (channels) {
  return restrictMembers('AudioBuffer', {
    length: channels[0].length,
    numberOfChannels: channels.length,
    getChannelData: channelIndex => channels[channelIndex]
  })
}

/** Returns a GainNode that appends `{ seconds, value, isRamp }` to `automationEvents`. */
export function createPhoneGainNode ({ context, automationEvents, onConnect }) {
  function addEvent (event) {
    const earliestSeconds = Math.max(context.currentTime, automationEvents.at(-1)?.seconds ?? 0)
    assert.ok(event.seconds >= earliestSeconds, `time ${event.seconds} precedes ${earliestSeconds}`)
    automationEvents.push(event)
    const queuedEvents = automationEvents.filter(({ seconds }) => seconds >= context.currentTime)
    assert.ok(
      queuedEvents.length <= MAX_AUTOMATION_EVENT_COUNT,
      `${queuedEvents.length} automation events are queued`
    )
  }

  const gain = {
    setValueAtTime: (value, seconds) => addEvent({ seconds, value, isRamp: false }),
    linearRampToValueAtTime: (value, seconds) => addEvent({ seconds, value, isRamp: true })
  }
  Object.defineProperty(gain, 'value', {
    get: () => assert.fail('reading AudioParam.value is not modelled'),
    set: value => gain.setValueAtTime(value, context.currentTime)
  })
  gain.value = 1
  return restrictMembers('GainNode', {
    gain: restrictMembers('AudioParam', gain),
    connect: onConnect
  })
}

/** Returns an AudioBufferSourceNode that writes its samples and frames to `playback`. */
export function createPhoneSourceNode ({ context, playback, onConnect }) {
  let assignedBuffer = null
  const node = {
    onEnded: null,
    connect: onConnect,

    start (seconds, ...otherArguments) {
      assert.equal(otherArguments.length, 0, 'offset and duration are not portable')
      assert.ok(seconds > context.currentTime, `when ${seconds} is not in the future`)
      playback.startFrame = Math.trunc(seconds * SAMPLE_RATE)
      playback.endFrame = playback.startFrame + playback.channels[0].length
    },

    stop (seconds) {
      const stopFrame = Math.trunc(seconds * SAMPLE_RATE)
      // The phone plays one frame of a source that stops on its start frame. A source that stops
      // earlier is silent, but keeps its samples until its start frame.
      const endFrame = stopFrame === playback.startFrame ? stopFrame + 1 : stopFrame
      playback.endFrame = Math.min(playback.endFrame, Math.max(endFrame, playback.startFrame))
    }
  }
  Object.defineProperty(node, 'buffer', {
    get: () => assignedBuffer,
    set (buffer) {
      assert.ok(buffer.length <= MAX_ASSIGNED_FRAME_COUNT, `length ${buffer.length} is too large`)
      assignedBuffer = buffer
      playback.channels = getChannels(buffer).map(samples => samples.slice())
    }
  })
  return restrictMembers('AudioBufferSourceNode', node)
}
