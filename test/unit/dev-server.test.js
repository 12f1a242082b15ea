import assert from 'node:assert/strict'
import { test } from 'node:test'

import axios from 'axios'

import { refuseRemoteVerification } from '#dev/server/platform-fakes.js'
import { startPreviewServer } from '#dev/server/preview-server.js'
import { createPushRelay } from '#dev/server/push-relay.js'

const REMOTE_SOCKET = { localAddress: '192.0.2.1', remoteAddress: '192.0.2.2' }
const LOCAL_SOCKET = { localAddress: '192.0.2.1', remoteAddress: '192.0.2.1' }

function buildRequest (url, socket) {
  return { routeOptions: { url }, socket }
}

test('the fake platform sign-in refuses another machine', async () => {
  const request = buildRequest('/auth/platform-sessions', REMOTE_SOCKET)

  await assert.rejects(refuseRemoteVerification(request), { code: 'service_unavailable' })
})

test('the fake platform sign-in serves this machine', async () => {
  const request = buildRequest('/auth/platform-sessions', LOCAL_SOCKET)

  await assert.doesNotReject(refuseRemoteVerification(request))
})

test('the other API routes serve another machine', async () => {
  await assert.doesNotReject(refuseRemoteVerification(buildRequest('/albums', REMOTE_SOCKET)))
})

test('the inbox refuses a request for another host name', async context => {
  const preview = await startPreviewServer({
    port: 0,
    apiUrl: 'http://127.0.0.1:0',
    registerFiles: async () => {},
    listEmails: () => []
  })
  context.after(preview.stopServer)

  const response = await axios.get(`${preview.url}/dev/emails`, {
    headers: { host: 'other.example' },
    proxy: false,
    validateStatus: null
  })

  assert.equal(response.status, 403)
})

test('the push relay holds a message until its own device connects', () => {
  const pushRelay = createPushRelay()
  const messages = []
  pushRelay.relayMessage({ token: 'first', message: 'for first' })
  pushRelay.relayMessage({ token: 'second', message: 'for second' })

  pushRelay.subscribeToMessages('second', message => messages.push(message))

  assert.deepEqual(messages, ['for second'])
})
