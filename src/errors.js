/** An error whose message is written for the user and may be shown as it is. */
export class UserError extends Error {
	name = 'UserError'

	constructor(code, message, options) {
		super(message, options)
		this.code = code
	}
}

/** The other end broke the protocol. The message is the reason its connection closes with. */
export class ProtocolError extends Error {
	name = 'ProtocolError'
}
