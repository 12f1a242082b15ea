export * from './slice.js'
export { buildLocalTake } from './upload-record.js'
