import assert from 'node:assert/strict'
import { test } from 'node:test'

import { configureStore } from '@reduxjs/toolkit'
import { runSaga } from 'redux-saga'

import { deviceSlice, selectIsSystemDialogOpen } from '#core/device/index.js'
import { callSystemDialog } from '#core/device/system-dialog.js'

function startDialog (openDialog) {
  const store = configureStore({ reducer: { device: deviceSlice.reducer } })
  const task = runSaga({ dispatch: store.dispatch, onError () {} }, callSystemDialog, openDialog)
  return { result: task.toPromise(), isOpen: () => selectIsSystemDialogOpen(store.getState()) }
}

test('a system dialog counts as open until it returns its result', async () => {
  const { result, isOpen } = startDialog(async () => 'photo.jpg')
  const wasOpen = isOpen()

  assert.equal(await result, 'photo.jpg')
  assert.deepEqual([wasOpen, isOpen()], [true, false])
})

test('a system dialog that fails counts as closed', async () => {
  const { result, isOpen } = startDialog(() => Promise.reject(new Error('picker failed')))

  await assert.rejects(result, /picker failed/)
  assert.equal(isOpen(), false)
})
