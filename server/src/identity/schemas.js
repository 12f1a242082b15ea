import { inviteTokenSchema, sessionSchema, tokenSchema } from '../auth/schemas.js'
import {
  buildNullableSchema, buildObjectSchema, buildTextSchema, stringSchema
} from '../http/schemas.js'

const MAX_CREDENTIAL_LENGTH = 8192

const credentialSchema = buildTextSchema(MAX_CREDENTIAL_LENGTH)

export const issueNonceSchema = {
  summary: 'Issue a single-use nonce for a platform sign-in',
  response: { 200: buildObjectSchema({ nonce: stringSchema }) }
}

export const createPlatformSessionSchema = {
  summary: 'Exchange an Apple or Google identity token for a session token',
  body: buildObjectSchema({
    provider: { type: 'string', enum: ['apple', 'google'] },
    identityToken: credentialSchema,
    nonce: tokenSchema
  }, {
    authorizationCode: buildNullableSchema(credentialSchema),
    // The platform supplies the name, so an empty or a long one must not block the sign-in.
    displayName: buildNullableSchema(stringSchema),
    inviteToken: inviteTokenSchema
  }),
  response: { 200: sessionSchema }
}
