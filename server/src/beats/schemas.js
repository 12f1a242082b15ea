import {
  buildArraySchema, buildObjectSchema, idParamsSchema, integerSchema
} from '../http/schemas.js'

export const requestBeatsSchema = {
  summary: "Get a take's beat times in milliseconds, starting detection on first use",
  params: idParamsSchema,
  response: {
    200: buildObjectSchema({ beats: buildArraySchema(integerSchema) }),
    202: { ...buildObjectSchema({}), description: 'Detection is queued or running' }
  }
}
