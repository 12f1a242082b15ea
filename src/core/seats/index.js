export { parseSeatCode } from './parse-seat-code.js'
export * from './slice.js'
