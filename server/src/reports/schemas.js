import { MAX_COMMENT_LENGTH } from '@takesheet/common/limits.js'
import {
  buildObjectSchema, buildTextSchema, idParamsSchema, noContentSchema
} from '../http/schemas.js'

export const reportAlbumSchema = {
  summary: 'Report an album to the operator by email',
  params: idParamsSchema,
  body: buildObjectSchema({ reason: buildTextSchema(MAX_COMMENT_LENGTH) }),
  response: { 204: noContentSchema }
}
