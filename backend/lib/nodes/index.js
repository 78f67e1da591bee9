export async function createNodes() {
	return {}
}
