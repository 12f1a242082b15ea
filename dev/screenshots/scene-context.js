import { resolveLanguage } from '@takesheet/common/i18n.js'

import { getTranslator } from '#server/i18n.js'

import { findAccessibilityProblems } from './audit.js'

const TRANSITION_TIMEOUT_MS = 500

/** Returns the argument of a scene; see main.js. */
export function createSceneContext ({ harness, variant, pathPrefix, shouldAudit, reportProblem }) {
  const { hasLargeText, ...contextOptions } = { deviceScaleFactor: 2, ...variant }

  async function openPhone (user, overrides) {
    const phone = await harness.openDevice({ user, ...contextOptions, ...overrides })
    if (hasLargeText) {
      await phone.updateSettings({ hasLargeText })
      await phone.restartApp()
    }
    return phone
  }

  async function captureScreen ({ page }, name) {
    await page.waitForTimeout(TRANSITION_TIMEOUT_MS)
    const path = `${pathPrefix}-${name}.png`
    await page.screenshot({ path })
    if (!shouldAudit) return
    for (const problem of await findAccessibilityProblems(page)) reportProblem(path, problem)
  }

  const t = getTranslator(resolveLanguage([variant.locale]))
  return { harness, contextOptions, hasLargeText, t, openPhone, captureScreen }
}
