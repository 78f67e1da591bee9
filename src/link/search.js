import { UserError } from '../errors.js'

/** A dead address costs this much, not a whole timeout, while a live one keeps its turn. */
const STAGGER_MS = 400

const notFound = () =>
	new UserError(
		'not_found',
		'No node found. Join a node’s Wi-Fi, or type its address',
	)

/**
 * Dials the addresses in order, overlapping, and resolves to the first connection
 * that `isPreferred`. Failing that, it gives any that answered. Closes the rest.
 */
export function dialFirst({ addresses, dial, isPreferred, clock }) {
	return new Promise((resolve, reject) => {
		const waiting = [...new Set(addresses)]
		const dialled = []
		let unanswered = waiting.length
		let fallback, failure, cancelStagger
		let finished = false

		function finish(winner) {
			finished = true
			cancelStagger?.()
			for (const other of dialled) if (other !== winner) other.close()
			if (winner) resolve(winner)
			else reject(failure ?? notFound())
		}

		function passOver() {
			if (finished) return
			if (--unanswered === 0) finish(fallback)
			else dialNext()
		}

		function dialNext() {
			cancelStagger?.()
			if (!waiting.length) return
			const connection = dial(waiting.shift())
			dialled.push(connection)
			cancelStagger = clock.after(STAGGER_MS, dialNext)
			connection.greeted.then(
				() => {
					if (finished) return
					if (isPreferred(connection)) return finish(connection)
					fallback ??= connection
					passOver()
				},
				(error) => {
					if (dialled.length === 1 || error.code === 'incompatible') {
						failure = error
					}
					passOver()
				},
			)
		}

		if (waiting.length) dialNext()
		else finish()
	})
}
