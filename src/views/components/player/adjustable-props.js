const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** Returns the props of a slider for screen readers. `onAdjust` receives 1 or -1. */
export function getAdjustableProps ({ label, value, maxValue, valueText, onAdjust }) {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: event => onAdjust(event.nativeEvent.actionName === 'increment' ? 1 : -1),
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': Math.round(maxValue),
    'aria-valuenow': Math.round(value),
    'aria-valuetext': valueText
  }
}
