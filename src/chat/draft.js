const KEY = 'chat/draft'

/** The composer's text, kept across restarts. Storage merges keys typed during a write. */
export async function openDraft({ teamData }) {
	let text = (await teamData.get(KEY)) ?? ''

	return {
		get: () => text,
		set(next) {
			text = next
			// A full phone says so when the message is sent; until then the text is still on screen.
			teamData.set(KEY, text).catch(() => {})
		},
	}
}
