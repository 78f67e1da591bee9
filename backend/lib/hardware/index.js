import EventEmitter from 'eventemitter3'

const POLL_MS = 5000
/** A source that has not answered for this long is unknown again. */
const READING_LIFE_MS = 4 * POLL_MS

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
 * Polls the sources that `options.hardware(context)` gives, each on its own, so
 * one that hangs delays nothing else. Without that option every reading is null.
 */
export async function createHardware(context) {
	const { clock, options } = context
	const hardware = options.hardware?.(context) ?? { sources: [] }
	const events = new EventEmitter()
	const sources = hardware.sources.map((read) => ({ read }))

	async function poll(source) {
		if (source.busy) return
		source.busy = true
		source.values = await source.read().catch(() => undefined)
		source.readAt = clock.monotonic()
		source.busy = false
		events.emit('reading')
	}

	if (sources.length > 0) {
		sources.forEach(poll)
		clock.every(POLL_MS, () => sources.forEach(poll))
	}

	return {
		events,
		simulated: hardware.simulated ?? false,
		readings: () =>
			Object.assign(
				{ ...UNKNOWN },
				...sources
					.filter(({ readAt }) => clock.monotonic() - readAt < READING_LIFE_MS)
					.map(({ values }) => values),
			),
		/** Wall time by the GPS, or undefined without a fix. */
		gpsTime: () => hardware.gpsTime?.(),
		close() {
			events.removeAllListeners()
			hardware.close?.()
		},
	}
}
