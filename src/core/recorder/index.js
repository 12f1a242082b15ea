export * from './slice.js'
