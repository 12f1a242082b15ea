import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { BEAT_RATE_MULTIPLIERS } from '@takesheet/common/takes.js'

import { DEFAULT_BEAT_CORRECTION, changeBeatRate, shiftHalfBeat } from '#audio/index.js'
import { setDownbeat } from '#core/player/index.js'
import { selectPreference, setPreferences } from '#core/preferences/index.js'
import { updateTake } from '#core/takes/index.js'
import { PAGE_MARGIN, SPACING } from '#styles/index.js'
import {
  Divider, IconButton, MenuRow, Meter, SegmentedControl, Sheet, Text
} from '#views/components/index.js'

const VOLUME_STEP_COUNT = 10
const LABEL_KEY_BY_MULTIPLIER = {
  0.5: 'player.halfTime', 1: 'player.normalTime', 2: 'player.doubleTime'
}

function VolumeStepper () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const volume = useSelector(state => selectPreference(state, 'clickVolume'))
  const step = Math.round(volume * VOLUME_STEP_COUNT)

  function setStep (nextStep) {
    dispatch(setPreferences({ clickVolume: nextStep / VOLUME_STEP_COUNT }))
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        isRepeatable
        icon='volume-minus'
        label={t('player.quieter')}
        isDisabled={step <= 0}
        onPress={() => setStep(step - 1)}
      />
      <Meter fraction={volume} label={t('player.clickVolume')} style={styles.meter} />
      <IconButton
        isRepeatable
        icon='volume-plus'
        label={t('player.louder')}
        isDisabled={step >= VOLUME_STEP_COUNT}
        onPress={() => setStep(step + 1)}
      />
    </View>
  )
}

/** Corrects the beat grid. It stays open, so that each change can be heard before the next. */
export function ClickSheet ({ take, positionMs, ...sheetProps }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isCorrected = Object.entries(DEFAULT_BEAT_CORRECTION)
    .some(([field, value]) => take[field] !== value)
  const rateOptions = BEAT_RATE_MULTIPLIERS
    .map(value => ({ value, label: t(LABEL_KEY_BY_MULTIPLIER[value]) }))

  function correctBeats (changes) {
    dispatch(updateTake({ albumId: take.albumId, takeId: take.id, changes }))
  }

  function handleSetDownbeat () {
    sheetProps.onClose()
    dispatch(setDownbeat(positionMs.get()))
  }

  return (
    <Sheet title={t('player.clickSettings')} {...sheetProps}>
      <View style={styles.section}>
        <Text variant='label' colour='textMuted'>{t('player.clickVolume')}</Text>
        <VolumeStepper />
      </View>
      <View style={styles.section}>
        <Text variant='label' colour='textMuted'>{t('player.beatRate')}</Text>
        <SegmentedControl
          label={t('player.beatRate')}
          options={rateOptions}
          value={take.beatRateMultiplier}
          onChange={multiplier => correctBeats(changeBeatRate(take, multiplier))}
        />
        <Text variant='detail' colour='textMuted'>{t('player.clickSettingsDetail')}</Text>
      </View>
      <Divider />
      <MenuRow
        isRepeatable
        icon='arrow-collapse-right'
        label={t('player.shiftHalfBeat')}
        onPress={() => correctBeats(shiftHalfBeat(take))}
      />
      <MenuRow
        icon='numeric-1-box-outline'
        label={t('player.setDownbeat')}
        onPress={handleSetDownbeat}
      />
      <MenuRow
        icon='restore'
        label={t('player.resetBeats')}
        isDisabled={!isCorrected}
        onPress={() => correctBeats(DEFAULT_BEAT_CORRECTION)}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.md },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  meter: { flex: 1, height: SPACING.lg }
})
