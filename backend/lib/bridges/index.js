export async function createBridges() {
	return {}
}
