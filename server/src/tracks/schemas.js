import { MAX_TRACKS_PER_ALBUM, MAX_TRACK_TITLE_LENGTH } from '@takesheet/common/limits.js'
import {
  buildChangesSchema, buildNullableSchema, buildObjectSchema, buildOrderSchema, buildTextSchema,
  buildWriteResponses, colourSchema, idParamsSchema, integerSchema, timestampSchema, uuidSchema
} from '../http/schemas.js'

const editableProperties = {
  title: buildTextSchema(MAX_TRACK_TITLE_LENGTH),
  colour: colourSchema,
  mainTakeId: buildNullableSchema(uuidSchema)
}

export const trackProperties = {
  id: uuidSchema,
  albumId: uuidSchema,
  ...editableProperties,
  sortIndex: integerSchema,
  createdAt: timestampSchema
}

export const createTrackSchema = {
  summary: 'Create a track at the end of an album',
  body: buildObjectSchema({ id: uuidSchema, albumId: uuidSchema, title: editableProperties.title }),
  response: buildWriteResponses(trackProperties)
}

export const editTrackSchema = {
  summary: "Change a track's title, colour or starred take",
  params: idParamsSchema,
  body: buildChangesSchema(editableProperties),
  response: buildWriteResponses(trackProperties)
}

export const reorderTracksSchema = {
  summary: "Set an album's track order",
  params: idParamsSchema,
  body: buildObjectSchema({ trackIds: buildOrderSchema(MAX_TRACKS_PER_ALBUM) }),
  response: buildWriteResponses()
}
