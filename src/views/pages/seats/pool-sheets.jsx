import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { manageSubscriptions } from '#core/billing/index.js'
import { replaceSeatCode } from '#core/seats/index.js'
import { ActionSheet, Sheet } from '#views/components/index.js'
import { OperationSheet } from '#views/components/sync/operation-sheet.jsx'

import { getOfferTitleKey } from './pool-header.jsx'
import { SeatOffer } from './seat-offer.jsx'

/** Shows the sheets named `poolMenu`, `replaceCode` and `offer`. */
export function PoolSheets ({ pool, sheetName, onChangeSheet }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const closeSheet = () => onChangeSheet(null)
  const actions = [
    pool.isActive && {
      icon: 'refresh', label: t('seats.replaceCode'), onPress: () => onChangeSheet('replaceCode')
    },
    { icon: 'open-in-new', label: t('plan.manage'), onPress: () => dispatch(manageSubscriptions()) }
  ]

  return (
    <>
      <ActionSheet
        isVisible={sheetName === 'poolMenu'}
        title={t('seats.title')}
        actions={actions}
        onClose={closeSheet}
      />
      <OperationSheet
        isVisible={sheetName === 'replaceCode'}
        operation={replaceSeatCode}
        title={t('seats.replaceCodeTitle')}
        message={t('seats.replaceCodeMessage')}
        confirmLabel={t('seats.replaceCode')}
        onClose={closeSheet}
      />
      <Sheet
        isVisible={sheetName === 'offer'}
        title={t(getOfferTitleKey(pool))}
        detail={pool.isActive && t('seats.changeNote')}
        onClose={closeSheet}
      >
        <SeatOffer pool={pool} onPurchased={closeSheet} />
      </Sheet>
    </>
  )
}
