export * from './slice.js'
export { buildLocalTake, hasReservedQuota } from './upload-record.js'
