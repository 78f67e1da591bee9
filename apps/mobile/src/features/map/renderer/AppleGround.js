import { boundsOverlap } from '@core/geo/bounds'
import { MAX_LATITUDE } from '@core/geo/mercator'
import { MAP_COLORS } from '@core/scene/colors'
import { imageBounds } from '@core/scene/layers-in-sight'
import { viewBounds } from '@core/scene/viewport'
import { memo } from 'react'
import { Overlay, UrlTile } from 'react-native-maps'
import { overlaysOf } from './apple-overlays'
import { BORDERS, LAND } from './world-outline'

const CLEAR_TILE =
	'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAAC0lEQVR42mNgAAIAAAUAAen63NgAAAAASUVORK5CYII='
/** Past any zoom that MapKit asks for. */
const LAST_TILE_ZOOM = 25

/** In quarters, since MapKit draws each edge the short way round. */
const EVERYWHERE = {
	type: 'MultiPolygon',
	coordinates: [-180, -90, 0, 90].map((west) => [
		[
			[west, -MAX_LATITUDE],
			[west + 90, -MAX_LATITUDE],
			[west + 90, MAX_LATITUDE],
			[west, MAX_LATITUDE],
		],
	]),
}

const filled = (fill) => ({ fill, 'fill-opacity': 1, 'stroke-opacity': 0 })

/** Stops MapKit from drawing Apple's map, and so from fetching it. */
export function NoAppleMap() {
	// maximumNativeZ selects the library's own tile loader, which takes any URL.
	return (
		<UrlTile
			urlTemplate={CLEAR_TILE}
			maximumNativeZ={LAST_TILE_ZOOM}
			shouldReplaceMapContent
		/>
	)
}

export const AppleGround = memo(function AppleGround({ theme, showsOutline }) {
	const { land, water, border } = MAP_COLORS[theme]
	if (!showsOutline) return overlaysOf(EVERYWHERE, filled(land), 'ground')
	return [
		...overlaysOf(EVERYWHERE, filled(water), 'water'),
		...overlaysOf(LAND, filled(land), 'land'),
		...overlaysOf(BORDERS, { stroke: border, 'stroke-width': 1 }, 'borders'),
	]
})

export const coversView = (layer, view) =>
	layer.type === 'image' ||
	(layer.type === 'raster' &&
		view.zoom + 1 >= layer.minZoom &&
		boundsOverlap(layer.bbox, viewBounds(view)))

export const AppleLayer = memo(function AppleLayer({ layer }) {
	if (layer.type === 'raster') {
		return (
			<UrlTile
				urlTemplate={layer.tiles}
				tileSize={layer.tileSize}
				minimumZ={layer.minZoom}
				maximumNativeZ={layer.maxZoom}
				maximumZ={LAST_TILE_ZOOM}
			/>
		)
	}
	if (layer.type === 'image') {
		const [west, south, east, north] = imageBounds(layer)
		const northEastThenSouthWest = [
			[north, east],
			[south, west],
		]
		return (
			<Overlay
				image={{ uri: layer.url }}
				bounds={northEastThenSouthWest}
				opacity={layer.opacity}
			/>
		)
	}
	return layer.data.features.flatMap(({ geometry, properties }, i) =>
		overlaysOf(geometry, properties, i),
	)
})
