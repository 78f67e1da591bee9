/** The wording that the specification fixes. Tests and scripts match on it. */
export const TEXTS = Object.freeze({
	standalone: 'Standalone',
	disconnected: 'Disconnected – retrying',
	skipToStandalone: 'Skip – Standalone',
	needsNode: 'Connect to a node to use this',
	wrongPassphrase: 'Wrong team passphrase',
	noNode: 'No node connected',
	microphoneDenied: 'Microphone permission denied',
	channelBusy: (callsign) => `Channel busy – ${callsign} talking`,
	linkTooWeak: 'Link too weak',
	audioUnavailable: 'Audio session unavailable',
	noReply: 'No reply',
	damagedMap: 'Unsupported or damaged map file',
	bandNotice:
		'Nodes use the 902–928 MHz band. It needs no radio license in the US, Canada and Mexico. Check the local rules before you switch one on anywhere else.',
})
