import { Connection, Constants } from '@liamcottle/meshcore.js'
import { FrameReader } from './frame-reader.js'

const { AdvType, PushCodes, ResponseCodes, SerialFrameTypes, TxtTypes } =
	Constants

const MAX_FRAME_BYTES = 300
/** Of "radio name: text", as the radio puts it on the air. */
const MAX_MESSAGE_BYTES = 160
/** The bridge takes over the first channel slot. */
const SLOT = 0
const PUBLIC_CHANNEL = {
	name: 'Public',
	key: Buffer.from('8b3387e9c5cdea6ac9e5edbaa115cd72', 'hex'),
}
const GET_CONTACT_BY_KEY = 30
/** Where firmware 9 and later says, in its device info, that it relays. */
const RELAY_FLAG_OFFSET = 80
/** Code, slot, name and key. */
const CHANNEL_INFO_BYTES = 1 + 1 + 32 + 16
const FIRST_PUSH_CODE = 0x80
const MAX_MEMBERS = 1000
/** The library prints frames that it does not know, so it is given only these. */
const DECODED = new Set([
	ResponseCodes.Contact,
	ResponseCodes.SelfInfo,
	ResponseCodes.ChannelMsgRecv,
	ResponseCodes.ChannelInfo,
	PushCodes.Advert,
	PushCodes.NewAdvert,
])

/** The library's encoders and decoders, without its timers and transports. */
class Codec extends Connection {
	#write
	#fields

	constructor(write) {
		super()
		this.#write = write
	}

	async sendToRadioFrame(body) {
		const header = [SerialFrameTypes.Outgoing, body.length, 0]
		this.#write(Buffer.concat([Buffer.from(header), body]))
	}

	emit(_code, fields) {
		this.#fields = fields
	}

	decode(frame) {
		const [code] = frame
		if (!DECODED.has(code)) return { code, frame }
		if (
			code === ResponseCodes.ChannelInfo &&
			frame.length !== CHANNEL_INFO_BYTES
		) {
			throw new Error('Not a channel')
		}
		this.onFrameReceived(frame)
		return { code, ...this.#fields }
	}
}

/** One connection to a radio with MeshCore's companion firmware. */
export class MeshcoreDriver {
	maxTextBytes
	#replies
	#heard
	#codec
	#frames
	#plan
	/** Names heard on the private channel. */
	#members = new Set()

	constructor({ write, replies, heard }) {
		this.#replies = replies
		this.#heard = heard
		this.#codec = new Codec(write)
		this.#frames = new FrameReader({
			marker: [SerialFrameTypes.Incoming],
			littleEndian: true,
			maxLength: MAX_FRAME_BYTES,
			onFrame: (frame) => this.#handle(this.#codec.decode(frame)),
			onGarbage: heard.garbage,
		})
	}

	receive(bytes) {
		this.#frames.push(bytes)
	}

	/** Sets the radio up for a plan, and reads its settings back to say whether that held. */
	async configure(plan) {
		this.#plan = undefined
		this.#members.clear()
		const channel = plan.privateChannel ?? PUBLIC_CHANNEL
		const mayRelay = plan.transmit && !plan.privateChannel

		const relayed = await this.#relays()
		const self = await this.#ask(ResponseCodes.SelfInfo, 'AppStart')
		if (self.code !== ResponseCodes.SelfInfo)
			throw new Error('no MeshCore here')
		this.maxTextBytes = MAX_MESSAGE_BYTES - Buffer.byteLength(`${self.name}: `)
		if (relayed && !mayRelay) {
			// Given without a relay flag, the radio's own parameters switch relaying off.
			const { radioFreq, radioBw, radioSf, radioCr } = self
			const parameters = [radioFreq, radioBw, radioSf, radioCr]
			await this.#ask(ResponseCodes.Ok, 'SetRadioParams', ...parameters)
		}
		if (!(await this.#isTunedTo(channel))) {
			const { name, key } = channel
			await this.#ask(ResponseCodes.Ok, 'SetChannel', SLOT, name, key)
			// What it holds for this slot was heard on the earlier channel.
			await this.check()
		}

		const radioId = self.name
		if (
			!(await this.#isTunedTo(channel)) ||
			(!mayRelay && (await this.#relays()))
		) {
			return { radioId, problem: 'refused' }
		}
		this.#plan = plan
		await this.check()
		// The firmware has no switch for its transmitter, and acknowledges direct messages.
		return { radioId, problem: plan.transmit ? undefined : 'not_silent' }
	}

	/** Fetches the messages that the radio holds. */
	async check() {
		for (;;) {
			const message = await this.#ask(undefined, 'SyncNextMessage')
			const { code } = message
			if ([ResponseCodes.NoMoreMessages, ResponseCodes.Err].includes(code))
				return
			if (code === ResponseCodes.ChannelMsgRecv) this.#handleText(message)
		}
	}

	async sendText(text, sentAt) {
		const seconds = Math.floor(sentAt / 1000)
		const fields = [TxtTypes.Plain, SLOT, seconds, text]
		const { code } = await this.#ask(
			ResponseCodes.Ok,
			'SendChannelTxtMsg',
			...fields,
		)
		if (code !== ResponseCodes.Ok) throw new Error('the radio refused a text')
	}

	async #relays() {
		const { frame } = await this.#ask(
			ResponseCodes.DeviceInfo,
			'DeviceQuery',
			Constants.SupportedCompanionProtocolVersion,
		)
		return frame[1] >= 9 && frame[RELAY_FLAG_OFFSET] > 0
	}

	async #isTunedTo({ key }) {
		const slot = await this.#ask(ResponseCodes.ChannelInfo, 'GetChannel', SLOT)
		return Buffer.from(slot.secret ?? []).equals(key)
	}

	/** Resolves with the reply of the wanted code (any, if undefined) or the radio's error. */
	#ask(wanted, command, ...fields) {
		this.#codec[`sendCommand${command}`](...fields)
		return this.#replies.next(
			({ code }) =>
				code < FIRST_PUSH_CODE &&
				(code === (wanted ?? code) || code === ResponseCodes.Err),
		)
	}

	#handle(message) {
		if (this.#replies.offer(message) || !this.#plan) return
		const { code, publicKey } = message
		if (code === PushCodes.MsgWaiting) this.#heard.followUp(() => this.check())
		if (code === PushCodes.NewAdvert) this.#handleAdvert(message)
		if (code === PushCodes.Advert) {
			this.#heard.followUp(() => this.#fetchAdvert(publicKey))
		}
	}

	async #fetchAdvert(publicKey) {
		const command = Uint8Array.of(GET_CONTACT_BY_KEY, ...publicKey)
		this.#codec.sendToRadioFrame(command)
		this.#handleAdvert(
			await this.#replies.next(({ code }) =>
				[ResponseCodes.Contact, ResponseCodes.Err].includes(code),
			),
		)
	}

	/** A channel message names its sender only in its text, so the name is the id. */
	#handleText({ channelIdx, txtType, senderTimestamp, text: line }) {
		if (!this.#plan || channelIdx !== SLOT || txtType !== TxtTypes.Plain) return
		const [, name = 'Unnamed', text = line] = /^(.+?): (.*)$/s.exec(line) ?? []
		if (this.#members.size < MAX_MEMBERS) this.#members.add(name)
		this.#heard.text({
			radioId: name,
			names: [name],
			packetId: senderTimestamp,
			text,
		})
	}

	/** Adverts belong to no channel, so a private one takes only its own writers'. */
	#handleAdvert({ type, advName, advLat, advLon }) {
		if (!this.#plan || type !== AdvType.Chat || !advName) return
		if (this.#plan.privateChannel && !this.#members.has(advName)) return
		this.#heard.position({
			radioId: advName,
			names: [advName],
			lat: advLat / 1e6,
			lon: advLon / 1e6,
		})
	}
}
