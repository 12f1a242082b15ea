// Sends the events that React Native's native views emit for VoiceOver and TalkBack. Unlike
// `fireEvent`, it calls only the element's own handlers. Each step waits for its animations.
import { act, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { finishAnimations } from './render-view.jsx'

function hasAccessibleAncestor ({ parent }) {
  if (!parent) return false
  const isHost = typeof parent.type === 'string'
  return (isHost && parent.props.accessible === true) || hasAccessibleAncestor(parent)
}

/** VoiceOver cannot reach these elements, and TalkBack stops on them apart from their parent. */
export function listNestedElements () {
  return screen.getAllByRole(/./)
    .filter(element => element.props.accessible && hasAccessibleAncestor(element))
}

export function getElement (role, name) {
  const element = screen.getByRole(role, { name })
  if (hasAccessibleAncestor(element)) throw new Error(`${role} ${name} is in an accessible view`)
  return element
}

export function listActionNames (element) {
  return element.props.accessibilityActions?.map(action => action.name) ?? []
}

async function sendEvent (element, handlerName, nativeEvent = {}) {
  await act(async () => element.props[handlerName]({ nativeEvent }))
  await finishAnimations()
}

function sendAction (element, actionName) {
  return sendEvent(element, 'onAccessibilityAction', { actionName })
}

export function runAction (element, actionName) {
  expect(listActionNames(element)).toContain(actionName)
  return sendAction(element, actionName)
}

/** A double-tap. */
export function activateElement (role, name) {
  const element = getElement(role, name)
  if (Platform.OS === 'ios') return sendEvent(element, 'onAccessibilityTap')
  if (listActionNames(element).includes('activate')) return sendAction(element, 'activate')
  return sendEvent(element, 'onClick')
}

/** A swipe up or down. `actionName` is 'increment' or 'decrement'. */
export function adjustSlider (name, actionName) {
  const slider = getElement('adjustable', name)
  return Platform.OS === 'ios' ? sendAction(slider, actionName) : runAction(slider, actionName)
}
