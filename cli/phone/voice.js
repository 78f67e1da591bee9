import { randomUUID } from 'node:crypto'
import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import * as v from 'valibot'
import { systemClock } from '../../src/clock/system-clock.js'
import { TEXTS } from '../../src/texts.js'
import { VirtualAudio } from './virtual-audio.js'

/** A `talk` piped in at start-up comes before the link does. */
const CONNECT_GRACE_MS = 3000

const audio = new VirtualAudio({ clock: systemClock })
// Most phones never talk or listen, and start sooner without it.
const loadWav = () => import('./wav.js')

export const createPorts = () => ({ audio })

function printStates({ voice, link }, print) {
	let printed = JSON.stringify({ state: 'idle' })
	return voice.store.subscribe((now, before) => {
		const event = {
			state: now.state,
			talker: now.busyWith ?? now.talker ?? undefined,
			reason: now.state === 'blocked' ? now.reason : undefined,
		}
		if (JSON.stringify(event) !== printed) print('ptt', event)
		printed = JSON.stringify(event)
		const turnedWeak =
			before.linkQuality === 'good' && now.linkQuality !== 'good'
		if (turnedWeak && link.isConnected)
			print('notice', { text: TEXTS.linkTooWeak })
	})
}

export function attach({ client, print, dataDir }) {
	let talking = Promise.resolve()
	let saving = Promise.resolve()

	async function save(from, samples) {
		const time = new Date().toISOString().replace(/[-:]|\.\d+/g, '')
		const folder = join(dataDir, 'heard')
		const file = join(folder, `${time}-${randomUUID().slice(0, 8)}.wav`)
		try {
			const { encodeWav } = await loadWav()
			await mkdir(folder, { recursive: true, mode: 0o700 })
			await writeFile(file, encodeWav(samples), { mode: 0o600 })
			print('heard', { from, file })
		} catch (error) {
			print('notice', {
				text: `Cannot save what ${from} said: ${error.message}`,
			})
		}
	}

	async function talk(samples) {
		await Promise.race([client.link.outcome(), sleep(CONNECT_GRACE_MS)])
		await audio.speak(client.voice, samples)
	}

	printStates(client, print)
	client.features.subscribe(() => printStates(client, print))
	client.events.on('heard', ({ callsign, playsFrom, playsUntil }) => {
		const samples = audio.take(playsFrom, playsUntil)
		saving = saving.then(() => save(callsign, samples))
	})

	return {
		commands: {
			talk: {
				fields: { file: v.string('it is the path of a WAV file') },
				/** Later commands go ahead while it speaks, and a later `talk` waits its turn. */
				async run({ file }) {
					const samples = await (await loadWav()).readWav(file)
					talking = talking.then(() => talk(samples))
				},
			},
		},
		drain: () => talking.then(() => saving),
	}
}
