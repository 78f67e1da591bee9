import { TEXTS } from '../texts.js'

/**
 * Tells both sides, once, when a message passes between phones on different
 * passphrases. Only key ids are traded. Returns the function that reports one.
 */
export function watchKeyNotices({ link, outbox, notify, watch }) {
	const reported = new Set()

	function report(keyId) {
		if (reported.has(keyId)) return
		reported.add(keyId)
		notify(
			TEXTS.wrongPassphrase,
			link.isConnected
				? 'Another phone sent a message with a different passphrase. Yours is right.'
				: 'The team sent a message that this phone cannot read. Enter the team’s passphrase.',
		)
	}

	function announceWaitingMessages() {
		if (outbox.hasQueued('msg')) link.sendKeyNotice()
	}

	link.on('key_notice', ({ keyId }) => report(keyId))
	outbox.on('state', ({ kind, state }) => {
		if (kind === 'msg' && state === 'queued') link.sendKeyNotice()
	})
	watch(link.store, announceWaitingMessages)
	return report
}
