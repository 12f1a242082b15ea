import { createAdapter } from '@socket.io/postgres-adapter'
import pg from 'pg'
import { Server } from 'socket.io'
import { findSessionByToken } from '../auth/queries.js'
import { getConnectionOptions } from '../database/database.js'

// One connection listens. The other publishes, which keeps a process's events in order.
const ADAPTER_POOL_SIZE = 2
// Clients send nothing but their handshake.
const MAX_MESSAGE_BYTE_COUNT = 4096

const getUserRoom = userId => `user:${userId}`
const getSessionRoom = sessionId => `session:${sessionId}`

/** Starts Socket.IO. Events and disconnections reach the sockets of every process. */
export function createRealtime ({ config, database, log }) {
  const logConnectionError = error => log.warn({ err: error }, 'realtime connection failed')
  const pool = new pg.Pool({ ...getConnectionOptions(config), max: ADAPTER_POOL_SIZE })
  pool.on('error', logConnectionError)

  const io = new Server({
    transports: ['websocket'], serveClient: false, maxHttpBufferSize: MAX_MESSAGE_BYTE_COUNT
  })

  // The adapter neither handles the errors of its LISTEN connection nor releases a dead one.
  async function connectListener () {
    const client = await pool.connect()
    client.on('error', logConnectionError)
    client.once('end', () => client.release(true))
    // Sockets that are already connected missed other processes' events while nothing listened.
    // After a closed transport, a client reconnects and refetches whatever changed.
    for (const socket of io.sockets.sockets.values()) socket.conn.close()
    return client
  }

  async function authenticateSocket (socket) {
    const { token } = socket.handshake.auth
    const session = typeof token === 'string' && await findSessionByToken(database, token)
    if (session) socket.join([getUserRoom(session.userId), getSessionRoom(session.id)])
    return Boolean(session)
  }

  io.adapter(createAdapter(
    { connect: connectListener, query: (text, values) => pool.query(text, values) },
    { errorHandler: logConnectionError }
  ))
  io.use(async (socket, next) => {
    try {
      next(await authenticateSocket(socket) ? undefined : new Error('unauthorized'))
    } catch (error) {
      logConnectionError(error)
      // A client does not retry a refused handshake, but it does retry a closed transport.
      socket.conn.close()
    }
  })

  return {
    acceptSockets: httpServer => io.attach(httpServer),
    closeSockets: () => io.engine.close(),
    getSocketCount: () => io.sockets.sockets.size,
    disconnectSession: sessionId => io.in(getSessionRoom(sessionId)).disconnectSockets(true),
    disconnectUser: userId => io.in(getUserRoom(userId)).disconnectSockets(true),

    emitToUsers (userIds, event, payload) {
      // Socket.IO sends to every socket when the list of rooms is empty.
      if (userIds.length > 0) io.to(userIds.map(getUserRoom)).emit(event, payload)
    },

    async stopRealtime () {
      await (io.engine ? io.close() : io.sockets.adapter.close())
      await pool.end()
    }
  }
}
