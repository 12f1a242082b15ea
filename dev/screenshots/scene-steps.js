// Steps that scenes in several files share.
import { HTTP_STATUS_BY_ERROR_CODE } from '@takesheet/common/error-codes.js'

// The share of the window that a keyboard with suggestions covers on the smallest phone.
const KEYBOARD_HEIGHT_RATIO = 0.45

/** Leaves matching requests pending, and returns the list that collects their routes. */
export async function holdRequests ({ page }, urlPattern) {
  const heldRoutes = []
  await page.route(urlPattern, route => heldRoutes.push(route))
  return heldRoutes
}

/** Returns the argument of `route.fulfill` for the API's response with the error `code`. */
export function buildErrorResponse (code) {
  return { status: HTTP_STATUS_BY_ERROR_CODE[code], json: { code } }
}

/** Answers matching requests with the error `code`. */
export function failRequests ({ page }, urlPattern, code) {
  return page.route(urlPattern, route => route.fulfill(buildErrorResponse(code)))
}

/** The preview has no keyboard, so this captures a window without the height of one. */
export async function captureAboveKeyboard ({ captureScreen }, phone, name) {
  const viewport = phone.page.viewportSize()
  const height = Math.round(viewport.height * (1 - KEYBOARD_HEIGHT_RATIO))
  await phone.page.setViewportSize({ ...viewport, height })
  await captureScreen(phone, name)
  await phone.page.setViewportSize(viewport)
}

/** Captures the open sheet, and closes it. */
export async function captureSheet ({ t, captureScreen }, phone, name) {
  const sheet = phone.page.getByRole('dialog')
  await sheet.waitFor()
  await captureScreen(phone, name)
  const backdrop = sheet.getByRole('button', { name: t('common.dismiss'), exact: true }).first()
  await phone.tapAt(backdrop, { y: 0.02 })
  await sheet.waitFor({ state: 'hidden' })
}

export function scrollToEnd (listLocator) {
  return listLocator.evaluate(list => { list.scrollTop = list.scrollHeight })
}
