// The server's pages and the sign-in email.
import { MARA } from '#dev/seed/test-logins.js'
import { renderSignInEmail } from '#server/emails/sign-in-email.js'
import { createTeacher, endSubscription } from '#test/helpers/billing/fixtures.js'
import { createAlbum, createInvite, createTestUser } from '#test/helpers/server/index.js'

import { LONG_NAME, LONG_TITLE, UNKNOWN_TOKEN } from '../sample-data.js'

const IN_APP_USER_AGENT = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Instagram 350.0'

async function openBrowser ({ harness, contextOptions, hasLargeText, captureScreen }, overrides) {
  const context = await harness.openContext({ ...contextOptions, ...overrides })
  const page = await context.newPage()

  async function capturePage (path, name) {
    await page.goto(harness.server.baseUrl + path)
    if (hasLargeText) await page.locator('html').evaluate(root => { root.style.fontSize = '130%' })
    await captureScreen({ page }, name)
  }

  return { page, capturePage }
}

async function createSeededInvite (harness) {
  const client = await harness.createClient(MARA.email)
  const { data: { albums } } = await client.get('/albums')
  return createInvite(client, albums[0].id)
}

export async function captureInvitePages (scene) {
  const { page, capturePage } = await openBrowser(scene)
  const { token } = await createSeededInvite(scene.harness)
  await capturePage(`/invite/${token}`, 'invite')
  await page.getByRole('contentinfo').scrollIntoViewIfNeeded()
  await scene.captureScreen({ page }, 'invite-end')
  await capturePage(`/invite/${UNKNOWN_TOKEN}`, 'invite-invalid')

  const { client } = await createTestUser(scene.harness.server, { displayName: LONG_NAME })
  const album = await createAlbum(client, { title: LONG_TITLE })
  const invite = await createInvite(client, album.id)
  await capturePage(`/invite/${invite.token}`, 'invite-long-title')
  await scene.harness.server.database('invites')
    .where({ albumId: album.id })
    .update({ expiresAt: new Date() })
  await capturePage(`/invite/${invite.token}`, 'invite-expired')
}

export async function captureInAppBrowser (scene) {
  const { capturePage } = await openBrowser(scene, { userAgent: IN_APP_USER_AGENT })
  const { token } = await createSeededInvite(scene.harness)
  await capturePage(`/invite/${token}`, 'in-app-browser')
}

export async function captureSignInPages (scene) {
  const { server } = scene.harness
  const { capturePage } = await openBrowser(scene)
  const { user: { email }, client } = await createTestUser(server)
  await client.post('/auth/magic-links', { email })
  await capturePage(`/sign-in/${server.inbox.getSignInCode(email)}`, 'sign-in')
  await capturePage(`/sign-in/${UNKNOWN_TOKEN}`, 'sign-in-invalid')
}

export async function captureSeatPages (scene) {
  const { server } = scene.harness
  const { capturePage } = await openBrowser(scene)
  const teacher = await createTeacher(server)
  await capturePage(`/seat/${teacher.code}`, 'seat')
  await endSubscription(server, teacher)
  await capturePage(`/seat/${teacher.code}`, 'seat-ended')
  await capturePage('/seat/K7QM', 'seat-invalid')
}

export async function captureLegalPages (scene) {
  const { capturePage } = await openBrowser(scene)
  for (const name of ['privacy', 'terms', 'delete-account']) await capturePage(`/${name}`, name)
}

export async function captureEmail (scene) {
  const { page } = await openBrowser(scene)
  const url = `https://takesheet.example/sign-in/${UNKNOWN_TOKEN}`
  const { html } = await renderSignInEmail({ language: scene.t.lng, url, code: UNKNOWN_TOKEN })
  await page.setContent(html)
  await scene.captureScreen({ page }, 'email')
}
