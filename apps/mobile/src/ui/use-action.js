import { useState } from 'react'

/** Runs something that may take a while or fail, and holds what a form shows of it. */
export function useAction(action) {
	const [busy, setBusy] = useState(false)
	const [error, setError] = useState()

	async function run(...values) {
		setBusy(true)
		setError(undefined)
		try {
			await action(...values)
			return true
		} catch (failure) {
			setError(failure.message)
			return false
		} finally {
			setBusy(false)
		}
	}

	return { run, busy, error, clearError: () => setError(undefined) }
}
