import assert from 'node:assert/strict'
import { existsSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { fileURLToPath } from 'node:url'
import { findLag } from '../bench/lib/align-speech.js'
import { stoi } from '../bench/lib/stoi.js'
import { encodeWav, readWav } from '../cli/phone/wav.js'
import { fromFloats, joinSamples, samplesIn } from '../src/voice/pcm.js'
import { Resampler } from '../src/voice/resampler.js'
import { makeSpeech } from '../src/voice/test-helpers.js'
import { spawnPhone, temporaryDir } from '../testing/index.js'
import { startTestMesh } from '../testing/mesh.js'
import { untilTeamReaches } from '../bench/lib/crowd.js'
import {
	checkAccessibility,
	openJoinedPhone,
	openTab,
	startWebNode,
} from './lib/index.js'

const SAMPLE = fileURLToPath(
	new URL('../../shared/samples/speech/read-speech.wav', import.meta.url),
)
const RECORD_SECONDS = 4

const shows = (page, testId, text) =>
	page.getByTestId(testId).filter({ hasText: text }).waitFor()

async function hold(page, testId = 'ptt-button') {
	await page.getByTestId(testId).hover()
	await page.mouse.down()
}

/** Notes each sound that the page hands to its speaker, and each microphone that it opens. */
const watchAudio = (page) =>
	page.addInitScript(() => {
		Object.assign(window, { played: [], tracks: [] })
		const { start } = AudioBufferSourceNode.prototype
		AudioBufferSourceNode.prototype.start = function (at) {
			if (this.context.state === 'running') window.played.push(this.buffer)
			start.call(this, at)
		}
		const devices = navigator.mediaDevices
		const open = devices.getUserMedia.bind(devices)
		devices.getUserMedia = async (constraints) => {
			const stream = await open(constraints)
			window.tracks.push(...stream.getTracks())
			return stream
		}
	})

async function recordSpeaker(page) {
	await page.waitForFunction(
		(seconds) =>
			window.played.reduce((sum, { duration }) => sum + duration, 0) > seconds,
		RECORD_SECONDS,
	)
	const { from, floats } = await page.evaluate(() => ({
		from: window.played[0].sampleRate,
		floats: window.played.flatMap((buffer) => [...buffer.getChannelData(0)]),
	}))
	return fromFloats(new Resampler({ from, to: 16_000 }).push(floats))
}

/** The better of two seconds, since a busy machine's microphone skips. */
function recognise(speech, heard) {
	const second = samplesIn(1000)
	const scores = [1, 2].map((at) => {
		const piece = heard.subarray(at * second, (at + 1) * second)
		const lag = findLag(piece, speech, speech.length - second)
		return stoi(speech.subarray(lag, lag + second), piece)
	})
	return Math.max(...scores)
}

test('a browser on another node plays the talker live, and cannot cut in (acceptance check 8)', async (t) => {
	const speech = existsSync(SAMPLE)
		? (await readWav(SAMPLE)).subarray(0, samplesIn(7000))
		: makeSpeech(7000)
	const file = join(temporaryDir(t), 'speech.wav')
	writeFileSync(file, encodeWav(speech))
	const { nodes } = await startTestMesh(t, {
		conditions: { delayMs: 5 },
		processes: true,
	})
	const options = {
		beforeLoad: watchAudio,
		browserArgs: [`--use-file-for-fake-audio-capture=${file}`],
	}
	const b = await openJoinedPhone(t, nodes[0], { callsign: 'B', ...options })
	await openTab(b, 'talk')
	await untilTeamReaches(nodes)
	const a = await openJoinedPhone(t, nodes[1], { callsign: 'A', ...options })
	await openTab(a, 'talk')
	await shows(a, 'ptt-status', 'Channel clear')

	await b.keyboard.down('Space')
	await shows(b, 'ptt-status', 'You are live')
	await shows(a, 'ptt-status', 'B is talking')
	const heard = await recordSpeaker(a)
	// Chromium loops the file.
	const score = recognise(joinSamples([speech, speech]), heard)
	t.diagnostic(`STOI ${score.toFixed(2)}`)
	assert.ok(score > 0.75, `STOI ${score}`)
	assert.ok(recognise(speech.toReversed(), heard) < score)

	await hold(a)
	await shows(a, 'ptt-reason', 'Channel busy – B talking')
	await a.mouse.up()
	await checkAccessibility(a, 'Talk, blocked')
	await shows(b, 'ptt-status', /You are live|s left/)

	await b.keyboard.up('Space')
	await b.waitForFunction(() =>
		window.tracks.every(({ readyState }) => readyState === 'ended'),
	)
	await a.getByText(/^Last heard: B, /).waitFor()
})

test('a denied microphone is named, and nothing is sent (acceptance check 7)', async (t) => {
	const node = await startWebNode(t)
	const listener = await spawnPhone(t, node, { callsign: 'B' })
	const page = await openJoinedPhone(t, node, {
		callsign: 'A',
		permissions: [],
	})

	await hold(page, 'ptt-floating')
	await shows(page, 'ptt-floating-status', 'Microphone permission denied')
	await page.mouse.up()
	await openTab(page, 'talk')
	await hold(page)
	await shows(page, 'ptt-reason', 'Microphone permission denied')
	await page.mouse.up()
	assert.deepEqual(listener.matching('ptt'), [])

	await page.context().grantPermissions(['microphone'])
	await hold(page)
	await listener.waitFor('ptt', { state: 'receiving', talker: 'A' })
	await page.mouse.up()
	await listener.waitFor('heard', { from: 'A' })
	assert.equal(listener.matching('heard').length, 1)
})
