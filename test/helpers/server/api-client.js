import axios from 'axios'
import { io } from 'socket.io-client'
import { waitUntil } from './wait-until.js'

export const BINARY_HEADERS = { 'content-type': 'application/octet-stream' }

/** Returns an axios instance that resolves for every status. */
export function createApiClient (baseUrl, token) {
  return axios.create({
    baseURL: baseUrl,
    headers: token ? { authorization: `Bearer ${token}` } : {},
    proxy: false,
    maxRedirects: 0,
    validateStatus: null
  })
}

/** Returns the response's body, and throws unless its status is 2xx. */
export async function getResponseData (responsePromise) {
  const { status, data, config } = await responsePromise
  if (status < 300) return data
  throw new Error(`${config.method} ${config.url} returned ${status}: ${JSON.stringify(data)}`)
}

/** Connects a socket that records what it receives in `events`, as `{ name, payload }`. */
export async function connectSocket (baseUrl, token) {
  const socket = io(baseUrl, {
    transports: ['websocket'], auth: { token }, forceNew: true, reconnection: false
  })
  const events = []
  socket.onAny((name, payload) => events.push({ name, payload }))
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject)
  })

  /** Returns the payload of the first matching event, whether it has arrived or is yet to. */
  async function waitForEvent (name, isMatch = () => true) {
    const findEvent = () => events.find(event => event.name === name && isMatch(event.payload))
    return (await waitUntil(`the event ${name}`, findEvent)).payload
  }

  return { socket, events, waitForEvent }
}
