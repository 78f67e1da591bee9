import assert from 'node:assert/strict'
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { test } from 'node:test'
import { unzipSync } from 'fflate'
import { NODE_FORMAT_VERSION } from '../backend/lib/database.js'
import { createClient } from '../src/client/create-client.js'
import { RED, solidPng } from '../src/maps/test-helpers.js'
import { makeJpeg } from '../src/photos/test-helpers.js'
import { PHONE_FORMAT_VERSION } from '../src/storage/vault.js'
import { fixturePhonePorts, FIXTURES } from './fixtures.js'
import {
	defer,
	startTestNode,
	startTestPhone,
	temporaryDir,
	until,
	untilLink,
} from './index.js'

const names = readdirSync(FIXTURES)

function unpackFixture(t, name) {
	const dir = temporaryDir(t)
	for (const [path, bytes] of Object.entries(
		unzipSync(readFileSync(new URL(name, FIXTURES))),
	)) {
		mkdirSync(dirname(join(dir, path)), { recursive: true })
		writeFileSync(join(dir, path), bytes)
	}
	return dir
}

const threadOf = async ({ chat }) =>
	(await chat.history()).map(({ callsign, text }) => `${callsign}: ${text}`)
const layersOf = ({ layers }) => layers.store.getState().layers

async function expectTeamPicture(phone) {
	const annotations = () => phone.annotations.store.getState()
	const bravo = () =>
		phone.positions.teammates().find(({ callsign }) => callsign === 'Bravo')
	await until(
		() =>
			annotations().markers.length &&
			annotations().zones.length &&
			bravo()?.fix,
	)
	const [{ title, lat, lon }] = annotations().markers
	assert.deepEqual([title, lat, lon], ['Camp', 46.1, 14.2])
	assert.deepEqual(annotations().zones[0].points, [
		[46, 14],
		[46, 15],
		[47, 15],
	])
	assert.deepEqual([bravo().fix.lat, bravo().fix.lon], [46.36, 14.09])

	const photo = await until(async () =>
		(await phone.chat.history()).find(({ kind }) => kind === 'photo'),
	)
	const jpeg = await until(() => phone.chat.readPhoto(photo.id))
	// The frame and scan; the metadata before them is removed on sending.
	assert.deepEqual([...jpeg.slice(-500)], [...makeJpeg().slice(-500)])
}

test('this version’s formats have a fixture', () => {
	assert.ok(
		names.includes(
			`phone-${PHONE_FORMAT_VERSION}-node-${NODE_FORMAT_VERSION}.zip`,
		),
	)
})

for (const name of names) {
	test(`the phone of ${name} opens whole, and sends what it had queued`, async (t) => {
		const dir = unpackFixture(t, name)
		const phone = await createClient(fixturePhonePorts(t, dir))
		defer(t, phone.close)

		const { callsign, color, units, trailMinutes } =
			phone.profile.store.getState()
		assert.deepEqual(
			[callsign, color, units, trailMinutes],
			['Alpha', '#12833F', 'imperial', 60],
		)
		const thread = [
			'Alpha: Under the first key',
			'Bravo: Found a glove 🧤',
			'Bravo: The glove',
			'Alpha: Still queued',
		]
		assert.deepEqual(await threadOf(phone), thread)
		const own = (await phone.chat.history()).filter(({ own }) => own)
		assert.deepEqual(
			own.map(({ state }) => state),
			['delivered', 'queued'],
		)
		assert.equal(
			phone.quickReplies.store.getState().replies.at(-1).text,
			'Dog is on a scent',
		)
		const layer = layersOf(phone).find(({ location }) => location === 'phone')
		assert.deepEqual([layer.name, layer.state], ['On the phone', 'ready'])
		await expectTeamPicture(phone)

		phone.link.connect(
			(await startTestNode(t, { dataDir: join(dir, 'node') })).address,
		)
		await untilLink(phone, 'connected')
		await until(() => phone.outbox.stateOf(own[1].id) === 'sent')
		assert.deepEqual(await threadOf(phone), thread)
	})

	test(`the node of ${name} gives a new phone everything`, async (t) => {
		const node = await startTestNode(t, {
			dataDir: join(unpackFixture(t, name), 'node'),
		})
		const phone = await startTestPhone(t, node, {
			callsign: 'Charlie',
			passphrase: 'the second passphrase',
			create: false,
		})

		await expectTeamPicture(phone)
		assert.deepEqual(await threadOf(phone), [
			'Alpha: Under the first key',
			'Bravo: Found a glove 🧤',
			'Bravo: Deleted on Alpha',
			'Bravo: The glove',
		])
		const { loraProtocol, privacyMode } = await until(
			() => phone.nodes.store.getState().nodes[0],
		)
		assert.deepEqual([loraProtocol, privacyMode], ['meshcore', 'limited'])
		const layer = await until(() => layersOf(phone)[0])
		const { baseUrl, token } = phone.link.http
		const tile = await fetch(
			`${baseUrl}/layers/${layer.id}/tiles/0/0/0?token=${token}`,
		)
		assert.deepEqual(
			new Uint8Array(await tile.arrayBuffer()),
			new Uint8Array(solidPng(RED)),
		)
	})
}
