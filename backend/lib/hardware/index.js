export async function createHardware() {
	return {}
}
