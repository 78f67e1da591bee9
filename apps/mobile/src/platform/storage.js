import AsyncStorage from '@react-native-async-storage/async-storage'
import { fromByteArray, toByteArray } from 'react-native-quick-base64'

// multiGet compares every key with every other, which would take seconds for a long history.
const KEYS_PER_READ = 250

export const storage = {
	async getMany(keys) {
		const pairs = []
		for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
			const some = keys.slice(start, start + KEYS_PER_READ)
			pairs.push(...(await AsyncStorage.multiGet(some)))
		}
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

	clear: () => AsyncStorage.clear(),
}
