import axe from 'axe-core'

import { SIZES } from '#styles/spacing.js'

const REPORTED_IMPACTS = ['serious', 'critical']
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch']
// An anchor without a role is a link in a sentence, for which WCAG sets no minimum size.
const CONTROL_SELECTOR =
  ['button', 'input', 'textarea', ...CONTROL_ROLES.map(role => `[role=${role}]`)].join()

/** Runs in the page. */
function measureVisibleRatio (element) {
  return new Promise(resolve => {
    new IntersectionObserver(([entry]) => resolve(entry.intersectionRatio)).observe(element)
  })
}

/** axe compares a name with the text on screen, which has gaps in a partly visible row. */
async function isScrollingArtifact (page, ruleId, { target: [selector] }) {
  if (ruleId !== 'label-content-name-mismatch') return false
  return await page.locator(selector).evaluate(measureVisibleRatio) < 1
}

async function findAxeViolations (page) {
  await page.evaluate(axe.source)
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }))
  const problems = []
  for (const { id, impact, nodes } of violations) {
    if (!REPORTED_IMPACTS.includes(impact)) continue
    for (const node of nodes) {
      if (await isScrollingArtifact(page, id, node)) continue
      problems.push(`axe ${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`)
    }
  }
  return problems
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
