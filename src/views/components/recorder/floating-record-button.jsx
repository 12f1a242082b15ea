import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'
import { useDispatch, useSelector } from 'react-redux'

import { PLAYER_PATH } from '#core/navigation/index.js'
import { selectCurrentTake } from '#core/player/index.js'
import { selectPreference, setPreferences } from '#core/preferences/index.js'
import { openRecorder } from '#core/recorder/index.js'
import { PAGE_MARGIN, SIZES, useStyles } from '#styles/index.js'
import { Icon, Touchable } from '#views/components/index.js'
import { useBottomInset } from '#views/layouts/index.js'

import { useSideDrag } from './use-side-drag.js'

const ICON_SIZE = 30
const OPPOSITE_SIDES = { left: 'right', right: 'left' }

/** Opens the Recorder for the album or track of the top page, which has `route` and `params`. */
export function FloatingRecordButton ({ route, params }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const bottom = useBottomInset()
  const side = useSelector(state => selectPreference(state, 'recordButtonSide'))
  const take = useSelector(state => route.path === PLAYER_PATH ? selectCurrentTake(state) : null)
  const { albumId, trackId } = take ?? params
  const oppositeSide = OPPOSITE_SIDES[side]

  const moveToSide = recordButtonSide => dispatch(setPreferences({ recordButtonSide }))
  const { gesture, dragStyle, isAnimating } = useSideDrag(side, moveToSide)
  const moveAction = {
    label: t(`recorder.moveButton.${oppositeSide}`),
    onPress: () => moveToSide(oppositeSide)
  }

  /** The button follows the finger, so the end of a drag can also arrive as a press. */
  function handlePress () {
    if (!isAnimating()) dispatch(openRecorder({ albumId, trackId }))
  }

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[styles.frame, { bottom }, dragStyle]}>
        <Touchable
          aria-label={take ? t('recorder.recordNextTake') : t('recorder.recordTake')}
          testID='floating-record-button'
          screenReaderActions={[moveAction]}
          onPress={handlePress}
          style={styles.button}
        >
          <Icon name='microphone' size={ICON_SIZE} colour='textOnAccent' />
        </Touchable>
      </Animated.View>
    </GestureDetector>
  )
}

const createStyles = ({ colours, floatingShadow }) => StyleSheet.create({
  // Opaque, so that the page does not show through the pressed button.
  frame: {
    position: 'absolute',
    left: PAGE_MARGIN,
    borderRadius: SIZES.recordButton / 2,
    backgroundColor: colours.background,
    boxShadow: floatingShadow
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.recordButton,
    height: SIZES.recordButton,
    borderRadius: SIZES.recordButton / 2,
    backgroundColor: colours.accent
  }
})
