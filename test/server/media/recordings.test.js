import assert from 'node:assert/strict'
import { test } from 'node:test'
import { FRAMES_PER_PACKET } from '@takesheet/common/stream-format.js'

import { readIndexedPackets } from '#test/helpers/audio-files/analysis.js'
import {
  buildAudioFile, buildWav, convertBytes, decodeChannels, getSineSample
} from '#test/helpers/audio-files/index.js'

const ADTS_HEADER_BYTE_COUNT = 7
// Two seconds, rounded up to whole packets, and the encoder's priming packet.
const ADTS_PACKET_COUNT = 95

const adtsBytes = await buildAudioFile('aac', { durationMs: 2000 })
const wholeCopy = await convertRecording(adtsBytes)
const trimmedCopy = await convertRecording(adtsBytes, { trimStartMs: 510 })

function convertRecording (bytes, options) {
  return convertBytes(bytes, { sourceType: 'recording', ...options })
}

function countCopiedPackets (conversion, sourceBytes) {
  return readIndexedPackets(conversion).filter(packet => sourceBytes.includes(packet)).length
}

test('copies every packet of a 192 kbps ADTS recording', () => {
  assert.equal(countCopiedPackets(wholeCopy, adtsBytes), ADTS_PACKET_COUNT)
})

test('trims a copy to the last packet boundary before trimStartMs', async () => {
  const expectedStartSample = 23 * FRAMES_PER_PACKET
  const { m4aBytes, packetIndex } = trimmedCopy

  const [samples] = await decodeChannels(m4aBytes)
  const [sourceSamples] = await decodeChannels(adtsBytes)
  assert.equal(packetIndex.firstPacketPts, 0)
  // The first packet decodes without the overlap of its predecessor.
  assert.deepEqual(
    samples.subarray(FRAMES_PER_PACKET),
    sourceSamples.subarray(expectedStartSample + FRAMES_PER_PACKET)
  )
})

test('indexes only the remaining packets of a trimmed copy', () => {
  const expectedPacketCount = ADTS_PACKET_COUNT - 23

  assert.equal(countCopiedPackets(trimmedCopy, adtsBytes), expectedPacketCount)
  assert.equal(trimmedCopy.packetIndex.sampleCount, expectedPacketCount * FRAMES_PER_PACKET)
})

test('drops only the partial last packet of a truncated recording', async () => {
  const conversion = await convertRecording(adtsBytes.subarray(0, -100))

  assert.equal(countCopiedPackets(conversion, adtsBytes), ADTS_PACKET_COUNT - 1)
})

test('accepts a recording that ends inside a packet header', async () => {
  const conversion = await convertRecording(Buffer.concat([adtsBytes, adtsBytes.subarray(0, 3)]))

  assert.equal(countCopiedPackets(conversion, adtsBytes), ADTS_PACKET_COUNT)
})

test('accepts a recording that ends in unwritten blocks', async () => {
  const conversion = await convertRecording(Buffer.concat([adtsBytes, Buffer.alloc(8192)]))

  assert.equal(countCopiedPackets(conversion, adtsBytes), ADTS_PACKET_COUNT)
})

test('encodes a recording that has an undecodable packet', async () => {
  const packet = readIndexedPackets(wholeCopy)[40]
  const packetOffset = adtsBytes.indexOf(packet)
  const damagedBytes = Buffer.from(adtsBytes).fill(0x55, packetOffset, packetOffset + packet.length)

  const conversion = await convertRecording(damagedBytes)

  assert.equal(countCopiedPackets(conversion, damagedBytes), 0)
  assert.equal(conversion.packetIndex.sampleCount, (ADTS_PACKET_COUNT - 1) * FRAMES_PER_PACKET)
})

test('encodes a recording whose damaged packet header stops a copy', async () => {
  const packet = readIndexedPackets(wholeCopy)[40]
  const headerOffset = adtsBytes.indexOf(packet) - ADTS_HEADER_BYTE_COUNT
  const damagedBytes = Buffer.from(adtsBytes)
  // These two bits make the header declare a checksum and a second data block.
  damagedBytes[headerOffset + 1] ^= 1
  damagedBytes[headerOffset + 6] ^= 1

  const { packetIndex } = await convertRecording(damagedBytes)

  assert.equal(packetIndex.sampleCount, (ADTS_PACKET_COUNT - 1) * FRAMES_PER_PACKET)
})

test('encodes a recording of another bit rate', async () => {
  const bytes = await buildAudioFile('aac', { ffmpegArgs: ['-b:a', '96k'] })

  const conversion = await convertRecording(bytes)

  assert.equal(countCopiedPackets(conversion, bytes), 0)
})

test('accepts a CAF recording', async () => {
  const { sourceExtension, durationMs } = await convertRecording(await buildAudioFile('caf'))

  assert.deepEqual([sourceExtension, durationMs], ['caf', 1000])
})

test('reads a WAV with zero sizes in its header to the end of the file', async () => {
  const bytes = buildWav({ durationMs: 1500 })
  bytes.writeUInt32LE(0, 'RIFF'.length)
  bytes.writeUInt32LE(0, bytes.indexOf('data') + 'data'.length)

  const { durationMs } = await convertRecording(bytes)

  assert.equal(durationMs, 1500)
})

test('starts an encoded recording exactly at trimStartMs', async () => {
  const getSample = seconds => seconds < 0.4 ? 0 : 0.5 * getSineSample(seconds, 1000)

  const { durationMs, peaks } = await convertRecording(buildWav({ getSample }), {
    trimStartMs: 400
  })

  assert.deepEqual([durationMs, peaks[0]], [600, 0.5])
})

test('refuses a recording that ends before trimStartMs', async () => {
  const conversion = convertRecording(adtsBytes, { trimStartMs: 5000 })

  await assert.rejects(conversion, { code: 'unsupported_file' })
})
