import { createServer as createTlsServer } from 'node:tls'
import fastifyWebsocket from '@fastify/websocket'
import Fastify from 'fastify'
import { WebSocket } from 'ws'
import { MAX_FRAME_BYTES } from '../../../src/protocol/limits.js'
import { loadCertificate } from './certificate.js'
import { isOwnOrigin } from './origin.js'
import { serveWebApp } from './web-app.js'

const TLS_HANDSHAKE_TIMEOUT_MS = 10_000
/** `ws` closes on these by itself, with a code and no words. */
const CLOSE_REASONS = {
	1002: 'The WebSocket framing is malformed',
	1007: 'Frames must be binary',
	1009: `A frame is over the limit of ${MAX_FRAME_BYTES} bytes`,
}

class ExplainingWebSocket extends WebSocket {
	close(code, reason = CLOSE_REASONS[code]) {
		super.close(code, reason)
	}
}

/** Fastify, for services to add their routes to before `start`. */
export async function createHttp({ listener, dataDir, webRoot, log }) {
	const http = Fastify()
	await http.register(fastifyWebsocket, {
		options: { maxPayload: MAX_FRAME_BYTES, WebSocket: ExplainingWebSocket },
		// The default cuts the socket before its close reason is sent.
		errorHandler() {},
	})
	http.addHook('onRequest', async (request, reply) => {
		if (isOwnOrigin(request.headers)) return
		const message = 'A page from another origin cannot use this node'
		return reply.code(403).send({ message })
	})
	http.get('/health', () => ({ ready: true }))
	const sendPage = await serveWebApp(http, webRoot)

	const plain = (socket) => http.server.emit('connection', socket)
	let tlsServer
	async function secure(socket) {
		try {
			// On first use, since making a certificate would slow every start.
			tlsServer ??= loadCertificate(dataDir).then((certificate) =>
				createTlsServer(
					{ ...certificate, handshakeTimeout: TLS_HANDSHAKE_TIMEOUT_MS },
					plain,
				).on('tlsClientError', (_, failed) => failed.destroy()),
			)
			const server = await tlsServer
			if (!socket.destroyed) server.emit('connection', socket)
		} catch (error) {
			tlsServer = undefined
			log.error(`Cannot serve HTTPS: ${error.message}`)
			socket.destroy()
		}
	}

	return {
		http,
		async start(phones) {
			http.route({
				method: 'GET',
				url: '/',
				handler: sendPage,
				wsHandler: (socket, request) => phones.accept(socket, request.ip),
			})
			await http.ready()
			// Starts Node's own timeouts for requests that stall.
			http.server.emit('listening')
			listener.serve({ plain, secure })
		},
		async close() {
			http.server.close()
			await http.close()
		},
	}
}
