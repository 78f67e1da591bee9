import { createElement, useImperativeHandle } from 'react'

export const NetworkManager = { setConnected: jest.fn() }
export const OfflineManager = { resetDatabase: jest.fn(async () => {}) }
export const cameraCommands = { easeTo: jest.fn(), jumpTo: jest.fn() }
/** Called with the marker's id and the props. */
export const setMarkerProps = jest.fn()

export const Map = (props) =>
	createElement('MapLibreMap', { testID: 'native-map', ...props })

const source = (name) =>
	function Source(props) {
		return createElement(name, { testID: `source-${props.id}`, ...props })
	}

export const GeoJSONSource = source('GeoJSONSource')
export const ImageSource = source('ImageSource')
export const RasterSource = source('RasterSource')
export const VectorSource = source('VectorSource')
export const Layer = (props) => createElement('Layer', props)

export function Camera({ ref, ...props }) {
	useImperativeHandle(ref, () => cameraCommands)
	return createElement('Camera', props)
}

export function Marker({ ref, ...props }) {
	useImperativeHandle(ref, () => ({
		getAnimatableRef: () => ({
			setNativeProps: (change) => setMarkerProps(props.id, change),
		}),
	}))
	return createElement('Marker', props)
}
