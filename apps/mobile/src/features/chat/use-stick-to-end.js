import { useRef } from 'react'

/** Rounding leaves a list that is scrolled to its end a pixel or two short. */
const SLACK = 8

/**
 * Keeps the newest message in view as rows come and the keyboard opens, until the reader scrolls
 * up. FlashList's own option loses its hold when the list's frame shrinks.
 */
export function useStickToEnd(list, { initially, paused }) {
	const stuck = useRef(initially)
	const lastOffset = useRef(0)
	const lastSizes = useRef()

	function scrollToEnd() {
		// The first moves before the next frame. The second also draws rows that were far away.
		list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false })
		list.current?.scrollToEnd({ animated: false })
	}

	return {
		stick() {
			stuck.current = true
			scrollToEnd()
		},

		onScroll({ contentOffset: { y }, contentSize, layoutMeasurement }) {
			const atEnd = contentSize.height - layoutMeasurement.height - y <= SLACK
			if (atEnd && !paused) stuck.current = true
			else if (y < lastOffset.current) stuck.current = false
			lastOffset.current = y
		},

		onLayoutChange() {
			if (!list.current?.getLayout(0)) return
			const { data } = list.current.props
			const before = lastSizes.current
			const sizes = {
				newest: data.at(-1).message.id,
				content: list.current.getChildContainerDimensions().height,
				frame: list.current.getWindowSize().height,
			}
			lastSizes.current = sizes
			if (Object.keys(sizes).every((key) => sizes[key] === before?.[key]))
				return
			if (paused) stuck.current = false
			else if (before?.content <= before?.frame) stuck.current = true
			if (stuck.current) scrollToEnd()
		},
	}
}
