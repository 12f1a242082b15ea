import {
  buildNullableSchema, buildObjectSchema, buildWriteResponses, stringSchema, timestampSchema,
  uuidSchema
} from '../http/schemas.js'

export const memberSchema = buildObjectSchema({
  id: uuidSchema,
  displayName: buildNullableSchema(stringSchema),
  avatarUrl: buildNullableSchema(stringSchema),
  joinedAt: timestampSchema
})

export const removeMemberSchema = {
  summary: 'Leave an album, or remove another member and revoke its links',
  params: buildObjectSchema({ id: uuidSchema, userId: uuidSchema }),
  response: buildWriteResponses()
}
