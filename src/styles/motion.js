import { Easing } from 'react-native-reanimated'

export const MOVE_DURATION_MS = 280
export const FADE_DURATION_MS = 150
export const LONG_PRESS_DURATION_MS = 350

// The configuration for `withTiming`, which skips the animation when Reduce Motion is on.
export const MOVE_TIMING = { duration: MOVE_DURATION_MS, easing: Easing.bezier(0.2, 0.8, 0.2, 1) }
