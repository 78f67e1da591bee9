import { SHAPE_NAMES } from '@core/scene/scene'
import { MAX_ZOOM, MIN_ZOOM, projectorFor } from '@core/scene/viewport'
import { addProtocol, Map as MapLibre, setWorkerUrl } from 'maplibre-gl'
import 'maplibre-gl/dist/maplibre-gl.css'
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react'
import { Pins } from '../pins/Pins'
import {
	ABOVE_GRID,
	drawLayer,
	groundStyle,
	shapeLayers,
} from './maplibre-style'

export const SHAPE_INTERVAL_MS = 80

const FILL = { position: 'absolute', inset: 0 }
const PIN_PLANE = {
	...FILL,
	overflow: 'hidden',
	pointerEvents: 'none',
	isolation: 'isolate',
}
const PROTOCOL = 'phone-tiles'

/** By layer id, the readers of layers that are stored in this browser. */
const tileLoaders = new Map()

setWorkerUrl('/maplibre/maplibre-gl-worker.mjs')
addProtocol(PROTOCOL, async ({ url }) => {
	const [id, ...zxy] = url.slice(`${PROTOCOL}://`.length).split('/')
	const bytes = await tileLoaders.get(decodeURIComponent(id))?.(
		...zxy.map(Number),
	)
	// On this status MapLibre scales the tile above instead.
	if (!bytes) throw Object.assign(new Error('No such tile'), { status: 404 })
	// It hands the buffer to its worker, so it gets a copy.
	return { data: new Uint8Array(bytes).buffer }
})

function withAddress(layer) {
	if (!layer.loadTile) return layer
	tileLoaders.set(layer.id, layer.loadTile)
	return {
		...layer,
		tiles: `${PROTOCOL}://${encodeURIComponent(layer.id)}/{z}/{x}/{y}`,
	}
}

function fullStyle({ scene, theme, layers }) {
	const style = groundStyle(theme)
	tileLoaders.clear()
	for (const layer of layers) {
		const { id, source, styleLayers } = drawLayer(withAddress(layer), theme)
		style.sources[id] = source
		style.layers.push(...styleLayers)
	}
	for (const name of SHAPE_NAMES) {
		style.sources[name] = {
			type: 'geojson',
			data: scene.shapes.getState()[name],
			maxzoom: MAX_ZOOM,
		}
		const index =
			name === 'grid'
				? style.layers.findIndex(({ id }) => id === ABOVE_GRID)
				: Infinity
		style.layers.splice(index, 0, ...shapeLayers(name, theme))
	}
	return style
}

const pointOf = ({ lngLat }) => ({ lat: lngLat.lat, lon: lngLat.wrap().lng })

function viewOf(map) {
	const { lat, lng } = map.getCenter().wrap()
	return { lat, lon: lng, zoom: map.getZoom(), bearing: map.getBearing() }
}

function createMap(container, { lat, lon, zoom, bearing }) {
	const map = new MapLibre({
		container,
		center: [lon, lat],
		zoom,
		bearing,
		minZoom: MIN_ZOOM,
		maxZoom: MAX_ZOOM,
		maxPitch: 0,
		attributionControl: false,
		// Only labels fade, and it would keep drawing frames after every change.
		fadeDuration: 0,
		// A gloved finger slips.
		clickTolerance: 6,
	})
	// Tiles that a layer lacks, or that a lost node cannot serve, are ordinary.
	map.on('error', ({ error, sourceId }) => sourceId || console.error(error))
	return map
}

function connect(map, { camera, pins, shapes }) {
	const drawn = {}
	function drawShapes() {
		for (const [name, data] of Object.entries(shapes.getState())) {
			const source = drawn[name] !== data && map.getSource(name)
			if (!source) continue
			drawn[name] = data
			source.setData(data)
		}
	}
	map.on('style.load', drawShapes)
	map.on('movestart', ({ originalEvent }) => originalEvent && camera.touched())

	map.on('move', () => camera.moved(viewOf(map)))
	map.on('moveend', () => camera.moved(viewOf(map), { resting: true }))
	map.on('mousemove', (event) => {
		if (map.isMoving()) return
		map.getCanvas().style.cursor = pins.pinsAt(pointOf(event), camera.view)
			.length
			? 'pointer'
			: ''
	})
	const endings = [
		shapes.subscribe(drawShapes),
		camera.store.subscribe(
			(now, before) => now.view !== before.view && pins.redrawAll(),
		),
		camera.attach(({ lat, lon, zoom, bearing }, { ms, even }) =>
			map.easeTo({
				center: [lon, lat],
				zoom,
				bearing,
				duration: ms,
				...(even && { easing: (t) => t }),
			}),
		),
	]
	return () => endings.forEach((end) => end())
}

export function MapRenderer({
	scene,
	theme,
	layers,
	onPress,
	onLongPress,
	onReady,
	onFailure,
}) {
	const container = useRef(null)
	const mapRef = useRef(null)
	const press = useEffectEvent((event) => onPress(pointOf(event)))
	const longPress = useEffectEvent((event) => onLongPress(pointOf(event)))

	useEffect(() => {
		let map
		try {
			map = createMap(container.current, scene.camera.view)
		} catch {
			onFailure(
				'This browser has WebGL switched off. Turn it on, or use the team list.',
			)
			return undefined
		}
		mapRef.current = map
		map.on('click', (event) => press(event))
		map.on('contextmenu', (event) => longPress(event))
		map.once('style.load', () => map.once('render', onReady))
		const disconnect = connect(map, scene)
		return () => {
			disconnect()
			map.remove()
		}
	}, [scene, onReady, onFailure])

	useEffect(() => {
		mapRef.current?.setStyle(fullStyle({ scene, theme, layers }))
	}, [scene, theme, layers])

	return (
		<>
			<div ref={container} style={FILL} />
			<div style={PIN_PLANE} aria-hidden>
				<Pins scene={scene} Anchor={Anchor} />
			</div>
		</>
	)
}

const projectors = new WeakMap()

function project(view, point) {
	if (!projectors.has(view)) projectors.set(view, projectorFor(view))
	return projectors.get(view)(point)
}

function Anchor({ scene, id, size, zIndex, children }) {
	const element = useRef(null)
	useLayoutEffect(() => {
		const { style } = element.current
		return scene.pins.watch(id, (point) => {
			const { x, y } = project(scene.camera.view, point)
			style.transform = `translate(${x.toFixed(1)}px, ${y.toFixed(1)}px)`
		})
	}, [scene, id])
	return (
		<div
			ref={element}
			style={{ position: 'absolute', left: -size / 2, top: -size / 2, zIndex }}
		>
			{children}
		</div>
	)
}
