import apn from '@parse/node-apn'
import { MINUTE_MS } from '@takesheet/common/time.js'

const RETRY_DELAY_MS = MINUTE_MS
/** Apple asks for this delay after a 5xx status. */
const SERVER_ERROR_RETRY_DELAY_MS = 15 * MINUTE_MS

/** `error` is set for a network failure, a timeout or an expired provider token. */
function parseFailure ({ status, response, error }) {
  const reason = response?.reason ?? error?.message
  if (status === 410) return { status: 'unregistered', reason }
  if (status >= 500) return { status: 'retry', reason, retryDelayMs: SERVER_ERROR_RETRY_DELAY_MS }
  if (status === 429 || error) return { status: 'retry', reason, retryDelayMs: RETRY_DELAY_MS }
  return { status: 'rejected', reason }
}

/** Each endpoint holds node-apn's connection options: `address`, and optionally `port` and `ca`. */
export function createApnsSender ({ credentials, productionEndpoint, sandboxEndpoint }) {
  const { bundleId, teamId, keyId, privateKeyPem } = credentials
  // The library would retry without a delay, so the delivery job schedules the retries.
  const options = { token: { key: privateKeyPem, keyId, teamId }, connectionRetryLimit: 0 }
  const providers = {
    production: new apn.Provider({ ...options, ...productionEndpoint }),
    sandbox: new apn.Provider({ ...options, ...sandboxEndpoint })
  }

  async function sendMessage ({ token, environment }, { title, body, url, channel, collapseId }) {
    const notification = new apn.Notification({
      topic: bundleId,
      pushType: 'alert',
      collapseId,
      threadId: channel,
      alert: { title, body },
      sound: 'default',
      payload: { url }
    })
    const { failed: [failure] } = await providers[environment].send(notification, token)
    return failure ? parseFailure(failure) : { status: 'sent' }
  }

  function closeConnections () {
    for (const provider of Object.values(providers)) provider.shutdown()
  }

  return { sendMessage, closeConnections }
}
