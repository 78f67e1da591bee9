import { randomInt } from 'node:crypto'
import { FrameReader } from './frame-reader.js'
import { decode, encode, PORTS } from './meshtastic-messages.js'
import { settingsChanges } from './meshtastic-settings.js'

const MARKER = [0x94, 0xc3]
const MAX_FRAME_BYTES = 512
/** Wakes a sleeping radio, and ends any frame that it was halfway through. */
const WAKE = Buffer.alloc(32, MARKER[1])
const BROADCAST = 0xffffffff
const REGION_UNSET = 0
const MAX_NAMES = 1000
/** Half the span of a coordinate with none of its 32 bits kept. */
const FULL_BLUR_METRES = (2 ** 31 / 1e7) * 111_320

/** Above the few ids that ask for only a part of the configuration. */
const randomId = () => randomInt(2 ** 20, 2 ** 32)

/** One connection to a radio that speaks Meshtastic's client API. */
export class MeshtasticDriver {
	/** A packet holds 233 bytes, but a radio adds fields of its own; the apps stop here too. */
	maxTextBytes = 200
	#write
	#replies
	#heard
	#frames
	#nodeNumber
	#settings = { channels: [] }
	#names = new Map()
	#listening = false
	#caughtUp = false

	constructor({ write, replies, heard }) {
		this.#write = write
		this.#replies = replies
		this.#heard = heard
		this.#frames = new FrameReader({
			marker: MARKER,
			maxLength: MAX_FRAME_BYTES,
			onFrame: (frame) => this.#handle(decode('FromRadio', frame)),
			onGarbage: heard.garbage,
		})
	}

	receive(bytes) {
		this.#frames.push(bytes)
	}

	/** Sets the radio up for a plan, and reads its settings back to say whether that held. */
	async configure(plan) {
		this.#listening = this.#caughtUp = false
		this.#write(WAKE)
		let changes = await this.#changesFor(plan)
		if (changes.length > 0) {
			for (const change of [{ beginEdit: true }, ...changes]) {
				this.#sendAdmin(change)
				// The radio's inbox holds only a few packets.
				await this.check()
			}
			this.#sendAdmin({ commitEdit: true })
			changes = await this.#changesFor(plan)
		}
		// Packets that the radio kept for us come ahead of its answer to this.
		await this.check()
		this.#caughtUp = true

		const { region } = decode('LoraConfig', this.#settings.lora)
		return {
			radioId: radioId(this.#nodeNumber),
			problem:
				changes.length > 0
					? 'refused'
					: plan.transmit && region === REGION_UNSET
						? 'no_region'
						: undefined,
		}
	}

	/** Resolves when the radio has answered. It also keeps the radio's client session open. */
	async check() {
		const id = this.#sendAdmin({ getOwner: true }, { wantResponse: true })
		await this.#replies.next(({ packet }) => packet?.decoded?.requestId === id)
	}

	async sendText(text) {
		this.#send({
			packet: {
				to: BROADCAST,
				id: randomId(),
				hopLimit: decode('LoraConfig', this.#settings.lora).hopLimit,
				decoded: { port: PORTS.text, payload: Buffer.from(text) },
			},
		})
	}

	async #changesFor(plan) {
		const id = randomId()
		let changes
		this.#settings = { channels: [] }
		this.#send({ wantConfigId: id })
		await this.#replies.next(({ configCompleteId }) => {
			if (configCompleteId !== id) return false
			// Decided here and now: kept packets may follow in the same chunk.
			changes = settingsChanges(this.#settings, plan)
			this.#listening = changes.length === 0
			return true
		})
		return changes
	}

	/** Addressed to the radio itself, so it never goes on the air. */
	#sendAdmin(message, options) {
		const id = randomId()
		const payload = encode('Admin', message)
		this.#send({
			packet: {
				to: this.#nodeNumber,
				id,
				decoded: { port: PORTS.admin, payload, ...options },
			},
		})
		return id
	}

	#send(message) {
		const body = encode('ToRadio', message)
		const header = [...MARKER, body.length >> 8, body.length & 0xff]
		this.#write(Buffer.concat([Buffer.from(header), body]))
	}

	#handle(message) {
		if (this.#replies.offer(message)) return
		const { myInfo, nodeInfo, config, channel, rebooted, packet } = message
		if (myInfo) this.#nodeNumber = myInfo.nodeNumber
		if (nodeInfo?.user) this.#learnName(nodeInfo.nodeNumber, nodeInfo.user)
		if (config?.section) this.#settings[config.section] = config[config.section]
		if (channel) this.#settings.channels[channel.index & 7] = channel
		if (rebooted) this.#heard.restart()
		if (packet?.decoded) this.#handlePacket(packet)
	}

	#handlePacket({ from, to, id, channel, viaMqtt, pkiEncrypted, decoded }) {
		// A direct message needs no channel key, and MQTT is the internet.
		const onOurChannel = channel === 0 && !pkiEncrypted && !viaMqtt
		if (!this.#listening || !onOurChannel) return
		if (from === this.#nodeNumber || from === 0) return

		const { port, payload } = decoded
		const sender = {
			radioId: radioId(from),
			names: this.#names.get(from) ?? [],
		}
		if (port === PORTS.nodeInfo) this.#learnName(from, decode('User', payload))
		if (port === PORTS.text && to === BROADCAST) {
			const text = Buffer.from(payload).toString()
			this.#heard.text({ ...sender, packetId: id, text })
		}
		// A kept position has no age that we could trust, and must not look fresh.
		if (port === PORTS.position && this.#caughtUp) {
			const { latE7, lonE7, precisionBits } = decode('Position', payload)
			const blurred = precisionBits > 0 && precisionBits < 32
			this.#heard.position({
				...sender,
				lat: latE7 / 1e7,
				lon: lonE7 / 1e7,
				accuracy: blurred ? FULL_BLUR_METRES / 2 ** precisionBits : undefined,
			})
		}
	}

	#learnName(nodeNumber, { longName, shortName }) {
		if (this.#names.size >= MAX_NAMES) {
			this.#names.delete(this.#names.keys().next().value)
		}
		this.#names.set(nodeNumber, [longName, shortName])
	}
}

const radioId = (nodeNumber) => `!${nodeNumber.toString(16).padStart(8, '0')}`
