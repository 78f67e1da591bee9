/** The clock port: wall time, time that never steps, and timers that return their cancel function. */
export const systemClock = {
	now: () => Date.now(),
	monotonic: () => performance.now(),
	after(ms, callback) {
		const timer = setTimeout(callback, ms)
		return () => clearTimeout(timer)
	},
	every(ms, callback) {
		const timer = setInterval(callback, ms)
		return () => clearInterval(timer)
	},
}
