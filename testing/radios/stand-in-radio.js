import { once } from 'node:events'
import { createServer } from 'node:net'

/** What both stand-in radios share: a TCP port on loopback that can be unplugged. */
export class StandInRadio {
	/** Every text that the radio was asked to put on the air. */
	transmitted = []
	/** Radios in range, which hear what this one transmits. */
	inRange = []
	/** Makes it take new settings without keeping them. */
	ignoresSettings = false
	address
	#server = createServer((socket) => this.attach(socket, socket))
	#output
	#unread = Buffer.alloc(0)

	static async start(t, options) {
		const radio = new this(options)
		await radio.plugIn()
		t.after(() => radio.unplug())
		return radio
	}

	async plugIn() {
		this.#server.listen(this.address?.port ?? 0, '127.0.0.1')
		await once(this.#server, 'listening')
		this.address = { host: '127.0.0.1', port: this.#server.address().port }
	}

	unplug() {
		this.#output?.destroy()
		this.#server.close()
	}

	/** Like the firmware, it serves only the newest client. */
	attach(input, output) {
		this.#output?.destroy()
		this.#output = output
		this.#unread = Buffer.alloc(0)
		output.on('error', () => {})
		output.setNoDelay?.()
		input.on('data', (bytes) => {
			this.#unread = this.consume(Buffer.concat([this.#unread, bytes]))
		})
	}

	write(bytes) {
		this.#output?.write(bytes)
	}
}
