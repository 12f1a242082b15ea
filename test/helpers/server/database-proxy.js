import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { pipeline } from 'node:stream'

const DEFAULT_POSTGRESQL_PORT = 5432

/** Starts a loopback TCP proxy whose outage looks to its clients like a PostgreSQL restart. */
export async function startDatabaseProxy (databaseUrl) {
  const { hostname, port } = new URL(databaseUrl)
  const sockets = new Set()
  let isDown = false

  const proxyServer = createServer({ noDelay: true }, socket => {
    if (isDown) return socket.destroy()
    const upstream = connect({
      host: hostname, port: port || DEFAULT_POSTGRESQL_PORT, noDelay: true
    })
    sockets.add(socket)
    pipeline(socket, upstream, socket, () => sockets.delete(socket))
  })
  await once(proxyServer.listen(0, '127.0.0.1'), 'listening')

  function startOutage () {
    isDown = true
    for (const socket of sockets) socket.destroy()
  }

  function endOutage () {
    isDown = false
  }

  function stopProxy () {
    startOutage()
    proxyServer.close()
  }

  const url = new URL(databaseUrl)
  url.host = `127.0.0.1:${proxyServer.address().port}`
  return { url: url.href, startOutage, endOutage, stopProxy }
}
