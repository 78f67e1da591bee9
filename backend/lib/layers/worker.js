import { parentPort, workerData } from 'node:worker_threads'
import { UserError } from '../../../src/errors.js'
import { readMapFile } from '../../../src/maps/importer/index.js'
import { diskFile } from './disk-file.js'
import { copyRanges, measureRanges } from './source-file.js'

const { task, input, stopped } = workerData

function onProgress(progress) {
	if (Atomics.load(stopped, 0)) throw new UserError('stopped', 'Stopped')
	parentPort.postMessage({ progress })
}

const TASKS = {
	async inspect({ path }) {
		const file = await diskFile(path, { writable: true })
		return (await readMapFile(file)).summary
	},
	measure: measureRanges,
	copy: (input) => copyRanges({ ...input, onProgress }),
}

try {
	parentPort.postMessage({ result: await TASKS[task](input) })
} catch (error) {
	// An SqliteError loses its message on the way to the main thread.
	if (!(error instanceof UserError)) throw new Error(error.message)
	const { code, message } = error
	parentPort.postMessage({ refusal: { code, message } })
}
