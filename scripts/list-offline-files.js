import { readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'

/** Tells the exported service worker which of the export's `files` to keep. */
export function listOfflineFiles({ folder, files, version }) {
	const worker = path.join(folder, 'service-worker.js')
	const urls = files
		.filter((file) => file !== worker)
		.map((file) => `/${path.relative(folder, file).split(path.sep).join('/')}`)
		.map(encodeURI)
	const build = JSON.stringify({ version, files: urls })
	writeFileSync(worker, `const BUILD = ${build}\n${readFileSync(worker)}`)
}
