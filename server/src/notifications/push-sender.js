import { readAppleCredentials, readGoogleServiceAccount } from '../platforms/credentials.js'
import { createApnsSender } from './apns-sender.js'
import { createFcmSender } from './fcm-sender.js'

const PRODUCTION_ENDPOINTS = {
  apns: { address: 'api.push.apple.com' },
  apnsSandbox: { address: 'api.sandbox.push.apple.com' },
  fcmUrl: 'https://fcm.googleapis.com'
}

export function createPushSender (config, endpoints = PRODUCTION_ENDPOINTS) {
  const credentials = readAppleCredentials(config)
  const serviceAccount = readGoogleServiceAccount(config)
  const senders = {
    ios: credentials && createApnsSender({
      credentials,
      productionEndpoint: endpoints.apns,
      sandboxEndpoint: endpoints.apnsSandbox
    }),
    android: serviceAccount && createFcmSender({ serviceAccount, baseUrl: endpoints.fcmUrl })
  }

  function supportsPlatform (platform) {
    return Boolean(senders[platform])
  }

  /**
   * Makes one attempt to deliver `{ title, body, url, channel, collapseId }` to the device
   * `{ token, platform, environment }`. Returns `{ status, reason }`, where `status` is 'sent',
   * 'unregistered' (delete the token), 'rejected' (do not retry) or 'retry' (with `retryDelayMs`).
   */
  async function sendMessage (device, message) {
    if (!supportsPlatform(device.platform)) {
      return { status: 'rejected', reason: `platform ${device.platform} has no credentials` }
    }
    return senders[device.platform].sendMessage(device, message)
  }

  function closeConnections () {
    senders.ios?.closeConnections()
  }

  return { supportsPlatform, sendMessage, closeConnections }
}
