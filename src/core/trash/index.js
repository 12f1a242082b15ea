export { countDaysLeft } from './deleted-items.js'
export * from './selectors.js'
export * from './slice.js'
