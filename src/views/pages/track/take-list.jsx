import { useCallback, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectPreference, setPreferences } from '#core/preferences/index.js'
import { sortTakes, TAKE_SORT_ORDERS } from '#core/takes/index.js'
import { ChoiceSheet, EmptyState, List } from '#views/components/index.js'
import { usePullToRefresh } from '#views/components/library/use-pull-to-refresh.js'
import { TakeActionSheets } from '#views/components/takes/take-action-sheets.jsx'

import { TakeRow } from './take-row.jsx'
import { TrackHeader } from './track-header.jsx'

/** `summary` is the result of `selectTrackSummary`. */
export function TakeList ({ summary }) {
  const { t, i18n: { language } } = useTranslation()
  const dispatch = useDispatch()
  const sheetsRef = useRef(null)
  const refreshProps = usePullToRefresh()
  const sortOrder = useSelector(state => selectPreference(state, 'takeSortOrder'))
  const [isSortVisible, setIsSortVisible] = useState(false)
  const mainTakeId = summary.mainTake?.id

  const takes = useMemo(
    () => sortTakes(summary.takes, sortOrder, language),
    [language, sortOrder, summary.takes]
  )
  const renderTake = useCallback(
    ({ item }) => <TakeRow take={item} isMain={item.id === mainTakeId} sheetsRef={sheetsRef} />,
    [mainTakeId]
  )
  const header = (
    <TrackHeader summary={summary} sortOrder={sortOrder} onSort={() => setIsSortVisible(true)} />
  )
  const emptyState = <EmptyState title={t('track.emptyTitle')} message={t('track.emptyMessage')} />

  return (
    <>
      <List
        data={takes}
        renderItem={renderTake}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        {...refreshProps}
      />
      <ChoiceSheet
        isVisible={isSortVisible}
        title={t('track.sortTakes')}
        options={TAKE_SORT_ORDERS.map(value => ({ value, label: t(`track.sortOrders.${value}`) }))}
        value={sortOrder}
        onChange={takeSortOrder => dispatch(setPreferences({ takeSortOrder }))}
        onClose={() => setIsSortVisible(false)}
      />
      <TakeActionSheets ref={sheetsRef} />
    </>
  )
}
