import assert from 'node:assert/strict'
import { test } from 'node:test'
import { resetTeam } from '../../backend/lib/identity/data-folder.js'
import {
	memoryPorts,
	PASSPHRASE,
	startTestNode,
	startTestPhone,
	until,
	untilLink,
} from '../../testing/index.js'

const refusalOf = (phone) => phone.link.store.getState().refusal
const untilRefusal = (phone, refusal) =>
	until(() => refusalOf(phone) === refusal)
const callsignsKnownTo = (phone) =>
	Object.values(phone.roster.store.getState().members).map((m) => m.callsign)

test('the first phone creates the team, and the next joins it with the passphrase alone', async (t) => {
	const node = await startTestNode(t)
	const alpha = await startTestPhone(t, node, {
		create: false,
		expect: 'refused',
	})
	assert.equal(refusalOf(alpha), 'no_team')
	assert.equal(alpha.link.store.getState().node.canCreateTeam, true)

	await alpha.team.create(PASSPHRASE)
	const bravo = await startTestPhone(t, node, {
		callsign: 'Bravo',
		create: false,
	})

	await until(() => callsignsKnownTo(alpha).includes('Bravo'))
	await until(() => callsignsKnownTo(bravo).includes('Alpha'))
	assert.equal(node.team.canCreate, false)
})

test('the passphrase is erased from the phone once it is admitted', async (t) => {
	const phone = await startTestPhone(t, null)
	const secrets = () => [...phone.ports.secrets.rows.values()]
	assert.ok(secrets().includes(PASSPHRASE))

	phone.link.connect((await startTestNode(t)).address)
	await untilLink(phone, 'connected')
	assert.ok(!secrets().includes(PASSPHRASE))
})

test('a passphrase joins however its spaces and accents were typed', async (t) => {
	const node = await startTestNode(t)
	await startTestPhone(t, node, { passphrase: 'café du col 12' })
	const passphrase = '  cafe\u0301\u00a0du col １２ \n'
	const bravo = await startTestPhone(t, node, { passphrase, expect: null })
	assert.equal((await bravo.link.outcome()).state, 'connected')
})

test('a node that did not make the mesh file cannot create the team', async (t) => {
	const first = await startTestNode(t)
	const second = await startTestNode(t, { meshFile: first.meshFile })
	const phone = await startTestPhone(t, second, { expect: 'refused' })
	await assert.rejects(phone.team.create(PASSPHRASE), /first node/)
	assert.equal(second.team.record, null)
})

test('a phone with another passphrase is refused, learns nothing, and joins once it is retyped', async (t) => {
	const node = await startTestNode(t)
	await startTestPhone(t, node)
	const options = { passphrase: 'not the one', expect: 'refused' }
	const bravo = await startTestPhone(t, node, { ...options, callsign: 'Bravo' })
	assert.equal(refusalOf(bravo), 'wrong_passphrase')
	assert.deepEqual(callsignsKnownTo(bravo), [])
	assert.equal(bravo.link.http, undefined)

	await bravo.team.enterPassphrase(PASSPHRASE)
	await until(() => callsignsKnownTo(bravo).includes('Alpha'))
})

test('a typo while connected is named and costs nothing', async (t) => {
	const phone = await startTestPhone(t, await startTestNode(t))
	await assert.rejects(phone.team.enterPassphrase('not the one'), {
		message: 'Wrong team passphrase',
	})
	await assert.rejects(phone.team.enterPassphrase('short'), /at least 8/)
	assert.equal(phone.link.isConnected, true)
})

test('a passphrase change closes old connections, and keeps history readable', async (t) => {
	const node = await startTestNode(t)
	const alpha = await startTestPhone(t, node)
	const bravo = await startTestPhone(t, node, { callsign: 'Bravo' })
	await until(() => callsignsKnownTo(alpha).includes('Bravo'))

	await alpha.team.changePassphrase('a newer passphrase')
	assert.equal(alpha.link.isConnected, true)
	await untilRefusal(bravo, 'wrong_passphrase')

	// Bravo's entry was sealed under the old key, which Charlie never held.
	const passphrase = 'a newer passphrase'
	const charlie = await startTestPhone(t, node, {
		callsign: 'Charlie',
		passphrase,
	})
	await until(() => callsignsKnownTo(charlie).includes('Bravo'))
	await bravo.team.enterPassphrase(passphrase)
	await untilLink(bravo, 'connected')
})

test('a phone brings the team record to a node of its mesh that lacks it', async (t) => {
	const first = await startTestNode(t)
	const phone = await startTestPhone(t, first)
	await phone.team.changePassphrase('a newer passphrase')
	const cutOff = await startTestNode(t, { meshFile: first.meshFile })

	phone.link.connect(cutOff.address)
	await untilLink(phone, 'connected')
	assert.equal(cutOff.team.record.keyId, first.team.record.keyId)
})

test('after reset-team, a new passphrase takes over and phones seal their items again', async (t) => {
	const node = await startTestNode(t)
	const alpha = await startTestPhone(t, node)
	const { teamId } = alpha.team.store.getState()
	await until(() => alpha.outbox.size === 0 && node.envelopes.head > 0)

	resetTeam({ dataDir: node.dataDir })
	const passphrase = 'recovered passphrase'
	const bravo = await startTestPhone(t, node, { callsign: 'Bravo', passphrase })
	await untilRefusal(alpha, 'wrong_passphrase')
	assert.deepEqual(callsignsKnownTo(bravo), [])

	await alpha.team.enterPassphrase(passphrase)
	await until(() => callsignsKnownTo(bravo).includes('Alpha'))
	assert.equal(alpha.team.store.getState().teamId, teamId)
})

test('reset-team --erase starts an empty team, which old phones must choose to join', async (t) => {
	const node = await startTestNode(t)
	const alpha = await startTestPhone(t, node)
	await until(() => node.envelopes.head > 0)

	resetTeam({ dataDir: node.dataDir, erase: true })
	const bravo = await startTestPhone(t, node, { callsign: 'Bravo' })
	await untilRefusal(alpha, 'other_team')
	const stored = node.envelopes.after(0, Infinity)
	const sender = Buffer.from(alpha.deviceId, 'hex')
	assert.ok(stored.every(({ bytes }) => !Buffer.from(bytes).includes(sender)))

	await alpha.team.joinOffered(PASSPHRASE)
	await until(() => callsignsKnownTo(bravo).includes('Alpha'))
})

test('another mesh is only offered; moving keeps each team’s data apart, and moving back finds it', async (t) => {
	const [home, away] = [await startTestNode(t), await startTestNode(t)]
	const alpha = await startTestPhone(t, home)
	await startTestPhone(t, home, { callsign: 'Bravo' })
	await startTestPhone(t, away, {
		callsign: 'Zulu',
		passphrase: 'their passphrase',
	})
	await until(() => callsignsKnownTo(alpha).includes('Bravo'))

	alpha.link.connect(away.address)
	await untilRefusal(alpha, 'other_team')
	const queued = await alpha.outbox.publish('marker', ['for home only'])
	await assert.rejects(
		alpha.team.joinOffered(PASSPHRASE),
		/Wrong team passphrase/,
	)
	await untilRefusal(alpha, 'other_team')

	await alpha.team.joinOffered('their passphrase')
	await until(() => callsignsKnownTo(alpha).includes('Zulu'))
	assert.deepEqual(callsignsKnownTo(alpha), ['Zulu'])
	assert.equal(away.envelopes.has(queued + away.team.record.keyId), false)

	alpha.link.connect(home.address)
	await untilRefusal(alpha, 'other_team')
	await alpha.team.joinOffered(PASSPHRASE)
	assert.deepEqual(callsignsKnownTo(alpha), ['Bravo'])
	await until(() => home.envelopes.has(queued + home.team.record.keyId))
})

test('a restarted phone rejoins without its passphrase', async (t) => {
	const node = await startTestNode(t)
	const ports = memoryPorts()
	const before = await startTestPhone(t, node, { ports })
	await before.close()
	const after = await startTestPhone(t, node, { ports, passphrase: null })
	assert.equal(after.deviceId, before.deviceId)
})
