import { Provider } from 'react-redux'

import { startSession } from '#core/session/index.js'
import { createAppStore } from '#core/store.js'

import { finishAnimations, renderView } from './render-view.jsx'

/**
 * Renders `element` on the real reducers, without sagas, signed in as `user` and after `actions`.
 * Returns the store, whose `dispatch` is a spy.
 */
export async function renderWithStore (element, { user, actions = [] }) {
  const { store } = createAppStore({})
  store.dispatch(startSession({ token: 'token', user }))
  for (const action of actions) store.dispatch(action)
  jest.spyOn(store, 'dispatch')
  renderView(<Provider store={store}>{element}</Provider>)
  await finishAnimations()
  return store
}
