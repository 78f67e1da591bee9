import assert from 'node:assert/strict'
import test from 'node:test'
import fc from 'fast-check'
import { pack } from '../../../src/protocol/codec.js'
import { fuzzOptions } from '../../../testing/fuzz.js'
import { memoryMesh } from '../../../testing/mesh.js'
import { decodeBeacon, encodeBeacon } from './discovery/beacon.js'
import { decodeReport, encodeReport } from './graph/report.js'
import { decodeDatagram, encodeDatagram } from './link/datagram.js'
import { Reassembly } from './link/reassembly.js'
import { deriveMeshKeys } from './mesh-keys.js'
import { decodeRouted, encodeRouted } from './routed-message.js'
import { collect, numbered, sortedNumbers } from './test-helpers.js'

const anyBytes = fc.uint8Array({ maxLength: 200, size: 'max' })
const nodeId = fc.stringMatching(/^[0-9a-f]{8}$/)
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined })
const check = (...property) => fc.assert(fc.property(...property), fuzzOptions)
const record = (fields) => fc.record(fields, { noNullPrototype: true })

/** A function that cuts off, lengthens, flips or replaces the bytes that it is given. */
const damage = fc.oneof(
	fc.nat().map((at) => (bytes) => bytes.slice(0, at % bytes.length)),
	fc
		.uint8Array({ minLength: 1 })
		.map((more) => (bytes) => Uint8Array.of(...bytes, ...more)),
	fc
		.nat()
		.map(
			(bit) => (bytes) =>
				bytes.map((byte, at) =>
					at === (bit >> 3) % bytes.length ? byte ^ (1 << (bit & 7)) : byte,
				),
		),
	anyBytes.map((garbage) => () => garbage),
)

test('garbage, cut-off and replayed datagrams change nothing', async () => {
	const { meshes, network, links, start, clock, lines } = await memoryMesh()
	const captured = []
	links[0].on('datagram', (bytes) => captured.push(Uint8Array.from(bytes)))
	const received = collect(meshes[0], 'ping')
	// Two handshakes, so that the capture holds an earlier session too.
	for (const number of [0, 1]) {
		start(1)
		await clock.advance(500)
		meshes[1].broadcast('ping', numbered(number))
		await clock.advance(100)
	}
	links[0].removeAllListeners()
	network.connect('stranger:1', 'node-0:1')
	const senders = ['stranger:1', 'node-1:1'].map((address) =>
		network.transport(address),
	)
	lines.length = 0

	const replay = fc.constant((bytes) => bytes)
	const datagram = fc.tuple(
		fc.constantFrom(...captured),
		fc.oneof(damage, replay),
	)
	const samples = fc.sample(datagram, {
		...fuzzOptions,
		numRuns: 5 * fuzzOptions.numRuns,
	})
	for (const bytes of [
		...captured,
		...samples.map(([original, change]) => change(original)),
	]) {
		for (const sender of senders) sender.send(bytes, 'node-0:1')
		await clock.advance(5)
	}
	meshes[1].broadcast('ping', numbered(2))
	await clock.advance(100)
	assert.deepEqual(sortedNumbers(received), [0, 1, 2])
	assert.deepEqual(lines, [])
})

test('a datagram’s content survives encoding, and damage to it never throws', () => {
	const frame = record({
		channel: fc.nat(31),
		routed: fc.boolean(),
		id: maybe(fc.nat(0xffff)),
		offset: maybe(fc.nat(1000)),
		bytes: anyBytes,
	}).map(({ offset, ...rest }) => {
		const isPart = offset !== undefined && rest.id !== undefined
		return { ...rest, part: isPart ? { offset, total: 1200 } : undefined }
	})
	const content = record({
		wantsAck: fc.boolean(),
		loss: fc.constantFrom(0, 1),
		ack: record({
			largest: fc.nat(0xffff),
			earlier: fc.nat(0xffffffff),
			arrivalTicks: fc.nat(0xffff),
			heldTicks: fc.nat(0xffff),
		}),
		frames: fc.array(frame, { maxLength: 5 }),
	})
	const reassembly = new Reassembly()
	check(content, damage, (datagram, change) => {
		const bytes = Uint8Array.from(encodeDatagram(datagram))
		assert.deepEqual(decodeDatagram(bytes), datagram)
		for (const damaged of decodeDatagram(change(bytes))?.frames ?? []) {
			reassembly.accept(damaged)
		}
	})
})

test('a routed message survives encoding, and damage to it never throws', () => {
	const routed = record({
		lane: fc.constantFrom('voice', 'normal', 'bulk'),
		reliable: fc.boolean(),
		origin: nodeId,
		serial: fc.nat(0xffffff),
		slot: maybe(fc.nat(255)),
		target: maybe(nodeId),
		payload: anyBytes,
	})
	check(routed, damage, (message, change) => {
		const bytes = Uint8Array.from(encodeRouted(message))
		assert.deepEqual(decodeRouted(bytes), message)
		const damaged = decodeRouted(change(bytes))
		if (damaged) assert.match(damaged.origin, /^[0-9a-f]{8}$/)
	})
})

test('a link report survives encoding, and anything else is refused or well formed', () => {
	const link = record({
		to: nodeId,
		cost: fc.integer({ min: 1, max: 100 }),
		loss: fc.nat(100).map((percent) => percent / 100),
		rttMs: fc.nat(),
		throughputKbps: fc.option(fc.nat()),
	})
	const reports = record({
		id: nodeId,
		version: fc.nat(),
		name: fc.string({ unit: 'grapheme' }),
		addresses: fc.array(fc.string(), { maxLength: 3 }),
		links: fc.array(link),
	})
	check(reports, damage, fc.jsonValue(), (report, change, value) => {
		const bytes = encodeReport(report, 2000)
		assert.deepEqual(decodeReport(bytes), { report, ageMs: 2000 })
		for (const other of [change(bytes), pack(value)]) {
			const read = decodeReport(other)
			if (read)
				assert.deepEqual(
					decodeReport(encodeReport(read.report, read.ageMs)),
					read,
				)
		}
	})
})

test('only a whole beacon, from the host that made it, is believed', () => {
	const keys = deriveMeshKeys(new Uint8Array(32))
	const otherKeys = deriveMeshKeys(new Uint8Array(32).fill(1))
	const mac = fc.stringMatching(/^([0-9a-f]{2}:){5}[0-9a-f]{2}$/)
	const beacons = record({
		nodeId,
		port: fc.nat(0xffff),
		radios: fc.array(mac, { maxLength: 3 }),
	})
	check(beacons, damage, (beacon, change) => {
		const host = '10.41.0.2'
		const bytes = encodeBeacon(keys, { ...beacon, host })
		assert.deepEqual(decodeBeacon(keys, bytes, host), beacon)
		assert.deepEqual(decodeBeacon(otherKeys, bytes, host), {
			isOtherMesh: true,
		})
		assert.equal(decodeBeacon(keys, bytes, '10.41.0.3'), undefined)
		assert.equal(decodeBeacon(keys, change(bytes), host), undefined)
	})
})
