/**
 * How far a message marked for LoRa would go: null when no node could send it,
 * 'open' when any node is, or is about to be, on the public channel, else 'limited'.
 */
export function loraReach({ nodes }) {
	const canSend = ({ online, loraState, privacyMode }) =>
		online && loraState === 'ready' && privacyMode !== 'dark'
	if (!nodes.some(canSend)) return null
	const isPublic = ({ loraProtocol, privacyMode }) =>
		loraProtocol !== 'none' && privacyMode === 'open'
	return nodes.some(
		(node) => isPublic(node) || isPublic({ ...node, ...node.requested }),
	)
		? 'open'
		: 'limited'
}

export const canSendLora = (state) => loraReach(state) !== null

/** A node's settings that are on their way: anyone's that the mesh holds, then this phone's. */
export const awaitedSettings = ({ unsent }, node) => ({
	...node.requested,
	...unsent[node.id]?.settings,
})

/** Such as "2 of 3 nodes", or null while none is silent. */
export function missingNodes({ nodes }) {
	const online = nodes.filter((node) => node.online).length
	return online < nodes.length ? `${online} of ${nodes.length} nodes` : null
}
