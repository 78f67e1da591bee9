import { toBytes } from '../../../src/voice/pcm.js'

/** The most that `talk_audio` can say. */
const MAX_WAIT_MS = 10_000

/** This node's phones, as they hear one transmission. */
export class Audience {
	#phones
	#except
	#talker = null
	#hasStarted = false
	#hasEnded = false

	constructor({ phones, except }) {
		this.#phones = phones
		this.#except = except
	}

	get isEmpty() {
		return this.#phones.list().length === 0
	}

	/** Says who is talking: at the start, and again if the name comes later. */
	announce(talker) {
		if (this.#hasStarted && talker === this.#talker) return
		this.#hasStarted = true
		this.#talker = talker
		this.#tell('talk_started', { talker })
	}

	/** A phone that joins in the middle hears the rest. */
	welcome(phone) {
		if (!this.#hasEnded) phone.send('talk_started', { talker: this.#talker })
	}

	play({ index, samples, waitMs }) {
		this.#tell('talk_audio', {
			index,
			waitMs: Math.max(-MAX_WAIT_MS, waitMs),
			pcm: toBytes(samples),
		})
	}

	end() {
		this.#tell('talk_ended', {})
		this.#hasEnded = true
	}

	#tell(event, fields) {
		if (this.#hasEnded) return
		this.#phones.broadcast(event, fields, { except: this.#except })
	}
}
