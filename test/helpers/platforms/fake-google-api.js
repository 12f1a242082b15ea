import { randomUUID } from 'node:crypto'
import { decodeJwt } from 'jose'
import { generateRsaKeys, getBearerToken, isValidJwt, writeCredentialFile } from './keys.js'
import { startLoopbackServer } from './loopback-server.js'

const SERVICE_ACCOUNT_EMAIL = 'server@project.example'

/** Starts an OAuth token endpoint, and an API that requires one of its tokens for `scope`. */
export async function startFakeGoogleApi (scope, handleRequest) {
  const { publicKey, privateKeyPem } = generateRsaKeys()
  const accessToken = randomUUID()

  const tokenServer = await startLoopbackServer(async ({ body }) => {
    const assertion = new URLSearchParams(body).get('assertion')
    const expectedClaims = { issuer: SERVICE_ACCOUNT_EMAIL, audience: tokenServer.url }
    const isGranted = await isValidJwt(assertion, publicKey, expectedClaims) &&
      decodeJwt(assertion).scope === scope
    if (!isGranted) return { status: 400, body: { error: 'invalid_grant' } }
    return { body: { access_token: accessToken, expires_in: 3599 } }
  })

  const apiServer = await startLoopbackServer(request => {
    if (getBearerToken(request) === accessToken) return handleRequest(request)
    return { status: 401, body: { error: { status: 'UNAUTHENTICATED' } } }
  })

  const keyFilePath = writeCredentialFile(JSON.stringify({
    project_id: 'test-project',
    client_email: SERVICE_ACCOUNT_EMAIL,
    private_key: privateKeyPem,
    token_uri: tokenServer.url
  }))

  return {
    ...apiServer,
    tokenRequests: tokenServer.requests,
    config: { androidPackageName: 'app.takesheet', googleServiceAccountPath: keyFilePath },

    stopServer () {
      apiServer.stopServer()
      tokenServer.stopServer()
    }
  }
}
