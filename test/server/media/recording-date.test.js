import assert from 'node:assert/strict'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from 'node:test'

import { probeSource } from '#server/media/probe-source.js'
import { readRecordingDate } from '#server/media/recording-date.js'
import {
  buildAudioFile, buildRiffChunk, buildWav, convertBytes, runInTemporaryDirectory
} from '#test/helpers/audio-files/index.js'
import {
  addVoiceMemoDate, buildBextChunk, buildId3Tag, buildInfoChunk, buildIxmlChunk
} from '#test/helpers/audio-files/metadata.js'

// UTC-7 all year, so midnight UTC falls on the previous day.
const TIME_ZONE = 'America/Phoenix'

const BEXT_CHUNK = buildBextChunk('2021-05-06', '10:00:00')
const IXML_CHUNK = buildIxmlChunk('2022-05-06', '10:00:00')
const ID3_CHUNK = buildRiffChunk('id3 ', buildId3Tag(4, { TDRC: '2023-05-06T10:00:00' }))
const INFO_CHUNK = buildInfoChunk('2024-05-06')
const MVHD_ARGS = ['-metadata', 'creation_time=2024-03-09T18:22:07Z']

const mp3Bytes = await buildAudioFile('mp3', { ffmpegArgs: ['-id3v2_version', '0'] })

function readDate (bytes) {
  return runInTemporaryDirectory(async directory => {
    const sourcePath = join(directory, 'source')
    await writeFile(sourcePath, bytes)
    return readRecordingDate(await probeSource({ sourcePath, sourceType: 'import' }), TIME_ZONE)
  })
}

function readWavDate (...metadataChunks) {
  return readDate(buildWav({ metadataChunks }))
}

function readMp3Date (id3Version, textByFrameId) {
  return readDate(Buffer.concat([buildId3Tag(id3Version, textByFrameId), mp3Bytes]))
}

function buildM4a (dayTag) {
  return buildAudioFile('m4a', { ffmpegArgs: [...MVHD_ARGS, '-metadata', `date=${dayTag}`] })
}

test('dates an import by its metadata in the time zone of the uploader', async () => {
  const bytes = buildWav({ metadataChunks: [BEXT_CHUNK] })

  const { recordedAt } = await convertBytes(bytes, { timeZone: TIME_ZONE })

  assert.deepEqual(recordedAt, new Date('2021-05-06T10:00-07:00'))
})

test('leaves the date of an in-app recording to the app', async () => {
  const bytes = buildWav({ metadataChunks: [BEXT_CHUNK] })

  const { recordedAt } = await convertBytes(bytes, { sourceType: 'recording' })

  assert.equal(recordedAt, null)
})

test('prefers bext to iXML', async () => {
  assert.deepEqual(await readWavDate(IXML_CHUNK, BEXT_CHUNK), new Date('2021-05-06T10:00-07:00'))
})

test('prefers iXML to ID3', async () => {
  assert.deepEqual(await readWavDate(ID3_CHUNK, IXML_CHUNK), new Date('2022-05-06T10:00-07:00'))
})

test('prefers ID3 to ICRD', async () => {
  assert.deepEqual(await readWavDate(INFO_CHUNK, ID3_CHUNK), new Date('2023-05-06T10:00-07:00'))
})

test('keeps a date-only tag on its own day west of UTC', async () => {
  assert.deepEqual(await readWavDate(INFO_CHUNK), new Date('2024-05-06T12:00-07:00'))
})

test('falls back past empty and malformed chunks', async () => {
  const date = await readWavDate(
    buildBextChunk('', ''),
    buildRiffChunk('iXML', '<BWFXML><BEXT'),
    buildRiffChunk('id3 ', 'ID3 is truncated'),
    INFO_CHUNK
  )

  assert.deepEqual(date, new Date('2024-05-06T12:00-07:00'))
})

test('finds a chunk after the samples of an RF64 file', async () => {
  const rf64Bytes = await buildAudioFile('wav', { ffmpegArgs: ['-rf64', 'always'] })

  const date = await readDate(Buffer.concat([rf64Bytes, IXML_CHUNK]))

  assert.deepEqual(date, new Date('2022-05-06T10:00-07:00'))
})

test('reads the ID3 chunk of an AIFF file', async () => {
  const ffmpegArgs = ['-write_id3v2', '1', '-metadata', 'date=2023-05-06T10:00:00']

  const date = await readDate(await buildAudioFile('aiff', { ffmpegArgs }))

  assert.deepEqual(date, new Date('2023-05-06T10:00-07:00'))
})

test('reads TDAT with the day first', async () => {
  const date = await readMp3Date(3, { TYER: '2023', TDAT: '0304', TIME: '2159' })

  assert.deepEqual(date, new Date('2023-04-03T21:59-07:00'))
})

test('prefers the recording time to the release time', async () => {
  const date = await readMp3Date(4, { TDRC: '2020-02-01T09:30', TDRL: '2021-06-01' })

  assert.deepEqual(date, new Date('2020-02-01T09:30-07:00'))
})

test('ignores a year-only tag', async () => {
  assert.equal(await readMp3Date(3, { TYER: '2023' }), null)
})

test('prefers the Voice Memos date to ©day', async () => {
  const bytes = addVoiceMemoDate(await buildM4a('2022-10-12'), '2021-01-02T17:42:05Z')

  assert.deepEqual(await readDate(bytes), new Date('2021-01-02T17:42:05Z'))
})

test('prefers a full ©day to mvhd', async () => {
  const bytes = await buildM4a('2022-10-12')

  assert.deepEqual(await readDate(bytes), new Date('2022-10-12T12:00-07:00'))
})

test('prefers mvhd to a year-only ©day', async () => {
  const bytes = await buildM4a('2022')

  assert.deepEqual(await readDate(bytes), new Date('2024-03-09T18:22:07Z'))
})
