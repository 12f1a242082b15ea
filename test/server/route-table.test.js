// Walks every registered route, so a new route is covered without a change to this file. Requests
// are built from the routes' schemas.
import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { subscribe, unsubscribe } from 'node:diagnostics_channel'
import { describe, test } from 'node:test'
import cors from '@fastify/cors'
import {
  assertApiError, assertInvalidField, createApiClient, createComment, createReadyTake,
  createUploadingTake, getSnapshot, putPicture, setUpServer
} from '#test/helpers/server/index.js'

const EXPECTED_PUBLIC_API_ROUTES = [
  'GET /health',
  'GET /health/live',
  'GET /invites/:token',
  'GET /invites/:token/cover',
  'POST /auth/magic-links',
  'POST /auth/nonces',
  'POST /auth/platform-sessions',
  'POST /auth/sessions'
]

const VALID_VALUES = {
  email: 'mara@example.com', locale: 'en', timeZone: 'UTC', recordedAt: '2026-02-03T04:05:06Z'
}
const INVALID_FOR_EVERY_FIELD = ['a\0b', 'a\ud800b', { nested: true }, [[]]]
const EXTREME_VALUES = [
  null, true, -1, 0.5, 2 ** 31, 1e308, '', ' ', 'x'.repeat(30_000), "?' --",
  `urn:uuid:${randomUUID()}`, '0000-01-01T00:00:00Z', '2026-02-30T00:00:00Z',
  '2016-12-31T23:59:60Z', '2026-01-01T00:00:00+23:59'
]

const routes = []

function collectRoutes ({ fastify }) {
  fastify.addHook('onRoute', ({ method, url, config = {}, schema = {} }) => {
    if (['HEAD', 'OPTIONS'].includes(method)) return
    routes.push({ name: `${method} ${url}`, method, url, schema, isPublic: config.isPublic })
  })
}

subscribe('fastify.initialization', collectRoutes)
const testServer = await setUpServer({ prepareServer: server => server.register(cors) })
unsubscribe('fastify.initialization', collectRoutes)

const owner = await addComment(await createReadyTake(testServer))
await putPicture(owner.client, `/albums/${owner.album.id}/cover`)
await putPicture(owner.client, '/me/avatar')
const nonMember = await addComment(await createUploadingTake(testServer))
const anonymousClient = createApiClient(testServer.baseUrl)
const apiRoutes = routes.filter(route => !route.schema.hide)

async function addComment (library) {
  return { ...library, comment: await createComment(library.client, { takeId: library.take.id }) }
}

function buildValidValue (field, schema, library) {
  const entity = library[field.replace(/Id$/, '')]
  if (field.endsWith('Id') && entity) return entity.id
  if (field === 'id') return randomUUID()
  const valuesByType = { string: 'text', number: 1, integer: 1, boolean: true, array: [] }
  return VALID_VALUES[field] ?? schema.enum?.[0] ?? valuesByType[schema.type]
}

/** Returns an axios request whose ids name the album, track, take and comment of `library`. */
function buildRequest ({ method, url, schema }, library, { params, body } = {}) {
  const entity = library[url.split('/')[1].replace(/s$/, '')]
  const allParams = { id: entity?.id, ...params }
  const path = url.replace(/:(\w+)/g, (_, name) => allParams[name] ?? library.user.id)
  if (!schema.body) return { method, url: path }

  const { required, anyOf, properties } = schema.body
  const entries = [...required, ...anyOf?.[0].required ?? []].map(field => {
    return [field, buildValidValue(field, properties[field], library)]
  })
  return { method, url: path, data: { ...Object.fromEntries(entries), ...body } }
}

function listParameterNames (route) {
  return [...route.url.matchAll(/:(\w+)/g)].map(match => match[1])
}

function refersToAlbum (route) {
  const fields = [...listParameterNames(route), ...route.schema.body?.required ?? []]
  return route.url.includes(':id') || fields.some(field => /^(album|track|take)Id$/.test(field))
}

test('only the expected API routes are public', () => {
  const names = apiRoutes.filter(route => route.isPublic).map(route => route.name)

  assert.deepEqual(names.sort(), EXPECTED_PUBLIC_API_ROUTES)
})

test('every API route declares a summary and a response schema', () => {
  const undeclaredRoutes = apiRoutes.filter(({ schema }) => !schema.summary || !schema.response)

  assert.deepEqual(undeclaredRoutes.map(route => route.name), [])
})

describe('a request without a valid token gets 401', () => {
  const unknownTokenClient = createApiClient(testServer.baseUrl, 'unknown')

  for (const route of routes.filter(route => !route.isPublic)) {
    test(route.name, async () => {
      const request = buildRequest(route, owner)

      assertApiError(await anonymousClient.request(request), 401, 'unauthorized')
      assertApiError(await unknownTokenClient.request(request), 401, 'unauthorized')
    })
  }
})

describe('a non-member gets 404 and changes nothing', () => {
  for (const route of routes.filter(refersToAlbum)) {
    test(route.name, async () => {
      const expectedSnapshot = await getSnapshot(owner.client, owner.album.id)

      const response = await nonMember.client.request(buildRequest(route, owner))

      assertApiError(response, 404, 'not_found')
      assert.deepEqual(await getSnapshot(owner.client, owner.album.id), expectedSnapshot)
    })
  }
})

describe("a create that reuses someone else's id gets 409 and reveals nothing", () => {
  for (const route of routes.filter(route => route.schema.body?.properties.id)) {
    test(route.name, async () => {
      const { id } = owner[route.url.slice(1, -1)]
      const request = buildRequest(route, nonMember, { body: { id } })

      const { status, data } = await nonMember.client.request(request)

      assert.equal(status, 409)
      assert.deepEqual(data, { code: 'id_conflict', message: `id ${id} is already in use` })
    })
  }
})

describe('invalid input', () => {
  for (const route of apiRoutes.filter(route => route.schema.body)) {
    const { required, properties } = route.schema.body

    test(`${route.name} names an invalid or missing field`, async () => {
      for (const field of Object.keys(properties)) {
        const missingValues = required.includes(field) ? [undefined] : []
        for (const value of [...INVALID_FOR_EVERY_FIELD, ...missingValues]) {
          const request = buildRequest(route, owner, { body: { [field]: value } })

          assertInvalidField(await owner.client.request(request), field)
        }
      }
    })

    test(`${route.name} refuses a body that is not a JSON object`, async () => {
      for (const text of ['', '{"id":', 'null', '[]', '"text"', '{"__proto__":{}}']) {
        const response = await owner.client.request({
          ...buildRequest(route, owner),
          data: Buffer.from(text),
          headers: { 'content-type': 'application/json' }
        })

        assertInvalidField(response, 'body')
      }
    })

    test(`${route.name} answers no extreme value with a server error`, async () => {
      const library = await addComment(await createUploadingTake(testServer))
      for (const field of Object.keys(properties)) {
        for (const value of EXTREME_VALUES) {
          const request = buildRequest(route, library, { body: { [field]: value } })

          const { status } = await library.client.request(request)

          assert.ok(status < 500, `${field} = ${String(value).slice(0, 40)} returned ${status}`)
        }
      }
    })
  }

  for (const route of apiRoutes) {
    for (const name of listParameterNames(route).filter(name => /id$/i.test(name))) {
      test(`${route.name} names a malformed ${name}`, async () => {
        for (const value of ['42', '%00', `urn:uuid:${randomUUID()}`]) {
          const request = buildRequest(route, owner, { params: { [name]: value } })

          assertInvalidField(await owner.client.request(request), name)
        }
      })
    }
  }

  test('no path parameter causes a server error', async () => {
    for (const route of routes) {
      for (const name of listParameterNames(route)) {
        for (const value of ['%00', '%ED%A0%80', '%', '%20', 'x'.repeat(500)]) {
          const request = buildRequest(route, owner, { params: { [name]: value } })

          const { status } = await owner.client.request(request)

          assert.ok(status < 500, `${route.name} with ${name} = ${value} returned ${status}`)
        }
      }
    }
  })
})

describe('a plugin that the entry point adds after buildServer', () => {
  const origin = 'http://localhost:5173'

  test('answers a preflight request to an authenticated route', async () => {
    const headers = { origin, 'access-control-request-method': 'POST' }

    assert.equal((await anonymousClient.options('/albums', { headers })).status, 204)
  })

  test('sets its headers on a 401', async () => {
    const response = await anonymousClient.get('/me', { headers: { origin } })

    assert.deepEqual([response.status, response.headers['access-control-allow-origin']], [401, '*'])
  })
})
