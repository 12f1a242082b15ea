export * from './actions.js'
export * from './mutations.js'
