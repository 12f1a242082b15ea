export * from './definitions.js'
export * from './selectors.js'
export * from './slice.js'
