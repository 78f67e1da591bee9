import assert from 'node:assert/strict'
import { test } from 'node:test'
import { parseAddress } from './address.js'

test('an address means the same however it is typed', () => {
	const forms = {
		'ws://10.41.0.2:4780': [
			'10.41.0.2',
			' 10.41.0.2 : 4780 ',
			'HTTP://10.41.0.2:4780/',
			'ws://10.41.0.2',
			'http://10.41.0.2:4780/chat?x=1#y',
			'10. 41. 0. 2',
			'10,41,0,2',
			'010.041.000.002',
			'１０．４１．０．２：４７８０',
			'\u200e10.41.0.2\u00a0\n',
		],
		'ws://ridge.local:4780': [
			'Ridge.local',
			'ridge.local.',
			'ws://ridge.local/',
		],
		'ws://ridge:80': ['ridge:80'],
		'wss://ridge:4780': ['https://ridge', 'wss://ridge:4780'],
		'ws://[fd00::2]:4780': ['fd00::2', '[FD00::2]', 'http://[fd00::2]:4780'],
	}
	for (const [address, typed] of Object.entries(forms)) {
		for (const text of typed) assert.equal(parseAddress(text), address, text)
	}
})

test('what is no address is refused with its cause', () => {
	const causes = {
		'  ': /Enter the node’s address/,
		'10.41.0': /four numbers/,
		'10.41..2': /four numbers/,
		'10.41.0.256': /four numbers/,
		'ridge:0': /port is 1 to 65535/,
		'ridge:70000': /port is 1 to 65535/,
		'ftp://ridge': /may start with/,
		'constructor://ridge': /may start with/,
		'user@ridge': /write it like/,
		'http://': /write it like/,
	}
	for (const [text, cause] of Object.entries(causes)) {
		assert.throws(() => parseAddress(text), cause, text)
	}
})
