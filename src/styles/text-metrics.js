// Both typefaces are monospaced, so text can be measured without rendering it.

import { FONTS } from './typography.js'

/** The advance width of one glyph, as a fraction of the font size. */
const ADVANCE_RATIO_BY_FONT = { [FONTS.regular]: 0.6, [FONTS.bold]: 0.6, [FONTS.display]: 7 / 11 }

/** Returns how many glyphs of `textStyle` fit in `width`, at least 1. */
export function countColumns (width, { fontFamily, fontSize, letterSpacing = 0 }, fontScale) {
  const glyphWidth = fontSize * fontScale * ADVANCE_RATIO_BY_FONT[fontFamily] + letterSpacing
  return Math.max(1, Math.floor(width / glyphWidth))
}

/** Returns the factor by which `textStyle` must be scaled for `text` to fill `width`. */
export function getFittingScale (text, width, { fontFamily, fontSize, letterSpacing = 0 }) {
  return width / (text.length * (fontSize * ADVANCE_RATIO_BY_FONT[fontFamily] + letterSpacing))
}

function countParagraphLines (paragraph, columnCount) {
  let lineCount = 0
  let freeColumnCount = 0
  for (const word of paragraph.split(' ')) {
    if (word.length < freeColumnCount) {
      freeColumnCount -= word.length + 1
    } else {
      const wordLineCount = Math.max(1, Math.ceil(word.length / columnCount))
      lineCount += wordLineCount
      freeColumnCount = wordLineCount * columnCount - word.length
    }
  }
  return lineCount
}

/** Returns the line count of `text` wrapped at spaces. An emoji counts as two columns. */
export function countWrappedLines (text, columnCount) {
  return text
    .split('\n')
    .reduce((sum, paragraph) => sum + countParagraphLines(paragraph, columnCount), 0)
}
