import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import {
  clearRejectedFiles, discardImports, keepImports, selectImportDrafts, selectIsCopyingFiles,
  selectIsPreparingImport, selectRejectedFiles
} from '#core/imports/index.js'
import { selectIsRecorderBusy } from '#core/recorder/index.js'
import { selectToast } from '#core/toasts/index.js'
import { ChooseTrackSheet } from '#views/components/destination/choose-track-sheet.jsx'
import { ConfirmSheet, Toast } from '#views/components/index.js'
import { useDelayedFlag } from '#views/hooks/use-delayed-flag.js'
import { useOperation } from '#views/hooks/use-operation.js'

import { ImportSummary } from './import-summary.jsx'
import { RejectedFilesSheet } from './rejected-files-sheet.jsx'

/** Copying a large file takes a while. This is not a sheet, because the picker may be open. */
function PreparingToast ({ hasRecordButton }) {
  const { t } = useTranslation()
  const isSlow = useDelayedFlag(useSelector(selectIsCopyingFiles))
  const otherToast = useSelector(selectToast)
  if (!isSlow || otherToast) return null
  return <Toast message={t('imports.preparing')} hasRecordButton={hasRecordButton} />
}

/** Reports rejected files, and then asks where the picked or shared ones go. */
export function ImportSheets ({ hasRecordButton }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const drafts = useSelector(selectImportDrafts)
  const rejectedFiles = useSelector(selectRejectedFiles)
  const isBusy = useSelector(state => selectIsPreparingImport(state) || selectIsRecorderBusy(state))
  const { isPending: isDiscarding, runOperation: discardDrafts } = useOperation(discardImports)
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  const [firstDraft] = drafts
  const count = drafts.length
  const hasRejections = rejectedFiles.length > 0
  const needsDecision = count > 0 && !isBusy && !hasRejections && !isDiscarding

  function handleDiscard () {
    setIsConfirmingDiscard(false)
    discardDrafts()
  }

  // A picked file is still in the user's storage, but the app that shared one may have kept none.
  function handleDismiss () {
    if (drafts.some(draft => draft.isShared)) setIsConfirmingDiscard(true)
    else handleDiscard()
  }

  return (
    <>
      <PreparingToast hasRecordButton={hasRecordButton} />
      <RejectedFilesSheet
        isVisible={hasRejections && !isBusy}
        files={rejectedFiles}
        acceptedCount={count}
        onClose={() => dispatch(clearRejectedFiles())}
      />
      <ChooseTrackSheet
        isVisible={needsDecision && !isConfirmingDiscard}
        formKey={firstDraft?.id}
        albumId={firstDraft?.albumId}
        trackId={firstDraft?.trackId}
        initialName={count === 1 ? firstDraft.name : null}
        takeCount={count}
        onSubmit={destination => dispatch(keepImports(destination))}
        onClose={handleDismiss}
      >
        {count > 1 && <ImportSummary drafts={drafts} />}
      </ChooseTrackSheet>
      <ConfirmSheet
        isDanger
        isVisible={needsDecision && isConfirmingDiscard}
        title={t('imports.discardTitle', { count })}
        message={t('imports.discardMessage', { count })}
        confirmLabel={t('common.discard')}
        cancelLabel={t('track.chooseTrack')}
        onConfirm={handleDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  )
}
