import assert from 'node:assert/strict'
import { test } from 'node:test'

import { LANGUAGES } from '@takesheet/common/i18n.js'

import { buildAppleAppSiteAssociation, buildAssetLinks } from '#server/web/app-associations.js'
import { LEGAL_PAGE_KEY_BY_PATH } from '#server/web/legal-pages.js'
import { createApiClient, setUpServer } from '#test/helpers/server/index.js'

const FINGERPRINTS = ['AB', '0F'].map(byte => Array(32).fill(byte).join(':'))

const testServer = await setUpServer({
  environment: {
    PUBLIC_URL: 'https://takesheet.example',
    ALTERNATE_LINK_URL: 'https://open.takesheet.example/',
    APP_STORE_URL: 'https://apple.example/takesheet',
    PLAY_STORE_URL: 'https://play.example/takesheet',
    APPLE_TEAM_ID: 'TEAM123456',
    ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINTS.join(', ').toLowerCase(),
    OPERATOR_EMAIL: 'Support <help@example.com>'
  }
})
const visitor = createApiClient(testServer.baseUrl)

await visitor.post('/auth/magic-links', { email: 'mara@example.com' })
const signInPath = `/sign-in/${await testServer.inbox.getSignInCode('mara@example.com')}`

async function getLinkUrl (linkText, requestOptions) {
  const { data } = await visitor.get(signInPath, requestOptions)
  return data.match(`href="([^"]*)">${linkText}<`)[1]
}

async function getPageLanguage (path, acceptLanguage) {
  const { data } = await visitor.get(path, { headers: { 'accept-language': acceptLanguage } })
  return data.match(/<html lang="(\w+)"/)[1]
}

test('opens the app through the alternate host', async () => {
  assert.equal(await getLinkUrl('Open in app'), `https://open.takesheet.example${signInPath}`)
})

test('opens the app through the public host from the alternate host', async () => {
  const url = await getLinkUrl('Open in app', { headers: { host: 'open.takesheet.example' } })

  assert.equal(url, `https://takesheet.example${signInPath}`)
})

test('links to both stores', async () => {
  assert.equal(await getLinkUrl('App Store'), 'https://apple.example/takesheet')
  assert.equal(await getLinkUrl('Google Play'), 'https://play.example/takesheet')
})

test('uses the most preferred language that has a translation', async () => {
  assert.equal(await getPageLanguage(signInPath, 'fi, en;q=0.5, et-EE;q=0.8'), 'et')
})

test('falls back to English', async () => {
  assert.equal(await getPageLanguage(signInPath, 'fi'), 'en')
})

test('prefers the language parameter to Accept-Language', async () => {
  assert.equal(await getPageLanguage('/terms?language=es', 'et'), 'es')
})

for (const path of Object.keys(LEGAL_PAGE_KEY_BY_PATH)) {
  for (const language of LANGUAGES) {
    test(`fills in every value of ${path} in ${language}`, async () => {
      const { data } = await visitor.get(path, { params: { language } })

      assert.match(data, /href="mailto:help@example.com"/)
      assert.doesNotMatch(data, /\{\{|undefined|\b(legal|web)\.\w/)
    })
  }
}

test('associates the three link types with the iOS app', async () => {
  const { data } = await visitor.get('/.well-known/apple-app-site-association')

  assert.deepEqual(data.applinks.details, [{
    appIDs: ['TEAM123456.app.takesheet'],
    components: [{ '/': '/invite/*' }, { '/': '/seat/*' }, { '/': '/sign-in/*' }]
  }])
})

test('associates the host with each signing certificate of the Android app', async () => {
  const { data } = await visitor.get('/.well-known/assetlinks.json')

  assert.deepEqual(data, [{
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: 'app.takesheet',
      sha256_cert_fingerprints: FINGERPRINTS
    }
  }])
})

test('names the variable that an association file lacks', () => {
  assert.throws(() => buildAppleAppSiteAssociation({}), /APPLE_TEAM_ID/)
  assert.throws(() => buildAssetLinks({}), /ANDROID_CERTIFICATE_FINGERPRINTS/)
})
