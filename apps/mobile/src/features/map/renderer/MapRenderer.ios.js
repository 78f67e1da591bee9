import { longitudeSpan } from '@core/geo/bounds'
import { GRID_FROM_ZOOM } from '@core/scene/grid'
import { SHAPE_NAMES } from '@core/scene/scene'
import {
	metresPerPixel,
	uprightSize,
	viewBounds,
	zoomForWorldPixels,
} from '@core/scene/viewport'
import {
	createContext,
	Fragment,
	memo,
	use,
	useEffect,
	useLayoutEffect,
	useReducer,
	useRef,
	useState,
} from 'react'
import { StyleSheet } from 'react-native'
import MapView, { Marker } from 'react-native-maps'
import { useStore } from 'zustand'
import { Pins } from '../pins/Pins'
import { coordinateOf, overlaysOf, shapeLook } from './apple-overlays'
import { AppleGround, AppleLayer, coversView, NoAppleMap } from './AppleGround'

/** MapKit removes and re-adds an overlay for every change. */
export const SHAPE_INTERVAL_MS = 500
/** The map reports a tap on a pin as well, once it knows that no second tap follows. */
const ECHO_MS = 600
/** An image is added again, over everything, when it has loaded, and no event tells of that. */
const IMAGES_LOADED_MS = 1500

const PinPress = createContext(null)
const pointOf = ({ nativeEvent: { coordinate } }) => ({
	lat: coordinate.latitude,
	lon: coordinate.longitude,
})

function regionOf(view) {
	const box = viewBounds({ ...view, bearing: 0 })
	return {
		...coordinateOf([view.lon, view.lat]),
		latitudeDelta: box[3] - box[1],
		longitudeDelta: longitudeSpan(box),
	}
}

/** MapKit has no zoom level. Its region is the north-up box around the screen. */
function viewOf(region, { heading }, size) {
	const { width } = uprightSize({ ...size, bearing: heading })
	return {
		lat: region.latitude,
		lon: region.longitude,
		zoom: zoomForWorldPixels((width * 360) / region.longitudeDelta),
		bearing: heading,
	}
}

export function MapRenderer(props) {
	// The first region depends on the screen's size.
	const isMeasured = useStore(
		props.scene.camera.store,
		({ view }) => view.width > 0,
	)
	return isMeasured ? <AppleMap {...props} /> : null
}

function AppleMap({ scene, theme, layers, onPress, onLongPress, onReady }) {
	const { camera } = scene
	const map = useRef(null)
	/** The camera's altitude for each metre that a pixel covers, as last measured. */
	const altitudeRatio = useRef(null)
	const pinPressedAt = useRef(-Infinity)
	const [initialRegion] = useState(() => regionOf(camera.view))
	const [isLoaded, setLoaded] = useState(false)
	const view = useStore(camera.store, (state) => state.restingView)

	async function rest(region) {
		const native = await map.current?.getCamera()
		if (!native || !region.longitudeDelta) return
		const next = viewOf(region, native, camera.view)
		altitudeRatio.current = native.altitude / metresPerPixel(next)
		camera.moved(next, { resting: true })
	}

	useEffect(() => {
		if (!isLoaded) return undefined
		onReady()
		return camera.attach((goal) => {
			if (!altitudeRatio.current)
				return map.current?.animateToRegion(regionOf(goal))
			map.current?.animateCamera({
				center: coordinateOf([goal.lon, goal.lat]),
				heading: (goal.bearing + 360) % 360,
				altitude: altitudeRatio.current * metresPerPixel(goal),
			})
		})
	}, [camera, isLoaded, onReady])

	// MapKit draws raster tiles only.
	const drawn = layers.filter(({ type }) => type !== 'vector')
	const showsOutline = view.zoom < GRID_FROM_ZOOM
	// MapKit stacks overlays in the order added, so each group is added again when one beneath it changes.
	const groundKey = `${theme}/${showsOutline}`
	const layersKey = `${groundKey}/${drawn.map(({ id }) => id)}`
	// For the same reason a redrawn grid would land on top of a map layer.
	const hasMap = drawn.some((layer) => coversView(layer, view))
	const hasImages = isLoaded && drawn.some(({ type }) => type === 'image')
	const linesKey = useKeyAfterImages(hasImages && layersKey)
	const layersOf = (...types) =>
		drawn
			.filter(({ type }) => types.includes(type))
			.map((layer) => <AppleLayer key={layer.id} layer={layer} />)

	function pressPin(event) {
		pinPressedAt.current = performance.now()
		onPress(pointOf(event))
	}

	return (
		<MapView
			ref={map}
			style={StyleSheet.absoluteFill}
			initialRegion={initialRegion}
			userInterfaceStyle={theme}
			pitchEnabled={false}
			showsCompass={false}
			showsPointsOfInterests={false}
			onMapReady={() => setLoaded(true)}
			onPanDrag={() => camera.touched()}
			onDoublePress={() => camera.touched()}
			onRegionChangeComplete={rest}
			onPress={(event) =>
				performance.now() - pinPressedAt.current > ECHO_MS &&
				onPress(pointOf(event))
			}
			onLongPress={(event) => onLongPress(pointOf(event))}
		>
			<NoAppleMap />
			<AppleGround key={groundKey} theme={theme} showsOutline={showsOutline} />
			<Fragment key={layersKey}>
				{layersOf('raster', 'image')}
				<Fragment key={linesKey}>
					{layersOf('geojson')}
					{SHAPE_NAMES.filter((name) => name !== 'grid' || !hasMap).map(
						(name) => (
							<Shape key={name} scene={scene} name={name} />
						),
					)}
				</Fragment>
			</Fragment>
			<PinPress value={pressPin}>
				<Pins scene={scene} Anchor={Anchor} />
			</PinPress>
		</MapView>
	)
}

/** Changes once after each new set of images, so that zones and trails go back on top of them. */
function useKeyAfterImages(imagesKey) {
	const [key, advance] = useReducer((count) => count + 1, 0)
	useEffect(() => {
		if (!imagesKey) return undefined
		const timer = setTimeout(advance, IMAGES_LOADED_MS)
		return () => clearTimeout(timer)
	}, [imagesKey])
	return key
}

const Shape = memo(function Shape({ scene, name }) {
	const { features } = useStore(scene.shapes, (shapes) => shapes[name])
	return features.flatMap(({ geometry, properties }, i) =>
		overlaysOf(geometry, shapeLook(properties), i),
	)
})

function Anchor({ scene, id, zIndex, children }) {
	const marker = useRef(null)
	// Fixed, so that a later render never pulls the pin back.
	const [start] = useState(() => {
		const { lat, lon } = scene.pins.placeOf(id)
		return coordinateOf([lon, lat])
	})
	useLayoutEffect(
		() =>
			scene.pins.watch(id, ({ lat, lon }) =>
				marker.current?.setCoordinates(coordinateOf([lon, lat])),
			),
		[scene, id],
	)
	return (
		<Marker
			ref={marker}
			identifier={id}
			coordinate={start}
			zIndex={zIndex}
			stopPropagation
			onPress={use(PinPress)}
		>
			{children}
		</Marker>
	)
}
