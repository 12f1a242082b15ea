import axios from 'axios'

import { ApiError } from './api-error.js'

const DEFAULT_TIMEOUT_MS = 15_000

/** A proxy or a captive portal can answer with any status, but not with our JSON. */
function isFromOurServer ({ status, data }, request) {
  if (status === 204) return true
  if (request.byteRange) return status === 206
  const isJsonObject = typeof data === 'object' && data !== null
  return isJsonObject && (status < 400 || typeof data.code === 'string')
}

export function buildAuthorizationHeaders (token) {
  return token ? { Authorization: `Bearer ${token}` } : {}
}

function buildAxiosConfig ({ serverUrl, token }, request) {
  const { byteRange } = request
  return {
    baseURL: serverUrl,
    url: request.path,
    method: request.method ?? 'GET',
    data: request.body,
    headers: {
      ...buildAuthorizationHeaders(token),
      ...byteRange && { Range: `bytes=${byteRange.first}-${byteRange.last}` },
      ...request.headers
    },
    responseType: byteRange && 'arraybuffer',
    timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
    validateStatus: null
  }
}

/**
 * Sends `{ method, path, body, headers, byteRange, timeoutMs }` and returns the response body.
 * Rejects with an ApiError.
 */
export async function sendHttpRequest (connection, request, signal) {
  const config = { ...buildAxiosConfig(connection, request), signal }
  const description = `${config.method} ${config.url}`
  const response = await axios.request(config).catch(error => {
    throw new ApiError({ code: 'offline', message: `${description} failed: ${error.message}` })
  })

  const { status, data } = response
  if (!isFromOurServer(response, request)) {
    const message = `${description} returned status ${status} with an unrecognized body`
    throw new ApiError({ code: 'offline', message })
  }
  if (status >= 400) {
    const message = `${description} returned status ${status}: ${data.message}`
    throw new ApiError({ code: data.code, message, status, details: data })
  }
  return data
}
