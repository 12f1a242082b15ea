import { buildWriteResponses, idParamsSchema, integerSchema } from '../http/schemas.js'
import { takeResponses } from '../takes/schemas.js'

export const writeSourceSchema = {
  summary: "Upload a take's source, whole or one chunk at a time",
  params: idParamsSchema,
  headers: {
    type: 'object',
    properties: { 'content-range': { type: 'string', description: 'bytes FIRST-LAST/TOTAL' } }
  },
  consumes: ['application/octet-stream'],
  response: buildWriteResponses({ receivedBytes: integerSchema })
}

export const retryTakeSchema = {
  summary: 'Convert a failed take again, or restart its expired upload',
  params: idParamsSchema,
  response: takeResponses
}
