import { ChunkedLink } from '../photos/chunked-link.js'
import { createPhotoFiles } from '../photos/photo-files.js'
import { createTransfers } from '../photos/transfer-store.js'
import { openDraft } from './draft.js'
import { IncomingMessages } from './incoming-messages.js'
import { messageBody } from './message-body.js'
import { MessageIds } from './message-ids.js'
import { getRecord } from './message-tree.js'
import { OwedReceipts } from './owed-receipts.js'
import { OwnMessages } from './own-messages.js'
import { receiptBody } from './receipt-runs.js'
import { searchThread } from './search.js'
import { Thread } from './thread.js'

export async function createChat(context) {
	const { clock, crypto, features, inbox, link, outbox, profile } = context
	const { deviceId } = profile.store.getState()
	const thread = new Thread(context.teamData)
	const ids = new MessageIds({ crypto, clock, deviceId })
	const { roster } = features
	const receipts = new OwedReceipts({ thread, outbox, clock, crypto, roster })
	const photos = {
		link,
		crypto,
		chunks: new ChunkedLink({ link, clock }),
		files: createPhotoFiles(context.teamFiles),
		transfers: createTransfers(),
	}
	const own = new OwnMessages(context, { thread, ids, photos })
	const incoming = new IncomingMessages(context, {
		thread,
		ids,
		receipts,
		photos,
	})

	const rechecked = (load) => load.then(() => own.recheckShown())
	const [draft, newestId] = await Promise.all([
		openDraft(context),
		thread.newestId(),
		rechecked(thread.showNewest()),
		own.resume(),
		incoming.resume(),
		receipts.resume(),
	])
	ids.observe(newestId)

	for (const kind of ['msg', 'lora_text']) {
		inbox.handle(kind, messageBody, (items) => incoming.store(kind, items))
	}
	inbox.handle('delivered', receiptBody, (items) =>
		thread.run((tx) => {
			const theirs = items.filter(({ sender }) => sender !== deviceId)
			receipts.overhear(theirs.flatMap(({ body }) => body))
			return own.confirm(tx, theirs)
		}),
	)

	return {
		store: thread.store,
		transfers: photos.transfers.store,
		draft,

		send: (text, options) => own.send(text, options),
		sendPhoto: (photo) => own.sendPhoto(photo),
		async retry(id) {
			incoming.retry(id)
			await own.retry(id)
		},

		/** Deletes a message from this phone alone. */
		async remove(id) {
			await thread.run(async (tx) => {
				const record = await getRecord(tx, id)
				if (!record) return
				await own.forget(tx, record)
				await incoming.forget(tx, id)
				await thread.save(tx, [{ id, deleted: true }])
			})
			await photos.files.delete(id)
		},

		get: (id) => thread.get(id),
		readPhoto: photos.files.read,
		history: async () => (await thread.read({ count: Infinity })).found,
		search: (query, options) => searchThread(thread, query, options),

		showNewest: () => rechecked(thread.showNewest()),
		showAround: (id) => rechecked(thread.showAround(id)),
		loadOlder: () => rechecked(thread.loadOlder()),
		loadNewer: () => rechecked(thread.loadNewer()),
		setFollowing: (following) => thread.setFollowing(following),
		markRead: (ids) => thread.markRead(ids),
		markAllRead: (from) => thread.markAllRead(from),

		/** Sends the receipts that are owed, and waits for the photos that are going up. */
		flush: () => Promise.all([receipts.flush(), own.uploaded()]),
		close: () => thread.close(),
	}
}
