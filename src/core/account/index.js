export * from './actions.js'
export * from './selectors.js'
