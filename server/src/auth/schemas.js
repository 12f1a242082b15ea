import { MAX_EMAIL_LENGTH } from '@takesheet/common/limits.js'
import {
  buildNullableSchema, buildObjectSchema, buildTextSchema, noContentSchema, stringSchema
} from '../http/schemas.js'
import { localeSchema, userSchema } from '../users/schemas.js'

// Longer than a real token: a mistyped one is refused as invalid, not as a malformed request.
const MAX_TOKEN_LENGTH = 100

export const tokenSchema = buildTextSchema(MAX_TOKEN_LENGTH)
export const inviteTokenSchema = buildNullableSchema(tokenSchema)

export const sessionSchema = buildObjectSchema({
  token: stringSchema,
  user: userSchema,
  pendingInviteToken: inviteTokenSchema
})

export const sendMagicLinkSchema = {
  summary: 'Email a sign-in link',
  body: buildObjectSchema(
    { email: buildTextSchema(MAX_EMAIL_LENGTH) },
    { locale: localeSchema, inviteToken: inviteTokenSchema }
  ),
  response: { 204: noContentSchema }
}

export const createSessionSchema = {
  summary: 'Exchange a sign-in code for a session token',
  body: buildObjectSchema({ signInCode: tokenSchema }, { inviteToken: inviteTokenSchema }),
  response: { 200: sessionSchema }
}

export const endSessionSchema = {
  summary: 'Sign out, ending the session with its sockets, signed URLs and push token',
  response: { 204: noContentSchema }
}
