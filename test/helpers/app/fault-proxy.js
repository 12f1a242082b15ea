import { once } from 'node:events'
import { createServer, request as sendUpstreamRequest } from 'node:http'
import { connect } from 'node:net'

function forwardRequest (targetUrl, request, response, { isResponseLost }) {
  const { method, headers } = request
  const upstreamRequest = sendUpstreamRequest(targetUrl + request.url, { method, headers })
  upstreamRequest.on('error', () => response.destroy())
  upstreamRequest.on('response', upstreamResponse => {
    if (isResponseLost) {
      upstreamResponse.resume()
      response.destroy()
      return
    }
    response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers)
    upstreamResponse.pipe(response)
  })
  request.on('error', () => upstreamRequest.destroy())
  request.pipe(upstreamRequest)
}

function forwardUpgrade (targetUrl, request, socket) {
  const { hostname, port } = new URL(targetUrl)
  const upstreamSocket = connect(port, hostname)
  const headerLines = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}`)
  upstreamSocket.write([`GET ${request.url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'))
  for (const [source, destination] of [[socket, upstreamSocket], [upstreamSocket, socket]]) {
    source.pipe(destination)
    source.on('error', () => destination.destroy())
    source.on('close', () => destination.destroy())
  }
}

/**
 * Starts a proxy to `targetUrl` that stands for one phone's connection.
 * `chooseFault(requestLine, headers)` returns 'lostRequest', 'lostResponse', 'noResponse', a
 * `{ status, body }` to answer with, or undefined to forward the request.
 * `requestLines` lists each request as "METHOD /path".
 */
export async function startFaultProxy (targetUrl) {
  const sockets = new Set()
  const proxy = { isConnected: true, requestLines: [], chooseFault: () => undefined }

  const server = createServer((request, response) => {
    const requestLine = `${request.method} ${request.url}`
    proxy.requestLines.push(requestLine)
    const fault = proxy.chooseFault(requestLine, request.headers)
    if (fault === 'noResponse') return
    if (fault === 'lostRequest') return response.destroy()
    if (fault?.status) return response.writeHead(fault.status).end(fault.body)
    forwardRequest(targetUrl, request, response, { isResponseLost: fault === 'lostResponse' })
  })
  server.on('upgrade', (request, socket) => forwardUpgrade(targetUrl, request, socket))
  server.on('connection', socket => {
    if (!proxy.isConnected) return socket.destroy()
    sockets.add(socket)
    socket.on('close', () => sockets.delete(socket))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  function dropConnections () {
    sockets.forEach(socket => socket.destroy())
  }

  function stopProxy () {
    server.close()
    dropConnections()
  }

  const url = `http://127.0.0.1:${server.address().port}`
  return Object.assign(proxy, { url, dropConnections, stopProxy })
}

/** Returns a `chooseFault` that applies `fault` from the matching request at `firstIndex` on. */
export function failRequests (pattern, fault, { firstIndex = 0, faultCount = Infinity } = {}) {
  let matchCount = 0
  return function chooseFault (requestLine) {
    if (!pattern.test(requestLine)) return undefined
    const matchIndex = matchCount++
    return matchIndex >= firstIndex && matchIndex < firstIndex + faultCount ? fault : undefined
  }
}
