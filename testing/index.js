export * from './cleanup.js'
export * from './in-process.js'
export * from './processes.js'
export * from './until.js'
