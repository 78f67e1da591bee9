const NEEDS_KEY = {
	text: 'Paused: this node has no team key',
	detail: 'A passphrase change takes it back.',
	tone: 'warning',
	needsKey: true,
}
const APPLYING = { text: 'Applying…' }
const fault = (text, detail, tone = 'warning') => ({ text, detail, tone })
const inEffect = (detail) => ({ text: 'In effect', detail, tone: 'success' })

const MODE_IN_EFFECT = {
	open: 'The radio is on the public channel.',
	limited: 'The radio is on the team’s private channel.',
	dark: 'The radio’s transmitter is off.',
}

const LORA = {
	off: () => ({
		text: 'The LoRa bridge is off',
		detail: 'The radio is given this mode once you choose its protocol.',
	}),
	needs_key: () => NEEDS_KEY,
	applying: () => APPLYING,
	ready: ({ privacyMode }) => inEffect(MODE_IN_EFFECT[privacyMode]),
	no_radio: () =>
		fault('This node has no LoRa radio', 'Its operator names one with --lora.'),
	searching: () =>
		fault(
			'Not in effect: no answer from the radio',
			'A radio restarts after a change. If this stays, check its cable and its protocol.',
		),
	not_silent: () =>
		fault(
			'This radio cannot promise silence',
			'It is given nothing to send and does not relay, but MeshCore firmware still answers direct messages. Unplug it to be sure.',
		),
	no_region: () =>
		fault(
			'The radio cannot transmit',
			'Set its region with the Meshtastic app.',
			'danger',
		),
	refused: () =>
		fault(
			'Not in effect: the radio refused',
			'It is given nothing to send, but may transmit by itself.',
			'danger',
		),
}

const TAK = {
	needs_key: () => NEEDS_KEY,
	applying: () => APPLYING,
	ready: ({ takAddress }) => inEffect(`Positions go to ${takAddress}.`),
	no_address: () =>
		fault('This node has no TAK address', 'Its operator names one with --tak.'),
	failed: ({ takAddress }) =>
		fault(
			`Not in effect: cannot use ${takAddress}`,
			'The node keeps trying. Its log has the cause.',
			'danger',
		),
}

const waiting = ({ name, online }) =>
	online
		? { text: `Waiting for ${name}…` }
		: fault('Not in effect yet', `${name} gets this when it is back.`)

/** Each gives the banner that says whether a bridge's settings took effect, if there is one. */
export const describeLora = (node, awaited) =>
	'loraProtocol' in awaited || 'privacyMode' in awaited
		? waiting(node)
		: LORA[node.loraState]?.(node)

export const describeTak = (node, awaited) =>
	'takBridge' in awaited ? waiting(node) : TAK[node.takState]?.(node)
