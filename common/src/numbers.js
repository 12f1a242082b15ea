export function clampNumber (value, min, max) {
  'worklet'
  return Math.min(Math.max(value, min), max)
}

export function sumNumbers (values) {
  return values.reduce((sum, value) => sum + value, 0)
}
