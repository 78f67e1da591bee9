import { useEffect, useEffectEvent, useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { Sheet } from '@/ui'

/** The sheet's handle and margins, and its title and subtitle at normal text size. */
const FRAME_HEIGHT = 48
const HEADER_HEIGHT = 48

/**
 * A sheet that leaves the map usable. It slides `focus`, a point or a box, out
 * from under itself, or with `goThere` takes the map to it.
 */
export function MapSheet({ camera, focus, goThere, children, ...props }) {
	const [height, setHeight] = useState(0)
	const showFocus = useEffectEvent(() => {
		if (!focus) return
		if (Array.isArray(focus)) return goThere && camera.showBox(focus)
		if (goThere) camera.show(focus)
		else camera.reveal(focus)
	})
	const { fontScale } = useWindowDimensions()
	const isMeasured = height > 0

	useEffect(() => {
		if (height)
			camera.avoid({
				sheet: height + FRAME_HEIGHT + HEADER_HEIGHT * Math.max(1, fontScale),
			})
	}, [camera, height, fontScale])
	useEffect(() => {
		if (isMeasured) showFocus()
	}, [isMeasured])
	useEffect(() => () => camera.avoid({ sheet: 0 }), [camera])

	return (
		<Sheet open modal={false} {...props}>
			<View
				onLayout={({ nativeEvent: { layout } }) => setHeight(layout.height)}
			>
				{children}
			</View>
		</Sheet>
	)
}
