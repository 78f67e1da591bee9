import { useEffect, useMemo, useState } from 'react'
import { uint8ArrayToBase64 } from 'uint8array-extras'
import { useClient } from '@/client/ClientProvider'

/** A few screens of photos, at 400 KB each at most. */
const KEPT = 16

// Photos stay sealed on disk, so they reach the screen as data and never as a file.
export const jpegUri = (bytes) =>
	`data:image/jpeg;base64,${uint8ArrayToBase64(bytes)}`

const caches = new WeakMap()

function cacheOf(chat) {
	if (!caches.has(chat)) caches.set(chat, new Map())
	return caches.get(chat)
}

/** `uri` is the whole photo once this phone has it, and `previewUri` stands in until then. */
export function usePhotoUri({ id, photo: { stored, preview } }) {
	const { chat } = useClient()
	const [loaded, setLoaded] = useState()
	const previewUri = useMemo(() => preview && jpegUri(preview), [preview])

	useEffect(() => {
		if (!stored) return
		const cache = cacheOf(chat)
		let current = true
		async function load() {
			const uri = cache.get(id) ?? jpegUri(await chat.readPhoto(id))
			cache.set(id, uri)
			if (cache.size > KEPT) cache.delete(cache.keys().next().value)
			return { id, uri }
		}
		load()
			.catch(() => ({ id, missing: true }))
			.then((result) => current && setLoaded(result))
		return () => {
			current = false
		}
	}, [chat, id, stored])

	// The list hands this row to another message as it scrolls.
	return { previewUri, ...(loaded?.id === id && loaded) }
}
