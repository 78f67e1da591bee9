/**
 * Opens an SQLite file that is held in a Blob, in a worker of its own. Only the pages that a query
 * touches are read, so the file may be larger than memory. If a statement changed the file, `close`
 * hands the new Blob to `onChanged`.
 */
export async function openBlobDatabase(blob, onChanged) {
	const worker = new Worker(new URL('./worker', window.location.href))
	const waiting = new Map()
	let lastId = 0
	let failure

	worker.onmessage = ({ data: { id, result, error } }) => {
		const { resolve, reject } = waiting.get(id)
		waiting.delete(id)
		if (error) reject(new Error(error))
		else resolve(result)
	}
	function end(cause) {
		worker.terminate()
		failure = new Error(cause)
		for (const { reject } of waiting.values()) reject(failure)
	}
	worker.onerror = () => end('the map reader could not be loaded')

	const call = (method, ...values) =>
		new Promise((resolve, reject) => {
			if (failure) throw failure
			waiting.set(++lastId, { resolve, reject })
			worker.postMessage({ id: lastId, method, values })
		})

	await call('open', blob).catch((error) => {
		end(error.message)
		throw error
	})
	return {
		writable: true,
		all: (sql, parameters) => call('all', sql, parameters),
		tile: (tile) => call('tile', tile),
		async close() {
			const changed = await call('changes').finally(() => end('closed'))
			if (changed) await onChanged(changed)
		},
	}
}
