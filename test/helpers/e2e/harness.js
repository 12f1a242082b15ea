/* global window */
import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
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
import { createPagePool } from './page-pool.js'

const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/preview')

const PHONE_OPTIONS = {
  viewport: VIEWPORTS.standard,
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'UTC'
}

async function registerBuiltFiles (server) {
  server.register(fastifyStatic, { root: BUILD_DIRECTORY, maxAge: '1d', immutable: true })
}

/** Starts a real server on a database of its own, the built preview, and Chromium. */
export async function startHarness ({ environment, ...browserOptions } = {}) {
  assert.ok(existsSync(BUILD_DIRECTORY), 'build/preview is missing: run node cli/build-preview.js')

  const pushRelay = createPushRelay()
  const [server, { browser, closeBrowser }] = await Promise.all([
    startTestServer({
      ...createFakePlatforms(pushRelay), shouldCacheConversions: false, environment
    }),
    launchBrowser(browserOptions)
  ])
  const preview = await startPreviewServer({
    port: 0,
    apiUrl: server.baseUrl,
    pushRelay,
    registerFiles: registerBuiltFiles,
    listEmails: () => server.inbox.messages,
    createTestSession: email => createTestSession(server.context, email)
  })
  const pagePool = createPagePool(browser, `${preview.url}/phone.html`)

  return {
    server,
    previewUrl: preview.url,
    openContext: pagePool.openContext,
    /** Has the signature that `seedDatabase` takes. */
    createClient: email => createSignedInClient(server.context, server.baseUrl, email),

    /** `user` is anything with an `email`. Other options are those of Playwright's newContext. */
    async openDevice ({ user, ...contextOptions } = {}) {
      const page = await pagePool.acquirePage({ ...PHONE_OPTIONS, ...contextOptions })
      const deviceId = randomUUID()
      await page.evaluate(options => window.launchPhone(options), { deviceId, email: user?.email })
      return createDevice(page, deviceId)
    },

    closeDevices: pagePool.releasePages,

    async stopHarness () {
      await closeBrowser()
      await preview.stopServer()
      await server.stopServer()
    }
  }
}
