import { once } from 'node:events'
import { createServer } from 'node:net'
import { UserError } from '../../../src/errors.js'
import { causeOf } from '../disk.js'

/** The first byte of every TLS connection, and of no HTTP request. */
const TLS_HANDSHAKE = 0x16
const FIRST_BYTE_TIMEOUT_MS = 10_000
/** Every phone, with a few tile connections each. */
export const MAX_CONNECTIONS = 2048

/**
 * Listens on the phones' one port, for both HTTP and HTTPS. It binds before the
 * node is built, so a port in use fails first; connections wait for `serve`.
 */
export async function listen({ host, port }) {
	const sockets = new Set()
	let serve
	const handlers = new Promise((resolve) => (serve = resolve))

	const server = createServer(
		{ noDelay: true, allowHalfOpen: true },
		(socket) => {
			const drop = () => socket.destroy()
			sockets.add(socket)
			socket.on('close', () => sockets.delete(socket))
			socket.on('error', drop)
			socket.setTimeout(FIRST_BYTE_TIMEOUT_MS, drop)
			socket.once('data', async (bytes) => {
				socket.setTimeout(0, drop)
				socket.pause().unshift(bytes)
				const { plain, secure } = await handlers
				if (socket.destroyed) return
				if (bytes[0] === TLS_HANDSHAKE) return secure(socket)
				plain(socket)
				socket.resume()
			})
		},
	)
	server.maxConnections = MAX_CONNECTIONS

	try {
		await once(server.listen(port, host), 'listening')
	} catch (error) {
		throw new UserError(
			'cannot_listen',
			error.code === 'EADDRINUSE'
				? `Port ${port} is in use. Stop what is using it, or choose another with --port`
				: `Cannot listen on ${host}:${port}: ${causeOf(error)}`,
		)
	}

	return {
		port: server.address().port,
		serve,
		async close() {
			const closed = once(server.close(), 'close')
			for (const socket of sockets) socket.destroy()
			await closed
		},
	}
}
