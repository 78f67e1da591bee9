import { useCallback, useEffect, useState } from 'react'
import { showError } from '@/ui'

/**
 * Where the list opens: at the first unread message, or else at the newest. Each jump makes a new
 * `key`, and the list is drawn afresh there rather than scrolled across thousands of rows.
 */
export function useThreadPosition(chat) {
	const [position, setPosition] = useState(() => {
		const { firstUnreadId, hasNewer } = chat.store.getState()
		return firstUnreadId || hasNewer ? undefined : { key: 0 }
	})

	const jump = useCallback(
		(target) =>
			(target.id ? chat.showAround(target.id) : chat.showNewest()).then(
				() => setPosition((last) => ({ ...target, key: (last?.key ?? 0) + 1 })),
				showError,
			),
		[chat],
	)

	const toUnread = useCallback(() => {
		const { firstUnreadId: id, unread: count } = chat.store.getState()
		return jump(id ? { id, divider: { id, count } } : {})
	}, [chat, jump])

	const isOpen = Boolean(position)
	useEffect(() => {
		if (!isOpen) toUnread()
	}, [isOpen, toUnread])

	return {
		position,
		toUnread,
		toNewest: () => jump({}),
		toFound: (id) => jump({ id, highlightId: id }),
	}
}
