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
import { createContextPool } from './context-pool.js'
import { createDevice, VIEWPORTS } from './device.js'

const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/preview')
const EMPTY_PAGE_PATH = '/empty.html'

const PHONE_OPTIONS = {
  viewport: VIEWPORTS.standard,
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'UTC'
}

async function registerBuiltFiles (server) {
  server.register(fastifyStatic, { root: BUILD_DIRECTORY })
  server.get(EMPTY_PAGE_PATH, (request, reply) => reply.type('text/html').send(''))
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
    registerFiles: registerBuiltFiles,
    listEmails: () => server.inbox.messages,
    createTestSession: email => createTestSession(server.context, email)
  })
  const contextPool = createContextPool(browser, preview.url + EMPTY_PAGE_PATH)

  return {
    server,
    previewUrl: preview.url,
    openContext: contextPool.openContext,
    /** Has the signature that `seedDatabase` takes. */
    createClient: email => createSignedInClient(server.context, server.baseUrl, email),

    /** `user` is anything with an `email`. Other options are those of Playwright's newContext. */
    async openDevice ({ user, ...contextOptions } = {}) {
      const context = await contextPool.getSharedContext({ ...PHONE_OPTIONS, ...contextOptions })
      return createDevice({ context, previewUrl: preview.url, email: user?.email })
    },

    closeDevices: contextPool.closePages,

    async stopHarness () {
      await closeBrowser()
      await preview.stopServer()
      await server.stopServer()
    }
  }
}
