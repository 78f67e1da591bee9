import { defer, spawnCli } from '../../testing/index.js'

/** The practice mesh, as `npm start` runs it. */
export async function startDemo(t) {
	const run = spawnCli(t, ['demo', '--port', 0])
	// It deletes its data only when it is asked to stop.
	defer(t, () => run.kill('SIGTERM'))
	const [, url, passphrase] = await run.until(
		() => /Open: +(\S+)\s+Passphrase: +(.+)/.exec(run.lines.join('\n')),
		{ timeoutMs: 60_000 },
	)
	return { url, passphrase }
}
