import assert from 'node:assert/strict'
import { test } from 'node:test'
import { seededRandom } from '../../backend/lib/emulator/seeded-random.js'
import { distance } from '../../src/geo/sphere.js'
import { spawnCli, startTestPhone, until } from '../../testing/index.js'
import { TEAMMATES } from './exercise.js'
import { SEARCH_CENTRE, Walker } from './walks.js'

test('with what the demo prints, a newcomer sees the team and is answered', async (t) => {
	const demo = spawnCli(t, ['demo', '--port', 0])
	const [, url, passphrase] = await demo.until(
		() => /Open: +(\S+)\s+Passphrase: +(.+)/.exec(demo.lines.join('\n')),
		{ timeoutMs: 60_000 },
	)
	const phone = await startTestPhone(
		t,
		{ address: url },
		{ passphrase, create: false, callsign: 'New' },
	)

	const onMap = () =>
		phone.positions.teammates().filter(({ fix, simulated }) => fix && simulated)
	await until(() => onMap().length === TEAMMATES.length)
	await phone.chat.send('Quad, where are you?')
	const answer = await until(async () =>
		(await phone.chat.history()).find(
			({ callsign }) => callsign === 'Sim Quad',
		),
	)
	assert.match(answer.text, /^\d+ m [a-z-]+ of base, driving/)

	assert.equal(await demo.kill('SIGINT'), 0)
	assert.equal(demo.stderr, '')
})

test('for hours, simulated teammates keep their pace and stay by the search', () => {
	for (const { walk, callsign } of TEAMMATES.filter(({ walk }) => walk.speed)) {
		const walker = new Walker({ ...walk, random: seededRandom(1) })
		let walked = 0
		for (let second = 0; second < 3 * 3600; second++) {
			const step = distance(walker.position, walker.step())
			assert.ok(step <= walk.speed * 1.2, callsign)
			assert.ok(distance(SEARCH_CENTRE, walker.position) < 500, callsign)
			walked += step
		}
		assert.ok(walked > 0.8 * walk.speed * 3 * 3600, callsign)
	}
})
