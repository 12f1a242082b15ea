export * from './app-suite.js'
export * from './app-takes.js'
export * from './fault-proxy.js'
export * from './test-app.js'
