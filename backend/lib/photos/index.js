/** Lets phones write and read sealed photos in chunks. Moving them between nodes is `bulk`'s job. */
export async function createPhotos({ bulk: { blobs }, phones }) {
	phones.handle('photo_status', (phone, { blobIds }) => ({
		have: blobIds.map((id) => blobs.status(id)?.have ?? 0),
	}))

	phones.handle('photo_write', (phone, { blobId, size, offset, bytes }) => {
		const uploader = phone.deviceId
		const { have } = blobs.write({ id: blobId, size, offset, bytes, uploader })
		return { have }
	})

	phones.handle('photo_read', (phone, { blobId, offset, length }) => {
		const bytes = blobs.read(blobId, offset, length)
		if (offset + bytes.length === blobs.status(blobId)?.size) {
			blobs.markReceived(blobId, phone.deviceId)
		}
		return { bytes }
	})

	blobs.on('progress', ({ id, have }) =>
		phones.broadcast('photo_progress', { blobId: id, have }),
	)

	return {}
}
