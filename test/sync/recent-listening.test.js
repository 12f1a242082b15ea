import assert from 'node:assert/strict'
import { test } from 'node:test'

import { startSession } from '#core/session/index.js'
import { createAppStore } from '#core/store.js'
import {
  createMember, createReadyTake, setUpServer, waitUntil
} from '#test/helpers/server/index.js'
import { createFakeServices } from '#test/helpers/services/index.js'

const testServer = await setUpServer()

test("the widget shows a bandmate's listening after launch", async context => {
  const owner = await createReadyTake(testServer)
  const bandmate = await createMember(testServer, owner, { displayName: 'Javi' })
  await bandmate.client.put(`/takes/${owner.take.id}/listening`, {})
  const services = createFakeServices({ serverUrl: testServer.baseUrl })
  const { store, startSagas } = createAppStore(services)
  context.after(startSagas())
  await waitUntil('the signed-out snapshot', () => services.device.systemSnapshot)

  store.dispatch(startSession({ token: owner.token, user: owner.user }))

  const { title, details } = await waitUntil(
    'a listening entry',
    () => services.device.systemSnapshot.bandWidget.entries[0]
  )
  assert.deepEqual([title, details[0].text], [owner.track.title, 'Javi · just now'])
})
