import { EventEmitter } from 'eventemitter3'
import * as v from 'valibot'
import { createStore } from 'zustand/vanilla'
import { VirtualAudio } from '../../../cli/phone/virtual-audio.js'
import { toNode, toPhone } from '../../../src/voice/events.js'
import { createVoice as createPhoneVoice } from '../../../src/voice/index.js'
import { memoryMesh } from '../../../testing/mesh.js'
import { seededRandom } from '../emulator/seeded-random.js'
import { createVoice } from './index.js'

const WIFI_MS = 2
/** Long enough for the probes to have measured each link. */
const SETTLE_MS = 10_000

function phoneHub() {
	const hub = new EventEmitter()
	const members = new Set()
	const handlers = {}
	return Object.assign(hub, {
		members,
		handlers,
		list: () => [...members],
		handle: (event, handler) => (handlers[event] = handler),
		broadcast(event, fields, { except } = {}) {
			for (const phone of members)
				if (phone !== except) phone.send(event, fields)
		},
	})
}

async function joinPhone({ hub, clock, deviceId, callsign, audio }) {
	const events = new EventEmitter()
	const overWifi = (table, deliver) => (event, fields) => {
		const checked = v.parse(v.object(table[event].fields), fields)
		if (phone.hasWifi) clock.after(WIFI_MS, () => deliver(event, checked))
		return true
	}
	const connection = {
		deviceId,
		callsign,
		send: overWifi(toPhone, (event, fields) => events.emit(event, fields)),
	}
	const link = {
		isConnected: true,
		on: (event, handler) => events.on(event, handler),
		onDisconnected: (handler) => events.on('disconnected', handler),
		send: overWifi(toNode, (event, fields) => {
			phone.sent.push(event)
			hub.handlers[event](connection, fields)
		}),
	}
	const phone = {
		audio,
		link,
		hasWifi: true,
		sent: [],
		states: [],
		heard: [],
		notices: [],
		talk: () => phone.voice.store.getState(),
		speak: (samples) => audio.speak(phone.voice, samples),
		disconnect() {
			phone.hasWifi = link.isConnected = false
			hub.members.delete(connection)
			hub.emit('left', connection)
			events.emit('disconnected')
		},
	}
	phone.voice = await createPhoneVoice({
		ports: { audio },
		clock,
		link,
		features: { roster: { store: createStore(() => ({ members: {} })) } },
		notify: (text) => phone.notices.push(text),
		emit: (_, heard) =>
			phone.heard.push({
				...heard,
				samples: audio.take(heard.playsFrom, heard.playsUntil),
			}),
	})
	phone.voice.store.subscribe(({ state }, before) => {
		if (state !== before.state) phone.states.push(state)
	})
	hub.members.add(connection)
	hub.emit('admitted', connection)
	return phone
}

/** The voice of phones and nodes over the real mesh layer, in memory and on a manual clock. */
export async function voiceMesh(t, options = {}) {
	const mesh = await memoryMesh({
		...options,
		conditions: { delayMs: 5, kbps: 1000, ...options.conditions },
	})
	const { clock, meshes } = mesh
	const random = seededRandom(options.seed ?? 1)
	const crypto = {
		randomBytes: (length) => Uint8Array.from({ length }, () => random() * 256),
	}
	const hubs = meshes.map(phoneHub)
	for (const [index, phones] of hubs.entries()) {
		const node = await createVoice({
			mesh: meshes[index],
			phones,
			clock,
			crypto,
		})
		t.after(node.close)
	}
	await clock.advance(options.settleMs ?? SETTLE_MS)

	let count = 0
	const phoneOn = (index, callsign, audio = new VirtualAudio({ clock })) => {
		const deviceId = String(++count).padStart(16, '0')
		return joinPhone({ hub: hubs[index], clock, deviceId, callsign, audio })
	}
	return { ...mesh, phoneOn }
}
