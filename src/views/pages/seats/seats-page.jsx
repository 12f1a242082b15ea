import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsOnline } from '#core/device/index.js'
import { refreshSeatPool, selectHasLoadedSeatPool, selectSeatPool } from '#core/seats/index.js'
import { PAGE_MARGIN, SPACING } from '#styles/index.js'
import {
  ErrorState, IconButton, List, PageHeading, Skeleton, SkeletonBlock, SkeletonRows
} from '#views/components/index.js'
import { usePullToRefresh } from '#views/components/library/use-pull-to-refresh.js'
import { useQuery } from '#views/hooks/use-query.js'
import { PageHeader, PageLayout } from '#views/layouts/index.js'

import { PoolHeader } from './pool-header.jsx'
import { PoolSheets } from './pool-sheets.jsx'
import { SeatOffer, SeatBenefitsCard } from './seat-offer.jsx'
import { AVATAR_SIZE, OpenSeatsRow, StudentRow } from './student-row.jsx'
import { StudentSheets } from './student-sheets.jsx'

const CODE_CARD_HEIGHT = 212

function LoadingState ({ errorMessage, refetchResult }) {
  const { t } = useTranslation()
  const isOnline = useSelector(selectIsOnline)

  if (!isOnline) {
    return (
      <ErrorState
        icon='cloud-off-outline'
        title={t('seats.offlineTitle')}
        message={t('errors.offline')}
        isRetrying={!errorMessage}
        onRetry={refetchResult}
      />
    )
  }
  if (errorMessage) return <ErrorState message={errorMessage} onRetry={refetchResult} />
  return (
    <Skeleton>
      <SkeletonBlock height={CODE_CARD_HEIGHT} style={styles.inset} />
      <SkeletonRows rowCount={3} leadingSize={AVATAR_SIZE} />
    </Skeleton>
  )
}

function PoolPage ({ pool }) {
  const { t } = useTranslation()
  const refreshProps = usePullToRefresh()
  const [sheetName, setSheetName] = useState(null)
  const [student, setStudent] = useState(null)

  const openStudentMenu = useCallback(chosenStudent => {
    setStudent(chosenStudent)
    setSheetName('studentMenu')
  }, [])
  const renderItem = useCallback(
    ({ item }) => <StudentRow student={item} onOpenMenu={openStudentMenu} />,
    [openStudentMenu]
  )

  const menuButton = (
    <IconButton
      icon='dots-horizontal'
      label={t('common.moreActions')}
      onPress={() => setSheetName('poolMenu')}
    />
  )

  return (
    <PageLayout header={<PageHeader backLabel={t('settings.title')} actions={menuButton} />}>
      <List
        data={pool.students}
        renderItem={renderItem}
        ListHeaderComponent={<PoolHeader pool={pool} onShowOffer={() => setSheetName('offer')} />}
        ListFooterComponent={<OpenSeatsRow pool={pool} />}
        {...refreshProps}
      />
      <PoolSheets pool={pool} sheetName={sheetName} onChangeSheet={setSheetName} />
      {student && (
        <StudentSheets student={student} sheetName={sheetName} onChangeSheet={setSheetName} />
      )}
    </PageLayout>
  )
}

export function SeatsPage () {
  const { t } = useTranslation()
  const query = useQuery(refreshSeatPool)
  const pool = useSelector(selectSeatPool)
  const hasLoaded = useSelector(selectHasLoadedSeatPool)
  if (pool) return <PoolPage pool={pool} />

  return (
    <PageLayout
      isScrollable
      header={<PageHeader backLabel={t('settings.title')} />}
      contentStyle={styles.content}
    >
      <PageHeading style={styles.inset}>{t('seats.title')}</PageHeading>
      {!hasLoaded && <LoadingState {...query} />}
      {hasLoaded && <SeatBenefitsCard style={styles.inset} />}
      {hasLoaded && <SeatOffer />}
    </PageLayout>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: 0 },
  inset: { marginHorizontal: PAGE_MARGIN }
})
