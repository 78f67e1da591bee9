import { useCallback, useEffect, useRef, useState } from 'react'
import { isAppVisible, useAppVisible } from '@/platform/app-state'

/** Often enough to feel instant, and seldom enough that a fling is a few writes. */
const LOOK_AFTER_MS = 120

/**
 * Follows which messages are on screen: marks those and any that were scrolled past as read, and
 * says whether the newest is in view. Call `look` whenever the list moves or changes.
 */
export function useReading(chat, list) {
	const [atEnd, setAtEnd] = useState(true)
	const [firstId, setFirstId] = useState()
	const timer = useRef()
	const lastSeen = useRef()
	const appVisible = useAppVisible()

	const look = useCallback(() => {
		timer.current ??= setTimeout(() => {
			timer.current = undefined
			const seen = visibleIds(list.current)
			if (!seen) return
			const { messages, hasNewer } = chat.store.getState()
			const newestInView = !hasNewer && seen.last >= messages.at(-1)?.id
			chat.setFollowing(newestInView)
			setAtEnd(newestInView)
			setFirstId(seen.first)
			if (!isAppVisible()) return

			const [from, to] = span(seen, lastSeen.current)
			lastSeen.current = seen
			const ids = messages
				.filter(({ id, unread }) => unread && from <= id && id <= to)
				.map(({ id }) => id)
			// On a full phone they stay unread, and it says so when the next one cannot be stored.
			if (ids.length) chat.markRead(ids).catch(() => {})
		}, LOOK_AFTER_MS)
	}, [chat, list])

	useEffect(() => {
		lastSeen.current = undefined
		if (appVisible) look()
	}, [appVisible, look])

	useEffect(
		() => () => {
			clearTimeout(timer.current)
			timer.current = undefined
			chat.setFollowing(true)
		},
		[chat],
	)

	return { atEnd, firstId, look }
}

function visibleIds(list) {
	if (!list?.getLayout(0)) return undefined
	const { startIndex, endIndex } = list.computeVisibleIndices()
	const [first, last] = [startIndex, endIndex].map(
		(index) => list.props.data[index]?.message.id,
	)
	return first && last ? { first, last } : undefined
}

function span(seen, before = seen) {
	const ids = [seen.first, seen.last, before.first, before.last].sort()
	return [ids[0], ids[3]]
}
