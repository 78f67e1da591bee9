import { Directory, File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import { SOURCE_FILE } from '@core/maps/layer-files'

const root = () => new Directory(Paths.document, 'layers')
const fileOf = (id, name) => new File(root(), id, name)

function place(id, name) {
	const file = fileOf(id, name)
	file.parentDirectory.create({ intermediates: true, idempotent: true })
	return file
}

// A background session waits for a network with internet, which a node's Wi-Fi is not.
const IN_FOREGROUND = { sessionType: 'foreground' }

async function openDatabase(id) {
	const { openDatabaseAsync } = await import('expo-sqlite')
	const db = await openDatabaseAsync(
		SOURCE_FILE,
		{ useNewConnection: true },
		new Directory(root(), id).uri,
	)
	try {
		// MapLibre opens the file read-only, which a database in WAL mode may refuse.
		await db.execAsync('PRAGMA journal_mode = DELETE')
	} catch (error) {
		await db.closeAsync()
		throw error
	}
	return {
		writable: true,
		all: (sql, parameters) => db.getAllAsync(sql, parameters),
		close: () => db.closeAsync(),
	}
}

/** The port of src/maps/layer-files.js, and what the map needs to draw from it. */
export const layerFiles = {
	flat: Platform.OS === 'ios',

	add: (id, { uri }) => new File(uri).copy(place(id, SOURCE_FILE)),

	async download(id, url, { size, signal, onProgress }) {
		await File.createDownloadTask(url, place(id, SOURCE_FILE), {
			...IN_FOREGROUND,
			signal,
			onProgress: ({ bytesWritten }) => onProgress(bytesWritten / size),
		}).downloadAsync()
	},

	upload: ({ uri }, url, { signal, onProgress }) =>
		new File(uri).upload(url, {
			...IN_FOREGROUND,
			signal,
			headers: { 'Content-Type': 'application/octet-stream' },
			onProgress: ({ bytesSent, totalBytes }) =>
				onProgress(bytesSent / totalBytes),
		}),

	async open(id) {
		const file = fileOf(id, SOURCE_FILE)
		return {
			size: file.size,
			async read(length) {
				if (length === file.size) return file.bytes()
				const handle = file.open()
				try {
					return handle.readBytes(length)
				} finally {
					handle.close()
				}
			},
			openDatabase: () => openDatabase(id),
		}
	},

	write: async (id, name, bytes) => place(id, name).write(bytes),

	async remove(id, name) {
		const item = name ? fileOf(id, name) : new Directory(root(), id)
		if (item.exists) item.delete()
	},

	list: async () =>
		root().exists
			? root()
					.list()
					.map(({ name }) => name)
			: [],

	readJson: (id, name) => fileOf(id, name).json(),
	urlOf: async (id, name) => fileOf(id, name).uri,

	/** MapLibre reads a tile straight from the file when it is asked for one, and no metadata. */
	tilesOf(id) {
		if (layerFiles.flat) {
			const folder = new Directory(root(), id, 'tiles').uri.replace(/\/?$/, '/')
			return { tiles: `${folder}{z}/{x}/{y}` }
		}
		const path = fileOf(id, SOURCE_FILE).uri.replace('file://', '')
		return { tiles: `mbtiles://${path}?file={x}/{y}/{z}` }
	},
}
