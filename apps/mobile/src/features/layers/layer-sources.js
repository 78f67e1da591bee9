import { encloseBoxes } from '@core/maps/boxes'
import { CONTENTS_FILE } from '@core/maps/layer-files'
import { boxOfRange } from '@core/maps/tile-grid'
import { layerFiles } from '@/platform/layer-files'

/** `access` is how this platform reaches the tiles: `{ tiles }` or `{ loadTile }`. */
export function tileSource(layer, id, access) {
	const { format, minZoom, maxZoom, attribution } = layer
	// Wider than the layer's own box where its overview zooms cover more ground.
	const bbox = encloseBoxes(layer.ranges.map(boxOfRange))
	const common = { id, ...access, minZoom, maxZoom, bbox, attribution }
	return format === 'pbf'
		? { ...common, type: 'vector', sourceLayers: layer.vectorLayers }
		: { ...common, type: 'raster', tileSize: layer.tileSize }
}

async function imageSource(id, overlay) {
	const { file, corners, opacity, minZoom, maxZoom } = overlay
	const url = await layerFiles.urlOf(id, file)
	return {
		...{ id: `${id}-${file}`, type: 'image', url, corners, opacity },
		...(minZoom && { minZoom }),
		...(maxZoom && { maxZoom }),
	}
}

/** What the map draws for a layer on this phone, bottom first. */
export async function phoneSources(layer) {
	const { id, format } = layer
	if (format !== 'kmz') return [tileSource(layer, id, layerFiles.tilesOf(id))]
	const { overlays, features } = await layerFiles.readJson(id, CONTENTS_FILE)
	const images = await Promise.all(overlays.map((one) => imageSource(id, one)))
	if (!features.length) return images
	const data = { type: 'FeatureCollection', features }
	return [...images, { id, type: 'geojson', data }]
}
