/** A page talks to the node that served it, and to no other. */
export function createNetworkPorts() {
	return {
		openSocket: (url) => new WebSocket(url),
		fixedAddress: location.origin.replace(/^http/, 'ws'),
	}
}
