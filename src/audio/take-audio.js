// Random access to a take's samples. One decoded hour is 1.38 GB, so the take is decoded in
// windows of 5.12 s, and only the most recently used ones are kept.
import { CHANNEL_COUNT, FRAMES_PER_PACKET } from '@takesheet/common/stream-format.js'
import { buildAdtsStream, getPacketOffsets } from './aac-packets.js'
import { copyOverlap, getChannels, sliceChannels } from './frames.js'
import { createTaskQueue } from './task-queue.js'

const PACKETS_PER_WINDOW = 240
export const FRAMES_PER_WINDOW = PACKETS_PER_WINDOW * FRAMES_PER_PACKET
// A window is 2 MB.
const MAX_CACHED_WINDOW_COUNT = 16
// A packet decodes correctly only after its predecessor. The second extra packet gives even a
// one-packet window the three ADTS headers by which FFmpeg recognizes the format.
const PREROLL_PACKET_COUNT = 2

/**
 * Opens a `ready` take for the buffer player and the scrubber, which share its cache. Dropping
 * the last reference frees it. A range is `{ startFrame, endFrame }` in take frames, end excluded.
 *
 * @param {object} options
 * @param {object} options.audioOutput
 * @param {object} options.packetIndex The response of `GET /takes/:id/packet-index`.
 * @param {(byteOffset: number, byteCount: number) => Promise<Uint8Array>} options.readBytes
 *   Reads from the take's AAC copy. It must settle, so an HTTP request needs a timeout.
 */
export function createTakeAudio ({ audioOutput, packetIndex, readBytes }) {
  const { firstPacketPts, sampleCount } = packetIndex
  const packetOffsets = getPacketOffsets(packetIndex)
  const packetCount = packetOffsets.length - 1
  const packetsEndFrame = getPacketFrame(packetCount)
  // A Map iterates in insertion order, so the first key is the least recently used.
  const windowsByIndex = new Map()
  const pendingLoadsByIndex = new Map()
  // The phone's decoder holds only a pointer to its input, which must not be garbage-collected.
  const retainedInputs = new Set()
  // Decoding one window at a time bounds memory, however many reads complete together.
  const enqueueDecode = createTaskQueue()

  function getPacketFrame (packetNumber) {
    return firstPacketPts + packetNumber * FRAMES_PER_PACKET
  }

  async function readPackets (startPacket, endPacket) {
    const byteOffset = packetOffsets[startPacket]
    const byteCount = packetOffsets[endPacket] - byteOffset
    const bytes = await readBytes(byteOffset, byteCount)
    if (bytes.length !== byteCount) {
      throw new Error(
        `readBytes returned ${bytes.length} bytes at byteOffset ${byteOffset}, not ${byteCount}`
      )
    }
    return buildAdtsStream(bytes, packetOffsets.subarray(startPacket, endPacket + 1))
  }

  async function decodePackets (adtsBytes, expectedFrameCount) {
    retainedInputs.add(adtsBytes)
    const buffer = await audioOutput.getContext().decodeAudioData(adtsBytes.buffer)
      .finally(() => retainedInputs.delete(adtsBytes))
    // The phone's decoder reports a corrupt packet only by returning fewer frames.
    if (buffer.length !== expectedFrameCount || buffer.numberOfChannels !== CHANNEL_COUNT) {
      throw new Error(
        `decodeAudioData returned ${buffer.length} frames in ${buffer.numberOfChannels} ` +
        `channels, not ${expectedFrameCount} in ${CHANNEL_COUNT}`
      )
    }
    return getChannels(buffer)
  }

  function cacheWindow (windowIndex, decodedWindow) {
    windowsByIndex.delete(windowIndex)
    windowsByIndex.set(windowIndex, decodedWindow)
    if (windowsByIndex.size > MAX_CACHED_WINDOW_COUNT) {
      windowsByIndex.delete(windowsByIndex.keys().next().value)
    }
  }

  async function decodeWindow (windowIndex) {
    const startPacket = windowIndex * PACKETS_PER_WINDOW
    const endPacket = Math.min(startPacket + PACKETS_PER_WINDOW, packetCount)
    const prerollPacket = Math.max(startPacket - PREROLL_PACKET_COUNT, 0)
    const adtsBytes = await readPackets(prerollPacket, endPacket)
    const frameCount = (endPacket - prerollPacket) * FRAMES_PER_PACKET
    const channels = await enqueueDecode(() => decodePackets(adtsBytes, frameCount))
    cacheWindow(windowIndex, {
      startFrame: getPacketFrame(startPacket),
      channels: sliceChannels(channels, (startPacket - prerollPacket) * FRAMES_PER_PACKET)
    })
  }

  function loadWindow (windowIndex) {
    if (!pendingLoadsByIndex.has(windowIndex)) {
      const load = decodeWindow(windowIndex).finally(() => pendingLoadsByIndex.delete(windowIndex))
      pendingLoadsByIndex.set(windowIndex, load)
    }
    return pendingLoadsByIndex.get(windowIndex)
  }

  function listWindowIndexes (range) {
    const startFrame = Math.max(range.startFrame, firstPacketPts)
    const endFrame = Math.min(range.endFrame, packetsEndFrame)
    if (startFrame >= endFrame) return []
    const startIndex = Math.floor((startFrame - firstPacketPts) / FRAMES_PER_WINDOW)
    const endIndex = Math.ceil((endFrame - firstPacketPts) / FRAMES_PER_WINDOW)
    return Array.from({ length: endIndex - startIndex }, (_, index) => startIndex + index)
  }

  function listMissingWindowIndexes (ranges) {
    return ranges.flatMap(listWindowIndexes).filter(index => !windowsByIndex.has(index))
  }

  function hasRanges (ranges) {
    return listMissingWindowIndexes(ranges).length === 0
  }

  /** Decodes what `ranges` lack. Other loads can evict it, so check `hasRanges` afterwards. */
  async function loadRanges (ranges) {
    await Promise.all(listMissingWindowIndexes(ranges).map(loadWindow))
  }

  /** Copies loaded frames into `channels`. It writes nothing where the take has no audio. */
  function copyFrames (channels, startFrame) {
    const endFrame = Math.min(startFrame + channels[0].length, sampleCount)
    for (const windowIndex of listWindowIndexes({ startFrame, endFrame })) {
      const decodedWindow = windowsByIndex.get(windowIndex)
      if (!decodedWindow) throw new Error(`windowIndex ${windowIndex} is not loaded`)
      cacheWindow(windowIndex, decodedWindow)
      copyOverlap(decodedWindow, {
        startFrame,
        channels: sliceChannels(channels, 0, endFrame - startFrame)
      })
    }
  }

  return { frameCount: sampleCount, hasRanges, loadRanges, copyFrames }
}
