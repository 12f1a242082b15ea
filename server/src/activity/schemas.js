import {
  buildArraySchema, buildNullableSchema, buildObjectSchema, emptyResponses, idParamsSchema,
  stringSchema, timestampSchema, uuidSchema
} from '../http/schemas.js'

export const markOpenedSchema = {
  summary: 'Mark a take as opened, and its comments up to a time as seen',
  params: idParamsSchema,
  body: buildObjectSchema({}, { seenCommentAt: buildNullableSchema(timestampSchema) }),
  response: emptyResponses
}

export const recordListeningSchema = {
  summary: "Record the caller's last played take in its album",
  params: idParamsSchema,
  response: emptyResponses
}

export const listListeningSchema = {
  summary: 'List what other members played last',
  response: {
    200: buildObjectSchema({
      entries: buildArraySchema(buildObjectSchema({
        userId: uuidSchema,
        displayName: buildNullableSchema(stringSchema),
        albumId: uuidSchema,
        trackId: uuidSchema,
        takeId: uuidSchema,
        playedAt: timestampSchema
      }))
    })
  }
}
