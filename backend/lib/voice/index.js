export async function createVoice() {
	return {}
}
