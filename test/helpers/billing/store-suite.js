import { after } from 'node:test'
import { createReceiptVerifier } from '#server/billing/receipt-verifier.js'
import { waitForDueJobs } from '#test/helpers/jobs/index.js'
import { startFakeAppStore } from '#test/helpers/platforms/fake-app-store.js'
import { startFakePlayStore } from '#test/helpers/platforms/fake-play-store.js'
import { createTestUser, getResponseData, startTestServer } from '#test/helpers/server/index.js'

export function postAppStorePurchase ({ client }, { receipt }) {
  return client.post('/billing/verify', { store: 'app_store', receipt })
}

export function postPlayPurchase ({ client }, { token }) {
  return client.post('/billing/verify', { store: 'play_store', receipt: token })
}

/** Starts a server whose real receipt verifier calls loopback stand-ins for the two stores. */
export async function startStoreSuite () {
  const appStore = await startFakeAppStore()
  const playStore = await startFakePlayStore()
  const receiptVerifier = createReceiptVerifier(
    { ...appStore.config, ...playStore.config },
    { ...appStore.endpoints, playUrl: playStore.url }
  )
  const testServer = await startTestServer({ receiptVerifier })

  after(async () => {
    await testServer.stopServer()
    appStore.stopServer()
    playStore.stopServer()
  })

  async function createAppStoreSubscriber (fields) {
    const account = await createTestUser(testServer)
    const purchase = await appStore.createPurchase({ appAccountToken: account.user.id, ...fields })
    await getResponseData(postAppStorePurchase(account, purchase))
    return { ...account, purchase }
  }

  async function createPlaySubscriber (fields) {
    const account = await createTestUser(testServer)
    const purchase = playStore.createPurchase({ userId: account.user.id, ...fields })
    await getResponseData(postPlayPurchase(account, purchase))
    await waitForDueJobs(testServer)
    return { ...account, purchase }
  }

  return { testServer, appStore, playStore, createAppStoreSubscriber, createPlaySubscriber }
}
