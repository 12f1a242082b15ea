import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@takesheet/common/limits.js'

import { clampTempo } from '#audio/index.js'
import { SIZES } from '#styles/index.js'
import { DisplayText, Fieldset, Text } from '#views/components/index.js'
import { getAdjustableProps } from '#views/components/player/adjustable-props.js'
import { useIsCompact } from '#views/hooks/use-is-compact.js'
import { useServices } from '#views/hooks/use-services.js'

import { RepeatingButton } from './repeating-button.jsx'
import { TapTempoButton } from './tap-tempo-button.jsx'
import { POINTS_PER_BPM, TempoRuler } from './tempo-ruler.jsx'

const NUMBER_SIZE = 88
const COMPACT_NUMBER_SIZE = 55
const ARROW_ICON_SIZE = 32

/** Dragging right or up raises the tempo. `onChange` is called once for each new value. */
function useTempoDrag (tempoBpm, onChange) {
  const startBpm = useSharedValue(tempoBpm)
  const draggedBpm = useSharedValue(tempoBpm)

  return usePanGesture({
    minDistance: POINTS_PER_BPM,
    onActivate: () => {
      startBpm.set(tempoBpm)
      draggedBpm.set(tempoBpm)
    },
    onUpdate: event => {
      const distance = event.translationX - event.translationY
      const nextBpm = clampTempo(startBpm.get() + distance / POINTS_PER_BPM)
      if (nextBpm === draggedBpm.get()) return
      draggedBpm.set(nextBpm)
      scheduleOnRN(onChange, nextBpm)
    }
  })
}

export function TempoControl ({ tempoBpm, onChange }) {
  const { t } = useTranslation()
  const { haptics } = useServices()
  const isCompact = useIsCompact()
  const numberSize = isCompact ? COMPACT_NUMBER_SIZE : NUMBER_SIZE
  const arrowStyle = [styles.arrow, { height: numberSize }]

  function changeTempo (nextBpm) {
    haptics.triggerHaptic('selection')
    onChange(nextBpm)
  }

  function stepTempo (stepBpm) {
    const nextBpm = clampTempo(tempoBpm + stepBpm)
    if (nextBpm !== tempoBpm) changeTempo(nextBpm)
  }

  const dragGesture = useTempoDrag(tempoBpm, changeTempo)
  const sliderProps = getAdjustableProps({
    label: t('recorder.tempo'),
    value: tempoBpm,
    maxValue: MAX_TEMPO_BPM,
    valueText: t('player.tempo', { tempoBpm }),
    onAdjust: stepTempo
  })

  return (
    <Fieldset isPadded legend={t('recorder.tempo')}>
      <View>
        <GestureDetector gesture={dragGesture}>
          <View {...sliderProps} aria-valuemin={MIN_TEMPO_BPM} collapsable={false}>
            <DisplayText size={numberSize} align='center'>{tempoBpm}</DisplayText>
            <Text variant='label' colour='textMuted' align='center'>{t('recorder.dragHint')}</Text>
            {!isCompact && <TempoRuler tempoBpm={tempoBpm} />}
          </View>
        </GestureDetector>
        <RepeatingButton
          icon='chevron-left'
          iconSize={ARROW_ICON_SIZE}
          label={t('recorder.slower')}
          isDisabled={tempoBpm === MIN_TEMPO_BPM}
          onStep={() => stepTempo(-1)}
          style={[arrowStyle, styles.leftArrow]}
        />
        <RepeatingButton
          icon='chevron-right'
          iconSize={ARROW_ICON_SIZE}
          label={t('recorder.faster')}
          isDisabled={tempoBpm === MAX_TEMPO_BPM}
          onStep={() => stepTempo(1)}
          style={[arrowStyle, styles.rightArrow]}
        />
      </View>
      <TapTempoButton onChange={onChange} />
    </Fieldset>
  )
}

const styles = StyleSheet.create({
  arrow: { position: 'absolute', top: 4, width: SIZES.control },
  leftArrow: { left: 0 },
  rightArrow: { right: 0 }
})
