import assert from 'node:assert/strict'
import { test } from 'node:test'
import { loraReach } from './selectors.js'

const LIMITED = {
	online: true,
	loraProtocol: 'meshtastic',
	privacyMode: 'limited',
	loraState: 'ready',
	requested: {},
}
const reach = (...changes) =>
	loraReach({ nodes: changes.map((change) => ({ ...LIMITED, ...change })) })

test('LoRa is offered only when a node in reach can transmit', () => {
	assert.equal(reach({}), 'limited')
	assert.equal(
		reach(
			{ privacyMode: 'dark' },
			{ online: false },
			{ loraState: 'searching' },
		),
		null,
	)
})

test('a sender is warned of the public channel if any node may put the text there', () => {
	assert.equal(reach({}, { privacyMode: 'open', online: false }), 'open')
	assert.equal(reach({}, { requested: { privacyMode: 'open' } }), 'open')
	assert.equal(
		reach({}, { privacyMode: 'open', loraProtocol: 'none' }),
		'limited',
	)
})
