export async function createPhotos() {
	return {}
}
