import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectAlbumDownload } from '#core/albums/index.js'
import {
  BORDER_WIDTH, countColumns, countWrappedLines, OPACITY, PAGE_MARGIN, SPACING, TEXT_STYLES,
  useStyles
} from '#styles/index.js'
import { Icon, ItemHeading, Text } from '#views/components/index.js'
import { AlbumCover } from '#views/components/library/album-cover.jsx'
import { formatAlbumTotals } from '#views/components/library/album-texts.js'
import { DetailLine } from '#views/components/library/detail-line.jsx'
import { usePendingText } from '#views/components/library/use-pending-text.js'

import { AlbumButtons } from './album-buttons.jsx'
import { DownloadProgress } from './download-progress.jsx'
import { MembersButton } from './members-button.jsx'
import { useCoverSize } from './use-cover-size.js'

const MAX_LINE_COUNT_BESIDE_COVER = 3

function canFitBesideCover (title, coverSize, { width, fontScale }) {
  const textWidth = width - 2 * PAGE_MARGIN - coverSize - SPACING.lg
  const columnCount = countColumns(textWidth, TEXT_STYLES.title, fontScale)
  return title.split(' ').every(word => word.length <= columnCount) &&
    countWrappedLines(title, columnCount) <= MAX_LINE_COUNT_BESIDE_COVER
}

function AlbumTotals ({ album, summary }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isDownloaded = useSelector(state => selectAlbumDownload(state, album).isDownloaded)
  const { trackText, takeText, durationText } = formatAlbumTotals(t, summary)

  return (
    <View accessible style={styles.totals}>
      <DetailLine parts={[trackText, takeText, durationText]} />
      {isDownloaded && (
        <View style={styles.downloaded}>
          <Icon name='arrow-down-circle' size={14} colour='success' />
          <Text variant='detail' colour='success'>{t('album.downloaded')}</Text>
        </View>
      )}
    </View>
  )
}

export function AlbumHeader ({ album, summary, onOpenSheet }) {
  const styles = useStyles(createStyles)
  const coverSize = useCoverSize()
  const pendingText = usePendingText(album.id)
  const isTitleBesideCover = canFitBesideCover(album.title, coverSize, useWindowDimensions())
  const heading = <ItemHeading>{album.title}</ItemHeading>

  return (
    <View style={styles.header}>
      {!isTitleBesideCover && heading}
      <View style={styles.overview}>
        <View>
          <AlbumCover album={album} size={coverSize} style={pendingText && styles.pending} />
        </View>
        <View style={styles.text}>
          {isTitleBesideCover && heading}
          <AlbumTotals album={album} summary={summary} />
          {pendingText && <Text variant='detail' colour='textMuted'>{pendingText}</Text>}
          <MembersButton members={album.members} onPress={() => onOpenSheet('members')} />
        </View>
      </View>
      <AlbumButtons
        album={album}
        hasTakes={summary.takeCount > 0}
        onNewTrack={() => onOpenSheet('newTrack')}
      />
      <DownloadProgress album={album} />
    </View>
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  header: {
    gap: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
    paddingHorizontal: PAGE_MARGIN,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: colours.border
  },
  overview: { flexDirection: 'row', gap: SPACING.lg },
  pending: { opacity: OPACITY.pending },
  text: { flex: 1, justifyContent: 'flex-end' },
  totals: { marginTop: SPACING.xs },
  downloaded: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs }
})
