import { setImmediate as nextTurn } from 'node:timers/promises'
import { parseCommand } from './parse-command.js'

/** Piped commands wait on nothing but each other, and would leave the socket unread until the link is lost. */
const MAX_BUSY_MS = 50

/** Runs each line's command in turn. One that fails goes to `onError`, and the rest carry on. */
export async function obey({ lines, commands, onError }) {
	let restedAt = performance.now()
	for await (const line of lines) {
		if (!line.trim()) continue
		try {
			const { command, fields } = parseCommand(line, commands)
			await command.run(fields)
		} catch (error) {
			onError(error)
		}
		if (performance.now() - restedAt < MAX_BUSY_MS) continue
		await nextTurn()
		restedAt = performance.now()
	}
}
