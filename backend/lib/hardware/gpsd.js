import { connect } from 'node:net'
import * as v from 'valibot'

const WATCH = '?WATCH={"enable":true,"json":true};\n'
const REDIAL_MS = 5000
/** A receiver reports every second; after this much silence its last word is void. */
const REPORT_LIFE_MS = 15_000
/** gpsd's longest line, a sky view, is about 10 KB. */
const MAX_LINE_LENGTH = 64 * 1024
const MODE_2D_FIX = 2

const within = (limit) =>
	v.optional(v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit)))

const gpsdLine = v.pipe(
	v.string(),
	v.parseJson(),
	v.variant('class', [
		v.object({
			class: v.literal('TPV'),
			mode: v.number(),
			lat: within(90),
			lon: within(180),
			time: v.optional(v.string()),
		}),
		v.object({ class: v.pipe(v.string(), v.notValue('TPV')) }),
	]),
)

/** One line of gpsd's JSON protocol, or undefined for garbage. */
export function parseGpsdLine(line) {
	const { success, output } = v.safeParse(gpsdLine, line)
	return success ? output : undefined
}

/** Follows a gpsd, redialling for as long as it is away. */
export class GpsdReader {
	#address
	#clock
	#socket
	#cancelRedial
	#closed = false
	#unfinishedLine = ''
	#report
	#dropped = 0
	/** Whether a gpsd is at the other end, with or without a receiver. */
	answering = false

	constructor({ address, clock }) {
		this.#address = address
		this.#clock = clock
		this.#dial()
	}

	reading() {
		const fix = this.#fix()
		return {
			gps: fix ? 'fix' : this.#freshReport() ? 'no_fix' : null,
			lat: fix?.lat ?? null,
			lon: fix?.lon ?? null,
			gpsDropped: this.#dropped,
		}
	}

	time() {
		const fix = this.#fix()
		const time = Date.parse(fix?.time)
		if (Number.isNaN(time)) return undefined
		return time + Math.round(this.#clock.monotonic() - fix.heardAt)
	}

	close() {
		this.#closed = true
		this.#cancelRedial?.()
		this.#socket.destroy()
	}

	#freshReport() {
		const age = this.#clock.monotonic() - this.#report?.heardAt
		return age < REPORT_LIFE_MS ? this.#report : undefined
	}

	#fix() {
		const report = this.#freshReport()
		const placed = report?.lat !== undefined && report.lon !== undefined
		return placed && report.mode >= MODE_2D_FIX ? report : undefined
	}

	#dial() {
		this.#unfinishedLine = ''
		this.#socket = connect({ ...this.#address, keepAlive: true })
			.setEncoding('utf8')
			.on('data', (text) => this.#receive(text))
			.on('error', () => {})
			.on('close', () => {
				this.answering = false
				if (this.#closed) return
				this.#cancelRedial = this.#clock.after(REDIAL_MS, () => this.#dial())
			})
		this.#socket.write(WATCH)
	}

	#receive(text) {
		const lines = (this.#unfinishedLine + text).split('\n')
		this.#unfinishedLine = lines.pop()
		if (this.#unfinishedLine.length > MAX_LINE_LENGTH) {
			this.#unfinishedLine = ''
			this.#dropped++
		}
		for (const line of lines) {
			const message = parseGpsdLine(line)
			if (!message) this.#dropped++
			else this.answering = true
			if (message?.class === 'TPV') {
				this.#report = { ...message, heardAt: this.#clock.monotonic() }
			}
		}
	}
}
