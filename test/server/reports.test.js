import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import {
  assertApiError, createTestUser, createUserWithTrack, getResponseData, startTestServer
} from '#test/helpers/server/index.js'

const OPERATOR_EMAIL = 'operator@example.com'

const testServer = await startTestServer({ environment: { OPERATOR_EMAIL } })
after(() => testServer.stopServer())

function postReport ({ client, album }) {
  return client.post(`/albums/${album.id}/reports`, { reason: 'Not their song' })
}

test('mails the album, the reporter and the reason to the operator', async () => {
  const { client, album, user } = await createUserWithTrack(testServer)

  await getResponseData(postReport({ client, album }))

  assert.equal(
    testServer.inbox.findLastMessage(OPERATOR_EMAIL).text,
    `Album: ${album.id} "Demos"\nReporter: ${user.id} "Test User"\n\nNot their song\n`
  )
})

test('answers 404 for a user who is not a member', async () => {
  const { album } = await createUserWithTrack(testServer)
  const { client } = await createTestUser(testServer)

  assertApiError(await postReport({ client, album }), 404, 'not_found')
})

test("refuses a user's eleventh report within an hour", async () => {
  const reporter = await createUserWithTrack(testServer)
  await Promise.all(Array.from({ length: 10 }, () => getResponseData(postReport(reporter))))

  assertApiError(await postReport(reporter), 429, 'rate_limited')
})
