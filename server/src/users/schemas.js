import { MAX_DISPLAY_NAME_LENGTH } from '@takesheet/common/limits.js'
import { LIMIT_SECONDS_BY_PLAN } from '@takesheet/common/plans.js'
import {
  booleanSchema, buildChangesSchema, buildFileResponses, buildNullableSchema, buildObjectSchema,
  buildTextSchema, idParamsSchema, integerSchema, stringSchema, timestampSchema, uuidSchema
} from '../http/schemas.js'

/** A BCP 47 language tag, or null for the phone's language. */
export const localeSchema = buildNullableSchema({
  type: 'string', pattern: '^[A-Za-z]{2,3}([-_][A-Za-z0-9]{1,8}){0,8}$'
})

const preferenceProperties = {
  notifiesOnTake: booleanSchema,
  notifiesOnComment: booleanSchema,
  sharesListening: booleanSchema
}

export const userSchema = buildObjectSchema({
  id: uuidSchema,
  email: buildNullableSchema(stringSchema),
  displayName: buildNullableSchema(stringSchema),
  avatarUrl: buildNullableSchema(stringSchema),
  plan: { type: 'string', enum: Object.keys(LIMIT_SECONDS_BY_PLAN) },
  usedSeconds: integerSchema,
  usedMs: integerSchema,
  limitSeconds: integerSchema,
  locale: localeSchema,
  ...preferenceProperties,
  createdAt: timestampSchema
})

const userResponses = { 200: userSchema }

export const getUserSchema = { summary: 'Get the signed-in user', response: userResponses }

export const editUserSchema = {
  summary: 'Change the name, language or preferences',
  body: buildChangesSchema({
    displayName: buildTextSchema(MAX_DISPLAY_NAME_LENGTH),
    locale: localeSchema,
    ...preferenceProperties
  }),
  response: userResponses
}

export const setAvatarSchema = {
  summary: 'Replace the avatar',
  consumes: ['application/octet-stream'],
  response: userResponses
}

export const deleteAvatarSchema = { summary: 'Remove the avatar', response: userResponses }

export const getAvatarSchema = {
  summary: 'Get the avatar of the caller, or of someone who shares an album with the caller',
  params: idParamsSchema,
  response: buildFileResponses('image/jpeg')
}
