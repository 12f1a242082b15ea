import { useEffect, useEffectEvent, useState } from 'react'

import { LONG_PRESS_DURATION_MS } from '#styles/index.js'
import { IconButton } from '#views/components/index.js'

const REPEAT_INTERVAL_MS = 70

/** An IconButton that calls `onStep` for a press, and repeatedly while it is held. */
export function RepeatingButton ({ onStep, isDisabled, ...buttonProps }) {
  const [isHeld, setIsHeld] = useState(false)
  const handleRepeat = useEffectEvent(() => onStep())

  useEffect(() => {
    if (!isHeld) return
    const intervalId = setInterval(() => handleRepeat(), REPEAT_INTERVAL_MS)
    return () => clearInterval(intervalId)
  }, [isHeld])

  function handleLongPress () {
    onStep()
    setIsHeld(true)
  }

  return (
    <IconButton
      isRepeatable
      // The button stays enabled while it is held, so that it reports the release.
      isDisabled={isDisabled && !isHeld}
      delayLongPress={LONG_PRESS_DURATION_MS}
      onPress={onStep}
      onLongPress={handleLongPress}
      onPressOut={() => setIsHeld(false)}
      {...buttonProps}
    />
  )
}
