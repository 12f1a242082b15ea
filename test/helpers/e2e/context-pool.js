import assert from 'node:assert/strict'

const ACTION_TIMEOUT_MS = 60_000
const PERMISSIONS = ['microphone', 'clipboard-read', 'clipboard-write']

/** Owns the contexts of `browser`. `emptyPageUrl` is an empty page on the phones' origin. */
export function createContextPool (browser, emptyPageUrl) {
  const pageErrors = []
  const emptyPagesByKey = new Map()

  /** Returns a browser profile with storage of its own, whose uncaught errors fail the test. */
  async function openContext (contextOptions) {
    const context = await browser.newContext({ permissions: PERMISSIONS, ...contextOptions })
    context.setDefaultTimeout(ACTION_TIMEOUT_MS)
    context.on('weberror', webError => {
      // A test that times out because of this error reports only its timeout.
      console.error(webError.error())
      pageErrors.push(webError.error().message)
    })
    return context
  }

  async function openEmptyPage (contextOptions) {
    const context = await openContext(contextOptions)
    const page = await context.newPage()
    await page.goto(emptyPageUrl)
    return page
  }

  /**
   * Phones keep their storage apart by device id, so those with equal options share a context. Its
   * empty page keeps the renderer process and the compiled app, which halves the cost of a launch.
   */
  async function getSharedContext (contextOptions) {
    const key = JSON.stringify(contextOptions)
    if (!emptyPagesByKey.has(key)) emptyPagesByKey.set(key, openEmptyPage(contextOptions))
    return (await emptyPagesByKey.get(key)).context()
  }

  /** Closes what a test has opened, and fails if a page had an uncaught error. */
  async function closePages () {
    const errorMessages = [...pageErrors]
    const emptyPages = await Promise.all(emptyPagesByKey.values())
    const pages = browser.contexts().flatMap(context => context.pages())
    await Promise.all(pages.filter(page => !emptyPages.includes(page)).map(page => page.close()))
    const unusedContexts = browser.contexts().filter(context => context.pages().length === 0)
    await Promise.all(unusedContexts.map(context => context.close()))
    pageErrors.length = 0
    assert.deepEqual(errorMessages, [])
  }

  return { openContext, getSharedContext, closePages }
}
