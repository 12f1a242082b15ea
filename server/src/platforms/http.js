import { SECOND_MS } from '@takesheet/common/time.js'

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS

export function fetchWithTimeout (url, options) {
  return fetch(url, { ...options, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) })
}

export function postForm (url, fields) {
  return fetchWithTimeout(url, { method: 'POST', body: new URLSearchParams(fields) })
}

/** The message names `endpointName` and not the URL, which can contain a purchase token. */
export async function assertResponseOk (response, endpointName) {
  if (response.ok) return
  throw new Error(`${endpointName} returned status ${response.status}: ${await response.text()}`)
}
