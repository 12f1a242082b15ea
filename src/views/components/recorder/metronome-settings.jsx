import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { COUNT_IN_BAR_OPTIONS } from '#audio/index.js'
import { selectPreferences, setPreferences } from '#core/preferences/index.js'
import { PAGE_MARGIN, SPACING } from '#styles/index.js'
import { SegmentedControl, SwitchRow, Text } from '#views/components/index.js'
import { useIsCompact } from '#views/hooks/use-is-compact.js'

import { HeadphoneWarning } from './headphone-warning.jsx'
import { TempoControl } from './tempo-control.jsx'

/** The Recorder before a recording: tempo, click and count-in. */
export function MetronomeSettings () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isCompact = useIsCompact()
  const { lastTempo, countInBars, isRecorderClickOn } = useSelector(selectPreferences)
  const countInOptions = COUNT_IN_BAR_OPTIONS.map(count => ({
    value: count,
    label: count === 0 ? t('recorder.countInOff') : t('recorder.barCount', { count })
  }))

  return (
    <View style={isCompact ? styles.compactSettings : styles.settings}>
      <TempoControl
        tempoBpm={lastTempo}
        onChange={tempoBpm => dispatch(setPreferences({ lastTempo: tempoBpm }))}
      />
      <SwitchRow
        icon='metronome'
        label={t('player.click')}
        isOn={isRecorderClickOn}
        onChange={isOn => dispatch(setPreferences({ isRecorderClickOn: isOn }))}
        style={styles.clickRow}
      />
      <View style={styles.countIn}>
        <Text variant='label' colour='textMuted'>{t('recorder.countIn')}</Text>
        <SegmentedControl
          label={t('recorder.countIn')}
          options={countInOptions}
          value={countInBars}
          onChange={barCount => dispatch(setPreferences({ countInBars: barCount }))}
        />
      </View>
      <HeadphoneWarning />
    </View>
  )
}

const styles = StyleSheet.create({
  settings: { gap: SPACING.md, paddingTop: SPACING.xxl },
  compactSettings: { paddingTop: SPACING.xs },
  clickRow: { marginHorizontal: -PAGE_MARGIN },
  countIn: { gap: SPACING.xs, paddingBottom: SPACING.md }
})
