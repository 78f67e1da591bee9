import { useEffect, useEffectEvent, useState } from 'react'
import { View } from 'react-native'
import { Sheet } from '@/ui'

/** The sheet's handle, header and bottom margin. */
const FRAME_HEIGHT = 96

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
	const isMeasured = height > 0

	useEffect(() => {
		if (height) camera.avoid({ sheet: height + FRAME_HEIGHT })
	}, [camera, height])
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
