import { setTimeout as sleep } from 'node:timers/promises'

/** Resolves to the condition's first truthy value. The limit is generous, for busy machines. */
export async function until(condition, { timeoutMs = 30_000, what } = {}) {
	const deadline = performance.now() + timeoutMs
	for (;;) {
		const value = await condition()
		if (value) return value
		if (performance.now() > deadline) {
			throw new Error(`Timed out waiting for ${what?.() ?? condition}`)
		}
		await sleep(5)
	}
}
