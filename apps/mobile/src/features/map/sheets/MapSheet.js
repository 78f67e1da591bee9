import { useEffect, useEffectEvent, useState } from 'react'
import { View } from 'react-native'
import { Sheet } from '@/ui'

/** The sheet's handle, header and bottom margin. */
const FRAME_HEIGHT = 96

/** A sheet that leaves the map usable, and slides `focus`, a point, out from under itself. */
export function MapSheet({ camera, focus, focusKey, children, ...props }) {
	const [height, setHeight] = useState(0)
	const reveal = useEffectEvent(() => focus && camera.reveal(focus))

	useEffect(() => {
		if (!height) return
		camera.cover(height + FRAME_HEIGHT)
		reveal()
	}, [camera, height, focusKey])
	useEffect(() => () => camera.cover(0), [camera])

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
