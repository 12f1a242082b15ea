import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'
import path from 'node:path'

import fastifyStatic from '@fastify/static'

import { PROJECT_DIRECTORY } from '#dev/environment.js'
import { createFakePlatforms } from '#dev/server/platform-fakes.js'
import { startPreviewServer } from '#dev/server/preview-server.js'
import { createPushRelay } from '#dev/server/push-relay.js'
import { createSignedInClient, createTestSession } from '#dev/server/test-sessions.js'
import { startTestServer } from '#test/helpers/server/index.js'

import { launchBrowser } from './browser.js'
import { createDevice, VIEWPORTS } from './device.js'

const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/preview')
const ACTION_TIMEOUT_MS = 60_000

const PHONE_CONTEXT_OPTIONS = {
  viewport: VIEWPORTS.standard,
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'UTC'
}

/** Starts a real server on a database of its own, the built preview, and Chromium. */
export async function startHarness ({ microphoneWav, ...serverOptions } = {}) {
  assert.ok(existsSync(BUILD_DIRECTORY), 'build/preview is missing: run node cli/build-preview.js')

  const pushRelay = createPushRelay()
  const [server, { browser, closeBrowser }] = await Promise.all([
    startTestServer({
      ...createFakePlatforms(pushRelay), shouldCacheConversions: false, ...serverOptions
    }),
    launchBrowser(microphoneWav)
  ])
  const preview = await startPreviewServer({
    port: 0,
    apiUrl: server.baseUrl,
    pushRelay,
    registerFiles: async instance => instance.register(fastifyStatic, { root: BUILD_DIRECTORY }),
    listEmails: () => server.inbox.messages,
    createTestSession: email => createTestSession(server.context, email)
  })
  const pageErrors = []

  /** Returns a browser profile with storage of its own, whose uncaught errors fail the test. */
  async function openContext (contextOptions) {
    const permissions = ['microphone', 'clipboard-read', 'clipboard-write']
    const context = await browser.newContext({ permissions, ...contextOptions })
    context.setDefaultTimeout(ACTION_TIMEOUT_MS)
    context.on('weberror', webError => {
      // A test that times out because of this error reports only its timeout.
      console.error(webError.error())
      pageErrors.push(webError.error().message)
    })
    return context
  }

  return {
    server,
    previewUrl: preview.url,
    openContext,
    /** Has the signature that `seedDatabase` takes. */
    createClient: email => createSignedInClient(server.context, server.baseUrl, email),

    /** `user` is anything with an `email`. Other options are those of Playwright's newContext. */
    async openDevice ({ user, ...contextOptions } = {}) {
      return createDevice({
        context: await openContext({ ...PHONE_CONTEXT_OPTIONS, ...contextOptions }),
        previewUrl: preview.url,
        email: user?.email
      })
    },

    /** Closes every device, and fails if one of them had an uncaught error. */
    async closeDevices () {
      const errorMessages = [...pageErrors]
      await Promise.all(browser.contexts().map(context => context.close()))
      pageErrors.length = 0
      assert.deepEqual(errorMessages, [])
    },

    async stopHarness () {
      await closeBrowser()
      await preview.stopServer()
      await server.stopServer()
    }
  }
}
