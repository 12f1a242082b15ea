import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectAlbum, selectTrack } from '#core/library/index.js'
import {
  postponeDraft, selectIsCapturing, selectRecorderDestination, selectRecorderNotice,
  selectRecorderRecord
} from '#core/recorder/index.js'
import { MAX_HEADING_FONT_SCALE, SPACING } from '#styles/index.js'
import { useDefaultTakeName } from '#views/components/destination/use-default-take-name.js'
import { Banner, MainHeading, Text } from '#views/components/index.js'
import { useFormatters } from '#views/hooks/use-formatters.js'
import { PageHeader } from '#views/layouts/index.js'
import { SwipeDownRegion } from '#views/navigation/index.js'

const LINE_PROPS = {
  align: 'center', numberOfLines: 1, maxFontSizeMultiplier: MAX_HEADING_FONT_SCALE
}
const LOCATION_PROPS = { ...LINE_PROPS, variant: 'detail', colour: 'textMuted' }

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
        style={styles.banner}
      />
    )
  }
  const icon = ICON_BY_NOTICE[notice]
  if (!icon) return null
  return <Banner icon={icon} message={t(`recorder.notices.${notice}`)} style={styles.banner} />
}

/** Names the take and where it will go, above any notice. */
export function RecorderHeader ({ onClose }) {
  const { t } = useTranslation()
  const { albumId, trackId } = useSelector(selectRecorderDestination)
  const albumTitle = useSelector(state => selectAlbum(state, albumId)?.title)
  const trackTitle = useSelector(state => selectTrack(state, trackId)?.title)
  const keptName = useSelector(state => selectRecorderRecord(state)?.name)
  const nextTakeName = useDefaultTakeName(trackId)
  // A widget opens this page with the microphone on, which would record a spoken heading.
  const Heading = useSelector(selectIsCapturing) ? Text : MainHeading

  return (
    <SwipeDownRegion>
      <PageHeader closeIcon='close' onBack={onClose}>
        <Heading role='heading' variant='bodyBold' {...LINE_PROPS}>
          {keptName ?? (trackTitle ? nextTakeName : t('recorder.newTake'))}
        </Heading>
        <View accessible style={styles.location}>
          <Text {...LOCATION_PROPS} style={trackTitle ? styles.parentTitle : styles.title}>
            {albumTitle ?? t('recorder.noDestination')}
          </Text>
          {Boolean(trackTitle) && (
            <Text {...LOCATION_PROPS} style={styles.title}>/ {trackTitle}</Text>
          )}
        </View>
      </PageHeader>
      <NoticeBanner />
    </SwipeDownRegion>
  )
}

const styles = StyleSheet.create({
  location: {
    flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.xs
  },
  parentTitle: { maxWidth: '55%' },
  title: { flexShrink: 1 },
  banner: { marginTop: SPACING.sm }
})
