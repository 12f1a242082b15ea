import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectAlbum, selectTrack } from '#core/library/index.js'
import {
  postponeDraft, selectRecorderDestination, selectRecorderNotice, selectRecorderRecord
} from '#core/recorder/index.js'
import { MAX_HEADING_FONT_SCALE } from '#styles/index.js'
import { useDefaultTakeName } from '#views/components/destination/use-default-take-name.js'
import { Banner, Text } from '#views/components/index.js'
import { useFormatters } from '#views/hooks/use-formatters.js'
import { PageHeader } from '#views/layouts/index.js'
import { SwipeDownRegion } from '#views/navigation/index.js'

const LINE_PROPS = {
  align: 'center', numberOfLines: 1, maxFontSizeMultiplier: MAX_HEADING_FONT_SCALE
}

const ICON_BY_NOTICE = {
  interrupted: 'phone',
  diskFull: 'harddisk',
  noSpace: 'harddisk',
  lengthLimit: 'timer-outline',
  stalled: 'microphone-off',
  microphoneUnavailable: 'microphone-off',
  failed: 'alert-circle-outline'
}

function NoticeBanner () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { formatDateTime } = useFormatters()
  const notice = useSelector(selectRecorderNotice)
  const recordedAt = useSelector(state => selectRecorderRecord(state)?.recordedAt)

  if (notice === 'unkept' && recordedAt) {
    return (
      <Banner
        tone='neutral'
        icon='history'
        message={t('recorder.notices.unkept', { date: formatDateTime(recordedAt) })}
        actionLabel={t('recorder.later')}
        onAction={() => dispatch(postponeDraft())}
      />
    )
  }
  const icon = ICON_BY_NOTICE[notice]
  return icon ? <Banner icon={icon} message={t(`recorder.notices.${notice}`)} /> : null
}

/** Names the take and where it will go, above any notice. */
export function RecorderHeader ({ onClose }) {
  const { t } = useTranslation()
  const { albumId, trackId } = useSelector(selectRecorderDestination)
  const albumTitle = useSelector(state => selectAlbum(state, albumId)?.title)
  const trackTitle = useSelector(state => selectTrack(state, trackId)?.title)
  const keptName = useSelector(state => selectRecorderRecord(state)?.name)
  const nextTakeName = useDefaultTakeName(trackId)
  const location = [albumTitle, trackTitle].filter(Boolean).join(' / ')

  return (
    <SwipeDownRegion>
      <PageHeader closeIcon='close' onBack={onClose}>
        <Text role='heading' variant='bodyBold' {...LINE_PROPS}>
          {keptName ?? (trackTitle ? nextTakeName : t('recorder.newTake'))}
        </Text>
        <Text variant='detail' colour='textMuted' ellipsizeMode='middle' {...LINE_PROPS}>
          {location || t('recorder.noDestination')}
        </Text>
      </PageHeader>
      <NoticeBanner />
    </SwipeDownRegion>
  )
}
