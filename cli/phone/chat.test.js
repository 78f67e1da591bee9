import assert from 'node:assert/strict'
import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { decode } from 'jpeg-js'
import { inspectJpeg } from '../../src/photos/jpeg.js'
import { makeJpeg, withExif } from '../../src/photos/test-helpers.js'
import { spawnPhone, startTestNode, temporaryDir } from '../../testing/index.js'
import { makePreview } from './photo-preview.js'

const jpeg = makeJpeg({ width: 640, height: 480, noise: 120 })

function fileWith(t, bytes) {
	const file = join(temporaryDir(t), 'my photo.jpg')
	writeFileSync(file, bytes)
	return file
}

test('say and photo reach a teammate once each, across its restarts, though the sender exits at once', async (t) => {
	const node = await startTestNode(t)
	const bravo = await spawnPhone(t, node, { callsign: 'Bravo' })
	const alpha = await spawnPhone(t, node)
	alpha.send({ do: 'say', text: 'test' })
	const { id } = await alpha.waitFor('receipt', { state: 'delivered' })
	await bravo.end()

	alpha.send({ do: 'photo', file: fileWith(t, withExif(jpeg, 1)) })
	assert.equal(await alpha.end(), 0)
	const again = await spawnPhone(t, node, {
		callsign: 'Bravo',
		dataDir: bravo.dataDir,
	})
	const { file } = await again.waitFor('message', { from: 'Alpha' })
	await again.end()

	assert.deepEqual(
		alpha.matching('receipt').map(({ text, state }) => `${text} ${state}`),
		['test queued', 'test sent', 'test delivered', ' queued', ' sent'],
	)
	assert.deepEqual(bravo.matching('message'), [
		{ event: 'message', id, from: 'Alpha', text: 'test' },
	])
	assert.equal(again.matching('message').length, 1)
	assert.ok(readFileSync(file).equals(jpeg))
})

test('what cannot be sent gets a notice that names the cause', async (t) => {
	const alpha = await spawnPhone(t, await startTestNode(t))
	const large = makeJpeg({ width: 800, height: 600, noise: 255, quality: 90 })
	const refusals = [
		[{ do: 'say', text: 'x'.repeat(1001) }, /at most 1,000 characters/],
		[{ do: 'photo', file: fileWith(t, 'field notes') }, /not a photo/],
		[{ do: 'photo', file: fileWith(t, large) }, /at most 300 KB/],
		[{ do: 'photo', file: 'missing.jpg' }, /missing.jpg: no such file/],
		[{ do: 'photo', file: temporaryDir(t) }, /not a file/],
	]
	for (const [command] of refusals) alpha.send(command)
	await alpha.end()

	const notices = alpha.matching('notice')
	refusals.forEach(([, text], index) => assert.match(notices[index].text, text))
	assert.deepEqual(alpha.matching('receipt'), [])
})

test('a preview is a small copy that is turned like its photo', () => {
	const preview = makePreview(withExif(jpeg, 6))
	const { data } = decode(preview)

	assert.deepEqual(inspectJpeg(preview), {
		width: 60,
		height: 80,
		orientation: 6,
	})
	assert.ok(preview.length < 2048)
	assert.ok(
		data[0] > 170 && data.at(-2) > 170,
		'red on the left, blue on the right',
	)
})
