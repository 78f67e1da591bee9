import { ZoneWatch } from './zone-watch.js'

/** Emits 'zone_exit' when this phone leaves a zone that asks for it. */
export function watchZones({ context, store }) {
	const { positions } = context.features
	/** By zone id: `{ shape, watch }`. */
	const watched = new Map()

	function alert(id) {
		const { name } = store.getState().zones.find((zone) => zone.id === id)
		context.emit('zone_exit', { id, name })
		context.notify(`You left ${name}`)
	}

	function matchZones({ zones }) {
		const shapes = new Map(
			zones
				.filter((zone) => zone.alertOnExit)
				.map((zone) => [zone.id, zone.points]),
		)
		for (const [id, { shape, watch }] of watched) {
			// A zone that is moved away from someone was not left by them.
			if (String(shapes.get(id)) === shape) continue
			watch.stop()
			watched.delete(id)
		}
		for (const [id, points] of shapes) {
			if (watched.has(id)) continue
			const watch = new ZoneWatch({
				clock: context.clock,
				points,
				fix: positions.store.getState().own,
				onExit: () => alert(id),
			})
			watched.set(id, { shape: String(points), watch })
		}
	}

	matchZones(store.getState())
	context.watch(store, matchZones)
	context.watch(positions.store, ({ own }) => {
		for (const { watch } of watched.values()) watch.noteFix(own)
	})
}
