import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDerivedValue } from 'react-native-reanimated'
import { useSelector } from 'react-redux'

import {
  selectClickMode, selectMetronomeSettings, selectRecorderPhase, selectRecorderRecord
} from '#core/recorder/index.js'
import { SPACING } from '#styles/index.js'
import { Text } from '#views/components/index.js'

import { BeatBar } from './beat-bar.jsx'
import { CountIn } from './count-in.jsx'
import { LiveWaveform } from './live-waveform.jsx'
import { LiveQuotaNotice } from './quota-notice.jsx'
import { RecordingTime } from './recording-time.jsx'
import { useBeatState } from './use-beat-state.js'
import { useFrameTime } from './use-frame-time.js'
import { useLiveInput } from './use-live-input.js'

/** The Recorder while the microphone is open: the count-in, then the time and the waveform. */
export function LiveRecording () {
  const { t } = useTranslation()
  const phase = useSelector(selectRecorderPhase)
  const clickMode = useSelector(selectClickMode)
  const { tempoBpm, countInBars } = useSelector(selectMetronomeSettings)
  const trimStartMs = useSelector(state => selectRecorderRecord(state)?.trimStartMs ?? 0)

  const nowMs = useFrameTime()
  const beatState = useBeatState(nowMs)
  const { bars, positionMs, isClipping } = useLiveInput(nowMs)
  const durationMs = useDerivedValue(() => Math.max(positionMs.get() - trimStartMs, 0))
  const isCountIn = countInBars > 0 && phase !== 'recording'
  const isClickOn = clickMode !== 'off'

  return (
    <>
      <View style={styles.display}>
        {isCountIn && <CountIn beatState={beatState} barCount={countInBars} />}
        {!isCountIn && (
          <>
            <RecordingTime status={isClipping ? 'clipping' : phase} durationMs={durationMs} />
            <LiveWaveform
              bars={bars}
              positionMs={positionMs}
              beatState={isClickOn ? beatState : null}
              tempoBpm={tempoBpm}
            />
          </>
        )}
      </View>
      {(isCountIn || isClickOn) && (
        <View style={styles.metronome}>
          <BeatBar beatState={beatState} />
          <Text variant='detail' colour='textMuted' align='center'>
            {t(`recorder.clickModes.${clickMode}`, { tempoBpm })}
          </Text>
        </View>
      )}
      {!isCountIn && <LiveQuotaNotice durationMs={durationMs} />}
    </>
  )
}

const styles = StyleSheet.create({
  // The same height in both phases, so that the beat bar does not move on the downbeat.
  display: { flexGrow: 1, maxHeight: 406 },
  metronome: { gap: SPACING.md, paddingTop: SPACING.xl }
})
