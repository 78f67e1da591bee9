import assert from 'node:assert/strict'
import { test } from 'node:test'
import { align } from '../../../bench/lib/align-speech.js'
import { stoi } from '../../../bench/lib/stoi.js'
import { durationOf } from '../../../src/voice/pcm.js'
import { makeSpeech } from '../../../src/voice/test-helpers.js'
import { copiesFor } from './repair-policy.js'
import { startChannel } from './test-helpers.js'

const speech = makeSpeech(6000)

/** The clock is manual, so the delay is the design's and not this machine's. */
async function talkAcross(t, { size = 2, ...settings }) {
	const { clock, world, phoneOn } = await startChannel(t, { size, ...settings })
	const alpha = await phoneOn(0, 'Alpha')
	const bravo = await phoneOn(size - 1, 'Bravo')
	await clock.advance(3000)
	for (const link of world.links) link.resetCounters()
	alpha.speak(speech)
	await clock.advance(durationOf(speech) + 1200)

	assert.deepEqual(bravo.states, ['receiving', 'idle'])
	const [{ callsign, samples, playsFrom }] = bravo.heard
	assert.equal(callsign, 'Alpha')
	const airBytes = world.links
		.flatMap(({ counters }) => Object.values(counters))
		.reduce((sum, counter) => sum + counter.airBytes, 0)
	return {
		score: stoi(speech, align(speech, samples)),
		delayMs: playsFrom - alpha.audio.openedAt,
		airKbps: (8 * airBytes) / durationOf(speech),
	}
}

test('three clean hops are clear, with little delay and no copies', async (t) => {
	const { score, delayMs, airKbps } = await talkAcross(t, { size: 4 })
	assert.ok(score > 0.95, `STOI ${score}`)
	assert.ok(delayMs < 240, `${delayMs} ms`)
	assert.ok(airKbps < 3 * 38, `${airKbps} kbit/s`)
})

for (const [name, settings] of Object.entries({
	'20% loss on each of three hops': { size: 4, conditions: { loss: 0.2 } },
	'50% loss': { conditions: { loss: 0.5 } },
	'a link too slow to ask twice': { conditions: { loss: 0.3, delayMs: 50 } },
	'reordered and doubled packets': {
		conditions: { loss: 0.1, jitterMs: 70, duplicate: 0.3 },
	},
})) {
	test(`speech stays clear through ${name}`, async (t) => {
		const { score, delayMs } = await talkAcross(t, settings)
		assert.ok(score > 0.88, `STOI ${score}`)
		assert.ok(delayMs < 450, `${delayMs} ms`)
	})
}

test('a packet crosses one link for each node, however many links there are', async (t) => {
	const pairs = [0, 1, 2].flatMap((a) => [1, 2, 3].map((b) => [a, b]))
	const clique = pairs.filter(([a, b]) => a < b)
	const { airKbps } = await talkAcross(t, { size: 4, pairs: clique })
	assert.ok(airKbps < 3.5 * 38, `${airKbps} kbit/s`)
})

test('on a crowded channel, frames go in pairs and leave room for the rest', async (t) => {
	const { score, airKbps } = await talkAcross(t, { size: 5, channelKbps: 200 })
	assert.ok(score > 0.93, `STOI ${score}`)
	assert.ok(airKbps < 4 * 28, `${airKbps} kbit/s`)
})

test('copies grow with the loss, and with the round trip', () => {
	const copies = (loss, rttMs) =>
		copiesFor({ lossIn: loss, lossOut: loss, rttMs })
	assert.deepEqual(
		[0, 0.3, 0.5, 0.7].map((loss) => copies(loss, 12)),
		[0, 0, 2, 3],
	)
	assert.equal(copies(0.3, 200), 2)
})

test('a fade shorter than the floor’s life costs only its own length', async (t) => {
	const { clock, world, phoneOn } = await startChannel(t, { size: 2 })
	const [alpha, bravo] = [await phoneOn(0, 'Alpha'), await phoneOn(1, 'Bravo')]
	alpha.speak(speech)
	await clock.advance(2000)
	world.link(0, 1).cut()
	await clock.advance(900)
	world.link(0, 1).heal()
	await clock.advance(7000)
	assert.deepEqual(bravo.states, ['receiving', 'idle'])
	const heardMs = durationOf(bravo.heard[0].samples)
	assert.ok(Math.abs(heardMs - 6200) < 350, `${heardMs} ms`)
})

test('"Link too weak" warns, then blocks, unless a teammate on the node can hear', async (t) => {
	const { clock, world, phoneOn } = await startChannel(t, { size: 2 })
	const alpha = await phoneOn(0, 'Alpha')
	const qualities = []
	alpha.voice.store.subscribe(({ linkQuality }, before) => {
		if (linkQuality !== before.linkQuality) qualities.push(linkQuality)
	})
	async function tryToTalk() {
		alpha.sent.length = 0
		alpha.voice.press()
		await clock.advance(100)
		const { state, reason } = alpha.talk()
		alpha.voice.release()
		await clock.advance(300)
		return [state, reason, alpha.sent.includes('ptt_audio')]
	}
	for (const loss of [0.45, 0.85]) {
		world.link(0, 1).set({ loss })
		await clock.advance(60_000)
	}
	assert.deepEqual(qualities, ['weak', 'unusable'])
	assert.deepEqual(await tryToTalk(), ['blocked', 'Link too weak', false])

	await phoneOn(0, 'Charlie')
	assert.deepEqual(await tryToTalk(), ['transmitting', null, true])
	world.link(0, 1).set({ loss: 0 })
	await clock.advance(60_000)
	assert.deepEqual(qualities, ['weak', 'unusable', 'weak', 'good'])
})

test('one far, weak node does not silence the team', async (t) => {
	const { clock, world, phoneOn } = await startChannel(t, { size: 3 })
	const [near, alpha] = [await phoneOn(0, 'Bravo'), await phoneOn(1, 'Alpha')]
	world.link(1, 2).set({ loss: 0.85 })
	await clock.advance(40_000)
	alpha.speak(speech)
	await clock.advance(9000)
	assert.equal(alpha.talk().linkQuality, 'good')
	assert.ok(stoi(speech, align(speech, near.heard[0].samples)) > 0.95)
})
