/* global window */
import assert from 'node:assert/strict'
import { isDeepStrictEqual } from 'node:util'

const ACTION_TIMEOUT_MS = 60_000
const PERMISSIONS = ['microphone', 'clipboard-read', 'clipboard-write']

/** Chromium uses the first touch after a fling to stop it, and sends no click for that touch. */
async function stopFling (page) {
  const cdpSession = await page.context().newCDPSession(page)
  const touchPoints = [{ x: 1, y: 1 }]
  await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints })
  await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] })
  await cdpSession.detach()
}

async function resetPage (page) {
  await page.evaluate(() => window.phone.stopPhone())
  await stopFling(page)
  await page.unrouteAll({ behavior: 'ignoreErrors' })
}

/**
 * Owns the pages of `browser`. Loading and compiling the app costs more than most tests, so a page
 * at `phoneUrl` serves one phone after another. Phones keep their storage apart by device id.
 */
export function createPagePool (browser, phoneUrl) {
  const pageErrors = []
  const idleEntries = []
  const activeEntries = []
  const testContexts = []

  async function createContext (contextOptions) {
    const context = await browser.newContext({ permissions: PERMISSIONS, ...contextOptions })
    context.setDefaultTimeout(ACTION_TIMEOUT_MS)
    context.on('weberror', webError => {
      // A test that times out because of this error reports only its timeout.
      console.error(webError.error())
      pageErrors.push(webError.error().message)
    })
    return context
  }

  /** Returns a browser profile with storage of its own, which `releasePages` closes. */
  async function openContext (contextOptions) {
    const context = await createContext(contextOptions)
    testContexts.push(context)
    return context
  }

  /** A page has its own context, because Chromium draws a background tab once a second. */
  async function createEntry (contextOptions) {
    const context = await createContext(contextOptions)
    const page = await context.newPage()
    await page.goto(phoneUrl)
    return { page, contextOptions }
  }

  /** Returns a page at `phoneUrl` that runs no phone. */
  async function acquirePage ({ viewport, ...contextOptions }) {
    const index =
      idleEntries.findIndex(entry => isDeepStrictEqual(entry.contextOptions, contextOptions))
    const entry = index === -1 ? await createEntry(contextOptions) : idleEntries.splice(index, 1)[0]
    activeEntries.push(entry)
    await entry.page.setViewportSize(viewport)
    return entry.page
  }

  /** Stops what a test has opened, and fails if a page had an uncaught error. */
  async function releasePages () {
    const entries = activeEntries.splice(0)
    await Promise.all(testContexts.splice(0).map(context => context.close()))
    await Promise.all(entries.map(entry => resetPage(entry.page)))
    idleEntries.unshift(...entries)
    assert.deepEqual(pageErrors.splice(0), [])
  }

  return { openContext, acquirePage, releasePages }
}
