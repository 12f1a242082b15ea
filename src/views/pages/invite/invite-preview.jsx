import { describeInvite } from '@takesheet/common/invite-text.js'
import { clampNumber } from '@takesheet/common/numbers.js'
import { formatDuration } from '@takesheet/common/time.js'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { SPACING } from '#styles/index.js'
import {
  AvatarRow, BalancedText, Cover, ItemHeading, Skeleton, SkeletonBlock, Text
} from '#views/components/index.js'
import { joinDetails } from '#views/components/text/text-parts.js'
import { useServices } from '#views/hooks/use-services.js'

const MIN_COVER_SIZE = 120
const MAX_COVER_SIZE = 240
// The header, the text under the cover and the footer, at the default text size.
const HEIGHT_WITHOUT_COVER = 440
// The skeleton reserves it, so that the cover does not move when the invite arrives.
const FOOTER_HEIGHT = 96
const AVATAR_SIZE = 32
const MAX_AVATAR_COUNT = 6

function useCoverSize () {
  const { height, fontScale } = useWindowDimensions()
  return clampNumber(height - HEIGHT_WITHOUT_COVER * fontScale, MIN_COVER_SIZE, MAX_COVER_SIZE)
}

export function InvitePreview ({ preview }) {
  const { t } = useTranslation()
  const { serverUrl } = useServices()
  const coverSize = useCoverSize()
  const { album, members } = preview
  const { inviterText, membersText } = describeInvite(t, preview)
  const countsText = joinDetails([
    t('common.trackCount', { count: album.trackCount }),
    t('common.takeCount', { count: album.takeCount }),
    formatDuration(album.durationMs)
  ])
  const coverSource = album.coverUrl && { uri: serverUrl + album.coverUrl }

  return (
    <View style={styles.preview}>
      <Cover albumId={album.id} source={coverSource} size={coverSize} />
      <View style={styles.lines}>
        <Text variant='label' colour='textMuted' align='center'>{inviterText}</Text>
        <ItemHeading align='center'>{album.title}</ItemHeading>
        <Text variant='detail' colour='textMuted' align='center'>{countsText}</Text>
      </View>
      <View style={styles.members}>
        <AvatarRow members={members} size={AVATAR_SIZE} maxTileCount={MAX_AVATAR_COUNT} />
        <BalancedText variant='paragraph' colour='textMuted'>{membersText}</BalancedText>
      </View>
    </View>
  )
}

export function InviteSkeleton () {
  const coverSize = useCoverSize()

  return (
    <Skeleton style={[styles.preview, styles.skeleton]}>
      <SkeletonBlock width={coverSize} height={coverSize} />
      <View style={styles.lines}>
        <SkeletonBlock width='40%' height={12} />
        <SkeletonBlock width='55%' height={30} />
        <SkeletonBlock width='65%' height={14} />
      </View>
      <SkeletonBlock width='35%' height={AVATAR_SIZE} />
      <View style={styles.lines}>
        <SkeletonBlock width='75%' height={12} />
        <SkeletonBlock width='70%' height={12} />
      </View>
    </Skeleton>
  )
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
  skeleton: { paddingBottom: FOOTER_HEIGHT },
  lines: { alignItems: 'center', alignSelf: 'stretch', gap: SPACING.sm },
  members: { alignItems: 'center', gap: SPACING.lg }
})
