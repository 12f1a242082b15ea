import { useTranslation } from 'react-i18next'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { selectRecordsNeedingDestination } from '#core/destination/index.js'
import { keepUpload, setUploadPromptDismissed } from '#core/uploads/index.js'
import { Button } from '#views/components/index.js'

import { ChooseTrackSheet } from './choose-track-sheet.jsx'

/** Asks for another track when the destination of unsent takes is gone. */
export function DestinationPrompt () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const records = useSelector(selectRecordsNeedingDestination, shallowEqual)
  const [firstRecord] = records
  const isSingleTake = records.length === 1

  function handleSubmit (destination) {
    for (const { id, name } of records) {
      dispatch(keepUpload({ ...destination, id, name: isSingleTake ? destination.name : name }))
    }
  }

  function handleClose () {
    for (const { id } of records) {
      dispatch(setUploadPromptDismissed({ id, isPromptDismissed: true }))
    }
  }

  return (
    <ChooseTrackSheet
      isVisible={records.length > 0}
      formKey={firstRecord?.id}
      title={t('chooseTrack.goneTitle')}
      detail={t('chooseTrack.goneDetail', { count: records.length })}
      albumId={firstRecord?.albumId}
      initialName={isSingleTake ? firstRecord.name : undefined}
      takeCount={records.length}
      extraButton={<Button variant='ghost' label={t('common.notNow')} onPress={handleClose} />}
      onSubmit={handleSubmit}
      onClose={handleClose}
    />
  )
}
