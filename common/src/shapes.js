// Artwork as plain data, so that the app, the web pages and the widgets draw the same picture.
//
// A shape is `{ type: 'rect', x, y, width, height }` or `{ type: 'circle' | 'semicircle', x, y,
// radius }`, where x and y are the centre and a semicircle is the upper half. Each has `colour`
// and `opacity`. One with a `strokeWidth` is outlined; any other is filled.

/** The side of the square that shape coordinates refer to. Shapes are clipped to it. */
export const ART_SIZE = 100

function buildPathData ({ type, x, y, width, height, radius }) {
  if (type === 'rect') return `M${x} ${y}h${width}v${height}h${-width}z`

  const upperArc = `M${x - radius} ${y}a${radius} ${radius} 0 0 1 ${2 * radius} 0`
  if (type === 'semicircle') return `${upperArc}z`
  return `${upperArc}a${radius} ${radius} 0 0 1 ${-2 * radius} 0z`
}

/** Returns `{ d, fill, stroke, strokeWidth, opacity }` for the SVG path that draws `shape`. */
export function getPathAttributes (shape) {
  const { colour, opacity, strokeWidth = 0 } = shape
  return {
    d: buildPathData(shape),
    fill: strokeWidth ? 'none' : colour,
    stroke: strokeWidth ? colour : 'none',
    strokeWidth,
    opacity
  }
}
