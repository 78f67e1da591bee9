import {
	createElement,
	useEffect,
	useImperativeHandle,
	useRef,
	useState,
} from 'react'

/** A ring is copied onto the main thread's stack of 1 MB, at 16 bytes a point. */
const STACK_POINTS = 60_000
const IMAGE_LOAD_MS = 100

export const mapCommands = {
	animateCamera: jest.fn(),
	animateToRegion: jest.fn(),
	getCamera: jest.fn(async () => ({ heading: 0, pitch: 0, altitude: 2000 })),
}
/** Called with the marker's identifier and the coordinate. */
export const setCoordinates = jest.fn()
/** Bottom first, each as `{ name, props, isLoaded }`. MapKit stacks them in the order added. */
export const overlayStack = new Set()

const overlay = (name) =>
	function NativeOverlay(props) {
		const rings = name === 'Polygon' ? [props.coordinates, ...props.holes] : []
		if (rings.some((ring) => ring.length > STACK_POINTS)) {
			throw new Error('The ring overflows the native stack')
		}
		const first = useRef(props)
		useEffect(() => {
			const entry = { name, props: first.current, isLoaded: name !== 'Overlay' }
			overlayStack.add(entry)
			// The library adds an image again once it has loaded.
			const loading =
				!entry.isLoaded &&
				setTimeout(() => {
					overlayStack.delete(entry)
					overlayStack.add(Object.assign(entry, { isLoaded: true }))
				}, IMAGE_LOAD_MS)
			return () => {
				clearTimeout(loading)
				overlayStack.delete(entry)
			}
		}, [])
		return createElement(name, { testID: name, ...props })
	}

export const Overlay = overlay('Overlay')
export const Polygon = overlay('Polygon')
export const Polyline = overlay('Polyline')
export const UrlTile = overlay('UrlTile')

export function Marker({ ref, ...props }) {
	useImperativeHandle(ref, () => ({
		setCoordinates: (coordinate) =>
			setCoordinates(props.identifier, coordinate),
	}))
	return createElement('Marker', props)
}

/** Like the library, it has no children until the map is ready. */
export default function MapView({ ref, children, onMapReady, ...props }) {
	const [isReady, setReady] = useState(false)
	useImperativeHandle(ref, () => mapCommands)
	function becomeReady() {
		setReady(true)
		onMapReady()
	}
	return createElement(
		'MapView',
		{ testID: 'native-map', onMapReady: becomeReady, ...props },
		isReady ? children : null,
	)
}
