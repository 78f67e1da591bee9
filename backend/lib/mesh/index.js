export async function createMesh() {
	return { broadcast() {}, sendTo() {}, onMessage() {} }
}
