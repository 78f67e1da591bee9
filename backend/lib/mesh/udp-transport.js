import { createSocket } from 'node:dgram'
import { lookup } from 'node:dns'
import { once } from 'node:events'
import { isIP, isIPv4, isIPv6 } from 'node:net'
import { UserError } from '../../../src/errors.js'
import { causeOf } from '../disk.js'
import { joinAddress, splitAddress } from './address.js'

/** Holds what arrives while the node waits for its disk. */
const RECEIVE_BUFFER_BYTES = 1024 * 1024

/** Literal addresses resolve at once, so a datagram leaves before the caller's next step. */
function createLookup() {
	const resolving = new Set()
	return (host, family, callback) => {
		if (isIP(host)) {
			return callback(
				null,
				family === 6 && isIPv4(host) ? `::ffff:${host}` : host,
			)
		}
		// Off-grid, a name can hang for long: one lookup at a time keeps threads free.
		if (resolving.has(host)) return
		resolving.add(host)
		lookup(host, family, (...result) => {
			resolving.delete(host)
			callback(...result)
		})
	}
}

export async function createUdpTransport({ host = '0.0.0.0', port }) {
	const socket = createSocket({
		type: isIPv6(host) ? 'udp6' : 'udp4',
		lookup: createLookup(),
		recvBufferSize: RECEIVE_BUFFER_BYTES,
	})
	try {
		const listening = once(socket, 'listening')
		socket.bind(port, host)
		await listening
	} catch (error) {
		socket.close()
		throw new UserError(
			'cannot_listen',
			error.code === 'EADDRINUSE'
				? `Mesh port ${port} is in use. Stop what is using it, or choose another with --mesh-port`
				: `Cannot listen on ${host}:${port} (UDP): ${causeOf(error)}`,
		)
	}
	// An unreachable neighbour looks like loss, which the links already handle.
	socket.on('error', () => {})
	let isOpen = true

	return {
		port: socket.address().port,
		send(bytes, address) {
			const { host, port } = splitAddress(address)
			// A forged source can name port 0, which Node refuses by throwing.
			if (isOpen && port > 0) socket.send(bytes, port, host)
		},
		onDatagram(listener) {
			socket.on('message', (bytes, { address, port }) =>
				listener(bytes, joinAddress(address, port)),
			)
		},
		async close() {
			isOpen = false
			await new Promise((resolve) => socket.close(resolve))
		},
	}
}
