import { useRef } from 'react'

/** Rounding leaves a list that is scrolled to its end a pixel or two short. */
const SLACK = 8

/**
 * Keeps the newest message in view as rows come and the keyboard opens, until the reader scrolls
 * up. FlashList's own option loses its hold when the list's frame shrinks.
 */
export function useStickToEnd(list, { initially, paused }) {
	const stuck = useRef(initially)
	const lastScroll = useRef({})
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
			const { width, height } = layoutMeasurement
			// A change of width is the window being turned, and not the reader scrolling.
			const movedUp =
				y < lastScroll.current.y && width === lastScroll.current.width
			if (contentSize.height - height - y <= SLACK && !paused)
				stuck.current = true
			else if (movedUp) stuck.current = false
			lastScroll.current = { y, width }
		},

		/** A phone's scroll view learns its new size a moment after the list does. */
		onContentSizeChange() {
			if (stuck.current && !paused) scrollToEnd()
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
