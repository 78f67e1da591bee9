import { SHAPE_NAMES } from '@core/scene/scene'
import { MAX_ZOOM, MIN_ZOOM } from '@core/scene/viewport'
import {
	Camera,
	GeoJSONSource,
	ImageSource,
	Layer,
	Map as MapLibre,
	Marker,
	NetworkManager,
	RasterSource,
	VectorSource,
} from '@maplibre/maplibre-react-native'
import {
	memo,
	useEffect,
	useLayoutEffect,
	useMemo,
	useRef,
	useState,
} from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Pins } from '../pins/Pins'
import {
	ABOVE_GRID,
	BELOW_SCENE,
	drawLayer,
	groundStyle,
	shapeLayers,
} from './maplibre-style'

export const SHAPE_INTERVAL_MS = 125

const pointOf = ({ nativeEvent }) => ({
	lat: nativeEvent.lngLat[1],
	lon: nativeEvent.lngLat[0],
})

function viewOf({ nativeEvent: { center, zoom, bearing } }) {
	return center && { lat: center[1], lon: center[0], zoom, bearing }
}

const stopOf = ({ lat, lon, zoom, bearing }) => ({
	center: [lon, lat],
	zoom,
	bearing,
})

export function MapRenderer({
	scene,
	theme,
	layers,
	onPress,
	onLongPress,
	onReady,
}) {
	const { camera } = scene
	const cameraRef = useRef(null)
	const [initialView] = useState(() => stopOf(camera.view))
	const [isLoaded, setLoaded] = useState(false)
	// A new style reloads the whole map, so only the ground is in it.
	const mapStyle = useMemo(() => JSON.stringify(groundStyle(theme)), [theme])

	useEffect(() => {
		// On a Wi-Fi without internet it would otherwise ask the node for no tiles.
		NetworkManager.setConnected(true)
	}, [])
	useEffect(() => {
		if (!isLoaded) return undefined
		onReady()
		return camera.attach((view, { ms, even }) => {
			const stop = stopOf(view)
			if (ms)
				cameraRef.current?.easeTo({
					...stop,
					duration: ms,
					easing: even ? 'linear' : 'ease',
				})
			else cameraRef.current?.jumpTo(stop)
		})
	}, [camera, isLoaded, onReady])

	// Until it has loaded, it reports the view that it was born with.
	const report = (event, options) =>
		isLoaded && camera.moved(viewOf(event), options)

	return (
		<MapLibre
			style={StyleSheet.absoluteFill}
			mapStyle={mapStyle}
			// Pins are views, and only a texture is drawn in step with them.
			androidView="texture"
			attribution={false}
			logo={false}
			compass={false}
			touchPitch={false}
			onDidFinishLoadingStyle={() => setLoaded(true)}
			onRegionWillChange={({ nativeEvent }) =>
				nativeEvent.userInteraction && camera.touched()
			}
			onRegionIsChanging={(event) => report(event)}
			onRegionDidChange={(event) => report(event, { resting: true })}
			// A tap on a pin bubbles up to here too, with the place that was touched.
			onPress={(event) => onPress(pointOf(event))}
			onLongPress={(event) => onLongPress(pointOf(event))}
		>
			<Camera
				ref={cameraRef}
				initialViewState={initialView}
				minZoom={MIN_ZOOM}
				maxZoom={MAX_ZOOM}
			/>
			<UserLayers layers={layers} theme={theme} />
			{SHAPE_NAMES.map((name) => (
				<Shape key={name} scene={scene} name={name} theme={theme} />
			))}
			<Pins scene={scene} Anchor={Anchor} />
		</MapLibre>
	)
}

const SOURCES = {
	raster: RasterSource,
	vector: VectorSource,
	image: ImageSource,
	geojson: GeoJSONSource,
}

const UserLayers = memo(function UserLayers({ layers, theme }) {
	const drawn = layers
		.map((layer) => drawLayer(layer, theme))
		.filter(({ styleLayers }) => styleLayers.length)
	// The library's sources take no bounds.
	return drawn.map(
		({ id, source: { type, bounds, ...props }, styleLayers }, i) => {
			const Source = SOURCES[type]
			// Left alone, one that is switched on later would land on top.
			const beforeId = drawn[i + 1]?.styleLayers[0].id ?? BELOW_SCENE
			return (
				<Source key={id} id={id} {...props}>
					{styleLayers.map((layer) => (
						<Layer key={layer.id} {...layer} beforeId={beforeId} />
					))}
				</Source>
			)
		},
	)
})

/** After a change of theme the library adds its sources back in no order. */
function layerAbove(name, theme) {
	if (name === 'grid') return ABOVE_GRID
	const next = SHAPE_NAMES[SHAPE_NAMES.indexOf(name) + 1]
	return next && shapeLayers(next, theme)[0].id
}

const Shape = memo(function Shape({ scene, name, theme }) {
	const data = useStore(scene.shapes, (shapes) => shapes[name])
	const layers = useMemo(
		() =>
			shapeLayers(name, theme).map((layer) => (
				<Layer key={layer.id} {...layer} beforeId={layerAbove(name, theme)} />
			)),
		[name, theme],
	)
	return (
		<GeoJSONSource id={name} data={data} maxzoom={MAX_ZOOM}>
			{layers}
		</GeoJSONSource>
	)
})

function Anchor({ scene, id, zIndex, children }) {
	const marker = useRef(null)
	// Fixed, so that a later render never pulls the pin back.
	const [start] = useState(() => {
		const { lat, lon } = scene.pins.placeOf(id)
		return [lon, lat]
	})
	useLayoutEffect(
		() =>
			scene.pins.watch(id, ({ lat, lon }) =>
				marker.current
					?.getAnimatableRef()
					?.setNativeProps({ lngLat: [lon, lat] }),
			),
		[scene, id],
	)
	return (
		<Marker ref={marker} id={id} lngLat={start} style={{ zIndex }}>
			{children}
		</Marker>
	)
}
