const HOLD_DURATION_MS = 300

/**
 * On a phone, a drag that follows a hold belongs to the gesture handler. A browser would scroll
 * and cancel the pointer, or open its context menu.
 */
export function reserveHeldTouches () {
  let touchStartMs = 0
  let isHeld = null

  document.addEventListener('touchstart', event => {
    touchStartMs = event.timeStamp
    isHeld = null
  })
  document.addEventListener('touchmove', event => {
    isHeld ??= event.timeStamp - touchStartMs >= HOLD_DURATION_MS
    if (isHeld && event.cancelable) event.preventDefault()
  }, { passive: false })
  document.addEventListener('contextmenu', event => {
    if (event.pointerType === 'touch') event.preventDefault()
  })
}
