import { MAP_COLORS } from '@core/scene/colors'
import { GRID_FROM_ZOOM } from '@core/scene/grid'
import { IMPORTED_LOOK } from './imported-look'
import { BORDERS, LAND } from './world-outline'

// No layer here draws text or icons: those are pins, so the style needs no glyphs or sprites.

// Invisible layers. The user's map layers go between the two.
export const ABOVE_GRID = 'above-grid'
export const BELOW_SCENE = 'below-scene'

const isType = (...types) => [
	'match',
	['geometry-type'],
	types.flatMap((type) => [type, `Multi${type}`]),
	true,
	false,
]
const byZoom = (far, near) => [
	'interpolate',
	['linear'],
	['zoom'],
	GRID_FROM_ZOOM - 1,
	far,
	GRID_FROM_ZOOM,
	near,
]

function groundLayers(colors) {
	const outline = { maxzoom: GRID_FROM_ZOOM }
	return [
		{
			id: 'ground',
			type: 'background',
			paint: { 'background-color': byZoom(colors.water, colors.land) },
		},
		{
			...outline,
			id: 'land',
			type: 'fill',
			source: 'land',
			paint: { 'fill-color': colors.land },
		},
		{
			...outline,
			id: 'borders',
			type: 'line',
			source: 'borders',
			paint: { 'line-color': colors.border, 'line-opacity': byZoom(1, 0) },
		},
		...[ABOVE_GRID, BELOW_SCENE].map((id) => ({
			id,
			type: 'background',
			layout: { visibility: 'none' },
		})),
	]
}

function tileSource({ type, tiles, tileSize, minZoom, maxZoom, bbox }) {
	return {
		type,
		tiles: [tiles],
		...(type === 'raster' && { tileSize }),
		minzoom: minZoom,
		maxzoom: maxZoom,
		// MapLibre cannot take bounds that cross the antimeridian.
		...(bbox && bbox[0] < bbox[2] && { bounds: bbox }),
	}
}

function featureLayers(base, look) {
	return [
		{
			...base,
			id: `${base.id}/areas`,
			type: 'fill',
			filter: isType('Polygon'),
			paint: {
				'fill-color': look('fill'),
				'fill-opacity': look('fill-opacity'),
			},
		},
		{
			...base,
			id: `${base.id}/lines`,
			type: 'line',
			filter: isType('LineString', 'Polygon'),
			paint: {
				'line-color': look('stroke'),
				'line-width': look('stroke-width'),
				'line-opacity': look('stroke-opacity'),
			},
		},
		{
			...base,
			id: `${base.id}/points`,
			type: 'circle',
			filter: isType('Point'),
			paint: {
				'circle-color': look('icon-color'),
				'circle-radius': base['source-layer'] ? 3 : 4.5,
			},
		},
	]
}

function vectorLook(sourceLayer, colors) {
	const isWater = /water|ocean|river|lake/i.test(sourceLayer)
	const ink = isWater ? colors.water : colors.road
	const look = {
		...IMPORTED_LOOK,
		stroke: ink,
		fill: ink,
		'icon-color': ink,
		'stroke-width': 1.2,
		'fill-opacity': isWater ? 1 : 0.12,
	}
	return (property) => look[property]
}

/** By type, the source and the style layers for one of the user's map layers. */
const DRAWERS = {
	raster: (layer, base, colors) => [
		tileSource(layer),
		[
			{
				...base,
				type: 'raster',
				paint: { 'raster-brightness-max': colors.layerBrightness },
			},
		],
	],
	vector: (layer, base, colors) => [
		tileSource(layer),
		layer.sourceLayers.flatMap((name) =>
			featureLayers(
				{ ...base, id: `${base.id}/${name}`, 'source-layer': name },
				vectorLook(name, colors),
			),
		),
	],
	image: (
		{ url, corners, opacity = 1, minZoom = 0, maxZoom = 24 },
		base,
		colors,
	) => [
		{ type: 'image', url, coordinates: corners },
		[
			{
				...base,
				type: 'raster',
				minzoom: minZoom,
				maxzoom: maxZoom,
				paint: {
					'raster-opacity': opacity,
					'raster-fade-duration': 0,
					'raster-brightness-max': colors.layerBrightness,
				},
			},
		],
	],
	geojson: ({ data }, base) => [
		{ type: 'geojson', data },
		featureLayers(base, (property) => [
			'coalesce',
			['get', property],
			IMPORTED_LOOK[property],
		]),
	],
}

/** One of the user's map layers, as `{ id, source, styleLayers }`. */
export function drawLayer(layer, theme) {
	const id = `layer/${layer.id}`
	const [source, styleLayers] = DRAWERS[layer.type](
		layer,
		{ id, source: id },
		MAP_COLORS[theme],
	)
	return { id, source, styleLayers }
}

/** What lies beneath everything, for MapLibre on Android and in a browser. */
export const groundStyle = (theme) => ({
	version: 8,
	sources: {
		land: { type: 'geojson', data: LAND },
		borders: { type: 'geojson', data: BORDERS },
	},
	layers: groundLayers(MAP_COLORS[theme]),
})

/** The style layers that draw one of the scene's shapes from the source of that name. */
export function shapeLayers(name, theme) {
	const line = (id, paint, filter) => ({
		id: `${name}/${id}`,
		type: 'line',
		source: name,
		...(filter && { filter }),
		layout: { 'line-join': 'round' },
		paint: {
			'line-color': ['get', 'color'],
			'line-width': ['get', 'width'],
			'line-opacity': ['get', 'opacity'],
			...paint,
		},
	})
	const fill = {
		id: `${name}/fill`,
		type: 'fill',
		source: name,
		filter: ['has', 'fillOpacity'],
		paint: {
			'fill-color': ['get', 'color'],
			'fill-opacity': ['get', 'fillOpacity'],
		},
	}
	// A pale edge keeps a line readable over aerial imagery.
	const casing = line('casing', {
		'line-color': MAP_COLORS[theme].casing,
		'line-width': ['+', ['get', 'width'], 2],
		'line-opacity': ['*', ['get', 'opacity'], 0.6],
	})
	if (name === 'grid') return [line('line')]
	if (name === 'accuracy') return [fill, line('line')]
	if (name !== 'overlay') return [casing, line('line')]
	return [
		fill,
		casing,
		line('line', {}, ['!', ['has', 'dashed']]),
		line('dashes', { 'line-dasharray': [2, 1.2] }, ['has', 'dashed']),
	]
}
