/** WebSocket close codes. Browsers may send only 1000 and 3000 to 4999. */
export const CLOSE = Object.freeze({
	normal: 1000,
	protocolError: 4000,
	incompatible: 4001,
	/** The phone should dial again at once and read the new greeting. */
	teamChanged: 4002,
	overLimit: 4003,
	silent: 4004,
})
