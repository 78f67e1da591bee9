import { Paths } from 'expo-file-system'
import { eraseTileCache } from './erase-tile-cache'

// The app's own fonts and sounds, which expo-asset unpacks and goes on using.
const BUNDLED = /^ExponentAsset-/

/** The camera, the pickers and the compressor each leave a plain copy of a file in the cache. */
export async function eraseCaches() {
	for (const entry of Paths.cache.list()) {
		if (!BUNDLED.test(entry.name)) entry.delete()
	}
	await eraseTileCache()
}
