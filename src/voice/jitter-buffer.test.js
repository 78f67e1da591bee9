import assert from 'node:assert/strict'
import { test } from 'node:test'
import { ManualClock } from '../clock/manual-clock.js'
import { JitterBuffer } from './jitter-buffer.js'
import { samplesIn } from './pcm.js'

const LOUD = 8000
const isPause = (index) => index % 20 >= 15

/** Feeds blocks that arrive `lateMs(index)` after they were spoken, and notes each one's delay. */
function createSpeaker() {
	const clock = new ManualClock()
	const spokenAt = new Map()
	let delays, loudSamples
	const buffer = new JitterBuffer({
		clock,
		play: (samples) => (loudSamples += samples.filter(Boolean).length),
		onQueued: (samples, at) => delays.push(at - spokenAt.get(samples)),
	})
	return async function hear(count, lateMs, waitMs = () => 40) {
		await clock.advance(5000)
		const start = clock.monotonic()
		let spoken = 0
		delays = []
		loudSamples = 0
		for (let index = 1; index <= count; index++) {
			const samples = new Int16Array(samplesIn(60))
			if (!isPause(index)) spoken += samples.fill(LOUD).length
			spokenAt.set(samples, start + index * 60)
			const arrivesAt = start + index * 60 + lateMs(index)
			await clock.advance(Math.max(0, arrivesAt - clock.monotonic()))
			buffer.push({ index, samples, waitMs: waitMs(index) })
		}
		buffer.end()
		return { delays, lostMs: (spoken - loudSamples) / samplesIn(1) }
	}
}

test('a slow first packet does not delay the whole transmission', async () => {
	const lateMs = (index) => (index === 1 ? 150 : 0)
	const { delays } = await createSpeaker()(40, lateMs, () => 290)
	assert.deepEqual([...new Set(delays)], [330])
})

test('jitter within the margin changes nothing, for a whole minute', async () => {
	const { delays, lostMs } = await createSpeaker()(
		1000,
		(index) => ((index - 1) * 29) % 70,
	)
	assert.deepEqual([...new Set(delays)], [80])
	assert.equal(lostMs, 0)
})

test('a stall loses no speech, and its delay is given back in the pauses', async () => {
	const { delays, lostMs } = await createSpeaker()(100, (index) =>
		index === 22 ? 400 : 0,
	)
	assert.equal(lostMs, 0)
	assert.ok(Math.max(...delays) >= 400)
	assert.equal(delays.at(-1), 80)
})

test('a lone slip trims a little instead of moving the speech', async () => {
	const { delays, lostMs } = await createSpeaker()(50, (index) =>
		index === 5 ? 170 : 0,
	)
	assert.equal(lostMs, 90)
	assert.equal(delays.at(7), 80)
})

test('blocks that were repaired too late are cut short, and move nothing', async () => {
	const isRepaired = (index) => index > 5 && index % 10 === 0
	const { delays } = await createSpeaker()(
		60,
		(index) => (isRepaired(index) ? 350 : 0),
		(index) => (isRepaired(index) ? 0 : 290),
	)
	assert.equal(delays.at(-2), 330)
})

test('a path that turns slower is followed', async () => {
	const { delays, lostMs } = await createSpeaker()(100, (index) =>
		index > 4 ? 100 : 0,
	)
	assert.equal(lostMs, 20)
	assert.ok(delays.at(-1) >= 140)
})

test('when the node asks for more time, it is taken in a pause', async () => {
	const waitMs = (index) => (index > 3 ? 290 : 40)
	const { delays, lostMs } = await createSpeaker()(40, () => 0, waitMs)
	assert.equal(lostMs, 0)
	assert.deepEqual([delays[13], delays[19]], [80, 320])
})

test('rough Wi-Fi is remembered for the next talker, and forgotten again', async () => {
	const hear = createSpeaker()
	const rough = (index) => (index % 25 === 0 ? 130 : 0)
	assert.ok((await hear(100, rough)).lostMs > 0)
	assert.equal((await hear(100, rough)).lostMs, 0)
	for (let talk = 0; talk < 20; talk++) await hear(5, () => 0)
	assert.equal((await hear(5, () => 0)).delays[0], 80)
})
