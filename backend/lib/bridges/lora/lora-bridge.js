import * as v from 'valibot'
import { messageBody } from '../../../../src/chat/message-body.js'
import { privateLoraChannel } from '../../../../src/nodes/lora-channel.js'
import { openEnvelope } from '../../../../src/protocol/envelope.js'
import { createHandhelds } from './handhelds.js'
import { Radio } from './radio.js'
import { TextQueue } from './text-queue.js'

/** Loaded on first use: most nodes have no LoRa radio. */
const DRIVERS = {
	meshtastic: async () => (await import('./meshtastic.js')).MeshtasticDriver,
	meshcore: async () => (await import('./meshcore.js')).MeshcoreDriver,
}
/** For a radio that the team is not using: no transmitter, and no team key in it. */
const PUT_AWAY = Object.freeze({ transmit: false })

function planFor({ loraProtocol, privacyMode }, keys) {
	if (!keys || loraProtocol === 'none') return PUT_AWAY
	if (privacyMode === 'open') return { transmit: true }
	return {
		transmit: privacyMode === 'limited',
		privateChannel: privateLoraChannel(keys.positionKey),
	}
}

/** Runs the node's LoRa radio as its settings say, and carries texts and positions across. */
export class LoraBridge {
	#context
	#now
	#onChange
	#handhelds
	#queue
	/** What the settings ask for: `{ protocol, privacyMode, keys, plan }`. */
	#wanted = { protocol: 'none' }
	/** What the radio was last given. */
	#given = this.#wanted
	#radio
	#changes = Promise.resolve()
	#closed = false
	#dropped = 0
	#unsent = 0

	constructor({ context, now, onChange }) {
		this.#context = context
		this.#now = now
		this.#onChange = onChange
		this.#handhelds = createHandhelds(context)
		this.#queue = new TextQueue({
			clock: context.clock,
			radio: () => this.#settledRadio,
			onGivenUp: () => this.#unsent++,
		})
		context.envelopes.on('added', (rows, source) =>
			this.#queueMarked(rows, source),
		)
	}

	status() {
		return {
			loraState: this.#state(),
			radioId: this.#radio?.radioId ?? null,
			loraDropped: this.#dropped,
			loraUnsent: this.#unsent,
		}
	}

	apply(settings, keys) {
		const { loraProtocol: protocol, privacyMode } = settings
		const before = this.#wanted
		const isSame =
			protocol === before.protocol &&
			(protocol === 'none' ||
				(privacyMode === before.privacyMode &&
					keys?.keyId === before.keys?.keyId))
		if (isSame) return
		this.#wanted = {
			protocol,
			privacyMode,
			keys,
			plan: planFor(settings, keys),
		}
		// A text that was marked for one channel must not go out on another.
		this.#queue.clear()
		if (!this.#context.options.lora) return
		this.#changes = this.#changes
			.then(() => this.#give(this.#wanted))
			.catch((error) => this.#context.log.error(`LoRa: ${error.message}`))
	}

	close() {
		this.#closed = true
		this.#radio?.close()
	}

	get #settledRadio() {
		return this.#given === this.#wanted ? this.#radio : undefined
	}

	#state() {
		const { protocol, keys } = this.#wanted
		const radio = this.#settledRadio
		if (protocol === 'none' && !this.#radio) return 'off'
		if (!this.#context.options.lora) return 'no_radio'
		if (!radio) return 'applying'
		return keys ? (radio.problem ?? radio.state) : 'needs_key'
	}

	async #give(wanted) {
		if (wanted === this.#given) return
		const { protocol, plan } = wanted
		if (this.#radio && protocol !== this.#given.protocol) {
			await this.#radio.setPlan(PUT_AWAY)
			this.#radio.close()
			this.#radio = undefined
		}
		const Driver = await DRIVERS[protocol]?.()
		if (this.#closed) return
		this.#given = wanted
		if (this.#radio) this.#radio.setPlan(plan)
		else if (Driver) this.#radio = this.#connect(Driver, plan)
		this.#onChange()
	}

	#connect(Driver, plan) {
		const { options, clock, log } = this.#context
		let lastFailure
		const take = (kind) => (heard) => {
			const { keys, protocol } = this.#wanted
			if (!keys || !this.#settledRadio) return
			if (!this.#handhelds[kind]({ keys, protocol, ...heard })) this.#dropped++
		}
		return new Radio({
			...{ address: options.lora, Driver, plan, clock },
			heard: {
				text: take('text'),
				position: take('position'),
				garbage: () => this.#dropped++,
			},
			onFailure: ({ message }) => {
				// It redials every few seconds, and the cause is worth one line.
				if (message !== lastFailure)
					log.warn(`The LoRa radio is away: ${message}`)
				lastFailure = message
			},
			onChange: () => {
				this.#queue.resume()
				this.#onChange()
			},
		})
	}

	#queueMarked(rows, source) {
		const { crypto, options } = this.#context
		const { plan, keys } = this.#wanted
		if (!plan?.transmit || !options.lora) return
		for (const { kind, keyId, bytes } of rows) {
			if (kind !== 'lora_text' || keyId !== keys.keyId) continue
			const body = openEnvelope(crypto, keys, bytes)
			const { success, output: message } = v.safeParse(messageBody, body)
			if (!success || message.handheld) continue
			if (!plan.privateChannel && !message.open) {
				// It was marked when only the private channel was in use.
				this.#unsent++
				continue
			}
			// Catch-up may bring texts that are days old, and only their date tells.
			const isLive = source !== 'repair'
			this.#queue.add(
				message,
				isLive ? 0 : Math.abs(this.#now() - message.sentAt),
			)
		}
	}
}
