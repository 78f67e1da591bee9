import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createInterface } from 'node:readline'

const CLI = path.join(__dirname, '../../../cli/mesh-team.js')

/** A real node on loopback. The root's helper needs ES modules, which Jest does not run. */
export async function spawnNode() {
	const data = mkdtempSync(path.join(tmpdir(), 'mesh-team-'))
	const child = spawn(process.execPath, [
		...[CLI, 'node', '--data', data, '--name', 'ridge'],
		...['--host', '127.0.0.1', '--port', '0', '--mesh-port', '0'],
	])
	async function stop() {
		child.kill('SIGKILL')
		await once(child, 'close')
		rmSync(data, { recursive: true, force: true })
	}
	for await (const line of createInterface({ input: child.stdout })) {
		const [, port] = /ready at \S+:(\d+)/.exec(line) ?? []
		if (!port) continue
		child.stdout.resume()
		return { port: Number(port), stop }
	}
	throw new Error(`The node did not start: ${child.stderr.read()}`)
}
