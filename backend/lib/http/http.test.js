import assert from 'node:assert/strict'
import { once } from 'node:events'
import { writeFileSync } from 'node:fs'
import { get } from 'node:https'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'
import { test } from 'node:test'
import { WebSocket } from 'ws'
import {
	startTestNode,
	startTestPhone,
	temporaryDir,
} from '../../../testing/index.js'

async function startWithPage(t) {
	const webRoot = temporaryDir(t)
	writeFileSync(join(webRoot, 'index.html'), '<p>the app</p>')
	return startTestNode(t, { webRoot })
}

async function opens(node, headers) {
	const socket = new WebSocket(node.address, { headers })
	try {
		await once(socket, 'open')
		socket.close()
		return true
	} catch (error) {
		assert.match(error.message, /403/)
		return false
	}
}

test('only the node’s own page, or no page, may open its socket', async (t) => {
	const node = await startTestNode(t)
	const named = (host) => ({ host, origin: `http://${host}` })
	assert.equal(await opens(node, {}), true)
	assert.equal(await opens(node, { origin: node.url }), true)
	assert.equal(await opens(node, named(`ridge.local:${node.port}`)), true)
	assert.equal(await opens(node, { origin: 'https://example.com' }), false)
	assert.equal(await opens(node, { origin: 'http://127.0.0.1:1' }), false)
	assert.equal(await opens(node, { origin: 'null' }), false)
	// A public name that its owner has pointed at the node's address.
	assert.equal(await opens(node, named(`example.com:${node.port}`)), false)
})

test('the app’s routes get its page, under a policy that names no other origin', async (t) => {
	const node = await startWithPage(t)
	for (const path of ['/', '/chat', '/mesh/1a2b?x=1.5']) {
		const response = await fetch(node.url + path, {
			headers: { accept: 'text/html' },
		})
		assert.equal(await response.text(), '<p>the app</p>')
		const policy = response.headers.get('content-security-policy')
		assert.match(policy, /^default-src 'self'/)
		assert.doesNotMatch(policy, /https?:|\*/)
	}
	assert.equal((await fetch(`${node.url}/missing.js`)).status, 404)
	assert.equal((await fetch(`${node.url}/health`)).status, 200)
})

test('the same port speaks HTTPS, with a certificate that outlives a restart', async (t) => {
	const node = await startWithPage(t)
	async function fetchSecurely() {
		const options = { rejectUnauthorized: false, agent: false }
		const [response] = await once(
			get(node.url.replace('http', 'https'), options),
			'response',
		)
		const { fingerprint256 } = response.socket.getPeerCertificate()
		return { fingerprint256, page: await text(response) }
	}
	const first = await fetchSecurely()
	assert.equal(first.page, '<p>the app</p>')

	await node.restart()
	assert.deepEqual(await fetchSecurely(), first)
	const phone = await startTestPhone(t, {
		address: node.address.replace('ws', 'wss'),
	})
	assert.match(phone.link.http.baseUrl, /^https:/)
})

test('a token lasts only as long as its connection', async (t) => {
	const node = await startTestNode(t)
	const phone = await startTestPhone(t, node)
	async function statusWith(token) {
		let status = 200
		const reply = { code: (code) => ((status = code), reply), send() {} }
		await node.phones.requireToken({ headers: {}, query: { token } }, reply)
		return status
	}
	const { token } = phone.link.http
	assert.deepEqual(
		[await statusWith(token), await statusWith(undefined)],
		[200, 401],
	)

	await phone.team.changePassphrase('a newer passphrase')
	assert.equal(await statusWith(token), 401)
	assert.equal(await statusWith(phone.link.http.token), 200)
})
