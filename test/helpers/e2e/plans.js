import { getFocusedPage } from './library.js'
import { createLocators } from './onboarding.js'

/** Returns `phone` with `createLocators` and the steps that reach the plan's pages. */
export function addPlanSteps (phone, t) {
  const locators = createLocators(phone, t)
  const focusedPage = getFocusedPage(phone)

  /** `rowKey` is the translation key of a row in Settings. */
  async function openFromSettings (rowKey) {
    await locators.getButton('settings.title').tap()
    await locators.getRow(rowKey).tap()
  }

  return {
    ...phone,
    ...locators,
    focusedPage,
    openFromSettings,
    getPageButton: (key, values) => focusedPage.locator(locators.getButton(key, values))
  }
}
