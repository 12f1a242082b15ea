import { albumCountProperties, albumProperties } from '../albums/schemas.js'
import { tokenSchema } from '../auth/schemas.js'
import {
  booleanSchema, buildArraySchema, buildFileResponses, buildNullableSchema, buildObjectSchema,
  buildWriteResponses, idParamsSchema, stringSchema, timestampSchema, uuidSchema
} from '../http/schemas.js'

const { id, title, coverUrl } = albumProperties
const displayName = buildNullableSchema(stringSchema)
const tokenParamsSchema = buildObjectSchema({ token: tokenSchema })

export const createInviteSchema = {
  summary: 'Create an invite link that lasts 24 hours',
  params: idParamsSchema,
  response: buildWriteResponses({
    token: stringSchema, url: stringSchema, expiresAt: timestampSchema
  })
}

export const revokeInvitesSchema = {
  summary: "Revoke all of an album's invite links",
  params: idParamsSchema,
  response: buildWriteResponses()
}

export const getInvitePreviewSchema = {
  summary: "Preview an invite's album; a bearer token is optional and sets isMember",
  params: tokenParamsSchema,
  response: {
    200: buildObjectSchema({
      album: buildObjectSchema({ id, title, coverUrl, ...albumCountProperties }),
      members: buildArraySchema(buildObjectSchema({ id: uuidSchema, displayName })),
      inviterName: displayName,
      expiresAt: timestampSchema,
      isMember: booleanSchema
    })
  }
}

export const getInviteCoverSchema = {
  summary: "Get the cover of a live invite's album",
  params: tokenParamsSchema,
  response: buildFileResponses('image/jpeg')
}

export const joinAlbumSchema = {
  summary: "Join an invite's album",
  params: tokenParamsSchema,
  response: buildWriteResponses({ albumId: uuidSchema })
}
