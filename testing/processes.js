import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { fileURLToPath } from 'node:url'
import { isDeepStrictEqual } from 'node:util'
import { defer, temporaryDir } from './cleanup.js'
import { PASSPHRASE } from './in-process.js'
import { until } from './until.js'

export const CLI = fileURLToPath(
	new URL('../cli/mesh-team.js', import.meta.url),
)

/** Runs `mesh-team`. `prefix` goes before it, as `ip netns exec NAME` would. */
export function spawnCli(
	t,
	args,
	{ env, prefix = [], cli = CLI, onLine } = {},
) {
	const [command, ...rest] = [...prefix, process.execPath, cli, ...args]
	const child = spawn(command, rest.map(String), {
		env: { ...process.env, ...env },
	})
	const exited = once(child, 'close').then(([code]) => code)
	const run = {
		child,
		exited,
		lines: [],
		stderr: '',
		kill(signal = 'SIGKILL') {
			child.kill(signal)
			return exited
		},
		/** Like `until`, but fails at once if the process has ended. */
		until: (condition, options) =>
			until(
				() => {
					const value = condition()
					if (value || !child.stdout.closed) return value
					throw new Error(`mesh-team ${args[0]} ended: ${run.stderr}`)
				},
				{
					what: () =>
						`${condition}\n${run.lines.slice(-20).join('\n')}\n${run.stderr}`,
					...options,
				},
			),
	}
	createInterface({ input: child.stdout }).on('line', (line) => {
		run.lines.push(line)
		onLine?.(line)
	})
	child.stderr.on('data', (text) => (run.stderr += text))
	child.stdin.on('error', () => {})
	defer(t, run.kill)
	return run
}

/** A node process, once it is ready. `restart` kills it, and starts it on the same ports and data. */
export async function spawnNode(t, options = {}) {
	const {
		dataDir = temporaryDir(t),
		name = 'base',
		host = '127.0.0.1',
		port = 0,
		meshPort = 0,
		meshFile,
		peers = [],
		args = [],
	} = options
	const run = spawnCli(
		t,
		[
			...['node', '--data', dataDir, '--name', name, '--host', host],
			...['--port', port, '--mesh-port', meshPort],
			...(meshFile ? ['--mesh', meshFile] : []),
			...peers.flatMap((peer) => ['--peer', peer]),
			...args,
		],
		options,
	)
	const [, url, ...bound] = await run.until(
		() => /ready at (\S+:(\d+)) \(mesh port (\w+)/.exec(run.lines.join('\n')),
		{ timeoutMs: 60_000 },
	)
	const ports = { port: Number(bound[0]), meshPort: Number(bound[1]) || 0 }
	return Object.assign(run, ports, {
		url,
		dataDir,
		address: url.replace('http', 'ws'),
		meshFile: meshFile ?? `${dataDir}/mesh.json`,
		async restart(changes) {
			await run.kill()
			return spawnNode(t, { ...options, dataDir, ...ports, ...changes })
		},
	})
}

/** A `mesh-team phone` process: `send` a command, and `waitFor` an event with some fields. */
export async function spawnPhone(t, node, options = {}) {
	const {
		dataDir = temporaryDir(t),
		callsign = 'Alpha',
		passphrase = PASSPHRASE,
		create = true,
		expect = 'connected',
		args = [],
	} = options
	const events = []
	const run = spawnCli(
		t,
		[
			...['phone', '--node', node.address, '--callsign', callsign],
			...['--data', dataDir, ...(create ? ['--create-team'] : []), ...args],
		],
		{
			prefix: options.prefix,
			env: { MESH_TEAM_PASSPHRASE: passphrase },
			onLine(line) {
				events.push(JSON.parse(line))
				options.onEvent?.(events.at(-1))
			},
		},
	)
	const matching = (event, fields = {}) =>
		events.filter((candidate) =>
			Object.entries({ event, ...fields }).every(([name, value]) =>
				isDeepStrictEqual(candidate[name], value),
			),
		)
	const phone = Object.assign(run, {
		events,
		dataDir,
		matching,
		send: (command) => run.child.stdin.write(`${JSON.stringify(command)}\n`),
		waitFor: (event, fields, limits) =>
			run.until(() => matching(event, fields)[0], limits),
		/** Closes its input, and resolves to its exit code. */
		end() {
			run.child.stdin.end()
			return run.exited
		},
	})
	if (expect) await phone.waitFor('link', { state: expect })
	return phone
}
