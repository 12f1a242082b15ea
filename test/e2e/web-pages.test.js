import assert from 'node:assert/strict'
import { test } from 'node:test'

import axe from 'axe-core'

import { MAX_ALBUM_TITLE_LENGTH, MAX_DISPLAY_NAME_LENGTH } from '@takesheet/common/limits.js'

import { setUpHarness, VIEWPORTS } from '#test/helpers/e2e/index.js'
import { createAlbum, createInvite, createTestUser } from '#test/helpers/server/index.js'

const harness = await setUpHarness()
const { baseUrl, inbox } = harness.server

const displayName = 'M'.repeat(MAX_DISPLAY_NAME_LENGTH)
const { client, user } = await createTestUser(harness.server, { displayName })
const album = await createAlbum(client, { title: 'W'.repeat(MAX_ALBUM_TITLE_LENGTH) })
const invite = await createInvite(client, album.id)
await client.post('/auth/magic-links', { email: user.email })
const signInCode = await inbox.getSignInCode(user.email)

const PATH_BY_PAGE_NAME = {
  invite: `/invite/${invite.token}`,
  'sign-in': `/sign-in/${signInCode}`,
  'invalid link': '/invite/unknown',
  privacy: '/privacy'
}

async function openPage (path, contextOptions) {
  const context = await harness.openContext({ viewport: VIEWPORTS.small, ...contextOptions })
  const page = await context.newPage()
  await page.goto(baseUrl + path)
  await page.evaluate(() => document.fonts.ready)
  return page
}

for (const [pageName, path] of Object.entries(PATH_BY_PAGE_NAME)) {
  test(`the ${pageName} page fits a small phone in Spanish`, async () => {
    const page = await openPage(path, { locale: 'es' })

    const contentWidth = await page.evaluate(() => document.documentElement.scrollWidth)

    assert.equal(contentWidth, VIEWPORTS.small.width)
  })
}

for (const colorScheme of ['light', 'dark']) {
  test(`the invite page has no accessibility violation in ${colorScheme} mode`, async () => {
    const page = await openPage(PATH_BY_PAGE_NAME.invite, { colorScheme })
    await page.evaluate(axe.source)

    const { violations } = await page.evaluate(() => window.axe.run({ preload: false }))

    assert.deepEqual(violations.map(violation => violation.id), [])
  })
}

test('a page loads its three fonts under the content security policy', async () => {
  const page = await openPage(PATH_BY_PAGE_NAME.privacy)

  const statuses = await page.evaluate(() => [...document.fonts].map(font => font.status))

  assert.deepEqual(statuses, ['loaded', 'loaded', 'loaded'])
})

test('Copy code puts the sign-in code on the clipboard', async () => {
  const page = await openPage(PATH_BY_PAGE_NAME['sign-in'])

  await page.getByRole('button', { name: 'Copy code' }).click()
  await page.getByRole('button', { name: 'Copied' }).waitFor()

  assert.equal(await page.evaluate(() => navigator.clipboard.readText()), signInCode)
})
