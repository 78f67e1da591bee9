import { systemPorts } from '../cli/phone/ports.js'

/**
 * An `openSocket` port over real sockets that a test can watch and hinder.
 * `deaf` drops what the node sends, `mute` what the phone sends.
 */
export function createTap() {
	const tap = {
		dialled: [],
		sockets: [],
		frames: [],
		deaf: false,
		mute: false,
		openSocket(url) {
			const socket = systemPorts.openSocket(url)
			const { emit, send } = socket
			socket.emit = (event, data, ...rest) => {
				if (event === 'message') {
					if (tap.deaf) return false
					tap.frames.push(Buffer.from(data))
				}
				return emit.call(socket, event, data, ...rest)
			}
			socket.send = (data) => {
				if (tap.mute) return
				tap.frames.push(Buffer.from(data))
				send.call(socket, data)
			}
			tap.dialled.push(url)
			tap.sockets.push(socket)
			return socket
		},
	}
	return tap
}
