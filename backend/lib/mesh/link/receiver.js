import { ACK_RANGE, TICKS_PER_MS } from './datagram.js'
import { LossMeter } from './loss-meter.js'
import { Reassembly } from './reassembly.js'

/** The receiving half of a link: what has arrived, and what to tell the sender about it. */
export class Receiver {
	#received
	#meter = new LossMeter()
	#reassembly = new Reassembly()
	/** When the newest datagram arrived. */
	heardAt = 0
	owesAck = false
	/** The neighbour's own count of our datagrams. */
	lossOut = 0

	constructor(received) {
		this.#received = received
	}

	get lossIn() {
		return this.#meter.loss
	}

	get lossCertainty() {
		return this.#meter.certainty
	}

	/** A link that has lost nothing so far needs fewer datagrams to judge. */
	get isLossKnown() {
		return this.lossCertainty >= (this.lossIn + this.lossOut > 0 ? 1 : 0.4)
	}

	/** Returns the messages that the datagram completes. */
	accept(number, { wantsAck, loss, frames }, now) {
		this.#meter.record(number, now)
		this.owesAck ||= wantsAck
		if (number === this.#received.largest) {
			this.heardAt = now
			this.lossOut = loss
		}
		return frames
			.map((frame) => ({ ...frame, bytes: this.#reassembly.accept(frame) }))
			.filter(({ bytes }) => bytes)
	}

	/** Every datagram carries an ack, so a lost one is made up for by the next. */
	takeAck(now) {
		this.owesAck = false
		const { largest } = this.#received
		let earlier = 0
		for (let behind = ACK_RANGE; behind > 0; behind--) {
			earlier = earlier * 2 + Number(this.#received.has(largest - behind))
		}
		return {
			largest,
			earlier,
			arrivalTicks: Math.round(this.heardAt * TICKS_PER_MS),
			heldTicks: Math.round((now - this.heardAt) * TICKS_PER_MS),
		}
	}
}
