import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { sumNumbers } from '@takesheet/common/numbers.js'
import { DAY_MS } from '@takesheet/common/time.js'
import { buildStreamUrl } from '#server/playback/stream-url.js'
import {
  assertApiError, assertFields, createApiClient, createMember, createReadyTake, createTake,
  getBytes, getResponseData, setUpServer
} from '#test/helpers/server/index.js'

const testServer = await setUpServer()
const owner = await createReadyTake(testServer, { name: 'Võte 1/2 "live"' })
const takeUrl = `/takes/${owner.take.id}`
const aacBytes = await getResponseData(getBytes(owner.client, `${takeUrl}/stream`))
const anonymousClient = createApiClient(testServer.baseUrl)

async function createMemberWithStreamUrl () {
  const member = await createMember(testServer, owner)
  const { url } = await getResponseData(member.client.post(`${takeUrl}/stream-url`))
  return { ...member, url }
}

describe('the stream', () => {
  test('is the whole AAC copy, which no shared cache may store', async () => {
    const { headers } = await owner.client.head(`${takeUrl}/stream`)

    assertFields(headers, {
      'content-type': 'audio/mp4',
      'content-length': String(owner.take.aacByteCount),
      'cache-control': 'private, no-cache'
    })
  })

  const slicesByRange = { '100-199': [100, 200], '1000-': [1000], '-50': [-50] }
  for (const [range, slice] of Object.entries(slicesByRange)) {
    test(`serves the range ${range}`, async () => {
      const headers = { range: `bytes=${range}` }

      const { status, data } = await getBytes(owner.client, `${takeUrl}/stream`, headers)

      assert.equal(status, 206)
      assert.ok(data.equals(aacBytes.subarray(...slice)))
    })
  }

  for (const range of ['bytes=99999999-', 'bytes=9-1', 'bytes=a-b']) {
    test(`answers ${range} with 416 and the file's size`, async () => {
      const response = await owner.client.get(`${takeUrl}/stream`, { headers: { range } })

      assertApiError(response, 416, 'range_not_satisfiable')
      assert.equal(response.headers['content-range'], `bytes */${aacBytes.length}`)
    })
  }

  test('is refused before the take is ready', async () => {
    const take = await createTake(owner.client, { trackId: owner.track.id })

    assertApiError(await owner.client.get(`/takes/${take.id}/stream`), 409, 'take_not_ready')
  })

  test('ends when the album is deleted', async () => {
    const { client, album, take } = await createReadyTake(testServer)

    await client.delete(`/albums/${album.id}`)

    assertApiError(await client.get(`/takes/${take.id}/stream`), 404, 'not_found')
  })
})

describe('a signed URL', () => {
  test('plays without a token', async () => {
    const { url } = await createMemberWithStreamUrl()

    assert.ok((await getBytes(anonymousClient, url)).data.equals(aacBytes))
  })

  test('is valid for no other take', async () => {
    const { url } = await createMemberWithStreamUrl()
    const otherTake = await createTake(owner.client, { trackId: owner.track.id })

    const response = await anonymousClient.get(url.replace(owner.take.id, otherTake.id))

    assertApiError(response, 401, 'unauthorized')
  })

  test('cannot be extended', async () => {
    const { url } = await createMemberWithStreamUrl()

    const response = await anonymousClient.get(url.replace('expires=', 'expires=9'))

    assertApiError(response, 401, 'unauthorized')
  })

  test('expires', async () => {
    const session = await testServer.database('sessions').where({ userId: owner.user.id }).first()
    const claims = { takeId: owner.take.id, sessionId: session.id }

    const { url } = buildStreamUrl(testServer.config.signingSecret, claims, Date.now() - DAY_MS)

    assertApiError(await anonymousClient.get(url), 401, 'stream_url_expired')
  })

  test('ends with its session', async () => {
    const { client, url } = await createMemberWithStreamUrl()

    await client.delete('/auth/sessions/current')

    assertApiError(await anonymousClient.get(url), 401, 'unauthorized')
  })

  test('ends with the membership', async () => {
    const { user, url } = await createMemberWithStreamUrl()

    await owner.client.delete(`/albums/${owner.album.id}/members/${user.id}`)

    assertApiError(await anonymousClient.get(url), 404, 'not_found')
  })
})

describe('an export', () => {
  test("gives any member the AAC copy under the take's name", async () => {
    const { client } = await createMember(testServer, owner)

    const { data, headers } = await getBytes(client, `${takeUrl}/export?format=aac`)

    assert.ok(data.equals(aacBytes))
    assert.ok(headers['content-disposition'].includes(encodeURI('Võte 1_2 _live_.m4a')))
  })

  test('of the original is not compressed', async () => {
    const url = `${takeUrl}/export?format=original`

    const { headers } = await owner.client.get(url, { decompress: false })

    assert.equal(headers['content-length'], String(owner.take.receivedBytes))
  })

  test('of the original is refused to other members', async () => {
    const { client } = await createMember(testServer, owner)

    assertApiError(await client.get(`${takeUrl}/export?format=original`), 403, 'uploader_only')
  })

  test('stays open to an uploader who has left, even after the take is deleted', async () => {
    const uploader = await createReadyTake(testServer)
    const { client, user, album, take } = uploader
    const member = await createMember(testServer, uploader)
    await client.delete(`/albums/${album.id}/members/${user.id}`)
    await member.client.delete(`/takes/${take.id}`)

    const { headers } = await getBytes(client, `/takes/${take.id}/export?format=original`)

    assert.equal(headers['content-disposition'], 'attachment; filename="Take 1.wav"')
  })
})

describe("a take's analysis", () => {
  test('is compressed in transit', async () => {
    const { headers } = await owner.client.get(takeUrl, { decompress: false })

    assert.equal(headers['content-encoding'], 'gzip')
  })

  test('has a packet index that ends where the AAC copy ends', async () => {
    const { data } = await owner.client.get(`${takeUrl}/packet-index`)

    const sizes = new Uint16Array(Uint8Array.from(Buffer.from(data.packetSizes, 'base64')).buffer)
    assert.equal(data.dataOffset + sumNumbers(sizes), aacBytes.length)
  })

  test('has fine peaks for its one second', async () => {
    const { data } = await owner.client.get(`${takeUrl}/fine-peaks`)

    assert.equal(Buffer.from(data.peaks, 'base64').length, data.peaksPerSecond)
  })
})
