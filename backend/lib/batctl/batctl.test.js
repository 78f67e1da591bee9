import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createBatctl, runTool } from './index.js'

const answering = (output) => createBatctl({ run: async () => output })
const runScript = (script, options) =>
	runTool(process.execPath, ['--eval', script], {
		timeoutMs: 30_000,
		...options,
	})

test('a tool that is missing, fails, hangs or floods gives no reading', async () => {
	assert.equal(await runScript('console.log("fine")'), 'fine\n')
	assert.equal(await runTool('mesh-team-no-such-tool', []), undefined)
	assert.equal(
		await runScript('console.log("half"); process.exit(1)'),
		undefined,
	)
	assert.equal(
		await runScript('setTimeout(() => {}, 60000)', { timeoutMs: 200 }),
		undefined,
	)
	assert.equal(await runScript('console.log("x".repeat(3e6))'), undefined)
})

test('neighbours are read from batctl’s JSON, less the entries that make no sense', async () => {
	const neighbour = {
		hard_ifname: 'wlan0',
		neigh_address: '0C:BF:74:00:00:01',
		last_seen_msecs: 120,
		throughput: 2100,
	}
	assert.deepEqual(
		await answering(JSON.stringify([neighbour, {}, null])).neighbours(),
		[
			{
				mac: '0c:bf:74:00:00:01',
				interface: 'wlan0',
				throughputKbps: 2100,
				lastSeenMs: 120,
			},
		],
	)
	for (const output of [
		undefined,
		'',
		'Error - interface bat0 is not present',
		'{}',
	]) {
		assert.equal(await answering(output).neighbours(), undefined)
	}
})

test('a phone that has roamed away is no longer a local client', async () => {
	const clients = [
		{ tt_address: '02:00:00:00:00:01', tt_flags: { roam: false } },
		{ tt_address: '02:00:00:00:00:02', tt_flags: { roam: true } },
	]
	assert.deepEqual(await answering(JSON.stringify(clients)).localClients(), [
		'02:00:00:00:00:01',
	])
})
