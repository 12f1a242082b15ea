export * from './actions.js'
export * from './mutations.js'
export * from './selectors.js'
