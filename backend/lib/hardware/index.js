import EventEmitter from 'eventemitter3'

const POLL_MS = 5000
/** A source that has missed this many polls is unknown again. */
const MISSED_POLLS = 3

const UNKNOWN = Object.freeze({
	gps: null,
	lat: null,
	lon: null,
	gpsDropped: 0,
	halow: null,
	rssiDbm: null,
	batteryPct: null,
	batteryVolts: null,
	charging: null,
	storageFreeMb: null,
})

/**
 * Polls the sources `{ read, everyMs? }` that `options.hardware(context)` gives, each on its own, so
 * one that hangs delays nothing else. Without that option every reading is null.
 */
export async function createHardware(context) {
	const { clock, options } = context
	const hardware = options.hardware?.(context) ?? { sources: [] }
	const events = new EventEmitter()
	const sources = hardware.sources.map((source) => ({
		everyMs: POLL_MS,
		...source,
	}))

	async function poll(source) {
		if (source.busy) return
		source.busy = true
		source.values = await source.read().catch(() => undefined)
		source.readAt = clock.monotonic()
		source.busy = false
		events.emit('reading')
	}

	for (const source of sources) {
		poll(source)
		clock.every(source.everyMs, () => poll(source))
	}

	const isFresh = ({ readAt, everyMs }) =>
		clock.monotonic() - readAt < MISSED_POLLS * everyMs

	return {
		events,
		simulated: hardware.simulated ?? false,
		readings: () =>
			Object.assign(
				{ ...UNKNOWN },
				...sources.filter(isFresh).map(({ values }) => values),
			),
		/** Wall time by the GPS, or undefined without a fix. */
		gpsTime: () => hardware.gpsTime?.(),
		close() {
			events.removeAllListeners()
			hardware.close?.()
		},
	}
}
