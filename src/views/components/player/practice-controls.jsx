import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import {
  selectClickStatus, selectIsCurrentTakeReady, selectLoopMode, toggleClick, toggleFullLoop,
  toggleLoop
} from '#core/player/index.js'
import { PAGE_MARGIN, SPACING } from '#styles/index.js'
import { canFitButtons } from '#views/components/buttons/button-row.jsx'
import { Button, ButtonRow } from '#views/components/index.js'

export const PracticeControls = memo(function PracticeControls () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isReady = useSelector(selectIsCurrentTakeReady)
  const loopMode = useSelector(selectLoopMode)
  const clickStatus = useSelector(selectClickStatus)
  const windowDimensions = useWindowDimensions()

  const toggles = [
    {
      icon: 'arrow-expand-horizontal',
      label: t('player.loop'),
      hint: t('player.loopHint'),
      isOn: loopMode === 'region',
      createAction: toggleLoop
    },
    {
      icon: 'repeat',
      label: t('player.full'),
      hint: t('player.fullLoop'),
      isOn: loopMode === 'full',
      createAction: toggleFullLoop
    },
    {
      icon: 'metronome',
      label: t('player.click'),
      isOn: clickStatus !== 'off',
      createAction: toggleClick
    }
  ]
  // A second row would push the comments off a small screen, so the icons give way first.
  const smallButtons = toggles.map(toggle => ({ ...toggle, isSmall: true }))
  const hasIcons = canFitButtons(smallButtons, windowDimensions)

  return (
    <ButtonRow style={styles.row}>
      {toggles.map(({ icon, label, hint, isOn, createAction }) => (
        <Button
          key={icon}
          isSmall
          icon={hasIcons ? icon : undefined}
          label={label}
          accessibilityHint={hint}
          isSelected={isOn}
          isDisabled={!isReady}
          onPress={() => dispatch(createAction())}
        />
      ))}
    </ButtonRow>
  )
})

const styles = StyleSheet.create({
  row: { marginHorizontal: PAGE_MARGIN, paddingVertical: SPACING.sm }
})
