import { buildRiffChunk } from './wav.js'

const BEXT_BYTE_COUNT = 602
const BEXT_DATE_OFFSET = 320
const BEXT_TIME_OFFSET = 330
const ID3_LATIN1_ENCODING = '\0'

export function buildBextChunk (date, time) {
  const body = Buffer.alloc(BEXT_BYTE_COUNT)
  body.write(date, BEXT_DATE_OFFSET)
  body.write(time, BEXT_TIME_OFFSET)
  return buildRiffChunk('bext', body)
}

export function buildIxmlChunk (date, time) {
  return buildRiffChunk('iXML', `<?xml version="1.0" encoding="UTF-8"?>
    <BWFXML><BEXT>
      <BWF_ORIGINATION_DATE>${date}</BWF_ORIGINATION_DATE>
      <BWF_ORIGINATION_TIME>${time}</BWF_ORIGINATION_TIME>
    </BEXT></BWFXML>\0\0\0`)
}

export function buildInfoChunk (creationDate) {
  return buildRiffChunk('LIST', 'INFO', buildRiffChunk('ICRD', `${creationDate}\0`))
}

/** Returns an ID3v2.3 or ID3v2.4 tag. It must be under 128 bytes, so that sizes fit in a byte. */
export function buildId3Tag (version, textByFrameId) {
  const frames = Buffer.concat(Object.entries(textByFrameId).flatMap(([frameId, text]) => {
    const body = Buffer.from(ID3_LATIN1_ENCODING + text)
    return [Buffer.from(frameId), Buffer.from([0, 0, 0, body.length, 0, 0]), body]
  }))
  const header = Buffer.from([...Buffer.from('ID3'), version, 0, 0, 0, 0, 0, frames.length])
  return Buffer.concat([header, frames])
}

/** Adds moov/udta/date to an m4a from ffmpeg, in which those two boxes end the file. */
export function addVoiceMemoDate (m4aBytes, date) {
  const bytes = Buffer.concat([m4aBytes, Buffer.alloc(4), Buffer.from(`date${date}`)])
  for (const boxType of ['moov', 'udta', 'date']) {
    const boxOffset = bytes.lastIndexOf(boxType) - 4
    bytes.writeUInt32BE(bytes.length - boxOffset, boxOffset)
  }
  return bytes
}
