import { spawn } from 'node:child_process'
import * as v from 'valibot'

const TIMEOUT_MS = 2000
const MAX_OUTPUT_CHARACTERS = 1024 * 1024

/** A tool's output, or undefined if it is missing, fails or hangs. */
export function runTool(command, args, { timeoutMs = TIMEOUT_MS } = {}) {
	return new Promise((resolve) => {
		const child = spawn(command, args, { stdio: ['ignore', 'pipe', 'ignore'] })
		// Does not wait for the exit: a tool stuck in a radio driver cannot be killed.
		const finish = (output) => {
			clearTimeout(timer)
			child.kill('SIGKILL')
			child.stdout?.destroy()
			child.unref()
			resolve(output)
		}
		const timer = setTimeout(finish, timeoutMs)
		let output = ''
		child.stdout?.setEncoding('utf8').on('data', (text) => {
			output += text
			if (output.length > MAX_OUTPUT_CHARACTERS) finish()
		})
		child.on('error', () => finish())
		child.on('close', (code) => finish(code === 0 ? output : undefined))
	})
}

const mac = v.pipe(v.string(), v.mac48(), v.toLowerCase())
const NEIGHBOUR = v.object({
	neigh_address: mac,
	hard_ifname: v.optional(v.string()),
	last_seen_msecs: v.optional(v.number()),
	throughput: v.optional(v.number()),
})
const CLIENT = v.object({
	tt_address: mac,
	tt_flags: v.optional(v.object({ roam: v.optional(v.boolean()) })),
})
const RADIO = v.object({ hard_address: mac })

/** What batman-adv knows. Each answer is undefined on a node without it. */
export function createBatctl({ run = runTool, meshInterface = 'bat0' } = {}) {
	async function list(command, schema) {
		const output = await run('batctl', ['meshif', meshInterface, command])
		try {
			return JSON.parse(output)
				.map((entry) => v.safeParse(schema, entry))
				.filter(({ success }) => success)
				.map(({ output }) => output)
		} catch {
			return undefined
		}
	}

	return {
		/** The radios in direct range. */
		neighbours: async () =>
			(await list('neighbors_json', NEIGHBOUR))?.map((entry) => ({
				mac: entry.neigh_address,
				interface: entry.hard_ifname,
				throughputKbps: entry.throughput,
				lastSeenMs: entry.last_seen_msecs,
			})),

		/** The devices on this node's own Wi-Fi or cable, less those that have roamed away. */
		localClients: async () =>
			(await list('transtable_local_json', CLIENT))
				?.filter((entry) => !entry.tt_flags?.roam)
				.map((entry) => entry.tt_address),

		/** This node's own radios, as its neighbours list them. */
		radios: async () =>
			(await list('hardifs_json', RADIO))?.map((entry) => entry.hard_address),
	}
}
