import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { usePositionSteps } from '#views/hooks/use-playback-progress.js'

import { LabelledTime } from './labelled-time.jsx'

const TIME_STEP_MS = 100

const LABEL_PROPS_BY_STATUS = {
  starting: { icon: 'circle-medium', labelColour: 'textMuted' },
  recording: { icon: 'circle-medium', labelColour: 'accentText' },
  clipping: { icon: 'alert', labelColour: 'warningText' }
}

/** Shows the shared value `durationMs`. `status` is a key of LABEL_PROPS_BY_STATUS. */
export function RecordingTime ({ status, durationMs }) {
  const { t } = useTranslation()
  const [timeMs, setTimeMs] = useState(0)
  usePositionSteps(durationMs, TIME_STEP_MS, setTimeMs)

  return (
    <LabelledTime
      isLive
      label={t(`recorder.${status}`)}
      timeMs={timeMs}
      {...LABEL_PROPS_BY_STATUS[status]}
    />
  )
}
