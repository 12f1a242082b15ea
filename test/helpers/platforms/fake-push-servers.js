// Loopback stand-ins for APNs and FCM. Each accepts every correctly authorized message.
import { generateAppleDeveloperKey } from './apple-developer-key.js'
import { startFakeGoogleApi } from './fake-google-api.js'
import { generateCertificate, getBearerToken, isValidJwt } from './keys.js'
import { LOOPBACK_ADDRESS, startLoopbackServer } from './loopback-server.js'

export async function startFakeApns () {
  const { config, publicKey } = generateAppleDeveloperKey()
  const { certificatePem: cert, privateKeyPem: key } = generateCertificate({
    commonName: 'Test APNs',
    extensions: [{ extname: 'subjectAltName', array: [{ ip: LOOPBACK_ADDRESS }] }]
  })

  async function handleRequest (request) {
    const expectedClaims = { issuer: config.appleTeamId }
    if (await isValidJwt(getBearerToken(request), publicKey, expectedClaims)) return {}
    return { status: 403, body: { reason: 'InvalidProviderToken' } }
  }

  async function startEnvironment () {
    const server = await startLoopbackServer(handleRequest, { cert, key })
    return { ...server, endpoint: { address: LOOPBACK_ADDRESS, port: server.port, ca: cert } }
  }

  return { config, production: await startEnvironment(), sandbox: await startEnvironment() }
}

export function startFakeFcm () {
  return startFakeGoogleApi(
    'https://www.googleapis.com/auth/firebase.messaging',
    () => ({ body: { name: 'projects/test-project/messages/1' } })
  )
}
