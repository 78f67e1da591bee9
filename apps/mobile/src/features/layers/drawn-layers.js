import { shallow } from 'zustand/shallow'
import { createStore } from 'zustand/vanilla'
import { inDrawOrder } from '@core/maps/draw-order'
import { canDraw, pickable } from './describe-layer'
import { phoneSources, tileSource } from './layer-sources'

/** Follows the client's layers, and keeps `sources` the same array until the picture changes. */
export function createDrawnLayers({ layers, link }, onError) {
	const store = createStore(() => ({ sources: [] }))
	/** By layer id: `{ sources }`, and for a node's layer also `tiles` and `isLost`. */
	const known = new Map()
	let revision = 0

	function ofPhone(layer) {
		if (!known.has(layer.id)) {
			const entry = { sources: [] }
			known.set(layer.id, entry)
			phoneSources(layer).then((sources) => {
				entry.sources = sources
				update()
			}, onError)
		}
		return known.get(layer.id).sources
	}

	function ofNode(layer) {
		const { state } = link.store.getState()
		if (state === 'standalone' || state === 'refused') return []
		// While the link is down the last address stays, so the tiles on screen stay too.
		const tiles = state === 'connected' && layers.tileUrl(layer.id)
		const before = known.get(layer.id)
		const isLost = layer.reach === 'lost'
		// Under a new id, the map asks again for tiles that failed while their node was away.
		if (tiles && (before?.tiles !== tiles || (before.isLost && !isLost))) {
			const id = `${layer.id}-${++revision}`
			known.set(layer.id, {
				tiles,
				sources: [tileSource(layer, id, { tiles })],
			})
		}
		if (known.has(layer.id)) known.get(layer.id).isLost = isLost
		return known.get(layer.id)?.sources ?? []
	}

	function update() {
		const shown = pickable(layers.store.getState().layers).filter(
			(layer) => layer.shown && canDraw(layer),
		)
		for (const id of known.keys()) {
			if (!shown.some((layer) => layer.id === id)) known.delete(id)
		}
		const sources = inDrawOrder(shown).flatMap((layer) =>
			layer.location === 'phone' ? ofPhone(layer) : ofNode(layer),
		)
		if (!shallow(sources, store.getState().sources)) store.setState({ sources })
	}

	return {
		store,
		start() {
			update()
			const stops = [layers, link].map((part) => part.store.subscribe(update))
			return () => stops.forEach((stop) => stop())
		},
	}
}
