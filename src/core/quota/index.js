export * from './selectors.js'
export * from './slice.js'
