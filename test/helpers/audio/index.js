export * from './beats.js'
export * from './measurements.js'
export * from './phone-output.js'
export * from './test-takes.js'
