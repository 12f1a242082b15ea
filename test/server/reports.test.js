import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { describe, test } from 'node:test'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import { waitForDueJobs } from '#test/helpers/jobs/index.js'
import {
  assertApiError, createTestUser, createUploadingTake, createUserWithTrack, getResponseData,
  setUpServer
} from '#test/helpers/server/index.js'

const OPERATOR_EMAIL = 'operator@example.com'
const REMOVE_COMMAND_PATH = fileURLToPath(import.meta.resolve('#server/remove.js'))

const testServer = await setUpServer({ environment: { OPERATOR_EMAIL } })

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

describe("the operator's remove command", () => {
  async function runRemoveCommand (type, id) {
    const args = [REMOVE_COMMAND_PATH, type, id]
    await promisify(execFile)(process.execPath, args, { env: testServer.variables })
    await waitForDueJobs(testServer)
  }

  test('erases an album without leaving it in Recently deleted', async () => {
    const { client, album } = await createUploadingTake(testServer)

    await runRemoveCommand('album', album.id)

    assert.deepEqual((await client.get('/albums')).data.albums, [])
    assert.deepEqual((await client.get('/me/deleted')).data.items, [])
  })

  test('deletes an account by its email address, ignoring case', async () => {
    const { client, user } = await createUploadingTake(testServer)

    await runRemoveCommand('account', user.email.toUpperCase())

    assertApiError(await client.get('/me'), 401, 'unauthorized')
  })

  test('fails for an id that does not exist', async () => {
    await assert.rejects(runRemoveCommand('album', randomUUID()), { stderr: /does not exist/ })
  })
})
