import assert from 'node:assert/strict'
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import Database from 'better-sqlite3'
import {
	PASSPHRASE,
	spawnCli,
	spawnNode,
	spawnPhone,
	startTestNode,
	startTestPhone,
	temporaryDir,
} from '../testing/index.js'

const LOCAL = ['--host', '127.0.0.1', '--port', 0]

async function finish(t, args, options) {
	const run = spawnCli(t, args, options)
	run.child.stdin.end(options?.input)
	return { code: await run.exited, lines: run.lines, stderr: run.stderr }
}

async function expectOneLine(t, args, cause, options) {
	const { code, stderr } = await finish(t, args, options)
	assert.equal(code, 1, stderr)
	assert.match(stderr, /^[^\n]+\n$/)
	assert.match(stderr, cause)
}

test('every command has help', async (t) => {
	const commands = [
		'',
		'node',
		'node join',
		'node reset-team',
		'node doctor',
		'phone',
		'demo',
		'maps inspect',
	]
	await Promise.all(
		commands.map(async (command) => {
			const { code, lines } = await finish(
				t,
				`${command} --help`.trim().split(' '),
			)
			assert.equal(code, 0)
			assert.ok(lines[0].startsWith(`Usage: mesh-team ${command}`), lines[0])
		}),
	)
})

test('each mistake is one line that names its cause', async (t) => {
	const running = await startTestNode(t)
	const file = join(temporaryDir(t), 'file')
	writeFileSync(file, 'not JSON')
	const node = (...args) => [
		'node',
		'--data',
		temporaryDir(t),
		...LOCAL,
		...args,
	]
	const phone = (...args) => [
		...['phone', '--node', running.address, '--callsign', 'A'],
		...['--data', temporaryDir(t), ...args],
	]
	const withPassphrase = (text) => ({ env: { MESH_TEAM_PASSPHRASE: text } })
	const mistakes = [
		[node('--port', running.port), /Port \d+ is in use/],
		[node('--mesh-port', running.mesh.port), /in use/],
		[node('--port', '47 80'), /whole number/],
		[node('--port', 65535), /Name one with --mesh-port/],
		[node('--mesh', ''), /--mesh .* is empty/],
		[phone('--data', ' '), /--data .* is empty/],
		[
			node('--data', join(file, 'below')),
			/Cannot write to the data folder .*below: not a directory/,
		],
		[node('--data', running.dataDir), /Another mesh-team process/],
		[
			node('--mesh', `${file}.missing`),
			/Cannot read the mesh file .*no such file/,
		],
		[node('join', file), /is not a mesh file/],
		[node('reset-team'), /No node has run in/],
		[phone(), /Set MESH_TEAM_PASSPHRASE/, withPassphrase('')],
		[phone(), /at least 8 characters/, withPassphrase('short')],
		[phone('--callsign', 'thirteen long'), /at most 12/],
		[phone('--node', '10.41.0'), /not a node address/],
		[['nod'], /unknown command/],
	]
	for (let at = 0; at < mistakes.length; at += 3) {
		await Promise.all(
			mistakes.slice(at, at + 3).map((mistake) => expectOneLine(t, ...mistake)),
		)
	}
})

test('two phones chat and share positions; a restarted one repeats nothing', async (t) => {
	const node = await spawnNode(t)
	const alpha = await spawnPhone(t, node)
	const bravo = await spawnPhone(t, node, { callsign: 'Bravo', create: false })
	assert.deepEqual(
		alpha.matching('link').map(({ state }) => state),
		['connecting', 'connected'],
	)

	alpha.send({ do: 'say', text: 'test' })
	alpha.send({ do: 'move', lat: 46.1, lon: 14.2 })
	await bravo.waitFor('message', { from: 'Alpha', text: 'test' })
	await bravo.waitFor('position', { from: 'Alpha', lat: 46.1, lon: 14.2 })
	await alpha.waitFor('receipt', { state: 'delivered' })
	assert.deepEqual(
		alpha.matching('receipt').map(({ state }) => state),
		['queued', 'sent', 'delivered'],
	)

	assert.equal(await bravo.end(), 0)
	alpha.send({ do: 'say', text: 'while you were away' })
	const again = await spawnPhone(t, node, {
		callsign: 'Bravo',
		dataDir: bravo.dataDir,
		passphrase: '',
	})
	await again.waitFor('message')
	assert.deepEqual(
		again.matching('message').map(({ text }) => text),
		['while you were away'],
	)
	assert.equal(await node.kill('SIGTERM'), 0)
})

test('piped commands are sent before the phone exits, and a bad one gets a notice', async (t) => {
	const node = await startTestNode(t)
	const input = [
		'\ufeff{"do":"say","text":"first"}',
		'',
		'say hello',
		'{"do":"constructor"}',
		'{"do":"say"}',
		'{"do":"move","lat":91,"lon":0}',
		'{"do":"say","text":"last"}',
	].join('\r\n')
	const { code, lines } = await finish(
		t,
		[
			'phone',
			'--node',
			node.address,
			'--callsign',
			'A',
			'--data',
			temporaryDir(t),
			'--create-team',
		],
		{ input, env: { MESH_TEAM_PASSPHRASE: PASSPHRASE } },
	)
	const events = lines.map((line) => JSON.parse(line))
	const textsOf = (matches) => events.filter(matches).map(({ text }) => text)

	assert.equal(code, 0)
	assert.deepEqual(
		textsOf(({ state }) => state === 'sent'),
		['first', 'last'],
	)
	assert.match(
		textsOf(({ event }) => event === 'notice').join('\n'),
		/^.*one JSON object.*\n.*no command “constructor”.*\n.*needs “text”\n.*lat.*$/i,
	)
})

test('join adopts a mesh file however it was saved, and keeps the earlier mesh', async (t) => {
	const [first, second] = [await startTestNode(t), await startTestNode(t)]
	const copy = join(temporaryDir(t), 'mesh copy.json')
	const saved = readFileSync(first.meshFile, 'utf8').replaceAll('\n', '\r\n')
	writeFileSync(copy, `\ufeff${saved}`)

	assert.equal(
		(await finish(t, ['node', 'join', copy, '--data', second.dataDir])).code,
		0,
	)
	const joined = await second.restart()
	assert.equal(joined.identity.meshId, first.identity.meshId)
	assert.equal(joined.team.canCreate, false)

	await joined.close()
	copyFileSync(join(second.dir, 'mesh.json'), second.meshFile)
	assert.equal((await joined.restart()).identity.nodeId, second.identity.nodeId)
})

test('join mends a damaged mesh file', async (t) => {
	const [first, dataDir] = [await startTestNode(t), temporaryDir(t)]
	writeFileSync(join(dataDir, 'mesh.json'), '')
	await finish(t, ['node', 'join', first.meshFile, '--data', dataDir])
	const joined = await startTestNode(t, { dataDir })
	assert.equal(joined.identity.meshId, first.identity.meshId)
})

test('a node carries on when its log cannot be written', async (t) => {
	const node = await spawnNode(t)
	node.child.stdout.destroy()
	// Each phone that joins is a line in the log.
	await startTestPhone(t, node)
	await startTestPhone(t, node, { callsign: 'Bravo' })
	assert.equal(node.child.exitCode, null)
})

test('reset-team on a running node closes the team, and lets the next phone create it', async (t) => {
	const node = await startTestNode(t)
	const alpha = await spawnPhone(t, node)
	assert.equal(
		(await finish(t, ['node', 'reset-team', '--data', node.dataDir])).code,
		0,
	)
	await alpha.waitFor('link', { state: 'refused' })

	await spawnPhone(t, node, {
		callsign: 'Bravo',
		passphrase: 'recovered passphrase',
	})
	await alpha.waitFor('notice', { text: 'Wrong team passphrase' })
})

test('a node’s data from a newer version is refused untouched', async (t) => {
	const node = await startTestNode(t)
	await node.close()
	const path = join(node.dir, 'node.db')
	const db = new Database(path)
	db.pragma('user_version = 2')
	db.close()
	const before = readFileSync(path)

	await expectOneLine(
		t,
		['node', '--data', node.dataDir, ...LOCAL],
		/newer version/,
	)
	assert.deepEqual(readFileSync(path), before)
})
