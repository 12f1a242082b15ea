// Real touch input through the DevTools protocol. A `position` is `{ x, y }` in fractions of the
// locator's box, and defaults to its centre. `deltaX` and `deltaY` are in points.
import { setTimeout as waitForTimeout } from 'node:timers/promises'

const MOVE_STEP_COUNT = 12
const FRAME_MS = 16
// Longer than any long press in the app.
const HOLD_DURATION_MS = 700
// Lets the velocity of a drag fall to zero, so that its release is not a fling.
const REST_DURATION_MS = 150
const PINCH_START_RADIUS = 30

async function resolvePoint (locator, { x = 0.5, y = 0.5 } = {}) {
  // This also waits until the element has stopped moving.
  await locator.scrollIntoViewIfNeeded()
  const box = await locator.boundingBox()
  return { x: box.x + box.width * x, y: box.y + box.height * y }
}

export function createGestures (cdpSession) {
  function sendTouch (type, points = []) {
    const touchPoints = points.map((point, id) => ({ ...point, id }))
    return cdpSession.send('Input.dispatchTouchEvent', { type, touchPoints })
  }

  /** Queues all events at once, so that a busy machine cannot stretch the gaps between them. */
  async function sendTaps (point, tapCount) {
    const sendTap = () => [sendTouch('touchStart', [point]), sendTouch('touchEnd')]
    await Promise.all(Array.from({ length: tapCount }, sendTap).flat())
  }

  /** `getPoints(progress)` returns each finger's point, for a progress from 0 to 1. */
  async function moveFingers (getPoints, { holdMs = 0, restMs = 0, beforeRelease }) {
    await sendTouch('touchStart', getPoints(0))
    await waitForTimeout(holdMs)
    for (let stepIndex = 1; stepIndex <= MOVE_STEP_COUNT; stepIndex++) {
      await sendTouch('touchMove', getPoints(stepIndex / MOVE_STEP_COUNT))
      await waitForTimeout(FRAME_MS)
    }
    await waitForTimeout(restMs)
    await beforeRelease?.()
    await sendTouch('touchEnd')
  }

  async function moveFinger (locator, { from, to, deltaX = 0, deltaY = 0, ...timing }) {
    const start = await resolvePoint(locator, from)
    const end = to ? await resolvePoint(locator, to) : { x: start.x + deltaX, y: start.y + deltaY }
    await moveFingers(progress => [{
      x: start.x + (end.x - start.x) * progress,
      y: start.y + (end.y - start.y) * progress
    }], timing)
  }

  return {
    tapAt: async (locator, position) => sendTaps(await resolvePoint(locator, position), 1),
    doubleTapAt: async (locator, position) => sendTaps(await resolvePoint(locator, position), 2),

    /** Each of these three takes `{ from?, to? | deltaX?, deltaY?, beforeRelease? }`. */
    swipeElement: moveFinger,
    dragElement: (locator, path) => moveFinger(locator, { restMs: REST_DURATION_MS, ...path }),
    holdAndDrag (locator, path = {}) {
      return moveFinger(locator, { holdMs: HOLD_DURATION_MS, restMs: REST_DURATION_MS, ...path })
    },

    /** Moves two fingers apart horizontally by the factor `scale`, or together below 1. */
    async pinchElement (locator, { scale, position }) {
      const { x, y } = await resolvePoint(locator, position)
      const startRadius = PINCH_START_RADIUS / Math.min(scale, 1)
      await moveFingers(progress => {
        const radius = startRadius * (1 + (scale - 1) * progress)
        return [{ x: x - radius, y }, { x: x + radius, y }]
      }, { restMs: REST_DURATION_MS })
    }
  }
}
