import { createStore } from 'zustand/vanilla'

/**
 * `{ progress, problem }` by message id, for photos on their way. Apart from the thread, so that
 * a chunk redraws one bubble and not the list.
 */
export function createTransfers() {
	const store = createStore(() => ({}))
	return {
		store,
		report: (id, progress, problem) =>
			store.setState({ [id]: { progress, problem } }),
		end(id) {
			const { [id]: ended, ...others } = store.getState()
			if (ended) store.setState(others, true)
		},
	}
}
