export * from './paths.js'
export * from './slice.js'
