import { once } from 'node:events'
import { createServer } from 'node:http'
import { createSecureServer } from 'node:http2'
import { text as readText } from 'node:stream/consumers'

export const LOOPBACK_ADDRESS = '127.0.0.1'

/**
 * Answers each request with the `{ status, headers, body }` that `handleRequest` returns, and
 * records it in `requests`. With `tlsOptions` it speaks HTTP/2 over TLS.
 */
export async function startLoopbackServer (handleRequest, tlsOptions) {
  const requests = []
  const queuedResponses = []
  const sockets = new Set()
  const server = tlsOptions ? createSecureServer(tlsOptions) : createServer()

  server.on('connection', socket => sockets.add(socket))
  server.on('request', async (incoming, outgoing) => {
    const { pathname, searchParams } = new URL(incoming.url, `http://${LOOPBACK_ADDRESS}`)
    const request = {
      method: incoming.method,
      path: pathname,
      query: searchParams,
      headers: incoming.headers,
      body: await readText(incoming)
    }
    requests.push(request)
    const { status = 200, headers, body } = queuedResponses.shift() ?? await handleRequest(request)
    outgoing.writeHead(status, { 'content-type': 'application/json', ...headers })
    outgoing.end(JSON.stringify(body))
  })
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening')

  const { port } = server.address()
  return {
    port,
    url: `http://${LOOPBACK_ADDRESS}:${port}`,
    requests,

    /** The next request gets `response` and does not reach `handleRequest`. */
    queueResponse (response) {
      queuedResponses.push(response)
    },

    stopServer () {
      server.close()
      for (const socket of sockets) socket.destroy()
    }
  }
}
