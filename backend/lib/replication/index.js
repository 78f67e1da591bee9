export async function createReplication() {
	return {}
}
