import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsOnline } from '#core/device/index.js'
import { restoreDeletedItem } from '#core/trash/index.js'
import { PAGE_MARGIN, SIZES, SPACING } from '#styles/index.js'
import {
  Banner, Divider, EmptyState, ErrorState, List, PageHeading, Skeleton, SkeletonRows, Text
} from '#views/components/index.js'
import { usePullToRefresh } from '#views/components/library/use-pull-to-refresh.js'
import { useDoublePressGuard } from '#views/hooks/use-double-press-guard.js'
import { PageHeader, PageLayout, useBottomInset } from '#views/layouts/index.js'

import { DeletedItemRow } from './deleted-item-row.jsx'
import { DeletedItemSheets } from './deleted-item-sheets.jsx'
import { useDeletedItems } from './use-deleted-items.js'

function NoItemsState ({ hasLoaded, errorMessage, refetchItems }) {
  const { t } = useTranslation()
  const isOnline = useSelector(selectIsOnline)

  if (hasLoaded) {
    return (
      <EmptyState
        icon='trash-can-outline'
        title={t('trash.emptyTitle')}
        message={t('trash.emptyMessage')}
      />
    )
  }
  if (!isOnline) {
    return (
      <ErrorState
        icon='cloud-off-outline'
        title={t('player.blockers.offline')}
        message={t('trash.offlineMessage')}
        isRetrying={!errorMessage}
        onRetry={refetchItems}
      />
    )
  }
  if (errorMessage) return <ErrorState message={errorMessage} onRetry={refetchItems} />
  return <Skeleton><SkeletonRows leadingSize={SIZES.control} /></Skeleton>
}

function IncompleteListBanner ({ errorMessage, refetchItems }) {
  const { t } = useTranslation()
  const isOnline = useSelector(selectIsOnline)

  if (!isOnline) return <Banner icon='cloud-off-outline' message={t('trash.offlineBanner')} />
  if (!errorMessage) return null
  return <Banner message={errorMessage} actionLabel={t('common.retry')} onAction={refetchItems} />
}

export function RecentlyDeletedPage () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { items, ...query } = useDeletedItems()
  const refreshProps = usePullToRefresh()
  const paddingBottom = useBottomInset()
  const [menuItem, setMenuItem] = useState(null)
  const [sheetName, setSheetName] = useState(null)

  // The next row moves under the finger, so a double press would restore that item too.
  const restoreItem = useDoublePressGuard(item => dispatch(restoreDeletedItem(item)))
  const openMenu = useCallback(item => {
    setMenuItem(item)
    setSheetName('menu')
  }, [])
  const renderItem = useCallback(
    ({ item }) => <DeletedItemRow item={item} onOpenMenu={openMenu} onRestore={restoreItem} />,
    [openMenu, restoreItem]
  )

  const heading = <PageHeading style={styles.heading}>{t('trash.title')}</PageHeading>
  const listHeader = (
    <View>
      {heading}
      <Text variant='detail' colour='textMuted' style={styles.explanation}>
        {t('trash.explanation')}
      </Text>
      <IncompleteListBanner {...query} />
      <Divider colour='border' />
    </View>
  )

  return (
    <PageLayout header={<PageHeader backLabel={t('settings.title')} />}>
      {items.length > 0 && (
        <List
          data={items}
          renderItem={renderItem}
          ListHeaderComponent={listHeader}
          {...refreshProps}
        />
      )}
      {items.length === 0 && (
        <ScrollView contentContainerStyle={[styles.stateContent, { paddingBottom }]}>
          {heading}
          <NoItemsState {...query} />
        </ScrollView>
      )}
      {menuItem && (
        <DeletedItemSheets item={menuItem} sheetName={sheetName} onChangeSheet={setSheetName} />
      )}
    </PageLayout>
  )
}

const styles = StyleSheet.create({
  heading: { marginHorizontal: PAGE_MARGIN, marginBottom: SPACING.sm },
  explanation: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.lg },
  stateContent: { flexGrow: 1 }
})
