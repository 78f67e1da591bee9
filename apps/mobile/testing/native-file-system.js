import fs from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'

// expo-file-system's native side on a real folder, refusing what its Kotlin and Swift refuse.

const CONTENT = 'content://documents/document/'
/** With a space, so that a URI taken for a path shows. */
export const phoneFolder = fs.mkdtempSync(path.join(tmpdir(), 'mesh team-'))

/** How Android's picker names a file that belongs to another app. */
export const contentUriOf = (file) => CONTENT + encodeURIComponent(file)

const pathOf = (uri) =>
	uri.startsWith(CONTENT)
		? decodeURIComponent(uri.slice(CONTENT.length))
		: fileURLToPath(uri)

class FileSystemPath {
	validatePath() {}

	get stats() {
		return fs.statSync(pathOf(this.uri), { throwIfNoEntry: false })
	}

	delete() {
		fs.rmSync(pathOf(this.uri), { recursive: true })
	}
}

class FileSystemFile extends FileSystemPath {
	constructor(uri) {
		super()
		this.uri = uri.replace(/\/$/, '')
	}

	get exists() {
		return this.stats?.isFile() ?? false
	}

	get size() {
		return this.stats?.size ?? null
	}

	write(content) {
		fs.writeFileSync(pathOf(this.uri), content)
	}

	async bytes() {
		return new Uint8Array(fs.readFileSync(pathOf(this.uri)))
	}

	async text() {
		return fs.readFileSync(pathOf(this.uri), 'utf8')
	}

	async copy({ uri }) {
		fs.copyFileSync(pathOf(this.uri), pathOf(uri), fs.constants.COPYFILE_EXCL)
	}

	open() {
		const descriptor = fs.openSync(pathOf(this.uri), 'r+')
		return {
			readBytes(length) {
				const bytes = new Uint8Array(length)
				return bytes.slice(0, fs.readSync(descriptor, bytes))
			},
			close: () => fs.closeSync(descriptor),
		}
	}
}

class FileSystemDirectory extends FileSystemPath {
	constructor(uri) {
		super()
		this.uri = uri.replace(/\/?$/, '/')
	}

	get exists() {
		return this.stats?.isDirectory() ?? false
	}

	create({ intermediates = false, idempotent = false } = {}) {
		if (!this.exists) {
			fs.mkdirSync(pathOf(this.uri), { recursive: intermediates })
		} else if (!idempotent) {
			throw new Error('Unable to create file or directory: it already exists')
		}
	}

	listAsRecords() {
		return fs
			.readdirSync(pathOf(this.uri), { withFileTypes: true })
			.map((entry) => ({
				isDirectory: entry.isDirectory(),
				uri: this.uri + encodeURIComponent(entry.name),
			}))
	}
}

function folderUri(name) {
	const folder = path.join(phoneFolder, name)
	fs.mkdirSync(folder)
	return `${pathToFileURL(folder).href}/`
}

export default {
	FileSystemFile,
	FileSystemDirectory,
	FileSystemUploadTask: class {},
	FileSystemDownloadTask: class {},
	documentDirectory: folderUri('documents'),
	cacheDirectory: folderUri('cache'),
}
