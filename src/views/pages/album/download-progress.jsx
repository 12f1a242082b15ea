import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectAlbumDownload } from '#core/albums/index.js'
import { selectIsOnline } from '#core/device/index.js'
import { cancelDownloads } from '#core/downloads/index.js'
import { SPACING } from '#styles/index.js'
import { ProgressBar, Text, TextLink } from '#views/components/index.js'

/** Shows a running "Download album", and nothing otherwise. */
export function DownloadProgress ({ album }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isOnline = useSelector(selectIsOnline)
  const { isDownloading, cachedCount, takeCount, queuedTakeIds } =
    useSelector(state => selectAlbumDownload(state, album))
  if (!isDownloading) return null

  const messageKey = isOnline ? 'album.downloading' : 'album.downloadWaiting'
  const message = t(messageKey, { cachedCount, takeCount })
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text variant='detail' colour='textMuted'>{message}</Text>
        <ProgressBar fraction={cachedCount / takeCount} label={t('album.download')} />
      </View>
      <TextLink
        label={t('album.stop')}
        aria-label={t('album.stopDownload')}
        variant='detailBold'
        colour='textPrimary'
        onPress={() => dispatch(cancelDownloads(queuedTakeIds))}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, marginVertical: -SPACING.xs },
  progress: { flex: 1, gap: 6 }
})
