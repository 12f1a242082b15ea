import axe from 'axe-core'

import { SIZES } from '#styles/spacing.js'

const REPORTED_IMPACTS = ['serious', 'critical']
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch']
// An anchor without a role is a link in a sentence, for which WCAG sets no minimum size.
const CONTROL_SELECTOR =
  ['button', 'input', 'textarea', ...CONTROL_ROLES.map(role => `[role=${role}]`)].join()

async function findAxeViolations (page) {
  await page.evaluate(axe.source)
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }))
  return violations
    .filter(violation => REPORTED_IMPACTS.includes(violation.impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `axe ${id}: ${node.html}`))
    .map(problem => problem.replace(/ (class|style)="[^"]*"/g, ''))
}

/** Runs in the page. react-native-web ignores `hitSlop`, so that is read from React's props. */
function measureTargets (elements) {
  function getHitSlop (element) {
    let fiber = element[Object.keys(element).find(key => key.startsWith('__reactFiber'))]
    while (fiber && fiber.stateNode !== element.parentElement) {
      if (fiber.memoizedProps?.hitSlop) return fiber.memoizedProps.hitSlop
      fiber = fiber.return
    }
    return 0
  }

  function measureTarget (element) {
    const hitSlop = getHitSlop(element)
    const getSlop = side => typeof hitSlop === 'number' ? hitSlop : hitSlop[side] ?? 0
    return {
      name: element.ariaLabel ?? element.textContent,
      width: element.offsetWidth + getSlop('left') + getSlop('right'),
      height: element.offsetHeight + getSlop('top') + getSlop('bottom')
    }
  }

  return elements
    .filter(element => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .map(measureTarget)
}

async function findSmallTargets (page) {
  const targets = await page.locator(CONTROL_SELECTOR).evaluateAll(measureTargets)
  return targets
    .filter(({ width, height }) => Math.min(width, height) < SIZES.touchTarget)
    .map(({ name, width, height }) => `touch target of ${width} × ${height} pt: ${name}`)
}

/** Returns a message for each serious axe violation and each touch target that is too small. */
export async function findAccessibilityProblems (page) {
  return [...await findAxeViolations(page), ...await findSmallTargets(page)]
}
