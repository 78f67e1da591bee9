import assert from 'node:assert/strict'
import { test } from 'node:test'
import { decode, encode } from '@msgpack/msgpack'
import fc from 'fast-check'
import { fuzzOptions } from '../../testing/fuzz.js'
import { markMatches, searchThread } from './search.js'
import { Thread } from './thread.js'

/** Stores encoded values, counts the bytes that move, and can be made full. */
function countingData() {
	const values = new Map()
	const data = {
		read: 0,
		written: 0,
		full: false,
		async get(key) {
			data.read += values.get(key)?.length ?? 0
			return values.has(key) ? decode(values.get(key)) : undefined
		},
		async set(key, value) {
			if (data.full) throw new Error('full')
			values.set(key, encode(value))
			data.written += values.get(key).length
		},
	}
	return data
}

const idOf = (number) => number.toString(16).padStart(32, '0')
const message = (number, more) => ({
	id: idOf(number),
	callsign: 'Alpha',
	text: `message ${number}`,
	...more,
})
const range = (from, to, more) =>
	Array.from({ length: to - from }, (_, index) => message(from + index, more))
const save = (thread, records) => thread.run((tx) => thread.save(tx, records))
const shown = (thread) =>
	thread.store.getState().messages.map(({ id }) => parseInt(id, 16))

async function open(data = countingData(), records = []) {
	const thread = new Thread(data)
	await save(thread, records)
	await thread.showNewest()
	return thread
}

test('records written in any order, again and deleted, read back sorted, with the right unread count', async () => {
	const record = fc.record({
		number: fc.nat(400),
		unread: fc.boolean(),
		deleted: fc.constantFrom(false, false, false, true),
		// Long texts fill a page each, so a few hundred records make a tree of three levels.
		length: fc.constantFrom(1, 13_000, 13_000),
	})
	const batches = fc.array(
		fc.uniqueArray(record, {
			selector: ({ number }) => number,
			maxLength: 80,
			size: 'max',
		}),
		{ maxLength: 10 },
	)
	const property = fc.asyncProperty(batches, async (plan) => {
		const data = countingData()
		const thread = await open(data)
		const expected = new Map()
		for (const batch of plan) {
			const records = batch.map(({ number, unread, deleted, length }) =>
				deleted
					? { id: idOf(number), deleted }
					: message(number, { unread, text: 'x'.repeat(length) }),
			)
			for (const one of records) expected.set(one.id, one)
			await save(thread, records)
		}
		const kept = [...expected.keys()]
			.sort()
			.map((id) => expected.get(id))
			.filter(({ deleted }) => !deleted)
		const unread = kept.filter((one) => one.unread)
		const reopened = await open(data)

		assert.deepEqual((await reopened.read({ count: Infinity })).found, kept)
		assert.deepEqual(thread.store.getState().messages, kept)
		assert.equal(reopened.store.getState().unread, unread.length)
		assert.equal(reopened.store.getState().firstUnreadId, unread[0]?.id ?? null)
	})
	await fc.assert(property, {
		...fuzzOptions,
		numRuns: fuzzOptions.numRuns / 10,
	})
})

test('opening a thread of 50,000 and adding to it move a few pages', async () => {
	const data = countingData()
	await open(data, range(0, 50_000))
	data.read = data.written = 0

	const thread = await open(data)
	await save(thread, [message(50_000)])

	assert.equal(shown(thread).at(-1), 50_000)
	assert.ok(data.read < 24_000, `${data.read} B read`)
	assert.ok(data.written < 24_000, `${data.written} B written`)
})

test('scrolling passes every message once, within a bounded window', async () => {
	const thread = await open(undefined, range(0, 1500))
	const seen = new Set(shown(thread))
	const scroll = async (load, isMore) => {
		while (thread.store.getState()[isMore]) {
			await thread[load]()
			const window = shown(thread)
			assert.ok(window.length <= 500)
			assert.equal(window.at(-1) - window[0], window.length - 1)
			for (const number of window) seen.add(number)
		}
	}
	await scroll('loadOlder', 'hasOlder')
	assert.equal(seen.size, 1500)
	await scroll('loadNewer', 'hasNewer')
	assert.equal(shown(thread).at(-1), 1499)
})

test('a flood of messages moves the window only for a reader who is at its end', async () => {
	const thread = await open(undefined, range(0, 10))
	thread.setFollowing(false)
	await save(thread, range(10, 1000))
	assert.equal(shown(thread)[0], 0)
	assert.equal(thread.store.getState().hasNewer, true)

	await thread.showNewest()
	await save(thread, range(1000, 2000))
	assert.equal(shown(thread).at(-1), 1999)
	assert.ok(shown(thread).length <= 500)
})

test('marking the rest as read leaves an earlier unread message unread', async () => {
	const thread = await open(undefined, range(0, 1200, { unread: true }))
	await thread.markRead([idOf(0)])
	await thread.markAllRead(idOf(2))

	const { unread, firstUnreadId } = thread.store.getState()
	assert.deepEqual([unread, firstUnreadId], [1, idOf(1)])
})

test('a write that a full phone refuses leaves the thread as it was', async () => {
	const data = countingData()
	const thread = await open(data, range(0, 3))
	data.full = true
	await assert.rejects(save(thread, range(3, 400)))
	data.full = false
	await save(thread, [message(400)])

	assert.deepEqual(shown(thread), [0, 1, 2, 400])
	assert.deepEqual(shown(await open(data)), [0, 1, 2, 400])
})

test('search finds every word, newest first, without regard to case or accents', async () => {
	const thread = await open(undefined, [
		message(0, { text: 'Refuge at the Cafe\u0301 (north)' }),
		...range(1, 2500),
		message(2500, { text: 'North CAFÉ isn’t open', callsign: 'Bravo' }),
	])
	const find = async (query) =>
		(await searchThread(thread, query)).map(({ id }) => parseInt(id, 16))

	assert.deepEqual(await find(' café north '), [2500, 0])
	assert.deepEqual(await find("bravo isn't"), [2500])
	assert.deepEqual(await find('(north'), [0])
	assert.deepEqual(await find(' '), [])
	assert.equal((await find('message')).length, 100)
})

test('a result starts just before its match', () => {
	const pieces = markMatches('one two three four five Café\nsix', 'cafe')
	assert.equal(
		pieces.map(({ text }) => text).join(''),
		'…three four five Café six',
	)
	assert.deepEqual(
		pieces.filter(({ matches }) => matches).map(({ text }) => text),
		['Café'],
	)
})
