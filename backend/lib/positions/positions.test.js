import assert from 'node:assert/strict'
import { test } from 'node:test'
import Database from 'better-sqlite3'
import { ManualClock } from '../../../src/clock/manual-clock.js'
import { guestId, sealReport } from '../../../src/positions/report.js'
import {
	startTestNode,
	startTestPhone,
	untilLink,
} from '../../../testing/index.js'
import { nodeCrypto } from '../node-crypto.js'
import { MAX_DEVICES, ReportStore } from './report-store.js'

const KEYS = { keyId: '0a1b2c3d', positionKey: new Uint8Array(32) }
const SEARCHER = '5ea2c4e200000000'
const FRESH = { ageMs: 0, ageIsFloor: false }

const reportAt = (stamp, deviceId = SEARCHER, keys = KEYS) =>
	sealReport(nodeCrypto, keys, {
		deviceId,
		stamp,
		fix: { lat: 46, lon: 14, time: stamp },
	})

function openStore(db = new Database(':memory:')) {
	const clock = new ManualClock()
	return { db, clock, store: new ReportStore({ db, clock, log: {} }) }
}

test('a replayed report never looks fresh', async () => {
	const { clock, store } = openStore()
	const report = reportAt(1000)
	store.add(report, FRESH)
	await clock.advance(60_000)
	assert.equal(store.add(report, FRESH), 'known')
	assert.equal(store.add(reportAt(990), FRESH), 'earlier')
	assert.equal(store.newest(SEARCHER).ageMs, 60_000)
})

test('a trail is kept for three hours back from its newest report, and erased with the team', () => {
	const { db, store } = openStore()
	for (let stamp = 0; stamp <= 5 * 3600; stamp += 30)
		store.add(reportAt(stamp), FRESH)
	store.flush()
	const kept = openStore(db).store.fill(SEARCHER, [[0, Infinity]])
	assert.deepEqual([kept[0].stamp, kept.at(-1).stamp], [5 * 3600, 2 * 3600])
	store.erase()
	assert.deepEqual(openStore(db).store.deviceIds(), [])
})

test('a flood of guests cannot push out a lost searcher', async () => {
	const { db, clock, store } = openStore()
	store.add(reportAt(1000), FRESH)
	await clock.advance(1000)
	for (let uid = 0; uid < MAX_DEVICES + 10; uid++) {
		store.add(reportAt(1000, guestId(nodeCrypto, 'tak', uid)), FRESH)
	}
	store.flush()
	const deviceIds = openStore(db).store.deviceIds()
	assert.equal(deviceIds.length, MAX_DEVICES)
	assert.ok(deviceIds.includes(SEARCHER))
})

test('a phone that reports as someone else is cut off, and nothing is stored', async (t) => {
	const node = await startTestNode(t)
	const phone = await startTestPhone(t, node)
	phone.link.send('position', {
		report: reportAt(1000, SEARCHER, phone.team.keys),
	})
	await untilLink(phone, 'lost')
	assert.ok(
		node.positions.latest().every(({ deviceId }) => deviceId !== SEARCHER),
	)
})
