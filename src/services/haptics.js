import HapticFeedback from 'react-native-haptic-feedback'

const FEEDBACK_BY_TYPE = {
  // A value or a dragged item has moved by one step.
  selection: 'selection',
  // A long press has started a drag, or a beat was tapped.
  impact: 'impactMedium',
  // A take was kept.
  success: 'notificationSuccess'
}

export function createHaptics () {
  return { triggerHaptic: type => HapticFeedback.trigger(FEEDBACK_BY_TYPE[type]) }
}
