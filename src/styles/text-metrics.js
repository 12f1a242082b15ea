// Both typefaces are monospaced, so text can be measured without rendering it.

import { FONTS } from './typography.js'

/** The advance width of one glyph, as a fraction of the font size. */
const ADVANCE_RATIO_BY_FONT = { [FONTS.regular]: 0.6, [FONTS.bold]: 0.6, [FONTS.display]: 7 / 11 }

export function getGlyphWidth ({ fontFamily, fontSize, letterSpacing = 0 }, fontScale = 1) {
  return fontSize * fontScale * ADVANCE_RATIO_BY_FONT[fontFamily] + letterSpacing
}

/** Returns how many glyphs of `textStyle` fit in `width`, at least 1. */
export function countColumns (width, textStyle, fontScale) {
  return Math.max(1, Math.floor(width / getGlyphWidth(textStyle, fontScale)))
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

/** Returns the fewest columns in which `text` needs no more lines than in `maxColumnCount`. */
export function getBalancedColumnCount (text, maxColumnCount) {
  const lineCount = countWrappedLines(text, maxColumnCount)
  const minColumnCount = Math.max(1, ...text.split(/\s/).map(word => word.length))
  let columnCount = maxColumnCount
  while (columnCount > minColumnCount && countWrappedLines(text, columnCount - 1) === lineCount) {
    columnCount--
  }
  return columnCount
}
