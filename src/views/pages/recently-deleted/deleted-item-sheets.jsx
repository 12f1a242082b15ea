import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { eraseDeletedTake, exportTake } from '#core/takes/index.js'
import { restoreDeletedItem } from '#core/trash/index.js'
import { ActionSheet, ConfirmSheet, Text } from '#views/components/index.js'
import { joinDetails, shortenTitle } from '#views/components/text/text-parts.js'

import { describeItem } from './describe-item.js'

/** Shows the sheet of `item` that `sheetName` names: 'menu', 'erase', or none for null. */
export function DeletedItemSheets ({ item, sheetName, onChangeSheet }) {
  const { id, title, sourceExtension } = item
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const take = { id, name: title, sourceExtension }
  const closeSheet = () => onChangeSheet(null)

  function handleErase () {
    closeSheet()
    dispatch(eraseDeletedTake({ takeId: id, title }))
  }

  const actions = [
    item.canRestore && {
      icon: 'restore', label: t('trash.restore'), onPress: () => dispatch(restoreDeletedItem(item))
    },
    item.canErase && {
      icon: 'export-variant',
      label: t('track.export'),
      onPress: () => dispatch(exportTake({ take, format: 'original' }))
    },
    item.canErase && {
      icon: 'delete-forever-outline',
      label: t('trash.erase'),
      isDanger: true,
      onPress: () => onChangeSheet('erase')
    }
  ]

  return (
    <>
      <ActionSheet
        isVisible={sheetName === 'menu'}
        title={title}
        detail={joinDetails(describeItem(t, item))}
        actions={actions}
        onClose={closeSheet}
      >
        {!item.canRestore && <Text variant='paragraph'>{t('trash.notRestorable')}</Text>}
      </ActionSheet>
      <ConfirmSheet
        isDanger
        isVisible={sheetName === 'erase'}
        title={t('trash.eraseTitle', { title: shortenTitle(title) })}
        message={t('trash.eraseMessage')}
        confirmLabel={t('trash.confirmErase')}
        onConfirm={handleErase}
        onClose={closeSheet}
      />
    </>
  )
}
