// Runs the production entry point with no Apple or Google credentials.
import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { PRO_PRODUCT_ID } from '@takesheet/common/plans.js'
import { buildFakePurchase } from '#test/helpers/billing/fake-billing-service.js'
import { getPlan } from '#test/helpers/billing/fixtures.js'
import {
  assertApiError, createApiClient, createTestUser, getResponseData
} from '#test/helpers/server/index.js'
import { createTestCluster } from '#test/helpers/server/test-cluster.js'

const cluster = await createTestCluster()
after(() => cluster.removeCluster())
const serverProcess = await cluster.startProcess()

for (const store of ['app_store', 'play_store']) {
  test(`approves no ${store} purchase`, async () => {
    const { client, user } = await createTestUser(serverProcess)
    const purchase = { ...buildFakePurchase(PRO_PRODUCT_ID, user.id), store }

    const response = await client.post('/billing/verify', purchase)

    assertApiError(response, 503, 'store_unavailable')
    assert.equal(await getPlan({ client }), 'free')
  })
}

for (const provider of ['apple', 'google']) {
  test(`approves no ${provider} sign-in`, async () => {
    const client = createApiClient(serverProcess.baseUrl)
    const { nonce } = await getResponseData(client.post('/auth/nonces'))
    const credential = { provider, nonce, identityToken: JSON.stringify({ subject: '1', nonce }) }

    const response = await client.post('/auth/platform-sessions', credential)

    assertApiError(response, 503, 'service_unavailable')
  })
}

for (const platform of ['ios', 'android']) {
  test(`refuses an ${platform} push token`, async () => {
    const { client } = await createTestUser(serverProcess)

    const response = await client.put('/me/push-token', { token: 'a1b2', platform })

    assertApiError(response, 503, 'service_unavailable')
  })
}
