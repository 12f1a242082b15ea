import { useTranslation } from 'react-i18next'

import { getAlbumPath } from '#core/navigation/index.js'
import { releaseSeat } from '#core/seats/index.js'
import { ActionSheet } from '#views/components/index.js'
import { OperationSheet } from '#views/components/sync/operation-sheet.jsx'
import { useNavigation } from '#views/navigation/index.js'

import { describeUsage, getStudentName } from './student-texts.js'

/** Shows the sheets named `studentMenu` and `releaseSeat`. */
export function StudentSheets ({ student, sheetName, onChangeSheet }) {
  const { t } = useTranslation()
  const { pushPage } = useNavigation()
  const name = getStudentName(t, student)
  const closeSheet = () => onChangeSheet(null)
  const actions = [
    student.albumId && {
      icon: 'album',
      label: t('seats.openAlbum'),
      onPress: () => pushPage(getAlbumPath(student.albumId))
    },
    {
      icon: 'account-minus-outline',
      label: t('seats.free'),
      isDanger: true,
      onPress: () => onChangeSheet('releaseSeat')
    }
  ]

  return (
    <>
      <ActionSheet
        isVisible={sheetName === 'studentMenu'}
        title={name}
        detail={describeUsage(t, student)}
        actions={actions}
        onClose={closeSheet}
      />
      <OperationSheet
        isVisible={sheetName === 'releaseSeat'}
        operation={releaseSeat}
        payload={student.id}
        title={t('seats.freeTitle')}
        message={t('seats.freeMessage', { name })}
        confirmLabel={t('seats.free')}
        onClose={closeSheet}
      />
    </>
  )
}
