import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setImmediate as settle } from 'node:timers/promises'
import { nodeCrypto as crypto } from '../../backend/lib/node-crypto.js'
import { ManualClock } from '../clock/manual-clock.js'
import { ChunkedLink } from './chunked-link.js'
import { PhotoDownloads } from './downloads.js'
import { preparePhoto, sealPhoto } from './sealed-photo.js'
import { makeJpeg } from './test-helpers.js'
import { createTransfers } from './transfer-store.js'

const { jpeg, photo } = preparePhoto(crypto, { jpeg: makeJpeg() })
const blob = sealPhoto(crypto, photo.key, jpeg)

/** A download whose node answers only when the test says, so that events can overtake answers. */
function startDownload() {
	const node = { answers: [], received: [] }
	const link = {
		isConnected: true,
		onConnected() {},
		on(event, handler) {
			node.progress = (have) => handler({ blobId: photo.blobId, have })
		},
		request: () => new Promise((resolve) => node.answers.push(resolve)),
	}
	node.answer = async (reply) => {
		node.answers.shift()?.(reply)
		await settle()
	}
	new PhotoDownloads({
		link,
		crypto,
		chunks: new ChunkedLink({ link, clock: new ManualClock() }),
		transfers: createTransfers(),
		onWhole: (id, whole) => node.received.push(whole),
	}).add([{ id: 'photo', ...photo }])
	return node
}

test('a status that was overtaken by progress does not stall the download', async () => {
	const node = startDownload()
	node.progress(100)
	node.progress(blob.length)
	await node.answer({ have: [0] })
	await node.answer({ bytes: blob.subarray(0, 100) })
	await node.answer({ bytes: blob.subarray(100) })

	assert.deepEqual(node.received, [jpeg])
})

test('nor does a short read from a node that has since got the rest', async () => {
	const node = startDownload()
	await node.answer({ have: [100] })
	node.progress(blob.length)
	await node.answer({ bytes: new Uint8Array() })
	await node.answer({ bytes: blob.subarray(100) })
	await node.answer({ bytes: blob })

	assert.deepEqual(node.received, [jpeg])
})
