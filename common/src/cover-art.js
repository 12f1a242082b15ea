// Artwork for albums and people without a photo. See shapes.js for the format and coordinates.

import { AVATAR_COLOURS, COVER_GRADIENTS, INK, PAPER } from './palette.js'

const HASH_MULTIPLIER = 31
const HASH_MODULUS = 1_000_003

function createCircle (x, y, radius, paint) {
  return { type: 'circle', x, y, radius, ...paint }
}

function createCentredRect (x, y, width, height, paint) {
  return { type: 'rect', x: x - width / 2, y: y - height / 2, width, height, ...paint }
}

function buildRecordShapes (labelColour) {
  const groovePaint = { colour: PAPER, opacity: 0.16, strokeWidth: 0.5 }
  return [
    createCircle(68, 66, 52, { colour: INK, opacity: 0.92 }),
    ...[23, 27, 31, 35, 39, 43, 47].map(radius => createCircle(68, 66, radius, groovePaint)),
    createCircle(68, 66, 16, { colour: labelColour, opacity: 1 }),
    createCircle(68, 66, 2, { colour: INK, opacity: 1 })
  ]
}

function buildWaveformShapes () {
  return [14, 30, 52, 38, 66, 46, 26, 40, 16].map((height, index) =>
    createCentredRect(14 + 9 * index, 50, 4, height, { colour: PAPER, opacity: 0.85 }))
}

function buildSunsetShapes () {
  return [
    { type: 'semicircle', x: 50, y: 58, radius: 32, colour: PAPER, opacity: 0.9 },
    ...[64, 52, 40, 28, 16].map((width, index) =>
      createCentredRect(50, 63.25 + 6 * index, width, 2.5, { colour: PAPER, opacity: 0.8 }))
  ]
}

function buildRippleShapes () {
  return [0.8, 0.72, 0.64, 0.56, 0.48, 0.4, 0.32, 0.24].map((opacity, index) =>
    createCircle(0, 100, 14 + 13 * index, { colour: PAPER, opacity, strokeWidth: 3 }))
}

function buildHalftoneShapes () {
  const positions = [18, 34, 50, 66, 82]
  return positions.flatMap((y, rowIndex) => positions.map((x, columnIndex) => {
    const radius = 1.25 + 0.75 * columnIndex + 0.5 * rowIndex
    return createCircle(x, y, radius, { colour: PAPER, opacity: 0.85 })
  }))
}

function buildTapeShapes () {
  const paint = { colour: INK, opacity: 0.8 }
  return [
    ...[30, 70].flatMap(x => [
      createCircle(x, 48, 15, { ...paint, strokeWidth: 3 }),
      createCircle(x, 48, 4, paint)
    ]),
    createCentredRect(50, 63, 40, 3, paint)
  ]
}

const MOTIFS = [
  { name: 'record', buildShapes: buildRecordShapes },
  { name: 'waveform', buildShapes: buildWaveformShapes },
  { name: 'sunset', buildShapes: buildSunsetShapes },
  { name: 'ripple', buildShapes: buildRippleShapes },
  { name: 'halftone', buildShapes: buildHalftoneShapes },
  { name: 'tape', buildShapes: buildTapeShapes }
]

export const COVER_ARTS = MOTIFS.flatMap(motif => COVER_GRADIENTS.map((gradient, index) => ({
  name: `${motif.name}-${index}`,
  motif: motif.name,
  gradient,
  shapes: motif.buildShapes(gradient[0])
})))

function pickById (values, id) {
  const hash = [...id].reduce(
    (sum, character) => (sum * HASH_MULTIPLIER + character.codePointAt(0)) % HASH_MODULUS,
    0
  )
  return values[hash % values.length]
}

/** Returns `{ name, motif, gradient: [topLeftColour, bottomRightColour], shapes }`. */
export function getCoverArt (albumId) {
  return pickById(COVER_ARTS, albumId)
}

export function getAvatarColour (userId) {
  return pickById(AVATAR_COLOURS, userId)
}
