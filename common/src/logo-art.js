import { INK, PAPER } from './palette.js'

/** A comment pin above five waveform bars, drawn on VERMILION. See shapes.js for the format. */
export const LOGO_SHAPES = [
  { x: 42, y: 15, width: 16, height: 16, colour: PAPER },
  { x: 17, y: 54, width: 8, height: 17, colour: INK },
  { x: 31.5, y: 44, width: 8, height: 37, colour: INK },
  { x: 46, y: 40, width: 8, height: 45, colour: INK },
  { x: 60.5, y: 50, width: 8, height: 25, colour: INK },
  { x: 75, y: 56, width: 8, height: 13, colour: INK }
].map(rect => ({ type: 'rect', opacity: 1, ...rect }))
