import { once } from 'node:events'
import { createReadStream, createWriteStream, existsSync } from 'node:fs'
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises'
import { request } from 'node:http'
import { dirname, join } from 'node:path'
import { text } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import { diskFile } from '../../backend/lib/layers/disk-file.js'
import { SOURCE_FILE } from '../../src/maps/layer-files.js'

const counting = (size, onProgress) =>
	async function* (chunks) {
		let bytes = 0
		for await (const chunk of chunks) {
			onProgress((bytes += chunk.length) / size)
			yield chunk
		}
	}

/** The `layerFiles` port on this computer's disk. A picked file is `{ name, size, path }`. */
export function createLayerFiles({ folder, flat = false }) {
	async function place(id, name) {
		const path = join(folder, id, name)
		await mkdir(dirname(path), { recursive: true })
		return path
	}
	const sink = async (id) => createWriteStream(await place(id, SOURCE_FILE))

	return {
		flat,
		async add(id, { path }) {
			const target = await sink(id)
			await pipeline(createReadStream(path), target)
		},
		async download(id, url, { size, signal, onProgress }) {
			const response = await fetch(url, { signal })
			if (!response.ok) throw new Error((await response.json()).message)
			const target = await sink(id)
			await pipeline(response.body, counting(size, onProgress), target)
		},
		async upload({ path, size }, url, { signal, onProgress }) {
			const headers = {
				'content-length': size,
				'content-type': 'application/octet-stream',
			}
			const post = request(url, {
				method: 'POST',
				headers,
				signal,
				agent: false,
			})
			const file = createReadStream(path)
			// A refusal comes before the last byte has gone, and a fault also rejects `once`.
			pipeline(file, counting(size, onProgress), post).catch((error) =>
				post.destroy(error),
			)
			const [response] = await once(post, 'response')
			const body = await text(response)
			return { status: response.statusCode, body }
		},
		open: (id) => diskFile(join(folder, id, SOURCE_FILE), { writable: true }),
		write: async (id, name, bytes) => writeFile(await place(id, name), bytes),
		remove: (id, name = '') =>
			rm(join(folder, id, name), { recursive: true, force: true }),
		list: async () => (existsSync(folder) ? readdir(folder) : []),
	}
}
