import { foldText } from '@takesheet/common/text.js'

function findRanges (foldedText, word) {
  const ranges = []
  let start = foldedText.indexOf(word)
  while (start !== -1) {
    const end = start + word.length
    ranges.push({ start, end })
    start = foldedText.indexOf(word, end)
  }
  return ranges
}

/** Splits `text` into `{ text, isMatch }` segments at each occurrence of the folded `words`. */
export function splitByMatches (text, words) {
  const characters = [...text]
  // Folding changes lengths (ß becomes ss), so offsets are tracked for each character.
  const foldedCharacters = characters.map(foldText)
  const ranges = words.flatMap(word => findRanges(foldedCharacters.join(''), word))
  const segments = []
  let start = 0

  characters.forEach((character, index) => {
    const end = start + foldedCharacters[index].length
    const isMatch = ranges.some(range => range.start < end && start < range.end)
    const lastSegment = segments.at(-1)
    // A combining accent folds to nothing, and must stay in the segment of its letter.
    const continuesSegment = lastSegment && (start === end || lastSegment.isMatch === isMatch)
    if (continuesSegment) lastSegment.text += character
    else segments.push({ text: character, isMatch })
    start = end
  })
  return segments
}
