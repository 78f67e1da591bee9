export async function createPositions() {
	return {}
}
