import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { manageSubscriptions } from '#core/billing/index.js'
import { SETTINGS_PATH, getSeatCodePath, pushPage } from '#core/navigation/index.js'
import { selectLargestOwnTakes } from '#core/quota/index.js'
import { deleteTakeWithUndo } from '#core/takes/index.js'
import { ActionSheet, EmptyState, IconButton, List } from '#views/components/index.js'
import { usePullToRefresh } from '#views/components/library/use-pull-to-refresh.js'
import { useDoublePressGuard } from '#views/hooks/use-double-press-guard.js'
import { PageHeader, PageLayout } from '#views/layouts/index.js'

import { OwnTakeRow, OwnTakeSheets } from './own-take.jsx'
import { StorageHeader } from './storage-header.jsx'
import { SubscriptionSection } from './subscription-section.jsx'

function NoTakesState () {
  const { t } = useTranslation()
  return (
    <EmptyState
      isCompact
      icon='waveform'
      title={t('plan.noTakesTitle')}
      message={t('plan.noTakesMessage')}
    />
  )
}

/** A user whose renewal failed has the free plan, and still needs the store's settings. */
function StorageMenu () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [isVisible, setIsVisible] = useState(false)
  const actions = [
    {
      icon: 'open-in-new',
      label: t('plan.manage'),
      onPress: () => dispatch(manageSubscriptions())
    },
    {
      icon: 'ticket-confirmation-outline',
      label: t('settings.enterSeatCode'),
      onPress: () => dispatch(pushPage(getSeatCodePath('')))
    }
  ]

  return (
    <>
      <IconButton
        icon='dots-horizontal'
        label={t('common.moreActions')}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        isVisible={isVisible}
        title={t('settings.storage')}
        actions={actions}
        onClose={() => setIsVisible(false)}
      />
    </>
  )
}

export function StoragePage ({ areTakesFirst = false }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const takes = useSelector(selectLargestOwnTakes)
  const refreshProps = usePullToRefresh()
  const [sheet, setSheet] = useState({})

  // The next row moves under the finger, so a double press would delete that take too.
  const deleteTake = useDoublePressGuard(({ id, albumId, name }) => {
    dispatch(deleteTakeWithUndo({ albumId, takeId: id, title: name }))
  })
  const openMenu = useCallback(take => setSheet({ take, name: 'menu' }), [])
  const renderItem = useCallback(
    ({ item }) => <OwnTakeRow take={item} onOpenMenu={openMenu} onDelete={deleteTake} />,
    [deleteTake, openMenu]
  )

  const listHeader = <StorageHeader>{!areTakesFirst && <SubscriptionSection />}</StorageHeader>
  const header = (
    <PageHeader
      backLabel={t('settings.title')}
      backPath={SETTINGS_PATH}
      actions={<StorageMenu />}
    />
  )

  return (
    <PageLayout header={header}>
      <List
        data={takes}
        renderItem={renderItem}
        ListHeaderComponent={listHeader}
        ListFooterComponent={areTakesFirst ? SubscriptionSection : null}
        ListEmptyComponent={NoTakesState}
        {...refreshProps}
      />
      {sheet.take && (
        <OwnTakeSheets
          take={sheet.take}
          sheetName={sheet.name}
          onChangeSheet={name => setSheet({ take: sheet.take, name })}
          onDelete={deleteTake}
        />
      )}
    </PageLayout>
  )
}

/** For a user who chose deleting over upgrading. On a small phone the offer would hide the list. */
export function FreeSpacePage () {
  return <StoragePage areTakesFirst />
}
