import { DARK_COLOURS, LIGHT_COLOURS, PAPER } from '@takesheet/common/palette.js'

// Avatars, swatches, switch thumbs and controls on a cover look the same in both themes.
const FIXED_COLOURS = {
  paper: PAPER,
  textOnPaper: LIGHT_COLOURS.textPrimary,
  scrim: 'rgba(10, 6, 4, 0.58)',
  glow: 'rgba(255, 73, 47, 0.45)'
}

export const LIGHT_THEME = {
  isDark: false,
  colours: { ...LIGHT_COLOURS, ...FIXED_COLOURS, pressed: 'rgba(74, 53, 32, 0.1)' },
  floatingShadow: '0 6px 16px rgba(35, 33, 29, 0.26)'
}

export const DARK_THEME = {
  isDark: true,
  colours: { ...DARK_COLOURS, ...FIXED_COLOURS, pressed: 'rgba(255, 226, 217, 0.1)' },
  floatingShadow: '0 6px 16px rgba(0, 0, 0, 0.6)'
}
