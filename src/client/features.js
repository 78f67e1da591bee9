import { bytesToHex } from '@noble/hashes/utils.js'
import { createAnnotations } from '../annotations/index.js'
import { createChat } from '../chat/index.js'
import { Scope } from '../clock/scope.js'
import { Inbox } from '../delivery/inbox.js'
import { Outbox } from '../delivery/outbox.js'
import { createLayers } from '../maps/index.js'
import { createNodes } from '../nodes/index.js'
import { createPositions } from '../positions/index.js'
import { createQuickReplies } from '../quick-replies/index.js'
import { createRoaming } from '../roaming/index.js'
import { createRoster } from '../roster/index.js'
import { watchKeyNotices } from '../team/key-notices.js'
import { createVoice } from '../voice/index.js'
import { scopeLink } from './scoped-link.js'

/** Built in this order, so each can use those before it at once. */
export const FEATURES = {
	roster: createRoster,
	chat: createChat,
	quickReplies: createQuickReplies,
	positions: createPositions,
	annotations: createAnnotations,
	voice: createVoice,
	layers: createLayers,
	nodes: createNodes,
	roaming: createRoaming,
}

/**
 * Builds every feature for the current team. Their timers and subscriptions end
 * with `close`, so that nothing of one team runs on into the next.
 */
export async function startFeatures({ vault, membership, events, ...parts }) {
	const { crypto, clock } = parts.ports
	const scope = new Scope(clock)
	const features = {}
	const context = {
		...parts,
		crypto,
		features,
		clock: scope.clock,
		link: scopeLink(parts.link, scope, parts.ports.reportError),
		deviceData: vault.area('device'),
		teamData: vault.area(`team-${membership.space}`),
		teamFiles: vault.fileArea(`team-${membership.space}`),
		newId: () => bytesToHex(crypto.randomBytes(16)),
		emit: (name, payload) => events.emit(name, payload),
		notify: (text, detail) => events.emit('notice', { text, detail }),
		watch: (store, listener) => scope.add(store.subscribe(listener)),
	}
	const outbox = (context.outbox = new Outbox({ ...context, membership }))
	const onUnknownKey = watchKeyNotices(context)
	context.inbox = new Inbox({ ...context, membership, onUnknownKey })
	await outbox.load()
	for (const [name, create] of Object.entries(FEATURES)) {
		features[name] = await create(context)
	}

	async function each(method) {
		for (const feature of Object.values(features).reverse()) {
			await feature[method]?.()
		}
	}
	return {
		features,
		outbox,
		inbox: context.inbox,
		erase: () => each('erase'),
		async close() {
			if (scope.closed) return
			scope.close()
			await each('close')
		},
	}
}
