import { useState } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import {
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from 'react-native-reanimated'

const MAX_SCALE = 8
const DOUBLE_TAP_SCALE = 3
const CENTRE = { x: 0, y: 0 }

/** Scales about a point, measured from the frame's centre, and leaves no gap at an edge. */
export function zoomed({ scale, x, y }, factor, about, { frame, picture }) {
	'worklet'
	const next = Math.min(MAX_SCALE, Math.max(1, scale * factor))
	const fit = Math.min(
		frame.width / picture.width,
		frame.height / picture.height,
	)
	const place = (offset, point, side) => {
		const slack = Math.max(0, (picture[side] * fit * next - frame[side]) / 2)
		const moved = point - ((point - offset) * next) / scale
		return Math.min(slack, Math.max(-slack, moved))
	}
	return {
		scale: next,
		x: place(x, about.x, 'width'),
		y: place(y, about.y, 'height'),
	}
}

/** Pinch, drag and double tap for a picture that is fitted into a frame. */
export function useZoom({ width, height }) {
	const [frame, setFrame] = useState({ width, height })
	const view = useSharedValue({ scale: 1, ...CENTRE })
	const sizes = { frame, picture: { width, height } }
	const fromCentre = (x, y) => {
		'worklet'
		return { x: x - frame.width / 2, y: y - frame.height / 2 }
	}

	const gesture = Gesture.Simultaneous(
		Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
			view.set(
				zoomed(view.get(), scaleChange, fromCentre(focalX, focalY), sizes),
			)
		}),
		Gesture.Pan()
			.averageTouches(true)
			.onChange(({ changeX, changeY }) => {
				const { scale, x, y } = view.get()
				const dragged = { scale, x: x + changeX, y: y + changeY }
				view.set(zoomed(dragged, 1, CENTRE, sizes))
			}),
		Gesture.Tap()
			.numberOfTaps(2)
			.onStart(({ x, y }) => {
				const factor = view.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE
				view.set(
					withTiming(zoomed(view.get(), factor, fromCentre(x, y), sizes)),
				)
			}),
	)

	const style = useAnimatedStyle(() => {
		const { scale, x, y } = view.get()
		return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
	})

	return {
		gesture,
		style,
		onLayout: ({ nativeEvent: { layout } }) =>
			setFrame({ width: layout.width, height: layout.height }),
		zoomBy: (factor) =>
			view.set(withTiming(zoomed(view.get(), factor, CENTRE, sizes))),
	}
}
