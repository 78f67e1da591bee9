/** Resolves on Ctrl-C or a service manager's stop. A second signal ends the process at once. */
export function untilStopped() {
	return new Promise((resolve) => {
		const stop = () => {
			process.off('SIGINT', stop).off('SIGTERM', stop)
			resolve()
		}
		process.on('SIGINT', stop).on('SIGTERM', stop)
	})
}
