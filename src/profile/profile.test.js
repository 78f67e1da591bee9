import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startTestNode, startTestPhone, until } from '../../testing/index.js'
import { callsignField, fieldProblem, parseField } from './fields.js'

const labelsKnownTo = (phone) =>
	Object.values(phone.roster.store.getState().members).map(({ label }) => label)

test('a callsign counts characters as people do', () => {
	for (const callsign of [
		'A',
		'A&B<"',
		'فريق ١',
		'👩‍🚒'.repeat(12),
		'e\u0301'.repeat(12),
	]) {
		assert.equal(fieldProblem(callsignField, callsign), undefined, callsign)
	}
	assert.equal(parseField(callsignField, ' Jose\u0301 '), 'José')
	assert.match(fieldProblem(callsignField, 'x'.repeat(13)), /at most 12/)
	assert.match(fieldProblem(callsignField, ' \u200b '), /Enter a callsign/)
	assert.match(fieldProblem(callsignField, 'a\nb'), /line breaks/)
})

test('a bad value changes nothing in the profile', async (t) => {
	const { profile } = await startTestPhone(t, null)
	const before = profile.store.getState()
	await assert.rejects(
		profile.update({ units: 'imperial', color: 'red' }),
		/color/,
	)
	assert.deepEqual(profile.store.getState(), before)
})

test('teammates see a new callsign, and can tell two of one callsign apart', async (t) => {
	const node = await startTestNode(t)
	const alpha = await startTestPhone(t, node)
	const bravo = await startTestPhone(t, node, { callsign: 'Bravo' })
	await until(() => labelsKnownTo(alpha).includes('Bravo'))

	await bravo.profile.update({ callsign: 'ALPHA' })
	const tag = bravo.deviceId.slice(0, 4).toUpperCase()
	await until(() => labelsKnownTo(alpha).includes(`ALPHA #${tag}`))
	assert.deepEqual(
		node.phones.list().map(({ callsign }) => callsign),
		['Alpha', 'ALPHA'],
	)
})
