import { registerPushTokenSchema } from './schemas.js'
import { registerPushToken } from './service.js'

export default async function registerNotificationRoutes (server) {
  server.put('/me/push-token', { schema: registerPushTokenSchema }, async request => {
    const { userId, sessionId, body } = request
    await registerPushToken(server.context, { ...body, userId, sessionId })
    return {}
  })
}
