// Each of these resolves once the animations that it started have finished.
import { act, fireEvent, screen } from '@testing-library/react-native'

import { finishAnimations } from './render-view.jsx'

export async function pressControl (name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }))
  await finishAnimations()
}

export async function dispatchActions (store, ...actions) {
  act(() => actions.forEach(action => store.dispatch(action)))
  await finishAnimations()
}
