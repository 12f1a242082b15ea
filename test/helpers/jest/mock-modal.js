import { createElement, useEffect, useRef } from 'react'
import { Platform } from 'react-native'

/** Unlike the preset's mock, it calls `onDismiss` after hiding, as only iOS does. */
export function MockModal (props) {
  const { visible, onDismiss } = props
  const wasVisibleRef = useRef(visible)

  useEffect(() => {
    const isDismissed = wasVisibleRef.current && !visible
    wasVisibleRef.current = visible
    if (isDismissed && Platform.OS === 'ios') onDismiss?.()
  }, [visible, onDismiss])

  return visible ? createElement('Modal', props) : null
}
