import { statfs } from 'node:fs/promises'

export async function readStorage(dir) {
	const { bavail, bsize } = await statfs(dir)
	return { storageFreeMb: Math.floor((bavail * bsize) / 1e6) }
}
