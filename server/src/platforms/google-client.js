import { MINUTE_MS, SECOND_MS } from '@takesheet/common/time.js'
import { SignJWT } from 'jose'
import { assertResponseOk, fetchWithTimeout, postForm } from './http.js'

const TOKEN_RENEWAL_MARGIN_MS = 5 * MINUTE_MS

async function requestAccessToken ({ email, privateKey, tokenUrl }, scope) {
  const assertion = await new SignJWT({ scope })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(email)
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign(privateKey)
  const response = await postForm(tokenUrl, {
    grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
    assertion
  })
  await assertResponseOk(response, 'Google OAuth token endpoint')
  const body = await response.json()
  return {
    token: body.access_token,
    renewAtMs: Date.now() + body.expires_in * SECOND_MS - TOKEN_RENEWAL_MARGIN_MS
  }
}

/** Sends requests to Google APIs as `serviceAccount`, with a cached access token for `scope`. */
export function createGoogleClient (serviceAccount, scope) {
  let accessToken = null

  async function sendRequest (method, url, body) {
    if (!accessToken || Date.now() >= accessToken.renewAtMs) {
      accessToken = await requestAccessToken(serviceAccount, scope)
    }
    const response = await fetchWithTimeout(url, {
      method,
      headers: { authorization: `Bearer ${accessToken.token}`, 'content-type': 'application/json' },
      body: body && JSON.stringify(body)
    })
    if (response.status === 401) accessToken = null
    return response
  }

  return { sendRequest }
}
