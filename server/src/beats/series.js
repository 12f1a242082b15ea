// Arithmetic on series of numbers, such as one value per frame.

const INITIAL_CAPACITY = 1024

/** Collects a Float32Array of unknown length, in half the memory of a plain array. */
export function createSeriesBuilder () {
  let values = new Float32Array(INITIAL_CAPACITY)
  let length = 0

  function appendValue (value) {
    if (length === values.length) {
      const grownValues = new Float32Array(2 * length)
      grownValues.set(values)
      values = grownValues
    }
    values[length++] = value
  }

  return { appendValue, getValues: () => values.subarray(0, length) }
}

/** Returns, for each index, the mean of the values at most `radius` indexes away. */
export function computeMovingMean (values, radius) {
  const means = new Float32Array(values.length)
  let sum = 0
  let startIndex = 0
  let endIndex = 0
  for (let index = 0; index < values.length; index++) {
    while (endIndex < values.length && endIndex <= index + radius) sum += values[endIndex++]
    while (startIndex < index - radius) sum -= values[startIndex++]
    means[index] = sum / (endIndex - startIndex)
  }
  return means
}

export function subtractMovingMean (values, radius) {
  const means = computeMovingMean(values, radius)
  return values.map((value, index) => value - means[index])
}

export function computeMovingRms (values, radius) {
  const meanSquares = computeMovingMean(values.map(value => value * value), radius)
  // Rounding in the running sum can leave a mean slightly below 0.
  return meanSquares.map(meanSquare => Math.sqrt(Math.max(meanSquare, 0)))
}

/** Interpolates linearly at a fractional index. The series is 0 beyond its ends. */
export function interpolateValue (values, fractionalIndex) {
  const index = Math.floor(fractionalIndex)
  const lowerValue = values[index] ?? 0
  const upperValue = values[index + 1] ?? 0
  return lowerValue + (upperValue - lowerValue) * (fractionalIndex - index)
}

export function findMaxIndex (values) {
  let maxIndex = 0
  for (let index = 1; index < values.length; index++) {
    if (values[index] > values[maxIndex]) maxIndex = index
  }
  return maxIndex
}
