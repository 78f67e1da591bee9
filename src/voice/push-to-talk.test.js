import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startChannel } from '../../backend/lib/voice/test-helpers.js'
import { VirtualAudio } from '../../cli/phone/virtual-audio.js'
import { UserError } from '../errors.js'
import { durationOf, samplesIn } from './pcm.js'
import { makeSpeech } from './test-helpers.js'

const speech = makeSpeech(1000)
const voiceEvents = ({ sent }) => sent.filter((event) => /^ptt_/.test(event))

/** Two phones on one node. `openMicrophone(listener, open)` stands in for Alpha's. */
async function startPair(t, openMicrophone) {
	const { clock, world, phoneOn } = await startChannel(t)
	const audio = new VirtualAudio({ clock })
	const open = audio.openMicrophone.bind(audio)
	if (openMicrophone) {
		audio.openMicrophone = (listener) => openMicrophone(listener, open)
	}
	const alpha = await phoneOn(0, 'Alpha', audio)
	return { clock, world, phoneOn, alpha, bravo: await phoneOn(0, 'Bravo') }
}

async function assertFloorIsFree({ clock, alpha, bravo }) {
	assert.equal(alpha.audio.isMicrophoneOpen, false)
	bravo.voice.press()
	await clock.advance(50)
	assert.equal(bravo.talk().state, 'transmitting')
}

test('a teammate on the same node hears every sample, live, with a tail', async (t) => {
	const { clock, alpha, bravo } = await startPair(t)
	alpha.speak(speech)
	await clock.advance(300)
	assert.equal(alpha.talk().state, 'transmitting')
	assert.equal(bravo.talk().talker, 'Alpha')
	assert.equal(
		bravo.talk().talkerId,
		alpha.client.profile.store.getState().deviceId,
	)
	assert.ok(bravo.voice.meter.getState().level > 0.3)

	await clock.advance(1500)
	const [{ callsign, samples }] = bravo.heard
	assert.equal(callsign, 'Alpha')
	assert.deepEqual(samples.subarray(0, speech.length), speech)
	assert.ok(durationOf(samples) >= 1180)
	assert.deepEqual(alpha.states, ['requesting', 'transmitting', 'idle'])
	assert.deepEqual(bravo.states, ['receiving', 'idle'])
	assert.deepEqual(alpha.heard, [])
})

test('what is said between the press and the grant is not lost', async (t) => {
	const early = speech.subarray(0, samplesIn(300))
	const { clock, alpha, bravo } = await startPair(t, (listener, open) => {
		listener.onSamples(early)
		return open(listener)
	})
	alpha.speak(speech)
	await clock.advance(2500)
	assert.deepEqual(bravo.heard[0].samples.subarray(0, early.length), early)
})

for (const [reason, error] of [
	['Microphone permission denied', new UserError('microphone_denied', 'No')],
	['Audio session unavailable', new Error('A call has the session')],
]) {
	test(`"${reason}" sends nothing, and stays long enough to read`, async (t) => {
		const { clock, alpha } = await startPair(t, () => Promise.reject(error))
		alpha.voice.press()
		await clock.advance(100)
		assert.equal(alpha.talk().state, 'blocked')
		alpha.voice.release()
		await clock.advance(2000)
		assert.deepEqual(
			[alpha.talk().state, alpha.talk().reason],
			['idle', reason],
		)
		await clock.advance(2000)
		assert.equal(alpha.talk().reason, null)
		assert.deepEqual(voiceEvents(alpha), [])
	})
}

test('a press with no node is blocked without opening the microphone', async (t) => {
	const { alpha } = await startPair(t)
	alpha.client.link.disconnect()
	alpha.voice.press()
	assert.equal(alpha.talk().reason, 'No node connected')
	assert.equal(alpha.audio.openedAt, undefined)
})

test('of two presses at once, the second is told who is talking and hears them', async (t) => {
	const { clock, alpha, bravo } = await startPair(t)
	bravo.speak(speech)
	alpha.voice.press()
	await clock.advance(500)
	assert.equal(alpha.talk().state, 'blocked')
	assert.equal(alpha.talk().reason, 'Channel busy – Bravo talking')
	assert.equal(alpha.audio.isMicrophoneOpen, false)

	// Still holding when the channel clears must not start a transmission unasked.
	await clock.advance(2000)
	assert.equal(alpha.heard[0].callsign, 'Bravo')
	assert.deepEqual(voiceEvents(alpha), ['ptt_request', 'ptt_release'])
})

test('letting go while the microphone opens, or before the grant, frees both', async (t) => {
	const pair = await startPair(t)
	const { clock, alpha } = pair
	for (const heldMs of [undefined, 1, 3]) {
		alpha.voice.press()
		if (heldMs) await clock.advance(heldMs)
		alpha.voice.release()
		await clock.advance(20)
		assert.equal(alpha.talk().state, 'idle')
	}
	assert.ok(!alpha.sent.includes('ptt_audio'))
	await assertFloorIsFree(pair)
})

test('a call ends the transmission and frees the floor', async (t) => {
	let interrupt
	const pair = await startPair(t, (listener, open) => {
		interrupt = listener.onInterrupted
		return open(listener)
	})
	pair.alpha.voice.press()
	await pair.clock.advance(500)
	interrupt()
	await pair.clock.advance(20)
	assert.equal(pair.alpha.talk().reason, 'Audio session unavailable')
	await assertFloorIsFree(pair)
})

test('a talker who walks out of Wi-Fi loses the floor in 1.5 s, and is told', async (t) => {
	const { clock, alpha, bravo } = await startPair(t)
	alpha.voice.press()
	await clock.advance(500)
	alpha.loseWifi()
	await clock.advance(1600)
	assert.equal(bravo.talk().state, 'idle')
	bravo.voice.press()
	await clock.advance(50)
	assert.equal(bravo.talk().state, 'transmitting')
	await clock.advance(500)
	assert.equal(alpha.talk().reason, 'Link too weak')
	assert.equal(alpha.audio.isMicrophoneOpen, false)
})

test('a microphone that opens and gives nothing is blamed, not the link', async (t) => {
	const { clock, alpha } = await startPair(t, async () => () => {})
	alpha.voice.press()
	await clock.advance(1600)
	assert.equal(alpha.talk().reason, 'Audio session unavailable')
})

test('a request that is never answered gives up', async (t) => {
	const { clock, alpha } = await startPair(t)
	alpha.loseWifi()
	alpha.voice.press()
	await clock.advance(2100)
	assert.equal(alpha.talk().reason, 'Link too weak')
	assert.equal(alpha.audio.isMicrophoneOpen, false)
})

test('a link that closes mid-sentence closes the microphone', async (t) => {
	const pair = await startPair(t)
	pair.alpha.voice.press()
	await pair.clock.advance(500)
	pair.alpha.client.link.disconnect()
	await pair.clock.advance(20)
	assert.equal(pair.alpha.talk().reason, 'No node connected')
	await assertFloorIsFree(pair)
})

test('a thumb that slips for a moment keeps the floor', async (t) => {
	const { clock, alpha, bravo } = await startPair(t)
	for (const step of ['press', 'release', 'press']) {
		alpha.voice[step]()
		await clock.advance(150)
	}
	await clock.advance(1000)
	assert.deepEqual(alpha.states, ['requesting', 'transmitting'])
	assert.deepEqual(bravo.states, ['receiving'])
})

test('it counts down, stops at 60 s, and needs a new press', async (t) => {
	const pair = await startPair(t)
	const { clock, alpha } = pair
	alpha.voice.press()
	await clock.advance(49_900)
	assert.equal(alpha.talk().secondsLeft, null)
	await clock.advance(7200)
	assert.equal(alpha.talk().secondsLeft, 3)
	await clock.advance(3500)
	assert.equal(alpha.talk().state, 'idle')
	assert.deepEqual(alpha.notices, ['A transmission ends after 60 seconds'])
	await assertFloorIsFree(pair)
})

test('a phone that joins in the middle hears the rest', async (t) => {
	const { clock, alpha, phoneOn } = await startPair(t)
	const long = makeSpeech(3000)
	alpha.speak(long)
	await clock.advance(1000)
	const late = await phoneOn(0, 'Charlie')
	await clock.advance(3000)
	const [{ callsign, samples }] = late.heard
	assert.equal(callsign, 'Alpha')
	const text = (part) => part.join()
	assert.ok(text(samples).includes(text(long.subarray(samplesIn(1400)))))
})

test('muting silences the speaker, and still shows who talks', async (t) => {
	const { clock, alpha, bravo } = await startPair(t)
	bravo.voice.setMuted(true)
	alpha.speak(speech)
	await clock.advance(500)
	assert.equal(bravo.talk().talker, 'Alpha')
	await clock.advance(1500)
	assert.ok(bravo.heard[0].samples.every((sample) => sample === 0))
})

test('a tap starts talking and another stops, and a refused tap leaves nothing held', async (t) => {
	const { clock, alpha, bravo } = await startPair(t)
	bravo.voice.toggle()
	await clock.advance(500)
	alpha.voice.toggle()
	assert.equal(alpha.talk().reason, 'Channel busy – Bravo talking')
	bravo.voice.toggle()
	await clock.advance(500)
	alpha.voice.toggle()
	await clock.advance(50)
	assert.equal(alpha.talk().state, 'transmitting')
})
