import { spawnNode } from '../../testing/index.js'

/** A real node process that serves the web app, and can be switched off and on again. */
export async function startWebNode(t, options) {
	let running = await spawnNode(t, options)
	const { url, address, dataDir, meshFile, meshPort } = running
	return {
		...{ url, address, dataDir, meshFile, meshPort },
		stop: () => running.kill(),
		async start() {
			running = await running.restart()
		},
	}
}
