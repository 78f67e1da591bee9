import assert from 'node:assert/strict'
import { test } from 'node:test'
import { JitterBuffer } from './jitter-buffer.js'
import { samplesIn } from './pcm.js'

const LOUD = 8000
const isPause = (index) => index % 20 >= 15

/** Feeds blocks that arrive `lateMs(index)` after they were spoken, and notes each one's delay. */
function createSpeaker() {
	let now = 0
	let loudSamples = 0
	const buffer = new JitterBuffer({
		clock: { monotonic: () => now },
		play: (samples) => (loudSamples += samples.filter(Boolean).length),
	})
	return function hear(count, lateMs, waitMs = () => 40) {
		const start = (now += 5000)
		const delays = []
		let spoken = 0
		loudSamples = 0
		for (let index = 1; index <= count; index++) {
			now = Math.max(now, start + index * 60 + lateMs(index))
			const samples = new Int16Array(samplesIn(60))
			if (!isPause(index)) spoken += samples.fill(LOUD).length
			const inMs = buffer.push({ index, samples, waitMs: waitMs(index) })
			if (inMs !== undefined) delays.push(now + inMs - start - index * 60)
		}
		buffer.end()
		return { delays, lostMs: (spoken - loudSamples) / samplesIn(1) }
	}
}

test('jitter within the margin changes nothing, for a whole minute', () => {
	const { delays, lostMs } = createSpeaker()(
		1000,
		(index) => ((index - 1) * 29) % 70,
	)
	assert.deepEqual([...new Set(delays)], [80])
	assert.equal(lostMs, 0)
})

test('a stall loses no speech, and its delay is given back in the pauses', () => {
	const { delays, lostMs } = createSpeaker()(100, (index) =>
		index === 22 ? 400 : 0,
	)
	assert.equal(lostMs, 0)
	assert.ok(Math.max(...delays) >= 400)
	assert.equal(delays.at(-1), 80)
})

test('a lone slip trims a little instead of moving the speech', () => {
	const { delays, lostMs } = createSpeaker()(50, (index) =>
		index === 5 ? 170 : 0,
	)
	assert.equal(lostMs, 90)
	assert.equal(delays.at(7), 80)
})

test('a path that turns slower is followed', () => {
	const { delays, lostMs } = createSpeaker()(100, (index) =>
		index > 4 ? 100 : 0,
	)
	assert.equal(lostMs, 20)
	assert.ok(delays.at(-1) >= 140)
})

test('when the node asks for more time, it is taken in a pause', () => {
	const waitMs = (index) => (index > 3 ? 290 : 40)
	const { delays, lostMs } = createSpeaker()(40, () => 0, waitMs)
	assert.equal(lostMs, 0)
	assert.deepEqual([delays[13], delays[19]], [80, 320])
})

test('rough Wi-Fi is remembered for the next talker, and forgotten again', () => {
	const hear = createSpeaker()
	const rough = (index) => (index % 25 === 0 ? 130 : 0)
	assert.ok(hear(100, rough).lostMs > 0)
	assert.equal(hear(100, rough).lostMs, 0)
	for (let talk = 0; talk < 20; talk++) hear(5, () => 0)
	assert.equal(hear(5, () => 0).delays[0], 80)
})
