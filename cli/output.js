function exit(error) {
	// A reader that has gone, as with `| head`, is no error.
	if (error.code === 'EPIPE') process.exit(0)
	console.error(`Cannot write the output: ${error.message}`)
	process.exit(1)
}

export function exitWhenOutputFails() {
	process.stdout.on('error', exit)
}

/** For a command whose output is only a log: a full disk or a dead logger must not stop it. */
export function carryOnWhenOutputFails() {
	process.stdout.off('error', exit).on('error', () => {})
}
