import { MINUTE_MS, SECOND_MS } from '@takesheet/common/time.js'
import { createGoogleClient } from '../platforms/google-client.js'

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging'
const RETRY_DELAY_MS = 10 * SECOND_MS
/** FCM asks for at least this delay after status 429. */
const QUOTA_RETRY_DELAY_MS = MINUTE_MS

function getRetryDelayMs ({ status, headers }) {
  const retryAfterSeconds = Number(headers.get('retry-after')) || 0
  const minDelayMs = status === 429 ? QUOTA_RETRY_DELAY_MS : RETRY_DELAY_MS
  return Math.max(retryAfterSeconds * SECOND_MS, minDelayMs)
}

async function parseResponse (response) {
  const { status } = response
  const bodyText = await response.text()
  if (response.ok) return { status: 'sent' }
  // After status 401, the client requests a new access token.
  if (status === 401 || status === 429 || status >= 500) {
    return { status: 'retry', reason: `HTTP ${status}`, retryDelayMs: getRetryDelayMs(response) }
  }

  const { error } = JSON.parse(bodyText)
  const reason = error.details?.find(detail => detail.errorCode)?.errorCode ?? error.status
  return { status: reason === 'UNREGISTERED' ? 'unregistered' : 'rejected', reason }
}

export function createFcmSender ({ serviceAccount, baseUrl }) {
  const client = createGoogleClient(serviceAccount, OAUTH_SCOPE)
  const sendUrl = `${baseUrl}/v1/projects/${serviceAccount.projectId}/messages:send`

  /** `token` is a Firebase installation id. The app builds the notification from the data. */
  async function sendMessage ({ token }, message) {
    try {
      const response = await client.sendRequest('POST', sendUrl, {
        message: { fid: token, data: message, android: { priority: 'HIGH' } }
      })
      return await parseResponse(response)
    } catch (error) {
      return { status: 'retry', reason: error.message, retryDelayMs: RETRY_DELAY_MS }
    }
  }

  return { sendMessage }
}
