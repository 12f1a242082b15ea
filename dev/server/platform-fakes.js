import { ApiError } from '#server/http/api-error.js'

import { createFakeIdentityVerifier } from './fake-identity-verifier.js'
import { createFakePushSender } from './fake-push-sender.js'
import { createFakeReceiptVerifier } from './fake-receipt-verifier.js'

const FAKE_VERIFIER_ROUTES = ['/auth/platform-sessions', '/billing/verify']

/** Returns the fakes that `buildServer` takes in place of Apple's and Google's services. */
export function createFakePlatforms (pushRelay) {
  return {
    pushSender: createFakePushSender({ onMessage: pushRelay.relayMessage }),
    receiptVerifier: createFakeReceiptVerifier(),
    identityVerifier: createFakeIdentityVerifier()
  }
}

/** An onRequest hook. The fake verifiers accept any account, so no other machine may use them. */
export async function refuseRemoteVerification ({ routeOptions, socket }) {
  const isFromThisMachine = socket.remoteAddress === socket.localAddress
  if (isFromThisMachine || !FAKE_VERIFIER_ROUTES.includes(routeOptions.url)) return
  throw new ApiError('service_unavailable', `${routeOptions.url} serves only this machine in dev`)
}
