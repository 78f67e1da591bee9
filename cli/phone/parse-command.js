import * as v from 'valibot'
import { UserError } from '../../src/errors.js'

const bad = (message) => new UserError('bad_command', message)

const lineSchema = v.pipe(
	v.string(),
	v.parseJson(),
	v.looseObject({ do: v.string() }),
)

/** The command that a line names, with its checked fields. */
export function parseCommand(line, commands) {
	const { success, output } = v.safeParse(lineSchema, line.trim())
	if (!success) {
		throw bad(
			'A command is one JSON object, such as {"do":"say","text":"test"}',
		)
	}
	if (!Object.hasOwn(commands, output.do)) {
		const known = Object.keys(commands).join(', ')
		throw bad(`There is no command “${output.do}”. Use one of: ${known}`)
	}
	const command = commands[output.do]
	const { issues, output: fields } = v.safeParse(
		v.object(command.fields),
		output,
	)
	if (!issues) return { command, fields }
	const [{ input, message, path }] = issues
	throw bad(
		input === undefined
			? `“${output.do}” needs “${path[0].key}”`
			: `“${output.do}” has a bad “${path[0].key}”: ${message}`,
	)
}
