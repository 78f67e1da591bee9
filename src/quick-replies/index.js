export async function createQuickReplies() {
	return {}
}
