import {
  MAX_TAKE_DURATION_MS, MAX_TAKE_NAME_LENGTH, MAX_TEMPO_BPM, MIN_TEMPO_BPM
} from '@takesheet/common/limits.js'
import { BEAT_RATE_MULTIPLIERS, MAX_BEAT_OFFSET_FIX } from '@takesheet/common/takes.js'
import {
  booleanSchema, buildArraySchema, buildChangesSchema, buildNullableSchema, buildObjectSchema,
  buildTextSchema, buildWriteResponses, colourSchema, idParamsSchema, integerSchema, numberSchema,
  stringSchema, timestampSchema, uuidSchema
} from '../http/schemas.js'

const MAX_INT32 = 2 ** 31 - 1

const sourceType = { type: 'string', enum: ['recording', 'import'] }
const peaks = buildNullableSchema(buildArraySchema(numberSchema))
const tempoBpm = { type: ['integer', 'null'], minimum: MIN_TEMPO_BPM, maximum: MAX_TEMPO_BPM }

const editableProperties = {
  name: buildTextSchema(MAX_TAKE_NAME_LENGTH),
  colour: colourSchema,
  beatOffsetFix: { type: 'integer', minimum: 0, maximum: MAX_BEAT_OFFSET_FIX },
  beatRateMultiplier: { type: 'number', enum: BEAT_RATE_MULTIPLIERS }
}

export const takeProperties = {
  id: uuidSchema,
  trackId: uuidSchema,
  albumId: uuidSchema,
  uploaderId: uuidSchema,
  uploaderName: buildNullableSchema(stringSchema),
  ...editableProperties,
  sourceType,
  sourceExtension: buildNullableSchema(stringSchema),
  recordedAt: timestampSchema,
  durationMs: integerSchema,
  status: { type: 'string', enum: ['uploading', 'processing', 'ready', 'failed'] },
  failureCode: buildNullableSchema(stringSchema),
  tempoBpm,
  receivedBytes: integerSchema,
  aacByteCount: buildNullableSchema(integerSchema),
  thumbnailPeaks: peaks,
  openCommentCount: integerSchema,
  lastCommentAt: buildNullableSchema(timestampSchema),
  lastCommentAuthorId: buildNullableSchema(uuidSchema),
  createdAt: timestampSchema
}

export const snapshotTakeSchema = buildObjectSchema({
  ...takeProperties,
  isOpened: booleanSchema,
  seenCommentAt: buildNullableSchema(timestampSchema)
})

export const takeResponses = buildWriteResponses(takeProperties)

export const createTakeSchema = {
  summary: 'Create a take and reserve its declared duration',
  body: buildObjectSchema({
    id: uuidSchema,
    trackId: uuidSchema,
    name: editableProperties.name,
    sourceType,
    recordedAt: timestampSchema,
    timeZone: stringSchema
  }, {
    // A plausible duration over the limit passes validation, and gets `take_too_long`.
    durationMs: { type: ['number', 'null'], minimum: 0, maximum: MAX_INT32 },
    trimStartMs: { type: ['number', 'null'], minimum: 0, maximum: MAX_TAKE_DURATION_MS },
    tempoBpm
  }),
  response: takeResponses
}

export const getTakeSchema = {
  summary: 'Get a take with its peaks and beats',
  params: idParamsSchema,
  response: {
    200: buildObjectSchema({
      ...takeProperties, peaks, beats: buildNullableSchema(buildArraySchema(integerSchema))
    })
  }
}

export const editTakeSchema = {
  summary: "Change a take's name, colour or beat correction",
  params: idParamsSchema,
  body: buildChangesSchema(editableProperties),
  response: takeResponses
}

export const moveTakeSchema = {
  summary: 'Move a take and its comments to another track',
  params: idParamsSchema,
  body: buildObjectSchema({ trackId: uuidSchema }),
  response: takeResponses
}

export const listOwnTakesSchema = {
  summary: "List the caller's 100 longest takes, also in albums that the caller has left",
  response: {
    200: buildObjectSchema({
      takes: buildArraySchema(buildObjectSchema({
        ...takeProperties,
        albumTitle: buildNullableSchema(stringSchema),
        trackTitle: buildNullableSchema(stringSchema)
      }))
    })
  }
}
