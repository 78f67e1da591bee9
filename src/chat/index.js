export async function createChat() {
	return {}
}
