import { useRef } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { finishReview, selectRecorderDestination } from '#core/recorder/index.js'
import { keepUpload } from '#core/uploads/index.js'
import { ChooseTrackSheet } from '#views/components/destination/choose-track-sheet.jsx'
import { useServices } from '#views/hooks/use-services.js'

/** Keeps the draft `recordId` on submit, and leaves the review once the sheet has closed. */
export function KeepSheet ({ isVisible, recordId, onClose }) {
  const dispatch = useDispatch()
  const { haptics } = useServices()
  const { albumId, trackId } = useSelector(selectRecorderDestination)
  const submissionRef = useRef(null)

  function keepDraft (destination, { shouldRecordAnother }) {
    dispatch(keepUpload({ id: recordId, ...destination }))
    haptics.triggerHaptic('success')
    submissionRef.current = { ...destination, shouldRecordAnother }
    onClose()
  }

  function handleHidden () {
    if (submissionRef.current) dispatch(finishReview(submissionRef.current))
    submissionRef.current = null
  }

  return (
    <ChooseTrackSheet
      isVisible={isVisible}
      formKey={recordId}
      albumId={albumId}
      trackId={trackId}
      onSubmit={destination => keepDraft(destination, { shouldRecordAnother: false })}
      onSubmitAndRecord={destination => keepDraft(destination, { shouldRecordAnother: true })}
      onClose={onClose}
      onHidden={handleHidden}
    />
  )
}
