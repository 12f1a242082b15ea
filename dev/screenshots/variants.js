import { VIEWPORTS } from '#test/helpers/e2e/device.js'

const { large, small, standard } = VIEWPORTS

/** Each scene is captured once for each of these phones. */
export const VARIANTS = {
  light: { viewport: standard, colorScheme: 'light', locale: 'en-GB' },
  dark: { viewport: standard, colorScheme: 'dark', locale: 'en-GB' },
  'small-es': { viewport: small, colorScheme: 'light', locale: 'es-ES' },
  'small-et': { viewport: small, colorScheme: 'dark', locale: 'et-EE' },
  'large-text': { viewport: small, colorScheme: 'light', locale: 'en-GB', hasLargeText: true },
  'large-phone': { viewport: large, colorScheme: 'light', locale: 'es-ES', hasLargeText: true }
}
