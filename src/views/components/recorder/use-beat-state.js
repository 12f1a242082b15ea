import { useDerivedValue } from 'react-native-reanimated'
import { useSelector } from 'react-redux'

import { getBeatState } from '#audio/index.js'
import { selectBeatClock } from '#core/recorder/index.js'

/** Returns a shared value of `getBeatState` at the shared epoch time `nowMs`, or of null. */
export function useBeatState (nowMs) {
  const beatClock = useSelector(selectBeatClock)
  return useDerivedValue(() => {
    return beatClock && getBeatState(beatClock, nowMs.get() - beatClock.timestampMs)
  })
}
