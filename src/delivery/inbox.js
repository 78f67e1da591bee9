import * as v from 'valibot'
import { UserError } from '../errors.js'
import {
	ENVELOPE_KINDS,
	openEnvelope,
	readEnvelopeHeader,
} from '../protocol/envelope.js'

/** A cursor that is a little old only repeats items, which every handler drops. */
const SAVE_CURSOR_AFTER_MS = 1000
const RETRY_AFTER_MS = 15_000

/**
 * Opens the team's envelopes and hands them to features. It pulls what it missed
 * a page at a time, and moves its cursor only past what the features have stored.
 */
export class Inbox {
	#context
	#handlers = new Map()
	/** The state of the current connection. */
	#feed
	#draining = false
	#lastProblem

	/** `onUnknownKey` hears of live messages that this phone has no key for. */
	constructor(context) {
		this.#context = context
		const { link } = context
		link.onConnected(() => this.#start().catch(context.ports.reportError))
		link.onDisconnected(() => {
			const feed = this.#feed
			this.#feed = undefined
			if (feed?.cancelSave) this.#save(feed)
		})
		link.on('history', (page) => this.#enqueue({ ...page, live: false }))
		for (const kind of Object.keys(ENVELOPE_KINDS)) {
			link.on(kind, (frame) => this.#enqueue({ ...frame, live: true }))
		}
	}

	/** True once all that the node held at this connection is stored. */
	get isCaughtUp() {
		return Boolean(this.#feed?.caughtUp)
	}

	/** `store(items)` must be idempotent, resolve once they are saved, and throw if they are not. */
	handle(kind, bodySchema, store) {
		this.#handlers.set(kind, { bodySchema, store })
	}

	async #start() {
		const { link, teamData, membership } = this.#context
		const key = `cursor/${link.store.getState().node.id}`
		const { keyId } = membership.keys
		const feed = (this.#feed = { key, keyId, frames: [], caughtUp: false })
		const saved = await teamData.get(key)
		// A new key may open what was skipped before.
		if (saved?.keyId === keyId) feed.cursor = saved.cursor
		this.#pull(feed)
	}

	#pull(feed) {
		if (feed !== this.#feed) return
		this.#context.link.send('sync', { cursor: feed.cursor })
	}

	async #enqueue(frame) {
		this.#feed?.frames.push(frame)
		if (this.#draining) return
		this.#draining = true
		while (this.#feed?.frames.length) await this.#drain(this.#feed)
		this.#draining = false
	}

	async #drain(feed) {
		const frames = feed.frames.splice(0)
		try {
			await this.#deliver(frames)
		} catch (error) {
			return this.#stall(feed, error)
		}
		for (const { live, cursor, done } of frames) {
			if (!live) feed.caughtUp = done
			if (cursor && (!live || feed.caughtUp)) this.#advance(feed, cursor)
			if (live) continue
			if (!done) this.#pull(feed)
			else if (feed.cancelSave) this.#save(feed)
		}
	}

	async #deliver(frames) {
		const byKind = new Map(
			Object.keys(ENVELOPE_KINDS).map((kind) => [kind, []]),
		)
		for (const { envelopes, live } of frames) {
			for (const bytes of envelopes) {
				const item = this.#open(bytes, live)
				if (item) byKind.get(item.kind).push(item)
			}
		}
		for (const [kind, items] of byKind) {
			if (items.length) await this.#handlers.get(kind).store(items)
		}
	}

	#open(bytes, live) {
		const { crypto, membership, onUnknownKey } = this.#context
		const { kind, id, sender, keyId } = readEnvelopeHeader(bytes) ?? {}
		const handler = this.#handlers.get(kind)
		if (!handler) return undefined
		const keys = membership.keysFor(keyId)
		if (!keys) {
			if (live && kind === 'msg') onUnknownKey(keyId)
			return undefined
		}
		const opened = openEnvelope(crypto, keys, bytes)
		if (opened === undefined) return undefined
		const { success, output: body } = v.safeParse(handler.bodySchema, opened)
		return success ? { kind, id, sender, body, live } : undefined
	}

	#advance(feed, cursor) {
		// A feature that is closing may resolve without storing.
		if (feed !== this.#feed) return
		feed.cursor = cursor
		feed.cancelSave ??= this.#context.clock.after(SAVE_CURSOR_AFTER_MS, () =>
			this.#save(feed),
		)
	}

	#save(feed) {
		const { teamData, link, ports } = this.#context
		const { key, keyId, cursor } = feed
		feed.cancelSave()
		feed.cancelSave = undefined
		teamData.set(key, { keyId, cursor }).catch(ports.reportError)
		// Tells the node what its disk cap may now evict.
		link.send('stored', { cursor })
	}

	#stall(feed, error) {
		const { clock, notify, ports } = this.#context
		feed.caughtUp = false
		if (!(error instanceof UserError)) ports.reportError(error)
		else if (error.message !== this.#lastProblem) notify(error.message)
		this.#lastProblem = error.message
		feed.retrying ??= clock.after(RETRY_AFTER_MS, () => {
			feed.retrying = undefined
			this.#pull(feed)
		})
	}
}
