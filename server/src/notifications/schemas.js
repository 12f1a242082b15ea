import { buildObjectSchema, emptyResponses } from '../http/schemas.js'
import { localeSchema } from '../users/schemas.js'

export const registerPushTokenSchema = {
  summary: "Set the session's push token",
  body: buildObjectSchema({
    // An APNs token becomes part of a URL path.
    token: { type: 'string', pattern: '^[\\w:-]{1,512}$' },
    platform: { type: 'string', enum: ['ios', 'android'] }
  }, {
    environment: { type: 'string', enum: ['production', 'sandbox'], default: 'production' },
    locale: { ...localeSchema, default: null }
  }),
  response: emptyResponses
}
