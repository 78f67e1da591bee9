// Names come from other devices; a line break in one must not forge a log line.
const oneLine = (text) => String(text).replace(/\p{Cc}+/gu, ' ')

/** Never pass it message text, coordinates or keys: logs outlive the team. */
export function createLog(write) {
	const level = (name) => (line) =>
		write(`${new Date().toISOString()} ${name} ${oneLine(line?.stack ?? line)}`)
	return { info: level('info'), warn: level('warn'), error: level('error') }
}
