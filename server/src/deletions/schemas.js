import { albumProperties } from '../albums/schemas.js'
import {
  booleanSchema, buildArraySchema, buildNullableSchema, buildObjectSchema, buildWriteResponses,
  idParamsSchema, integerSchema, stringSchema, timestampSchema, uuidSchema
} from '../http/schemas.js'
import { takeProperties } from '../takes/schemas.js'
import { trackProperties } from '../tracks/schemas.js'

function buildRouteSchema (summary, properties) {
  return { summary, params: idParamsSchema, response: buildWriteResponses(properties) }
}

export const deleteAlbumSchema = buildRouteSchema('Delete an album, restorable for 30 days')
export const deleteTrackSchema = buildRouteSchema('Delete a track, restorable for 30 days')
export const deleteTakeSchema = buildRouteSchema('Delete a take, restorable for 30 days')
export const restoreAlbumSchema = buildRouteSchema('Restore an album', albumProperties)
export const restoreTrackSchema = buildRouteSchema('Restore a track', trackProperties)
export const restoreTakeSchema = buildRouteSchema('Restore a take and its track', takeProperties)
export const eraseTakeSchema = buildRouteSchema('Permanently erase an own take and its files')

export const listDeletedItemsSchema = {
  summary: 'List what the caller can restore or erase, newest first',
  response: {
    200: buildObjectSchema({
      items: buildArraySchema(buildObjectSchema({
        type: { type: 'string', enum: ['album', 'track', 'take'] },
        id: uuidSchema,
        title: stringSchema,
        albumId: uuidSchema,
        albumTitle: buildNullableSchema(stringSchema),
        trackTitle: buildNullableSchema(stringSchema),
        sourceExtension: takeProperties.sourceExtension,
        takeCount: integerSchema,
        durationMs: integerSchema,
        deletedAt: timestampSchema,
        canRestore: booleanSchema,
        canErase: booleanSchema
      }))
    })
  }
}
