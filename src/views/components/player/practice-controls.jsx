import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import {
  selectClickStatus, selectIsCurrentTakeReady, selectLoopMode, toggleClick, toggleFullLoop,
  toggleLoop
} from '#core/player/index.js'
import { PAGE_MARGIN, SPACING } from '#styles/index.js'
import { Button, ButtonRow } from '#views/components/index.js'

export const PracticeControls = memo(function PracticeControls () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isReady = useSelector(selectIsCurrentTakeReady)
  const loopMode = useSelector(selectLoopMode)
  const clickStatus = useSelector(selectClickStatus)

  return (
    <ButtonRow style={styles.row}>
      <Button
        isSmall
        icon='arrow-expand-horizontal'
        label={t('player.loop')}
        isSelected={loopMode === 'region'}
        isDisabled={!isReady}
        onPress={() => dispatch(toggleLoop())}
      />
      <Button
        isSmall
        icon='repeat'
        label={t('player.full')}
        isSelected={loopMode === 'full'}
        isDisabled={!isReady}
        onPress={() => dispatch(toggleFullLoop())}
      />
      <Button
        isSmall
        icon='metronome'
        label={t('player.click')}
        isSelected={clickStatus !== 'off'}
        isDisabled={!isReady}
        onPress={() => dispatch(toggleClick())}
      />
    </ButtonRow>
  )
})

const styles = StyleSheet.create({
  row: { marginHorizontal: PAGE_MARGIN, paddingVertical: SPACING.sm }
})
