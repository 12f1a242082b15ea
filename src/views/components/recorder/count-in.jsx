import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useAnimatedReaction } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { DisplayText, Text } from '#views/components/index.js'
import { useIsCompact } from '#views/hooks/use-is-compact.js'

const NUMBER_SIZE = 220
const COMPACT_NUMBER_SIZE = 176

/** Counts the beats of the shared value `beatState`. The number is dim until the first click. */
export function CountIn ({ beatState, barCount }) {
  const { t } = useTranslation()
  const isCompact = useIsCompact()
  const [beat, setBeat] = useState(null)

  useAnimatedReaction(() => beatState.get(), (nextBeat, previousBeat) => {
    const isNewBeat = nextBeat?.beatNumber !== previousBeat?.beatNumber
    if (isNewBeat && nextBeat?.isCountIn) scheduleOnRN(setBeat, nextBeat)
  })

  return (
    <View style={styles.countIn}>
      <Text variant='label' colour='textMuted' align='center'>
        {t('recorder.countInBar', { barNumber: beat?.barNumber ?? 1, barCount })}
      </Text>
      <DisplayText
        aria-hidden
        size={isCompact ? COMPACT_NUMBER_SIZE : NUMBER_SIZE}
        colour={beat ? 'accentText' : 'divider'}
        align='center'
        style={styles.number}
      >
        {beat?.beatNumber ?? 1}
      </DisplayText>
    </View>
  )
}

const styles = StyleSheet.create({
  countIn: { flexGrow: 1, justifyContent: 'center' },
  number: { letterSpacing: 0 }
})
