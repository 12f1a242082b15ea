export * from './highlight.js'
export * from './matching.js'
export * from './selectors.js'
