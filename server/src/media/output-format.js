import { MAX_TAKE_DURATION_MS } from '@takesheet/common/limits.js'
import { SAMPLE_RATE } from '@takesheet/common/stream-format.js'
import { SECOND_MS } from '@takesheet/common/time.js'

import { MediaError } from './media-error.js'

export const FRAMES_PER_MS = SAMPLE_RATE / SECOND_MS

/** The source's metadata is left out, because it can hold a location or a device's name. */
export function buildM4aOutputArgs (outputPath) {
  return [
    '-map_metadata', '-1', '-map_chapters', '-1',
    '-movflags', '+faststart', '-f', 'ipod', '-y', outputPath
  ]
}

export function assertDurationWithinLimit (durationMs) {
  if (durationMs <= MAX_TAKE_DURATION_MS) return
  throw new MediaError('take_too_long', `durationMs ${durationMs} exceeds ${MAX_TAKE_DURATION_MS}`)
}
