import { createSocket } from 'node:dgram'
import { once } from 'node:events'
import { networkInterfaces } from 'node:os'

const isMulticast = (host) => /^2(2[4-9]|3\d)\.\d+\.\d+\.\d+$/.test(host)

/** An off-grid node has no default route, so a multicast group is joined per interface. */
function interfaceAddresses(nodeHost) {
	const all = Object.values(networkInterfaces())
		.map((entries) => entries.find(({ family }) => family === 'IPv4'))
		.filter(Boolean)
	const chosen = all.filter(({ address }) => address === nodeHost)
	return (
		chosen.length > 0 ? chosen : all.filter((each) => !each.internal)
	).map(({ address }) => address)
}

/** The UDP end of the bridge. Rejects if the port cannot be had. */
export async function openTakSocket({ address, nodeHost, onDatagram }) {
	const { host, port, listenPort = port } = address
	const multicast = isMulticast(host)
	const socket = createSocket({ type: 'udp4', reuseAddr: multicast })
	const interfaces = multicast ? interfaceAddresses(nodeHost) : []
	try {
		const onAllInterfaces = multicast || nodeHost?.includes(':')
		socket.bind(listenPort, onAllInterfaces ? undefined : nodeHost)
		await once(socket, 'listening')
		if (multicast && interfaces.length === 0) throw new Error('no network')
		for (const each of interfaces) socket.addMembership(host, each)
		if (!multicast) socket.setBroadcast(true)
	} catch (error) {
		socket.close()
		throw error
	}
	socket.on('message', onDatagram).on('error', () => {})

	const sendOnce = (bytes) =>
		new Promise((resolve, reject) =>
			socket.send(bytes, port, host, (error) =>
				error ? reject(error) : resolve(),
			),
		)

	async function sendOnEveryInterface(bytes) {
		for (const each of interfaces) {
			socket.setMulticastInterface(each)
			await sendOnce(bytes)
		}
	}

	// The interface is a setting of the socket, so sends must not overlap.
	let previous = Promise.resolve()
	return {
		send(bytes) {
			if (!multicast) return sendOnce(bytes)
			const sent = previous.then(() => sendOnEveryInterface(bytes))
			previous = sent.catch(() => {})
			return sent
		},
		/** True once the node's networks are no longer those that were joined. */
		isOutdated: () =>
			multicast && String(interfaceAddresses(nodeHost)) !== String(interfaces),
		close: () => socket.close(),
	}
}
