import { bytesToHex } from '@noble/hashes/utils.js'

export const NODE_ID_BYTES = 4

export const readNodeId = (bytes, at = 0) =>
	bytesToHex(bytes.subarray(at, at + NODE_ID_BYTES))
