import { createSocket } from 'node:dgram'
import { once } from 'node:events'
import { defer, until } from '../../../testing/index.js'

/** The node as a phone lists it. */
export const listed = (phone, node) =>
	phone.nodes.store
		.getState()
		.nodes.find(({ id }) => id === node.identity.nodeId)

/** Resolves to the listed node once it has these fields. */
export const untilListed = (phone, node, fields = {}) =>
	until(
		() => {
			const entry = listed(phone, node)
			const matches = Object.entries(fields).every(
				([name, value]) => entry?.[name] === value,
			)
			return entry?.grantKey && matches && entry
		},
		{
			what: () =>
				`${JSON.stringify(fields)} in ${JSON.stringify(listed(phone, node))}`,
		},
	)

export async function configure(phone, node, changes, expected) {
	await untilListed(phone, node)
	await phone.nodes.configure(node.identity.nodeId, changes)
	return untilListed(phone, node, { ...changes, ...expected })
}

async function bindLoopback() {
	const socket = createSocket('udp4').bind(0, '127.0.0.1')
	await once(socket, 'listening')
	return socket
}

/** A TAK network on loopback: like a multicast group, it hands every event to every node on it. */
export async function startTakNetwork(t, nodeCount = 1) {
	const socket = await bindLoopback()
	defer(t, () => socket.close())
	const addresses = []
	while (addresses.length < nodeCount) {
		const spare = await bindLoopback()
		const listenPort = spare.address().port
		addresses.push({
			host: '127.0.0.1',
			port: socket.address().port,
			listenPort,
		})
		await new Promise((resolve) => spare.close(resolve))
	}
	const send = (bytes) => {
		for (const { host, listenPort } of addresses)
			socket.send(bytes, listenPort, host)
	}
	const events = []
	socket.on('message', (bytes) => {
		events.push(String(bytes))
		send(bytes)
	})
	return { addresses, events, send }
}
