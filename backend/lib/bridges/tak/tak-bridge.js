import * as v from 'valibot'
import { openReport } from '../../../../src/positions/report.js'
import { STALE_AFTER_MS } from '../../../../src/positions/rules.js'
import { TEAM_COLORS } from '../../../../src/profile/fields.js'
import { openEnvelope } from '../../../../src/protocol/envelope.js'
import { memberBodySchema } from '../../../../src/roster/member-body.js'
import { createGuestGate } from '../guest-gate.js'
import { openTakSocket } from './tak-socket.js'

const RETRY_MS = 10_000
/** TAK has a fixed list of team colours, which lacks these two of ours. */
const TAK_COLOR_FOR = { Pink: 'Magenta', Olive: 'Dark Green' }
const TAK_DEFAULT_COLOR = 'Cyan'

function takColor(hex) {
	const name = TEAM_COLORS.find((color) => color.hex === hex)?.name
	return TAK_COLOR_FOR[name] ?? name ?? TAK_DEFAULT_COLOR
}

/** Team positions out as Cursor-on-Target, and friendly ones in. */
export class TakBridge {
	#context
	#now
	#onChange
	#admit
	/** Marks our own events, from this node or any other of the mesh, so none comes back in. */
	#uidPrefix
	#wanted = false
	#keys = null
	#cot
	#socket
	#opening = false
	#failed = false
	#cancelRetries
	#members = new Map()
	#dropped = 0

	constructor({ context, now, onChange }) {
		this.#context = context
		this.#now = now
		this.#onChange = onChange
		this.#admit = createGuestGate(context)
		this.#uidPrefix = `mesh-team.${context.identity.meshId}.`
		context.positions.on('report', (report) => this.#send(report))
		context.envelopes.on('added', (rows) => {
			if (this.#keys) this.#learnMembers(rows)
		})
	}

	status() {
		const { tak } = this.#context.options
		return {
			takState: this.#state(),
			takAddress: tak && this.#wanted ? `${tak.host}:${tak.port}` : null,
			takDropped: this.#dropped,
		}
	}

	apply({ takBridge }, keys) {
		const { clock, envelopes, options } = this.#context
		const usable = takBridge && options.tak ? keys : null
		this.#wanted = takBridge
		if (usable?.keyId === this.#keys?.keyId) return
		this.close()
		this.#keys = usable
		if (!usable) return
		this.#learnMembers(envelopes.ofKind('member'))
		this.#cancelRetries = clock.every(RETRY_MS, () => {
			if (this.#failed || this.#socket?.isOutdated()) this.#open()
		})
		this.#open()
	}

	close() {
		this.#keys = null
		this.#failed = false
		this.#members.clear()
		this.#cancelRetries?.()
		this.#closeSocket()
	}

	#state() {
		if (!this.#wanted) return 'off'
		if (!this.#context.options.tak) return 'no_address'
		if (!this.#keys) return 'needs_key'
		if (this.#failed) return 'failed'
		return this.#socket ? 'ready' : 'applying'
	}

	#closeSocket() {
		this.#socket?.close()
		this.#socket = undefined
	}

	async #open() {
		if (this.#opening) return
		const { options, positions } = this.#context
		this.#closeSocket()
		this.#opening = true
		try {
			// Loaded on first use: most nodes never bridge to TAK.
			this.#cot ??= await import('./cot.js')
			this.#socket = await openTakSocket({
				address: options.tak,
				nodeHost: options.host,
				onDatagram: (bytes) => this.#receive(bytes),
			})
		} catch (error) {
			return this.#fail(error)
		} finally {
			this.#opening = false
		}
		if (!this.#keys) return this.#closeSocket()
		this.#failed = false
		this.#onChange()
		for (const report of positions.latest()) this.#send(report)
	}

	#fail(error) {
		if (this.#failed || !this.#keys) return
		this.#failed = true
		this.#context.log.warn(`The TAK bridge has no network: ${error.message}`)
		this.#onChange()
	}

	#learnMembers(rows) {
		const { crypto } = this.#context
		for (const { kind, keyId, sender, bytes } of rows) {
			if (kind !== 'member' || keyId !== this.#keys.keyId) continue
			const body = openEnvelope(crypto, this.#keys, bytes)
			const { success, output } = v.safeParse(memberBodySchema, body)
			const outdated = this.#members.get(sender)?.revision > output?.revision
			if (success && !outdated) this.#members.set(sender, output)
		}
	}

	#send({ sealed, ageMs, ageIsFloor }) {
		if (!this.#socket || ageIsFloor) return
		const report = openReport(
			this.#context.crypto,
			this.#keys.positionKey,
			sealed,
		)
		if (!report?.fix || report.source === 'tak') return
		const fixAgeMs = ageMs + report.fixAgeMs
		if (fixAgeMs >= STALE_AFTER_MS) return

		const { deviceId, fix, callsign } = report
		const member = this.#members.get(deviceId)
		const time = this.#now() - fixAgeMs
		const event = this.#cot.encodeCotXml({
			...fix,
			uid: this.#uidPrefix + deviceId,
			callsign: callsign ?? member?.callsign ?? deviceId.slice(0, 6),
			teamColor: takColor(member?.color),
			time,
			// TAK greys the unit out when our own map does.
			stale: time + STALE_AFTER_MS,
		})
		this.#socket.send(event).catch((error) => this.#fail(error))
	}

	#receive(bytes) {
		const { unit, garbage } = this.#cot.readCot(bytes)
		if (garbage) this.#dropped++
		if (!unit || !this.#keys || unit.uid.startsWith(this.#uidPrefix)) return
		const { name = unit.uid, ...position } = unit
		const guest = { ...position, source: 'tak', callsign: name }
		if (!this.#admit(this.#keys, guest)) this.#dropped++
	}
}
