import { randomUUID } from 'node:crypto'
import { mock } from 'node:test'
import { waitForDueJobs } from '#test/helpers/jobs/index.js'
import {
  createComment, createMember, createUploadingTake, getResponseData, setUpServer
} from '#test/helpers/server/index.js'

export function putPushToken ({ client }, fields) {
  return client.put('/me/push-token', { platform: 'ios', environment: 'production', ...fields })
}

export async function registerDevice (account, { token = randomUUID(), locale } = {}) {
  await getResponseData(putPushToken(account, { token, locale }))
  return token
}

/**
 * Sets up the server for one test file. Its push sender records each attempt, and returns the
 * token's entry in `resultsByToken` or else `sent`.
 */
export async function startPushSuite () {
  const attempts = []
  const resultsByToken = new Map()
  const testServer = await setUpServer()
  mock.method(testServer.context.pushSender, 'sendMessage', async ({ token }, message) => {
    attempts.push({ token, message })
    return resultsByToken.get(token) ?? { status: 'sent' }
  })

  /** Returns an `author` with a take, and another `member` whose device has `pushToken`. */
  async function createSharedTake ({ memberColumns, deviceLocale } = {}) {
    const author = await createUploadingTake(testServer, { durationMs: 100_000 })
    const member = await createMember(testServer, author, memberColumns)
    return { author, member, pushToken: await registerDevice(member, { locale: deviceLocale }) }
  }

  async function postComment ({ client, take }, fields) {
    const comment = await createComment(client, { takeId: take.id, atMs: 83_000, ...fields })
    await waitForDueJobs(testServer)
    return comment
  }

  function listMessages (pushToken) {
    return attempts.filter(({ token }) => token === pushToken).map(({ message }) => message)
  }

  return { testServer, resultsByToken, createSharedTake, postComment, listMessages }
}
