import { MAX_TAKE_DURATION_MS } from '@takesheet/common/limits.js'
import { SECOND_MS } from '@takesheet/common/time.js'

/** The recorder runs on briefly after a stop, and the server refuses a take over its limit. */
export const MAX_RECORDING_DURATION_MS = MAX_TAKE_DURATION_MS - 5 * SECOND_MS

/** A recording stops below this, which leaves space to close its file and store its record. */
export const MIN_FREE_BYTE_COUNT = 20_000_000
/** Reserves space for about three minutes at 192 kbps. */
export const MIN_STARTING_FREE_BYTE_COUNT = MIN_FREE_BYTE_COUNT + 5_000_000
