import EventEmitter from 'eventemitter3'
import { concatUint8Arrays } from 'uint8array-extras'
import { ProtocolError } from '../../../src/errors.js'
import { isReportSized, readHeader } from '../../../src/positions/report.js'
import { STILL_INTERVAL_MS } from '../../../src/positions/rules.js'
import { sealGuest } from './guests.js'
import { createPhoneFeed } from './phone-feed.js'
import { ReportStore } from './report-store.js'
import { TrailExchange } from './trail-exchange.js'

/** The first byte of a live report on the mesh. TrailExchange has the other values. */
const LIVE = 0
const FRESH = { ageMs: 0, ageIsFloor: false }
const REPLACEMENT_SLOTS = 256
/** Catch-up comes in bursts, which are offered onwards together. */
const OFFER_AFTER_MS = 500
const SILENT_AFTER_MS = STILL_INTERVAL_MS * 1.5

/** Relays sealed positions and keeps each device's last trail. Emits 'report' for bridges. */
export async function createPositions(context) {
	const { clock, crypto, mesh, phones, team } = context
	const service = new EventEmitter()
	const store = new ReportStore(context)
	const feed = createPhoneFeed({ clock, phones, store })
	const exchange = new TrailExchange({ context, store, absorb })
	/** Devices reported from here, and the slot in which a newer report replaces a queued one. */
	const slots = new Map()
	/** Devices whose trail has grown, and the neighbour that need not be told. */
	const grown = new Map()

	function takeLive(sealed) {
		if (store.add(sealed, FRESH) !== 'newest') return false
		const { deviceId } = readHeader(sealed)
		feed.sendLive(deviceId)
		service.emit('report', store.newest(deviceId))
		return true
	}

	function slotFor(deviceId) {
		if (!slots.has(deviceId)) {
			const taken = new Set(slots.values())
			let slot = 0
			while (taken.has(slot)) slot++
			slots.set(deviceId, slot < REPLACEMENT_SLOTS ? slot : undefined)
		}
		return slots.get(deviceId)
	}

	function originate(sealed) {
		if (!takeLive(sealed)) return false
		mesh.broadcast(
			'positions',
			concatUint8Arrays([Uint8Array.of(LIVE), sealed]),
			{
				replaces: slotFor(readHeader(sealed).deviceId),
			},
		)
		return true
	}

	function absorb(reports, neighbourId) {
		for (const [sealed, ageSeconds, ageIsFloor] of reports) {
			const outcome = store.add(sealed, {
				ageMs: ageSeconds * 1000,
				ageIsFloor,
			})
			if (outcome === 'known') continue
			const { deviceId } = readHeader(sealed)
			if (!grown.size) clock.after(OFFER_AFTER_MS, offerGrown)
			const fromSeveral =
				grown.has(deviceId) && grown.get(deviceId) !== neighbourId
			grown.set(deviceId, fromSeveral ? undefined : neighbourId)
			if (outcome === 'newest') service.emit('report', store.newest(deviceId))
		}
	}

	function offerGrown() {
		const deviceIds = [...grown.keys()]
		feed.offer(deviceIds)
		for (const { id } of mesh.neighbours()) {
			exchange.offer(
				id,
				deviceIds.filter((deviceId) => grown.get(deviceId) !== id),
			)
		}
		grown.clear()
	}

	function offerToNeighbours(deviceIds) {
		for (const { id } of mesh.neighbours()) exchange.offer(id, deviceIds)
	}

	function checkSender(phone, sealed) {
		if (readHeader(sealed).deviceId !== phone.deviceId) {
			throw new ProtocolError('A phone may report only its own position')
		}
	}

	phones.handle('position', (phone, { report }) => {
		checkSender(phone, report)
		originate(report)
	})
	phones.handle('position_backlog', (phone, { reports }) => {
		for (const [sealed] of reports) checkSender(phone, sealed)
		absorb(reports)
		return {}
	})
	mesh.onMessage('positions', (bytes, { from }) => {
		if (bytes[0] !== LIVE) exchange.receive(bytes, from)
		else if (isReportSized(bytes.subarray(1))) takeLive(bytes.subarray(1))
	})

	// No later report will make up for a last one that a route change dropped,
	// and that one says where to search. So each node repeats it once.
	clock.every(SILENT_AFTER_MS, () => {
		const silent = store.deviceIds().filter((deviceId) => {
			const periods = Math.floor(store.newest(deviceId).ageMs / SILENT_AFTER_MS)
			return periods === 1
		})
		for (const deviceId of silent) slots.delete(deviceId)
		offerToNeighbours(silent)
	})
	team.on('change', () => offerToNeighbours(store.deviceIds()))
	team.on('erase', () => store.erase())

	return Object.assign(service, {
		latest: () => store.deviceIds().map((deviceId) => store.newest(deviceId)),
		inject(keys, guest) {
			const sealed = sealGuest({ crypto, clock, store, keys, guest })
			return Boolean(sealed) && originate(sealed)
		},
		close: () => store.flush(),
	})
}
