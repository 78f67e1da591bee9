import { decodeReport, encodeReport } from './report.js'

const SAVE_EVERY_MS = 10 * 60 * 1000
const GATHER_MS = 1000

/** Keeps the list of nodes across restarts, so that one that stays off still counts as missing. */
export function rememberNodes({ db, clock, log, graph, nodeId }) {
	db.exec('CREATE TABLE IF NOT EXISTS mesh_nodes (report BLOB NOT NULL)')
	for (const bytes of db
		.prepare('SELECT report FROM mesh_nodes')
		.pluck()
		.all()) {
		const stored = decodeReport(bytes)
		if (stored) graph.set(stored.report, stored.ageMs)
	}

	const clear = db.prepare('DELETE FROM mesh_nodes')
	const insert = db.prepare('INSERT INTO mesh_nodes VALUES (?)')
	const others = () => graph.snapshot().nodes.filter(({ id }) => id !== nodeId)
	const listOf = () =>
		JSON.stringify(others().map(({ id, name }) => [id, name]))
	const write = db.transaction(() => {
		clear.run()
		for (const { id, name, addresses, silentMs } of others()) {
			// Version 0 yields to any report from the node itself.
			const report = { id, version: 0, name, addresses, links: [] }
			insert.run(encodeReport(report, silentMs))
		}
	})
	let savedList = listOf()

	function save() {
		try {
			write()
			savedList = listOf()
		} catch (error) {
			log.warn(`Could not save the list of nodes: ${error.message}`)
		}
	}

	let isGathering = false
	graph.on('routes', () => {
		if (isGathering) return
		isGathering = true
		clock.after(GATHER_MS, () => {
			isGathering = false
			if (listOf() !== savedList) save()
		})
	})
	clock.every(SAVE_EVERY_MS, save)
	return { close: save }
}
