const KEY = 'chat/draft'
/** Typing is stored a few keys at a time. */
const SAVE_AFTER_MS = 300

/** The composer's text, kept across restarts. */
export async function openDraft({ clock, teamData }) {
	let text = (await teamData.get(KEY)) ?? ''
	let cancel

	async function flush() {
		if (!cancel) return
		cancel()
		cancel = undefined
		// A full phone says so when the message is sent; until then the text is still on screen.
		await teamData.set(KEY, text).catch(() => {})
	}

	return {
		get: () => text,
		set(next) {
			text = next
			cancel ??= clock.after(SAVE_AFTER_MS, flush)
			// At once, or a restart could offer a sent message for sending again.
			if (!next) flush()
		},
		flush,
	}
}
