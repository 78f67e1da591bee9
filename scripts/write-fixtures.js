// Saves a phone's and a node's data as this version writes them, for testing/fixtures.test.js.
import {
	existsSync,
	readdirSync,
	readFileSync,
	statSync,
	writeFileSync,
} from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { zipSync } from 'fflate'
import { NODE_FORMAT_VERSION } from '../backend/lib/database.js'
import { withCleanup } from '../bench/lib/with-cleanup.js'
import {
	pickedFile,
	RED,
	solidPng,
	writeMbtiles,
} from '../src/maps/test-helpers.js'
import { makeJpeg } from '../src/photos/test-helpers.js'
import { PHONE_FORMAT_VERSION } from '../src/storage/vault.js'
import { fixturePhonePorts, FIXTURES } from '../testing/fixtures.js'
import {
	startTestNode,
	startTestPhone,
	temporaryDir,
	until,
} from '../testing/index.js'
import { fail } from './lib/run.js'

const target = fileURLToPath(
	new URL(
		`phone-${PHONE_FORMAT_VERSION}-node-${NODE_FORMAT_VERSION}.zip`,
		FIXTURES,
	),
)
if (existsSync(target))
	fail(`${target} exists. A released format’s fixture is never rewritten`)

async function useEveryFeature(t, dir) {
	const node = await startTestNode(t, { dataDir: join(dir, 'node') })
	const alpha = await startTestPhone(t, node, {
		ports: fixturePhonePorts(t, dir),
		passphrase: 'the first passphrase',
	})
	await alpha.profile.update({
		color: '#12833F',
		units: 'imperial',
		trailMinutes: 60,
	})
	await alpha.chat.send('Under the first key')
	await until(() => alpha.outbox.size === 0)
	await alpha.team.changePassphrase('the second passphrase')
	const bravo = await startTestPhone(t, node, {
		callsign: 'Bravo',
		passphrase: 'the second passphrase',
	})
	await until(async () => (await bravo.chat.history()).length === 1)

	await bravo.chat.send('Found a glove 🧤')
	const deleted = await bravo.chat.send('Deleted on Alpha')
	const photo = await bravo.chat.sendPhoto({
		jpeg: makeJpeg(),
		caption: 'The glove',
	})
	bravo.positions.reportFix({ lat: 46.36, lon: 14.09 })
	await alpha.annotations.saveMarker({ title: 'Camp', lat: 46.1, lon: 14.2 })
	await alpha.annotations.saveZone({
		...{ name: 'Sector 1', color: '#1565E0', alertOnExit: true },
		points: [
			[46, 14],
			[46, 15],
			[47, 15],
		],
	})
	await alpha.quickReplies.add('Dog is on a scent')
	await until(() => alpha.nodes.store.getState().nodes[0]?.grantKey)
	await alpha.nodes.configure(node.identity.nodeId, {
		loraProtocol: 'meshcore',
		privacyMode: 'limited',
	})
	for (const place of ['phone', 'node']) {
		const path = join(temporaryDir(t), `On the ${place}.mbtiles`)
		writeMbtiles(path, [{ z: 0, x: 0, y: 0, bytes: solidPng(RED) }])
		await alpha.layers.importFile(pickedFile(path), place)
	}

	await until(async () => (await bravo.chat.get(photo)).state === 'delivered')
	await until(async () => (await alpha.chat.history())[0].state === 'delivered')
	await until(() => alpha.positions.teammates()[0]?.fix)
	await alpha.chat.remove(deleted)
	await until(() => alpha.outbox.size + bravo.outbox.size === 0)
	alpha.link.disconnect()
	await alpha.chat.send('Still queued')
}

await withCleanup(async (outer) => {
	const dir = temporaryDir(outer)
	await withCleanup((t) => useEveryFeature(t, dir))
	const files = readdirSync(dir, { recursive: true })
		.filter((name) => statSync(join(dir, name)).isFile())
		.map((name) => [name, readFileSync(join(dir, name))])
	writeFileSync(target, zipSync(Object.fromEntries(files), { level: 9 }))
})
console.log(`Wrote ${target}`)
