export async function createAnnotations() {
	return {}
}
