/** The picture at `uri` as an upright JPEG, no larger than `edge` either way. */
export async function encodeJpeg(uri, { edge, quality }) {
	const image = new Image()
	image.src = uri
	await image.decode()

	const { naturalWidth, naturalHeight } = image
	const scale = Math.min(1, edge / Math.max(naturalWidth, naturalHeight))
	const canvas = document.createElement('canvas')
	canvas.width = Math.max(1, Math.round(naturalWidth * scale))
	canvas.height = Math.max(1, Math.round(naturalHeight * scale))
	const context = canvas.getContext('2d')
	// JPEG has no transparency, and would turn it black.
	context.fillStyle = 'white'
	context.fillRect(0, 0, canvas.width, canvas.height)
	context.imageSmoothingQuality = 'high'
	context.drawImage(image, 0, 0, canvas.width, canvas.height)

	const blob = await new Promise((resolve) =>
		canvas.toBlob(resolve, 'image/jpeg', quality),
	)
	return new Uint8Array(await blob.arrayBuffer())
}

export const discardPicture = (uri) => URL.revokeObjectURL(uri)
