import { clampNumber } from '@takesheet/common/numbers.js'

import { convertTimeToX, isInViewport } from './viewport.js'

export const PIN_SIZE = 22
/** The width of a touch target. */
const MIN_PIN_DISTANCE = 44
const MAX_CAPTION_WIDTH = 220
const ACTIVE_DURATION_MS = 4000
/** An engine can report a position slightly before the one that it was told to seek to. */
const SEEK_TOLERANCE_MS = 100

/**
 * Returns a `{ x, left, comments }` for each visible pin: the x of its first comment and the left
 * edge of its tile. `comments` are in time order. Pins whose touch targets would overlap merge.
 */
export function groupPins (comments, scale) {
  const groups = []
  for (const comment of comments.filter(({ atMs }) => isInViewport(scale, atMs))) {
    const x = convertTimeToX(scale, comment.atMs)
    const left = clampNumber(x - PIN_SIZE / 2, 0, scale.width - PIN_SIZE)
    const lastGroup = groups.at(-1)
    if (lastGroup && left - lastGroup.left < MIN_PIN_DISTANCE) lastGroup.comments.push(comment)
    else groups.push({ x, left, comments: [comment] })
  }
  return groups
}

/** Returns `{ left, width }` for a caption beside a pin: on its right, unless more fits left. */
export function layOutCaption ({ left: pinLeft }, textWidth, rowWidth) {
  const fullWidth = Math.min(textWidth, MAX_CAPTION_WIDTH)
  const rightWidth = Math.min(fullWidth, rowWidth - pinLeft - PIN_SIZE)
  const leftWidth = Math.min(fullWidth, pinLeft)
  return rightWidth >= leftWidth
    ? { left: pinLeft + PIN_SIZE, width: rightWidth }
    : { left: pinLeft - leftWidth, width: leftWidth }
}

export function isPinCovered (group, caption) {
  return group.left < caption.left + caption.width && group.left + PIN_SIZE > caption.left
}

/** Returns the comment that the playhead has just passed, if any. */
export function findActiveComment (comments, positionMs) {
  const comment = comments.findLast(({ atMs }) => atMs <= positionMs + SEEK_TOLERANCE_MS)
  return comment && positionMs - comment.atMs < ACTIVE_DURATION_MS ? comment : undefined
}

/** Repeated taps on a merged pin step through its comments. */
export function findTappedComment ({ comments }, activeComment) {
  const isActiveGroup = comments.includes(activeComment)
  return comments.find(({ atMs }) => isActiveGroup && atMs > activeComment.atMs) ?? comments[0]
}
