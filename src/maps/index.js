export async function createLayers() {
	return {}
}
