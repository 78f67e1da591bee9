import assert from 'node:assert/strict'
import { test } from 'node:test'
import {
	runIsolated,
	whyNoNamespaces,
} from '../../../../bench/lib/namespaces.js'

const LAN = new URL('../../../../testing/lan.js', import.meta.url).href

test(
	'three new nodes on one network warn of each other, become one mesh after join, and answer mDNS',
	{ skip: whyNoNamespaces(['unshare', 'ip']) },
	async () => {
		const { warning, text, advertised } = await runIsolated(
			LAN,
			'switchOnThreeNodes',
		)
		assert.match(
			warning,
			/10\.41\.0\.[23] belongs to another mesh.*mesh-team node join/,
		)
		assert.equal(text, 'one mesh')
		assert.deepEqual(advertised, [
			'10.41.0.1:4780',
			'10.41.0.2:4780',
			'10.41.0.3:4780',
		])
	},
)
