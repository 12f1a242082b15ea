// The store holds an anchor, not a running position: `positionMs` was heard at the epoch time
// `timestampMs`, which is null while the position is not advancing. A playhead is an anchor with
// the `loop` and `durationMs` that bound it.
import { advancePosition } from '#audio/index.js'

/** Returns the position of `playhead` at the epoch time `nowMs`. */
export function getPlayheadPosition ({ positionMs, timestampMs, loop, durationMs }, nowMs) {
  'worklet'
  if (timestampMs === null) return positionMs
  const elapsedMs = Math.max(nowMs - timestampMs, 0)
  // durationMs is 0 until an import has been measured.
  return advancePosition({ positionMs, elapsedMs, loop, durationMs: durationMs || Infinity })
}
