const listeners = new Set()

export function addEventListener(event, listener) {
	const entry = { event, listener }
	listeners.add(entry)
	return { remove: () => listeners.delete(entry) }
}

/** For tests: a service answers. */
export function announce(service) {
	for (const { event, listener } of listeners) {
		if (event === 'serviceFound') listener(service)
	}
}

export const startSearch = jest.fn(async () => {})
export const stopSearch = jest.fn(async () => {})
