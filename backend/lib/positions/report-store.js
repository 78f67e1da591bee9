import { Contact } from '../../../src/positions/contact.js'
import {
	CATCH_UP_SECONDS,
	findGaps,
	thinOut,
} from '../../../src/positions/gaps.js'
import { isGuest, readHeader } from '../../../src/positions/report.js'
import { SteadyClock } from '../../../src/positions/steady-clock.js'

/** One fsync for the whole team this often spares a Pi's SD card. */
const FLUSH_EVERY_MS = 5000
/** With nothing new, only the running time is written, so ages survive a power cut. */
const CLOCK_EVERY_MS = 5 * 60_000
/** Ten times the largest team that the mesh is sized for. */
export const MAX_DEVICES = 2000

const SCHEMA = `
	CREATE TABLE IF NOT EXISTS position_reports (
		device TEXT NOT NULL,
		stamp INTEGER NOT NULL,
		sealed BLOB NOT NULL,
		PRIMARY KEY (device, stamp)
	) WITHOUT ROWID;
	CREATE TABLE IF NOT EXISTS position_contacts (
		device TEXT PRIMARY KEY,
		heard_at REAL NOT NULL,
		sealed BLOB NOT NULL
	) WITHOUT ROWID;
	CREATE TABLE IF NOT EXISTS position_clock (
		id INTEGER PRIMARY KEY CHECK (id = 0),
		time REAL NOT NULL,
		wall REAL NOT NULL
	)`

const QUERIES = {
	addReport: 'INSERT OR IGNORE INTO position_reports VALUES (?, ?, ?)',
	trim: 'DELETE FROM position_reports WHERE device = ? AND stamp < ?',
	stamps: 'SELECT stamp FROM position_reports WHERE device = ?',
	has: 'SELECT 1 FROM position_reports WHERE device = ? AND stamp = ?',
	between:
		'SELECT stamp, sealed FROM position_reports WHERE device = ? AND stamp > ? AND stamp < ?',
	contacts: 'SELECT device, heard_at AS heardAt, sealed FROM position_contacts',
	setContact: 'REPLACE INTO position_contacts VALUES (?, ?, ?)',
	dropContact: 'DELETE FROM position_contacts WHERE device = ?',
	clock: 'SELECT time, wall FROM position_clock',
	setClock: 'REPLACE INTO position_clock VALUES (0, :time, :wall)',
}

/**
 * The last three hours of each device's sealed reports, counted back from its
 * newest, however long ago that was. Only the newest is held in memory.
 */
export class ReportStore {
	#db
	#log
	#sql
	#steady
	/** Per device id: `{ contact, sealed }` of the newest report. */
	#newest = new Map()
	/** Per device id: the reports not yet on disk, by stamp. */
	#unwritten = new Map()
	#dropped = new Set()

	constructor({ db, clock, log }) {
		this.#db = db
		this.#log = log
		db.exec(SCHEMA)
		this.#sql = Object.fromEntries(
			Object.entries(QUERIES).map(([name, sql]) => [name, db.prepare(sql)]),
		)
		this.#steady = new SteadyClock({ clock, saved: this.#sql.clock.get() })
		for (const { device, heardAt, sealed } of this.#sql.contacts.all()) {
			const contact = new Contact()
			// A Pi has no clock of its own, so it cannot know how long it was off.
			contact.hear(readHeader(sealed).stamp, heardAt, true)
			this.#newest.set(device, { contact, sealed })
		}
		clock.every(FLUSH_EVERY_MS, () => this.#unwritten.size && this.flush())
		clock.every(CLOCK_EVERY_MS, () => this.flush())
	}

	deviceIds() {
		return [...this.#newest.keys()]
	}

	/** `{ deviceId, stamp, sealed, ageMs, ageIsFloor }`, or undefined for a device never heard. */
	newest(deviceId) {
		const held = this.#newest.get(deviceId)
		return held && this.#aged(deviceId, held.contact.stamp, held.sealed)
	}

	/** Says what the report was to this node: 'newest', 'earlier', 'better_age' or 'known'. */
	add(bytes, { ageMs, ageIsFloor }) {
		const { deviceId, stamp } = readHeader(bytes)
		const held = this.#newest.get(deviceId) ?? this.#admit(deviceId)
		const wasFloor = held.contact.ageIsFloor
		const isNewest = held.contact.hear(
			stamp,
			this.#steady.now() - ageMs,
			ageIsFloor,
		)
		if (!isNewest && !this.#lacks(deviceId, stamp, held.contact)) {
			return wasFloor && !held.contact.ageIsFloor ? 'better_age' : 'known'
		}
		// A copy, or a view would keep its whole frame alive.
		const sealed = Uint8Array.from(bytes)
		if (isNewest) held.sealed = sealed
		if (!this.#unwritten.has(deviceId)) this.#unwritten.set(deviceId, new Map())
		this.#unwritten.get(deviceId).set(stamp, sealed)
		return isNewest ? 'newest' : 'earlier'
	}

	gaps(deviceId) {
		const held = this.#newest.get(deviceId)
		if (!held) return []
		const stamps = [
			...this.#sql.stamps.pluck().all(deviceId),
			...(this.#unwritten.get(deviceId)?.keys() ?? []),
		].sort((a, b) => a - b)
		return findGaps(stamps, held.contact.stamp - CATCH_UP_SECONDS)
	}

	/** What this node has inside some gaps, thinned out, newest first. */
	fill(deviceId, gaps) {
		if (!gaps.length || !this.#newest.has(deviceId)) return []
		const unwritten = [...(this.#unwritten.get(deviceId) ?? [])]
		const reports = [
			...this.#sql.between.all(deviceId, gaps[0][0], gaps.at(-1)[1]),
			...unwritten.map(([stamp, sealed]) => ({ stamp, sealed })),
		]
			.filter(({ stamp }) =>
				gaps.some(([from, to]) => stamp > from && stamp < to),
			)
			.sort((a, b) => a.stamp - b.stamp)
		return thinOut(reports)
			.map(({ stamp, sealed }) => this.#aged(deviceId, stamp, sealed))
			.reverse()
	}

	/** On a full disk, live positions still flow and only their history is lost. */
	flush() {
		if (!this.#newest.size) return
		try {
			this.#db.transaction(() => this.#write())()
			this.#dropped.clear()
		} catch (error) {
			this.#log.warn(`Trails could not be stored: ${error.message}`)
		}
		this.#unwritten.clear()
	}

	erase() {
		this.#newest.clear()
		this.#unwritten.clear()
		this.#db.exec('DELETE FROM position_reports; DELETE FROM position_contacts')
	}

	#write() {
		for (const deviceId of this.#dropped) {
			this.#sql.trim.run(deviceId, Infinity)
			this.#sql.dropContact.run(deviceId)
		}
		for (const [deviceId, reports] of this.#unwritten) {
			const { contact, sealed } = this.#newest.get(deviceId)
			for (const report of reports) this.#sql.addReport.run(deviceId, ...report)
			this.#sql.trim.run(deviceId, contact.stamp - CATCH_UP_SECONDS)
			this.#sql.setContact.run(deviceId, contact.heardAt, sealed)
		}
		this.#sql.setClock.run(this.#steady.snapshot())
	}

	#lacks(deviceId, stamp, contact) {
		return (
			stamp < contact.stamp &&
			stamp >= contact.stamp - CATCH_UP_SECONDS &&
			!this.#unwritten.get(deviceId)?.has(stamp) &&
			!this.#sql.has.get(deviceId, stamp)
		)
	}

	#aged(deviceId, stamp, sealed) {
		const { contact } = this.#newest.get(deviceId)
		const ageMs = contact.ageMs(this.#steady.now(), stamp)
		return { deviceId, stamp, sealed, ageMs, ageIsFloor: contact.ageIsFloor }
	}

	/** When full, the longest-silent guest makes room, so a busy TAK network cannot push out a lost searcher. */
	#admit(deviceId) {
		if (this.#newest.size >= MAX_DEVICES) {
			const heardAt = (id) => this.#newest.get(id).contact.heardAt
			const guests = this.deviceIds().filter(isGuest)
			const oldest = (guests.length ? guests : this.deviceIds()).reduce(
				(a, b) => (heardAt(b) < heardAt(a) ? b : a),
			)
			this.#newest.delete(oldest)
			this.#unwritten.delete(oldest)
			this.#dropped.add(oldest)
		}
		const held = { contact: new Contact() }
		this.#newest.set(deviceId, held)
		return held
	}
}
