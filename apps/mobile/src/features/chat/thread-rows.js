import { startOfDay } from './format-time'

const GROUP_GAP_MS = 5 * 60 * 1000

const rowCache = new WeakMap()

/**
 * One row for each message, with what goes above it and its place in a group. A row that has not
 * changed is the same object as before, so that the list skips it.
 */
export function threadRows({ messages, hasOlder, divider }) {
	const days = messages.map(({ createdAt }) => startOfDay(createdAt))
	const continues = (index) => {
		const [before, message] = [messages[index - 1], messages[index]]
		return (
			before !== undefined &&
			message !== undefined &&
			before.senderId === message.senderId &&
			days[index - 1] === days[index] &&
			Math.abs(message.createdAt - before.createdAt) < GROUP_GAP_MS &&
			message.id !== divider?.id
		)
	}
	return messages.map((message, index) =>
		cached({
			message,
			opensDay: index === 0 ? !hasOlder : days[index] !== days[index - 1],
			unreadBelow: message.id === divider?.id ? divider.count : 0,
			first: !continues(index),
			last: !continues(index + 1),
		}),
	)
}

function cached(row) {
	const known = rowCache.get(row.message)
	if (known && Object.keys(row).every((key) => known[key] === row[key])) {
		return known
	}
	rowCache.set(row.message, row)
	return row
}
