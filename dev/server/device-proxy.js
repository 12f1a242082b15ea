// Relays the traffic of each previewed phone to the API. A phone's server address is
// DEVICE_ID.localhost, so its switches can cut HTTP, WebSocket and audio traffic alike.
import { request as sendRequest } from 'node:http'
import { connect } from 'node:net'
import { pipeline } from 'node:stream'

const DEVICE_HOST_PATTERN = /^([a-z0-9-]+)\.localhost:\d+$/
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/
const PREFLIGHT_LIFETIME_SECONDS = 600

export function findDeviceId (request) {
  return request.headers.host?.match(DEVICE_HOST_PATTERN)?.[1]
}

/** A phone has no same-origin policy, and its player does not share a browser's HTTP cache. */
function buildBrowserHeaders ({ origin, 'access-control-request-headers': requestedHeaders }) {
  if (!LOOPBACK_ORIGIN_PATTERN.test(origin)) return {}
  return {
    'access-control-allow-origin': origin,
    'access-control-allow-methods': '*',
    'access-control-allow-headers': requestedHeaders ?? '*',
    'access-control-expose-headers': '*',
    'access-control-max-age': PREFLIGHT_LIFETIME_SECONDS,
    'cache-control': 'no-store'
  }
}

export function createDeviceProxy (apiUrl) {
  const { hostname: host, port } = new URL(apiUrl)
  const connectionByDeviceId = new Map()

  function getConnection (deviceId) {
    if (!connectionByDeviceId.has(deviceId)) {
      connectionByDeviceId.set(deviceId, { isOffline: false, isStalled: false, sockets: new Set() })
    }
    return connectionByDeviceId.get(deviceId)
  }

  /** Returns whether to relay `request`. Offline, it is refused; stalled, it is left waiting. */
  function admitRequest (request) {
    const { isOffline, isStalled, sockets } = getConnection(findDeviceId(request))
    const { socket } = request
    if (!sockets.has(socket)) {
      sockets.add(socket)
      socket.on('close', () => sockets.delete(socket))
    }
    if (isOffline) socket.destroy()
    return !isOffline && !isStalled
  }

  return {
    setConnection (deviceId, { isOffline, isStalled }) {
      const connection = getConnection(deviceId)
      if (connection.isOffline === isOffline && connection.isStalled === isStalled) return
      Object.assign(connection, { isOffline, isStalled })
      for (const socket of connection.sockets) socket.destroy()
    },

    relayRequest (request, response) {
      if (!admitRequest(request)) return
      const { method, url: path, headers } = request
      if (method === 'OPTIONS') {
        response.writeHead(204, buildBrowserHeaders(headers)).end()
        return
      }

      const apiRequest = sendRequest({ host, port, method, path, headers }, apiResponse => {
        const responseHeaders = { ...apiResponse.headers, ...buildBrowserHeaders(headers) }
        apiResponse.on('error', () => response.destroy())
        apiResponse.pipe(response.writeHead(apiResponse.statusCode, responseHeaders))
      })
      apiRequest.on('error', () => response.destroy())
      response.on('close', () => apiRequest.destroy())
      request.pipe(apiRequest)
    },

    relayUpgrade (request, socket) {
      socket.on('error', () => socket.destroy())
      if (!admitRequest(request)) return
      const headerLines = Object.entries(request.headers).map(entry => `${entry.join(': ')}\r\n`)
      const apiSocket = connect({ host, port })
      apiSocket.write(`GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`)
      // Either side may drop the connection, which the other side then sees as a disconnect.
      pipeline(socket, apiSocket, socket, () => socket.destroy())
    },

    closeConnections () {
      for (const { sockets } of connectionByDeviceId.values()) {
        for (const socket of sockets) socket.destroy()
      }
    }
  }
}
