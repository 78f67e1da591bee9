import { Scope } from '../../../src/clock/scope.js'
import {
	BLOCK_MS,
	FLOOR_EXPIRY_MS,
	MAX_BLOCKS,
	MAX_TALK_MS,
} from '../../../src/voice/limits.js'
import { Framer, toSamples } from '../../../src/voice/pcm.js'
import { Audience } from './audience.js'
import { Playout } from './playout.js'
import { Relay } from './relay.js'
import { opusBitrate } from './repair-policy.js'

/** Covers the talker's own Wi-Fi for the listeners on the same node. */
const LOCAL_WAIT_MS = 40
/** What a phone may have held back before the grant. Any faster would flood the radio. */
const MAX_LEAD_MS = 2000

/** One claim to the floor and its audio, for as long as packets keep coming. */
class Transmission {
	#scope
	#cancelExpiry
	#onQuiet

	constructor({ claim, mesh, phones, clock, codec, phone, onQuiet }) {
		this.#scope = new Scope(clock)
		this.#onQuiet = onQuiet
		this.claim = claim
		this.codec = codec
		this.clock = this.#scope.clock
		this.relay = new Relay({ claim, mesh, clock: this.clock })
		this.audience = new Audience({ phones, except: phone })
		codec.reset()
		this.keepAlive()
	}

	get talker() {
		return this.relay.frames.talker
	}

	/** The floor is free from here on, while the last frames may still be mended. */
	get hasEnded() {
		return this.relay.frames.endIndex !== undefined
	}

	keepAlive() {
		this.#cancelExpiry?.()
		this.#cancelExpiry = this.clock.after(FLOOR_EXPIRY_MS, this.#onQuiet)
	}

	close() {
		this.audience.end()
		this.#scope.close()
	}
}

/** A talker on another node. */
export class FarTransmission extends Transmission {
	#playout = new Playout(this)

	receive(packet, link) {
		if (!this.relay.receive(packet, link)) return
		this.keepAlive()
		this.audience.announce(this.talker)
		this.#playout.advance()
	}

	close() {
		this.#playout.advance({ flush: true })
		super.close()
	}
}

/** A talker on one of this node's phones. */
export class LocalTransmission extends Transmission {
	#press
	#startedAt = this.clock.monotonic()
	#onEnd
	#framer = new Framer({
		frameMs: BLOCK_MS,
		onFrame: (samples) => this.#sendBlock(samples),
	})

	constructor(options) {
		super(options)
		this.phone = options.phone
		this.#press = options.press
		this.#onEnd = options.onEnd

		const { deviceId, callsign } = this.phone
		this.phone.send('floor_granted', { press: this.#press })
		this.relay.originate({ deviceId, callsign })
		this.audience.announce(this.talker)
		this.clock.every(FLOOR_EXPIRY_MS / 3, () => {
			if (!this.hasEnded) this.phone.send('floor_kept', { press: this.#press })
		})
		this.clock.after(MAX_TALK_MS, () => this.revoke('time'))
	}

	speak(pcm) {
		if (this.hasEnded) return
		this.keepAlive()
		this.#framer.push(toSamples(pcm))
	}

	release() {
		if (this.hasEnded) return
		this.#framer.flush()
		this.relay.originate(null)
		this.audience.end()
		this.keepAlive()
		this.#onEnd()
	}

	revoke(reason, talker = null) {
		if (this.hasEnded) return
		this.phone.send('floor_denied', { press: this.#press, reason, talker })
		this.release()
	}

	#sendBlock(samples) {
		const index = this.relay.frames.newest + 1
		const now = this.clock.monotonic()
		const leadMs = index * BLOCK_MS - (now - this.#startedAt)
		if (index > MAX_BLOCKS || leadMs > MAX_LEAD_MS) return
		this.audience.play({ index, samples, waitMs: LOCAL_WAIT_MS })
		this.relay.originate(
			this.codec.encode(samples, opusBitrate(this.relay)),
			now,
		)
	}
}
