import { MAX_ALBUMS_PER_USER, MAX_ALBUM_TITLE_LENGTH } from '@takesheet/common/limits.js'
import {
  buildArraySchema, buildFileResponses, buildNullableSchema, buildObjectSchema, buildOrderSchema,
  buildTextSchema, buildWriteResponses, emptyResponses, idParamsSchema, integerSchema,
  stringSchema, timestampSchema, uuidSchema
} from '../http/schemas.js'
import { memberSchema } from '../members/schemas.js'
import { snapshotTakeSchema } from '../takes/schemas.js'
import { trackProperties } from '../tracks/schemas.js'

const title = buildTextSchema(MAX_ALBUM_TITLE_LENGTH)

export const albumProperties = {
  id: uuidSchema,
  title,
  coverKey: buildNullableSchema(uuidSchema),
  coverUrl: buildNullableSchema(stringSchema),
  createdBy: buildNullableSchema(uuidSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  revision: integerSchema,
  sortIndex: integerSchema
}

export const albumCountProperties = {
  trackCount: integerSchema,
  takeCount: integerSchema,
  durationMs: integerSchema
}

const albumResponses = buildWriteResponses(albumProperties)

export const listAlbumsSchema = {
  summary: "List the caller's albums in the caller's order",
  response: {
    200: buildObjectSchema({
      albums: buildArraySchema(buildObjectSchema({ ...albumProperties, ...albumCountProperties }))
    })
  }
}

export const createAlbumSchema = {
  summary: 'Create an album',
  body: buildObjectSchema({ id: uuidSchema, title }),
  response: albumResponses
}

export const getSnapshotSchema = {
  summary: 'Get an album with its members, tracks and takes at one revision',
  params: idParamsSchema,
  response: {
    200: buildObjectSchema({
      album: buildObjectSchema(albumProperties),
      members: buildArraySchema(memberSchema),
      tracks: buildArraySchema(buildObjectSchema(trackProperties)),
      takes: buildArraySchema(snapshotTakeSchema)
    })
  }
}

export const renameAlbumSchema = {
  summary: 'Rename an album',
  params: idParamsSchema,
  body: buildObjectSchema({ title }),
  response: albumResponses
}

export const reorderAlbumsSchema = {
  summary: "Set the caller's album order",
  body: buildObjectSchema({ albumIds: buildOrderSchema(MAX_ALBUMS_PER_USER) }),
  response: emptyResponses
}

export const setCoverSchema = {
  summary: "Replace an album's cover",
  params: idParamsSchema,
  consumes: ['application/octet-stream'],
  response: albumResponses
}

export const deleteCoverSchema = {
  summary: "Remove an album's cover",
  params: idParamsSchema,
  response: albumResponses
}

export const getCoverSchema = {
  summary: "Get an album's cover",
  params: idParamsSchema,
  response: buildFileResponses('image/jpeg')
}
