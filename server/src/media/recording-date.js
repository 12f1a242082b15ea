// Each reader returns the date texts of one format, most trustworthy first.
import { createReadStream } from 'node:fs'
import { stat } from 'node:fs/promises'

import { XMLParser } from 'fast-xml-parser'
import { parseBuffer, parseStream } from 'music-metadata'

import { readIffChunks } from './iff-chunks.js'
import { parseTagDate } from './parse-tag-date.js'

// Byte ranges of OriginationDate and OriginationTime in a bext chunk.
const BEXT_DATE_RANGE = [320, 330]
const BEXT_TIME_RANGE = [330, 338]
const TAG_PARSER_OPTIONS = { skipCovers: true, skipPostHeaders: true }

const xmlParser = new XMLParser({ parseTagValue: false, processEntities: false })

/** Malformed metadata counts as absent, because the audio beside it is still good. */
async function parseOptionalMetadata (parseMetadata) {
  try {
    return await parseMetadata()
  } catch (error) {
    const isFileSystemError = Boolean(error.syscall)
    if (isFileSystemError) throw error
    return null
  }
}

function indexNativeTags (metadata) {
  const tags = Object.values(metadata?.native ?? {}).flat()
  return Object.fromEntries(tags.map(({ id, value }) => [id, String(value)]))
}

/** Uses `parseStream`, because `parseFile` chooses its parser by the file's extension. */
async function readFileTags (path, mimeType) {
  const { size } = await stat(path)
  const stream = createReadStream(path)
  try {
    const parseTags = () => parseStream(stream, { mimeType, size }, TAG_PARSER_OPTIONS)
    return indexNativeTags(await parseOptionalMetadata(parseTags))
  } finally {
    stream.destroy()
  }
}

/** ID3v2.4 has one timestamp. Versions 2.3 and 2.2 split it into YYYY, DDMM and HHMM. */
function listId3Dates (tags) {
  const year = tags.TYER ?? tags.TYE
  const dayAndMonth = tags.TDAT ?? tags.TDA
  const time = tags.TIME ?? tags.TIM ?? ''
  const monthAndDay = dayAndMonth?.replace(/^(\d\d)(\d\d)$/, '$2-$1')
  // Some taggers write a whole date into the year frame.
  return [tags.TDRC, year && monthAndDay && `${year}-${monthAndDay} ${time}`, year]
}

async function parseId3Dates (chunk) {
  const parseTags = () => parseBuffer(chunk, 'audio/mpeg', TAG_PARSER_OPTIONS)
  return listId3Dates(indexNativeTags(await parseOptionalMetadata(parseTags)))
}

function parseBextDate (chunk) {
  return [BEXT_DATE_RANGE, BEXT_TIME_RANGE]
    .map(byteRange => chunk.toString('latin1', ...byteRange).replaceAll('\0', ''))
    .join(' ')
}

async function parseIxmlDate (chunk) {
  const root = await parseOptionalMetadata(() => xmlParser.parse(chunk))
  const bext = root?.BWFXML?.BEXT
  return [bext?.BWF_ORIGINATION_DATE, bext?.BWF_ORIGINATION_TIME].join(' ')
}

async function readIffDates ({ path }) {
  const { bext, ixml, id3, icrd } = await readIffChunks(path, ['bext', 'ixml', 'id3', 'icrd'])
  return [
    bext && parseBextDate(bext),
    ixml && await parseIxmlDate(ixml),
    ...(id3 ? await parseId3Dates(id3) : []),
    icrd?.toString('latin1')
  ]
}

async function readM4aDates ({ path, tags }) {
  // Voice Memos writes moov/udta/date, and the probed tags are ©day and mvhd.
  const { date: voiceMemoDate } = await readFileTags(path, 'audio/mp4')
  return [voiceMemoDate, tags.date, tags.creation_time]
}

async function readMp3Dates ({ path }) {
  return listId3Dates(await readFileTags(path, 'audio/mpeg'))
}

const DATE_READER_BY_EXTENSION = {
  wav: readIffDates,
  aiff: readIffDates,
  m4a: readM4aDates,
  mp3: readMp3Dates
}

/** Returns the recording date in the metadata of a probed import, or null. */
export async function readRecordingDate (source, timeZone) {
  const dateTexts = await DATE_READER_BY_EXTENSION[source.extension](source)
  return dateTexts.filter(Boolean).map(text => parseTagDate(text, timeZone)).find(Boolean) ?? null
}
