import { useSelector } from 'react-redux'

import { selectIsComposerOpen } from '#core/composer/index.js'
import { RECORDER_PATH } from '#core/navigation/index.js'
import { ThemeProvider } from '#styles/index.js'
import { ReturnedCommentSheet } from '#views/components/comments/returned-comment-sheet.jsx'
import { DestinationPrompt } from '#views/components/destination/destination-prompt.jsx'
import { ImportSheets } from '#views/components/imports/import-sheets.jsx'
import { QuotaPrompt } from '#views/components/plan/quota-prompt.jsx'
import { MiniPlayer } from '#views/components/player/mini-player.jsx'
import { FloatingRecordButton } from '#views/components/recorder/floating-record-button.jsx'

import { NavigationBridge } from './navigation-bridge.js'
import { ToastHost } from './toast-host.jsx'

/** What shows above every page of a signed-in user. `route` and `params` are the top page's. */
export function AppOverlay ({ route, params }) {
  // The record button would cover the composer's Post button.
  const isComposerOpen = useSelector(selectIsComposerOpen)
  const hasRecordButton = route.hasRecordButton && !isComposerOpen
  const isRecorder = route.path === RECORDER_PATH

  return (
    <>
      <NavigationBridge />
      {route.hasMiniPlayer && <MiniPlayer />}
      {hasRecordButton && <FloatingRecordButton route={route} params={params} />}
      {/* The Recorder is always dark, and has its main button where a toast would go. */}
      <ThemeProvider scheme={isRecorder ? 'dark' : undefined}>
        <ToastHost hasRecordButton={hasRecordButton} isAtTop={isRecorder} />
      </ThemeProvider>
      <ImportSheets hasRecordButton={hasRecordButton} />
      <DestinationPrompt />
      <QuotaPrompt />
      <ReturnedCommentSheet />
    </>
  )
}
