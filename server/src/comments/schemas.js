import { MAX_COMMENT_LENGTH } from '@takesheet/common/limits.js'
import {
  booleanSchema, buildArraySchema, buildChangesSchema, buildNullableSchema, buildObjectSchema,
  buildTextSchema, buildWriteResponses, idParamsSchema, integerSchema, stringSchema,
  timestampSchema, uuidSchema
} from '../http/schemas.js'

const body = buildTextSchema(MAX_COMMENT_LENGTH)
const parentId = buildNullableSchema(uuidSchema)

const commentProperties = {
  id: uuidSchema,
  takeId: uuidSchema,
  authorId: buildNullableSchema(uuidSchema),
  authorName: buildNullableSchema(stringSchema),
  parentId,
  atMs: integerSchema,
  body: stringSchema,
  done: booleanSchema,
  isDeleted: booleanSchema,
  createdAt: timestampSchema,
  editedAt: buildNullableSchema(timestampSchema)
}

export const createCommentSchema = {
  summary: 'Pin a comment to a take, or reply to one',
  body: buildObjectSchema({
    id: uuidSchema,
    takeId: uuidSchema,
    atMs: { type: 'number', description: "Clamped to the take. A reply has its parent's time." },
    body
  }, { parentId }),
  response: buildWriteResponses(commentProperties)
}

export const listCommentsSchema = {
  summary: "List a take's comments in time order",
  params: idParamsSchema,
  response: {
    200: buildObjectSchema({ comments: buildArraySchema(buildObjectSchema(commentProperties)) })
  }
}

export const editCommentSchema = {
  summary: 'Mark a comment as done or open, or as its author change its text',
  params: idParamsSchema,
  body: buildChangesSchema({ body, done: booleanSchema }),
  response: buildWriteResponses(commentProperties)
}

export const deleteCommentSchema = {
  summary: "Delete one's own comment; its replies stay",
  params: idParamsSchema,
  response: buildWriteResponses(commentProperties)
}
