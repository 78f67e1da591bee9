import * as SecureStore from 'expo-secure-store'

// Readable while the phone is locked in a pocket, and never restored to another phone.
const OPTIONS = {
	keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
}

export const secrets = {
	get: async (name) =>
		(await SecureStore.getItemAsync(name, OPTIONS)) ?? undefined,
	set: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
	delete: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
}
