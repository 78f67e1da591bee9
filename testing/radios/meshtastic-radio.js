import { create, fromBinary, toBinary } from '@bufbuild/protobuf'
import { Admin, Channel, Config, Mesh, Portnums } from '@meshtastic/protobufs'
import { StandInRadio } from './stand-in-radio.js'

const { PortNum } = Portnums
const BROADCAST = 0xffffffff

const bytesOf = (schema, fields) => toBinary(schema, create(schema, fields))

/** Every frame is made and read by Meshtastic's own published protobuf definitions. */
export class MeshtasticRadio extends StandInRadio {
	lora = {
		usePreset: true,
		modemPreset: Config.Config_LoRaConfig_ModemPreset.MEDIUM_FAST,
		region: Config.Config_LoRaConfig_RegionCode.US,
		hopLimit: 4,
		txEnabled: true,
		txPower: 27,
	}
	device = { tzdef: 'UTC0' }
	channels = Array.from({ length: 8 }, (_, index) =>
		index === 0
			? {
					index,
					role: Channel.Channel_Role.PRIMARY,
					settings: { name: '', psk: Uint8Array.of(1) },
				}
			: { index, role: Channel.Channel_Role.DISABLED },
	)
	/** Every packet that was not addressed to the radio itself. */
	airPackets = []
	/** Packets heard while no client was there, handed over after its configuration. */
	kept = []
	commits = 0
	#packetId = 1

	constructor({ nodeNumber = 0x0a0b0c0d } = {}) {
		super()
		this.nodeNumber = nodeNumber
	}

	get channelKey() {
		return Buffer.from(this.channels[0].settings.psk)
	}

	textPacket(from, text, fields) {
		const payload = Buffer.from(text)
		return this.#packet(from, PortNum.TEXT_MESSAGE_APP, payload, fields)
	}

	positionPacket(from, { lat, lon, precisionBits }) {
		const payload = bytesOf(Mesh.PositionSchema, {
			latitudeI: Math.round(lat * 1e7),
			longitudeI: Math.round(lon * 1e7),
			precisionBits,
		})
		return this.#packet(from, PortNum.POSITION_APP, payload)
	}

	hear(packet) {
		this.#send('packet', packet)
	}

	hearName(from, longName, shortName) {
		const payload = bytesOf(Mesh.UserSchema, { longName, shortName })
		this.hear(this.#packet(from, PortNum.NODEINFO_APP, payload))
	}

	consume(bytes) {
		for (;;) {
			const start = bytes.indexOf(0x94)
			if (start < 0) return Buffer.alloc(0)
			if (bytes.length < start + 4) return bytes
			const end = start + 4 + bytes.readUInt16BE(start + 2)
			if (bytes.length < end) return bytes
			const { payloadVariant } = fromBinary(
				Mesh.ToRadioSchema,
				bytes.subarray(start + 4, end),
			)
			if (payloadVariant.case === 'wantConfigId') {
				this.#sendConfiguration(payloadVariant.value)
			} else this.#take(payloadVariant.value)
			bytes = bytes.subarray(end)
		}
	}

	#packet(from, portnum, payload, fields) {
		return {
			from,
			to: BROADCAST,
			id: this.#packetId++,
			payloadVariant: { case: 'decoded', value: { portnum, payload } },
			...fields,
		}
	}

	#sendConfiguration(id) {
		this.write('\x1b[32mINFO \x1b[0m| Client wants config\r\n')
		this.#send('myInfo', { myNodeNum: this.nodeNumber })
		this.#send('metadata', { firmwareVersion: '2.7.18' })
		for (const channel of this.channels) this.#send('channel', channel)
		for (const name of ['device', 'position', 'lora']) {
			const payloadVariant = { case: name, value: this[name] ?? {} }
			this.#send('config', { payloadVariant })
		}
		this.#send('configCompleteId', id)
		for (const packet of this.kept.splice(0)) this.hear(packet)
	}

	#take(packet) {
		const { portnum, payload, wantResponse } = packet.payloadVariant.value
		if (packet.to !== this.nodeNumber) {
			this.airPackets.push(packet)
			this.transmitted.push(Buffer.from(payload).toString())
			for (const other of this.inRange) {
				other.hear({ ...packet, from: this.nodeNumber })
			}
			return
		}
		if (portnum !== PortNum.ADMIN_APP) return
		this.#administer(
			fromBinary(Admin.AdminMessageSchema, payload).payloadVariant,
		)
		if (!wantResponse) return
		const reply = this.#packet(this.nodeNumber, portnum, new Uint8Array())
		reply.payloadVariant.value.requestId = packet.id
		this.hear(reply)
	}

	#administer({ case: command, value }) {
		if (command === 'commitEditSettings') this.commits++
		if (this.ignoresSettings) return
		if (command === 'setChannel') this.channels[value.index] = value
		// As in the firmware, a section is replaced whole.
		if (command === 'setConfig') {
			this[value.payloadVariant.case] = value.payloadVariant.value
		}
	}

	reboot() {
		this.#send('rebooted', true)
	}

	#send(kind, value) {
		const body = bytesOf(Mesh.FromRadioSchema, {
			payloadVariant: { case: kind, value },
		})
		this.write(
			Uint8Array.of(0x94, 0xc3, body.length >> 8, body.length, ...body),
		)
	}
}
