import assert from 'node:assert/strict'
import { existsSync, readFileSync } from 'node:fs'
import { test } from 'node:test'
import { CoTParser } from '@tak-ps/node-cot'
import { encodeCotXml } from './cot-xml.js'
import { readCot } from './cot.js'

const SAMPLES = new URL('../../../../../shared/samples/cot/', import.meta.url)
const TIME = Date.UTC(2027, 0, 5, 10)

const theirs = (properties) =>
	CoTParser.from_geojson({
		id: 'ANDROID-1',
		type: 'Feature',
		properties: { type: 'a-f-G-U-C', callsign: 'Črt', ...properties },
		geometry: { type: 'Point', coordinates: [-70.25, -33.5] },
	})
const asXml = async (event) => Buffer.from(await CoTParser.to_xml(event))
const asProtobuf = async (event) =>
	Buffer.of(0xbf, 0x01, 0xbf, ...(await CoTParser.to_proto(event)))

test('an independent parser reads our event, and a callsign stays text', async () => {
	const xml = encodeCotXml({
		uid: 'mesh-team.1',
		callsign: 'A&B<"',
		teamColor: 'Teal',
		lat: 46.3612345,
		lon: -14.0912345,
		heading: 271,
		accuracy: 8,
		time: TIME,
		stale: TIME + 300_000,
	})
	const { id, properties, geometry } = await CoTParser.to_geojson(
		await CoTParser.from_xml(xml),
	)
	assert.equal(id, 'mesh-team.1')
	assert.deepEqual(geometry.coordinates.slice(0, 2), [-14.0912345, 46.3612345])
	assert.equal(properties.callsign, 'A&B<"')
	assert.equal(properties.type, 'a-f-G-U-C')
	assert.equal(properties.course, 271)
	assert.equal(properties.group.name, 'Teal')
	assert.equal(properties.time, '2027-01-05T10:00:00.000Z')
	assert.equal(properties.stale, '2027-01-05T10:05:00.000Z')
})

for (const encode of [asXml, asProtobuf]) {
	test(`we read an independent writer's friendly unit ${encode.name}`, async () => {
		const event = await theirs({ course: 90, speed: 1 })
		assert.deepEqual(readCot(await encode(event)).unit, {
			uid: 'ANDROID-1',
			name: 'Črt',
			lat: -33.5,
			lon: -70.25,
			heading: 90,
			accuracy: undefined,
		})
	})

	test(`hostile, unknown and already stale units ${encode.name} are no teammates`, async () => {
		for (const properties of [
			{ type: 'a-h-G' },
			{ type: 'a-u-G' },
			{ stale: '2001-01-01T00:00:00Z' },
		]) {
			assert.deepEqual(readCot(await encode(await theirs(properties))), {})
		}
	})
}

test('a byte-order mark, blank lines and a closing NUL change nothing', async () => {
	const xml = `<?xml version="1.0"?>${await asXml(await theirs())}`
	assert.deepEqual(
		readCot(Buffer.from(`\ufeff\r\n${xml}\r\n\0`)),
		readCot(Buffer.from(xml)),
	)
})

test('cut-off events, other documents and impossible places are garbage', async () => {
	const xml = String(await asXml(await theirs()))
	for (const text of [
		xml.slice(0, -12),
		'<html/>',
		xml.replace('lat="-33.5"', 'lat="91"'),
		xml.replace('lat="-33.5"', 'lat=""'),
	]) {
		assert.deepEqual(readCot(Buffer.from(text)), { garbage: true })
	}
})

test(
	'the sample events give their right results',
	{ skip: !existsSync(SAMPLES) && 'the samples folder is absent' },
	() => {
		const read = (name) => readCot(readFileSync(new URL(name, SAMPLES)))
		assert.deepEqual(read('vehicle-unknown-speed.xml').unit, {
			uid: 'sample-1',
			name: 'Truck A&B',
			lat: 44.5,
			lon: -110.25,
			heading: undefined,
			accuracy: undefined,
		})
		assert.deepEqual(read('no-fix.xml'), {})
		assert.deepEqual(read('spot-marker.xml'), {})
		assert.deepEqual(read('no-uid.xml'), { garbage: true })
	},
)
