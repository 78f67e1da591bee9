import assert from 'node:assert/strict'
import { test } from 'node:test'
import { kml, pointAt, writeKmz } from '../src/maps/test-helpers.js'
import { spawnPhone, temporaryDir } from '../testing/index.js'
import { joinTeam, openPhone, openTab, startWebNode } from './lib/index.js'

async function submitPassphrase(page, passphrase, { twice } = {}) {
	await page.getByTestId('passphrase').fill(passphrase)
	if (twice) await page.getByTestId('passphrase-repeat').fill(passphrase)
	await page.getByTestId('passphrase-submit').click()
}

/** Every value that the origin holds in IndexedDB, and the names of all else that it stores. */
function readBrowserStorage(page) {
	return page.evaluate(async () => {
		const result = (request) =>
			new Promise((done) => (request.onsuccess = () => done(request.result)))
		const rows = []
		for (const { name } of await indexedDB.databases()) {
			const db = await result(indexedDB.open(name))
			for (const table of db.objectStoreNames) {
				const store = db.transaction(table).objectStore(table)
				const [keys, values] = await Promise.all(
					[store.getAllKeys(), store.getAll()].map(result),
				)
				const text = (value) =>
					ArrayBuffer.isView(value)
						? new TextDecoder('latin1').decode(value)
						: String(value)
				rows.push(
					...keys.map((key, at) => [`${name}/${key}`, text(values[at])]),
				)
			}
			db.close()
		}
		const files = await Array.fromAsync(
			(await navigator.storage.getDirectory()).keys(),
		)
		const others = [...files, ...Object.keys(localStorage)]
		return { rows, others }
	})
}

test('a phone’s life with its teams', async (t) => {
	const node = await startWebNode(t)
	const page = await openPhone(t, node)
	await page.getByTestId('wizard-callsign').waitFor()
	const fresh = await readBrowserStorage(page)
	await joinTeam(page, { callsign: 'Ranger' })
	const click = (id) => page.getByTestId(id).click()
	const teammate = await spawnPhone(t, node, { callsign: 'Base' })
	const message = page.getByTestId('message').getByText('Trailhead at noon')

	await t.test(
		'an unread message shows on the Chat tab, and is stored sealed',
		async () => {
			teammate.send({ do: 'say', text: 'Trailhead at noon' })
			await page.getByRole('tab', { name: 'Chat, 1 unread' }).waitFor()
			const { rows } = await readBrowserStorage(page)
			assert.doesNotMatch(rows.flat().join(), /Trailhead|Ranger|north ridge/)
		},
	)

	await t.test(
		'settings survive a reload, and the link comes back',
		async () => {
			await openTab(page, 'settings')
			await click('settings-units-imperial')
			const imperial = page.getByRole('radio', {
				name: 'Imperial',
				checked: true,
			})
			await imperial.waitFor()
			await page.reload()
			await imperial.waitFor()
			await page.getByText('Connected to base').waitFor()
		},
	)

	await t.test(
		'leaving a re-run wizard asks before it drops the link',
		async () => {
			await click('settings-setup')
			assert.equal(await page.getByTestId('callsign').inputValue(), 'Ranger')
			await click('wizard-exit')
			await click('confirm-cancel')
			await page.getByRole('tab', { name: 'Map', selected: true }).waitFor()
			await openTab(page, 'settings')
			await page.getByText('Connected to base').waitFor()
		},
	)

	await t.test('a changed passphrase shuts out the old one', async () => {
		await click('settings-change-passphrase')
		await submitPassphrase(page, 'a second passphrase', { twice: true })
		await click('confirm-accept')
		await page.getByText('Passphrase changed').waitFor()
		await teammate.waitFor('link', { state: 'refused' })
		await teammate.kill()
		await openTab(page, 'chat')
		await message.waitFor()
	})

	await t.test(
		'another mesh is offered, and gets nothing of the old team',
		async () => {
			await node.stop()
			const stranger = await startWebNode(t, { port: new URL(node.url).port })
			const passphrase = 'the other team'
			const host = await spawnPhone(t, stranger, {
				callsign: 'Host',
				passphrase,
			})
			host.send({ do: 'say', text: 'Welcome over' })
			await page.reload()

			await page.getByRole('button', { name: 'Review' }).click()
			await page.getByText('Join this team?').waitFor()
			await submitPassphrase(page, passphrase)
			await click('confirm-accept')
			await click('connection-done')
			await page.getByTestId('message').getByText('Welcome over').waitFor()
			assert.equal(await message.count(), 0)
			assert.deepEqual(host.matching('message'), [])
		},
	)

	await t.test(
		'Clear all data leaves only what a fresh install has',
		async () => {
			await openTab(page, 'settings')
			await click('settings-layers')
			const chooser = page.waitForEvent('filechooser')
			await click('import-file')
			await (
				await chooser
			).setFiles(
				writeKmz(temporaryDir(t), 'camp.kmz', {
					'doc.kml': kml(pointAt('13.9,46.3')),
				}),
			)
			await click('import-to-phone')
			await page.getByTestId('layer-state-ready').waitFor()
			await click('back')
			const before = await readBrowserStorage(page)

			await click('settings-clear')
			await click('confirm-accept')
			await page.getByTestId('wizard-callsign').waitFor()
			assert.equal(await page.getByTestId('callsign').inputValue(), '')
			const after = await readBrowserStorage(page)
			const names = ({ rows }) => rows.map(([name]) => name)
			assert.deepEqual(names(after), names(fresh))
			assert.deepEqual(after.others, [])
			const old = new Set(before.rows.map(String))
			assert.deepEqual(
				names({ rows: after.rows.filter((row) => old.has(String(row))) }),
				['mesh-team-storage/format'],
			)
		},
	)
})

test('only one tab runs the app, and another can take over', async (t) => {
	const node = await startWebNode(t)
	const first = await openPhone(t, node)
	await first.getByTestId('wizard-callsign').waitFor()
	const second = await first.context().newPage()
	await second.goto(node.url)
	await second.getByRole('button', { name: 'Use it here' }).click()
	await second.getByTestId('wizard-callsign').waitFor()
	await first.getByTestId('startup-elsewhere').waitFor()
})

test('a page that came over plain HTTP points to HTTPS on the same port', async (t) => {
	const { port } = new URL((await startWebNode(t)).url)
	// Chromium maps this name to loopback, and does not trust it as it does localhost.
	const url = `http://ridge.internal:${port}`
	const page = await openPhone(
		t,
		{ url },
		{ ignoreHTTPSErrors: true, permissions: [] },
	)
	await page.getByRole('link', { name: 'Open the secure page' }).click()
	await joinTeam(page)
	assert.equal(page.url(), `https://ridge.internal:${port}/`)
})
