import assert from 'node:assert/strict'
import { test } from 'node:test'
import { makeSpeech } from '../../../src/voice/test-helpers.js'
import { startChannel } from './test-helpers.js'

const statesOf = (phones) => phones.map((phone) => phone.talk().state)

function assertOneTalker(rivals, listeners) {
	assert.deepEqual(statesOf(rivals).sort(), ['blocked', 'transmitting'])
	const isTalking = (phone) => phone.talk().state === 'transmitting'
	const { callsign } = rivals.find(isTalking).client.profile.store.getState()
	const loser = rivals.find((phone) => !isTalking(phone))
	assert.equal(loser.talk().reason, `Channel busy – ${callsign} talking`)
	assert.equal(loser.audio.isMicrophoneOpen, false)
	for (const phone of [loser, ...listeners]) {
		assert.equal(phone.talk().talker, callsign)
	}
	return callsign
}

test('presses at the same instant on different nodes leave one talker', async (t) => {
	const { clock, phoneOn } = await startChannel(t, {
		size: 3,
		conditions: { loss: 0.2 },
	})
	const alpha = await phoneOn(0, 'Alpha')
	const between = await phoneOn(1, 'Charlie')
	const bravo = await phoneOn(2, 'Bravo')
	const winners = new Set()
	for (let round = 0; round < 8; round++) {
		for (const { voice } of [alpha, bravo]) voice.press()
		await clock.advance(1200)
		winners.add(assertOneTalker([alpha, bravo], [between]))
		for (const { voice } of [alpha, bravo]) voice.release()
		await clock.advance(1000)
	}
	assert.equal(winners.size, 2)
})

test('two talkers on either side of a partition become one when it heals', async (t) => {
	const { clock, world, phoneOn } = await startChannel(t, { size: 2 })
	const rivals = [await phoneOn(0, 'Alpha'), await phoneOn(1, 'Bravo')]
	const listeners = [await phoneOn(0, 'Charlie'), await phoneOn(1, 'Delta')]
	world.link(0, 1).cut()
	await clock.advance(10_000)
	for (const { voice } of rivals) voice.press()
	await clock.advance(2000)
	assert.deepEqual(statesOf(rivals), ['transmitting', 'transmitting'])

	world.link(0, 1).heal()
	await world.advanceUntil(() => statesOf(rivals).includes('blocked'), 10_000)
	await clock.advance(600)
	assertOneTalker(rivals, listeners)
})

test('a node that only lost touch does not take the floor from the team', async (t) => {
	const { clock, world, phoneOn } = await startChannel(t, { size: 2 })
	const [alpha, bravo] = [await phoneOn(0, 'Alpha'), await phoneOn(1, 'Bravo')]
	for (let round = 0; round < 4; round++) {
		alpha.voice.press()
		await clock.advance(500)
		world.link(0, 1).cut()
		await clock.advance(1700)
		bravo.voice.press()
		await clock.advance(100)
		assert.equal(bravo.talk().state, 'transmitting')
		world.link(0, 1).heal()
		await clock.advance(4000)
		assert.equal(assertOneTalker([alpha, bravo], []), 'Alpha')
		for (const { voice } of [alpha, bravo]) voice.release()
		await clock.advance(6000)
	}
})

test('the floor is free 1.5 s after its talker’s node dies', async (t) => {
	const { clock, world, phoneOn } = await startChannel(t, { size: 2 })
	const [alpha, bravo] = [await phoneOn(0, 'Alpha'), await phoneOn(1, 'Bravo')]
	alpha.voice.press()
	await clock.advance(500)
	await world.stopNode(0)
	await clock.advance(1300)
	assert.equal(bravo.talk().state, 'receiving')
	await clock.advance(300)
	bravo.voice.press()
	await clock.advance(50)
	assert.equal(bravo.talk().state, 'transmitting')
})

test('after a talker’s node dies, each later transmission is heard', async (t) => {
	const { clock, world, phoneOn } = await startChannel(t, { size: 3 })
	const alpha = await phoneOn(0, 'Alpha')
	const [bravo, far] = [await phoneOn(1, 'Bravo'), await phoneOn(2, 'Charlie')]
	alpha.voice.press()
	await clock.advance(500)
	await world.stopNode(0)
	for (let talk = 0; talk < 3; talk++) {
		await clock.advance(2000)
		bravo.speak(makeSpeech(300))
	}
	await clock.advance(2000)
	assert.deepEqual(
		far.heard.map(({ callsign }) => callsign),
		['Alpha', 'Bravo', 'Bravo', 'Bravo'],
	)
})

test('an answer can follow at once, and cuts nothing from the question', async (t) => {
	const { clock, world, phoneOn } = await startChannel(t, { size: 3 })
	const alpha = await phoneOn(0, 'Alpha')
	const [both, bravo] = [await phoneOn(1, 'Charlie'), await phoneOn(2, 'Bravo')]
	alpha.speak(makeSpeech(1000))
	await world.advanceUntil(() => alpha.states.includes('idle'))
	await clock.advance(40)
	bravo.speak(makeSpeech(1000))
	await clock.advance(2000)
	assert.deepEqual(
		both.heard.map(({ callsign, samples }) => [callsign, samples.length]),
		[
			['Alpha', 19_200],
			['Bravo', 19_200],
		],
	)
})

test('the node ends a transmission at 60 s, and takes audio only from the holder, in real time', async (t) => {
	const { clock, phoneOn } = await startChannel(t)
	const [alpha, bravo] = [await phoneOn(0, 'Alpha'), await phoneOn(0, 'Bravo')]
	const { link } = alpha.client
	const answers = []
	let blocks = 0
	link.events.on('floor_denied', ({ reason }) => answers.push(reason))
	bravo.client.link.events.on('talk_audio', () => blocks++)
	const sendFrame = () => link.send('ptt_audio', { pcm: new Uint8Array(640) })

	for (let frame = 0; frame < 10; frame++) sendFrame()
	await clock.advance(100)
	assert.equal(blocks, 0)

	link.send('ptt_request', { press: 1 })
	for (let frame = 0; frame < 600; frame++) sendFrame()
	await clock.advance(100)
	assert.ok(blocks > 0 && blocks * 60 <= 2100, `${blocks} blocks`)

	clock.every(1000, sendFrame)
	await clock.advance(59_000)
	assert.deepEqual(answers, [])
	await clock.advance(1500)
	assert.deepEqual(answers, ['time'])
})
