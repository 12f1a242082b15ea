import { useCallback, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsOnline } from '#core/device/index.js'
import { LIBRARY_PATH } from '#core/navigation/index.js'
import { selectWaitingEdits, selectWaitingTakes } from '#core/pending/index.js'
import { PAGE_MARGIN, SPACING } from '#styles/index.js'
import {
  Banner, Button, EmptyState, List, PageHeading, SectionHeader, Text
} from '#views/components/index.js'
import { usePullToRefresh } from '#views/components/library/use-pull-to-refresh.js'
import { PageHeader, PageLayout, useBottomInset } from '#views/layouts/index.js'
import { useNavigation } from '#views/navigation/index.js'

import { DiscardEditSheet, WaitingEditRow } from './waiting-edit.jsx'
import { WaitingTakeRow } from './waiting-take-row.jsx'
import { WaitingTakeSheets } from './waiting-take-sheets.jsx'

function buildSection (type, entities) {
  if (entities.length === 0) return []
  const items = entities.map(entity => ({ id: entity.id, type, entity }))
  return [{ id: type, type: 'header', itemCount: items.length }, ...items]
}

function getItemType (item) {
  return item.type
}

function OfflineBanner () {
  const { t } = useTranslation()
  const isOnline = useSelector(selectIsOnline)
  const { isRefreshing, onRefresh } = usePullToRefresh()
  if (isOnline) return null

  return (
    <Banner
      icon='cloud-off-outline'
      message={t(isRefreshing ? 'offline.connecting' : 'offline.noConnection')}
      actionLabel={t('common.retry')}
      onAction={onRefresh}
    />
  )
}

function AllSentState () {
  const { t } = useTranslation()
  const { goBack } = useNavigation()
  const paddingBottom = useBottomInset()

  return (
    <ScrollView contentContainerStyle={[styles.stateContent, { paddingBottom }]}>
      <PageHeading style={styles.heading}>{t('offline.title')}</PageHeading>
      <OfflineBanner />
      <EmptyState
        icon='cloud-check-outline'
        title={t('offline.allSentTitle')}
        message={t('offline.allSentMessage')}
      >
        <Button variant='solid' label={t('common.done')} onPress={goBack} />
      </EmptyState>
    </ScrollView>
  )
}

export function PendingPage () {
  const { t } = useTranslation()
  const takes = useSelector(selectWaitingTakes)
  const edits = useSelector(selectWaitingEdits)
  const refreshProps = usePullToRefresh()
  const [sheet, setSheet] = useState({})
  const sheetTake = takes.find(({ id }) => id === sheet.id)
  const items = useMemo(
    () => [...buildSection('take', takes), ...buildSection('edit', edits)],
    [takes, edits]
  )

  const openTakeMenu = useCallback(id => setSheet({ id, name: 'menu' }), [])
  const openDiscardSheet = useCallback(id => setSheet({ id }), [])
  const renderItem = useCallback(({ item: { id, type, entity, itemCount } }) => {
    if (type === 'take') return <WaitingTakeRow take={entity} onOpenMenu={openTakeMenu} />
    if (type === 'edit') return <WaitingEditRow mutation={entity} onDiscard={openDiscardSheet} />
    return <SectionHeader title={t(`offline.sections.${id}`)} detail={String(itemCount)} />
  }, [openDiscardSheet, openTakeMenu, t])

  const listHeader = (
    <View>
      <PageHeading style={styles.heading}>{t('offline.title')}</PageHeading>
      <Text variant='detail' colour='textMuted' style={styles.explanation}>
        {t('offline.explanation')}
      </Text>
      <OfflineBanner />
    </View>
  )

  return (
    <PageLayout header={<PageHeader backLabel={t('library.title')} backPath={LIBRARY_PATH} />}>
      {items.length === 0 && <AllSentState />}
      {items.length > 0 && (
        <List
          data={items}
          getItemType={getItemType}
          renderItem={renderItem}
          ListHeaderComponent={listHeader}
          {...refreshProps}
        />
      )}
      {sheetTake && (
        <WaitingTakeSheets
          take={sheetTake}
          sheetName={sheet.name}
          onChangeSheet={name => setSheet({ id: sheet.id, name })}
        />
      )}
      <DiscardEditSheet
        mutation={edits.find(({ id }) => id === sheet.id)}
        onClose={() => setSheet({})}
      />
    </PageLayout>
  )
}

const styles = StyleSheet.create({
  heading: { marginHorizontal: PAGE_MARGIN, marginBottom: SPACING.sm },
  explanation: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.lg },
  stateContent: { flexGrow: 1 }
})
