import { systemClock } from '@core/clock/system-clock'

const timers = new Set()

function start(ms, callback, isRepeating) {
	let cancelSystemTimer
	const timer = {
		fire() {
			cancel()
			if (isRepeating) arm()
			callback()
		},
	}
	function arm() {
		timer.due = systemClock.monotonic() + ms
		cancelSystemTimer = systemClock.after(ms, timer.fire)
		timers.add(timer)
	}
	function cancel() {
		cancelSystemTimer()
		timers.delete(timer)
	}
	arm()
	return cancel
}

/**
 * The clock port for a locked phone, where Android stops JavaScript timers. Each timer
 * is fired by the system or by `pulse`, whichever comes first.
 */
export const backgroundClock = {
	now: systemClock.now,
	monotonic: systemClock.monotonic,
	after: (ms, callback) => start(ms, callback, false),
	every: (ms, callback) => start(ms, callback, true),
}

/** Fires what is overdue. The audio engine calls it, since its events keep coming. */
export function pulse() {
	const now = systemClock.monotonic()
	const overdue = [...timers].filter(({ due }) => due <= now)
	for (const timer of overdue.sort((a, b) => a.due - b.due)) {
		if (timers.has(timer)) timer.fire()
	}
}
