import { useSelector } from 'react-redux'

import { selectIsComposerOpen } from '#core/composer/index.js'
import { selectIsSystemDialogOpen } from '#core/device/index.js'
import { RECORDER_PATH } from '#core/navigation/index.js'
import { selectIsCapturing } from '#core/recorder/index.js'
import { ThemeProvider } from '#styles/index.js'
import { ReturnedCommentSheet } from '#views/components/comments/returned-comment-sheet.jsx'
import { DestinationPrompt } from '#views/components/destination/destination-prompt.jsx'
import { ImportSheets } from '#views/components/imports/import-sheets.jsx'
import { QuotaPrompt } from '#views/components/plan/quota-prompt.jsx'
import { MiniPlayer } from '#views/components/player/mini-player.jsx'
import { FloatingRecordButton } from '#views/components/recorder/floating-record-button.jsx'
import { useDelayedFlag } from '#views/hooks/use-delayed-flag.js'
import { FocusContext } from '#views/navigation/navigation-context.js'

import { NavigationBridge } from './navigation-bridge.js'
import { ToastHost } from './toast-host.jsx'

// The photo picker and the share sheet report their result before they have left the screen.
const DIALOG_DISMISS_DURATION_MS = 500

/** What shows above every page of a signed-in user. `route` and `params` are the top page's. */
export function AppOverlay ({ route, params }) {
  // The record button would cover the composer's Post button.
  const isComposerOpen = useSelector(selectIsComposerOpen)
  const hasRecordButton = route.hasRecordButton && !isComposerOpen
  const isSystemDialogOpen = useSelector(selectIsSystemDialogOpen)
  const canPresentSheet = useDelayedFlag(!isSystemDialogOpen, DIALOG_DISMISS_DURATION_MS)
  const isRecorder = route.path === RECORDER_PATH
  // Announcements and sheets wait for the focus, so a screen reader speaks none into a recording.
  const isFocused = !useSelector(selectIsCapturing)

  return (
    <FocusContext value={isFocused}>
      <NavigationBridge />
      {route.hasMiniPlayer && <MiniPlayer />}
      {hasRecordButton && <FloatingRecordButton route={route} params={params} />}
      {/* The Recorder is always dark, and has its main button where a toast would go. */}
      <ThemeProvider scheme={isRecorder ? 'dark' : undefined}>
        <ToastHost hasRecordButton={hasRecordButton} isAtTop={isRecorder} />
      </ThemeProvider>
      {/* iOS cannot present a sheet over a system dialog, and a sheet waits for the focus. */}
      <FocusContext value={isFocused && canPresentSheet}>
        <ImportSheets hasRecordButton={hasRecordButton} />
        <DestinationPrompt />
        <QuotaPrompt />
        <ReturnedCommentSheet />
      </FocusContext>
    </FocusContext>
  )
}
