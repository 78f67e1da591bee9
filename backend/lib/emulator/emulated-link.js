import EventEmitter from 'eventemitter3'
import { AIR_HEADER_BYTES } from '../mesh/limits.js'
import { Channel } from './channel.js'
import { createLossModel } from './loss-model.js'
import { seededRandom } from './seeded-random.js'

const DIRECTIONS = ['forward', 'back']
const CLEAN = {
	loss: 0,
	burstMs: 0,
	delayMs: 0,
	jitterMs: 0,
	duplicate: 0,
	kbps: Infinity,
}
const eachWay = (create) =>
	Object.fromEntries(DIRECTIONS.map((name, index) => [name, create(index)]))

/** A radio link's faults. Emits 'datagram' (bytes, direction) for each one that is offered. */
export class EmulatedLink extends EventEmitter {
	#clock
	#shared
	#ways
	/** What was offered in each direction, lost or not. */
	counters

	constructor({ clock, seed = 1, channel, ...conditions }) {
		super()
		this.#clock = clock
		this.#shared = channel
		this.#ways = eachWay((index) => ({
			...CLEAN,
			seed: seed * 2 + index,
			random: seededRandom(-seed * 2 - index),
			own: new Channel(),
			arriving: [],
		}))
		this.resetCounters()
		this.set(conditions)
	}

	/** Changes the named conditions, both ways unless a direction is given. */
	set(conditions, direction) {
		for (const name of direction ? [direction] : DIRECTIONS) {
			const way = this.#ways[name]
			for (const [key, value] of Object.entries(conditions)) {
				if (!(key in CLEAN)) throw new RangeError(`Unknown condition "${key}"`)
				way[key] = value ?? CLEAN[key]
			}
			way.isLost = createLossModel(way)
			way.own.kbps = way.kbps
		}
	}

	cut() {
		for (const way of Object.values(this.#ways)) way.isCut = true
	}

	heal() {
		for (const way of Object.values(this.#ways)) way.isCut = false
	}

	resetCounters() {
		this.counters = eachWay(() => ({
			datagrams: 0,
			bytes: 0,
			airBytes: 0,
			dropped: 0,
		}))
	}

	/** Calls `deliver` for each copy that arrives, always in a later turn. */
	carry(bytes, direction, deliver) {
		const way = this.#ways[direction]
		const counter = this.counters[direction]
		const now = this.#clock.monotonic()
		const airBytes = bytes.length + AIR_HEADER_BYTES
		counter.datagrams++
		counter.bytes += bytes.length
		counter.airBytes += airBytes
		this.emit('datagram', bytes, direction)

		// A packet that is lost has still used its airtime.
		let carriedAt = way.isCut ? undefined : way.own.carry(airBytes, now)
		if (this.#shared && carriedAt !== undefined) {
			const sharedAt = this.#shared.carry(airBytes, now)
			carriedAt = sharedAt && Math.max(sharedAt, carriedAt)
		}
		if (carriedAt === undefined || way.isLost(carriedAt)) {
			counter.dropped++
			return
		}
		const copies = way.random() < way.duplicate ? 2 : 1
		for (let copy = 0; copy < copies; copy++) {
			const at = carriedAt + way.delayMs + way.random() * way.jitterMs
			this.#deliverAt(way, at, deliver)
		}
	}

	/** System timers of different lengths can swap places, so the order is kept here. */
	#deliverAt({ arriving }, at, deliver) {
		const entry = { at, deliver }
		const before = arriving.findLastIndex((other) => other.at <= at)
		arriving.splice(before + 1, 0, entry)
		this.#clock.after(at - this.#clock.monotonic(), () => {
			const due = arriving.splice(0, arriving.indexOf(entry) + 1)
			for (const { deliver } of due) deliver()
		})
	}
}
