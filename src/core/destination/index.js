export * from './rules.js'
export * from './selectors.js'
