import { memo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectTrack } from '#core/library/index.js'
import { selectClickStatus } from '#core/player/index.js'
import { MAX_HEADING_FONT_SCALE, useTheme } from '#styles/index.js'
import { Icon, IconButton, MainHeading } from '#views/components/index.js'
import { TakeActionSheets } from '#views/components/takes/take-action-sheets.jsx'
import { useServices } from '#views/hooks/use-services.js'
import { PageHeader } from '#views/layouts/index.js'

import { ClickSheet } from './click-sheet.jsx'

const ZOOM_STEP = 3

/** The track's title, the casting button and the menu. `onZoom` receives a magnification. */
export const PlayerHeader = memo(function PlayerHeader ({
  take, positionMs, canZoomIn, canZoomOut, onZoom
}) {
  const { t } = useTranslation()
  const { colours } = useTheme()
  const { audioRoute, platform, components: { RoutePicker } } = useServices()
  const sheetsRef = useRef(null)
  const [isClickSheetOpen, setIsClickSheetOpen] = useState(false)
  const title = useSelector(state => selectTrack(state, take.trackId)?.title)
  const hasClick = useSelector(selectClickStatus) === 'on'

  const menuActions = [
    hasClick && {
      icon: 'metronome', label: t('player.clickSettings'), onPress: () => setIsClickSheetOpen(true)
    },
    canZoomIn && {
      icon: 'magnify-plus-outline', label: t('player.zoomIn'), onPress: () => onZoom(ZOOM_STEP)
    },
    canZoomOut && {
      icon: 'magnify-minus-outline',
      label: t('player.zoomOut'),
      onPress: () => onZoom(1 / ZOOM_STEP)
    },
    platform === 'android' && {
      icon: 'cast', label: t('player.castSettings'), onPress: audioRoute.openCastSettings
    }
  ]
  const buttons = (
    <>
      <RoutePicker color={colours.textPrimary} label={t('player.chooseOutput')}>
        <Icon name='cast-audio' />
      </RoutePicker>
      <IconButton
        icon='dots-horizontal'
        label={t('common.moreActions')}
        onPress={() => sheetsRef.current.openMenu(take.id)}
      />
    </>
  )

  return (
    <>
      <PageHeader closeIcon='chevron-down' actions={buttons}>
        <MainHeading
          variant='title'
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        >
          {title}
        </MainHeading>
      </PageHeader>
      <TakeActionSheets ref={sheetsRef} extraActions={menuActions.filter(Boolean)} />
      <ClickSheet
        isVisible={isClickSheetOpen}
        take={take}
        positionMs={positionMs}
        onClose={() => setIsClickSheetOpen(false)}
      />
    </>
  )
})
