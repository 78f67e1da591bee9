import { createStore } from 'zustand/vanilla'
import { quickReplyField } from '../chat/fields.js'
import { UserError } from '../errors.js'
import { parseField } from '../profile/fields.js'

export const MAX_QUICK_REPLIES = 12
export const DEFAULT_QUICK_REPLIES = [
	'Copy that',
	'On my way',
	'Status?',
	'All OK here',
	'Holding position',
	'Found something, come to me',
	'Returning to base',
	'Need help at my position',
]

const KEY = 'quick-replies/list'
/** A gloved double tap is slower than a bare one. */
const REPEAT_GUARD_MS = 1500

const numbered = (replies) =>
	replies.map(({ id, text }, order) => ({ id, text, order }))
const defaults = () =>
	numbered(
		DEFAULT_QUICK_REPLIES.map((text, index) => ({
			id: `default-${index}`,
			text,
		})),
	)

export async function createQuickReplies({
	clock,
	deviceData,
	features,
	newId,
}) {
	let saved = (await deviceData.get(KEY)) ?? defaults()
	const store = createStore(() => ({ replies: saved }))
	const current = () => store.getState().replies
	let lastTap

	/** Shown at once, so that a dragged row stays where it was dropped, and undone if not stored. */
	async function save(list) {
		const replies = numbered(list)
		store.setState({ replies })
		try {
			await deviceData.set(KEY, replies)
			saved = replies
		} catch (error) {
			store.setState({ replies: saved })
			throw error
		}
	}

	function find(id) {
		const reply = current().find((reply) => reply.id === id)
		if (reply) return reply
		throw new UserError('no_quick_reply', 'That quick reply was deleted')
	}
	const without = (id) => current().filter((reply) => reply.id !== id)

	return {
		store,

		async add(typed) {
			const text = parseField(quickReplyField, typed)
			if (current().length >= MAX_QUICK_REPLIES) {
				throw new UserError(
					'too_many_quick_replies',
					`There is room for ${MAX_QUICK_REPLIES} quick replies. Delete one first`,
				)
			}
			await save([...current(), { id: newId(), text }])
		},

		async edit(id, typed) {
			const edited = { ...find(id), text: parseField(quickReplyField, typed) }
			await save(current().map((reply) => (reply.id === id ? edited : reply)))
		},

		async move(id, index) {
			const list = without(id)
			list.splice(Math.max(0, index), 0, find(id))
			await save(list)
		},

		remove: (id) => save(without(id)),
		restoreDefaults: () => save(defaults()),

		/** Resolves with the message's id, or undefined for the second tap of a double tap. */
		async send(id, options) {
			const { text } = find(id)
			const at = clock.monotonic()
			if (lastTap?.id === id && at - lastTap.at < REPEAT_GUARD_MS) return
			lastTap = { id, at }
			return features.chat.send(text, options)
		},
	}
}
