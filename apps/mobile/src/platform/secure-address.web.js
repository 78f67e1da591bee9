/**
 * Where to go instead, when this page came over plain HTTP and so has no cryptography, location
 * or microphone. The node serves both protocols on one port.
 */
export function secureAddress() {
	if (window.isSecureContext) return undefined
	return `https://${location.hostname}:${location.port || 80}/`
}
