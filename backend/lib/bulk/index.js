export async function createBulk() {
	return {}
}
