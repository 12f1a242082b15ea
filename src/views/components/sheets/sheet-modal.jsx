import { useLayoutEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native'
import { ReactNativeModal } from 'react-native-modal'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { FADE_DURATION_MS, MOVE_DURATION_MS, ThemeProvider, useStyles } from '#styles/index.js'
import { FocusScope } from '#views/navigation/focus-scope.jsx'
import { useIsFocused } from '#views/navigation/navigation-context.js'
import { PressLock } from '../buttons/touchable.jsx'
import { SheetPanel } from './sheet-panel.jsx'
import { useModalLock } from './sheet-queue.jsx'

function createAnimationProps (animationIn, animationOut, durationMs) {
  return {
    animationIn,
    animationOut,
    animationInTiming: durationMs,
    animationOutTiming: durationMs,
    backdropTransitionInTiming: durationMs,
    backdropTransitionOutTiming: durationMs
  }
}

const SLIDE_PROPS = createAnimationProps('slideInUp', 'slideOutDown', MOVE_DURATION_MS)
const FADE_PROPS = createAnimationProps('fadeIn', 'fadeOut', FADE_DURATION_MS)

// Only `onDismiss` waits for iOS to remove the modal, and Android never calls it.
const HIDDEN_EVENT_PROP = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide'

/** Returns `value`, or its last visible value, so that a closing sheet keeps its content. */
function useLastVisibleValue (value, isVisible) {
  const valueRef = useRef(value)
  useLayoutEffect(() => {
    if (isVisible) valueRef.current = value
  })
  return isVisible ? value : valueRef.current
}

export function SheetModal ({ isVisible, inputRef, onClose, onHidden, ...contentProps }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const frame = useSafeAreaFrame()
  const isMotionReduced = useReducedMotion()
  const isFocused = useIsFocused()
  const isRequested = Boolean(isVisible) && isFocused
  const { isShown, releaseLock } = useModalLock(isRequested)
  const panelProps = useLastVisibleValue(contentProps, isVisible)
  // An opening sheet ignores touches, such as the second one of a double press.
  const [hasOpened, setHasOpened] = useState(false)

  // The page's keyboard would cover an opening sheet, and a closing sheet must take no more input.
  useLayoutEffect(() => {
    if (!isRequested) return
    Keyboard.dismiss()
    return () => Keyboard.dismiss()
  }, [isRequested])

  function handleClose () {
    if (isShown) onClose()
  }

  function handleOpened () {
    setHasOpened(true)
    // Android shows no keyboard for `autoFocus` inside a modal that is still opening.
    inputRef?.current?.focus()
  }

  function handleHidden () {
    releaseLock()
    if (!isVisible) onHidden?.()
  }

  return (
    <ReactNativeModal
      aria-label={panelProps.title}
      isVisible={isShown}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      statusBarTranslucent
      navigationBarTranslucent
      useNativeDriver
      backdropOpacity={1}
      customBackdrop={
        <Pressable
          role='button'
          aria-label={t('common.dismiss')}
          onPress={hasOpened ? handleClose : undefined}
          // VoiceOver would otherwise tap the centre of the screen, which the panel may cover.
          onAccessibilityTap={handleClose}
          onAccessibilityEscape={handleClose}
          style={styles.backdrop}
        />
      }
      onBackButtonPress={handleClose}
      onModalShow={handleOpened}
      onModalWillHide={() => setHasOpened(false)}
      style={styles.modal}
      {...{ [HIDDEN_EVENT_PROP]: handleHidden }}
      {...(isMotionReduced ? FADE_PROPS : SLIDE_PROPS)}
    >
      {/* A sheet follows the phone's appearance, also over an always-dark page. */}
      <ThemeProvider>
        <PressLock isLocked={!isShown}>
          <FocusScope isActive={hasOpened && !inputRef}>
            <SheetPanel {...panelProps} onClose={handleClose} />
          </FocusScope>
        </PressLock>
      </ThemeProvider>
      {!hasOpened && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </ReactNativeModal>
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colours.scrim }
})
