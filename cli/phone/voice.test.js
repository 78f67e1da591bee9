import assert from 'node:assert/strict'
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import wavefile from 'wavefile'
import { stoi } from '../../bench/lib/stoi.js'
import { durationOf, toFloats } from '../../src/voice/pcm.js'
import { Resampler } from '../../src/voice/resampler.js'
import { makeSpeech } from '../../src/voice/test-helpers.js'
import { spawnPhone, startTestNode, temporaryDir } from '../../testing/index.js'
import { encodeWav, readWav } from './wav.js'

const speech = makeSpeech(600)

function fileOf(t, bytes) {
	const file = join(temporaryDir(t), 'speech.wav')
	writeFileSync(file, bytes)
	return file
}

test('talk is heard by a teammate, who is told that the channel is busy meanwhile', async (t) => {
	const node = await startTestNode(t)
	const alpha = await spawnPhone(t, node)
	const bravo = await spawnPhone(t, node, { callsign: 'Bravo' })
	const file = fileOf(t, encodeWav(makeSpeech(3000)))
	bravo.send({ do: 'talk', file: 'absent.wav' })
	await bravo.waitFor('notice', {
		text: 'Cannot read absent.wav as WAV: no such file',
	})

	alpha.send({ do: 'talk', file })
	const exited = alpha.end()
	await bravo.waitFor('ptt', { state: 'receiving', talker: 'Alpha' })
	bravo.send({ do: 'talk', file })
	await bravo.waitFor('ptt', {
		state: 'blocked',
		talker: 'Alpha',
		reason: 'Channel busy – Alpha talking',
	})

	const heard = await bravo.waitFor('heard', { from: 'Alpha' })
	const samples = await readWav(heard.file)
	assert.ok(durationOf(samples) > 2800)
	assert.ok(samples.join().includes(speech.subarray(0, 900).join()))
	assert.equal(await exited, 0)
	assert.deepEqual(
		alpha.matching('ptt').map(({ state }) => state),
		['requesting', 'transmitting', 'idle'],
	)
})

test('a WAV gives the same speech however it was saved', async (t) => {
	const floats = new Resampler({ from: 16_000, to: 44_100 }).push(
		toFloats(speech),
	)
	for (const depth of ['16', '24', '32f']) {
		const wav = new wavefile.WaveFile()
		wav.fromScratch(2, 44_100, '32f', [floats, floats])
		wav.toBitDepth(depth)
		assert.ok(stoi(speech, await readWav(fileOf(t, wav.toBuffer()))) > 0.99)
	}

	// A program that writes to a pipe cannot go back to fill in the lengths.
	const piped = Buffer.from(encodeWav(speech))
	for (const offset of [4, 40]) piped.writeUInt32LE(0xffffffff, offset)
	assert.deepEqual(await readWav(fileOf(t, piped)), speech)
})

test('a file that is not sound is refused by name', async (t) => {
	const empty = encodeWav(new Int16Array(0))
	for (const bytes of [
		'',
		'ID3 not a WAV file',
		empty,
		empty.subarray(0, 30),
	]) {
		await assert.rejects(readWav(fileOf(t, bytes)), /Cannot read .*speech\.wav/)
	}
})
