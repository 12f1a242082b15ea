export * from './actions.js'
export * from './selectors.js'
export * from './slice.js'
export { convertDbToAmplitude } from './level-history.js'
