import { connect } from 'node:net'

/** Both firmwares use it. */
const BAUD_RATE = 115200

/**
 * Opens a radio at `{ path }` or `{ host, port }`. `onClose` is called once,
 * whether it never opened, was unplugged or was closed from here.
 */
export async function openRadioPort(address, { onData, onClose }) {
	// The native add-on is loaded only on a node that has a serial radio.
	const stream = address.path
		? new (await import('serialport')).SerialPort({
				path: address.path,
				baudRate: BAUD_RATE,
				// Dropping DTR on close would reset an ESP32 radio at every redial.
				hupcl: false,
			})
		: connect({ ...address, noDelay: true })

	let closed = false
	function close(error) {
		if (closed) return
		closed = true
		// Destroying a SerialPort would leave its device open and locked.
		if (!address.path) stream.destroy()
		else if (stream.isOpen) stream.close()
		else stream.once('open', () => stream.close())
		onClose(error instanceof Error ? error : undefined)
	}
	stream.on('data', onData).on('error', close).on('close', close)

	return {
		write(bytes) {
			if (!closed) stream.write(bytes)
		},
		close,
	}
}
