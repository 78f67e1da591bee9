const PATTERNS = {
	granted: 30,
	blocked: [60, 50, 60],
	over: 10,
	incoming: 10,
	countdown: [30, 60, 30],
}

export function vibrate(name) {
	// Before the first tap, a browser refuses with an error in the console.
	if (navigator.userActivation?.hasBeenActive)
		navigator.vibrate?.(PATTERNS[name])
}
