import AsyncStorage from '@react-native-async-storage/async-storage'
import {
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
	keychain,
} from 'expo-secure-store'
import { runCryptoVectors } from '../../../../testing/crypto-vectors'
import { crypto } from './crypto'
import { files } from './files'
import { secrets } from './secrets'
import { storage } from './storage'

const bytes = (...values) => Uint8Array.from(values)

test('the native crypto calls match published vectors', async () => {
	const { actual, expected } = await runCryptoVectors(crypto)
	expect(actual).toEqual(expected)
})

test('the last write to a key in a batch wins, whether it sets or deletes', async () => {
	await storage.write([
		['a/kept', undefined],
		['a/kept', bytes(1)],
		['a/dropped', bytes(2)],
		['a/dropped', undefined],
		['b/other', bytes(3)],
	])
	expect(await storage.keys('a/')).toEqual(['a/kept'])
	expect(await storage.getMany(['a/kept', 'a/dropped'])).toEqual([
		bytes(1),
		undefined,
	])
})

test('a long history is read in order, a few hundred keys at a time', async () => {
	const entries = Array.from({ length: 1001 }, (_, n) => [
		`m/${n}`,
		bytes(n >> 8, n),
	])
	await storage.write(entries)
	AsyncStorage.multiGet.mockClear()
	expect(await storage.getMany(entries.map(([key]) => key))).toEqual(
		entries.map(([, value]) => value),
	)
	const sizes = AsyncStorage.multiGet.mock.calls.map(([keys]) => keys.length)
	expect(Math.max(...sizes)).toBeLessThan(500)
})

test('a secret stays on this device and can be read while it is locked', async () => {
	await secrets.set('device-key', 'c0ffee')
	expect(keychain.get('device-key').options).toEqual({
		keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
	})
	await secrets.delete('device-key')
	expect(await secrets.get('device-key')).toBeUndefined()
})

test('a file can be replaced, deleted and cleared, present or not', async () => {
	await files.clear()
	await files.delete('photo')
	await files.write('photo', bytes(1, 2, 3))
	await files.write('photo', bytes(4))
	expect(await files.read('photo')).toEqual(bytes(4))
	await files.clear()
	expect(await files.read('photo')).toBeUndefined()
})
