export { getEditKind, getEditSubject } from './edits.js'
export * from './selectors.js'
