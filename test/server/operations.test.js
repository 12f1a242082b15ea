import assert from 'node:assert/strict'
import { after, describe, test } from 'node:test'
import { loadConfig } from '#server/config.js'
import {
  assertFields, createApiClient, createInvite, createUserWithTrack, uploadTake, waitUntil
} from '#test/helpers/server/index.js'
import { createTestCluster } from '#test/helpers/server/test-cluster.js'

const cluster = await createTestCluster()
const { variables } = cluster
const server = await cluster.startProcess({ METRICS_PORT: '0', TRUSTED_PROXIES: 'loopback' })
const anonymousClient = createApiClient(server.baseUrl)
after(cluster.removeCluster)

function waitForLogEntry (response) {
  const requestId = response.headers['x-request-id']
  return waitUntil(`the log entry of request ${requestId}`, () => {
    return server.logEntries.find(entry => entry.reqId === requestId)
  })
}

describe('configuration', () => {
  test('stops the server with a message that names a missing variable', async () => {
    await assert.rejects(cluster.startProcess({ SIGNING_SECRET: '' }), /code 1: .*SIGNING_SECRET/)
  })

  const invalidValues = {
    SIGNING_SECRET: 'short', PORT: 'http', SERVER_ROLE: 'both', PUBLIC_URL: 'takesheet.example'
  }
  for (const [name, value] of Object.entries(invalidValues)) {
    test(`refuses ${name}=${value}`, () => {
      assert.throws(() => loadConfig({ ...variables, [name]: value }), new RegExp(name))
    })
  }

  test('accepts PUBLIC_URL with a trailing slash', () => {
    const config = loadConfig({ ...variables, PUBLIC_URL: 'https://takesheet.example/' })

    assert.equal(config.publicUrl, 'https://takesheet.example')
  })
})

describe('the log', () => {
  test("has an entry under each response's request id", async () => {
    const { client, album } = await createUserWithTrack(server)

    const response = await client.get(`/albums/${album.id}`)

    const entry = await waitForLogEntry(response)
    assertFields(entry.req, { method: 'GET', url: `/albums/${album.id}` })
  })

  test("uses a trusted proxy's request id and client address", async () => {
    const headers = { 'x-request-id': 'proxy-42', 'x-forwarded-for': '203.0.113.7' }

    const entry = await waitForLogEntry(await anonymousClient.get('/me', { headers }))

    assert.deepEqual([entry.reqId, entry.req.ip], ['proxy-42', '203.0.113.7'])
  })

  test('holds no token, code, signature or email address', async () => {
    const { client, token, user, album, track } = await createUserWithTrack(server)
    const take = await uploadTake(client, { trackId: track.id })
    const invite = await createInvite(client, album.id)
    const streamUrl = (await client.post(`/takes/${take.id}/stream-url`)).data.url
    await client.post('/auth/magic-links', { email: user.email })
    const code = cluster.inbox.getSignInCode(user.email)
    const urls = [
      streamUrl, `/sign-in/${code}`, `/sign-in/${code}/`, `/sign-in/${code}%`, '/seat/SEATCODE',
      `/invite/${invite.token}`, `/invites/${invite.token}`, `/invites/${invite.token}/cover`
    ]

    for (const url of urls) await client.get(url)
    await waitForLogEntry(await client.get('/me'))

    const logText = JSON.stringify(server.logEntries)
    const signature = streamUrl.split('signature=')[1]
    const secrets = [token, invite.token, code, 'SEATCODE', signature, user.email]
    assert.deepEqual(secrets.filter(secret => logText.includes(secret)), [])
  })
})

describe('metrics', () => {
  const { metricsUrl } = server.logEntries.find(entry => entry.metricsUrl)

  test('count requests by route pattern', async () => {
    await anonymousClient.get('/invites/unknown')

    const { data } = await anonymousClient.get(metricsUrl)

    assert.match(data, /seconds_count\{method="GET",route="\/invites\/:token",status="404"\} 1/)
  })

  test('report queue lengths and free space', async () => {
    const { data } = await anonymousClient.get(metricsUrl)

    assert.match(data, /^takesheet_waiting_jobs\{queue="convert-take"\} 0$/m)
    assert.match(data, /^takesheet_media_free_bytes [1-9]\d+$/m)
  })

  test('are not on the public port', async () => {
    assert.equal((await anonymousClient.get('/metrics')).status, 404)
  })
})

describe('the OpenAPI document', () => {
  test("describes a route's body, response and authentication", async () => {
    const { data } = await anonymousClient.get('/openapi.json')

    const { requestBody, responses, security } = data.paths['/albums'].post
    assert.deepEqual(requestBody.content['application/json'].schema.required, ['id', 'title'])
    assert.deepEqual(Object.keys(responses), ['200', 'default'])
    assert.deepEqual(security, [{ sessionToken: [] }])
  })

  test('describes a binary body', async () => {
    const { data } = await anonymousClient.get('/openapi.json')

    const { content } = data.paths['/takes/{id}/source'].put.requestBody
    assert.deepEqual(Object.keys(content), ['application/octet-stream'])
  })
})
