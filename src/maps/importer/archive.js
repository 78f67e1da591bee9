import CRC32 from 'crc-32'
import JSZip from 'jszip'
import { damagedMap } from '../damaged.js'
import { MAX_ENTRIES, MAX_EXPANDED_BYTES, MEGABYTE } from './limits.js'

const MACOS_LITTER = /(^|\/)(__MACOSX\/|\._)/
const ABSOLUTE = /^(\/|[a-z]:\/|file:)/i

/** Resolves dots and doubled slashes. Undefined if the path climbs out of the archive. */
function resolve(path) {
	const parts = []
	for (const part of path.split('/')) {
		if (part === '..' && parts.pop() === undefined) return undefined
		if (part && part !== '.' && part !== '..') parts.push(part)
	}
	return parts.join('/')
}

const forwardSlashes = (path) => path.replaceAll('\\', '/')
const baseName = (path) => path.slice(path.lastIndexOf('/') + 1)
/** Windows and macOS ignore case, and macOS stores accents as separate marks. */
const fold = (path) => path.normalize('NFC').toLowerCase()
/** Windows zips names in a code page that the archive does not state. */
const asciiOnly = (path) => fold(path).replace(/[^ -~]+/g, '?')

function unescapeUrl(href) {
	try {
		return decodeURIComponent(href.replace(/[?#].*/, ''))
	} catch {
		return href
	}
}

/** Stops at the size that the directory declared, which a hostile archive understates. */
function inflate(file, path) {
	const { uncompressedSize, crc32 } = file._data
	const bytes = new Uint8Array(uncompressedSize)
	let filled = 0
	return new Promise((resolve, reject) => {
		const stream = file.internalStream('uint8array')
		const fail = () => {
			stream.pause()
			reject(damagedMap(`${path} is corrupt in the archive`))
		}
		stream
			.on('data', (chunk) => {
				if (filled + chunk.length > bytes.length) return fail()
				bytes.set(chunk, filled)
				filled += chunk.length
			})
			.on('error', fail)
			.on('end', () =>
				CRC32.buf(bytes) === (crc32 | 0) ? resolve(bytes) : fail(),
			)
			.resume()
	})
}

/** Files by path, found however the tool that made them wrote the path. */
export class Archive {
	#indexes

	/** An entry is `{ path, size, read() }`. */
	constructor(entries) {
		this.entries = entries
		this.#indexes = [(path) => path, fold, asciiOnly].map((keyOf) => ({
			keyOf,
			byPath: indexBy(entries, ({ path }) => keyOf(path)),
			byName: indexBy(entries, ({ path }) => keyOf(baseName(path))),
		}))
	}

	/** The entry that `href` names from the file at `from`. */
	find(href, from) {
		const folder = from.slice(0, from.lastIndexOf('/') + 1)
		const spellings = [href, unescapeUrl(href)].map(forwardSlashes)
		const paths = [folder, '']
			.flatMap((base) => spellings.map((path) => resolve(base + path)))
			.filter(Boolean)
		for (const { keyOf, byPath, byName } of this.#indexes) {
			const matches = paths.map((path) => byPath.get(keyOf(path)))
			// A path on its author's own disk, with the file packed beside it.
			if (ABSOLUTE.test(spellings[0])) {
				matches.push(byName.get(keyOf(baseName(spellings[1]))))
			}
			const match = matches.find(Boolean)
			if (match) return match
		}
	}
}

/** A key that two entries share finds neither. */
function indexBy(entries, keyOf) {
	const index = new Map()
	for (const entry of entries) {
		const key = keyOf(entry)
		index.set(key, index.has(key) ? undefined : entry)
	}
	return index
}

async function listFiles(bytes) {
	try {
		const { files } = await JSZip.loadAsync(bytes, {
			decodeFileName: (name) => new TextDecoder().decode(name),
		})
		return Object.values(files).filter((file) => !file.dir)
	} catch (error) {
		throw damagedMap(
			/encrypted/i.test(error.message)
				? 'the archive has a password'
				: 'the zip archive is cut short or corrupt',
		)
	}
}

export async function openZip(bytes) {
	const files = await listFiles(bytes)
	if (files.length > MAX_ENTRIES) {
		throw damagedMap(`the archive has more than ${MAX_ENTRIES} files`)
	}
	const names = files.map((file) => forwardSlashes(file.unsafeOriginalName))
	// Some tools start every path with a slash, and mean the top of the archive.
	const rooted = names.every((name) => name.startsWith('/'))
	const entries = files.map((file, i) => {
		const path = resolve(names[i])
		if (path === undefined || (!rooted && ABSOLUTE.test(names[i]))) {
			throw damagedMap(`the path ${names[i]} leaves the archive`)
		}
		// JSZip keeps no directory record for an empty file, and reads sizes as signed.
		const size = file._data.uncompressedSize >>> 0
		const read = async () => (size ? inflate(file, path) : new Uint8Array())
		return { path, size, read }
	})
	if (entries.reduce((sum, { size }) => sum + size, 0) > MAX_EXPANDED_BYTES) {
		throw damagedMap(
			`the archive expands to more than ${MAX_EXPANDED_BYTES / MEGABYTE} MB`,
		)
	}
	return new Archive(entries.filter(({ path }) => !MACOS_LITTER.test(path)))
}
