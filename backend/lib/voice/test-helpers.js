import assert from 'node:assert/strict'
import { VirtualAudio } from '../../../cli/phone/virtual-audio.js'
import { createClient } from '../../../src/client/create-client.js'
import { PASSPHRASE, defer } from '../../../testing/index.js'
import { memoryStorage } from '../../../testing/memory-ports.js'
import { World } from '../../../testing/simulation/world.js'

/** Long enough for the probes to have measured each link. */
const SETTLE_MS = 8000

async function addPhone(t, world, index, callsign, audio) {
	const phone = {
		audio,
		states: [],
		heard: [],
		notices: [],
		/** The events that it has sent its node. */
		sent: [],
		talk: () => phone.voice.store.getState(),
		speak: (samples) => audio.speak(phone.voice, samples),
		/** Neither end is told, as when walking out of range. */
		loseWifi: () => world.wifi.sever(phone),
	}
	const client = await createClient({
		...memoryStorage(),
		audio,
		crypto: world.crypto,
		clock: world.clock,
		openSocket: (url) => world.wifi.open(phone, url),
		reportError: (error) => world.errors.push(error.stack),
	})
	defer(t, client.close)
	await client.profile.update({ callsign })
	await client.team.enterPassphrase(PASSPHRASE, { create: true })
	await world.advanceUntil(() => index === 0 || world.nodes[index].team.record)
	client.link.connect(world.addressOf(index))

	const { link, voice, events } = client
	const send = link.send.bind(link)
	link.send = (event, fields) => phone.sent.push(event) && send(event, fields)
	events.on('notice', ({ text }) => phone.notices.push(text))
	events.on('heard', (heard) => {
		const samples = audio.take(heard.playsFrom, heard.playsUntil)
		phone.heard.push({ ...heard, samples })
	})
	voice.store.subscribe(({ state }, before) => {
		if (state !== before.state) phone.states.push(state)
	})
	await world.advanceUntil(() => link.isConnected)
	return Object.assign(phone, { client, voice })
}

/** A chain of real nodes on a manual clock. The first phone joins node 0, which makes the team. */
export async function startChannel(t, { size = 1, conditions, ...rest } = {}) {
	const pairs = Array.from({ length: size - 1 }, (_, at) => [at, at + 1])
	const radio = { delayMs: 5, kbps: 1000, ...conditions }
	const world = await World.start(t, {
		size,
		pairs,
		conditions: radio,
		...rest,
	})
	t.after(() => assert.deepEqual(world.errors, []))
	const { clock } = world
	if (size > 1) await clock.advance(SETTLE_MS)
	return {
		world,
		clock,
		phoneOn: (index, callsign, audio = new VirtualAudio({ clock })) =>
			addPhone(t, world, index, callsign, audio),
	}
}
