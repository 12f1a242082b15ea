// Takes as the server converts them. The right channel is the inverted left one.
import assert from 'node:assert/strict'
import { SAMPLE_RATE } from '@takesheet/common/stream-format.js'
import { convertMsToFrames } from '#audio/frames.js'
import { createBufferPlayer, createTakeAudio } from '#audio/index.js'
import {
  buildAudioFile, buildWav, convertBytes, decodeChannels, getSineSample
} from '#test/helpers/audio-files/index.js'
import { createPhoneOutput } from './phone-output.js'

// No tested loop holds a whole number of its cycles, so an unfaded join would be a step.
const SINE_FREQUENCY_HZ = 217.3
const SINE_AMPLITUDE = 0.5
const NOISE_AMPLITUDE = 0.3

/** The largest difference between two consecutive samples of the default sine. */
export const MAX_SINE_STEP = SINE_AMPLITUDE * 2 * Math.PI * SINE_FREQUENCY_HZ / SAMPLE_RATE

function invertRightChannel (getMonoSample) {
  return (seconds, channelIndex) => (channelIndex === 0 ? 1 : -1) * getMonoSample(seconds)
}

/** A hash of the time, so the noise is repeatable and no two excerpts of it are equal. */
function getNoiseSample (seconds) {
  return NOISE_AMPLITUDE * Math.sin(1e9 * (seconds + 1) ** 2)
}

async function convertTake (sourceBytes, options) {
  const { m4aBytes, packetIndex, durationMs } = await convertBytes(sourceBytes, options)
  return { m4aBytes, packetIndex, durationMs }
}

/** Adds `samples`: the left channel as FFmpeg decodes the whole file. */
async function addSamples (take) {
  const [samples] = await decodeChannels(take.m4aBytes)
  return { ...take, samples: samples.subarray(0, take.packetIndex.sampleCount) }
}

function encodeTake (durationMs, getMonoSample) {
  const wavBytes = buildWav({ durationMs, getSample: invertRightChannel(getMonoSample) })
  return convertTake(wavBytes, { sourceType: 'import' })
}

/** Ends mid-cycle. The encoder distorts the last packets of a file, so the take omits them. */
export async function createSineTake ({ durationMs, amplitude = SINE_AMPLITUDE }) {
  const omittedMs = 50
  const { m4aBytes, packetIndex } = await encodeTake(durationMs + omittedMs, seconds => (
    amplitude * getSineSample(seconds, SINE_FREQUENCY_HZ)
  ))
  return addSamples({
    m4aBytes,
    packetIndex: { ...packetIndex, sampleCount: convertMsToFrames(durationMs) },
    durationMs: Math.round(durationMs)
  })
}

export async function createEncodedNoiseTake ({ durationMs }) {
  return addSamples(await encodeTake(durationMs, getNoiseSample))
}

function buildNoiseRecording (durationMs) {
  return buildAudioFile('aac', { durationMs, getSample: invertRightChannel(getNoiseSample) })
}

/** A phone recording: ADTS that the server trims and copies without encoding it again. */
export async function createCopiedNoiseTake ({ durationMs }) {
  const trimStartMs = 1010
  const adtsBytes = await buildNoiseRecording(trimStartMs + durationMs)
  const take = await convertTake(adtsBytes, { sourceType: 'recording', trimStartMs })
  assert.ok(take.packetIndex.firstPacketPts >= 0, 'the recording was encoded, not copied')
  return addSamples(take)
}

/** Like `createCopiedNoiseTake`, but repeats a short recording, and has no `samples`. */
export async function createLongTake ({ durationMs }) {
  const repeatedMs = 5000
  const adtsBytes = await buildNoiseRecording(repeatedMs)
  const repeats = Array(Math.ceil(durationMs / repeatedMs)).fill(adtsBytes)
  return convertTake(Buffer.concat(repeats), { sourceType: 'recording', trimStartMs: 0 })
}

/** Opens `take` on a new phone. Assign `storage.delayMs` or `storage.error` to affect reads. */
export function openTestTake (take, phoneOptions) {
  const phone = createPhoneOutput(phoneOptions)
  const storage = { delayMs: 0, error: null, readCount: 0 }

  async function readBytes (byteOffset, byteCount) {
    storage.readCount++
    if (storage.delayMs > 0) await phone.waitForDelay(storage.delayMs)
    if (storage.error) throw storage.error
    return new Uint8Array(take.m4aBytes.subarray(byteOffset, byteOffset + byteCount))
  }

  const { audioOutput } = phone
  const takeAudio = createTakeAudio({ audioOutput, packetIndex: take.packetIndex, readBytes })
  return { phone, storage, takeAudio }
}

export function createTestPlayer (take, phoneOptions) {
  const { phone, storage, takeAudio } = openTestTake(take, phoneOptions)
  const events = []
  const player = createBufferPlayer({
    audioOutput: phone.audioOutput,
    takeAudio,
    onEvent: event => events.push(event)
  })
  const listEvents = type => events.filter(event => event.type === type)
  return { phone, storage, player, listEvents }
}
