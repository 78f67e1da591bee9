// The library mirrors node:crypto.
export { default } from 'node:crypto'
