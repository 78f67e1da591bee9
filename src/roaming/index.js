export async function createRoaming() {
	return {}
}
