import assert from 'node:assert/strict'
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { Command } from 'commander'
import { spawnCli, startTestNode, temporaryDir } from '../../testing/index.js'
import { startTestMesh } from '../../testing/mesh.js'
import { addHardwareOptions, hardwareAddresses } from './hardware-options.js'

/** Runs the doctor with only the given tools on its path. */
async function doctor(t, args, tools = {}) {
	const bin = temporaryDir(t)
	for (const [name, script] of Object.entries(tools)) {
		writeFileSync(join(bin, name), `#!/bin/sh\n${script}\n`, { mode: 0o755 })
	}
	const run = spawnCli(
		t,
		['node', 'doctor', '--json', '--host', '127.0.0.1', ...args],
		{ env: { PATH: bin } },
	)
	assert.equal(await run.exited, 0, run.stderr)
	const findings = JSON.parse(run.lines[0])
	return Object.fromEntries(
		findings.map(({ subject, verdict, detail }) => [
			subject,
			`${verdict}: ${detail}`,
		]),
	)
}

test('on a bare machine it says what is missing, and a hanging tool does not stop it', async (t) => {
	const data = join(temporaryDir(t), 'never-used')
	const said = await doctor(t, ['--data', data, '--lora', join(data, 'tty')], {
		iw: 'exec /bin/sleep 60',
	})
	for (const subject of ['Mesh file', 'batctl', 'iw', 'GPS'])
		assert.match(said[subject], /^missing/)
	assert.match(said['LoRa port'], /^problem: .*not plugged in/)
	assert.match(said.Disk, /MB free/)
})

test('beside a running node it names the neighbours and the radio’s readings', async (t) => {
	const [{ dataDir, port }] = (await startTestMesh(t)).nodes
	const said = await doctor(t, ['--data', dataDir, '--port', port], {
		batctl: `echo '[{"hard_ifname":"wlan0","neigh_address":"02:00:00:00:00:01","throughput":300}]'`,
		iw: String.raw`printf 'Station x\n\tsignal: -74 dBm\n'`,
	})
	assert.match(said.Neighbour, /^found: node-1 at 127.0.0.1/)
	assert.equal(
		said.batctl,
		'found: radios in range: 02:00:00:00:00:01 at 300 kbit/s',
	)
	assert.equal(said.iw, 'found: strongest neighbour -74 dBm')
	assert.equal(said['TAK bridge'], 'found: off')
})

test('a node tells its neighbours only to whoever has the mesh file', async (t) => {
	const { url } = await startTestNode(t)
	assert.equal((await fetch(`${url}/doctor`)).status, 401)
})

function addressesFor(...args) {
	const command = addHardwareOptions(new Command().option('--host <addr>'))
	return hardwareAddresses(command.parse(args, { from: 'user' }).opts())
}

test('only a node that is not on loopback has a default gpsd and TAK address', () => {
	assert.deepEqual(addressesFor('--host', '127.0.0.1'), {
		gpsd: undefined,
		lora: undefined,
		tak: undefined,
	})
	assert.deepEqual(addressesFor(), {
		gpsd: { host: '127.0.0.1', port: 2947 },
		lora: undefined,
		tak: { host: '239.2.3.1', port: 6969, listenPort: undefined },
	})
})

test('a radio is a device path, or a host with or without its port', () => {
	const lora = (typed) => addressesFor('--lora', typed).lora
	assert.deepEqual(lora('/dev/ttyACM0'), { path: '/dev/ttyACM0' })
	assert.deepEqual(lora('Radio.local'), { host: 'radio.local', port: 4403 })
	assert.deepEqual(lora('tcp://10.41.0.9:5000'), {
		host: '10.41.0.9',
		port: 5000,
	})
})
