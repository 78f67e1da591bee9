/** For tests: what the keychain holds, as `{ value, options }` by name. */
export const keychain = new Map()

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1

function checked(name) {
	if (!/^[\w.-]+$/.test(name)) throw new Error('Invalid key')
	return name
}

export const getItemAsync = async (name) =>
	keychain.get(checked(name))?.value ?? null

export async function setItemAsync(name, value, options) {
	if (typeof value !== 'string') throw new Error('Invalid value')
	keychain.set(checked(name), { value, options })
}

export async function deleteItemAsync(name) {
	keychain.delete(checked(name))
}
