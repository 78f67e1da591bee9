import * as v from 'valibot'

const anyBytes = v.instance(Uint8Array)

export const bytesOf = (length) => v.pipe(anyBytes, v.length(length))
export const bytesUpTo = (length) => v.pipe(anyBytes, v.maxLength(length))
export const hexOf = (bytes) =>
	v.pipe(v.string(), v.regex(new RegExp(`^[0-9a-f]{${bytes * 2}}$`)))
export const textUpTo = (length) => v.pipe(v.string(), v.maxLength(length))
export const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0))

export const deviceIdField = hexOf(8)
export const nodeIdField = hexOf(4)
export const keyIdField = hexOf(4)
export const itemIdField = hexOf(16)
