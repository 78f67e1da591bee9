import { boundsOf, boundsOverlap } from '../geo/bounds.js'
import { viewBounds } from './viewport.js'

/** Each is a texture, and a tiled .kmz has thousands. */
const MAX_IMAGES = 150
/** Each is a view. A .kmz may have thousands of these too. */
const MAX_PLACES = 100
/** Half a screen further each way, so a pan finds them ready. */
const nearbyBounds = (view) => viewBounds({ ...view, zoom: view.zoom - 1 })

export const imageBounds = ({ corners }) =>
	boundsOf(corners.map(([lon, lat]) => ({ lat, lon })))

/** The user's map layers without the images that are out of sight, or not meant for this zoom. */
export function layersInSight(layers, view) {
	const box = nearbyBounds(view)
	let images = 0
	return layers.filter((layer) => {
		if (layer.type !== 'image') return true
		const { minZoom = 0, maxZoom = Infinity } = layer
		return (
			view.zoom >= minZoom &&
			view.zoom < maxZoom &&
			boundsOverlap(imageBounds(layer), box) &&
			++images <= MAX_IMAGES
		)
	})
}

/** The imported points on screen, evenly thinned, as `{ id, lat, lon, name, color }`. */
export function placesInSight(layers, view) {
	const box = viewBounds(view)
	const places = []
	for (const layer of layers) {
		layer.data?.features.forEach(({ geometry, properties }, i) => {
			if (geometry?.type !== 'Point') return
			const [lon, lat] = geometry.coordinates
			if (!boundsOverlap(box, [lon, lat, lon, lat])) return
			places.push({
				id: `${layer.id}/${i}`,
				lat,
				lon,
				name: properties?.name,
				color: properties?.['icon-color'],
			})
		})
	}
	const step = Math.ceil(places.length / MAX_PLACES)
	return places.filter((_, i) => i % step === 0)
}
