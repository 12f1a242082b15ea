import isDeepEqual from 'fast-deep-equal'
import { buffers, eventChannel } from 'redux-saga'
import { call, delay, getContext, race, select, take as takeAction } from 'redux-saga/effects'

const RESTART_DELAY_MS = 1000

export function * getService (name) {
  const services = yield getContext('services')
  return services[name]
}

/** Blocks until `selector` returns a truthy value, and returns that value. */
export function * waitForState (selector, ...selectorArguments) {
  while (true) {
    const value = yield select(selector, ...selectorArguments)
    if (value) return value
    yield takeAction('*')
  }
}

export function * waitForChange (selector, previousValue) {
  yield call(waitForState, state => selector(state) !== previousValue)
}

/** Calls `handleValue` with the selected value, now and after changes. Calls never overlap. */
export function * watchState (selector, handleValue) {
  while (true) {
    const value = yield select(selector)
    yield call(handleValue, value)
    yield call(waitForChange, selector, value)
  }
}

/** Like `watchState`, but compares values deeply, and a change cancels the call in progress. */
export function * watchLatestState (selector, handleValue) {
  while (true) {
    const value = yield select(selector)
    const changeEffect = call(waitForState, state => !isDeepEqual(selector(state), value))
    // Listed first, so that it sees a change before any watcher inside `handleValue` does.
    yield race([changeEffect, call(handleValue, value)])
    yield changeEffect
  }
}

/** Starts `saga` whenever `selector` becomes true, and cancels it when that becomes false. */
export function * runWhileSelected (selector, saga, ...sagaArguments) {
  yield call(watchLatestState, selector, function * runIfSelected (isSelected) {
    if (isSelected) yield call(saga, ...sagaArguments)
  })
}

/**
 * Calls `handleEvent` for each event in order, until cancelled. `subscribe` receives a listener
 * and returns the function that removes it.
 */
export function * watchEvents (subscribe, handleEvent) {
  const channel = eventChannel(emit => subscribe(event => emit({ event })), buffers.expanding())
  try {
    while (true) {
      const { event } = yield takeAction(channel)
      yield call(handleEvent, event)
    }
  } finally {
    channel.close()
  }
}

/** Restarts `saga` after an uncaught error, which would otherwise cancel every other saga. */
export function * superviseSaga (saga) {
  while (true) {
    try {
      return yield call(saga)
    } catch (error) {
      console.error(`${saga.name} failed; restarting in ${RESTART_DELAY_MS} ms`, error)
      yield delay(RESTART_DELAY_MS)
    }
  }
}
