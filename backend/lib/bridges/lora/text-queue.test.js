import assert from 'node:assert/strict'
import { test } from 'node:test'
import { ManualClock } from '../../../../src/clock/manual-clock.js'
import { PACKET_GAP_MS, TextQueue } from './text-queue.js'

function setUp() {
	const clock = new ManualClock()
	const radio = {
		canSend: true,
		maxTextBytes: 30,
		sent: [],
		givenUp: 0,
		send: async (text) => radio.sent.push([clock.monotonic(), text]),
	}
	const onGivenUp = () => radio.givenUp++
	const queue = new TextQueue({ clock, radio: () => radio, onGivenUp })
	const say = (text, ageMs = 0) => queue.add({ callsign: 'Wren', text }, ageMs)
	return { clock, radio, queue, say }
}

test('packets leave in order, one in each gap', async () => {
	const { clock, radio, say } = setUp()
	say('meet at the north gate now')
	say('bring rope')
	await clock.advance(60_000)
	assert.deepEqual(radio.sent, [
		[0, 'Wren 1/2: meet at the'],
		[PACKET_GAP_MS, 'Wren 2/2: north gate now'],
		[2 * PACKET_GAP_MS, 'Wren: bring rope'],
	])
})

test('a text waits for an unplugged radio, but not past ten minutes from its writing', async () => {
	const { clock, radio, queue, say } = setUp()
	radio.canSend = false
	say('from before a long partition', 3_600_000)
	say('nearly too old', 9 * 60_000)
	say('fresh')
	await clock.advance(2 * 60_000)
	radio.canSend = true
	queue.resume()
	await clock.advance(60_000)
	assert.deepEqual(radio.sent, [[120_000, 'Wren: fresh']])
	assert.equal(radio.givenUp, 2)
})

test('clearing stops a text halfway', async () => {
	const { clock, radio, queue, say } = setUp()
	say('meet at the north gate now')
	queue.clear()
	await clock.advance(60_000)
	assert.equal(radio.sent.length, 1)
})
