import { createStore, del, get, keys, set } from 'idb-keyval'
import { SOURCE_FILE } from '@core/maps/layer-files'
import { openBlobDatabase } from './mbtiles/blob-database'

const table = createStore('mesh-team-layers', 'files')
const keyOf = (id, name) => `${id}/${name}`
const blobOf = (id, name) => get(keyOf(id, name), table)
const put = (id, name, blob) => set(keyOf(id, name), blob, table)

/** What the map holds of each layer, by file key, until that file is removed. */
const readers = new Map()
const urls = new Map()

/** XMLHttpRequest, because fetch reports no progress on an upload. */
function transfer({ url, body, signal, onProgress }) {
	return new Promise((resolve, reject) => {
		const request = new XMLHttpRequest()
		request.open(body ? 'POST' : 'GET', url)
		request.responseType = 'blob'
		if (body)
			request.setRequestHeader('content-type', 'application/octet-stream')
		const moving = body ? request.upload : request
		moving.onprogress = ({ loaded, total }) => onProgress(loaded / total)
		request.onload = () => resolve(request)
		request.onerror = request.onabort = () =>
			reject(new Error('the transfer was cut off'))
		signal.addEventListener('abort', () => request.abort())
		request.send(body)
	})
}

async function keepSource(id, blob) {
	await put(id, SOURCE_FILE, blob)
	// Asks the browser not to clear the maps when the disk runs low.
	navigator.storage?.persist()
}

async function loadTile(id, tile) {
	const key = keyOf(id, SOURCE_FILE)
	if (!readers.has(key)) {
		readers.set(key, blobOf(id, SOURCE_FILE).then(openBlobDatabase))
	}
	const db = await readers.get(key)
	return db.tile(tile)
}

/** The port of src/maps/layer-files.js, and what the map needs to draw from it. */
export const layerFiles = {
	flat: false,

	add: (id, { file }) => keepSource(id, file),

	async download(id, url, options) {
		const { status, response } = await transfer({ url, ...options })
		if (status !== 200)
			throw new Error(JSON.parse(await response.text()).message)
		await keepSource(id, response)
	},

	async upload({ file }, url, options) {
		const { status, response } = await transfer({ url, body: file, ...options })
		return { status, body: await response.text() }
	},

	async open(id) {
		const blob = await blobOf(id, SOURCE_FILE)
		return {
			size: blob.size,
			read: async (length) =>
				new Uint8Array(await blob.slice(0, length).arrayBuffer()),
			openDatabase: () =>
				openBlobDatabase(blob, (changed) => put(id, SOURCE_FILE, changed)),
		}
	},

	write: (id, name, bytes) => put(id, name, new Blob([bytes])),

	async remove(id, name) {
		const all = IDBKeyRange.bound(keyOf(id, ''), keyOf(id, '\uffff'))
		const doomed = name ? IDBKeyRange.only(keyOf(id, name)) : all
		for (const [key, reader] of readers) {
			if (!doomed.includes(key)) continue
			readers.delete(key)
			reader.then((db) => db.close()).catch(() => {})
		}
		for (const [key, url] of urls) {
			if (!doomed.includes(key)) continue
			urls.delete(key)
			URL.revokeObjectURL(url)
		}
		await del(doomed, table)
	},

	list: async () => [
		...new Set((await keys(table)).map((key) => key.split('/')[0])),
	],

	readJson: async (id, name) =>
		JSON.parse(await (await blobOf(id, name)).text()),

	async urlOf(id, name) {
		const key = keyOf(id, name)
		if (!urls.has(key))
			urls.set(key, URL.createObjectURL(await blobOf(id, name)))
		return urls.get(key)
	},

	tilesOf: (id) => ({ loadTile: (z, x, y) => loadTile(id, { z, x, y }) }),
}
