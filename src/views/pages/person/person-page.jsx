import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useParams } from 'react-router-native'

import { selectAlbumsOfMember } from '#core/albums/index.js'
import { PAGE_MARGIN, SPACING } from '#styles/index.js'
import {
  Button, EmptyState, ItemHeading, List, SectionHeader, Text
} from '#views/components/index.js'
import { AlbumRow } from '#views/components/library/album-row.jsx'
import { MemberAvatar } from '#views/components/library/member-avatar.jsx'
import { StatusBanner } from '#views/components/sync/status-banner.jsx'
import { PageHeader, PageLayout } from '#views/layouts/index.js'
import { useNavigation } from '#views/navigation/index.js'

const AVATAR_SIZE = 72

function renderRow ({ item }) {
  return <AlbumRow albumId={item.id} />
}

function PersonHeader ({ member, albumCount }) {
  const { t } = useTranslation()
  return (
    <>
      <View style={styles.header}>
        <MemberAvatar member={member} size={AVATAR_SIZE} />
        <View style={styles.text}>
          <ItemHeading>{member.displayName}</ItemHeading>
          <Text variant='detail' colour='textMuted'>
            {t('library.sharedAlbumCount', { count: albumCount })}
          </Text>
        </View>
      </View>
      <SectionHeader title={t('library.groups.albums')} />
    </>
  )
}

/** Lists the albums that the user shares with one person. */
export function PersonPage () {
  const { t } = useTranslation()
  const { userId } = useParams()
  const { goBack } = useNavigation()
  const albums = useSelector(state => selectAlbumsOfMember(state, userId))
  const header = <PageHeader backLabel={t('library.title')} />

  if (albums.length === 0) {
    return (
      <PageLayout isScrollable header={header}>
        <EmptyState
          icon='account-outline'
          title={t('library.noSharedAlbumsTitle')}
          message={t('library.noSharedAlbumsMessage')}
        >
          <Button variant='solid' label={t('library.openLibrary')} onPress={goBack} />
        </EmptyState>
      </PageLayout>
    )
  }

  const member = albums[0].members.find(({ id }) => id === userId)
  return (
    <PageLayout header={header}>
      <StatusBanner />
      <List
        data={albums}
        renderItem={renderRow}
        ListHeaderComponent={<PersonHeader member={member} albumCount={albums.length} />}
      />
    </PageLayout>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.sm,
    paddingHorizontal: PAGE_MARGIN
  },
  text: { flex: 1, gap: SPACING.xs }
})
