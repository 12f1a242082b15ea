import HapticFeedback from 'react-native-haptic-feedback'

const FEEDBACK_BY_TYPE = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning'
}

export function createHaptics () {
  return { triggerHaptic: type => HapticFeedback.trigger(FEEDBACK_BY_TYPE[type]) }
}
