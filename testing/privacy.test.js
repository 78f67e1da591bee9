import assert from 'node:assert/strict'
import { readdirSync, readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import {
	createTap,
	memoryPorts,
	PASSPHRASE,
	startTestPhone,
	until,
} from './index.js'
import { startTestMesh } from './mesh.js'

const TEXT = 'the hiker is under the footbridge'
const TITLE = 'Blue rucksack'
const CALLSIGN = 'Kestrel Nine'
const FIX = { lat: 46.3612345, lon: 14.0956789 }

function spellingsOfText(text) {
	const bytes = Buffer.from(text)
	return [
		bytes,
		Buffer.from(text, 'utf16le'),
		Buffer.from(bytes.toString('hex')),
		// Base64 spells the same bytes in three ways, by where they start.
		...[0, 1, 2].map((skip) =>
			Buffer.from(bytes.subarray(skip).toString('base64').slice(0, -4)),
		),
	]
}

function spellingsOfDegrees(degrees) {
	const arrays = [
		Float64Array.of(degrees),
		Float32Array.of(degrees),
		...[1e6, 1e7].map((scale) => Int32Array.of(Math.round(degrees * scale))),
	]
	const binary = arrays.map(({ buffer }) => Buffer.from(buffer))
	return [
		Buffer.from(String(degrees).slice(0, 7)),
		...binary,
		...binary.map((bytes) => bytes.toReversed()),
	]
}

const filesUnder = (dir) =>
	readdirSync(dir, { recursive: true })
		.map((name) => join(dir, name))
		.filter((path) => statSync(path).isFile())
		.map((path) => readFileSync(path))

/** Four bytes turn up by chance in sealed data now and then, so a position counts only with both its halves. */
const leaksIn = (haystack, secrets) =>
	Object.entries(secrets)
		.filter(([, parts]) =>
			parts.every((spellings) =>
				spellings.some((bytes) => haystack.includes(bytes)),
			),
		)
		.map(([name]) => name)

test('no text, coordinates, passphrase or key is in a node’s files or log, on a socket or on the air', async (t) => {
	const { nodes, links } = await startTestMesh(t, { size: 2, processes: true })
	const air = []
	links[0].on('datagram', (bytes) => air.push(Buffer.from(bytes)))
	const tap = createTap()
	const join = (node, callsign) =>
		startTestPhone(t, node, {
			callsign,
			ports: memoryPorts({ openSocket: tap.openSocket }),
		})
	const sender = await join(nodes[0], CALLSIGN)
	const reader = await join(nodes[1], 'Bravo')

	sender.positions.reportFix(FIX)
	await sender.annotations.saveMarker({ title: TITLE, ...FIX })
	const id = await sender.chat.send(TEXT)
	await until(async () => (await sender.chat.get(id)).state === 'delivered')
	await until(() => reader.positions.teammates()[0]?.fix)
	await until(() => reader.annotations.store.getState().markers.length)
	const whileRunning = nodes.flatMap(({ dataDir }) => filesUnder(dataDir))
	await Promise.all(nodes.map((node) => node.kill('SIGTERM')))

	const { teamKey, chatKey, positionKey } = sender.team.keys
	const secrets = {
		...Object.fromEntries(
			[TEXT, TITLE, CALLSIGN, PASSPHRASE].map((text) => [
				text,
				[spellingsOfText(text)],
			]),
		),
		coordinates: [FIX.lat, FIX.lon].map(spellingsOfDegrees),
		keys: [[teamKey, chatKey, positionKey].flatMap(spellingsOfText)],
	}
	const places = {
		files: [
			...whileRunning,
			...nodes.flatMap(({ dataDir }) => filesUnder(dataDir)),
		],
		logs: nodes.map(({ lines, stderr }) =>
			Buffer.from(lines.join('\n') + stderr),
		),
		sockets: tap.frames,
		air,
		phones: [sender, reader].flatMap(({ ports }) =>
			[...ports.storage.rows].flat().map((part) => Buffer.from(part)),
		),
	}
	for (const [place, chunks] of Object.entries(places)) {
		assert.ok(chunks.length > 0, place)
		assert.deepEqual(leaksIn(Buffer.concat(chunks), secrets), [], place)
	}

	const planted = Buffer.from(
		`${JSON.stringify(FIX)} ${Buffer.from(`x${TEXT}`).toString('base64')}`,
	)
	assert.deepEqual(leaksIn(planted, secrets), [TEXT, 'coordinates'])
})
