import { notConnected } from '../protocol/channel.js'

/** The link as a feature sees it. Once the scope closes, it is deaf and mute. */
export function scopeLink(link, scope, reportError) {
	function on(event, handler) {
		// One feature's failure must not keep the event from the others.
		const guarded = (fields) => {
			try {
				handler(fields)?.catch?.(reportError)
			} catch (error) {
				reportError(error)
			}
		}
		link.events.on(event, guarded)
		return scope.add(() => link.events.off(event, guarded))
	}

	return {
		store: link.store,
		get isConnected() {
			return !scope.closed && link.isConnected
		},
		get http() {
			return scope.closed ? undefined : link.http
		},
		on,
		onConnected: (handler) => on('connected', handler),
		onDisconnected: (handler) => on('disconnected', handler),
		send: (event, fields) => !scope.closed && link.send(event, fields),
		request: (...call) =>
			scope.closed ? Promise.reject(notConnected()) : link.request(...call),
		sendKeyNotice: () => link.sendKeyNotice(),
		moveTo: (address) => link.moveTo(address),
		learn: (addresses) => link.learn(addresses),
	}
}
