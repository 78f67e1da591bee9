import assert from 'node:assert/strict'
import { test } from 'node:test'
import { ManualClock } from '../clock/manual-clock.js'
import { SendQueue } from './send-queue.js'

test('on a busy socket, voice goes ahead of chat and chat ahead of photos', async () => {
	const [clock, socket, written] = [
		new ManualClock(),
		{ bufferedAmount: 1e6 },
		[],
	]
	const queue = new SendQueue({ socket, clock, write: (f) => written.push(f) })
	queue.push('photo', 'bulk')
	queue.push('chat 1')
	queue.push('chat 2')
	queue.push('voice', 'voice')
	assert.deepEqual(written, [])

	socket.bufferedAmount = 0
	await clock.advance(10)
	assert.deepEqual(written, ['voice', 'chat 1', 'chat 2', 'photo'])
	assert.equal(queue.backlog, 0)
})
