import { Platform } from 'react-native'

/**
 * Returns the props of a slider for screen readers. `onAdjust` receives 1 or -1. `onActivate`
 * replaces the tap at the centre that VoiceOver makes for a double-tap. `actions` is a list of
 * `{ label, onPress }`.
 */
export function getAdjustableProps ({
  label, hint, value, maxValue, valueText, actions = [], onAdjust, onActivate
}) {
  const standardActions = [
    { name: 'increment', onPress: () => onAdjust(1) },
    { name: 'decrement', onPress: () => onAdjust(-1) },
    onActivate && { name: 'activate', onPress: onActivate }
  ].filter(Boolean)
  const customActions = actions.map(action => ({ ...action, name: action.label }))
  const allActions = [...standardActions, ...customActions]
  // VoiceOver sends the standard actions undeclared, and would list their untranslated names.
  const declaredActions = Platform.OS === 'ios' ? customActions : allActions

  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityHint: hint,
    accessibilityActions: declaredActions.map(({ onPress, ...declaration }) => declaration),
    onAccessibilityAction: ({ nativeEvent }) =>
      allActions.find(({ name }) => name === nativeEvent.actionName).onPress(),
    onAccessibilityTap: onActivate,
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': Math.round(maxValue),
    'aria-valuenow': Math.round(value),
    'aria-valuetext': valueText
  }
}
