import { createHash } from 'node:crypto'
import { Constants } from '@liamcottle/meshcore.js'
import { StandInRadio } from './stand-in-radio.js'

const { AdvType, CommandCodes, ErrorCodes, PushCodes, ResponseCodes } =
	Constants
const GET_CONTACT_BY_KEY = 30

const padded = (text, length) => Buffer.concat([Buffer.from(text)], length)
const int32 = (value) => Buffer.from(Int32Array.of(value).buffer)

/** Frames are laid out as MeshCore's companion firmware lays them out. */
export class MeshcoreRadio extends StandInRadio {
	channel = {
		name: 'Public',
		key: Buffer.from('izOH6cXN6mrJ5e26oRXNcg==', 'base64'),
	}
	/** Frequency, bandwidth, spreading factor and coding rate. */
	parameters = Buffer.concat([int32(910525), int32(62500), Buffer.of(7, 5)])
	relays = true
	/** The code of every command that it was given. */
	commands = []
	#messages = []
	#contacts = new Map()
	#seconds = 1_800_000_000

	constructor({ name = 'Gateway' } = {}) {
		super()
		this.name = name
	}

	get channelKey() {
		return this.channel.key
	}

	hearText(name, text, { slot = 0, seconds = this.#seconds++ } = {}) {
		this.#messages.push([
			[ResponseCodes.ChannelMsgRecv, slot, 0xff, 0],
			int32(seconds),
			`${name}: ${text}`,
		])
		this.#send([PushCodes.MsgWaiting])
	}

	hearAdvert(name, { lat, lon, type = AdvType.Chat }) {
		const publicKey = createHash('sha256').update(name).digest()
		this.#contacts.set(publicKey.toString('hex'), [
			publicKey,
			[type, 0, 0xff],
			Buffer.alloc(64),
			padded(name, 32),
			...[this.#seconds, lat * 1e6, lon * 1e6, this.#seconds].map((value) =>
				int32(Math.round(value)),
			),
		])
		this.#send([PushCodes.Advert], publicKey)
	}

	consume(bytes) {
		for (;;) {
			const start = bytes.indexOf('<')
			if (start < 0 || bytes.length < start + 3) return bytes
			const end = start + 3 + bytes.readUInt16LE(start + 1)
			if (bytes.length < end) return bytes
			this.commands.push(bytes[start + 3])
			this.#send(...this.#answer(bytes.subarray(start + 3, end)))
			bytes = bytes.subarray(end)
		}
	}

	#answer(frame) {
		const ok = [[ResponseCodes.Ok]]
		switch (frame[0]) {
			case CommandCodes.DeviceQuery:
				return [
					[ResponseCodes.DeviceInfo, 9, 175, 40],
					int32(0),
					padded('15 Feb 2026', 12),
					padded('Stand-in', 40),
					padded('v1.13.0', 20),
					[Number(this.relays)],
				]
			case CommandCodes.AppStart:
				return [
					[ResponseCodes.SelfInfo, AdvType.Chat, 22, 22],
					Buffer.alloc(32 + 8 + 4),
					this.parameters,
					this.name,
				]
			case CommandCodes.SetRadioParams:
				if (this.ignoresSettings) return ok
				this.parameters = frame.subarray(1, 11)
				this.relays = Boolean(frame[11])
				return ok
			case CommandCodes.GetChannel:
				return [
					[ResponseCodes.ChannelInfo, frame[1]],
					padded(this.channel.name, 32),
					this.channel.key,
				]
			case CommandCodes.SetChannel:
				if (this.ignoresSettings || frame.length !== 2 + 32 + 16) return ok
				this.channel = {
					name: frame.toString('utf8', 2, frame.indexOf(0, 2)),
					key: frame.subarray(34),
				}
				return ok
			case CommandCodes.SendChannelTxtMsg: {
				const text = frame.toString('utf8', 7)
				this.transmitted.push(text)
				for (const other of this.inRange) other.hearText(this.name, text)
				return ok
			}
			case CommandCodes.SyncNextMessage:
				return this.#messages.shift() ?? [[ResponseCodes.NoMoreMessages]]
			case GET_CONTACT_BY_KEY:
				return [
					[ResponseCodes.Contact],
					...this.#contacts.get(frame.toString('hex', 1)),
				]
			default:
				return [[ResponseCodes.Err, ErrorCodes.UnsupportedCmd]]
		}
	}

	#send(...parts) {
		const body = Buffer.concat(parts.map((part) => Buffer.from(part)))
		this.write(Uint8Array.of(0x3e, body.length, 0, ...body))
	}
}
