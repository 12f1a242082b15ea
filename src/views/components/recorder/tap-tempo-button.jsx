import { useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { appendTapTime, getTapTempo } from '#audio/index.js'
import { Button } from '#views/components/index.js'
import { useServices } from '#views/hooks/use-services.js'

/** Times each tap by its touch event, so a busy JavaScript thread does not change the tempo. */
export function TapTempoButton ({ onChange }) {
  const { t } = useTranslation()
  const { haptics } = useServices()
  const tapTimesMs = useRef([])
  const touchTimeMs = useRef(null)

  function handlePressIn (event) {
    touchTimeMs.current = event.nativeEvent.timestamp
    haptics.triggerHaptic('impact')
  }

  function handlePress () {
    // A screen reader activates the button without a touch.
    tapTimesMs.current = appendTapTime(tapTimesMs.current, touchTimeMs.current ?? performance.now())
    touchTimeMs.current = null
    const tempoBpm = getTapTempo(tapTimesMs.current)
    if (tempoBpm !== null) onChange(tempoBpm)
  }

  return (
    <Button
      isRepeatable
      icon='gesture-tap'
      label={t('recorder.tapTempo')}
      onPressIn={handlePressIn}
      onPress={handlePress}
    />
  )
}
