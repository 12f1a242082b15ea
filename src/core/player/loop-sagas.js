// Stores each take's loop, so that it persists across a restart.
import { call, getContext, put } from 'redux-saga/effects'

import { readStoredFile, writeCachedList } from '#core/storage/index.js'
import { getService, watchState } from '#core/utils/saga-effects.js'

import { selectLoopsByTakeId, setStoredLoops } from './slice.js'

export function * loadLoops () {
  const fileSystem = yield call(getService, 'fileSystem')
  const { paths } = yield getContext('storage')
  const entries = yield call(readStoredFile, fileSystem, paths.loopsPath)
  if (entries) yield put(setStoredLoops(Object.fromEntries(entries)))
}

function * saveLoops (loopsByTakeId) {
  const fileSystem = yield call(getService, 'fileSystem')
  const { paths } = yield getContext('storage')
  const entries = Object.entries(loopsByTakeId).filter(([, loop]) => loop)
  yield call(writeCachedList, fileSystem, paths.loopsPath, entries)
}

export function * watchLoops () {
  yield call(watchState, selectLoopsByTakeId, saveLoops)
}
