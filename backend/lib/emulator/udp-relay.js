import { Scope } from '../../../src/clock/scope.js'
import { systemClock } from '../../../src/clock/system-clock.js'
import { createUdpTransport } from '../mesh/udp-transport.js'
import { EmulatedLink } from './emulated-link.js'

const HOST = '127.0.0.1'

/** An emulated link on loopback: one node names `address` as its peer and reaches `target`. */
export async function createUdpRelay({ target, ...linkOptions }) {
	const scope = new Scope(systemClock)
	const link = new EmulatedLink({ ...linkOptions, clock: scope.clock })
	const socket = await createUdpTransport({ host: HOST, port: 0 })
	let caller

	socket.onDatagram((bytes, from) => {
		const isForward = from !== target
		if (isForward) caller = from
		const to = isForward ? target : caller
		if (!to) return
		link.carry(bytes, isForward ? 'forward' : 'back', () =>
			socket.send(bytes, to),
		)
	})

	return {
		link,
		address: `${HOST}:${socket.port}`,
		/** For a node that came back on another port. */
		retarget(address) {
			target = address
		},
		async close() {
			scope.close()
			await socket.close()
		},
	}
}
