import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import {
  closeRecorder, discardDraft, focusRecorder, selectIsCapturing, selectIsMicrophoneDenied,
  selectRecorderPhase, selectRecorderRecord, startRecording, stopRecording
} from '#core/recorder/index.js'
import { DarkSurface } from '#views/components/index.js'
import { ListenBack } from '#views/components/recorder/listen-back.jsx'
import { LiveRecording } from '#views/components/recorder/live-recording.jsx'
import { MetronomeSettings } from '#views/components/recorder/metronome-settings.jsx'
import { RecordButton } from '#views/components/recorder/record-button.jsx'
import { PageLayout } from '#views/layouts/index.js'
import { useBackInterceptor, useIsFocused, useNavigation } from '#views/navigation/index.js'

import { KeepSheet } from './keep-sheet.jsx'
import { MicrophoneDenied } from './microphone-denied.jsx'
import { RecorderHeader } from './recorder-header.jsx'
import { ReviewButtons } from './review-buttons.jsx'

function selectReviewedRecord (state) {
  return selectRecorderPhase(state) === 'review' ? selectRecorderRecord(state) : undefined
}

/** The Recorder counts as open while its page is on top, however the user leaves it. */
function useRecorderFocus () {
  const dispatch = useDispatch()
  const isFocused = useIsFocused()

  useEffect(() => {
    if (!isFocused) return
    dispatch(focusRecorder())
    return () => dispatch(closeRecorder())
  }, [dispatch, isFocused])
}

export function RecorderPage () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { goBack } = useNavigation()
  const isReady = useSelector(selectRecorderPhase) === 'ready'
  const isCapturing = useSelector(selectIsCapturing)
  const isDenied = useSelector(selectIsMicrophoneDenied) && isReady
  const record = useSelector(selectReviewedRecord)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  // A widget can start another recording while the sheet is open.
  if (isSheetOpen && !record) setIsSheetOpen(false)

  function handleClose () {
    if (isCapturing) dispatch(stopRecording())
    else goBack()
  }

  useRecorderFocus()
  useBackInterceptor(isCapturing ? handleClose : null)

  const recordButton = !isDenied && (
    <RecordButton
      label={isCapturing ? t('recorder.stop') : t('recorder.record')}
      isCapturing={isCapturing}
      onPress={() => dispatch(isCapturing ? stopRecording() : startRecording())}
    />
  )
  const reviewButtons = (
    <ReviewButtons onKeep={() => setIsSheetOpen(true)} onDiscard={() => dispatch(discardDraft())} />
  )

  return (
    <DarkSurface style={styles.page}>
      <PageLayout
        isScrollable
        header={<RecorderHeader onClose={handleClose} />}
        footer={record ? reviewButtons : recordButton}
      >
        {isDenied && <MicrophoneDenied />}
        {isReady && !isDenied && <MetronomeSettings />}
        {isCapturing && <LiveRecording />}
        {record && <ListenBack key={record.id} record={record} />}
      </PageLayout>
      <KeepSheet
        isVisible={isSheetOpen}
        recordId={record?.id}
        onClose={() => setIsSheetOpen(false)}
      />
    </DarkSurface>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1 }
})
