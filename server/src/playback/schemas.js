import {
  buildFileResponses, buildObjectSchema, idParamsSchema, integerSchema, stringSchema,
  timestampSchema
} from '../http/schemas.js'

export const streamTakeSchema = {
  summary: "Stream a take's AAC copy, by bearer token or signed URL, with range support",
  params: idParamsSchema,
  querystring: buildObjectSchema({}, {
    session: stringSchema, expires: stringSchema, signature: stringSchema
  }),
  response: buildFileResponses('audio/mp4')
}

export const createStreamUrlSchema = {
  summary: 'Sign a stream URL for the current session',
  params: idParamsSchema,
  response: { 200: buildObjectSchema({ url: stringSchema, expiresAt: timestampSchema }) }
}

export const exportTakeSchema = {
  summary: "Download a take's AAC copy, or as its uploader the original",
  params: idParamsSchema,
  querystring: buildObjectSchema({}, {
    format: { type: 'string', enum: ['aac', 'original'], default: 'aac' }
  }),
  response: buildFileResponses('application/octet-stream')
}

export const getPacketIndexSchema = {
  summary: "Get the positions of the AAC copy's packets",
  params: idParamsSchema,
  response: {
    200: buildObjectSchema({
      dataOffset: integerSchema,
      firstPacketPts: integerSchema,
      sampleCount: integerSchema,
      packetSizes: { type: 'string', description: 'base64 of little-endian uint16 values' }
    })
  }
}

export const getFinePeaksSchema = {
  summary: 'Get the peaks for a zoomed waveform',
  params: idParamsSchema,
  response: {
    200: buildObjectSchema({
      peaksPerSecond: integerSchema,
      peaks: { type: 'string', description: 'base64 of uint8 values' }
    })
  }
}
