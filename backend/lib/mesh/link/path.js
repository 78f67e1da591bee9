import { CapacityGauge } from './capacity-gauge.js'
import { FIELD_BITS, MAX_HELD_TICKS, TICKS_PER_MS } from './datagram.js'
import { Pacer } from './pacer.js'
import { RoundTrip } from './round-trip.js'
import { expandNumber } from './sequence-window.js'

/** What the acks tell of the way to a neighbour: its round trip, its capacity and its queue. */
export class Path {
	/** The neighbour's clock minus ours, give or take the delay. */
	#offsetTicks = 0
	roundTrip = new RoundTrip()
	gauge
	pacer

	constructor(clock) {
		this.gauge = new CapacityGauge(clock.monotonic())
		this.pacer = new Pacer({
			onCapacity: (rate, kind) =>
				this.gauge.onTraffic(rate, kind, clock.monotonic()),
		})
	}

	get windowUse() {
		return this.pacer.windowUse(this.roundTrip.minMs ?? 0)
	}

	onAnswered(datagram, { arrivalTicks, heldTicks }, now) {
		const { sentAt, foreseenMs } = datagram
		if (heldTicks < MAX_HELD_TICKS) {
			const sampleMs = now - sentAt - heldTicks / TICKS_PER_MS
			this.roundTrip.record(Math.max(0, sampleMs), foreseenMs)
		}
		const sentTicks = sentAt * TICKS_PER_MS
		const expected = sentTicks + this.#offsetTicks
		const ticks = expandNumber(arrivalTicks, FIELD_BITS, expected)
		this.#offsetTicks = ticks - sentTicks
		const arrivedAt = ticks / TICKS_PER_MS
		this.pacer.onArrival(datagram, arrivedAt, now)
		if (this.gauge.onArrival(datagram, arrivedAt)) {
			this.pacer.suggest(this.gauge.rate, now)
		}
	}
}
