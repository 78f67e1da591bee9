import AsyncStorage from '@react-native-async-storage/async-storage'
import { fromByteArray, toByteArray } from 'react-native-quick-base64'

export const storage = {
	async getMany(keys) {
		if (keys.length === 0) return []
		const pairs = await AsyncStorage.multiGet(keys)
		return pairs.map(([, text]) =>
			text == null ? undefined : toByteArray(text),
		)
	},

	// AsyncStorage has no mixed batch. With deletions last, a crash between the two leaves
	// too much rather than too little. It also rejects an empty list.
	async write(entries) {
		const newest = [...new Map(entries)]
		const kept = newest.filter(([, bytes]) => bytes)
		const dropped = newest.filter(([, bytes]) => !bytes)
		if (kept.length > 0) {
			await AsyncStorage.multiSet(
				kept.map(([key, bytes]) => [key, fromByteArray(bytes)]),
			)
		}
		if (dropped.length > 0) {
			await AsyncStorage.multiRemove(dropped.map(([key]) => key))
		}
	},

	async keys(prefix) {
		const all = await AsyncStorage.getAllKeys()
		return all.filter((key) => key.startsWith(prefix)).sort()
	},

	// On iOS, clear() fails when nothing was ever stored.
	async clear() {
		const all = await AsyncStorage.getAllKeys()
		if (all.length > 0) await AsyncStorage.clear()
	},
}
