import assert from 'node:assert/strict'
import { test } from 'node:test'
import { AVATAR_COLOURS, DARK_SURFACE_GRADIENT } from '@takesheet/common/palette.js'
import { DARK_THEME, LIGHT_THEME } from '#styles/themes.js'

const MIN_CONTRAST_RATIO = 4.5
const SURFACE_TOKENS = ['background', 'surfaceRaised', 'accentBackground']
const FILL_TOKENS_BY_TEXT_TOKEN = {
  textPrimary: [...SURFACE_TOKENS, 'surfaceSunken', 'divider'],
  textMuted: [...SURFACE_TOKENS, 'surfaceSunken', 'divider'],
  accentText: SURFACE_TOKENS,
  danger: SURFACE_TOKENS,
  success: SURFACE_TOKENS,
  warningText: [...SURFACE_TOKENS, 'warningBackground'],
  textOnAccent: ['accent'],
  textOnPaper: ['paper'],
  background: ['textPrimary', 'danger']
}

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance (hexColour) {
  const [red, green, blue] = hexColour.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function assertContrast (textColour, fillColour) {
  const luminances = [textColour, fillColour].map(getLuminance)
  const ratio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
  assert.ok(ratio >= MIN_CONTRAST_RATIO, `${textColour} on ${fillColour} has contrast ${ratio}`)
}

test('both themes define the same role tokens', () => {
  assert.deepEqual(Object.keys(DARK_THEME.colours), Object.keys(LIGHT_THEME.colours))
})

for (const [themeName, { colours }] of Object.entries({ light: LIGHT_THEME, dark: DARK_THEME })) {
  test(`text has 4.5:1 contrast on its surfaces in the ${themeName} theme`, () => {
    for (const [textToken, fillTokens] of Object.entries(FILL_TOKENS_BY_TEXT_TOKEN)) {
      for (const fillToken of fillTokens) assertContrast(colours[textToken], colours[fillToken])
    }
  })
}

test('an initial has 4.5:1 contrast on every avatar colour', () => {
  for (const colour of AVATAR_COLOURS) assertContrast(LIGHT_THEME.colours.textOnPaper, colour)
})

test('accent text has 4.5:1 contrast along the dark gradient', () => {
  for (const colour of DARK_SURFACE_GRADIENT.colours) {
    assertContrast(DARK_THEME.colours.accentText, colour)
  }
})
