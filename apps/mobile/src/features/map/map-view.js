import { MAX_LATITUDE } from '@core/geo/mercator'
import { viewBounds } from '@core/scene/viewport'

/** Tiles are 256 pixels and the map's world is 512, so tile levels are one higher. */
const TILE_LEVEL_OFFSET = 1

let camera = null
let pendingBox = null

/** Lets other screens reach the map's camera while it exists. */
export function shareCamera(next) {
	camera = next
	if (pendingBox) camera.showBox(...pendingBox)
	pendingBox = null
	return () => {
		if (camera === next) camera = null
	}
}

/** What the map shows, as `{ bbox, zoom }` with a tile level for the zoom. */
export function currentView() {
	if (!camera?.view.width)
		return { bbox: [-180, -MAX_LATITUDE, 180, MAX_LATITUDE], zoom: 0 }
	return {
		bbox: viewBounds(camera.view),
		zoom: camera.view.zoom + TILE_LEVEL_OFFSET,
	}
}

export function zoomToBox(bbox, { minZoom = 0 } = {}) {
	const request = [bbox, { minZoom: minZoom - TILE_LEVEL_OFFSET }]
	if (camera) camera.showBox(...request)
	else pendingBox = request
}
