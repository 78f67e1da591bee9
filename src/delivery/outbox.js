import { EventEmitter } from 'eventemitter3'
import { UserError } from '../errors.js'
import { batchEnvelopes } from '../protocol/batches.js'
import { pack } from '../protocol/codec.js'
import { MAX_BODY_BYTES, sealEnvelope } from '../protocol/envelope.js'
import { ACK_TIMEOUT_MS, BATCH_BYTES } from '../protocol/limits.js'
import { SentItems } from './sent-items.js'

const PREFIX = 'outbox/'
const TICK_MS = 1000
/** A node that refused an item may have room later. */
const RESEND_REFUSED_MS = 30_000

const storageKey = (item) => PREFIX + (item.slot ?? item.id)

/**
 * This phone's items that no node has acked: durable, sent in order, and sealed
 * only as they are sent, so they outlive a passphrase change. Emits 'state'.
 */
export class Outbox extends EventEmitter {
	#context
	#sent
	/** By id, in order: `{ item, stored, inFlight, waitedMs }`. */
	#entries = new Map()
	#idBySlot = new Map()
	#lastOrder = 0
	#bytesInFlight = 0
	#cancelTick
	#lastRefusal

	constructor(context) {
		super()
		this.#context = context
		this.#sent = new SentItems({ ...context, seal: (item) => this.#seal(item) })
		const { link } = context
		link.onConnected(() => {
			this.#flush()
			this.#sent.offer()
		})
		link.onDisconnected(() => this.#pause())
		link.on('ack', ({ ids }) => {
			for (const id of ids) this.#accept(id)
			this.#flush()
		})
		link.on('nack', (refusal) => this.#refused(refusal))
	}

	async load() {
		const { teamData } = this.#context
		await this.#sent.load()
		const items = await teamData.getMany(await teamData.keys(PREFIX))
		for (const item of items
			.filter(Boolean)
			.sort((a, b) => a.order - b.order)) {
			this.#add(item).stored = true
			this.#lastOrder = item.order
		}
	}

	/** Resolves to the item's id once it is on this phone's disk. A `slot` holds only its newest item. */
	async publish(kind, body, { id = this.#context.newId(), slot } = {}) {
		if (pack(body).length > MAX_BODY_BYTES) {
			throw new UserError('too_large', 'That is too large to send')
		}
		const { clock, teamData } = this.#context
		const order = ++this.#lastOrder
		const item = { id, kind, body, slot, order, createdAt: clock.now() }
		const replaced = this.#replacedBy(item)
		const entry = this.#add(item)
		const saved = teamData.set(storageKey(item), item)
		this.#announce(item, 'queued')
		try {
			await saved
		} catch (error) {
			this.#remove(entry)
			// The disk still holds the older item, which must still go.
			if (replaced?.stored && !this.#replacedBy(item)) {
				this.#add(replaced.item).stored = true
			}
			this.#flush()
			throw error
		}
		entry.stored = true
		this.#flush()
		return id
	}

	/** 'queued' or 'failed' while no node has acked the item, and 'sent' otherwise. */
	stateOf(id) {
		const item = this.#entries.get(id)?.item
		if (!item) return 'sent'
		return item.failed ? 'failed' : 'queued'
	}

	/** True while the item waits here, or is still offered to each node. */
	async isOffered(id) {
		return this.#entries.has(id) || this.#sent.has(id)
	}

	hasQueued(kind) {
		return [...this.#entries.values()].some(({ item }) => item.kind === kind)
	}

	get size() {
		return this.#entries.size
	}

	retry(id) {
		const entry = this.#entries.get(id)
		if (!entry?.item.failed) return
		this.#lastRefusal = undefined
		entry.waitedMs = 0
		entry.refusedAt = undefined
		this.#land(entry)
		this.#setFailed(entry, false)
		this.#flush()
	}

	/** A teammate has the item, so it need not be sealed again after a team reset. */
	settle(id) {
		this.#accept(id)
		return this.#sent.settle(id)
	}

	/** Stops sending and offering the item. What a node already has stays sent. */
	async withdraw(id) {
		const entry = this.#entries.get(id)
		if (!entry) return this.#sent.delete(id)
		this.#remove(entry)
		this.#flush()
		await this.#context.teamData.delete(storageKey(entry.item))
	}

	#replacedBy(item) {
		return this.#entries.get(this.#idBySlot.get(item.slot) ?? item.id)
	}

	#add(item) {
		const replaced = this.#replacedBy(item)
		if (replaced) this.#remove(replaced)
		const entry = { item, stored: false, inFlight: 0, waitedMs: 0 }
		this.#entries.set(item.id, entry)
		if (item.slot) this.#idBySlot.set(item.slot, item.id)
		return entry
	}

	#remove(entry) {
		if (this.#entries.get(entry.item.id) !== entry) return
		this.#land(entry)
		this.#entries.delete(entry.item.id)
		this.#idBySlot.delete(entry.item.slot)
	}

	#land(entry) {
		this.#bytesInFlight -= entry.inFlight
		entry.inFlight = 0
	}

	#seal(item) {
		const { crypto, membership, profile } = this.#context
		item.keyId = membership.keys.keyId
		item.resets = membership.record.resets
		const sender = profile.store.getState().deviceId
		return sealEnvelope(crypto, membership.keys, { ...item, sender })
	}

	#flush() {
		const { link, clock } = this.#context
		if (!link.isConnected || !this.#entries.size) return
		this.#cancelTick ??= clock.every(TICK_MS, () => this.#tick())
		const envelopes = []
		for (const entry of this.#entries.values()) {
			if (!entry.stored || this.#bytesInFlight >= BATCH_BYTES) break
			if (entry.inFlight || entry.refusedAt !== undefined) continue
			const envelope = this.#seal(entry.item)
			this.#bytesInFlight += entry.inFlight = envelope.length
			envelopes.push(envelope)
		}
		for (const { kind, ...fields } of batchEnvelopes(envelopes)) {
			link.send(kind, fields)
		}
	}

	#pause() {
		this.#stopTicking()
		for (const entry of this.#entries.values()) {
			this.#land(entry)
			entry.refusedAt = undefined
		}
	}

	#stopTicking() {
		this.#cancelTick?.()
		this.#cancelTick = undefined
	}

	/** Ticks only while the link is up, so time spent disconnected never fails a message. */
	#tick() {
		if (!this.#entries.size) return this.#stopTicking()
		const now = this.#context.clock.monotonic()
		for (const entry of this.#entries.values()) {
			entry.waitedMs += TICK_MS
			if (entry.waitedMs > ACK_TIMEOUT_MS) this.#setFailed(entry, true)
			if (now - entry.refusedAt >= RESEND_REFUSED_MS)
				entry.refusedAt = undefined
		}
		this.#flush()
	}

	#accept(id) {
		const entry = this.#entries.get(id)
		if (!entry) return
		const { item } = entry
		this.#remove(entry)
		this.#inBackground(this.#context.teamData.delete(storageKey(item)))
		this.#inBackground(this.#sent.save(item))
		this.#announce(item, 'sent')
	}

	#refused({ ids, reason }) {
		if (reason !== this.#lastRefusal) this.#context.notify(reason)
		this.#lastRefusal = reason
		for (const entry of ids.map((id) => this.#entries.get(id))) {
			if (!entry) continue
			this.#land(entry)
			entry.refusedAt = this.#context.clock.monotonic()
			this.#setFailed(entry, true)
		}
		this.#flush()
	}

	#setFailed({ item }, failed) {
		if (Boolean(item.failed) === failed) return
		item.failed = failed
		this.#inBackground(this.#context.teamData.set(storageKey(item), item))
		this.#announce(item, failed ? 'failed' : 'queued')
	}

	/** If bookkeeping cannot be saved, the item is sent again after a restart, which is harmless. */
	#inBackground(write) {
		write.catch(this.#context.ports.reportError)
	}

	#announce({ id, kind }, state) {
		this.emit('state', { id, kind, state })
	}
}
