import { Worker } from 'node:worker_threads'
import { UserError } from '../../../src/errors.js'

/** Running out of it ends the worker, where it would otherwise end the node. */
const WORKER_HEAP_MB = 768

/** Runs a task of worker.js, so that reading a large file never holds up voice or chat. */
export function runOffThread(task, input, { signal, onProgress } = {}) {
	signal?.throwIfAborted()
	// Terminating a worker in the middle of an SQLite call can crash the process, so it is asked.
	const stopped = new Uint8Array(new SharedArrayBuffer(1))
	const worker = new Worker(new URL('./worker.js', import.meta.url), {
		workerData: { task, input, stopped },
		resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MB },
		execArgv: [],
	})
	return new Promise((resolve, reject) => {
		const stop = () => {
			Atomics.store(stopped, 0, 1)
			reject(signal.reason)
		}
		signal?.addEventListener('abort', stop)
		worker.on('exit', () => signal?.removeEventListener('abort', stop))
		worker.on('error', (error) =>
			reject(
				error.code === 'ERR_WORKER_OUT_OF_MEMORY'
					? new UserError('too_large', 'The file is too large for this node')
					: error,
			),
		)
		worker.on('message', ({ progress, refusal, result }) => {
			if (refusal) reject(new UserError(refusal.code, refusal.message))
			else if (progress === undefined) resolve(result)
			else if (!signal?.aborted) onProgress(progress)
		})
	})
}
