import { createElement, useImperativeHandle } from 'react'

export const mapCommands = {
	animateCamera: jest.fn(),
	animateToRegion: jest.fn(),
	getCamera: jest.fn(async () => ({ heading: 0, pitch: 0, altitude: 2000 })),
}
/** Called with the marker's identifier and the coordinate. */
export const setCoordinates = jest.fn()

const overlay = (name) =>
	function NativeOverlay(props) {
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

export default function MapView({ ref, ...props }) {
	useImperativeHandle(ref, () => mapCommands)
	return createElement('MapView', { testID: 'native-map', ...props })
}
